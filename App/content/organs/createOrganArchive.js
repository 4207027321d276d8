import { BufferAttribute, BufferGeometry } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { ORGAN_IDS, TRIPLE_BURNER_ID } from '../../src/domain/anatomy/organs.js';
import { toVector } from './fields/primitives.js';
import { toBodyNormal, toBodyPosition } from './registration.js';

const MAX_VERTEX_COUNT = 0xffff;
const NO_OCCLUSION = { own: 0, neighbours: [] };

function toByte(fraction) {
  return Math.round(Math.min(fraction, 1) * 255);
}

function writeVertex(arrays, vertexIndex, vertex, organId, { own, neighbours }) {
  const { position, normal, color } = vertex;
  const bodyNormal = toVector(toBodyNormal(normal.toArray(), position.y));
  const organIds = [organId, ...neighbours.map((neighbour) => neighbour.organId)];
  arrays.position.set(toBodyPosition(position.toArray()), vertexIndex * 3);
  bodyNormal
    .setLength(127)
    .round()
    .toArray(arrays.normal, vertexIndex * 4);
  arrays.color.set(color.clone().convertLinearToSRGB().toArray().map(toByte), vertexIndex * 4);
  arrays.organIndices.set(
    organIds.map((id) => ORGAN_IDS.indexOf(id)),
    vertexIndex * 4,
  );
  arrays.occlusion.set(
    [own, ...neighbours.map(({ amount }) => amount)].map(toByte),
    vertexIndex * 4,
  );
}

function serializeBvh({ position, index }) {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(position, 3))
    .setIndex(new BufferAttribute(index, 1));
  return MeshBVH.serialize(new MeshBVH(geometry, { indirect: true }));
}

/**
 * Merges part `meshes`, the triple burner's last, into one buffer archive in the body frame.
 * Byte attributes have 4 components for alignment. `organIndices` and `occlusion` hold the
 * vertex's own organ, then the two neighbours that shade it.
 */
export function createOrganArchive(meshes, getVertexOcclusion) {
  const vertexCount = meshes.reduce((sum, mesh) => sum + mesh.vertices.length, 0);
  if (vertexCount > MAX_VERTEX_COUNT) {
    throw new RangeError(
      `vertexCount must be at most ${MAX_VERTEX_COUNT} for 16-bit indices, received ${vertexCount}`,
    );
  }
  const arrays = {
    position: new Float32Array(vertexCount * 3),
    normal: new Int8Array(vertexCount * 4),
    color: new Uint8Array(vertexCount * 4),
    organIndices: new Uint8Array(vertexCount * 4),
    occlusion: new Uint8Array(vertexCount * 4),
    index: new Uint16Array(meshes.reduce((sum, mesh) => sum + mesh.index.length, 0)),
  };

  const parts = [];
  let vertexStart = 0;
  let indexStart = 0;
  for (const { part, vertices, index } of meshes) {
    const { organId, name, structure } = part;
    vertices.forEach((vertex, offset) => {
      const occlusion =
        organId === TRIPLE_BURNER_ID ? NO_OCCLUSION : getVertexOcclusion(vertex, organId);
      writeVertex(arrays, vertexStart + offset, vertex, organId, occlusion);
    });
    arrays.index.set(
      index.map((offset) => vertexStart + offset),
      indexStart,
    );
    parts.push({ organId, name, structure, indexStart, indexCount: index.length });
    vertexStart += vertices.length;
    indexStart += index.length;
  }

  const bvh = serializeBvh(arrays);
  return {
    metadata: { parts, bvhVersion: bvh.version },
    arrays: {
      ...arrays,
      bvhRoot: new Uint8Array(bvh.roots[0]),
      bvhIndirectIndex: bvh.indirectBuffer,
    },
  };
}
