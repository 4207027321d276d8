import { BufferAttribute, Color } from 'three';
import { createGeometry } from '../meshes/createGeometry';
import { createScreenSpaceMaterial } from './screenSpace';

const MAX_STYLE_COUNT = 24;
const ATTRIBUTE_SIZES = { position: 3, normal: 3, direction: 3, corner: 2, line: 3 };

const VERTEX_SHADER = /* glsl */ `
  uniform vec4 styleColors[${MAX_STYLE_COUNT}]; // rgb, opacity
  uniform vec4 styleShapes[${MAX_STYLE_COUNT}]; // widthMetres, minWidthDp, maxWidthDp, hasArrows
  attribute vec3 direction;
  attribute vec2 corner; // side, cap
  attribute vec3 line; // styleIndex, widthScale, distance
  varying vec4 vColor;
  varying vec2 vOffsetDp;
  varying vec2 vHalfWidthsDp; // line, arrow
  varying float vDistance;
  varying float vMetresPerDp;
  varying float vReferenceMetresPerDp;

  void main() {
    int styleIndex = int(line.x + 0.5);
    vec4 shape = styleShapes[styleIndex];
    vColor = styleColors[styleIndex];
    if (vColor.a == 0.0) {
      gl_Position = CLIPPED_POSITION;
      return;
    }

    vec3 center = (modelViewMatrix * vec4(position, 1.0)).xyz;
    float metresPerDp = getMetresPerDp(center);
    float halfWidthDp = 0.5 * clamp(shape.x * line.y / metresPerDp, shape.y, shape.z);
    vHalfWidthsDp = vec2(halfWidthDp, shape.w * (halfWidthDp + 4.5));
    float extentDp = max(vHalfWidthsDp.x, vHalfWidthsDp.y) + ANTIALIAS_MARGIN_DP;

    #ifdef IS_ON_SKIN
      float facing = getFacing(center, normal);
      vColor.a *= smoothstep(-0.1, 0.04, facing);
      center = liftAboveSkin(center, extentDp * metresPerDp, facing);
    #endif

    vec3 tangent = mat3(modelViewMatrix) * direction;
    vec2 along = normalize(tangent.xy - center.xy * tangent.z / center.z + vec2(1e-6, 0.0));
    vec2 across = vec2(-along.y, along.x);
    vOffsetDp = corner * extentDp;
    center.xy += (across * vOffsetDp.x + along * vOffsetDp.y) * getMetresPerDp(center);

    vDistance = line.z;
    vMetresPerDp = metresPerDp;
    vReferenceMetresPerDp = getMetresPerDp(vec3(0.0, 0.0, -3.0));
    gl_Position = projectionMatrix * vec4(center, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  varying vec4 vColor;
  varying vec2 vOffsetDp;
  varying vec2 vHalfWidthsDp;
  varying float vDistance;
  varying float vMetresPerDp;
  varying float vReferenceMetresPerDp;

  // Returns the offset from the centre of the nearest repeat, and the period, in dp. The period is
  // a power of two in metres, so that the pattern stays fixed to the line while the zoom changes.
  vec2 getPatternOffset(float approximatePeriodDp) {
    float period = exp2(floor(log2(approximatePeriodDp * vReferenceMetresPerDp) + 0.5));
    return vec2(fract(vDistance / period) - 0.5, 1.0) * period / vMetresPerDp;
  }

  float getArrowDistance() {
    float alongDp = getPatternOffset(64.0).x;
    float acrossDp = abs(vOffsetDp.x);
    float size = vHalfWidthsDp.y;
    float sideDistance = dot(vec2(alongDp - size, acrossDp), vec2(0.447, 0.894));
    float baseDistance = -alongDp - 0.6 * size - 0.4 * acrossDp;
    return max(max(sideDistance, baseDistance), abs(vOffsetDp.y) - vHalfWidthsDp.x);
  }

  void main() {
    float edgeDistance = length(vOffsetDp) - vHalfWidthsDp.x;
    #ifdef IS_DASHED
      vec2 dash = getPatternOffset(14.0);
      edgeDistance = max(edgeDistance, abs(dash.x) - 0.36 * dash.y);
    #endif
    if (vHalfWidthsDp.y > 0.0) edgeDistance = min(edgeDistance, getArrowDistance());

    float outlineDp = min(0.36 * vHalfWidthsDp.x, 0.9);
    vec3 coreColor = sRGBTransferOETF(vec4(vColor.rgb, 1.0)).rgb;
    vec3 color = mix(coreColor * 0.36, coreColor, getCoverage(edgeDistance + outlineDp));
    gl_FragColor = vec4(color, vColor.a * getCoverage(edgeDistance));
  }
`;

/** Wraps the arrays of `buildRibbons` in a geometry without copying them. */
export function createRibbonGeometry(arrays) {
  const attributes = Object.entries(ATTRIBUTE_SIZES).map(([name, itemSize]) => [
    name,
    new BufferAttribute(arrays[name], itemSize),
  ]);
  return createGeometry({ index: arrays.index, attributes: Object.fromEntries(attributes) });
}

/**
 * Creates the material of outlined lines. With `isOnSkin`, the lines need normals: they are kept
 * clear of the skin, and hidden where it faces away from the camera.
 */
export function createRibbonMaterial({
  isOnSkin = false,
  isDashed = false,
  depthTest = true,
} = {}) {
  return createScreenSpaceMaterial({
    defines: { IS_ON_SKIN: isOnSkin, IS_DASHED: isDashed },
    uniforms: {
      styleColors: { value: new Float32Array(MAX_STYLE_COUNT * 4) },
      styleShapes: { value: new Float32Array(MAX_STYLE_COUNT * 4) },
    },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    depthTest,
  });
}

/**
 * Sets the style of each `styleIndex`. A line is `widthMetres` times its `widthScale` wide, clamped
 * to [`minWidthDp`, `maxWidthDp`] on screen. An `opacity` of 0 hides it.
 */
export function setRibbonStyles(material, styles) {
  const { styleColors, styleShapes } = material.uniforms;
  styles.forEach((style, styleIndex) => {
    const { color, opacity = 1, widthMetres, minWidthDp, maxWidthDp, hasArrows = false } = style;
    styleColors.value.set([...new Color(color).toArray(), opacity], styleIndex * 4);
    styleShapes.value.set([widthMetres, minWidthDp, maxWidthDp, Number(hasArrows)], styleIndex * 4);
  });
}
