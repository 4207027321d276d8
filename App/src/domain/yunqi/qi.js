import { getElementRelation } from './elements';

/** In guest order: the three yin, then the three yang. */
export const QI_IDS = ['jueyin', 'shaoyin', 'taiyin', 'shaoyang', 'yangming', 'taiyang'];

/** 主气, the same in every year. Follows the generating order, so shaoyang precedes taiyin. */
export const HOST_QI = ['jueyin', 'shaoyin', 'shaoyang', 'taiyin', 'yangming', 'taiyang'];

export const QI_ELEMENTS = {
  jueyin: 'wood',
  shaoyin: 'fire',
  taiyin: 'earth',
  shaoyang: 'fire',
  yangming: 'metal',
  taiyang: 'water',
};

/** The hand meridian, then the foot meridian, that bear the name of each qi. */
export const QI_MERIDIAN_IDS = {
  jueyin: ['PC', 'LR'],
  shaoyin: ['HT', 'KI'],
  taiyin: ['LU', 'SP'],
  shaoyang: ['TE', 'GB'],
  yangming: ['LI', 'ST'],
  taiyang: ['SI', 'BL'],
};

/** The role of the guest qi in each step. The four left and right roles are the 间气. */
export const GUEST_QI_ROLES = [
  'zaiquanLeft',
  'sitianRight',
  'sitian',
  'sitianLeft',
  'zaiquanRight',
  'zaiquan',
];

/** The roles that each rule half of the year besides their own step. */
export const HALF_YEAR_ROLES = ['sitian', 'zaiquan'];

export const SITIAN_STEP_INDEX = GUEST_QI_ROLES.indexOf('sitian');
export const ZAIQUAN_STEP_INDEX = GUEST_QI_ROLES.indexOf('zaiquan');

const FIRST_BRANCH_QI_INDEX = QI_IDS.indexOf('shaoyin');

/** 司天. 子 and 午 give shaoyin, and each later branch the next qi in guest order. */
export function getSitian(branchIndex) {
  return QI_IDS[(FIRST_BRANCH_QI_INDEX + branchIndex) % QI_IDS.length];
}

/** 客气 of the six steps: the guest order, rotated so that `sitian` is in the third step. */
export function getGuestQi(sitian) {
  const firstIndex = QI_IDS.indexOf(sitian) - SITIAN_STEP_INDEX;
  return QI_IDS.map((_, stepIndex) => QI_IDS.at((firstIndex + stepIndex) % QI_IDS.length));
}

const STEP_RELATIONS = {
  same: 'sameQi',
  generates: 'guestGeneratesHost',
  generatedBy: 'hostGeneratesGuest',
  controls: 'guestControlsHost',
  controlledBy: 'hostControlsGuest',
};

/** 客主加临. Where the two fires meet, rank decides the relation (君臣顺逆). */
export function getStepRelation(guestQi, hostQi) {
  if (guestQi === 'shaoyin' && hostQi === 'shaoyang') return 'sovereignOverMinister';
  if (guestQi === 'shaoyang' && hostQi === 'shaoyin') return 'ministerOverSovereign';
  return STEP_RELATIONS[getElementRelation(QI_ELEMENTS[guestQi], QI_ELEMENTS[hostQi])];
}
