/** Ordered landmark names of the lines that are shaded into the skin. */
export const SKIN_OUTLINES = {
  hairline: [
    'anteriorHairline',
    'frontalHairline',
    'foreheadHairlineCorner',
    'templeHairline',
    'templeHairlineInferiorEnd',
    'templeHairlinePosteriorBorder',
    'temporalHairline',
    'postauricularHairline',
    'mastoidHairline',
    'napeHairlineCorner',
    'posteriorHairline',
  ],
  eyebrow: ['eyebrowMedialEnd', 'eyebrow', 'eyebrowArch', 'eyebrowLateralEnd'],
  wristCrease: ['flexorCarpiUlnarisTendon', 'palmarWristCrease', 'wristCreaseRadialEnd'],
  cubitalCrease: ['cubitalCreaseMedialEnd', 'cubitalCrease', 'cubitalCreaseLateralEnd'],
  poplitealCrease: [
    'poplitealCreaseMedialEnd',
    'semitendinosusTendon',
    'poplitealCrease',
    'bicepsFemorisTendon',
  ],
};
