import { getYearPattern } from './yearPattern';

test('labels a year that is both tianfu and suihui as taiyiTianfu', () => {
  expect(getYearPattern(2038).labels).toEqual(['tianfu', 'suihui', 'taiyiTianfu']);
});

test('gives no suihui for a matching branch that is neither cardinal nor earth', () => {
  expect(getYearPattern(2022)).toMatchObject({ yearPillar: '壬寅', labels: ['tongTianfu'] });
});

test('lists each balance condition with the books that accept it', () => {
  expect(getYearPattern(2013).balanceConditions).toEqual([
    { id: 'deficiencyGeneratedBySitian', sourceIds: ['yunqiYaojue'] },
    { id: 'deficiencyWithTongSuihui', sourceIds: ['gujinYitong'] },
    { id: 'deficiencyAidedByBranch', sourceIds: ['leijingTuyi', 'gujinYitong'] },
  ]);
});

test.each([
  [2026, 'zhenghua'],
  [2020, 'duihua'],
])('gives %i the transformation %s', (year, expectedTransformation) => {
  expect(getYearPattern(year).sitianTransformation).toBe(expectedTransformation);
});

test.each([
  [2018, 'fire'],
  [2027, 'earth'],
  [2026, null],
])('gives %i the equivalent element %s', (year, expectedElement) => {
  expect(getYearPattern(year).equivalentElement).toBe(expectedElement);
});
