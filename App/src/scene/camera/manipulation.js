/** The poses that result from dragging and pinching. Each function takes the current view. */
import { BackSide } from 'three';
import { BODY_BOUNDS } from '../model/bodyBounds';
import { raycastScreenPoint } from '../picking/visibility';
import {
  alignAnchor,
  clampPose,
  clampZoom,
  keepBodyInView,
  moveTargetToDepth,
  orbitPose,
} from './poses';
import { createScreenRay, createView, projectPosition, unprojectPoint } from './view';

const RADIANS_PER_DP = 0.008;
const WHOLE_BODY_MAX_ZOOM = 1.5;
const MAX_PIVOT_DEPTH_DP = 160;

function constrainPose(pose, view, model) {
  return clampPose(keepBodyInView(clampPose(pose), view.viewport, model.spheres));
}

/** Returns the skin under `screenPoint`, or the point at the target's depth where there is none. */
export function findAnchor(view, model, screenPoint) {
  const hit = raycastScreenPoint(view, model.bvh, screenPoint);
  return hit?.point ?? unprojectPoint(view, screenPoint, view.pose.distance);
}

function findPivotDepth(view, { bvh, spheres }) {
  if (view.pose.zoom <= WHOLE_BODY_MAX_ZOOM) return projectPosition(view, BODY_BOUNDS.center).depth;

  const ray = createScreenRay(view, view.center);
  const entry = raycastScreenPoint(view, bvh, view.center);
  if (!entry) {
    const getGap = ({ center, radius }) => ray.distanceToPoint(center) - radius;
    const nearest = spheres.reduce((a, b) => (getGap(b) < getGap(a) ? b : a));
    return projectPosition(view, nearest.center).depth;
  }

  // The axis of a limb is the natural pivot, but a deep one would swing a close-up out of view.
  const exit = bvh.raycastFirst(ray, BackSide, entry.distance) ?? entry;
  const maxDepthBelowSkin = (MAX_PIVOT_DEPTH_DP * entry.distance) / view.focalLengthDp;
  return entry.distance + Math.min((exit.distance - entry.distance) / 2, maxDepthBelowSkin);
}

/** Moves the target into the body part at the centre of the view, without changing the image. */
export function centerPivot(view, model) {
  return moveTargetToDepth(view, findPivotDepth(view, model));
}

export function orbitBy(view, model, change) {
  const pose = orbitPose(view.pose, -change.x * RADIANS_PER_DP, change.y * RADIANS_PER_DP);
  return constrainPose(pose, view, model);
}

/** Moves the spot that was `change` dp before `screenPoint` to `screenPoint`. */
export function panBy(view, model, change, screenPoint) {
  const origin = { x: screenPoint.x - change.x, y: screenPoint.y - change.y };
  const pose = alignAnchor(view, findAnchor(view, model, origin), screenPoint);
  return constrainPose(pose, view, model);
}

/** Zooms by `factor` and keeps the spot at `screenPoint` where it is. */
export function zoomBy(view, model, factor, screenPoint) {
  const zoom = clampZoom(view.pose.zoom * factor);
  const zoomedView = createView({ ...view.pose, zoom }, view.viewport);
  const pose = alignAnchor(zoomedView, findAnchor(view, model, screenPoint), screenPoint);
  return constrainPose(pose, view, model);
}
