/**
 * The axis of each limb segment, between two joints of the rig. Levels are perpendicular to the
 * axis, or horizontal where `hasHorizontalLevels` is set.
 */
export const LIMBS = {
  upperArm: { distalJoint: 'lowerarm01.L', proximalJoint: 'upperarm01.L' },
  forearm: { distalJoint: 'wrist.L', proximalJoint: 'lowerarm01.L' },
  thigh: { distalJoint: 'lowerleg01.L', proximalJoint: 'upperleg02.L', hasHorizontalLevels: true },
  lowerLeg: { distalJoint: 'foot.L', proximalJoint: 'lowerleg01.L', hasHorizontalLevels: true },
};

/**
 * Lines along the limbs. Each runs `through` points or landmarks, listed distal to proximal, and
 * continues parallel to the axis beyond them. Distances on it use the cun of `scale`. A ruler runs
 * to the end of that scale, or for `rulerLengthCun` where the line leaves the limb sooner.
 */
export const LIMB_LINES = {
  bicepsMidline: { scale: 'upperArm', through: ['bicepsTendon', 'bicepsBelly'] },
  bicepsLateralBorder: { scale: 'upperArm', through: ['LU5', 'bicepsLateralBorder'] },
  upperArmLateral: { scale: 'upperArm', through: ['LI11', 'LI15'] },
  upperArmMedial: { scale: 'upperArm', through: ['HT3', 'HT1'], rulerLengthCun: 8 },
  upperArmPosterior: {
    scale: 'upperArmPosterior',
    through: ['olecranon', 'olecranonFossa', 'acromialAngle'],
  },

  forearmPalmarRadial: { scale: 'forearm', through: ['LU9', 'LU5'] },
  forearmPalmarMidline: { scale: 'forearm', through: ['PC7', 'PC3'] },
  forearmPalmarUlnar: { scale: 'forearm', through: ['HT7', 'HT3'] },
  forearmRadialBorder: { scale: 'forearm', through: ['abductorPollicisLongusGroove'] },
  forearmDorsalRadial: { scale: 'forearm', through: ['LI5', 'LI11'] },
  forearmDorsalMidline: {
    scale: 'forearm',
    through: ['TE4', 'distalInterosseousSpace', 'proximalInterosseousSpace', 'olecranon'],
  },
  forearmUlnarBorder: { scale: 'forearm', through: ['SI5', 'SI8'] },
  ulnaRadialBorder: { scale: 'forearm', through: ['ulnaRadialBorder'] },
  ulnarHeadRadialBorder: { scale: 'forearm', through: ['ulnarHeadRadialBorder'] },

  thighAnterolateral: {
    scale: 'thighAnterior',
    through: ['patellaBaseLateralEnd', 'anteriorSuperiorIliacSpine'],
  },
  thighAnteromedial: {
    scale: 'thighAnterior',
    through: ['patellaBaseMedialEnd', 'adductorCanal', 'SP12'],
  },
  vastusMedialis: {
    scale: 'thighAnterior',
    through: ['patellaBaseMedialEnd', 'vastusMedialis', 'adductorCanal', 'SP12'],
  },
  thighMedial: { scale: 'thighAnterior', through: ['LR8', 'gracilisAnteriorBorder', 'LR10'] },
  thighLateral: {
    scale: 'thighLateral',
    through: ['GB33', 'iliotibialBandPosteriorBorder', 'greaterTrochanter'],
  },
  thighPosterior: { scale: 'thighPosterior', through: ['BL40', 'BL36'] },
  bicepsFemorisMedialBorder: { scale: 'thighPosterior', through: ['BL39', 'BL36'] },

  tibialisAnterior: {
    scale: 'lowerLegLateral',
    through: ['ST41', 'tibialisAnteriorLowerBelly', 'tibialisAnteriorUpperBelly', 'ST35'],
  },
  tibialisAnteriorLateralBorder: {
    scale: 'lowerLegLateral',
    through: ['tibialisAnteriorLateralBorder'],
  },
  fibulaAnteriorBorder: {
    scale: 'lowerLegLateral',
    through: ['fibulaLowerAnteriorBorder', 'fibulaUpperAnteriorBorder', 'GB34'],
  },
  fibulaPosteriorBorder: {
    scale: 'lowerLegLateral',
    through: ['lateralMalleolus', 'fibulaPosteriorBorder'],
  },
  calfLateral: {
    scale: 'lowerLegLateral',
    through: ['BL60', 'calcanealTendonLateralBorder', 'gastrocnemiusLateralHead'],
  },
  calfMidline: { scale: 'lowerLegLateral', through: ['calcanealTendon', 'BL57', 'BL40'] },
  calfMedial: { scale: 'lowerLegMedial', through: ['KI3', 'KI10'] },
  calcanealTendonMedialBorder: {
    scale: 'lowerLegMedial',
    through: ['KI3', 'calcanealTendonMedialBorder', 'KI10'],
  },
  tibiaMedialBorder: {
    scale: 'lowerLegMedial',
    through: [
      'medialMalleolus',
      'tibiaLowerMedialBorder',
      'tibiaMiddleMedialBorder',
      'tibiaUpperMedialBorder',
      'SP9',
    ],
  },
  tibiaMedialSurface: {
    scale: 'lowerLegMedial',
    through: ['medialMalleolus', 'tibiaLowerMedialSurface', 'tibiaUpperMedialSurface'],
  },
};
