import { Box3, Vector3 } from 'three';
import { getLength, toVector } from './primitives.js';

/** Unions report no distance above this, which lets them skip distant members. */
export const MAX_DISTANCE = 16;

const UNION_GROUP_SIZE = 4;
const GRADIENT_STEP = 0.25;
const PROJECTION_ITERATION_COUNT = 8;

/** The minimum of `a` and `b`, rounded where they differ by less than `blend`. */
function getSmoothMinimum(a, b, blend) {
  const overlap = blend - Math.abs(a - b);
  return Math.min(a, b) - (overlap > 0 ? (overlap * overlap) / (4 * blend) : 0);
}

export function getBoundsDistance({ min, max }, x, y, z) {
  return getLength(
    Math.max(min.x - x, x - max.x, 0),
    Math.max(min.y - y, y - max.y, 0),
    Math.max(min.z - z, z - max.z, 0),
  );
}

function isNearBounds({ min, max }, x, y, z, margin) {
  return (
    y > min.y - margin &&
    y < max.y + margin &&
    x > min.x - margin &&
    x < max.x + margin &&
    z > min.z - margin &&
    z < max.z + margin
  );
}

/** In each operation, `blend` is the width in millimetres over which the seam is rounded. */
export function uniteShapes(shapes, blend = 0) {
  const bounds = new Box3();
  for (const shape of shapes) bounds.union(shape.bounds);
  return {
    bounds: bounds.expandByScalar(blend / 2),
    getDistance(x, y, z) {
      let distance = MAX_DISTANCE + blend;
      for (const shape of shapes) {
        if (isNearBounds(shape.bounds, x, y, z, Math.max(distance + blend, 0))) {
          distance = getSmoothMinimum(distance, shape.getDistance(x, y, z), blend);
        }
      }
      return Math.min(distance, MAX_DISTANCE);
    },
  };
}

/** Unites a long sequence of adjacent shapes as a tree, so that a sample visits few of them. */
export function uniteSequence(shapes, blend = 0) {
  if (shapes.length <= UNION_GROUP_SIZE) return uniteShapes(shapes, blend);
  const groups = [];
  for (let index = 0; index < shapes.length; index += UNION_GROUP_SIZE) {
    groups.push(uniteShapes(shapes.slice(index, index + UNION_GROUP_SIZE), blend));
  }
  return uniteSequence(groups, blend);
}

export function intersectShapes(shape, mask, blend = 0) {
  return {
    bounds: shape.bounds.clone().intersect(mask.bounds),
    getDistance: (x, y, z) =>
      -getSmoothMinimum(-shape.getDistance(x, y, z), -mask.getDistance(x, y, z), blend),
  };
}

export function subtractShape(shape, cutter, blend = 0) {
  return {
    bounds: shape.bounds,
    getDistance: (x, y, z) =>
      -getSmoothMinimum(-shape.getDistance(x, y, z), cutter.getDistance(x, y, z), blend),
  };
}

/** Grows `shape` by `offset`, or shrinks it if `offset` is negative. */
export function offsetShape(shape, offset) {
  return {
    bounds: shape.bounds.clone().expandByScalar(offset),
    getDistance: (x, y, z) => shape.getDistance(x, y, z) - offset,
  };
}

/** Moves `shape` by `getShift(y)`, which returns `[dx, dz]` of at most `maxShift` in size. */
export function bendShape(shape, getShift, maxShift) {
  return {
    bounds: shape.bounds.clone().expandByVector(new Vector3(maxShift, 0, maxShift)),
    getDistance(x, y, z) {
      const shift = getShift(y);
      return shape.getDistance(x - shift[0], y, z - shift[1]);
    },
  };
}

/** Returns the outward unit normal of `shape` at the Vector3 `position`. */
export function getSurfaceNormal(shape, { x, y, z }, step = GRADIENT_STEP) {
  return new Vector3(
    shape.getDistance(x + step, y, z) - shape.getDistance(x - step, y, z),
    shape.getDistance(x, y + step, z) - shape.getDistance(x, y - step, z),
    shape.getDistance(x, y, z + step) - shape.getDistance(x, y, z - step),
  ).normalize();
}

/** Returns the Vector3 on the surface of `shape` that `point` reaches along the gradient. */
export function projectOntoSurface(shape, point) {
  const position = toVector(point);
  for (let iteration = 0; iteration < PROJECTION_ITERATION_COUNT; iteration += 1) {
    const distance = shape.getDistance(position.x, position.y, position.z);
    position.addScaledVector(getSurfaceNormal(shape, position), -distance);
  }
  return position;
}
