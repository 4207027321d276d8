import { iterateUnoccluded, listMarkersNear } from './visibility';

export const TOUCH_RADIUS_DP = 44;
export const MAX_CHOICE_COUNT = 5;

/** A marker this much farther from the touch than the nearest one counts as equally near. */
export const TIE_TOLERANCE_DP = 4;

/**
 * Returns `{ marker, distance }` for the unoccluded marker nearest to `screenPoint` and for any
 * that are equally near, nearest first. Empty if none is within the touch radius.
 */
export function pickMarkers(view, bvh, markers, screenPoint) {
  const candidates = listMarkersNear(view, markers, screenPoint, TOUCH_RADIUS_DP);
  const picks = [];
  for (const entry of iterateUnoccluded(view, bvh, candidates)) {
    if (picks.length > 0 && entry.distance > picks[0].distance + TIE_TOLERANCE_DP) break;
    picks.push(entry);
    if (picks.length === MAX_CHOICE_COUNT) break;
  }
  return picks;
}
