import { Vector3 } from 'three';
import { SKIN_OUTLINES } from '../acupoints/skinOutlines.js';
import { SKIN_VERTEX_COUNT } from '../body/makeHuman.js';
import { readGeneratedJson, writeGeneratedArchive } from '../generatedFiles.js';
import { createDiscMark, createLineMark, createScalpMark } from './skinMarks.js';
import { createKnot, solvePath } from './solvePath.js';

// Lengths are in metres. `tint` multiplies the linear skin colour. `range` has to exceed the local
// edge length of the low-detail mesh, so that every triangle under a mark has shaded vertices.
const SCALP_STYLE = { feather: 0.003, range: 0.02, tint: [0.6, 0.62, 0.67] };
const AREOLA_STYLE = { radius: 0.013, feather: 0.0018, range: 0.02, tint: [0.72, 0.58, 0.57] };
const EYEBROW_STYLE = {
  halfWidths: [0.0036, 0.0012],
  fadeFractions: [0.14, 0.16],
  feather: 0.0012,
  range: 0.013,
  tint: [0.36, 0.35, 0.37],
};
const CREASE_STYLE = {
  halfWidths: [0.0004, 0.0004],
  fadeFractions: [0.12, 0.12],
  feather: 0.0009,
  range: 0.03,
  tint: [0.62, 0.53, 0.5],
};
const DORSAL_WRIST_CREASE = ['anatomicalSnuffbox', 'dorsalWristCrease', 'ulnarStyloid'];
/** A negative half width keeps the coverage at zero on the way to a shaded vertex. */
const UNMARKED_SHADING = { offset: 0, halfWidth: -20, tint: [1, 1, 1], opacity: 0 };

function createMarks(skin) {
  const landmarks = readGeneratedJson('landmarks.json');
  const findKnot = (name) => createKnot(name, landmarks[name]);
  const solveOutline = (landmarkNames) => solvePath(skin, landmarkNames.map(findKnot));
  const { eyebrow, hairline, ...creases } = SKIN_OUTLINES;
  return [
    createLineMark(solveOutline(eyebrow), EYEBROW_STYLE),
    createScalpMark(solveOutline(hairline), SCALP_STYLE),
    createDiscMark(findKnot('nippleCentre').position, AREOLA_STYLE),
    ...[...Object.values(creases), DORSAL_WRIST_CREASE].map((crease) =>
      createLineMark(solveOutline(crease), CREASE_STYLE),
    ),
  ];
}

function readLeftSideVertex(skin, vertexIndex) {
  const position = new Vector3().fromBufferAttribute(skin.position, vertexIndex);
  const normal = new Vector3().fromBufferAttribute(skin.normal, vertexIndex);
  if (position.x < 0) [position.x, normal.x] = [-position.x, -normal.x];
  return { position, normal };
}

export function buildSkinMarks(skin) {
  const marks = createMarks(skin);
  const fullEdge = new Float32Array(skin.position.count * 2);
  const fullTint = new Uint8Array(skin.position.count * 4);
  for (let vertexIndex = 0; vertexIndex < skin.position.count; vertexIndex++) {
    const vertex = readLeftSideVertex(skin, vertexIndex);
    const { offset, halfWidth, tint, opacity } =
      marks.map((shadeVertex) => shadeVertex(vertex)).find(Boolean) ?? UNMARKED_SHADING;
    fullEdge.set([offset, halfWidth], vertexIndex * 2);
    fullTint.set(
      [...tint, opacity].map((value) => Math.round(value * 255)),
      vertexIndex * 4,
    );
  }

  const lowEdge = fullEdge.subarray(0, SKIN_VERTEX_COUNT * 2);
  const lowTint = fullTint.subarray(0, SKIN_VERTEX_COUNT * 4);
  writeGeneratedArchive('skin-marks.bin', { arrays: { fullEdge, fullTint, lowEdge, lowTint } });
}
