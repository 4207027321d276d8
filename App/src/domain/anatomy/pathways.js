export const REGULAR_PATHWAY_IDS = [
  'LU',
  'LI',
  'ST',
  'SP',
  'HT',
  'SI',
  'BL',
  'KI',
  'PC',
  'TE',
  'GB',
  'LR',
];

/** The extraordinary vessels for which the classics describe a course inside the trunk. */
export const VESSEL_PATHWAY_IDS = ['GV', 'CV', 'chong', 'yinqiao'];

/** Meridian ids. A pathway's position in this list is its index in the generated buffers. */
export const PATHWAY_IDS = [...REGULAR_PATHWAY_IDS, ...VESSEL_PATHWAY_IDS];

/** The pericardium and the triple burner also have a pathway switch beside the organ switches. */
export const PATHWAY_ONLY_IDS = ['PC', 'TE'];
