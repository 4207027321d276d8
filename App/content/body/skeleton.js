import { Quaternion, Vector3 } from 'three';
import { computeCentroid } from './vectors.js';

/** Returns `{ [boneName]: { parentName, head, tail } }`. A joint is the centroid of its vertices. */
export function createSkeleton(rig, positions) {
  function locateJoint(jointName) {
    return computeCentroid(rig.joints[jointName].map((vertexIndex) => positions[vertexIndex]));
  }
  return Object.fromEntries(
    Object.entries(rig.bones).map(([boneName, { parent, head, tail }]) => [
      boneName,
      { parentName: parent, head: locateJoint(head), tail: locateJoint(tail) },
    ]),
  );
}

function transformPoint({ restHead, posedHead, rotation }, point) {
  return point.clone().sub(restHead).applyQuaternion(rotation).add(posedHead);
}

/**
 * Returns `{ [boneName]: { restHead, posedHead, rotation } }`. `rotations` are world-space
 * quaternions by bone name; a bone without one inherits its parent's.
 */
export function computeBoneTransforms(skeleton, rotations) {
  const transforms = {};
  function resolveTransform(boneName) {
    if (transforms[boneName]) return transforms[boneName];
    const { parentName, head } = skeleton[boneName];
    const parent = parentName ? resolveTransform(parentName) : null;
    transforms[boneName] = {
      restHead: head,
      posedHead: parent ? transformPoint(parent, head) : head,
      rotation: rotations[boneName] ?? parent?.rotation ?? new Quaternion(),
    };
    return transforms[boneName];
  }
  Object.keys(skeleton).forEach(resolveTransform);
  return transforms;
}

/** Linear blend skinning. A vertex without influences keeps its position. */
export function applySkinning(positions, influences, transforms) {
  return positions.map((position, vertexIndex) => {
    const weightedSum = new Vector3();
    let totalWeight = 0;
    for (const { boneName, weight } of influences[vertexIndex]) {
      weightedSum.addScaledVector(transformPoint(transforms[boneName], position), weight);
      totalWeight += weight;
    }
    return totalWeight > 0 ? weightedSum.divideScalar(totalWeight) : position.clone();
  });
}
