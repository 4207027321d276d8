import {
  extractHalfYearPassage,
  extractMovementPassage,
  extractOverviewPassage,
  extractSitianClause,
  extractStepPassage,
  extractYearNamePassage,
} from './extractPassages.js';

// Invented text that has the headings and the structure of the chapters.
const MOVEMENT_TEXT = '木不及，誘餌。\n歲木不及，甲甲。上臨陽明，乙乙。復則丙丙。\n下段。';
const STEP_TEXT = [
  '凡此太陽司天之政，誘餌。初之氣，誘餌。二之氣，誘餌。',
  '凡此少陰司天之政，總論。初之氣，甲甲。二之氣，乙乙。終之氣，己己。必抑其某某。',
].join('\n');
const DEFICIENT_WOOD = { element: 'wood', strength: 'deficient' };

test('omits the 上臨 clause from the movement passage that starts with 歲', () => {
  expect(extractMovementPassage(MOVEMENT_TEXT, DEFICIENT_WOOD)).toBe(
    '歲木不及，甲甲。……復則丙丙。',
  );
});

test('extracts the 上臨 clause for the sitian that it names', () => {
  expect(extractSitianClause(MOVEMENT_TEXT, DEFICIENT_WOOD, 'yangming')).toBe('上臨陽明，乙乙。');
});

test('throws for a sitian that the 上臨 clause does not name', () => {
  expect(() => extractSitianClause(MOVEMENT_TEXT, DEFICIENT_WOOD, 'taiyin')).toThrow(
    'startPattern',
  );
});

test('ends a year name before the remark on its group', () => {
  expect(extractYearNamePassage('某某之紀，甲甲。故曰乙乙。', '某某')).toBe('某某之紀，甲甲。');
});

test('skips a recurring heading that 淫所勝 does not follow', () => {
  const text = '少陰司天，則誘餌；太陰司天，則誘餌。少陰司天，某淫所勝，甲甲。太陰司天，某淫所勝。';

  expect(extractHalfYearPassage(text, 'sitian', 'shaoyin')).toBe('少陰司天，某淫所勝，甲甲。');
});

test('accepts a clause between the heading and 淫所勝', () => {
  const text = '歲太陰在泉，插語，某淫所勝，甲甲。歲少陽在泉，某淫所勝。';

  expect(extractHalfYearPassage(text, 'zaiquan', 'taiyin')).toBe(
    '歲太陰在泉，插語，某淫所勝，甲甲。',
  );
});

test('ends the overview at the first step', () => {
  expect(extractOverviewPassage(STEP_TEXT, 'shaoyin')).toBe('凡此少陰司天之政，總論。');
});

test('extracts a step from the paragraph of its sitian', () => {
  expect(extractStepPassage(STEP_TEXT, 'shaoyin', 0)).toBe('初之氣，甲甲。');
});

test('ends the final step before the advice for the whole year', () => {
  expect(extractStepPassage(STEP_TEXT, 'shaoyin', 5)).toBe('終之氣，己己。');
});

test('throws when a passage has no end marker', () => {
  expect(() => extractStepPassage(STEP_TEXT, 'taiyang', 1)).toThrow('endPattern');
});
