import { Color, ShaderMaterial, Vector4 } from 'three';
import { VIEWPORT_COLORS } from '../../theme';

/** Draws both eyeballs as two instances of a unit sphere. */
export function createEyeMaterial({ center, radius }) {
  return new ShaderMaterial({
    uniforms: {
      leftEye: { value: new Vector4(...center, radius) },
      skinColor: { value: new Color(VIEWPORT_COLORS.skin) },
      shadowColor: { value: new Color(VIEWPORT_COLORS.skinShadow) },
    },
    vertexShader: /* glsl */ `
      uniform vec4 leftEye;
      varying vec2 vGazeOffset;
      varying vec3 vNormal;

      void main() {
        vec3 center = leftEye.xyz * vec3(gl_InstanceID == 0 ? 1.0 : -1.0, 1.0, 1.0);
        vGazeOffset = position.xy;
        vNormal = normalMatrix * position;
        gl_Position = projectionMatrix * modelViewMatrix * vec4(center + position * leftEye.w, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      uniform vec3 skinColor;
      uniform vec3 shadowColor;
      varying vec2 vGazeOffset;
      varying vec3 vNormal;

      const vec3 GLINT_DIRECTION = vec3(-0.166, 0.117, 0.979);

      void main() {
        float radius = length(vGazeOffset);
        vec3 irisColor = shadowColor * mix(0.7, 0.28, smoothstep(0.3, 0.4, radius));
        vec3 color = mix(shadowColor * 0.12, irisColor, smoothstep(0.15, 0.18, radius));
        color = mix(color, mix(skinColor, vec3(0.6), 0.35), smoothstep(0.39, 0.42, radius));

        float lidShadow = 0.75 * smoothstep(-0.05, 0.36, vGazeOffset.y);
        float cornerShadow = 0.55 * smoothstep(0.4, 0.95, abs(vGazeOffset.x));
        color *= (1.0 - lidShadow) * (1.0 - cornerShadow);
        color += 0.5 * smoothstep(0.997, 0.9995, dot(normalize(vNormal), GLINT_DIRECTION));
        gl_FragColor = sRGBTransferOETF(vec4(color, 1.0));
      }
    `,
  });
}
