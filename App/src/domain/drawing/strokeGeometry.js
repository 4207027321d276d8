import { Box3, Line3, Vector3 } from 'three';

const geometryByStroke = new WeakMap();

function interpolateAttribute(attribute, index, { triangleId, barycentricCoordinates }) {
  const value = [0, 0, 0];
  barycentricCoordinates.forEach((weight, corner) => {
    const offset = index[triangleId * 3 + corner] * 3;
    for (let axis = 0; axis < 3; axis += 1) value[axis] += weight * attribute[offset + axis];
  });
  return value;
}

/** Returns `{ positions, normals, bounds }` of `stroke` on the full-detail `mesh`, computed once. */
export function getStrokeGeometry(stroke, mesh) {
  if (!geometryByStroke.has(stroke)) {
    const interpolateAll = (attribute) =>
      stroke.points.map((point) => interpolateAttribute(attribute, mesh.index, point));
    const positions = interpolateAll(mesh.position);
    const bounds = new Box3().setFromArray(positions.flat());
    geometryByStroke.set(stroke, { positions, normals: interpolateAll(mesh.normal), bounds });
  }
  return geometryByStroke.get(stroke);
}

/** Returns the `strokes` whose ink lies within `radius` metres of `position`. */
export function findStrokesNear(strokes, mesh, position, radius) {
  const center = new Vector3(...position);
  const segment = new Line3();
  const closestPoint = new Vector3();

  return strokes.filter((stroke) => {
    const { positions, bounds } = getStrokeGeometry(stroke, mesh);
    const reach = radius + stroke.widthMetres / 2;
    if (bounds.distanceToPoint(center) > reach) return false;

    return positions.some((end, index) => {
      segment.start.fromArray(positions[Math.max(index - 1, 0)]);
      segment.end.fromArray(end);
      const isDot = segment.distanceSq() === 0;
      const nearest = isDot ? segment.end : segment.closestPointToPoint(center, true, closestPoint);
      return nearest.distanceTo(center) <= reach;
    });
  });
}
