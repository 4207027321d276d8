import { CHEST_INDICATIONS } from './chest.js';
import { DIGESTION_INDICATIONS } from './digestion.js';
import { EYE_AND_EAR_INDICATIONS } from './eyesAndEars.js';
import { GENERAL_INDICATIONS } from './general.js';
import { HEAD_INDICATIONS } from './head.js';
import { LIMB_INDICATIONS } from './limbs.js';
import { MIND_INDICATIONS } from './mind.js';
import { NOSE_AND_THROAT_INDICATIONS } from './noseAndThroat.js';
import { UROGENITAL_INDICATIONS } from './urogenital.js';

/**
 * The vocabulary. `spellings` are regular expressions over simplified classical text, in which 疼
 * is written 痛, 〇 stands for a character of a point name, and `~` for further body parts and
 * qualifiers (腰~痛 also matches 腰脊强痛). `synonyms` are further search terms in either language,
 * such as everyday words and the modern diagnoses that people look for under the complaint.
 */
export const INDICATIONS = [
  ...HEAD_INDICATIONS,
  ...EYE_AND_EAR_INDICATIONS,
  ...NOSE_AND_THROAT_INDICATIONS,
  ...CHEST_INDICATIONS,
  ...DIGESTION_INDICATIONS,
  ...UROGENITAL_INDICATIONS,
  ...MIND_INDICATIONS,
  ...LIMB_INDICATIONS,
  ...GENERAL_INDICATIONS,
];
