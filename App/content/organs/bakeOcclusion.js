import { MathUtils, Quaternion, Vector3 } from 'three';
import { SOLID_ORGAN_IDS } from '../../src/domain/anatomy/organs.js';
import { getBoundsDistance, MAX_DISTANCE, uniteShapes } from './fields/operations.js';

const SAMPLE_DISTANCES = [2.5, 6, 13];
const DIRECTION_COUNT = 7;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const UP = new Vector3(0, 0, 1);

/** Offsets on a cosine-weighted spiral round +z. */
const SAMPLE_OFFSETS = SAMPLE_DISTANCES.flatMap((distance, distanceIndex) =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const sine = Math.sqrt((index + 0.5) / DIRECTION_COUNT) * 0.9;
    const angle = (index + distanceIndex * DIRECTION_COUNT) * GOLDEN_ANGLE;
    return new Vector3(
      sine * Math.cos(angle),
      sine * Math.sin(angle),
      Math.sqrt(1 - sine ** 2),
    ).multiplyScalar(distance);
  }),
);

/** Over a flat surface, each sample is as far from the shape as it is high. Less is occlusion. */
function getOcclusion(shape, samples) {
  let occlusionSum = 0;
  samples.forEach(({ x, y, z }, index) => {
    occlusionSum +=
      1 - MathUtils.clamp(shape.getDistance(x, y, z) / (SAMPLE_OFFSETS[index].z * 0.8), 0, 1);
  });
  return occlusionSum / samples.length;
}

/**
 * Returns `getVertexOcclusion(vertex, organId)`: the occlusion by the vertex's own organ, and by
 * the two neighbours that shade it most, so that a contact shadow can be hidden with its organ.
 */
export function createOcclusionBaker(parts) {
  const samples = SAMPLE_OFFSETS.map(() => new Vector3());
  const rotation = new Quaternion();

  return function getVertexOcclusion({ position, normal }, ownOrganId) {
    rotation.setFromUnitVectors(UP, normal);
    samples.forEach((sample, index) =>
      sample.copy(SAMPLE_OFFSETS[index]).applyQuaternion(rotation).add(position),
    );
    const { x, y, z } = position;
    const nearbyParts = parts.filter(
      ({ shape }) =>
        getBoundsDistance(shape.bounds, x, y, z) < MAX_DISTANCE &&
        shape.getDistance(x, y, z) < MAX_DISTANCE,
    );
    const occlusions = SOLID_ORGAN_IDS.map((organId) => {
      const shapes = nearbyParts
        .filter((part) => part.organId === organId)
        .map((part) => part.shape);
      return {
        organId,
        amount: shapes.length > 0 ? getOcclusion(uniteShapes(shapes), samples) : 0,
      };
    });
    return {
      own: occlusions.find(({ organId }) => organId === ownOrganId).amount,
      neighbours: occlusions
        .filter(({ organId }) => organId !== ownOrganId)
        .sort((a, b) => b.amount - a.amount)
        .slice(0, 2),
    };
  };
}
