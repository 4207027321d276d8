import { isInsideRect } from '../camera/view';
import { pickMarkers } from './pickMarkers';

/** A marker this near the touch wins over a label beside it, and over an organ behind it. */
const DIRECT_HIT_RADIUS_DP = 14;

/** Extends the 22 dp high rectangle of a label to a 44 dp target. */
const LABEL_HIT_SLOP_DP = 11;

export function findLabelAt(labels, screenPoint, hitSlop = 0) {
  return labels.find(({ marker, rect }) => marker && isInsideRect(screenPoint, rect, -hitSlop));
}

/**
 * Returns what a tap at `screenPoint` means: `{ markers }`, `{ organId }`, or `{}` for the
 * background. `pickOrganAt(screenPoint)` returns the id of the organ on show there, or null.
 */
export function resolveTap(screenPoint, { view, bvh, markers, labels, pickOrganAt }) {
  const picks = pickMarkers(view, bvh, markers, screenPoint);
  const pickedMarkers = picks.map(({ marker }) => marker);
  const isDirectHit = picks[0]?.distance <= DIRECT_HIT_RADIUS_DP;

  const label =
    findLabelAt(labels, screenPoint) ??
    (isDirectHit ? null : findLabelAt(labels, screenPoint, LABEL_HIT_SLOP_DP));
  if (label) return { markers: [label.marker] };
  if (isDirectHit) return { markers: pickedMarkers };

  const organId = pickOrganAt(screenPoint);
  if (organId) return { organId };
  return picks.length > 0 ? { markers: pickedMarkers } : {};
}
