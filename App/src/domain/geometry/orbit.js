/** Metres from the camera to its target. The lens zooms, so the camera itself stays this far out. */
export const ORBIT_DISTANCE = 3;
export const MAX_ELEVATION = (88 * Math.PI) / 180;

/** Metres along the normal from which a line of sight starts, so that it misses its own triangle. */
export const SIGHT_LINE_OFFSET = 0.0015;

/**
 * Returns the unit vector `[x, y, z]` from the target to the camera. Angles are in radians: azimuth
 * 0 is the front and π/2 the subject's left, and a positive elevation looks down from above.
 */
export function getOrbitDirection({ azimuth, elevation }) {
  const horizontalLength = Math.cos(elevation);
  return [
    Math.sin(azimuth) * horizontalLength,
    Math.sin(elevation),
    Math.cos(azimuth) * horizontalLength,
  ];
}

/** The inverse of `getOrbitDirection`, for a vector of any length. */
export function getOrbitAngles([x, y, z]) {
  return { azimuth: Math.atan2(x, z), elevation: Math.atan2(y, Math.hypot(x, z)) };
}
