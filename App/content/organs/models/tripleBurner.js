import { intersectShapes } from '../fields/operations.js';
import { createEllipsoid, createHalfSpace } from '../fields/primitives.js';

const EDGE_BLEND = 22;

/** The diaphragm divides the upper burner from the middle, and the umbilicus that from the lower. */
const REGIONS = [
  {
    name: 'upperBurner',
    bottomY: 1248,
    topY: 1446,
    center: [0, 1250, 0],
    radii: [140, 215, 112],
    color: '#9CCBF2',
  },
  {
    name: 'middleBurner',
    bottomY: 1036,
    topY: 1242,
    center: [0, 1150, 18],
    radii: [134, 420, 100],
    color: '#F2D27C',
  },
  {
    name: 'lowerBurner',
    bottomY: 846,
    topY: 1030,
    center: [0, 1010, 2],
    radii: [134, 210, 102],
    color: '#D9A6F0',
  },
];

export function createTripleBurnerParts() {
  return REGIONS.map(({ name, bottomY, topY, center, radii, color }) => {
    const slab = intersectShapes(
      createHalfSpace({ point: [0, topY, 0], normal: [0, 1, 0] }),
      createHalfSpace({ point: [0, bottomY, 0], normal: [0, -1, 0] }),
    );
    const shape = intersectShapes(createEllipsoid({ center, radii }), slab, EDGE_BLEND);
    return { name, shape, color, spacing: 5 };
  });
}
