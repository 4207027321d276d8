import { findStrokesNear, getStrokeGeometry } from './strokeGeometry';

const MESH = {
  position: Float32Array.of(0, 0, 0, 1, 0, 0, 0, 1, 0),
  normal: Float32Array.of(0, 0, 1, 0, 0, 1, 0, 0, 1),
  index: Uint16Array.of(0, 1, 2),
};

function createStrokeThrough(...weights) {
  const points = weights.map((barycentricCoordinates) => ({
    triangleId: 0,
    barycentricCoordinates,
  }));
  return { widthMetres: 0.002, points };
}

test('interpolates positions from barycentric coordinates', () => {
  const stroke = createStrokeThrough([0.25, 0.5, 0.25]);

  expect(getStrokeGeometry(stroke, MESH).positions).toEqual([[0.5, 0.25, 0]]);
});

test('finds a stroke between its stored points', () => {
  const stroke = createStrokeThrough([1, 0, 0], [0, 1, 0]);

  expect(findStrokesNear([stroke], MESH, [0.5, 0.009, 0], 0.01)).toEqual([stroke]);
});

test('finds a dot', () => {
  const stroke = createStrokeThrough([1, 0, 0]);

  expect(findStrokesNear([stroke], MESH, [0.005, 0, 0], 0.01)).toEqual([stroke]);
});

test('ignores a stroke beyond the radius', () => {
  const stroke = createStrokeThrough([0, 1, 0], [0, 0, 1]);

  expect(findStrokesNear([stroke], MESH, [0.1, 0.1, 0], 0.01)).toEqual([]);
});
