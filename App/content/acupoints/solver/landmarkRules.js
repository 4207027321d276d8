import { getEntry } from './getEntry.js';
import { createFractionRulers, createRuler } from './guide.js';
import { METRES_PER_MM } from './skin.js';
import { createCurveFrom, createCurveThrough } from './skinCurve.js';

const NAIL_CORNER_SUFFIXES = {
  radial: 'RadialCorner',
  ulnar: 'UlnarCorner',
  medial: 'MedialCorner',
  lateral: 'LateralCorner',
};

/** Returns the point `cun` along the skin from `start` towards `heading`, and its ruler. */
export function measureAlongSkin(context, { start, heading, projection, cun, scale }) {
  const cunLength = context.getCunLength(scale);
  const displacement = heading.clone().setLength(cun * cunLength);
  const curve = createCurveFrom(context.skin, start, displacement, projection);
  const getPointAtCun = (value) => curve.getPointAtDistance(value * cunLength);
  return { point: getPointAtCun(cun), rulers: [createRuler(getPointAtCun, cun)] };
}

/** On `landmark`. */
export function solveLandmark({ landmark }, context) {
  return { point: context.resolve(landmark), marks: [context.markReference(landmark)] };
}

/** Beside `landmark` on `aspect`, where the standard gives a direction and no distance. */
export function solveAdjacent({ landmark, aspect, offsetMm }, context) {
  const position = context.resolve(landmark).position.clone();
  for (const [direction, distanceMm] of Object.entries(offsetMm)) {
    position.addScaledVector(context.getDirection(direction), distanceMm * METRES_PER_MM);
  }
  return {
    point: context.skin.projectAlong(position, context.getDirection(aspect)),
    marks: [context.markReference(landmark)],
  };
}

/** At `fraction` of the skin curve between `from` and `to`, which `via` bends. */
export function solveBetween({ from, via, to, fraction, aspect }, context) {
  const skinPoints = (via ? [from, via, to] : [from, to]).map(context.resolve);
  const curve = createCurveThrough(
    context.skin,
    skinPoints,
    aspect && context.getDirection(aspect),
  );
  const getPointAtFraction = (value) => curve.getPointAtDistance(value * curve.length);
  return {
    point: getPointAtFraction(fraction),
    rulers: createFractionRulers(getPointAtFraction, fraction),
    marks: [from, to].map(context.markReference),
  };
}

/** On `aspect`, where the vertical through `verticalWith` meets the level of `levelWith`. */
export function solveIntersection({ verticalWith, levelWith, aspect }, context) {
  const position = context.resolve(verticalWith).position.clone();
  position.y = context.resolve(levelWith).position.y;
  return {
    point: context.skin.projectAlong(position, context.getDirection(aspect)),
    marks: [verticalWith, levelWith].map(context.markReference),
  };
}

/** On `aspect`, `offsetCun` of `scale` along the skin from `origin` in `direction`. */
export function solveOffset({ origin, direction, offsetCun, scale, aspect }, context) {
  const measurement = measureAlongSkin(context, {
    start: context.resolve(origin).position,
    heading: context.getDirection(direction),
    projection: context.getDirection(aspect),
    cun: offsetCun,
    scale,
  });
  return { ...measurement, marks: [context.markReference(origin)] };
}

/** `offsetCun` (finger cun) diagonally outside the corner of the nail root on `side` of `digit`. */
export function solveNail({ digit, side, offsetCun }, context) {
  const cornerName = `${digit}Nail${getEntry(NAIL_CORNER_SUFFIXES, side, 'nail side')}`;
  const nail = context.resolve(`${digit}Nail`);
  const corner = context.resolve(cornerName);
  const projection = nail.normal.clone().add(corner.normal).normalize();
  const measurement = measureAlongSkin(context, {
    start: corner.position,
    heading: corner.position.clone().sub(nail.position).projectOnPlane(projection),
    projection,
    cun: offsetCun,
    scale: 'finger',
  });
  return { ...measurement, marks: [context.markReference(cornerName)] };
}
