import { Sphere, Vector3 } from 'three';

const START_SEARCH_RADIUS_METRES = 0.012;
const BISECTION_STEP_COUNT = 20;
/** Just above zero, so that rounding puts all midline vertices on one side of a midline contour. */
const CONTOUR_LEVEL = 1e-9;

// A half-edge is an offset into the index buffer: it runs from that corner to the next one.
function getNextHalfEdge(halfEdge) {
  return halfEdge % 3 === 2 ? halfEdge - 2 : halfEdge + 1;
}

/** Returns the opposite half-edge of each half-edge of a closed mesh. */
function findTwinHalfEdges(index, vertexCount) {
  const halfEdgeByKey = new Map();
  index.forEach((vertexIndex, halfEdge) => {
    halfEdgeByKey.set(vertexIndex * vertexCount + index[getNextHalfEdge(halfEdge)], halfEdge);
  });
  return Uint32Array.from(index, (vertexIndex, halfEdge) =>
    halfEdgeByKey.get(index[getNextHalfEdge(halfEdge)] * vertexCount + vertexIndex),
  );
}

/** Adds the connectivity that `walkContour` needs to a closed mesh and its BVH. */
export function createConnectedSkin({ geometry, bvh }) {
  const { position, normal } = geometry.attributes;
  const index = geometry.index.array;
  return { position, normal, index, bvh, twins: findTwinHalfEdges(index, position.count) };
}

function readEdgeVectors(skin, attribute, halfEdge) {
  return [halfEdge, getNextHalfEdge(halfEdge)].map((corner) =>
    new Vector3().fromBufferAttribute(attribute, skin.index[corner]),
  );
}

/** Returns the half-edge of a triangle along which `field` turns positive, if there is one. */
function findExitHalfEdge(skin, field, triangleIndex) {
  return [0, 1, 2]
    .map((corner) => triangleIndex * 3 + corner)
    .find((halfEdge) => {
      const [from, to] = readEdgeVectors(skin, skin.position, halfEdge);
      return field(from) <= CONTOUR_LEVEL && field(to) > CONTOUR_LEVEL;
    });
}

function locateCrossing(skin, field, halfEdge) {
  const [from, to] = readEdgeVectors(skin, skin.position, halfEdge);
  const position = new Vector3();
  let [lower, upper] = [0, 1];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (lower + upper) / 2;
    if (field(position.lerpVectors(from, to, middle)) > CONTOUR_LEVEL) upper = middle;
    else lower = middle;
  }
  const [fromNormal, toNormal] = readEdgeVectors(skin, skin.normal, halfEdge);
  return { position, normal: fromNormal.lerp(toNormal, lower).normalize() };
}

/** Returns the exit half-edge of the triangle nearest to `origin` that the contour crosses. */
function findFirstHalfEdge(skin, field, origin) {
  const searchSphere = new Sphere(origin, START_SEARCH_RADIUS_METRES);
  const closestPoint = new Vector3();
  let nearest = { distance: Infinity, halfEdge: undefined };
  skin.bvh.shapecast({
    intersectsBounds: (box) => searchSphere.intersectsBox(box),
    intersectsTriangle(triangle, triangleIndex) {
      const distance = triangle.closestPointToPoint(origin, closestPoint).distanceTo(origin);
      if (distance >= nearest.distance) return;
      const halfEdge = findExitHalfEdge(skin, field, triangleIndex);
      if (halfEdge !== undefined) nearest = { distance, halfEdge };
    },
  });
  return nearest.halfEdge;
}

/**
 * Yields `{ position, normal }` at each mesh edge on the closed contour `field(position) = 0` that
 * passes `origin`. Seen from outside, positive values lie to the left of the direction of travel.
 */
export function* walkContour(skin, field, origin) {
  const firstHalfEdge = findFirstHalfEdge(skin, field, origin);
  if (firstHalfEdge === undefined) return;
  let halfEdge = firstHalfEdge;
  do {
    yield locateCrossing(skin, field, halfEdge);
    halfEdge = findExitHalfEdge(skin, field, Math.floor(skin.twins[halfEdge] / 3));
  } while (halfEdge !== firstHalfEdge);
}
