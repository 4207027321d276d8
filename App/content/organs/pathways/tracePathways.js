import { CatmullRomCurve3, Vector3 } from 'three';
import { PATHWAY_IDS } from '../../../src/domain/anatomy/pathways.js';
import { mirrorVector } from '../../body/vectors.js';
import { toVector } from '../fields/primitives.js';
import { METRES_PER_MILLIMETRE, toBodyPosition } from '../registration.js';
import { ANCHORS } from './anchors.js';
import { PATHWAY_BRANCHES } from './definitions.js';

const SAMPLE_SPACING = 0.008;
const MIN_DEPTH = 0.001;
const RELAXATION_PASS_COUNT = 4;
const MAX_LANE_OFFSET = 0.007;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Pathways that share an anchor pass it a few millimetres apart, so that each stays visible. */
function getLaneOffset(pathwayIndex) {
  const radius = MAX_LANE_OFFSET * Math.sqrt((pathwayIndex + 0.5) / PATHWAY_IDS.length);
  return new Vector3().setFromCylindricalCoords(radius, pathwayIndex * GOLDEN_ANGLE, 0);
}

function applySide(leftPosition, side) {
  return side === 'left' ? leftPosition : mirrorVector(leftPosition);
}

function getPointPosition(pointCode, depthMm, { placements, side }) {
  const placement = placements[pointCode];
  if (!placement) {
    throw new RangeError(`waypoint must be an anchor or a point code, received ${pointCode}`);
  }
  const position = toVector(placement.position).addScaledVector(
    toVector(placement.normal),
    -depthMm * METRES_PER_MILLIMETRE,
  );
  return applySide(position, side);
}

function getAnchorPosition(anchor, context) {
  if (anchor.between) {
    const [start, end] = anchor.between.map((pointCode) => getPointPosition(pointCode, 0, context));
    return start.lerp(end, anchor.fraction);
  }
  const modelPosition = anchor.position ?? anchor[context.side];
  return modelPosition
    ? toVector(toBodyPosition(modelPosition))
    : mirrorVector(toVector(toBodyPosition(anchor.left)));
}

function getWaypointPosition(waypoint, context) {
  if (waypoint.beneath) return getPointPosition(waypoint.beneath, waypoint.depthMm, context);
  const anchor = ANCHORS[waypoint];
  return anchor
    ? getAnchorPosition(anchor, context).add(context.laneOffset)
    : getPointPosition(waypoint, 0, context);
}

/** Alternately smooths `positions` and moves those outside the skin back under it, in place. */
function relaxUnderSkin(positions, findSkin) {
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass += 1) {
    const previous = positions.map((position) => position.clone());
    positions.forEach((position, index) => {
      if (index > 0 && index < positions.length - 1) {
        position.lerp(previous[index - 1].clone().lerp(previous[index + 1], 0.5), 0.5);
      }
      const { distance, normal } = findSkin(position);
      if (distance > -MIN_DEPTH) position.addScaledVector(normal, -(distance + MIN_DEPTH));
    });
  }
}

function traceBranch(waypoints, context) {
  const curve = new CatmullRomCurve3(
    waypoints.map((waypoint) => getWaypointPosition(waypoint, context)),
  );
  const positions = curve.getSpacedPoints(Math.ceil(curve.getLength() / SAMPLE_SPACING));
  relaxUnderSkin(positions, context.findSkin);
  return positions.map((position) => position.toArray());
}

/** Returns every branch as `{ positions, styleIndex }`, where `styleIndex` indexes PATHWAY_IDS. */
export function tracePathways({ placements, findSkin }) {
  return PATHWAY_IDS.flatMap((pathwayId, styleIndex) => {
    const laneOffset = getLaneOffset(styleIndex);
    return PATHWAY_BRANCHES[pathwayId].flatMap(({ sides, waypoints }) =>
      sides.map((side) => ({
        styleIndex,
        positions: traceBranch(waypoints, { placements, findSkin, laneOffset, side }),
      })),
    );
  });
}
