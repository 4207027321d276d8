/**
 * Corrections to the index, by edition. `chapterIndex` and `offset` are those of the name in the
 * edition's index file. `pointCode` replaces the point, and null removes the link.
 */
export const OVERRIDES = {
  jiayi: [
    { chapterIndex: 93, offset: 75, pointCode: 'SI8', reason: '少海 ends a run of SI points' },
    { chapterIndex: 119, offset: 1489, pointCode: 'SI8', reason: '少海 ends a run of SI points' },
    {
      chapterIndex: 133,
      offset: 572,
      pointCode: null,
      reason: 'A variant reading with no complaint',
    },
    {
      chapterIndex: 86,
      offset: 2427,
      pointCode: 'GB15',
      reason: 'Listed among the points of the head',
    },
    {
      chapterIndex: 93,
      offset: 1860,
      pointCode: 'BL66',
      reason: 'Listed among the points of the foot',
    },
    { chapterIndex: 100, offset: 967, pointCode: null, reason: '太溪 is a misprint for 天溪' },
    { chapterIndex: 108, offset: 1110, pointCode: 'LI8', reason: 'Its entries list dark urine' },
    {
      chapterIndex: 108,
      offset: 1136,
      pointCode: 'LI9',
      reason: 'Its entries list dark urine and rumbling intestines',
    },
    {
      chapterIndex: 113,
      offset: 1600,
      pointCode: 'GB41',
      reason: 'Listed among the points of the foot',
    },
    {
      chapterIndex: 119,
      offset: 1792,
      pointCode: 'BL66',
      reason: 'Listed among the points of the foot',
    },
    {
      chapterIndex: 131,
      offset: 870,
      pointCode: 'LI8',
      reason: 'Listed among the points of the arm',
    },
    {
      chapterIndex: 138,
      offset: 131,
      pointCode: 'GB15',
      reason: 'Its entries list upward-staring eyes in children',
    },
  ],
  dacheng: [
    {
      chapterIndex: 40,
      offset: 855,
      pointCode: null,
      reason: '迎香 here is the extra point inside the nostril',
    },
  ],
  zisheng: [
    { chapterIndex: 30, offset: 559, pointCode: null, reason: 'A cross-reference, not an entry' },
    { chapterIndex: 150, offset: 236, pointCode: null, reason: '太溪 is a misprint for 天溪' },
    { chapterIndex: 187, offset: 451, pointCode: null, reason: '太泉 is a misprint for 天泉' },
  ],
  daquan: [
    {
      chapterIndex: 70,
      offset: 1909,
      pointCode: null,
      reason: '五处 is a misprint for the extra point 五虎',
    },
    {
      chapterIndex: 70,
      offset: 2607,
      pointCode: null,
      reason: '五处 is a misprint for the extra point 五虎',
    },
  ],
  juying: [
    {
      chapterIndex: 8,
      offset: 1923,
      pointCode: 'SI19',
      reason: 'The entry of 听宫 is headed 听会',
    },
    { chapterIndex: 14, offset: 3798, pointCode: null, reason: 'Headed 辄筋, but describes 日月' },
  ],
};
