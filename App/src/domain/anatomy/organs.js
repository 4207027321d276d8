/**
 * The five zang and six fu organs, in panel order. An organ's position in this list is its index
 * in the generated buffers. `color` is the main tissue colour of the model and of its swatch.
 */
export const ORGANS = [
  { id: 'heart', nameZh: '心', pinyin: 'xīn', kind: 'zang', meridianId: 'HT', color: '#A94E49' },
  { id: 'lung', nameZh: '肺', pinyin: 'fèi', kind: 'zang', meridianId: 'LU', color: '#D4999A' },
  { id: 'liver', nameZh: '肝', pinyin: 'gān', kind: 'zang', meridianId: 'LR', color: '#88483C' },
  { id: 'spleen', nameZh: '脾', pinyin: 'pí', kind: 'zang', meridianId: 'SP', color: '#7C4A5E' },
  { id: 'kidney', nameZh: '肾', pinyin: 'shèn', kind: 'zang', meridianId: 'KI', color: '#964C46' },
  { id: 'stomach', nameZh: '胃', pinyin: 'wèi', kind: 'fu', meridianId: 'ST', color: '#DB9F86' },
  {
    id: 'gallbladder',
    nameZh: '胆',
    pinyin: 'dǎn',
    kind: 'fu',
    meridianId: 'GB',
    color: '#66904C',
  },
  {
    id: 'smallIntestine',
    nameZh: '小肠',
    pinyin: 'xiǎocháng',
    kind: 'fu',
    meridianId: 'SI',
    color: '#E0A48F',
  },
  {
    id: 'largeIntestine',
    nameZh: '大肠',
    pinyin: 'dàcháng',
    kind: 'fu',
    meridianId: 'LI',
    color: '#BC8268',
  },
  {
    id: 'bladder',
    nameZh: '膀胱',
    pinyin: 'pángguāng',
    kind: 'fu',
    meridianId: 'BL',
    color: '#D6AC7C',
  },
  {
    id: 'tripleBurner',
    nameZh: '三焦',
    pinyin: 'sānjiāo',
    kind: 'fu',
    meridianId: 'TE',
    color: '#E5B5EE',
  },
];

export const ORGAN_IDS = ORGANS.map((organ) => organ.id);

/** The triple burner has no anatomical form: it is drawn as three translucent regions. */
export const TRIPLE_BURNER_ID = 'tripleBurner';

export const SOLID_ORGAN_IDS = ORGAN_IDS.filter((id) => id !== TRIPLE_BURNER_ID);

export function getOrgan(organId) {
  return ORGANS.find((organ) => organ.id === organId);
}
