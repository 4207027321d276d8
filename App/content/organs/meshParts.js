import isosurface from 'isosurface';
import { MeshoptSimplifier } from 'meshoptimizer/simplifier';
import { getSurfaceNormal } from './fields/operations.js';
import { toVector } from './fields/primitives.js';
import { createPartPainter } from './paintPart.js';
import { sweepSurfaceTubes } from './sweepSurfaceTubes.js';

/** The simplifier's error limit as a fraction of the voxel size; it includes attribute error. */
const MAX_ERROR_RATIOS = { full: 0.38, low: 1.1 };
const NORMAL_WEIGHT = 0.6;
const COLOR_WEIGHT = 2;
const ATTRIBUTE_WEIGHTS = [...Array(3).fill(NORMAL_WEIGHT), ...Array(3).fill(COLOR_WEIGHT)];
const UNUSED_VERTEX = 0xffffffff;

function extractSurface(part) {
  const { grid } = part.shape;
  const { dimensions, values } = grid;
  const [countX, countY] = dimensions;
  const { positions, cells } = isosurface.surfaceNets(
    dimensions,
    (i, j, k) => values[i + countX * (j + countY * k)],
  );
  const getColor = createPartPainter(part);
  const vertices = positions.map((gridPosition) => {
    const position = toVector(gridPosition).multiplyScalar(grid.spacing).add(grid.bounds.min);
    return {
      position,
      normal: getSurfaceNormal(grid, position, grid.spacing * 0.75),
      color: getColor(position),
    };
  });
  const index = new Uint32Array(cells.length * 3);
  cells.forEach((cell, cellIndex) => index.set(cell, cellIndex * 3));
  return { vertices, index };
}

function packVertices(vertices) {
  const positions = new Float32Array(vertices.length * 3);
  const attributes = new Float32Array(vertices.length * ATTRIBUTE_WEIGHTS.length);
  vertices.forEach(({ position, normal, color }, vertexIndex) => {
    position.toArray(positions, vertexIndex * 3);
    normal.toArray(attributes, vertexIndex * ATTRIBUTE_WEIGHTS.length);
    color.toArray(attributes, vertexIndex * ATTRIBUTE_WEIGHTS.length + 3);
  });
  return { positions, attributes };
}

function simplifyMesh(mesh, maxError) {
  const { positions, attributes } = packVertices(mesh.vertices);
  const [index] = MeshoptSimplifier.simplifyWithAttributes(
    mesh.index,
    positions,
    3,
    attributes,
    ATTRIBUTE_WEIGHTS.length,
    ATTRIBUTE_WEIGHTS,
    null,
    0,
    maxError,
    ['ErrorAbsolute', 'Prune', 'RegularizeLight'],
  );
  const [remap] = MeshoptSimplifier.compactMesh(index);
  const vertices = [];
  remap.forEach((newIndex, oldIndex) => {
    if (newIndex !== UNUSED_VERTEX) vertices[newIndex] = mesh.vertices[oldIndex];
  });
  return { vertices, index };
}

/** Returns the `full` and `low` detail meshes of `parts`, each `{ part, vertices, index }`. */
export async function meshParts(parts) {
  await MeshoptSimplifier.ready;
  const meshes = { full: [], low: [] };
  for (const part of parts) {
    let mesh = extractSurface(part);
    for (const [detailLevel, maxErrorRatio] of Object.entries(MAX_ERROR_RATIOS)) {
      mesh = simplifyMesh(mesh, part.spacing * maxErrorRatio);
      meshes[detailLevel].push({ part, ...mesh });
      if (part.surfaceTubes) meshes[detailLevel].push(sweepSurfaceTubes(part, detailLevel));
    }
  }
  return meshes;
}
