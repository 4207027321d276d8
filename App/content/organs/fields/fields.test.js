import fc from 'fast-check';
import { voxelizeShape } from './distanceGrid';
import { MAX_DISTANCE, subtractShape, uniteSequence } from './operations';
import { createEllipsoid, createRoundCone } from './primitives';
import { createCutTube } from './tubes';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
const coordinate = fc.integer({ min: -300, max: 300 }).map((value) => value / 10);
const point = fc.tuple(coordinate, coordinate, coordinate);

function createSphere(center, radius) {
  return createEllipsoid({ center, radii: [radius, radius, radius] });
}

test('a round cone is as far as the nearest of its interpolated spheres', () => {
  const cone = createRoundCone([0, 0, 0, 12], [20, 0, 0, 3]);
  const fractions = Array.from({ length: 501 }, (_, index) => index / 500);

  fc.assert(
    fc.property(point, ([x, y, z]) => {
      const expected = Math.min(
        ...fractions.map((t) => Math.hypot(x - 20 * t, y, z) - (12 - 9 * t)),
      );
      expect(cone.getDistance(x, y, z)).toBeCloseTo(expected, 1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a union that skips distant members equals the minimum over all of them', () => {
  const spheres = Array.from({ length: 20 }, (_, index) =>
    createSphere([index * 3 - 30, 10 * Math.sin(index), 0], 4),
  );
  const union = uniteSequence(spheres);

  fc.assert(
    fc.property(point, (position) => {
      const distances = spheres.map((sphere) => sphere.getDistance(...position));
      expect(union.getDistance(...position)).toBeCloseTo(Math.min(...distances, MAX_DISTANCE), 6);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a voxelized shape has the surface of its source', () => {
  const sphere = createSphere([0, 0, 0], 20);
  const voxelized = voxelizeShape(sphere, 1);

  fc.assert(
    fc.property(point, (position) => {
      const length = Math.hypot(...position);
      fc.pre(length > 0);
      const surfacePosition = position.map((value) => (value * 20) / length);
      expect(voxelized.getDistance(...surfacePosition)).toBeCloseTo(0, 1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('subtraction removes only the cutter', () => {
  const shape = subtractShape(createSphere([0, 0, 0], 10), createSphere([10, 0, 0], 5));

  expect(shape.getDistance(8, 0, 0)).toBeGreaterThan(0);
  expect(shape.getDistance(-8, 0, 0)).toBeLessThan(0);
});

test('a cut tube has a hollow end and a solid wall', () => {
  const tube = createCutTube([
    [0, 0, 0, 10],
    [0, 50, 0, 10],
  ]);

  expect(tube.getDistance(0, 48, 0)).toBeGreaterThan(0);
  expect(tube.getDistance(8.5, 48, 0)).toBeLessThan(0);
});
