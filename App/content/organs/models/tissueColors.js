export const ORGAN_COLORS = {
  heart: '#A94E49',
  lung: '#D4999A',
  liver: '#88483C',
  spleen: '#7C4A5E',
  kidney: '#964C46',
  stomach: '#DB9F86',
  gallbladder: '#66904C',
  smallIntestine: '#E0A48F',
  largeIntestine: '#BC8268',
  bladder: '#D6AC7C',
};

/** Tissues that several organs share. */
export const TISSUE_COLORS = {
  artery: '#BF4D44',
  arteriole: '#C97066',
  vein: '#56709F',
  fat: '#E2C07E',
  cartilage: '#E4DAC8',
  ligament: '#E0C6B0',
  ureter: '#E3CD96',
  muscle: '#C9796B',
};
