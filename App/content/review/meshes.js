import { MathUtils, SphereGeometry, Vector3 } from 'three';

const SKIN_COLOR = [226, 196, 170];
const SCLERA_COLOR = [225, 220, 212];
const IRIS_COLOR = [60, 42, 32];
const IRIS_MIN_NORMAL_Z = 0.92;
const LIGHT_DIRECTION = new Vector3(-0.45, 0.55, 0.7).normalize();
const DISPLAY_GAMMA = 2.2;

const scratchNormal = new Vector3();

function computeDiffuse(interpolate, camera, normals) {
  scratchNormal.set(
    interpolate(normals, 3, 0),
    interpolate(normals, 3, 1),
    interpolate(normals, 3, 2),
  );
  const cosine = camera.rotateNormal(scratchNormal.normalize()).dot(LIGHT_DIRECTION);
  return 0.35 + 0.65 * Math.max(cosine, 0);
}

/** Returns a lit mesh of one `color` (`[red, green, blue]`, 0 to 255) for the rasterizer. */
export function createSolidMesh({ position, normal, index }, color) {
  function shadeFragment(interpolate, camera) {
    const brightness = computeDiffuse(interpolate, camera, normal);
    return color.map((channel) => channel * brightness);
  }
  return { position, index, shadeFragment };
}

function computeMarkOpacity(interpolate, { edge, tint }) {
  const edgeDistance = Math.abs(interpolate(edge, 2, 0)) - interpolate(edge, 2, 1);
  return ((1 - MathUtils.smoothstep(edgeDistance, -1, 1)) * interpolate(tint, 4, 3)) / 255;
}

/** Curvature is exaggerated, so that bony landmarks are easier to see than in the app. */
function createSkinMesh({ position, normal, index, ambientOcclusion, curvature }, marks) {
  function shadeFragment(interpolate, camera) {
    const brightness =
      computeDiffuse(interpolate, camera, normal) *
      (0.35 + (0.65 * interpolate(ambientOcclusion)) / 255) *
      (1.22 - (0.5 * interpolate(curvature)) / 255);
    const markOpacity = marks ? computeMarkOpacity(interpolate, marks) : 0;
    return SKIN_COLOR.map((channel, channelIndex) => {
      if (markOpacity === 0) return channel * brightness;
      const tint = MathUtils.lerp(1, interpolate(marks.tint, 4, channelIndex) / 255, markOpacity);
      return channel * brightness * tint ** (1 / DISPLAY_GAMMA);
    });
  }
  return { position, index, shadeFragment };
}

function createEyeMesh([x, y, z], radius) {
  const { attributes, index } = new SphereGeometry(radius, 32, 24).translate(x, y, z);
  return {
    position: attributes.position.array,
    index: index.array,
    shadeFragment: (interpolate) =>
      interpolate(attributes.normal.array, 3, 2) > IRIS_MIN_NORMAL_Z ? IRIS_COLOR : SCLERA_COLOR,
  };
}

/** Returns the skin and the eyes of `body`. `marks` is `{ edge, tint }` of skin-marks.bin. */
export function createBodyMeshes({ arrays, eye }, marks = null) {
  const [x, y, z] = eye.center;
  return [
    createSkinMesh(arrays, marks),
    createEyeMesh([x, y, z], eye.radius),
    createEyeMesh([-x, y, z], eye.radius),
  ];
}
