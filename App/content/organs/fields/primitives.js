/**
 * A shape is `{ bounds, getDistance(x, y, z) }`: a Box3 that contains it, and its signed distance,
 * negative inside. Lengths are millimetres and points are `[x, y, z]` arrays.
 */
import { Box3, Vector3 } from 'three';

export function toVector(point) {
  return new Vector3().fromArray(point);
}

/** Math.hypot is about ten times slower in V8, and this runs for every field sample. */
export function getLength(x, y, z) {
  return Math.sqrt(x * x + y * y + z * z);
}

function getSphereBounds(center, radius) {
  return new Box3().expandByPoint(toVector(center)).expandByScalar(radius);
}

function getEllipsoidDistance(x, y, z, radiusX, radiusY, radiusZ) {
  const level = getLength(x / radiusX, y / radiusY, z / radiusZ);
  const slope = getLength(x / radiusX / radiusX, y / radiusY / radiusY, z / radiusZ / radiusZ);
  return slope === 0 ? -Math.min(radiusX, radiusY, radiusZ) : (level * (level - 1)) / slope;
}

/** `radii` are measured along `xAxis`, along the part of `yAxis` normal to it, and normal to both. */
export function createEllipsoid({ center, radii, xAxis = [1, 0, 0], yAxis = [0, 1, 0] }) {
  const [centerX, centerY, centerZ] = center;
  const [radiusU, radiusV, radiusW] = radii;
  const u = toVector(xAxis).normalize();
  const v = toVector(yAxis).projectOnPlane(u).normalize();
  const w = u.clone().cross(v);
  const halfSize = toVector(
    ['x', 'y', 'z'].map((axis) =>
      getLength(u[axis] * radiusU, v[axis] * radiusV, w[axis] * radiusW),
    ),
  );
  return {
    bounds: getSphereBounds(center, 0).expandByVector(halfSize),
    getDistance(x, y, z) {
      const dx = x - centerX;
      const dy = y - centerY;
      const dz = z - centerZ;
      return getEllipsoidDistance(
        dx * u.x + dy * u.y + dz * u.z,
        dx * v.x + dy * v.y + dz * v.z,
        dx * w.x + dy * w.y + dz * w.z,
        radiusU,
        radiusV,
        radiusW,
      );
    },
  };
}

/** An upright ellipsoid whose lower half has the vertical radius `lowerRadius`. */
export function createOvoid({ center, radii, lowerRadius }) {
  const upperHalf = createEllipsoid({ center, radii });
  const lowerHalf = createEllipsoid({ center, radii: [radii[0], lowerRadius, radii[2]] });
  const bounds = upperHalf.bounds.clone();
  bounds.min.y = lowerHalf.bounds.min.y;
  return {
    bounds,
    getDistance: (x, y, z) => (y > center[1] ? upperHalf : lowerHalf).getDistance(x, y, z),
  };
}

/** The convex hull of two spheres, each `[x, y, z, radius]`. */
export function createRoundCone(start, end) {
  const [startX, startY, startZ, startRadius] = start;
  const axis = toVector(end).sub(toVector(start));
  const length = axis.length();
  const { x: axisX, y: axisY, z: axisZ } = axis.normalize();
  const radiusSlope = (end[3] - startRadius) / length;
  const taper = radiusSlope / Math.sqrt(Math.max(1 - radiusSlope ** 2, Number.EPSILON));
  return {
    bounds: getSphereBounds(start, startRadius).union(getSphereBounds(end, end[3])),
    getDistance(x, y, z) {
      const dx = x - startX;
      const dy = y - startY;
      const dz = z - startZ;
      const axial = dx * axisX + dy * axisY + dz * axisZ;
      const radial = Math.sqrt(Math.max(dx * dx + dy * dy + dz * dz - axial * axial, 0));
      const nearest = Math.min(Math.max(axial + radial * taper, 0), length);
      return getLength(axial - nearest, radial, 0) - startRadius - radiusSlope * nearest;
    },
  };
}

/** Everything behind the plane through `point` whose outward direction is `normal`. */
export function createHalfSpace({ point, normal }) {
  const unitNormal = toVector(normal).normalize();
  const offset = unitNormal.dot(toVector(point));
  return {
    bounds: getSphereBounds(point, Infinity),
    getDistance: (x, y, z) => x * unitNormal.x + y * unitNormal.y + z * unitNormal.z - offset,
  };
}
