/**
 * The five zang and six fu organs, in panel order. An organ's position in this list is its index
 * in the generated buffers.
 */
export const ORGANS = [
  { id: 'heart', nameZh: '心', pinyin: 'xīn', kind: 'zang', meridianId: 'HT' },
  { id: 'lung', nameZh: '肺', pinyin: 'fèi', kind: 'zang', meridianId: 'LU' },
  { id: 'liver', nameZh: '肝', pinyin: 'gān', kind: 'zang', meridianId: 'LR' },
  { id: 'spleen', nameZh: '脾', pinyin: 'pí', kind: 'zang', meridianId: 'SP' },
  { id: 'kidney', nameZh: '肾', pinyin: 'shèn', kind: 'zang', meridianId: 'KI' },
  { id: 'stomach', nameZh: '胃', pinyin: 'wèi', kind: 'fu', meridianId: 'ST' },
  { id: 'gallbladder', nameZh: '胆', pinyin: 'dǎn', kind: 'fu', meridianId: 'GB' },
  { id: 'smallIntestine', nameZh: '小肠', pinyin: 'xiǎocháng', kind: 'fu', meridianId: 'SI' },
  { id: 'largeIntestine', nameZh: '大肠', pinyin: 'dàcháng', kind: 'fu', meridianId: 'LI' },
  { id: 'bladder', nameZh: '膀胱', pinyin: 'pángguāng', kind: 'fu', meridianId: 'BL' },
  { id: 'tripleBurner', nameZh: '三焦', pinyin: 'sānjiāo', kind: 'fu', meridianId: 'TE' },
];

export const ORGAN_IDS = ORGANS.map((organ) => organ.id);

/** The triple burner has no anatomical form: it is drawn as three translucent regions. */
export const TRIPLE_BURNER_ID = 'tripleBurner';

export const SOLID_ORGAN_IDS = ORGAN_IDS.filter((id) => id !== TRIPLE_BURNER_ID);

export function getOrgan(organId) {
  return ORGANS.find((organ) => organ.id === organId);
}
