import { Color, Vector2, Vector3 } from 'three';
import { POINT_COLORS, VIEWPORT_COLORS } from '../../theme';
import { SCENE_COLORS } from '../../theme/sceneTokens';
import { MARKER_SIZE, SELECTION_RING_GAP_DP, SMALL_BODY_MARKER_SIZE } from '../markerSize';
import { createScreenSpaceMaterial } from './screenSpace';

/** The order of the colour uniforms. A marker's `elementIndex` attribute indexes it. */
export const MARKER_ELEMENTS = Object.keys(POINT_COLORS);

const VERTEX_SHADER = /* glsl */ `
  uniform vec3 fillColors[${MARKER_ELEMENTS.length}];
  uniform vec3 ringColors[${MARKER_ELEMENTS.length}];
  uniform vec3 size; // radiusMetres, minRadiusDp, maxRadiusDp
  uniform vec2 smallBodySize; // radiusMetres, minRadiusDp
  uniform float pointSize;
  uniform float selectionGapDp;
  uniform int selectedIndex;
  uniform bool isSelectionConcealed;
  attribute vec3 markerPosition;
  attribute vec3 markerNormal;
  attribute float elementIndex;
  attribute float markerOpacity;
  varying vec4 vFillColor;
  varying vec3 vRingColor;
  varying vec2 vOffsetDp;
  varying vec2 vRadiiDp; // marker, selection ring

  const float FAR_SIDE_OPACITY = 0.3;
  const float CONCEALED_LIFT_METRES = 0.06;

  void main() {
    bool isSelected = gl_InstanceID == selectedIndex;
    vec3 center = (modelViewMatrix * vec4(markerPosition, 1.0)).xyz;
    float facing = isSelected && isSelectionConcealed ? 1.0 : getFacing(center, markerNormal);

    #ifdef IS_FAR_SIDE
      float opacity = markerOpacity * FAR_SIDE_OPACITY;
    #else
      float opacity = markerOpacity * smoothstep(-0.04, 0.0, facing);
    #endif
    if (opacity == 0.0) {
      gl_Position = CLIPPED_POSITION;
      return;
    }

    float metresPerDp = getMetresPerDp(center);
    float lowerLimitDp = clamp(smallBodySize.x / metresPerDp, smallBodySize.y, size.y);
    float radiusDp = clamp(size.x / metresPerDp, lowerLimitDp, size.z) * pointSize;
    vRadiiDp = vec2(radiusDp, isSelected ? radiusDp + selectionGapDp : 0.0);
    float extentDp = (isSelected ? vRadiiDp.y + 1.5 : radiusDp) + ANTIALIAS_MARGIN_DP;
    center = liftAboveSkin(center, extentDp * metresPerDp, facing);
    if (isSelected && isSelectionConcealed) center -= normalize(center) * CONCEALED_LIFT_METRES;

    int colorIndex = int(elementIndex + 0.5);
    vFillColor = vec4(fillColors[colorIndex], opacity);
    vRingColor = ringColors[colorIndex];
    vOffsetDp = position.xy * extentDp;
    center.xy += vOffsetDp * getMetresPerDp(center);
    gl_Position = projectionMatrix * vec4(center, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 selectionColor;
  varying vec4 vFillColor;
  varying vec3 vRingColor;
  varying vec2 vOffsetDp;
  varying vec2 vRadiiDp;

  void main() {
    float radiusDp = length(vOffsetDp);
    vec3 color = mix(vRingColor, vFillColor.rgb, getCoverage(radiusDp - 0.76 * vRadiiDp.x));
    float coverage = getCoverage(radiusDp - vRadiiDp.x);

    if (vRadiiDp.y > 0.0 && radiusDp > vRadiiDp.x + 2.0) {
      float ringDistance = abs(radiusDp - vRadiiDp.y);
      float ringCoverage = getCoverage(ringDistance - 1.0);
      color = selectionColor * ringCoverage;
      coverage = max(ringCoverage, 0.35 * getCoverage(ringDistance - 1.8));
    }
    gl_FragColor = vec4(color, coverage * vFillColor.a);
  }
`;

function createSrgbColor(hex) {
  return new Color(hex).convertLinearToSRGB();
}

/** three would flatten an array of Color objects again for every frame. */
function packSrgbColors(hexColors) {
  return new Float32Array(hexColors.flatMap((hex) => createSrgbColor(hex).toArray()));
}

function getRingColor(element) {
  return element === 'metal' ? SCENE_COLORS.darkMarkerRing : VIEWPORT_COLORS.markerRing;
}

/** With `isFarSide`, draws every marker dimmed, as seen through translucent skin. */
export function createMarkerMaterial({ isFarSide = false } = {}) {
  const { radiusMetres, minRadiusDp, maxRadiusDp } = MARKER_SIZE;
  return createScreenSpaceMaterial({
    defines: { IS_FAR_SIDE: isFarSide },
    uniforms: {
      fillColors: { value: packSrgbColors(Object.values(POINT_COLORS)) },
      ringColors: { value: packSrgbColors(MARKER_ELEMENTS.map(getRingColor)) },
      selectionColor: { value: createSrgbColor(SCENE_COLORS.selection) },
      size: { value: new Vector3(radiusMetres, minRadiusDp, maxRadiusDp) },
      smallBodySize: {
        value: new Vector2(SMALL_BODY_MARKER_SIZE.radiusMetres, SMALL_BODY_MARKER_SIZE.minRadiusDp),
      },
      pointSize: { value: 1 },
      selectionGapDp: { value: SELECTION_RING_GAP_DP },
      selectedIndex: { value: -1 },
      isSelectionConcealed: { value: false },
    },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
}

export function setMarkerAppearance({ uniforms }, { pointSize, selectedMarker }) {
  uniforms.pointSize.value = pointSize;
  uniforms.selectedIndex.value = selectedMarker?.index ?? -1;
  uniforms.isSelectionConcealed.value = selectedMarker?.isConcealed ?? false;
}
