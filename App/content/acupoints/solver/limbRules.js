import { Vector3 } from 'three';
import { CUN_SCALES } from '../cunScales.js';
import { LIMB_LINES } from '../limbLines.js';
import { getSignedOffsetCun } from './directions.js';
import { getEntry } from './getEntry.js';
import { createFractionRulers, createRuler } from './guide.js';
import { interpolate } from './interpolate.js';
import { createLimb } from './limb.js';

function createLine(context, lineName) {
  const { scale, through, rulerLengthCun } = getEntry(LIMB_LINES, lineName, 'line');
  const limb = createLimb(context.joints, CUN_SCALES[scale].limb);
  const getLevel = (reference) => limb.getLevel(context.resolve(reference).position);
  const levels = through.map(getLevel);
  const radii = through.map((reference, index) =>
    context.resolve(reference).position.clone().sub(limb.getAxisPosition(levels[index])),
  );

  function getPointAtLevel(level) {
    const components = ['x', 'y', 'z'].map((axis) =>
      interpolate(
        levels,
        radii.map((radius) => radius[axis]),
        level,
      ),
    );
    return context.skin.castOutward(limb.getAxisPosition(level), new Vector3(...components));
  }

  return { scale, rulerLengthCun, getLevel, getPointAtLevel };
}

/** On limb `line`, `offsetCun` above or below the level of `origin`, or level with it. */
export function solveSegment(rule, context) {
  const line = createLine(context, rule.line);
  const originLevel = line.getLevel(rule.origin);
  const marks = [context.markReference(rule.origin)];
  const sign = Math.sign(getSignedOffsetCun(rule));
  if (sign === 0) return { point: line.getPointAtLevel(originLevel), marks };

  const levelPerCun = sign * context.getCunLength(line.scale);
  const getPointAtCun = (cun) => line.getPointAtLevel(originLevel + cun * levelPerCun);
  const { from, to } = CUN_SCALES[line.scale];
  const scaleEndCun = Math.round((line.getLevel(sign > 0 ? to : from) - originLevel) / levelPerCun);
  return {
    point: getPointAtCun(rule.offsetCun),
    rulers: [createRuler(getPointAtCun, rule.offsetCun, line.rulerLengthCun ?? scaleEndCun)],
    marks,
  };
}

/** On limb `line`, at `fraction` of the way from the level of `from` to the level of `to`. */
export function solveSegmentFraction({ line: lineName, from, to, fraction }, context) {
  const line = createLine(context, lineName);
  const levels = [from, to].map(line.getLevel);
  const getPointAtFraction = (value) => line.getPointAtLevel(interpolate([0, 1], levels, value));
  return {
    point: getPointAtFraction(fraction),
    rulers: createFractionRulers(getPointAtFraction, fraction),
    marks: [from, to].map(context.markReference),
  };
}
