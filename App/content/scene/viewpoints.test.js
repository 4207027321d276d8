import { BoxGeometry, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { findClearFacing, findViewpoint } from './viewpoints.js';

const ORIGIN = new Vector3();
const LEFT = new Vector3(1, 0, 0);

function createBoxBvh(size, centerX) {
  return new MeshBVH(new BoxGeometry(size, size, size).translate(centerX, 0, 0));
}

test('an open point is seen level and nearly along its normal', () => {
  const { azimuth, elevation, isConcealed } = findViewpoint(createBoxBvh(1, -0.5), ORIGIN, LEFT);

  expect(Math.sin(azimuth)).toBeGreaterThan(0.85);
  expect({ elevation, isConcealed }).toEqual({ elevation: 0, isConcealed: false });
});

test('the view goes round an obstacle with room to spare', () => {
  const obstacleHalfAngle = Math.PI / 4;

  const { azimuth, isConcealed } = findViewpoint(createBoxBvh(0.2, 0.2), ORIGIN, LEFT);

  expect(isConcealed).toBe(false);
  expect(Math.abs(azimuth - Math.PI / 2)).toBeGreaterThan(obstacleHalfAngle + 0.2);
});

test('an enclosed point is concealed', () => {
  expect(findViewpoint(createBoxBvh(1, 0), ORIGIN, LEFT).isConcealed).toBe(true);
});

test('the clear cone ends just inside the vertex that is nearest to the normal', () => {
  const vertexPositions = [-1, 0, 0, 3, 4, 0, 1, 0, 9];

  expect(findClearFacing(vertexPositions, ORIGIN, LEFT)).toBeCloseTo(0.66);
});
