import { Vector3 } from 'three';
import { createRuler } from './guide.js';

const WIDTH_SCALES = { anterior: 'chestWidth', posterior: 'backWidth' };

/** Returns the skin point on the 'anterior' or 'posterior' `aspect` at coordinates `x` and `y`. */
export function getTrunkPoint({ skin, getDirection }, aspect, x, y) {
  return skin.projectAlong(new Vector3(x, y, 0), getDirection(aspect));
}

/**
 * Returns the point `lateralCun` from the midline at height `getHeight(lateralCun)`, and its ruler.
 * Without `lateralCun` the point is on the midline.
 */
export function measureFromMidline(context, aspect, lateralCun, getHeight) {
  const cunLength = context.getCunLength(WIDTH_SCALES[aspect]);
  const getPointAtCun = (cun) => getTrunkPoint(context, aspect, cun * cunLength, getHeight(cun));
  if (!lateralCun) return { point: getPointAtCun(0), rulers: [] };
  return { point: getPointAtCun(lateralCun), rulers: [createRuler(getPointAtCun, lateralCun)] };
}
