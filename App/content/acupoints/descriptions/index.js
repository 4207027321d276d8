import { BL_DESCRIPTIONS } from './BL.js';
import { CV_DESCRIPTIONS } from './CV.js';
import { GB_DESCRIPTIONS } from './GB.js';
import { GV_DESCRIPTIONS } from './GV.js';
import { HT_DESCRIPTIONS } from './HT.js';
import { KI_DESCRIPTIONS } from './KI.js';
import { LI_DESCRIPTIONS } from './LI.js';
import { LR_DESCRIPTIONS } from './LR.js';
import { LU_DESCRIPTIONS } from './LU.js';
import { PC_DESCRIPTIONS } from './PC.js';
import { SI_DESCRIPTIONS } from './SI.js';
import { SP_DESCRIPTIONS } from './SP.js';
import { ST_DESCRIPTIONS } from './ST.js';
import { TE_DESCRIPTIONS } from './TE.js';

/**
 * English name, location, note and cautions by point code. Each caution is a key under `caution` in
 * the pointDetail locale files. The texts are model-labelled; see docs/point-texts.md.
 */
export const POINT_DESCRIPTIONS = {
  ...LU_DESCRIPTIONS,
  ...LI_DESCRIPTIONS,
  ...ST_DESCRIPTIONS,
  ...SP_DESCRIPTIONS,
  ...HT_DESCRIPTIONS,
  ...SI_DESCRIPTIONS,
  ...BL_DESCRIPTIONS,
  ...KI_DESCRIPTIONS,
  ...PC_DESCRIPTIONS,
  ...TE_DESCRIPTIONS,
  ...GB_DESCRIPTIONS,
  ...LR_DESCRIPTIONS,
  ...GV_DESCRIPTIONS,
  ...CV_DESCRIPTIONS,
};
