import { selectMentions } from './scanText.js';
import { hasSymptom } from './tagIndications.js';

const LINE_PATTERN = /(?:[^，。；？！\n\u3000（）]|(?<=[^，。；？！\n）])（·*）)+[，。；？！]?/g;
const PREDICATE_PATTERN = /^(?!治疸)[治疗医除能善驱可最专住主为理]/;
const OWN_TOPIC_PATTERN =
  /[手足脚腿头目眼耳鼻口舌牙胸腹脐肩背腰胁脾胃肾肝肺心血积胎妇儿孕]|气[滞冲]/;
const ADDITION_PATTERN = /^(?:[更又再加次后兼]|未愈)/;
// "It also treats X" concerns an earlier point, never the next one.
const BACK_REFERENCE_PATTERN = /^[又亦]治[^〇]*$/;
// Lines of the rhapsodies that look like half of a pair, but are complete.
const COMPLETE_LINE_PATTERN = /再三用心|之难移|慎其妄施|宣[导通]于|开通于|[主收]乎/;
// A line that continues a list has only conjunctions and verbs before its first name.
const LIST_LINE_PATTERN =
  /^[更又再加次后兼及并治须宜复带与同亦是至有用灸针刺取泻补一二三穴百壮]*〇/;
const MAX_COMPLAINT_LINE_COUNT = 3;

function splitLines({ maskedText }) {
  const lines = [];
  for (const { 0: text, index: start } of maskedText.matchAll(LINE_PATTERN)) {
    if (text.startsWith('·')) continue;
    const previous = lines.at(-1);
    const isAdjacent = previous !== undefined && start - previous.end <= 1;
    lines.push({
      text,
      start,
      end: start + text.length,
      hasName: text.includes('〇'),
      hasSymptom: hasSymptom(text),
      isAdjacent,
      isSecondOfCouplet: isAdjacent && !previous.isSecondOfCouplet && !previous.text.endsWith('。'),
    });
  }
  return lines;
}

const getRange = (lines) => ({ start: lines[0].start, end: lines.at(-1).end });

function createStatement(scan, lines) {
  const passage = getRange(lines);
  const symptomLines = lines.filter((line) => line.hasSymptom);
  return {
    kind: 'verse',
    passage,
    clause: symptomLines.length > 0 ? getRange(symptomLines) : null,
    mentions: selectMentions(scan, passage.start, passage.end),
  };
}

const isNameOnly = (line) => line?.hasName && !line.hasSymptom;
const isSymptomOnly = (line) => line?.hasSymptom && !line.hasName;

/** Returns whether `line` names points for the complaint in `nextLine`, which ends its couplet. */
function isLeadingNameLine([line, nextLine, lineAfter], hasLongLists) {
  return (
    isNameOnly(line) &&
    isSymptomOnly(nextLine) &&
    nextLine.isSecondOfCouplet &&
    (!hasLongLists || PREDICATE_PATTERN.test(nextLine.text) || !lineAfter?.hasName)
  );
}

function isContinuation(group, line, hasLongLists) {
  if (group.length === 0 || !line.isAdjacent) return false;
  if (!group.some(({ hasName }) => hasName)) {
    if (isNameOnly(line)) return true;
    const isComplaint = line.isSecondOfCouplet || isSymptomOnly(line);
    return isComplaint && group.length < MAX_COMPLAINT_LINE_COUNT;
  }
  // A complaint that ends a couplet belongs to the names in its first line.
  if (!hasLongLists && isSymptomOnly(line)) return line.isSecondOfCouplet && group.at(-1).hasName;
  return (
    isNameOnly(line) &&
    !OWN_TOPIC_PATTERN.test(line.text) &&
    (hasLongLists
      ? LIST_LINE_PATTERN.test(line.text)
      : line.isSecondOfCouplet || ADDITION_PATTERN.test(line.text))
  );
}

/**
 * Returns the statements of a song in couplets. A complaint applies to the names that follow it in
 * its couplet or are added to them, and with `hasLongLists` to every following line of names.
 */
export function findSongStatements(scan, { hasLongLists = false }) {
  const lines = splitLines(scan);
  const groups = [];
  let group = [];
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    const isAwaitingNames = group.length > 0 && !group.some(({ hasName }) => hasName);
    if (!isAwaitingNames && isLeadingNameLine(lines.slice(index, index + 3), hasLongLists)) {
      groups.push([line, lines[++index]]);
      group = [];
    } else if (isContinuation(group, line, hasLongLists)) {
      group.push(line);
    } else {
      const isOpening = line.hasSymptom && !BACK_REFERENCE_PATTERN.test(line.text);
      group = isOpening ? [line] : [];
      if (isOpening) groups.push(group);
    }
  }
  return groups.map((groupLines) => createStatement(scan, groupLines));
}

/**
 * Returns the statements of a rhapsody in parallel prose, where a line of names and a line of
 * complaints form a pair in either order. With `hasReliableMarks`, a pair never spans 。 or ；.
 */
export function findRhapsodyStatements(scan, { hasReliableMarks = false }) {
  const groups = [];
  let pending = null;
  for (const line of splitLines(scan)) {
    const isPredicate = !line.hasName && PREDICATE_PATTERN.test(line.text);
    const isPair = pending && (pending.hasName ? !line.hasName : isNameOnly(line));
    if (isPair) groups.push([pending, line]);
    else if (line.hasName && line.hasSymptom) groups.push([line]);
    else if (isPredicate && groups.at(-1)?.at(-1).end === line.start) groups.at(-1).push(line);

    const isComplete =
      groups.at(-1)?.at(-1) === line ||
      COMPLETE_LINE_PATTERN.test(line.text) ||
      (hasReliableMarks && /[。；]$/.test(line.text));
    pending = isComplete ? null : line;
  }
  return groups.map((groupLines) => createStatement(scan, groupLines));
}
