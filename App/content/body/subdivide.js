import { computeAdjacency } from './quadMesh.js';
import { computeCentroid } from './vectors.js';

/** Returns the edges in order of first use, and the four edge indices of each quad. */
function collectEdges({ positions, quads }) {
  const edges = [];
  const edgeIndexByKey = new Map();
  const edgeIndicesByQuad = quads.map((quad, quadIndex) =>
    quad.map((start, corner) => {
      const end = quad[(corner + 1) % 4];
      const key = Math.min(start, end) * positions.length + Math.max(start, end);
      if (!edgeIndexByKey.has(key)) {
        edgeIndexByKey.set(key, edges.length);
        edges.push({ vertexIndices: [start, end], quadIndices: [] });
      }
      const edgeIndex = edgeIndexByKey.get(key);
      edges[edgeIndex].quadIndices.push(quadIndex);
      return edgeIndex;
    }),
  );
  return { edges, edgeIndicesByQuad };
}

function computeVertexPoints(mesh, facePoints) {
  const adjacency = computeAdjacency(mesh);
  const facePointsByVertex = mesh.positions.map(() => []);
  mesh.quads.forEach((quad, quadIndex) => {
    for (const vertexIndex of quad) facePointsByVertex[vertexIndex].push(facePoints[quadIndex]);
  });
  return mesh.positions.map((position, vertexIndex) => {
    const neighbors = adjacency[vertexIndex].map((neighbor) => mesh.positions[neighbor]);
    return computeCentroid(facePointsByVertex[vertexIndex])
      .add(computeCentroid(neighbors))
      .addScaledVector(position, neighbors.length - 2)
      .divideScalar(neighbors.length);
  });
}

/**
 * One Catmull-Clark step of a closed quad mesh. The input vertices keep their indices; face points
 * and then edge points follow. `parentIndices` lists the input vertices around each output vertex.
 */
export function subdivideMesh(mesh) {
  const { positions, quads } = mesh;
  const { edges, edgeIndicesByQuad } = collectEdges(mesh);
  const facePoints = quads.map((quad) => computeCentroid(quad.map((index) => positions[index])));
  const edgePoints = edges.map(({ vertexIndices, quadIndices }) =>
    computeCentroid([
      ...vertexIndices.map((index) => positions[index]),
      ...quadIndices.map((index) => facePoints[index]),
    ]),
  );
  const firstEdgePointIndex = positions.length + quads.length;

  return {
    positions: [...computeVertexPoints(mesh, facePoints), ...facePoints, ...edgePoints],
    quads: quads.flatMap((quad, quadIndex) =>
      quad.map((vertexIndex, corner) => [
        vertexIndex,
        firstEdgePointIndex + edgeIndicesByQuad[quadIndex][corner],
        positions.length + quadIndex,
        firstEdgePointIndex + edgeIndicesByQuad[quadIndex][(corner + 3) % 4],
      ]),
    ),
    parentIndices: [
      ...positions.map((_, vertexIndex) => [vertexIndex]),
      ...quads,
      ...edges.map(({ vertexIndices }) => vertexIndices),
    ],
  };
}

/** Extends per-vertex `values` of the input mesh linearly to the subdivided mesh. */
export function interpolateVertexValues(values, parentIndices) {
  return parentIndices.map(
    (parents) => parents.reduce((sum, parent) => sum + values[parent], 0) / parents.length,
  );
}
