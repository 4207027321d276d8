/**
 * A ribbon is a triangle strip along a polyline. Both vertices of a pair lie on the centre line,
 * and the vertex shader moves them apart in screen space, so one buffer serves every zoom level.
 */

const SIDES = [-1, 1];
const DEFAULT_TANGENT = [1, 0, 0];
const NO_NORMAL = [0, 0, 0];
const CAP_PAIR_COUNT = 2;

export function measureDistance(a, b) {
  return Math.hypot(b[0] - a[0], b[1] - a[1], b[2] - a[2]);
}

function getTangent(positions, index) {
  const previous = positions[Math.max(index - 1, 0)];
  const next = positions[Math.min(index + 1, positions.length - 1)];
  const length = measureDistance(previous, next);
  return length > 0
    ? next.map((value, axis) => (value - previous[axis]) / length)
    : DEFAULT_TANGENT;
}

/** Lists the vertex pairs of a polyline: one for each position, and one for each round cap. */
function listPairs({ positions, normals }) {
  let distance = 0;
  const pairs = positions.map((position, index) => {
    distance += measureDistance(positions[Math.max(index - 1, 0)], position);
    const normal = normals?.[index] ?? NO_NORMAL;
    return { position, normal, tangent: getTangent(positions, index), distance, cap: 0 };
  });
  return [{ ...pairs[0], cap: -1 }, ...pairs, { ...pairs[pairs.length - 1], cap: 1 }];
}

/**
 * Returns the vertex attributes and index of `polylines`, each
 * `{ positions, normals?, styleIndex, widthScale? }` with at least one position.
 */
export function buildRibbons(polylines) {
  const pairCount = polylines.reduce(
    (sum, line) => sum + line.positions.length + CAP_PAIR_COUNT,
    0,
  );
  const vertexCount = pairCount * SIDES.length;
  const IndexArray = vertexCount < 2 ** 16 ? Uint16Array : Uint32Array;
  const arrays = {
    position: new Float32Array(vertexCount * 3),
    normal: new Float32Array(vertexCount * 3),
    direction: new Float32Array(vertexCount * 3),
    corner: new Float32Array(vertexCount * 2),
    line: new Float32Array(vertexCount * 3),
    index: new IndexArray((pairCount - polylines.length) * 6),
  };

  let vertex = 0;
  let indexOffset = 0;
  for (const polyline of polylines) {
    const { styleIndex, widthScale = 1 } = polyline;
    for (const { position, normal, tangent, distance, cap } of listPairs(polyline)) {
      if (cap !== -1) {
        arrays.index.set(
          [vertex - 2, vertex, vertex - 1, vertex - 1, vertex, vertex + 1],
          indexOffset,
        );
        indexOffset += 6;
      }
      for (const side of SIDES) {
        arrays.position.set(position, vertex * 3);
        arrays.normal.set(normal, vertex * 3);
        arrays.direction.set(tangent, vertex * 3);
        arrays.corner.set([side, cap], vertex * 2);
        arrays.line.set([styleIndex, widthScale, distance], vertex * 3);
        vertex += 1;
      }
    }
  }
  return arrays;
}
