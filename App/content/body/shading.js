import { DoubleSide, Quaternion, Ray, Vector3 } from 'three';

const RAY_COUNT = 64;
const MAX_RAY_METRES = 0.18;
const RAY_OFFSET_METRES = 1e-4;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const Z_AXIS = new Vector3(0, 0, 1);

/** A cosine-weighted Fibonacci spiral over the +z hemisphere. */
const RAY_DIRECTIONS = Array.from({ length: RAY_COUNT }, (_, rayIndex) => {
  const radius = Math.sqrt((rayIndex + 0.5) / RAY_COUNT);
  const angle = rayIndex * GOLDEN_ANGLE;
  const height = Math.sqrt(1 - radius ** 2);
  return new Vector3(radius * Math.cos(angle), radius * Math.sin(angle), height);
});

/**
 * Casts rays over the hemisphere of `normal` against `bvh`. Returns `ambientOcclusion` (1 is open,
 * and near hits count most) and `escapeRatio`, the share of rays that hit neither it nor `eyeball`.
 */
export function sampleHemisphere({ position, normal }, { bvh, eyeball }) {
  const rotation = new Quaternion().setFromUnitVectors(Z_AXIS, normal);
  const ray = new Ray(position.clone().addScaledVector(normal, RAY_OFFSET_METRES));
  let occlusionSum = 0;
  let escapeCount = 0;
  for (const direction of RAY_DIRECTIONS) {
    ray.direction.copy(direction).applyQuaternion(rotation);
    const hit = bvh.raycastFirst(ray, DoubleSide, 0, MAX_RAY_METRES);
    if (hit) occlusionSum += 1 - (hit.distance / MAX_RAY_METRES) ** 2;
    else if (!ray.intersectsSphere(eyeball)) escapeCount++;
  }
  return { ambientOcclusion: 1 - occlusionSum / RAY_COUNT, escapeRatio: escapeCount / RAY_COUNT };
}

/** Returns the mean curvature at each vertex in 1/m. Positive values are concave. */
export function computeCurvatures(positions, normals, adjacency) {
  const edge = new Vector3();
  return positions.map((position, vertexIndex) => {
    let slopeSum = 0;
    let lengthSum = 0;
    for (const neighbor of adjacency[vertexIndex]) {
      edge.subVectors(positions[neighbor], position);
      slopeSum += edge.dot(normals[vertexIndex]) / edge.length();
      lengthSum += edge.length();
    }
    return (2 * slopeSum) / lengthSum;
  });
}
