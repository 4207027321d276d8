import { BL_POINTS } from './BL.js';
import { CV_POINTS } from './CV.js';
import { GB_POINTS } from './GB.js';
import { GV_POINTS } from './GV.js';
import { HT_POINTS } from './HT.js';
import { KI_POINTS } from './KI.js';
import { LI_POINTS } from './LI.js';
import { LR_POINTS } from './LR.js';
import { LU_POINTS } from './LU.js';
import { PC_POINTS } from './PC.js';
import { SI_POINTS } from './SI.js';
import { SP_POINTS } from './SP.js';
import { ST_POINTS } from './ST.js';
import { TE_POINTS } from './TE.js';

/** Source records by meridian id, each list in the direction of flow. */
export const POINTS_BY_MERIDIAN_ID = {
  LU: LU_POINTS,
  LI: LI_POINTS,
  ST: ST_POINTS,
  SP: SP_POINTS,
  HT: HT_POINTS,
  SI: SI_POINTS,
  BL: BL_POINTS,
  KI: KI_POINTS,
  PC: PC_POINTS,
  TE: TE_POINTS,
  GB: GB_POINTS,
  LR: LR_POINTS,
  GV: GV_POINTS,
  CV: CV_POINTS,
};

/** The 361 WHO points and GV24+. A field that a source record omits has its empty value. */
export const ACUPOINTS = Object.entries(POINTS_BY_MERIDIAN_ID).flatMap(([meridianId, points]) =>
  points.map((point) => ({
    meridianId,
    otherCodes: [],
    traditionalVariants: [],
    pinyinVariants: [],
    aliases: [],
    categories: [],
    fiveElement: null,
    intersectingMeridianIds: [],
    ...point,
  })),
);
