/**
 * A pose is `{ target, azimuth, elevation, distance, zoom }`, and a viewport is
 * `{ width, height, insets }` in dp. A view combines them into an immutable projection that puts
 * the target at the centre of the unobscured rectangle. Zoom 1 fits the body into that rectangle.
 */
import { Ray, Vector3 } from 'three';
import { getOrbitDirection } from '../../domain/geometry/orbit';
import { BODY_BOUNDS, BODY_FRAME } from '../model/bodyBounds';

const MIN_RECT_SIZE_DP = 80;
const DEPTH_MARGIN_METRES = 0.25;

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function getUnobscuredRect({ width, height, insets }) {
  return {
    x: insets.left,
    y: insets.top,
    width: Math.max(width - insets.left - insets.right, MIN_RECT_SIZE_DP),
    height: Math.max(height - insets.top - insets.bottom, MIN_RECT_SIZE_DP),
  };
}

function getFitMetresPerDp(frame, rect) {
  return Math.max(frame.width / rect.width, frame.height / rect.height);
}

/** Returns the zoom at which `frame`, `{ width, height }` in metres, fits into `rect`. */
export function getFitZoom(frame, rect) {
  return getFitMetresPerDp(BODY_FRAME, rect) / getFitMetresPerDp(frame, rect);
}

export function createView(pose, viewport) {
  const rect = getUnobscuredRect(viewport);
  const backward = new Vector3(...getOrbitDirection(pose));
  const right = new Vector3(Math.cos(pose.azimuth), 0, -Math.sin(pose.azimuth));
  return {
    pose,
    viewport,
    rect,
    center: { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 },
    eye: pose.target.clone().addScaledVector(backward, pose.distance),
    right,
    up: backward.clone().cross(right),
    backward,
    focalLengthDp: (pose.distance * pose.zoom) / getFitMetresPerDp(BODY_FRAME, rect),
  };
}

/** Returns the screen `x` and `y` of `position` in dp, and its `depth` in metres. */
export function projectPosition({ eye, right, up, backward, center, focalLengthDp }, position) {
  // Written out because it runs for every marker on each refresh, with no JIT.
  const x = position.x - eye.x;
  const y = position.y - eye.y;
  const z = position.z - eye.z;
  const depth = -(x * backward.x + y * backward.y + z * backward.z);
  const scale = focalLengthDp / depth;
  return {
    x: center.x + (x * right.x + z * right.z) * scale,
    y: center.y - (x * up.x + y * up.y + z * up.z) * scale,
    depth,
  };
}

export function getMetresPerDp(view, position) {
  return projectPosition(view, position).depth / view.focalLengthDp;
}

/** Returns the world position that appears at `screenPoint`, `depth` metres from the camera. */
export function unprojectPoint(view, screenPoint, depth) {
  const metresPerDp = depth / view.focalLengthDp;
  return view.eye
    .clone()
    .addScaledVector(view.backward, -depth)
    .addScaledVector(view.right, (screenPoint.x - view.center.x) * metresPerDp)
    .addScaledVector(view.up, (view.center.y - screenPoint.y) * metresPerDp);
}

export function createScreenRay(view, screenPoint) {
  return new Ray(view.eye, unprojectPoint(view, screenPoint, 1).sub(view.eye).normalize());
}

/** Whether `point` is inside `rect`, at least `margin` dp from its edges. */
export function isInsideRect(point, rect, margin = 0) {
  return (
    point.x >= rect.x + margin &&
    point.x <= rect.x + rect.width - margin &&
    point.y >= rect.y + margin &&
    point.y <= rect.y + rect.height - margin
  );
}

/** Makes a three camera render `view`. The depth range is tight because Android gives 16 bits. */
export function applyView(view, camera) {
  const { center, viewport, focalLengthDp } = view;
  const bodyDepth = projectPosition(view, BODY_BOUNDS.center).depth;
  const depthRadius = BODY_BOUNDS.radius + DEPTH_MARGIN_METRES;
  const near = Math.max(bodyDepth - depthRadius, DEPTH_MARGIN_METRES);
  const scale = near / focalLengthDp;

  camera.matrixAutoUpdate = false;
  camera.matrix.makeBasis(view.right, view.up, view.backward).setPosition(view.eye);
  camera.matrixWorldNeedsUpdate = true;
  camera.projectionMatrix.makePerspective(
    -center.x * scale,
    (viewport.width - center.x) * scale,
    center.y * scale,
    (center.y - viewport.height) * scale,
    near,
    bodyDepth + depthRadius,
  );
}
