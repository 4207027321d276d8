import { ShaderMaterial } from 'three';
import { ORGAN_IDS } from '../../domain/anatomy';

const VERTEX_SHADER = /* glsl */ `
  uniform float organVisibilities[${ORGAN_IDS.length}];
  attribute vec4 tissueNormal;
  attribute vec4 tissueColor;
  attribute vec4 organIndices; // the vertex's organ, then the two neighbours that shade it
  attribute vec4 occlusion; // by each of those organs
  varying vec3 vNormal;
  varying vec3 vToCamera;
  varying vec3 vColor;
  varying float vOpenness;

  void main() {
    ivec3 indices = ivec3(organIndices.xyz + 0.5);
    vec3 visibilities = vec3(
      organVisibilities[indices.x], organVisibilities[indices.y], organVisibilities[indices.z]
    );
    vec3 openness = 1.0 - occlusion.xyz * visibilities;
    vOpenness = openness.x * openness.y * openness.z;
    vColor = pow(tissueColor.rgb, vec3(2.2));
    vNormal = normalMatrix * tissueNormal.xyz;

    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    vToCamera = normalize(-viewPosition.xyz);
    // The vertices of a hidden organ go outside the clip volume.
    gl_Position = visibilities.x > 0.0 ? projectionMatrix * viewPosition : vec4(2.0, 2.0, 2.0, 1.0);
  }
`;

const FRAGMENT_INPUTS = /* glsl */ `
  varying vec3 vNormal;
  varying vec3 vToCamera;
  varying vec3 vColor;
  varying float vOpenness;
`;

const TISSUE_FRAGMENT_SHADER = /* glsl */ `
  const vec3 KEY_LIGHT = vec3(-0.52, 0.57, 0.636);
  const vec3 FILL_LIGHT = vec3(0.847, -0.053, 0.529);
  const vec3 AMBIENT_TINT = vec3(0.24, 0.17, 0.18);
  const vec3 FILL_TINT = vec3(0.12, 0.15, 0.19);
  const vec3 OCCLUDED_TINT = vec3(0.2, 0.08, 0.08);
  const vec3 SPECULAR_COLOR = vec3(1.0, 0.92, 0.84);
  const vec3 RIM_COLOR = vec3(0.06, 0.08, 0.1);

  void main() {
    vec3 normal = normalize(vNormal);
    float keyIntensity = pow(max((dot(normal, KEY_LIGHT) + 0.35) / 1.35, 0.0), 1.5);
    float fillIntensity = max(dot(normal, FILL_LIGHT), 0.0);
    float highlight = max(dot(normal, normalize(KEY_LIGHT + vToCamera)), 0.0);
    float grazing = 1.0 - clamp(dot(normal, vToCamera), 0.0, 1.0);

    vec3 color = vColor * (AMBIENT_TINT + 0.92 * keyIntensity + FILL_TINT * fillIntensity);
    color *= mix(OCCLUDED_TINT, vec3(1.0), vOpenness);
    vec3 sheen = SPECULAR_COLOR * (0.04 * pow(highlight, 12.0) + 0.14 * pow(highlight, 70.0));
    color += (sheen + RIM_COLOR * grazing * grazing * grazing) * vOpenness * vOpenness;
    gl_FragColor = sRGBTransferOETF(vec4(color, 1.0));
  }
`;

// Nearly clear when seen face-on, so that the organs inside keep their colours.
const REGION_FRAGMENT_SHADER = /* glsl */ `
  void main() {
    float grazing = 1.0 - clamp(dot(normalize(vNormal), vToCamera), 0.0, 1.0);
    gl_FragColor = sRGBTransferOETF(vec4(vColor, 0.1 + 0.65 * grazing * grazing));
  }
`;

function createOrganMaterial(fragmentShader, options) {
  return new ShaderMaterial({
    uniforms: { organVisibilities: { value: new Float32Array(ORGAN_IDS.length) } },
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_INPUTS + fragmentShader,
    ...options,
  });
}

export function createTissueMaterial() {
  return createOrganMaterial(TISSUE_FRAGMENT_SHADER);
}

export function createRegionMaterial() {
  return createOrganMaterial(REGION_FRAGMENT_SHADER, { transparent: true, depthWrite: false });
}

export function setVisibleOrgans(material, organIds) {
  material.uniforms.organVisibilities.value.set(
    ORGAN_IDS.map((id) => Number(organIds.includes(id))),
  );
}
