import { MathUtils, Vector3 } from 'three';

// A span joins two consecutive knots. Seen along the mean of their skin normals, it is a cubic
// curve over its chord. On the body it is the line where that curve, extruded, meets the skin.

const MAX_SLOPE = 2.5;
const MAX_TANGENT_DEVIATION_RADIANS = MathUtils.degToRad(36);
const MAX_BULGE_METRES = 0.008;
/** The maximum of t(1 - t)² on [0, 1]. */
const BULGE_RATIO = 4 / 27;
const TURN_WEIGHT_BIAS_RADIANS = 0.1;
const MIDLINE_TOLERANCE_METRES = 1e-4;

export function isOnMidline({ position }) {
  return Math.abs(position.x) < MIDLINE_TOLERANCE_METRES;
}

function createFrame(start, end) {
  const chord = end.position.clone().sub(start.position);
  const forward = chord.clone().normalize();
  const left = start.normal.clone().add(end.normal).cross(forward);
  if (isOnMidline(start) && isOnMidline(end)) left.set(Math.sign(left.x), 0, 0);
  return { start, end, length: chord.length(), forward, left: left.normalize() };
}

/** Returns the direction at `knot` of a span without curvature. */
function getStraightDirection(frame, knot) {
  return new Vector3().crossVectors(frame.left, knot.normal).normalize();
}

/** Returns the direction `fraction` through a turn, limited so that neither span forms a hook. */
function divideTurn({ incoming, outgoing, turn }, fraction) {
  const maxAngle = Math.max(turn / 2, MAX_TANGENT_DEVIATION_RADIANS);
  const angle = MathUtils.clamp(turn * fraction, turn - maxAngle, maxAngle);
  return incoming.clone().applyAxisAngle(incoming.clone().cross(outgoing).normalize(), angle);
}

/**
 * Returns the tangent at each knot, or null at an end or a corner. As in Akima interpolation, a
 * tangent follows the straighter and the shorter side, so a row of points stays a straight line.
 */
function computeTangents(knots, frames) {
  const joints = knots.map((knot, knotIndex) => {
    const [before, after] = [frames[knotIndex - 1], frames[knotIndex]];
    if (!before || !after || knot.isCorner) return null;
    const incoming = getStraightDirection(before, knot);
    const outgoing = getStraightDirection(after, knot);
    return { before, after, incoming, outgoing, turn: incoming.angleTo(outgoing) };
  });

  return joints.map((joint, knotIndex) => {
    if (!joint) return null;
    const computeWeight = (frame, farJoint) =>
      1 / (frame.length * ((farJoint?.turn ?? joint.turn / 2) + TURN_WEIGHT_BIAS_RADIANS));
    const incomingWeight = computeWeight(joint.before, joints[knotIndex - 1]);
    const outgoingWeight = computeWeight(joint.after, joints[knotIndex + 1]);
    return divideTurn(joint, outgoingWeight / (incomingWeight + outgoingWeight));
  });
}

/** Returns the offset from the chord, by distance from a knot, that gives that knot `tangent`. */
function createEndOffset(frame, tangent) {
  if (!tangent) return () => 0;
  const run = Math.max(tangent.dot(frame.forward), Number.EPSILON);
  const slope = MathUtils.clamp(tangent.dot(frame.left) / run, -MAX_SLOPE, MAX_SLOPE);
  const reach = Math.min(frame.length, MAX_BULGE_METRES / (BULGE_RATIO * Math.abs(slope)));
  return (distance) => slope * distance * MathUtils.clamp(1 - distance / reach, 0, 1) ** 2;
}

/**
 * Returns `{ start, end, field }` for each pair of consecutive `knots` (`{ position, normal,
 * isCorner }`). `field(position)` is zero on the span and positive to its left.
 */
export function createSpans(knots) {
  const frames = knots.slice(1).map((end, spanIndex) => createFrame(knots[spanIndex], end));
  const tangents = computeTangents(knots, frames);
  const relativePosition = new Vector3();

  return frames.map((frame, spanIndex) => {
    const getStartOffset = createEndOffset(frame, tangents[spanIndex]);
    const getEndOffset = createEndOffset(frame, tangents[spanIndex + 1]);
    function field(position) {
      relativePosition.subVectors(position, frame.start.position);
      const distance = relativePosition.dot(frame.forward);
      const offset = getStartOffset(distance) - getEndOffset(frame.length - distance);
      return relativePosition.dot(frame.left) - offset;
    }
    return { start: frame.start, end: frame.end, field };
  });
}
