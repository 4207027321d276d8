import { createStrokeRecorder } from './createStrokeRecorder';

const PEN = { color: '#FF3B30', width: 4 };
const METRES_PER_DP = 0.001;

/** A surface whose depth in metres at screen `x` is `getDepth(x)`, or null where there is none. */
function createSurface(getDepth) {
  return {
    getMetresPerDp: () => METRES_PER_DP,
    raycastSkin(x, y) {
      const depth = getDepth(x);
      if (depth === null) return null;
      const position = [x * METRES_PER_DP, y * METRES_PER_DP, depth];
      return { position, triangleId: Math.round(x), barycentricCoordinates: [1 / 3, 1 / 3, 1 / 3] };
    },
  };
}

function recordStrokes(getDepth, [firstTouch, ...touches]) {
  const recorder = createStrokeRecorder(createSurface(getDepth), firstTouch);
  touches.forEach(recorder.addTouch);
  return recorder.finish(PEN);
}

const STRAIGHT_DRAG = [0, 20, 40, 60, 80, 100].map((x) => ({ x, y: 0 }));
const getTriangleIds = (stroke) => stroke.points.map((point) => point.triangleId);

test('keeps only the ends of a straight stroke on a flat surface', () => {
  expect(recordStrokes(() => 0, STRAIGHT_DRAG).map(getTriangleIds)).toEqual([[0, 100]]);
});

test('records a tap as a stroke of one point', () => {
  expect(recordStrokes(() => 0, [{ x: 7, y: 0 }]).map(getTriangleIds)).toEqual([[7]]);
});

test('records nothing beside the body', () => {
  expect(recordStrokes(() => null, STRAIGHT_DRAG)).toEqual([]);
});

test('splits where the drag leaves the surface', () => {
  expect(recordStrokes((x) => (x > 45 && x < 55 ? null : 0), STRAIGHT_DRAG)).toHaveLength(2);
});

test('splits where the surface jumps in depth', () => {
  expect(recordStrokes((x) => (x < 50 ? 0 : 0.05), STRAIGHT_DRAG)).toHaveLength(2);
});

test('does not split on a steep but continuous surface', () => {
  expect(recordStrokes((x) => 4 * x * METRES_PER_DP, STRAIGHT_DRAG)).toHaveLength(1);
});

test('rounds the corner between two touches', () => {
  const touches = [
    { x: 0, y: 0 },
    { x: 40, y: 0 },
    { x: 40, y: 40 },
  ];

  const [stroke] = recordStrokes(() => 0, touches);

  expect(stroke.points.length).toBeGreaterThan(5);
});

test('gives the width that the pen had on the body', () => {
  expect(recordStrokes(() => 0, STRAIGHT_DRAG)[0].widthMetres).toBe(0.004);
});
