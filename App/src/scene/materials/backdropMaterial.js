import { Color, ShaderMaterial } from 'three';
import { VIEWPORT_COLORS } from '../../theme';

/** The radial gradient behind the body. It is drawn in GL so that a captured image includes it. */
export function createBackdropMaterial() {
  return new ShaderMaterial({
    uniforms: {
      centerColor: { value: new Color(VIEWPORT_COLORS.backgroundCenter).convertLinearToSRGB() },
      edgeColor: { value: new Color(VIEWPORT_COLORS.backgroundEdge).convertLinearToSRGB() },
    },
    vertexShader: /* glsl */ `
      varying vec2 vOffset;

      void main() {
        // The off-axis terms of the projection locate the centre of the unobscured rectangle.
        vOffset = position.xy + projectionMatrix[2].xy;
        gl_Position = vec4(position.xy, 0.0, 1.0);
      }
    `,
    fragmentShader: /* glsl */ `
      uniform vec3 centerColor;
      uniform vec3 edgeColor;
      varying vec2 vOffset;

      void main() {
        vec3 color = mix(centerColor, edgeColor, min(length(vOffset) / 1.25, 1.0));
        float dither = fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) - 0.5;
        gl_FragColor = vec4(color + dither / 255.0, 1.0);
      }
    `,
    depthTest: false,
    depthWrite: false,
  });
}
