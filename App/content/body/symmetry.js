import { mirrorVector } from './vectors.js';

function createPositionKey(position) {
  return position
    .toArray()
    .map((component) => Math.round(component * 1e4))
    .join();
}

/** Returns the index of each vertex's mirror image. A midline vertex maps to itself. */
export function findMirrorIndices(positions) {
  const indexByKey = new Map(
    positions.map((position, vertexIndex) => [createPositionKey(position), vertexIndex]),
  );
  return positions.map((position, vertexIndex) => {
    const mirrorIndex = indexByKey.get(createPositionKey(mirrorVector(position)));
    if (mirrorIndex === undefined) throw new Error(`Vertex ${vertexIndex} has no mirror image`);
    return mirrorIndex;
  });
}

/** Averages each position with its reflected counterpart, which makes the two sides identical. */
export function symmetrizePositions(positions, mirrorIndices) {
  return positions.map((position, vertexIndex) =>
    mirrorVector(positions[mirrorIndices[vertexIndex]]).add(position).divideScalar(2),
  );
}
