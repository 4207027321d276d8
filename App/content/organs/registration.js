/**
 * The organ models are in millimetres, in the frame of BodyParts3D (see docs/organs.md for the
 * credit). That subject has the height of this body, but stands further back by an amount that
 * varies with height. These are the measured `[y, zOffset]` pairs.
 */
const Z_OFFSETS = [
  [900, 48],
  [950, 46],
  [1000, 42],
  [1050, 40],
  [1100, 24],
  [1150, 15],
  [1200, 17],
  [1250, 23],
  [1300, 27],
  [1350, 34],
  [1400, 42],
  [1450, 63],
];

/** A Gaussian mean, unlike linear interpolation, leaves no crease in a smooth surface. */
const SMOOTHING_WIDTH = 42;

export const METRES_PER_MILLIMETRE = 0.001;

export function getZOffset(y) {
  let weightSum = 0;
  let offsetSum = 0;
  for (const [sampleY, zOffset] of Z_OFFSETS) {
    const weight = Math.exp(-(((y - sampleY) / SMOOTHING_WIDTH) ** 2));
    weightSum += weight;
    offsetSum += weight * zOffset;
  }
  return offsetSum / weightSum;
}

/** Maps `[x, y, z]` from the model frame (millimetres) to the body frame (metres). */
export function toBodyPosition([x, y, z]) {
  return [x, y, z + getZOffset(y)].map((value) => value * METRES_PER_MILLIMETRE);
}

/** Maps the normal `[x, y, z]` at height `modelY` to the body frame. The result is not normalised. */
export function toBodyNormal([x, y, z], modelY) {
  const shear = getZOffset(modelY + 0.5) - getZOffset(modelY - 0.5);
  return [x, y - shear * z, z];
}
