import { MathUtils } from 'three';

export const MARKER_SIZE = { radiusMetres: 0.0055, minRadiusDp: 3.3, maxRadiusDp: 7 };
export const SELECTION_RING_GAP_DP = 7;

/** The radius at which the marker shader draws a marker. */
export function getMarkerRadiusDp(metresPerDp, pointSize) {
  const { radiusMetres, minRadiusDp, maxRadiusDp } = MARKER_SIZE;
  return MathUtils.clamp(radiusMetres / metresPerDp, minRadiusDp, maxRadiusDp) * pointSize;
}
