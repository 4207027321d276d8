import { Box3, Sphere, Vector3 } from 'three';
import { measureSegmentDistance } from './measureSegmentDistance';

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
    const bounds = new Box3().setFromArray(positions.flat()).getBoundingSphere(new Sphere());
    geometryByStroke.set(stroke, { positions, normals: interpolateAll(mesh.normal), bounds });
  }
  return geometryByStroke.get(stroke);
}

/** Returns the `strokes` whose ink lies within `radius` metres of `position`. */
export function findStrokesNear(strokes, mesh, position, radius) {
  const center = new Vector3(...position);
  return strokes.filter((stroke) => {
    const { positions, bounds } = getStrokeGeometry(stroke, mesh);
    const reach = radius + stroke.widthMetres / 2;
    return (
      bounds.distanceToPoint(center) <= reach &&
      positions.some(
        (end, index) => measureSegmentDistance(position, positions[index - 1] ?? end, end) <= reach,
      )
    );
  });
}
