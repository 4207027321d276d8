// Each function takes the text of one 素问 chapter, in original characters with a newline between
// paragraphs, and returns one passage of it.

const ELEMENT_NAMES = { wood: '木', fire: '火', earth: '土', metal: '金', water: '水' };
const STRENGTH_NAMES = { excess: '太過', deficient: '不及' };
const QI_NAMES = {
  jueyin: '厥陰',
  shaoyin: '少陰',
  taiyin: '太陰',
  shaoyang: '少陽',
  yangming: '陽明',
  taiyang: '太陽',
};
const STEP_HEADINGS = ['初之氣', '二之氣', '三之氣', '四之氣', '五之氣', '終之氣'];

const PARAGRAPH_END = /\n|$/;
/** The openings of the advice for the whole year, into which each 終之氣 runs on. */
const YEAR_ADVICE_START = /故歲宜|故食歲|必?抑其|必折其/;
/** A 上臨 clause runs to the 復則 sentence, or to the end of its paragraph. */
const SITIAN_CLAUSE = /上臨.*?(?=復則|$)/;

/** Returns `text` from the first match of `startPattern` up to the next match of `endPattern`. */
function extractRange(text, startPattern, endPattern) {
  const startMatch = text.match(startPattern);
  if (!startMatch) throw new Error(`startPattern ${startPattern} does not match the chapter`);
  const remainder = text.slice(startMatch.index + startMatch[0].length);
  const endIndex = remainder.search(endPattern);
  if (endIndex < 0)
    throw new Error(`endPattern ${endPattern} does not match after ${startPattern}`);
  return startMatch[0] + remainder.slice(0, endIndex);
}

function extractMovementParagraph(text, { element, strength }) {
  // A later paragraph repeats the phrases without 歲.
  return extractRange(
    text,
    `歲${ELEMENT_NAMES[element]}${STRENGTH_NAMES[strength]}`,
    PARAGRAPH_END,
  );
}

/** Chapter 69. An ellipsis replaces the 上臨 clause, which holds only under the 司天 that it names. */
export function extractMovementPassage(text, movement) {
  return extractMovementParagraph(text, movement).replace(SITIAN_CLAUSE, '……');
}

/** Chapter 69. Throws unless the 上臨 clause of `movement` names `sitian`. */
export function extractSitianClause(text, movement, sitian) {
  const paragraph = extractMovementParagraph(text, movement);
  return extractRange(paragraph, `上臨[^，]*${QI_NAMES[sitian]}`, /復則|$/);
}

/** Chapter 70. The last paragraph of each group of five ends in a remark on the whole group. */
export function extractYearNamePassage(text, heading) {
  return extractRange(text, `${heading}之紀`, /(?<=。)故|\n|$/);
}

/** Chapter 74. The headings recur in other sections, but only here does 淫所勝 follow them. */
export function extractHalfYearPassage(text, role, qi) {
  const heading = role === 'sitian' ? `${QI_NAMES[qi]}司天` : `歲${QI_NAMES[qi]}在泉`;
  return extractRange(text, `${heading}，[^。；]*?淫所勝`, /歲..在泉|..司天，|所謂動氣|帝曰/);
}

function extractSitianParagraph(text, sitian) {
  return extractRange(text, `凡此${QI_NAMES[sitian]}司天之政`, PARAGRAPH_END);
}

/** Chapter 71: what precedes the first step. */
export function extractOverviewPassage(text, sitian) {
  return extractRange(extractSitianParagraph(text, sitian), /^/, STEP_HEADINGS[0]);
}

/** Chapter 71, keyed by 司天 and step, because one guest qi reads differently in each step. */
export function extractStepPassage(text, sitian, stepIndex) {
  const endPattern = STEP_HEADINGS[stepIndex + 1] ?? YEAR_ADVICE_START;
  return extractRange(extractSitianParagraph(text, sitian), STEP_HEADINGS[stepIndex], endPattern);
}
