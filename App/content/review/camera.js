import { MathUtils, Matrix4, Quaternion, Euler, Vector3 } from 'three';

/**
 * Returns an orthographic camera for a square image of `sizePx`. In `view`, `azimuth` is in degrees
 * (0 looks at the front, 90 at the left side), `elevation` is degrees above the horizontal, `span`
 * is the image width in metres, and anything more than `clip` metres before `target` is cut away.
 */
export function createCamera(view, sizePx) {
  const { target, azimuth, elevation = 0, span, clip = Infinity } = view;
  const angles = new Euler(MathUtils.degToRad(-elevation), MathUtils.degToRad(azimuth), 0, 'YXZ');
  const rotation = new Quaternion().setFromEuler(angles).invert();
  const viewMatrix = new Matrix4()
    .makeRotationFromQuaternion(rotation)
    .multiply(new Matrix4().makeTranslation(new Vector3(...target).negate()));
  const pixelsPerMetre = sizePx / span;

  return {
    sizePx,
    pixelsPerMetre,
    clip,
    /** Returns x and y in pixels, and z in metres from the target toward the camera. */
    projectPosition(array, offset = 0) {
      const { x, y, z } = new Vector3().fromArray(array, offset).applyMatrix4(viewMatrix);
      return { x: sizePx / 2 + x * pixelsPerMetre, y: sizePx / 2 - y * pixelsPerMetre, z };
    },
    rotateNormal(normal) {
      return normal.applyQuaternion(rotation);
    },
  };
}

/** Returns the view that looks straight down on a skin location. */
export function createViewAlongNormal({ position, normal: [x, y, z] }, span) {
  return {
    target: position,
    azimuth: MathUtils.radToDeg(Math.atan2(x, z)),
    elevation: MathUtils.radToDeg(Math.asin(MathUtils.clamp(y, -1, 1))),
    span,
    clip: span / 3,
  };
}
