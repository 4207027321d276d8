import { createFractionRulers, createRuler } from './guide';

function getParameter(parameter) {
  return parameter;
}

test('a ruler has a tick at each whole cun of its length', () => {
  expect(createRuler(getParameter, 1.5, 3).ticks).toEqual([0, 1, 2, 3]);
});

test('the measured range ends at a distance that is between two regular samples', () => {
  const { samples, measuredRange } = createRuler(getParameter, 1.3, 5);

  expect(measuredRange.map((index) => samples[index])).toEqual([0, 1.3]);
});

test.each([
  [1 / 2, '1/2', 3],
  [2 / 3, '2/3', 4],
  [3 / 4, '3/4', 5],
])('fraction %d is labelled %s and has %d ticks', (fraction, expectedLabel, expectedTickCount) => {
  const [ruler] = createFractionRulers(getParameter, fraction);

  expect(ruler.fraction).toBe(expectedLabel);
  expect(ruler.ticks).toHaveLength(expectedTickCount);
});

test('a fraction that is not a half, third or quarter has no ruler', () => {
  expect(createFractionRulers(getParameter, 0.37)).toEqual([]);
});
