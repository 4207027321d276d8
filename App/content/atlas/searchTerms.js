/** Code prefixes in common use besides the WHO one. Each also finds the meridian itself. */
export const OTHER_CODE_PREFIXES = {
  LU: ['L', 'Lung'],
  LI: ['Co', 'Large Intestine'],
  ST: ['S', 'Sto', 'Stomach'],
  SP: ['Spl', 'Spleen'],
  HT: ['H', 'HE', 'Heart'],
  SI: ['Small Intestine'],
  BL: ['B', 'UB', 'Bladder', 'Urinary Bladder'],
  KI: ['K', 'KD', 'Kid', 'Kidney'],
  PC: ['P', 'PE', 'Per', 'HC', 'Pericardium'],
  TE: [
    'SJ',
    'TB',
    'TH',
    'TW',
    'Sanjiao',
    'Triple Burner',
    'Triple Energizer',
    'Triple Warmer',
    'Triple Heater',
  ],
  GB: ['G', 'Gallbladder'],
  LR: ['Liv', 'LV', 'Liver'],
  GV: ['Du', 'DM', 'Du Mai', 'Governor', 'Governor Vessel', 'Governing Vessel'],
  CV: ['Ren', 'RN', 'RM', 'Ren Mai', 'Conception', 'Conception Vessel'],
};

/** Further names of the vessels that have no points, and so no codes, of their own. */
export const OTHER_VESSEL_NAMES = {
  chong: ['Penetrating Vessel'],
  dai: ['Girdle Vessel', 'Girdling Vessel'],
  yinwei: ['Yin Linking Vessel'],
  yangwei: ['Yang Linking Vessel'],
  yinqiao: ['Yin Motility Vessel'],
  yangqiao: ['Yang Motility Vessel'],
};

/** Romanised names that textbooks use besides the standard pinyin. */
export const OTHER_ROMANIZATIONS = {
  LI4: ['Hoku'],
  LI19: ['Heliao'],
  ST30: ['Qijie'],
  BL2: ['Zanzhu'],
  BL8: ['Luoxi'],
  BL43: ['Gaohuangshu'],
  BL61: ['Pushen'],
  BL66: ['Tonggu'],
  TE18: ['Qimai'],
  GB3: ['Kezhuren'],
  GB39: ['Juegu'],
  GV26: ['Renzhong'],
  CV8: ['Qizhong'],
  CV17: ['Shanzhong', 'Tanzhong'],
};

/** Character variants that OpenCC does not convert. */
export const CHARACTER_VARIANTS = {
  兪: '俞',
  腧: '俞',
  兎: '兔',
  靑: '青',
  淸: '清',
  瘂: '哑',
  顖: '囟',
  谿: '溪',
  鍾: '钟',
  蹻: '跷',
  窌: '髎',
};
