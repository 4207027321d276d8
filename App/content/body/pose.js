import { MathUtils, Quaternion, Vector3 } from 'three';
import { POSE } from './preset.js';
import { computeDirection } from './vectors.js';

const { degToRad } = MathUtils;
const IDENTITY = new Quaternion();
const LATERAL = new Vector3(1, 0, 0);
const UP = new Vector3(0, 1, 0);
const FORWARD = new Vector3(0, 0, 1);

function createLimbDirection({ abduction, forward }) {
  const angle = degToRad(abduction);
  return new Vector3(Math.sin(angle), -Math.cos(angle), forward).normalize();
}

/** Appends to `rotation` the shortest arc that takes `restDirection` to `targetDirection`. */
function appendSwing(rotation, restDirection, targetDirection) {
  const currentDirection = restDirection.clone().applyQuaternion(rotation);
  return new Quaternion().setFromUnitVectors(currentDirection, targetDirection).multiply(rotation);
}

function appendTwist(rotation, axis, angle) {
  return new Quaternion().setFromAxisAngle(axis, angle).multiply(rotation);
}

/** Returns the signed angle about `axis` from the rotated `restDirection` to `targetDirection`. */
function measureTwist(rotation, restDirection, targetDirection, axis) {
  const from = restDirection.clone().applyQuaternion(rotation).projectOnPlane(axis);
  const to = targetDirection.clone().projectOnPlane(axis);
  return Math.atan2(from.clone().cross(to).dot(axis), from.dot(to));
}

function getRestDirection(skeleton, fromBoneName, toBoneName) {
  return computeDirection(skeleton[fromBoneName].head, skeleton[toBoneName].head);
}

/** Twists are spread over the two bones of each segment, so that the skin does not collapse. */
function computeArmRotations(skeleton) {
  const upperArmAxis = createLimbDirection(POSE.upperArm);
  const forearmAxis = createLimbDirection(POSE.forearm);
  const handAxis = createLimbDirection(POSE.hand);
  const upperArmRest = getRestDirection(skeleton, 'upperarm01.L', 'lowerarm01.L');
  const forearmRest = getRestDirection(skeleton, 'lowerarm01.L', 'wrist.L');
  const handRest = getRestDirection(skeleton, 'wrist.L', 'finger3-1.L');
  const radialRest = getRestDirection(skeleton, 'finger5-1.L', 'finger2-1.L');

  const upperArmSwing = appendSwing(IDENTITY, upperArmRest, upperArmAxis);
  const humerusTwist =
    measureTwist(upperArmSwing, forearmRest, FORWARD, upperArmAxis) -
    degToRad(POSE.humerusInternalRotation);
  const upperArmRotation = appendTwist(upperArmSwing, upperArmAxis, humerusTwist);
  const forearmSwing = appendSwing(upperArmRotation, forearmRest, forearmAxis);
  const handSwing = appendSwing(forearmSwing, handRest, handAxis);
  const supination = measureTwist(handSwing, radialRest, LATERAL, handAxis);

  return {
    'shoulder01.L': appendTwist(IDENTITY, FORWARD, -degToRad(POSE.shoulderDepression)),
    'upperarm01.L': appendTwist(upperArmSwing, upperArmAxis, humerusTwist * 0.5),
    'upperarm02.L': upperArmRotation,
    'lowerarm01.L': appendTwist(forearmSwing, forearmAxis, supination * 0.25),
    'lowerarm02.L': appendTwist(forearmSwing, forearmAxis, supination * 0.75),
    'wrist.L': appendTwist(handSwing, handAxis, supination),
  };
}

function computeFingerRotations(skeleton, wristRotation) {
  const rotations = {};
  POSE.fingers.forEach(({ abduction, forwardBySegment }, fingerIndex) => {
    let rotation = wristRotation;
    forwardBySegment.forEach((forward, segmentIndex) => {
      const boneName = `finger${fingerIndex + 1}-${segmentIndex + 1}.L`;
      const restDirection = computeDirection(skeleton[boneName].head, skeleton[boneName].tail);
      rotation = appendSwing(rotation, restDirection, createLimbDirection({ abduction, forward }));
      rotations[boneName] = rotation;
    });
  });
  return rotations;
}

function computeLegRotations(skeleton) {
  const legRest = getRestDirection(skeleton, 'upperleg01.L', 'foot.L');
  const legAxis = createLimbDirection({ abduction: POSE.legAbduction, forward: legRest.z });
  return {
    'upperleg01.L': appendSwing(IDENTITY, legRest, legAxis),
    'foot.L': appendTwist(IDENTITY, UP, degToRad(POSE.footExternalRotation)),
  };
}

/** Returns the world-space rotations, by bone name, from the rest pose to the anatomical position. */
export function computePoseRotations(skeleton) {
  const armRotations = computeArmRotations(skeleton);
  const leftRotations = {
    ...armRotations,
    ...computeFingerRotations(skeleton, armRotations['wrist.L']),
    ...computeLegRotations(skeleton),
  };
  const rightEntries = Object.entries(leftRotations).map(([boneName, { x, y, z, w }]) => [
    boneName.replace('.L', '.R'),
    new Quaternion(x, -y, -z, w),
  ]);
  return { ...leftRotations, ...Object.fromEntries(rightEntries) };
}
