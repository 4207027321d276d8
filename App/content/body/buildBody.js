import { MeshBVH, SAH } from 'three-mesh-bvh';
import { MESH_VERSION } from '../../src/domain/binary/meshVersion.js';
import { writeGeneratedArchive } from '../generatedFiles.js';
import { createFigure } from './createFigure.js';
import { createGeometry } from './loadBody.js';
import {
  computeAdjacency,
  computeVertexNormals,
  smoothVertexValues,
  triangulateQuads,
} from './quadMesh.js';
import { computeCurvatures, sampleHemisphere } from './shading.js';
import { interpolateVertexValues } from './subdivide.js';
import { toRoundedArray } from './vectors.js';

/** The curvature, in 1/m, that is encoded as tanh(1). */
const CURVATURE_SCALE = 40;
const MAX_INTERIOR_ESCAPE_RATIO = 0.01;
/** Vertices farther than this from the median plane belong to the ears, not to a cavity. */
const MAX_INTERIOR_X_METRES = 0.055;

function flattenVectors(vectors) {
  return Float32Array.from(vectors.flatMap((vector) => vector.toArray()));
}

function createDetailLevel(positions, normals, quads) {
  const arrays = {
    position: flattenVectors(positions),
    normal: flattenVectors(normals),
    index: triangulateQuads(quads),
  };
  // An indirect BVH leaves the index buffer, and so the triangle ids, in their order.
  const bvh = new MeshBVH(createGeometry(arrays), { indirect: true, strategy: SAH });
  return { arrays, bvh, vertexCount: positions.length };
}

/** Casts rays from the left control vertices only, an eighth of the mesh, and interpolates. */
function sampleVisibility({ mesh, mirrorIndices, leftEyeball }, normals, bvh) {
  const leftSamples = mirrorIndices.map((mirrorIndex, vertexIndex) => {
    const vertex = { position: mesh.positions[vertexIndex], normal: normals[vertexIndex] };
    const isRightSide = vertex.position.x < mesh.positions[mirrorIndex].x;
    return isRightSide ? null : sampleHemisphere(vertex, { bvh, eyeball: leftEyeball });
  });
  const samples = leftSamples.map((sample, index) => sample ?? leftSamples[mirrorIndices[index]]);
  function interpolateField(name) {
    const values = samples.map((sample) => sample[name]);
    return interpolateVertexValues(values, mesh.parentIndices);
  }
  return {
    occlusions: interpolateField('ambientOcclusion'),
    escapeRatios: interpolateField('escapeRatio'),
  };
}

function computeShadingArrays(figure, normals, bvh) {
  const { positions } = figure.mesh;
  const adjacency = computeAdjacency(figure.mesh);
  const { occlusions, escapeRatios } = sampleVisibility(figure, normals, bvh);
  const curvatures = computeCurvatures(positions, normals, adjacency);
  return {
    ambientOcclusion: Uint8Array.from(smoothVertexValues(occlusions, adjacency), (occlusion) =>
      Math.round(occlusion * 255),
    ),
    curvature: Uint8Array.from(smoothVertexValues(curvatures, adjacency), (curvature) =>
      Math.round(127.5 * (1 + Math.tanh(curvature / CURVATURE_SCALE))),
    ),
    isInterior: Uint8Array.from(
      positions,
      ({ x, y }, vertexIndex) =>
        y > figure.joints.neck02.y &&
        Math.abs(x) < MAX_INTERIOR_X_METRES &&
        escapeRatios[vertexIndex] <= MAX_INTERIOR_ESCAPE_RATIO,
    ),
  };
}

function writeDetailLevel(fileName, { arrays, bvh, vertexCount }, shadingArrays, metadata) {
  const { version, roots, indirectBuffer } = MeshBVH.serialize(bvh);
  const shadingEntries = Object.entries(shadingArrays).map(([name, array]) => [
    name,
    array.subarray(0, vertexCount),
  ]);
  writeGeneratedArchive(fileName, {
    metadata: { ...metadata, bvhVersion: version },
    arrays: {
      ...arrays,
      ...Object.fromEntries(shadingEntries),
      bvhRoot: new Uint8Array(roots[0]),
      bvhIndirectIndex: indirectBuffer,
    },
  });
}

export function buildBody() {
  const figure = createFigure();
  const { positions, quads } = figure.mesh;
  const normals = computeVertexNormals(figure.mesh);
  const fullLevel = createDetailLevel(positions, normals, quads);
  // The low level takes its vertices from the subdivided surface, so markers fit both levels.
  const controlVertexCount = figure.mirrorIndices.length;
  const lowLevel = createDetailLevel(
    positions.slice(0, controlVertexCount),
    normals.slice(0, controlVertexCount),
    figure.controlQuads,
  );

  const shadingArrays = computeShadingArrays(figure, normals, fullLevel.bvh);
  const metadata = {
    meshVersion: MESH_VERSION,
    eye: { center: toRoundedArray(figure.leftEyeball.center), radius: figure.leftEyeball.radius },
    joints: Object.fromEntries(
      Object.entries(figure.joints).map(([name, position]) => [name, toRoundedArray(position)]),
    ),
  };
  writeDetailLevel('body-full.bin', fullLevel, shadingArrays, metadata);
  writeDetailLevel('body-low.bin', lowLevel, shadingArrays, metadata);
}
