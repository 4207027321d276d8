/**
 * The standard's proportional bone cun: the span `from` one landmark `to` another is `cun` long.
 * `measure` is how the span is taken: a difference in 'height' or 'width', or a length on the
 * 'skin' or the 'scalpMidline'.
 * A scale with a `limb` is measured along that limb. `cunMm` gives the length of one cun directly.
 */
export const CUN_SCALES = {
  scalp: { from: 'anteriorHairline', to: 'posteriorHairline', cun: 12, measure: 'scalpMidline' },
  forehead: { from: 'glabella', to: 'anteriorHairline', cun: 3, measure: 'skin' },
  foreheadWidth: {
    from: 'anteriorHairline',
    to: 'foreheadHairlineCorner',
    cun: 4.5,
    measure: 'skin',
  },
  occiput: { from: 'GV16', to: 'mastoidProcess', cun: 4.5, measure: 'skin' },
  sternum: { from: 'suprasternalFossa', to: 'xiphisternalJunction', cun: 9, measure: 'skin' },
  upperAbdomen: { from: 'umbilicus', to: 'xiphisternalJunction', cun: 8, measure: 'height' },
  lowerAbdomen: {
    from: 'pubicSymphysisSuperiorBorder',
    to: 'umbilicus',
    cun: 5,
    measure: 'height',
  },
  chestWidth: { from: 'xiphisternalJunction', to: 'nippleCentre', cun: 4, measure: 'width' },
  backWidth: { from: 'spinousProcessT2', to: 'scapulaMedialBorder', cun: 3, measure: 'width' },
  upperArm: { from: 'cubitalCrease', to: 'anteriorAxillaryFold', cun: 9, limb: 'upperArm' },
  upperArmPosterior: { from: 'olecranon', to: 'posteriorAxillaryFold', cun: 9, limb: 'upperArm' },
  forearm: { from: 'palmarWristCrease', to: 'cubitalCrease', cun: 12, limb: 'forearm' },
  thighAnterior: {
    from: 'patellaBase',
    to: 'pubicSymphysisSuperiorBorder',
    cun: 18,
    limb: 'thigh',
  },
  thighLateral: { from: 'poplitealCrease', to: 'greaterTrochanter', cun: 19, limb: 'thigh' },
  thighPosterior: { from: 'poplitealCrease', to: 'glutealFold', cun: 14, limb: 'thigh' },
  lowerLegMedial: { from: 'medialMalleolus', to: 'patellaApex', cun: 15, limb: 'lowerLeg' },
  lowerLegLateral: { from: 'lateralMalleolus', to: 'poplitealCrease', cun: 16, limb: 'lowerLeg' },
  // The stature of 1,720 mm is 75 cun.
  stature: { cunMm: 1720 / 75 },
  // The finger cun is the width of the thumb at its interphalangeal joint.
  finger: { cunMm: 19 },
};
