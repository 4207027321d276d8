import { findAnchor } from '../camera/manipulation';
import { getMetresPerDp } from '../camera/view';
import { iterateUnoccluded, listMarkersNear } from './visibility';

export const MAX_HINT_COUNT = 8;

/** Converts `radiusCm` on the body to dp, at the depth of the skin under the centre of the view. */
export function getHintRadiusDp(view, model, radiusCm) {
  return radiusCm / 100 / getMetresPerDp(view, findAnchor(view, model, view.center));
}

/** Returns the codes of the unoccluded points within `radiusCm` of the centre, nearest first. */
export function selectHints(view, model, radiusCm) {
  const radiusDp = getHintRadiusDp(view, model, radiusCm);
  const candidates = listMarkersNear(view, model.markers, view.center, radiusDp);
  const codes = [];
  for (const { marker } of iterateUnoccluded(view, model.bvh, candidates)) {
    codes.push(marker.code);
    if (codes.length === MAX_HINT_COUNT) break;
  }
  return codes;
}
