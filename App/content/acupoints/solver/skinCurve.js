import { CatmullRomCurve3 } from 'three';
import { interpolate } from './interpolate.js';

const SEGMENT_COUNT = 48;

/** Measures the curve `getPoint(t)`, for `t` in [0, 1], so that it can be addressed by arc length. */
export function createSkinCurve(getPoint) {
  const parameters = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => index / SEGMENT_COUNT);
  const positions = parameters.map((t) => getPoint(t).position);
  const distances = [0];
  for (let index = 1; index < positions.length; index++) {
    distances.push(distances.at(-1) + positions[index].distanceTo(positions[index - 1]));
  }
  return {
    length: distances.at(-1),
    getDistance: (t) => interpolate(parameters, distances, t),
    getPointAtDistance: (distance) => getPoint(interpolate(distances, parameters, distance)),
  };
}

/**
 * Returns the skin curve through `skinPoints`, projected along `direction` or, without one, along
 * the normals of its two ends.
 */
export function createCurveThrough(skin, skinPoints, direction) {
  const spline = new CatmullRomCurve3(skinPoints.map(({ position }) => position));
  const [startNormal, endNormal] = [skinPoints[0].normal, skinPoints.at(-1).normal];
  return createSkinCurve((t) =>
    skin.projectAlong(spline.getPoint(t), direction ?? startNormal.clone().lerp(endNormal, t)),
  );
}

/** Returns the skin curve under the straight line from `start` to `start + displacement`. */
export function createCurveFrom(skin, start, displacement, direction) {
  return createSkinCurve((t) =>
    skin.projectAlong(start.clone().addScaledVector(displacement, t), direction),
  );
}
