import { MathUtils, Vector3 } from 'three';
import { getOrbitAngles, MAX_ELEVATION, ORBIT_DISTANCE } from '../../domain/geometry/orbit';
import { BODY_BOUNDS } from '../model/bodyBounds';
import { createView, projectPosition, unprojectPoint } from './view';

const { clamp, euclideanModulo, lerp } = MathUtils;

export const MIN_ZOOM = 0.8;
export const MAX_ZOOM = 40;

// The camera cannot enter the body: MIN_DISTANCE exceeds MAX_TARGET_OFFSET plus the body's radius.
const MAX_TARGET_OFFSET = 1;
const MIN_DISTANCE = 2.3;
const MAX_DISTANCE = 3.8;

/** Some part of the body stays within this fraction of the unobscured rectangle. */
const KEEP_IN_VIEW_FRACTION = 0.8;

export const HOME_POSE = {
  target: BODY_BOUNDS.center,
  azimuth: 0,
  elevation: MathUtils.degToRad(4),
  distance: ORBIT_DISTANCE,
  zoom: 1,
};

/** Returns the angle in [-π, π) that turns `from` into `to`. */
function getAngleDifference(from, to) {
  return euclideanModulo(to - from + Math.PI, 2 * Math.PI) - Math.PI;
}

export function arePosesEqual(a, b) {
  return (
    a.target.equals(b.target) && ['azimuth', 'elevation', 'zoom'].every((key) => a[key] === b[key])
  );
}

export function clampZoom(zoom) {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function clampPose(pose) {
  const offset = pose.target.clone().sub(BODY_BOUNDS.center);
  const isTargetInRange = offset.length() <= MAX_TARGET_OFFSET;
  return {
    target: isTargetInRange
      ? pose.target
      : offset.setLength(MAX_TARGET_OFFSET).add(BODY_BOUNDS.center),
    azimuth: pose.azimuth,
    elevation: clamp(pose.elevation, -MAX_ELEVATION, MAX_ELEVATION),
    distance: clamp(pose.distance, MIN_DISTANCE, MAX_DISTANCE),
    zoom: clampZoom(pose.zoom),
  };
}

/** Turns `pose` by angles in radians. The distance returns to its default under cover of the turn. */
export function orbitPose(pose, azimuthChange, elevationChange) {
  const relaxation = Math.min(Math.hypot(azimuthChange, elevationChange), 1);
  return clampPose({
    ...pose,
    azimuth: pose.azimuth + azimuthChange,
    elevation: pose.elevation + elevationChange,
    distance: lerp(pose.distance, ORBIT_DISTANCE, relaxation),
  });
}

/** Returns the pose of `view`, moved sideways so that `anchor` appears at `screenPoint`. */
export function alignAnchor(view, anchor, screenPoint) {
  const { depth } = projectPosition(view, anchor);
  const shift = anchor.clone().sub(unprojectPoint(view, screenPoint, depth));
  return { ...view.pose, target: shift.add(view.pose.target) };
}

/** Returns a pose that renders the same image as `view` and has its target at `depth`. */
export function moveTargetToDepth(view, depth) {
  const { pose } = view;
  const distance = clamp(depth, MIN_DISTANCE, MAX_DISTANCE);
  return {
    ...pose,
    target: unprojectPoint(view, view.center, distance),
    distance,
    zoom: (pose.zoom * pose.distance) / distance,
  };
}

/** Returns `pose`, panned by the least amount that brings one of the body's `spheres` into view. */
export function keepBodyInView(pose, viewport, spheres) {
  const view = createView(pose, viewport);
  const { center, rect, focalLengthDp } = view;
  const halfWidth = (rect.width * KEEP_IN_VIEW_FRACTION) / 2;
  const halfHeight = (rect.height * KEEP_IN_VIEW_FRACTION) / 2;

  let nearest = { gap: Infinity };
  for (const sphere of spheres) {
    const { x, y, depth } = projectPosition(view, sphere.center);
    const offsetX = clamp(x, center.x - halfWidth, center.x + halfWidth) - x;
    const offsetY = clamp(y, center.y - halfHeight, center.y + halfHeight) - y;
    const offsetLength = Math.hypot(offsetX, offsetY);
    const gap = offsetLength - (sphere.innerRadius * focalLengthDp) / depth;
    if (gap <= 0) return pose;
    if (gap < nearest.gap) {
      const fraction = gap / offsetLength;
      const screenPoint = { x: x + offsetX * fraction, y: y + offsetY * fraction };
      nearest = { gap, anchor: sphere.center, screenPoint };
    }
  }
  return alignAnchor(view, nearest.anchor, nearest.screenPoint);
}

/** Interpolates along the shorter turn, and widens the view midway on a long move between close-ups. */
export function interpolatePose(from, to, fraction) {
  const travelExtent = from.target.distanceTo(to.target);
  const [fromExtent, toExtent] = [1 / from.zoom, 1 / to.zoom];
  const extraExtent = Math.max(0.6 * travelExtent - Math.max(fromExtent, toExtent), 0);
  const extent = lerp(fromExtent, toExtent, fraction) + extraExtent * 4 * fraction * (1 - fraction);
  return {
    target: from.target.clone().lerp(to.target, fraction),
    azimuth: from.azimuth + getAngleDifference(from.azimuth, to.azimuth) * fraction,
    elevation: lerp(from.elevation, to.elevation, fraction),
    distance: lerp(from.distance, to.distance, fraction),
    zoom: 1 / extent,
  };
}

/** Returns the `{ position, target, zoom }` that a saved view stores. */
export function serializeCamera({ eye, pose }) {
  return { position: eye.toArray(), target: pose.target.toArray(), zoom: pose.zoom };
}

export function deserializeCamera({ position, target, zoom }) {
  const targetVector = new Vector3(...target);
  const offset = new Vector3(...position).sub(targetVector);
  return clampPose({
    target: targetVector,
    ...getOrbitAngles(offset.toArray()),
    distance: offset.length(),
    zoom,
  });
}
