import { getCyclePatterns, matchesFilters } from './sixtyYears';

function findPillars(filters) {
  return getCyclePatterns(2026)
    .filter((pattern) => matchesFilters(pattern, filters))
    .map(({ yearPillar }) => yearPillar);
}

test('runs from the 甲子 year to the 癸亥 year', () => {
  const patterns = getCyclePatterns(2026);

  expect([patterns[0], patterns.at(-1)]).toMatchObject([
    { year: 1984, yearPillar: '甲子' },
    { year: 2043, yearPillar: '癸亥' },
  ]);
});

test.each([
  ['tianfu', 12],
  ['suihui', 8],
  ['taiyiTianfu', 4],
  ['tongTianfu', 6],
  ['tongSuihui', 6],
  ['shunhua', 12],
  ['tianxing', 12],
  ['xiaoni', 12],
  ['buhe', 12],
])('finds the label %s in %i years', (label, expectedCount) => {
  expect(findPillars({ label })).toHaveLength(expectedCount);
});

test('combines the filters', () => {
  expect(findPillars({ element: 'water', strength: 'excess', sitian: 'shaoyin' })).toEqual([
    '丙子',
    '丙午',
  ]);
});

test('finds the years that meet a balance condition', () => {
  expect(findPillars({ element: 'fire', strength: 'excess', label: 'pingqi' })).toEqual([
    '戊辰',
    '戊戌',
  ]);
});
