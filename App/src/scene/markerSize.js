import { MathUtils } from 'three';

export const MARKER_SIZE = { radiusMetres: 0.0055, minRadiusDp: 3.3, maxRadiusDp: 7 };

/** Where the body is very small, `minRadiusDp` gives way so that markers do not hide it. */
export const SMALL_BODY_MARKER_SIZE = { radiusMetres: 0.0105, minRadiusDp: 2.2 };

export const SELECTION_RING_GAP_DP = 7;

/** The radius at which the marker shader draws a marker. */
export function getMarkerRadiusDp(metresPerDp, pointSize) {
  const { radiusMetres, minRadiusDp, maxRadiusDp } = MARKER_SIZE;
  const lowerLimitDp = MathUtils.clamp(
    SMALL_BODY_MARKER_SIZE.radiusMetres / metresPerDp,
    SMALL_BODY_MARKER_SIZE.minRadiusDp,
    minRadiusDp,
  );
  return MathUtils.clamp(radiusMetres / metresPerDp, lowerLimitDp, maxRadiusDp) * pointSize;
}
