import { selectMentions } from './scanText.js';
import { hasSymptom, tagIndications } from './tagIndications.js';

const NOTE = '（·*）';
const DOSAGE = '各?[一二三四五六七八九十百]+壮|随年壮';

// "A、B、治 X": the indications follow the names.
const LEADING_NAMES_PATTERN = new RegExp(
  `(?:〇+(?:[一二]?穴|等)?[、。：]?(?:${NOTE}){0,2}\\n?)+[亦皆并兼又能专]?(?:主治|[主治疗])(?![之此])`,
  'g',
);
// "X，灸 A、B" and "X，A 主之": the indications precede the names.
const NAME_LIST_PATTERN = new RegExp(
  `〇+(?:(?:[一二两]?穴|${DOSAGE}|${NOTE}|[、，及与]|[。，]?[次后又再并及][取刺灸针]?)*〇+)*`,
  'g',
);
const TREATMENT_BEFORE_PATTERN = /(?:[取刺灸针泻补写]|调于)之?于?[其括足手两]?[，、：]?$/;
const PROHIBITION_PATTERN = /(?:[不勿禁忌误莫未]|慎)[可宜得必须敢]?[取刺灸针泻补]+$/;
const BAD_OUTCOME_PATTERN = /^(?:中脉|，中[内大]|内陷|穴?[。，]?[不未]效)/;
const GOVERNS_PATTERN = /^(?:（·*）)?[，、]?[皆悉亦并]?主之/;
const OTHER_TREATMENT_PATTERN =
  /主之|(?<![如锥针])[取灸针补写]|(?<![如锥针刀痛])刺(?!痛)|[主治疗泻]之/;
const SOURCE_NOTE_PATTERN = /（(?:[铜明千下甲并详]{0,2}见[^）]*|[铜明千下甲]{1,2})）/;
const DIGRESSION_PATTERN = /[〇云曰予灸主疗]|仍取|治(?!。)|(?<![如锥])针/;
const MAX_PRECEDING_CLAUSE_LENGTH = 48;

function splitSentences(text) {
  return text.match(/[^。\n）]*(?:[。\n）]+|$)/g).filter(Boolean);
}

/** Returns the length of the indication list that starts at `start`, with its source note. */
function measureFollowingClause({ text, maskedText }, start, limit) {
  const [paragraph] = text.slice(start, limit).split('\n');
  const sourceNote = paragraph.match(SOURCE_NOTE_PATTERN);
  const end = start + (sourceNote ? sourceNote.index + sourceNote[0].length : paragraph.length);
  const sentences = splitSentences(maskedText.slice(start, end));
  const digressionIndex = sentences.findIndex((sentence) => DIGRESSION_PATTERN.test(sentence));
  if (digressionIndex < 0) return end - start;
  if (digressionIndex === 0) return sentences[0].search(DIGRESSION_PATTERN);
  // A sentence that opens with a treatment takes its complaint from the sentence before.
  const isTreatment = /^[宜可当皆]?[灸针]?〇|^[宜可当皆]?灸/.test(sentences[digressionIndex]);
  return sentences.slice(0, isTreatment ? 1 : digressionIndex).join('').length;
}

function findLeadingNameStatements(scan) {
  const { maskedText } = scan;
  const matches = [...maskedText.matchAll(LEADING_NAMES_PATTERN)];
  return matches.map((match, index) => {
    const clauseStart = match.index + match[0].length;
    // In "灸 A。B、治 X", A belongs to the statement before.
    const isContinuation = /[取刺灸针次及、]/.test(maskedText[match.index - 1] ?? '');
    const start = match.index + (isContinuation ? match[0].search(/(?<=[。\n）])〇|$/) : 0);
    const end = clauseStart + measureFollowingClause(scan, clauseStart, matches[index + 1]?.index);
    return {
      kind: 'usage',
      passage: { start, end },
      clause: { start: clauseStart - 1, end },
      mentions: end > clauseStart ? selectMentions(scan, start, clauseStart) : [],
    };
  });
}

/** Returns where the complaint begins that the names at `namesStart` treat, from `floor` on. */
function findPrecedingClauseStart({ text, maskedText }, floor, namesStart) {
  const paragraphStart = Math.max(floor, maskedText.lastIndexOf('\n', namesStart) + 1);
  const phrases = maskedText.slice(paragraphStart, namesStart).split(/(?<=[，。；）])/);
  let start = namesStart - (/[，。；）]$/.test(phrases.at(-1)) ? 0 : phrases.pop().length);
  for (const phrase of phrases.reverse()) {
    const isTooLong =
      phrase.endsWith('。') && namesStart - start + phrase.length > MAX_PRECEDING_CLAUSE_LENGTH;
    const isBoundary =
      isTooLong ||
      OTHER_TREATMENT_PATTERN.test(phrase) ||
      /[〇？]/.test(phrase) ||
      SOURCE_NOTE_PATTERN.test(text.slice(start - phrase.length, start));
    if (isBoundary) break;
    start -= phrase.length;
  }
  return start;
}

function findTrailingNameStatements(scan, leadingStatements) {
  const { maskedText } = scan;
  const statements = [];
  for (const match of maskedText.matchAll(NAME_LIST_PATTERN)) {
    const namesEnd = match.index + match[0].length;
    const earlierPassages = [...leadingStatements, ...statements]
      .map(({ passage }) => passage)
      .filter(({ start }) => start <= match.index);
    const floor = Math.max(0, ...earlierPassages.map(({ end }) => end));
    const before = maskedText.slice(floor, match.index);
    const after = maskedText.slice(namesEnd);
    const isGoverning = GOVERNS_PATTERN.test(after);
    const isProhibited = PROHIBITION_PATTERN.test(before) || BAD_OUTCOME_PATTERN.test(after);
    const isTreated = TREATMENT_BEFORE_PATTERN.test(before) && !isProhibited;
    if (floor > match.index || !(isGoverning || isTreated)) continue;

    const start = findPrecedingClauseStart(scan, floor, match.index);
    const clause = maskedText.slice(start, match.index);
    const [tail] = after.match(/^(?:（·*）|[^，。；\n〇（]){0,12}[，。；]?(?:（·*）)?/);
    const end = namesEnd + (hasSymptom(tail) ? 0 : tail.length);
    const isUsage = isGoverning
      ? !/^.?[取刺灸]?$/.test(clause) || hasSymptom(clause)
      : tagIndications(clause).length > 0;
    statements.push({
      kind: 'usage',
      passage: { start, end },
      clause: { start, end: match.index },
      mentions: isUsage ? selectMentions(scan, match.index, namesEnd) : [],
    });
  }
  return statements;
}

/** Returns the statements of running text that recommend a point for a complaint. */
export function findProseStatements(scan) {
  const leadingStatements = findLeadingNameStatements(scan);
  return [...leadingStatements, ...findTrailingNameStatements(scan, leadingStatements)];
}
