import { ARM_LANDMARKS } from './arm.js';
import { MIDLINE_BONE_LANDMARKS } from './boneLevels.js';
import { FOOT_LANDMARKS } from './foot.js';
import { HAND_LANDMARKS } from './hand.js';
import { HEAD_LANDMARKS } from './head.js';
import { LEG_LANDMARKS } from './leg.js';
import { NECK_LANDMARKS } from './neck.js';
import { TRUNK_LANDMARKS } from './trunk.js';

/**
 * Left-side and midline landmarks by name. Each is a `vertexIndex` of the full-detail mesh, or a
 * `heightMm` on the midline of one `aspect`. `en` and `zh` label it in a measurement guide.
 */
export const LANDMARKS = {
  ...HEAD_LANDMARKS,
  ...NECK_LANDMARKS,
  ...TRUNK_LANDMARKS,
  ...MIDLINE_BONE_LANDMARKS,
  ...ARM_LANDMARKS,
  ...HAND_LANDMARKS,
  ...LEG_LANDMARKS,
  ...FOOT_LANDMARKS,
};
