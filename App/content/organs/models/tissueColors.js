/** Colours of the tissues that several organs share. Main colours are in src/domain/anatomy. */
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
