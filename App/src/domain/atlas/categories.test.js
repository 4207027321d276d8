import { getPoint, getPointCategoryTypes, getPointsInCategory, getServingPoint } from '.';

test('lists every category of a point', () => {
  expect(getPointCategoryTypes(getPoint('SP3'))).toEqual(['stream', 'source']);
});

test('derives the intersection category from intersectingMeridianIds', () => {
  expect(getPointCategoryTypes(getPoint('CV12'))).toEqual([
    'frontMu',
    'influential',
    'intersection',
  ]);
});

test.each([
  ['source', 12],
  ['connecting', 15],
  ['cleft', 16],
  ['influential', 8],
  ['lowerSea', 6],
])('the %s category has %i points', (type, expectedCount) => {
  expect(getPointsInCategory(type)).toHaveLength(expectedCount);
});

test.each([
  ['LI', 'frontMu', 'ST25'],
  ['SP', 'connecting', 'SP4'],
  ['KI', 'cleft', 'KI5'],
  ['chong', 'confluent', 'SP4'],
  ['LU', 'confluent', undefined],
])('the point that serves %s as %s is %s', (meridianId, type, expectedCode) => {
  expect(getServingPoint(meridianId, type)?.code).toBe(expectedCode);
});
