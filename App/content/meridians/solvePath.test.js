import fc from 'fast-check';
import { IcosahedronGeometry, MathUtils, Vector3 } from 'three';
import { mergeGeometries, mergeVertices } from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import { MeshBVH } from 'three-mesh-bvh';
import { createConnectedSkin } from './skinContour.js';
import { solvePath } from './solvePath.js';

const RADIUS_METRES = 0.1;
const SECOND_SPHERE_OFFSET = new Vector3(0, 0.3, 0);

function createTwoSpheres() {
  const sphere = mergeVertices(new IcosahedronGeometry(RADIUS_METRES, 24).deleteAttribute('uv'));
  const geometry = mergeGeometries([sphere, sphere.clone().translate(...SECOND_SPHERE_OFFSET)]);
  return createConnectedSkin({ geometry, bvh: new MeshBVH(geometry, { indirect: true }) });
}

const skin = createTwoSpheres();

function createKnot(longitude, latitude, fields = {}) {
  const [polarAngle, azimuth] = [90 - latitude, longitude].map(MathUtils.degToRad);
  const normal = new Vector3().setFromSphericalCoords(1, polarAngle, azimuth);
  return { position: normal.clone().multiplyScalar(RADIUS_METRES), normal, ...fields };
}

function solvePositions(knots) {
  return solvePath(skin, knots).map(({ position }) => position);
}

function getSegments(positions) {
  return positions.slice(1).map((position, index) => position.clone().sub(positions[index]));
}

function getMaxTurnDegrees(positions) {
  const segments = getSegments(positions);
  const turns = segments.slice(1).map((segment, index) => segment.angleTo(segments[index]));
  return MathUtils.radToDeg(Math.max(...turns));
}

test('joins two knots on a sphere by a great circle', () => {
  const segments = getSegments(solvePositions([createKnot(10, 0), createKnot(100, 0)]));

  const length = segments.reduce((sum, segment) => sum + segment.length(), 0);

  expect(length).toBeCloseTo((RADIUS_METRES * Math.PI) / 2, 3);
});

test('keeps a path between midline knots on the midline', () => {
  const positions = solvePositions([createKnot(0, -40), createKnot(0, 20), createKnot(180, 60)]);

  expect(Math.max(...positions.map(({ x }) => Math.abs(x)))).toBeLessThan(1e-6);
});

test('rounds a right angle', () => {
  const positions = solvePositions([createKnot(10, 0), createKnot(40, 0), createKnot(40, 30)]);

  expect(getMaxTurnDegrees(positions)).toBeLessThan(20);
});

test('keeps the angle at a corner', () => {
  const corner = createKnot(40, 0, { isCorner: true });

  const positions = solvePositions([createKnot(10, 0), corner, createKnot(40, 30)]);

  expect(getMaxTurnDegrees(positions)).toBeCloseTo(90, 0);
});

test('keeps a row of knots within 1 mm of straight before a 35 degree bend', () => {
  const row = [10, 20, 30, 40].map((longitude) => createKnot(longitude, 0));

  const positions = solvePositions([...row, createKnot(65, 17), createKnot(90, 17)]);

  const rowEndIndex = positions.indexOf(row.at(-1).position);
  expect(Math.max(...positions.slice(0, rowEndIndex).map(({ y }) => Math.abs(y)))).toBeLessThan(
    0.001,
  );
});

test('names two knots that no path joins', () => {
  const end = createKnot(60, 0, { name: 'B' });
  end.position.add(SECOND_SPHERE_OFFSET);

  expect(() => solvePath(skin, [createKnot(10, 0, { name: 'A' }), end])).toThrow('from A to B');
});

describe('for any latitudes', () => {
  const knotsArbitrary = fc
    .array(fc.integer({ min: -20, max: 20 }), { minLength: 2, maxLength: 6 })
    .map((latitudes) => latitudes.map((latitude, index) => createKnot(7 + index * 25, latitude)));

  function assertForAnyKnots(predicate) {
    const property = fc.property(knotsArbitrary, (knots) =>
      predicate(solvePositions(knots), knots),
    );
    fc.assert(property, { seed: 1, numRuns: 40 });
  }

  test('stays within 0.5 mm of the surface', () => {
    assertForAnyKnots((positions) => {
      for (const position of positions) expect(position.length()).toBeCloseTo(RADIUS_METRES, 3);
    });
  });

  test('passes through the knots in order', () => {
    assertForAnyKnots((positions, knots) => {
      const knotPositions = knots.map(({ position }) => position);
      expect(positions.filter((position) => knotPositions.includes(position))).toEqual(
        knotPositions,
      );
    });
  });

  test('leaves no gap over 5 mm', () => {
    assertForAnyKnots((positions) => {
      for (const segment of getSegments(positions)) expect(segment.length()).toBeLessThan(0.005);
    });
  });
});
