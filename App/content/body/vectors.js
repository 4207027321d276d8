import { Vector3 } from 'three';

export function computeCentroid(points) {
  const sum = new Vector3();
  for (const point of points) sum.add(point);
  return sum.divideScalar(points.length);
}

export function computeDirection(from, to) {
  return to.clone().sub(from).normalize();
}

/** Returns the reflection of `vector` in the median plane. */
export function mirrorVector(vector) {
  return new Vector3(-vector.x, vector.y, vector.z);
}

/** Returns `[x, y, z]` rounded to 5 decimals (0.01 mm for a position), for JSON output. */
export function toRoundedArray(vector) {
  return vector.toArray().map((component) => Number(component.toFixed(5)));
}
