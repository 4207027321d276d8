import { DoubleSide, MathUtils, Ray, Vector3 } from 'three';
import {
  getOrbitDirection,
  ORBIT_DISTANCE,
  SIGHT_LINE_OFFSET,
} from '../../src/domain/geometry/orbit.js';

const { degToRad } = MathUtils;

const ANGLE_STEP_DEGREES = 5;
const MIN_FACING = 0.15;
const SATURATED_FACING = 0.85;
const RING_RAY_COUNT = 8;

/** Allows for triangles that reach farther into a cone than their vertices do. */
const CLEAR_FACING_MARGIN = 0.06;

/** Half-angles of the cone that must be free of other body parts, tried from the widest. */
const CLEARANCE_DEGREES = [14, 7, 3, 0];

/** Metres of the body shown around a point. */
const EXTENTS = { digits: 0.26, head: 0.32, default: 0.48 };
const EXTREMITY_RADIUS = 0.13;

function listDirections() {
  const directions = [];
  for (let elevation = -85; elevation <= 85; elevation += ANGLE_STEP_DEGREES) {
    for (let azimuth = -175; azimuth <= 180; azimuth += ANGLE_STEP_DEGREES) {
      const angles = { azimuth: degToRad(azimuth), elevation: degToRad(elevation) };
      directions.push({ ...angles, vector: new Vector3(...getOrbitDirection(angles)) });
    }
  }
  return directions;
}

const DIRECTIONS = listDirections();

/** Prefers a view that faces the skin, then one that is level and close to the front or back. */
function scoreDirection({ azimuth, elevation }, facing) {
  const facingScore = Math.min(facing, SATURATED_FACING) + 0.1 * facing;
  return facingScore - 0.22 * Math.abs(elevation) - 0.08 * Math.abs(Math.sin(azimuth));
}

function isConeClear(bvh, origin, axis, halfAngle) {
  const isRayClear = (direction) =>
    !bvh.raycastFirst(new Ray(origin, direction), DoubleSide, 0, ORBIT_DISTANCE);
  if (!isRayClear(axis)) return false;

  const perpendicular = new Vector3(0, 1, 0).cross(axis).normalize();
  const edge = axis.clone().applyAxisAngle(perpendicular, halfAngle);
  for (let rayIndex = 0; rayIndex < RING_RAY_COUNT; rayIndex++) {
    if (!isRayClear(edge.applyAxisAngle(axis, (2 * Math.PI) / RING_RAY_COUNT))) return false;
  }
  return true;
}

/**
 * Returns the `{ azimuth, elevation, isConcealed }` from which the skin at `position` is best seen.
 * `isConcealed` means that no direction has a line of sight; the view is then from the front.
 */
export function findViewpoint(bvh, position, normal) {
  const origin = position.clone().addScaledVector(normal, SIGHT_LINE_OFFSET);
  const candidates = DIRECTIONS.filter(({ vector }) => vector.dot(normal) >= MIN_FACING)
    .map((direction) => ({
      direction,
      score: scoreDirection(direction, direction.vector.dot(normal)),
    }))
    .sort((a, b) => b.score - a.score);

  for (const clearance of CLEARANCE_DEGREES) {
    const best = candidates.find(({ direction }) =>
      isConeClear(bvh, origin, direction.vector, degToRad(clearance)),
    );
    if (best) {
      const { azimuth, elevation } = best.direction;
      return { azimuth, elevation, isConcealed: false };
    }
  }
  return { azimuth: 0, elevation: 0, isConcealed: true };
}

/**
 * Returns the cosine of the half-angle of the cone about `normal` that holds none of the body's
 * `vertexPositions`. A camera that faces the point more than this sees it, with no need for a ray.
 */
export function findClearFacing(vertexPositions, position, normal) {
  const origin = position.clone().addScaledVector(normal, SIGHT_LINE_OFFSET);
  const direction = new Vector3();
  let maxFacing = 0;
  for (let offset = 0; offset < vertexPositions.length; offset += 3) {
    direction.fromArray(vertexPositions, offset).sub(origin);
    const height = direction.dot(normal);
    if (height > 0) maxFacing = Math.max(maxFacing, height / direction.length());
  }
  return maxFacing + CLEAR_FACING_MARGIN;
}

/** Returns the size in metres of the area to frame around a left-side or midline `position`. */
export function getPointExtent(position, joints) {
  const isNear = (jointName) =>
    position.distanceTo(new Vector3(...joints[jointName])) < EXTREMITY_RADIUS;
  if (['finger3-1.L', 'toe3-1.L', 'foot.L'].some(isNear)) return EXTENTS.digits;
  return position.y > joints.neck01[1] ? EXTENTS.head : EXTENTS.default;
}
