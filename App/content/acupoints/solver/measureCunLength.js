import { CUN_SCALES } from '../cunScales.js';
import { getEntry } from './getEntry.js';
import { createLimb } from './limb.js';
import { createScalp } from './scalp.js';
import { METRES_PER_MM } from './skin.js';
import { createCurveThrough } from './skinCurve.js';

const SPAN_MEASURES = {
  height: (start, end) => end.position.y - start.position.y,
  width: (start, end) => end.position.x - start.position.x,
  skin: (start, end, context) => createCurveThrough(context.skin, [start, end]).length,
  scalpMidline(start, end, context) {
    const scalp = createScalp(context);
    return scalp.getDistance(end) - scalp.getDistance(start);
  },
};

/** Returns the length in metres of one cun of scale `scaleName`. */
export function measureCunLength(scaleName, context) {
  const scale = getEntry(CUN_SCALES, scaleName, 'cun scale');
  if (scale.cunMm) return scale.cunMm * METRES_PER_MM;

  const [start, end] = [scale.from, scale.to].map(context.resolve);
  if (scale.limb) {
    const { getLevel } = createLimb(context.joints, scale.limb);
    return (getLevel(end.position) - getLevel(start.position)) / scale.cun;
  }
  return SPAN_MEASURES[scale.measure](start, end, context) / scale.cun;
}
