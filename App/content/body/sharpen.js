import { MathUtils, Vector3 } from 'three';
import { computeAdjacency, computeVertexNormals } from './quadMesh.js';

// Lengths are in decimetres, the unit of the base mesh.
const GAIN = 0.6;
const MAX_DISPLACEMENT = 0.03;
const SMOOTHING_PASS_COUNT = 60;
const SMOOTHING_FACTOR = 0.6;
const EDGE_LENGTH_RAMP = [0.06, 0.1];

const { clamp, smoothstep } = MathUtils;

/** Returns each vertex's offset along its normal after Taubin smoothing, which does not shrink. */
function computeSmoothingOffsets(positions, normals, adjacency) {
  const smoothedPositions = positions.map((position) => position.clone());
  const offsets = positions.map(() => 0);
  const laplacian = new Vector3();
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    const factor = pass % 2 === 0 ? SMOOTHING_FACTOR : -SMOOTHING_FACTOR;
    const increments = adjacency.map((neighbors, vertexIndex) => {
      laplacian.set(0, 0, 0);
      for (const neighbor of neighbors) laplacian.add(smoothedPositions[neighbor]);
      laplacian.divideScalar(neighbors.length).sub(smoothedPositions[vertexIndex]);
      return laplacian.dot(normals[vertexIndex]) * factor;
    });
    increments.forEach((increment, vertexIndex) => {
      offsets[vertexIndex] += increment;
      smoothedPositions[vertexIndex].addScaledVector(normals[vertexIndex], increment);
    });
  }
  return offsets;
}

/**
 * Unsharp mask, which restores the muscle relief that subdivision softens. It fades out above
 * `neckY`, below `ankleY`, and where edges are short (digits, nipples).
 */
export function sharpenRelief(mesh, { neckY, ankleY }) {
  const adjacency = computeAdjacency(mesh);
  const normals = computeVertexNormals(mesh);
  const offsets = computeSmoothingOffsets(mesh.positions, normals, adjacency);

  const positions = mesh.positions.map((position, vertexIndex) => {
    const neighbors = adjacency[vertexIndex];
    const meanEdgeLength =
      neighbors.reduce((sum, neighbor) => sum + position.distanceTo(mesh.positions[neighbor]), 0) /
      neighbors.length;
    const mask =
      smoothstep(meanEdgeLength, ...EDGE_LENGTH_RAMP) *
      smoothstep(position.y, ankleY - 0.6, ankleY - 0.35) *
      (1 - smoothstep(position.y, neckY - 0.4, neckY - 0.1));
    const displacement = clamp(-offsets[vertexIndex] * GAIN, -MAX_DISPLACEMENT, MAX_DISPLACEMENT);
    return position.clone().addScaledVector(normals[vertexIndex], displacement * mask);
  });
  return { positions, quads: mesh.quads };
}
