/** The adult male figure: MakeHuman morph target weights, stature and pose. */
export const STATURE_METRES = 1.72;

export const TARGET_WEIGHTS = {
  'macrodetails/asian-male-young': 0.7,
  'macrodetails/caucasian-male-young': 0.3,
  'macrodetails/universal-male-young-maxmuscle-averageweight': 0.65,
  'macrodetails/universal-male-young-maxmuscle-minweight': 0.35,
  'macrodetails/proportions/male-young-maxmuscle-averageweight-idealproportions': 0.5,
  'armslegs/l-hand-scale-decr': 0.2,
  'armslegs/r-hand-scale-decr': 0.2,
  'armslegs/l-lowerarm-muscle-incr': 0.4,
  'armslegs/r-lowerarm-muscle-incr': 0.4,
  'armslegs/l-upperarm-muscle-incr': 0.25,
  'armslegs/r-upperarm-muscle-incr': 0.25,
  'armslegs/l-lowerleg-muscle-incr': 0.25,
  'armslegs/r-lowerleg-muscle-incr': 0.25,
  'breast/breast-trans-vert-up': 1,
  'breast/nipple-point-out': 0.2,
  'measure/measure-wrist-increase': 0.5,
  'mouth/mouth-angles-up': 0.3,
  'pelvis/pelvis-tone-incr': 0.5,
  'stomach/stomach-navel-in': 0.2,
  'stomach/stomach-pregnant-decr': 0.4,
  'stomach/stomach-tone-incr': 0.6,
  'torso/torso-scale-depth-incr': 0.25,
};

/**
 * The anatomical position, for the left side. Angles are in degrees. `abduction` is measured from
 * the downward vertical, and `forward` is the z component of the bone direction before normalizing.
 */
export const POSE = {
  shoulderDepression: 4,
  upperArm: { abduction: 25, forward: 0 },
  humerusInternalRotation: 14,
  forearm: { abduction: 29, forward: 0.1 },
  hand: { abduction: 28, forward: 0.05 },
  fingers: [
    { abduction: 61, forwardBySegment: [0.5, 0.25, 0.15] },
    { abduction: 35, forwardBySegment: [0.04, 0.08, 0.12] },
    { abduction: 28, forwardBySegment: [0.04, 0.08, 0.12] },
    { abduction: 22, forwardBySegment: [0.04, 0.08, 0.12] },
    { abduction: 14, forwardBySegment: [0.04, 0.08, 0.12] },
  ],
  legAbduction: 1.5,
  footExternalRotation: 5,
};
