import { DoubleSide, ShaderMaterial, Vector2 } from 'three';

/** Vertex shader functions for shapes whose size is given in dp. Positions are in view space. */
const SCREEN_SPACE_FUNCTIONS = /* glsl */ `
  uniform vec2 viewportSize;

  const vec4 CLIPPED_POSITION = vec4(2.0, 2.0, 2.0, 1.0);
  const float ANTIALIAS_MARGIN_DP = 1.0;

  float getMetresPerDp(vec3 viewPosition) {
    return -2.0 * viewPosition.z / (projectionMatrix[1][1] * viewportSize.y);
  }

  // Cosine of the angle between the skin normal and the direction to the camera.
  float getFacing(vec3 viewPosition, vec3 skinNormal) {
    return dot(normalize(normalMatrix * skinNormal), normalize(-viewPosition));
  }

  // A flat shape of this radius would cut into sloping skin. Moving it along the line of sight
  // clears the slope and leaves its screen position unchanged.
  vec3 liftAboveSkin(vec3 viewPosition, float radiusMetres, float facing) {
    float slope = sqrt(max(1.0 - facing * facing, 0.0)) / max(facing, 0.3);
    float lift = 0.002 + radiusMetres + (radiusMetres + 0.0008) * slope;
    return viewPosition + normalize(-viewPosition) * lift;
  }
`;

/** Fragment shader function: antialiased coverage of a signed distance, negative inside. */
const COVERAGE_FUNCTION = /* glsl */ `
  uniform float pixelRatio;

  float getCoverage(float signedDistanceDp) {
    return clamp(0.5 - signedDistanceDp * pixelRatio, 0.0, 1.0);
  }
`;

/** Creates a blended material whose shaders can call the functions above. */
export function createScreenSpaceMaterial({ uniforms, vertexShader, fragmentShader, ...options }) {
  const viewportSize = { value: new Vector2(1, 1) };
  const pixelRatio = { value: 1 };
  const material = new ShaderMaterial({
    uniforms: { ...uniforms, viewportSize, pixelRatio },
    vertexShader: SCREEN_SPACE_FUNCTIONS + vertexShader,
    fragmentShader: COVERAGE_FUNCTION + fragmentShader,
    transparent: true,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
    ...options,
  });
  material.onBeforeRender = (renderer) => {
    renderer.getSize(viewportSize.value);
    pixelRatio.value = renderer.getPixelRatio();
  };
  return material;
}
