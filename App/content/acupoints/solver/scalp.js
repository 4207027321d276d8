import { MathUtils, Vector3 } from 'three';
import { createSkinCurve } from './skinCurve.js';

const MAX_LATERAL_ANGLE = MathUtils.degToRad(60);

/**
 * Returns the coordinates of the scalp. A distance runs along the midline from the anterior
 * hairline. Points at the same distance share a plane through the two auricular apexes.
 */
export function createScalp({ skin, resolve }) {
  const centre = resolve('auricularApex').position.clone().setX(0);
  // The angle is 0 at the vertex and grows towards the back.
  const getAngle = ({ position }) => Math.atan2(centre.z - position.z, position.y - centre.y);
  const getRadial = (angle) => new Vector3(0, Math.cos(angle), -Math.sin(angle));
  const startAngle = getAngle(resolve('anteriorHairline'));
  const endAngle = getAngle(resolve('posteriorHairline'));
  const midline = createSkinCurve((t) =>
    skin.castOutward(centre, getRadial(MathUtils.lerp(startAngle, endAngle, t))),
  );
  const getRadialAt = (distance) => getRadial(getAngle(midline.getPointAtDistance(distance)));

  return {
    length: midline.length,
    getDistance: (skinPoint) =>
      midline.getDistance(MathUtils.inverseLerp(startAngle, endAngle, getAngle(skinPoint))),
    /** Returns the point at `distance` on the sagittal line `x` metres from the midline. */
    getSagittalPoint: (distance, x) =>
      skin.castOutward(centre.clone().setX(x), getRadialAt(distance)),
    /** Returns the curve that runs laterally from the midline at `distance`. */
    getTransverseCurve(distance) {
      const radial = getRadialAt(distance);
      return createSkinCurve((t) =>
        skin.castOutward(centre, radial.clone().setX(Math.tan(t * MAX_LATERAL_ANGLE))),
      );
    },
  };
}
