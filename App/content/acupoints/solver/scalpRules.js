import { getSignedOffsetCun } from './directions.js';
import { createRuler } from './guide.js';
import { createScalp } from './scalp.js';

/**
 * `offsetCun` along the scalp from `origin`, where 'above' is towards the vertex; and `lateralCun`
 * from the midline, or in line with `verticalWith`.
 */
export function solveScalp(rule, context) {
  const { origin, offsetCun, lateralCun, verticalWith } = rule;
  const scalp = createScalp(context);
  const originDistance = scalp.getDistance(context.resolve(origin));
  const vertexSign = originDistance < scalp.length / 2 ? 1 : -1;
  const distancePerCun =
    vertexSign * Math.sign(getSignedOffsetCun(rule)) * context.getCunLength('scalp');
  const getDistance = (cun) => originDistance + cun * distancePerCun;
  const x = verticalWith ? context.resolve(verticalWith).position.x : 0;
  const getSagittalPoint = (cun) => scalp.getSagittalPoint(getDistance(cun), x);
  const sagittalRuler = createRuler(getSagittalPoint, offsetCun, Math.ceil(offsetCun));
  const marks = (verticalWith ? [origin, verticalWith] : [origin]).map(context.markReference);
  if (!lateralCun) return { point: getSagittalPoint(offsetCun), rulers: [sagittalRuler], marks };

  const transverseCurve = scalp.getTransverseCurve(getDistance(offsetCun));
  const getLateralPoint = (cun) =>
    transverseCurve.getPointAtDistance(cun * context.getCunLength('foreheadWidth'));
  return {
    point: getLateralPoint(lateralCun),
    rulers: [sagittalRuler, createRuler(getLateralPoint, lateralCun)],
    marks,
  };
}
