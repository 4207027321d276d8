import { Box3, Sphere, Vector3 } from 'three';
import {
  applyMorphTargets,
  LEFT_EYE_VERTEX_RANGE,
  readBaseModel,
  SKIN_VERTEX_COUNT,
} from './makeHuman.js';
import { computePoseRotations } from './pose.js';
import { STATURE_METRES, TARGET_WEIGHTS } from './preset.js';
import { sharpenRelief } from './sharpen.js';
import { applySkinning, computeBoneTransforms, createSkeleton } from './skeleton.js';
import { subdivideMesh } from './subdivide.js';
import { findMirrorIndices, symmetrizePositions } from './symmetry.js';
import { computeCentroid } from './vectors.js';

/** The eye helper is slightly larger than the eyeball, and would protrude through the lids. */
const EYEBALL_TO_HELPER_RATIO = 0.93;

function fitEyeball(helperPositions) {
  const center = computeCentroid(helperPositions);
  const radiusSum = helperPositions.reduce((sum, position) => sum + position.distanceTo(center), 0);
  return new Sphere(center, (radiusSum / helperPositions.length) * EYEBALL_TO_HELPER_RATIO);
}

/**
 * Returns the morphed, posed and subdivided figure in metres, with the soles at y = 0.
 * `controlQuads` and `mirrorIndices` refer to the leading vertices of `mesh`.
 */
export function createFigure() {
  const model = readBaseModel();
  const restPositions = applyMorphTargets(model.positions, TARGET_WEIGHTS);
  const skeleton = createSkeleton(model.rig, restPositions);
  const transforms = computeBoneTransforms(skeleton, computePoseRotations(skeleton));
  const posedPositions = applySkinning(restPositions, model.influences, transforms);

  const mirrorIndices = findMirrorIndices(model.positions.slice(0, SKIN_VERTEX_COUNT));
  const skinPositions = posedPositions.slice(0, SKIN_VERTEX_COUNT);
  const controlMesh = sharpenRelief(
    { positions: symmetrizePositions(skinPositions, mirrorIndices), quads: model.quads },
    { neckY: skeleton.neck02.head.y, ankleY: skeleton['foot.L'].head.y },
  );
  const mesh = subdivideMesh(controlMesh);

  const { min, max } = new Box3().setFromPoints(mesh.positions);
  function convertToMetres({ x, y, z }) {
    return new Vector3(x, y - min.y, z).multiplyScalar(STATURE_METRES / (max.y - min.y));
  }

  return {
    mesh: { ...mesh, positions: mesh.positions.map(convertToMetres) },
    controlQuads: model.quads,
    mirrorIndices,
    leftEyeball: fitEyeball(posedPositions.slice(...LEFT_EYE_VERTEX_RANGE).map(convertToMetres)),
    joints: Object.fromEntries(
      Object.entries(transforms).map(([name, { posedHead }]) => [name, convertToMetres(posedHead)]),
    ),
  };
}
