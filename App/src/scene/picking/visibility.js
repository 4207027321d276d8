import { DoubleSide, FrontSide, Ray } from 'three';
import { SIGHT_LINE_OFFSET } from '../../domain/geometry/orbit';
import { createScreenRay, projectPosition } from '../camera/view';

const sightLine = new Ray();

/** Returns the nearest hit on the skin under `screenPoint`, or null. */
export function raycastScreenPoint(view, bvh, screenPoint) {
  return bvh.raycastFirst(createScreenRay(view, screenPoint), FrontSide);
}

/** Returns the cosine of the angle between the skin `normal` and the direction to the camera. */
export function getFacing({ eye }, { position, normal }) {
  const x = eye.x - position.x;
  const y = eye.y - position.y;
  const z = eye.z - position.z;
  return (x * normal.x + y * normal.y + z * normal.z) / Math.sqrt(x * x + y * y + z * z);
}

/**
 * Whether the body hides `site`, a `{ position, normal }` on the skin. It takes no ray if the site
 * faces away, or faces the camera more than its prebuilt `clearFacing`.
 */
export function isOccluded(view, bvh, site) {
  const facing = getFacing(view, site);
  if (site.isConcealed || facing <= 0) return true;
  if (facing > (site.clearFacing ?? 1)) return false;
  sightLine.origin.copy(site.position).addScaledVector(site.normal, SIGHT_LINE_OFFSET);
  sightLine.lookAt(view.eye);
  return bvh.raycastFirst(sightLine, DoubleSide) !== null;
}

/**
 * Returns `{ marker, x, y, distance }` for the `markers` within `radius` dp of `screenPoint`,
 * nearest first. Occlusion is left to the caller, which seldom needs to test them all.
 */
export function listMarkersNear(view, markers, screenPoint, radius) {
  const entries = [];
  for (const marker of markers) {
    const { x, y } = projectPosition(view, marker.position);
    const squaredDistance = (x - screenPoint.x) ** 2 + (y - screenPoint.y) ** 2;
    if (squaredDistance > radius * radius) continue;
    entries.push({ marker, x, y, distance: Math.sqrt(squaredDistance) });
  }
  return entries.sort((a, b) => a.distance - b.distance);
}

/** Yields the unoccluded `entries` in order, one for each point code, casting rays only as needed. */
export function* iterateUnoccluded(view, bvh, entries) {
  const yieldedCodes = new Set();
  for (const entry of entries) {
    if (yieldedCodes.has(entry.marker.code) || isOccluded(view, bvh, entry.marker)) continue;
    yieldedCodes.add(entry.marker.code);
    yield entry;
  }
}
