import { Color, MathUtils } from 'three';
import { ImprovedNoise } from 'three/examples/jsm/math/ImprovedNoise.js';

const MOTTLING_WAVELENGTH = 13;

const noise = new ImprovedNoise();

/**
 * Returns `getColor(position)`, the linear Color of `part` at a Vector3. Each tint
 * `{ shape, color, width, strength }` fades out over `width` from its shape, and `mottling` is the
 * relative amplitude of a blotchy variation in brightness.
 */
export function createPartPainter({ color, tints = [], mottling = 0 }) {
  const baseColor = new Color(color);
  const tintColors = tints.map((tint) => new Color(tint.color));

  return function getColor({ x, y, z }) {
    const result = baseColor.clone();
    tints.forEach(({ shape, width, strength }, index) => {
      const weight = 1 - MathUtils.smoothstep(shape.getDistance(x, y, z), 0, width);
      result.lerp(tintColors[index], weight * strength);
    });
    const variation = noise.noise(
      x / MOTTLING_WAVELENGTH,
      y / MOTTLING_WAVELENGTH,
      z / MOTTLING_WAVELENGTH,
    );
    return result.multiplyScalar(1 + 2 * mottling * variation);
  };
}
