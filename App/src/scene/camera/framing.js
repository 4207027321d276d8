/** The poses that the camera flies to. Each function takes the current view. */
import { MathUtils, Vector3 } from 'three';
import { getOrbitDirection, ORBIT_DISTANCE } from '../../domain/geometry/orbit';
import { getFacing, isOccluded } from '../picking/visibility';
import { centerPivot } from './manipulation';
import { alignAnchor, clampPose, HOME_POSE } from './poses';
import { createView, getFitZoom, isInsideRect, projectPosition } from './view';

const VIEW_AZIMUTHS = { front: 0, back: Math.PI, left: Math.PI / 2, right: -Math.PI / 2 };

/** The camera keeps its direction if the point already faces it, from about the right height. */
const MIN_KEPT_FACING = 0.6;
const MAX_KEPT_TILT = MathUtils.degToRad(30);
const MAX_KEPT_ZOOM_RATIO = 2;
const POINT_FRAME_ASPECT_RATIO = 0.7;
const METRES_PER_RADIAN = 0.25;
const SAME_COST_TOLERANCE = 1e-4;
const REVEAL_MARGIN_DP = 32;
const MIN_KEPT_SCALE_RATIO = 0.75;
const LEGIBLE_GUIDE_METRES_PER_DP = 0.00062;
const GUIDE_MARGIN_RATIO = 1.35;

/** Returns the marker of `markers` that takes the least camera movement; the left one on a tie. */
export function chooseNearerMarker(view, markers) {
  const getCost = (marker) =>
    marker.position.distanceTo(view.pose.target) +
    view.backward.angleTo(new Vector3(...getOrbitDirection(marker))) * METRES_PER_RADIAN;
  return markers.reduce((a, b) => (getCost(b) < getCost(a) - SAME_COST_TOLERANCE ? b : a));
}

function getMarkerZoom({ rect }, { extent }) {
  return getFitZoom({ width: extent * POINT_FRAME_ASPECT_RATIO, height: extent }, rect);
}

export function frameMarker(view, model, marker) {
  const fitZoom = getMarkerZoom(view, marker);
  const centeredPose = clampPose({
    ...view.pose,
    target: marker.position,
    distance: ORBIT_DISTANCE,
    zoom: MathUtils.clamp(view.pose.zoom, fitZoom, fitZoom * MAX_KEPT_ZOOM_RATIO),
  });
  const centeredView = createView(centeredPose, view.viewport);
  const canKeepDirection =
    Math.abs(view.pose.elevation - marker.elevation) <= MAX_KEPT_TILT &&
    getFacing(centeredView, marker) >= MIN_KEPT_FACING &&
    !isOccluded(centeredView, model.bvh, marker);
  return canKeepDirection
    ? centeredPose
    : { ...centeredPose, azimuth: marker.azimuth, elevation: marker.elevation };
}

/**
 * Centres `marker` with its measurement guide. It moves in on a small guide, and moves out only as
 * far as `essentialPositions` need.
 */
export function frameGuide(view, model, marker, { essentialPositions, allPositions }) {
  const pose = frameMarker(view, model, marker);
  const { right, up, focalLengthDp } = createView(pose, view.viewport);

  function getZoomToShow(positions) {
    const offsets = positions.map((position) => position.clone().sub(marker.position));
    const getSpan = (axis) =>
      2 * GUIDE_MARGIN_RATIO * Math.max(...offsets.map((offset) => Math.abs(offset.dot(axis))), 0);
    return getFitZoom({ width: getSpan(right), height: getSpan(up) }, view.rect);
  }

  const legibleZoom = (pose.zoom * pose.distance) / (focalLengthDp * LEGIBLE_GUIDE_METRES_PER_DP);
  const zoom = Math.max(
    getMarkerZoom(view, marker),
    Math.min(getZoomToShow(allPositions), legibleZoom),
  );
  return clampPose({ ...pose, zoom: Math.min(zoom, getZoomToShow(essentialPositions)) });
}

export function frameRegion(view, { target, width, height, azimuth, elevation }) {
  return clampPose({
    target: new Vector3(...target),
    azimuth,
    elevation,
    distance: ORBIT_DISTANCE,
    zoom: getFitZoom({ width, height }, view.rect),
  });
}

/** Turns to `side` ('front', 'back', 'left' or 'right') of the region in view. */
export function frameSide(view, model, side) {
  return clampPose({
    ...centerPivot(view, model),
    azimuth: VIEW_AZIMUTHS[side],
    elevation: HOME_POSE.elevation,
  });
}

/** Returns the pose that pans `position` into the unobscured rectangle, or null if it is there. */
function revealPosition(view, position) {
  const { rect } = view;
  const projection = projectPosition(view, position);
  if (isInsideRect(projection, rect, REVEAL_MARGIN_DP)) return null;

  const clampInside = (value, start, size) =>
    MathUtils.clamp(value, start + REVEAL_MARGIN_DP, start + size - REVEAL_MARGIN_DP);
  return clampPose(
    alignAnchor(view, position, {
      x: clampInside(projection.x, rect.x, rect.width),
      y: clampInside(projection.y, rect.y, rect.height),
    }),
  );
}

/**
 * Returns the pose that keeps the selected `marker` clear of the panels after the viewport has
 * changed, or null if the camera can stay. Where a panel would shrink the body, it moves in instead.
 */
export function keepMarkerClear(previousView, view, model, marker) {
  if (!isInsideRect(projectPosition(previousView, marker.position), previousView.rect)) return null;
  return view.focalLengthDp < previousView.focalLengthDp * MIN_KEPT_SCALE_RATIO
    ? frameMarker(view, model, marker)
    : revealPosition(view, marker.position);
}
