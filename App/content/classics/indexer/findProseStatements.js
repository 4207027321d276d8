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
  `〇+(?:(?:[一二两]?穴|${DOSAGE}|${NOTE}|[、，及与]|[。，、]?(?:[次后又再并及或][取刺灸针]?|[补泻]))*〇+)*`,
  'g',
);
const TREATMENT_BEFORE_PATTERN = /(?:[取刺灸针泻补写]|调于)之?于?[其括足手两]?[，、：]?$/;
const PROHIBITION_PATTERN = /(?:[不勿禁忌误莫未纵]|慎)[可宜得必须敢]?[取刺灸针泻补]+$/;
const BAD_OUTCOME_PATTERN = /^(?:中脉|，中[内大]|内陷|穴?[。，]?[不未]效)/;
const GOVERNS_PATTERN = /^(?:（·*）)?[，、]?[皆悉亦并]?主之/;
const OTHER_TREATMENT_PATTERN =
  /主之|(?<![如锥针])[取灸针补写]|(?<![如锥针刀痛])刺(?!痛)|[主治疗泻]之/;
/** The dosage or outcome that closes the statement before. */
const CLOSING_PATTERN = /[一二三四五七十百]壮|随年|三报|[立神]效|立止|不治|亦然|\u3000|^次/;
const SOURCE_NOTE_PATTERN = /（(?:[铜明千下甲并详]{0,2}见[^）]*|[铜明千下甲]{1,2})）/;
const DIGRESSION_PATTERN = /[〇云曰予灸主]|(?<!所不)疗|^凡(?!实|心痛)|仍取|治(?!。)|(?<![如锥])针/;
/** The rest of the phrase that names the points, if it is short, or else only its dosage. */
const TAIL_PATTERN = new RegExp(
  `^(?:(?:${NOTE}|[^，。；\\n〇（]){0,12}(?:[，。；](?:${NOTE})?|(?<=）)|(?=\\n|$))|穴?(?:${DOSAGE})?)`,
);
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

/**
 * Returns where the complaint begins that the names at `namesStart` treat, from `floor` on. Beyond
 * its last sentence, it has at most `maxLength` characters.
 */
function findPrecedingClauseStart({ text, maskedText }, { floor, namesStart, maxLength }) {
  const paragraphStart = Math.max(floor, maskedText.lastIndexOf('\n', namesStart) + 1);
  const phrases = maskedText.slice(paragraphStart, namesStart).split(/(?<=[，。；）\u3000])/);
  let start = namesStart - (/[，。；）\u3000]$/.test(phrases.at(-1)) ? 0 : phrases.pop().length);
  for (const phrase of phrases.reverse()) {
    const isEarlierSentence =
      phrase.endsWith('。') && /[^取刺灸针宜可当]/.test(text.slice(start, namesStart));
    const isTooLong = isEarlierSentence && namesStart - start + phrase.length > maxLength;
    const isBoundary =
      isTooLong ||
      OTHER_TREATMENT_PATTERN.test(phrase) ||
      CLOSING_PATTERN.test(phrase) ||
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

    // Nothing shows where the list of the statement before ends, so only one sentence is safe.
    const isAfterOpenList =
      leadingStatements.some(({ passage }) => passage.end === floor) &&
      maskedText[floor - 1] === '。' &&
      !/[\n（]/.test(before);
    const maxLength = isAfterOpenList ? 0 : MAX_PRECEDING_CLAUSE_LENGTH;
    const start = findPrecedingClauseStart(scan, { floor, namesStart: match.index, maxLength });
    const clause = maskedText.slice(start, match.index);
    const [tail] = after.match(TAIL_PATTERN);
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
