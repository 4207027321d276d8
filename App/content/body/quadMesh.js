import { Vector3 } from 'three';

// A quad mesh is `{ positions: Vector3[], quads: number[][] }`, closed and wound counterclockwise.

/** Returns the indices of the adjacent vertices of each vertex. */
export function computeAdjacency({ positions, quads }) {
  const adjacency = positions.map(() => []);
  for (const quad of quads) {
    quad.forEach((vertexIndex, corner) => adjacency[vertexIndex].push(quad[(corner + 1) % 4]));
  }
  return adjacency;
}

/** Returns area-weighted unit vertex normals. */
export function computeVertexNormals({ positions, quads }) {
  const normals = positions.map(() => new Vector3());
  for (const quad of quads) {
    const [a, b, c, d] = quad.map((vertexIndex) => positions[vertexIndex]);
    const areaVector = c.clone().sub(a).cross(d.clone().sub(b));
    for (const vertexIndex of quad) normals[vertexIndex].add(areaVector);
  }
  return normals.map((normal) => normal.normalize());
}

/** Returns the index buffer, in which quad `n` is the triangles `2n` and `2n + 1`. */
export function triangulateQuads(quads) {
  return Uint16Array.from(quads.flatMap(([a, b, c, d]) => [a, b, c, a, c, d]));
}

/** Replaces each per-vertex value with the mean of itself and the adjacent values. */
export function smoothVertexValues(values, adjacency) {
  return values.map((value, vertexIndex) => {
    const neighbors = adjacency[vertexIndex];
    const sum = neighbors.reduce((total, neighbor) => total + values[neighbor], value);
    return sum / (neighbors.length + 1);
  });
}
