import { randomUUID } from 'node:crypto';
import { createStroke } from '../../../test/createStroke';
import { isWithinStrokeLimits, MAX_STROKE_COUNT, MAX_STROKE_POINT_COUNT } from './strokeLimits';

function createFullDrawing() {
  const pointCount = MAX_STROKE_POINT_COUNT / MAX_STROKE_COUNT;
  return Array.from({ length: MAX_STROKE_COUNT }, () => createStroke(randomUUID(), pointCount));
}

test('accepts a drawing at both limits', () => {
  expect(isWithinStrokeLimits(createFullDrawing())).toBe(true);
});

test('refuses one point more than the limit', () => {
  expect(isWithinStrokeLimits([createStroke('a', MAX_STROKE_POINT_COUNT + 1)])).toBe(false);
});

test('refuses one stroke more than the limit', () => {
  const dots = Array.from({ length: MAX_STROKE_COUNT + 1 }, () => createStroke('a', 1));

  expect(isWithinStrokeLimits(dots)).toBe(false);
});

test('keeps a full draft under 1 MB, which redux-persist encodes as JSON twice', () => {
  const strokes = createFullDrawing();
  const draft = { strokes, savedStrokeIds: strokes.map(({ id }) => id) };

  expect(JSON.stringify(JSON.stringify(draft)).length).toBeLessThan(1_000_000);
});
