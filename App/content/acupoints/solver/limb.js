import { Vector3 } from 'three';
import { LIMBS } from '../limbLines.js';
import { getEntry } from './getEntry.js';

/** Returns the coordinates of limb `limbName`: a level is metres proximal to its distal joint. */
export function createLimb(joints, limbName) {
  const { distalJoint, proximalJoint, hasHorizontalLevels } = getEntry(LIMBS, limbName, 'limb');
  const origin = new Vector3(...joints[distalJoint]);
  const axis = new Vector3(...joints[proximalJoint]).sub(origin).normalize();
  const levelNormal = hasHorizontalLevels ? new Vector3(0, 1, 0) : axis;
  return {
    getLevel: (position) => position.clone().sub(origin).dot(levelNormal),
    getAxisPosition: (level) => origin.clone().addScaledVector(axis, level / axis.dot(levelNormal)),
  };
}
