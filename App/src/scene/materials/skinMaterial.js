import { Color, ShaderMaterial } from 'three';
import { VIEWPORT_COLORS } from '../../theme';

const VERTEX_SHADER = /* glsl */ `
  attribute float ambientOcclusion;
  attribute float curvature;
  attribute float isInterior;
  attribute vec2 markEdge;
  attribute vec4 markTint;
  varying vec3 vNormal;
  varying vec3 vToCamera;
  varying vec3 vSurface; // openness, concavity, isInterior
  varying vec2 vMarkEdge;
  varying vec4 vMarkTint;

  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    vNormal = normalMatrix * normal;
    vToCamera = normalize(-viewPosition.xyz);
    vSurface = vec3(pow(ambientOcclusion, 1.4), curvature * 2.0 - 1.0, isInterior);
    vMarkEdge = markEdge;
    vMarkTint = markTint;
    gl_Position = projectionMatrix * viewPosition;
  }
`;

// The lights are fixed to the camera, so every side of the body is lit when it is looked at.
const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 skinColor;
  uniform vec3 shadowColor;
  uniform vec3 rimColor;
  uniform float opacity;
  varying vec3 vNormal;
  varying vec3 vToCamera;
  varying vec3 vSurface;
  varying vec2 vMarkEdge;
  varying vec4 vMarkTint;

  const vec3 KEY_LIGHT = vec3(-0.544, 0.613, 0.573);
  const vec3 FILL_LIGHT = vec3(0.847, -0.053, 0.529);
  const vec3 FILL_TINT = vec3(0.11, 0.14, 0.19);
  const vec3 OCCLUDED_TINT = vec3(0.27, 0.18, 0.15);
  const vec3 CREASE_ABSORPTION = vec3(0.42, 0.5, 0.53);
  const vec3 SPECULAR_COLOR = vec3(0.05, 0.044, 0.036);

  vec3 getDiffuseColor(vec3 normal, float openness, float concavity) {
    float wrappedLight = max((dot(normal, KEY_LIGHT) + 0.3) / 1.3, 0.0);
    float keyIntensity = pow(wrappedLight, 1.7) * mix(openness, 1.0, 0.35);
    vec3 color = mix(shadowColor, skinColor * 1.22, keyIntensity);
    color += skinColor * FILL_TINT * max(dot(normal, FILL_LIGHT), 0.0);
    color *= mix(OCCLUDED_TINT, vec3(1.0), openness);
    color *= 1.0 - CREASE_ABSORPTION * max(concavity, 0.0) + 0.22 * max(-concavity, 0.0);

    float markCoverage = 1.0 - smoothstep(-1.0, 1.0, abs(vMarkEdge.x) - vMarkEdge.y);
    return color * mix(vec3(1.0), vMarkTint.rgb, markCoverage * vMarkTint.a);
  }

  void main() {
    #ifdef IS_TRANSLUCENT
      if (vSurface.z > 0.5) discard;
    #endif

    vec3 normal = normalize(vNormal);
    float openness = vSurface.x;
    float grazing = 1.0 - clamp(dot(normal, vToCamera), 0.0, 1.0);
    float highlight = max(dot(normal, normalize(KEY_LIGHT + vToCamera)), 0.0);
    float rimIntensity = 0.1 + 0.5 * smoothstep(-0.1, 0.9, normal.x * 0.9 + normal.y * 0.4);

    vec3 color = getDiffuseColor(normal, openness, vSurface.y);
    color += SPECULAR_COLOR * pow(highlight, 18.0) * openness;
    color += rimColor * grazing * grazing * grazing * rimIntensity * openness * openness;

    float alpha = 1.0;
    #ifdef IS_TRANSLUCENT
      // Like glass, the skin stays visible where it is seen edge-on, which keeps the silhouette.
      float edge = pow(grazing, 2.2) * (1.0 - opacity);
      color = mix(color, rimColor * 0.55, edge * openness);
      alpha = opacity + 0.75 * edge;
    #endif
    gl_FragColor = sRGBTransferOETF(vec4(color, alpha));
  }
`;

/** `opacity` is a uniform, `{ value }`, that the translucent passes share. */
export function createSkinMaterial({ opacity, ...options }) {
  return new ShaderMaterial({
    defines: { IS_TRANSLUCENT: Boolean(options.transparent) },
    uniforms: {
      skinColor: { value: new Color(VIEWPORT_COLORS.skin) },
      shadowColor: { value: new Color(VIEWPORT_COLORS.skinShadow) },
      rimColor: { value: new Color(VIEWPORT_COLORS.skinRim) },
      opacity,
    },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    ...options,
  });
}
