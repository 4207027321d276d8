import { createInertia, createTransition } from './animations';

function getCoastDistance(velocityX, frameDurationMs) {
  let distance = 0;
  const advance = createInertia(0, { x: velocityX, y: 0 }, ({ x }) => (distance += x));
  let timeMs = frameDurationMs;
  while (advance(timeMs)) timeMs += frameDurationMs;
  return distance;
}

test('a transition eases to exactly 1 in 450 ms and then needs no more frames', () => {
  const fractions = [];
  const advance = createTransition(1000, (fraction) => fractions.push(fraction));

  expect([1000, 1225, 1460].map(advance)).toEqual([true, true, false]);
  expect(fractions).toEqual([0, 0.5, 1]);
});

test('inertia travels the same distance at 30 and at 120 frames a second', () => {
  expect(getCoastDistance(1000, 33) / getCoastDistance(1000, 8)).toBeCloseTo(1, 1);
});

test('inertia limits the speed of a violent fling', () => {
  expect(getCoastDistance(50_000, 16)).toBeCloseTo(getCoastDistance(5000, 16));
});
