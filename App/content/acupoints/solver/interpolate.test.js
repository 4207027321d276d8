import { interpolate } from './interpolate';

test.each([
  ['between two samples', 3, 40],
  ['at a sample', 2, 20],
  ['before the first sample', -1, 10],
  ['after the last sample', 9, 60],
])('interpolates %s', (_, input, expected) => {
  expect(interpolate([0, 2, 4], [10, 20, 60], input)).toBe(expected);
});
