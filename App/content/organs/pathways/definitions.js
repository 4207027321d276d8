/**
 * The internal pathways, after Lingshu chapter 10 for the regular meridians, and Suwen chapter 60
 * and Lingshu chapters 17 and 65 for the vessels. The texts give the order of the stations, not the
 * line between them.
 *
 * A branch lists its waypoints in the direction of flow, and is drawn once for each of `sides`.
 * A waypoint is an anchor (anchors.js), a point code, or `{ beneath: pointCode, depthMm }`.
 */
const BOTH_SIDES = ['left', 'right'];
const LEFT_SIDE = ['left'];
const RIGHT_SIDE = ['right'];
/** For a branch whose waypoints are all unpaired. */
const UNPAIRED = ['left'];

const SUPRACLAVICULAR_FOSSA = { beneath: 'ST12', depthMm: 8 };
const INNER_EAR = { beneath: 'SI19', depthMm: 24 };
const CHEEK = { beneath: 'ST3', depthMm: 10 };
const LIPS = { beneath: 'ST4', depthMm: 5 };
const GROIN = { beneath: 'ST30', depthMm: 6 };

export const PATHWAY_BRANCHES = {
  LU: [
    {
      sides: UNPAIRED,
      waypoints: ['middleBurner', 'transverseColon', 'antrum', 'cardia', 'diaphragm'],
    },
    {
      sides: BOTH_SIDES,
      waypoints: [
        'diaphragm',
        'lungBase',
        'lung',
        'lungRoot',
        'trachea',
        { beneath: 'ST13', depthMm: 20 },
        'LU1',
      ],
    },
  ],
  LI: [
    { sides: BOTH_SIDES, waypoints: ['LI16', SUPRACLAVICULAR_FOSSA, 'lung', 'lungBase', 'colon'] },
  ],
  ST: [
    { sides: BOTH_SIDES, waypoints: ['ST12', 'upperChest', 'diaphragmDome', 'stomach'] },
    { sides: UNPAIRED, waypoints: ['stomach', 'spleen'] },
    { sides: UNPAIRED, waypoints: ['stomach', 'pylorus'] },
    { sides: BOTH_SIDES, waypoints: ['pylorus', 'abdomen', 'ST30'] },
  ],
  SP: [
    { sides: BOTH_SIDES, waypoints: ['SP13', 'abdomen', 'transverseColon'] },
    { sides: UNPAIRED, waypoints: ['transverseColon', 'spleen', 'stomach', 'cardia', 'diaphragm'] },
    {
      sides: BOTH_SIDES,
      waypoints: ['diaphragm', 'besideOesophagus', 'besideTrachea', 'throat', 'tongueRoot'],
    },
    { sides: LEFT_SIDE, waypoints: ['stomach', 'diaphragmDome', 'heart'] },
  ],
  HT: [
    { sides: UNPAIRED, waypoints: ['heart', 'heartSystem'] },
    { sides: UNPAIRED, waypoints: ['heartSystem', 'diaphragm', 'smallIntestine'] },
    {
      sides: BOTH_SIDES,
      waypoints: ['heartSystem', 'besideTrachea', 'throat', 'nasopharynx', 'eyeSystem'],
    },
    { sides: BOTH_SIDES, waypoints: ['heartSystem', 'lungRoot', 'lung', 'HT1'] },
  ],
  SI: [
    { sides: BOTH_SIDES, waypoints: ['SI15', SUPRACLAVICULAR_FOSSA, 'upperChest', 'heart'] },
    { sides: UNPAIRED, waypoints: ['heart', 'diaphragm', 'cardia', 'stomach', 'smallIntestine'] },
  ],
  BL: [
    { sides: BOTH_SIDES, waypoints: ['BL7', 'brain', 'BL10'] },
    { sides: BOTH_SIDES, waypoints: ['BL23', 'kidney', 'ureter', 'bladder'] },
  ],
  KI: [
    { sides: UNPAIRED, waypoints: ['GV1', 'sacrum', 'lumbarSpine'] },
    { sides: BOTH_SIDES, waypoints: ['lumbarSpine', 'kidney', 'ureter', 'bladder', 'KI11'] },
    { sides: RIGHT_SIDE, waypoints: ['kidney', 'liver', 'lungBase', 'lung'] },
    { sides: LEFT_SIDE, waypoints: ['kidney', 'lungBase', 'lung'] },
    { sides: BOTH_SIDES, waypoints: ['lung', 'lungRoot', 'besideTrachea', 'throat', 'tongueRoot'] },
    { sides: LEFT_SIDE, waypoints: ['lung', 'heart', 'upperBurner'] },
  ],
  PC: [
    {
      sides: UNPAIRED,
      waypoints: ['upperBurner', 'pericardium', 'diaphragm', 'middleBurner', 'lowerBurner'],
    },
    { sides: BOTH_SIDES, waypoints: ['upperBurner', 'chestWall', 'PC1'] },
  ],
  TE: [
    { sides: BOTH_SIDES, waypoints: ['TE15', SUPRACLAVICULAR_FOSSA, 'upperChest', 'upperBurner'] },
    {
      sides: UNPAIRED,
      waypoints: ['upperBurner', 'pericardium', 'diaphragm', 'middleBurner', 'lowerBurner'],
    },
    {
      sides: BOTH_SIDES,
      waypoints: ['upperBurner', 'besideTrachea', SUPRACLAVICULAR_FOSSA, 'TE16'],
    },
    { sides: BOTH_SIDES, waypoints: ['TE17', INNER_EAR, 'TE21'] },
  ],
  GB: [
    { sides: BOTH_SIDES, waypoints: ['GB20', INNER_EAR, 'GB2'] },
    {
      sides: BOTH_SIDES,
      waypoints: ['GB21', SUPRACLAVICULAR_FOSSA, 'upperChest', 'diaphragmDome', 'liver'],
    },
    { sides: RIGHT_SIDE, waypoints: ['liver', 'gallbladder', 'flank', GROIN, 'GB30'] },
    { sides: LEFT_SIDE, waypoints: ['diaphragmDome', 'flank', GROIN, 'GB30'] },
  ],
  LR: [
    { sides: BOTH_SIDES, waypoints: ['LR12', 'lowerBurner'] },
    { sides: UNPAIRED, waypoints: ['lowerBurner', 'stomach', 'liver', 'gallbladder'] },
    {
      sides: BOTH_SIDES,
      waypoints: [
        'liver',
        'diaphragmDome',
        'chestWall',
        'upperChest',
        'throat',
        'nasopharynx',
        'eyeSystem',
        { beneath: 'BL3', depthMm: 12 },
        'GV20',
      ],
    },
    { sides: BOTH_SIDES, waypoints: ['eyeSystem', CHEEK, LIPS] },
    { sides: RIGHT_SIDE, waypoints: ['liver', 'lungBase', 'lung'] },
  ],
  GV: [
    { sides: UNPAIRED, waypoints: ['pelvicCentre', 'CV1'] },
    {
      sides: UNPAIRED,
      waypoints: [
        'GV1',
        'sacrum',
        'lumbarSpine',
        'lowerThoracicSpine',
        'upperThoracicSpine',
        'cervicalSpine',
        { beneath: 'GV16', depthMm: 25 },
        'brain',
        'GV20',
      ],
    },
    { sides: BOTH_SIDES, waypoints: ['lumbarSpine', 'kidney'] },
  ],
  CV: [
    { sides: UNPAIRED, waypoints: ['pelvicCentre', 'CV1'] },
    { sides: UNPAIRED, waypoints: ['pelvicCentre', 'lumbarSpine', 'lowerThoracicSpine'] },
  ],
  chong: [
    { sides: UNPAIRED, waypoints: ['pelvicCentre', 'CV1'] },
    {
      sides: UNPAIRED,
      waypoints: ['pelvicCentre', 'lumbarSpine', 'lowerThoracicSpine', 'upperThoracicSpine'],
    },
    { sides: BOTH_SIDES, waypoints: ['pelvicCentre', 'ST30'] },
    {
      sides: BOTH_SIDES,
      waypoints: [
        'KI21',
        'diaphragmDome',
        'upperChest',
        'throat',
        { beneath: 'ST5', depthMm: 8 },
        LIPS,
      ],
    },
  ],
  yinqiao: [
    {
      sides: BOTH_SIDES,
      waypoints: ['KI11', 'abdomen', 'diaphragmDome', 'upperChest', SUPRACLAVICULAR_FOSSA, 'ST9'],
    },
  ],
};
