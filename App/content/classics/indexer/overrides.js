/**
 * Corrections to the index, by edition. `chapterIndex` and `offset` are those of the name in the
 * edition's index file. `pointCode` replaces the point, and null removes the link.
 */
// prettier-ignore
export const OVERRIDES = {
  jiayi: [
    { chapterIndex: 86, offset: 2427, pointCode: 'GB15', reason: 'Listed among the points of the head' },
    { chapterIndex: 93, offset: 75, pointCode: 'SI8', reason: '少海 ends a run of SI points' },
    { chapterIndex: 93, offset: 1860, pointCode: 'BL66', reason: 'Listed among the points of the foot' },
    { chapterIndex: 100, offset: 967, pointCode: null, reason: '太溪 is a misprint for 天溪' },
    { chapterIndex: 108, offset: 1110, pointCode: 'LI8', reason: 'Its entries list dark urine' },
    { chapterIndex: 108, offset: 1136, pointCode: 'LI9', reason: 'Its entries list dark urine and rumbling intestines' },
    { chapterIndex: 113, offset: 1600, pointCode: 'GB41', reason: 'Listed among the points of the foot' },
    { chapterIndex: 119, offset: 1489, pointCode: 'SI8', reason: '少海 ends a run of SI points' },
    { chapterIndex: 119, offset: 1792, pointCode: 'BL66', reason: 'Listed among the points of the foot' },
    { chapterIndex: 131, offset: 870, pointCode: 'LI8', reason: 'Listed among the points of the arm' },
    { chapterIndex: 133, offset: 572, pointCode: null, reason: 'A variant reading with no complaint' },
    { chapterIndex: 138, offset: 131, pointCode: 'GB15', reason: 'Its entries list upward-staring eyes in children' },
  ],
  dacheng: [
    { chapterIndex: 40, offset: 855, pointCode: null, reason: '迎香 here is the extra point inside the nostril' },
    { chapterIndex: 223, offset: 565, pointCode: 'SI8', reason: '少海 with a complaint of 小海' },
  ],
  zisheng: [
    { chapterIndex: 30, offset: 559, pointCode: null, reason: 'A cross-reference, not an entry' },
    { chapterIndex: 77, offset: 77, pointCode: null, reason: 'The case concerns a later complaint' },
    { chapterIndex: 100, offset: 1337, pointCode: null, reason: '少海 may be 小海 here' },
    { chapterIndex: 115, offset: 256, pointCode: 'SI8', reason: '少海 among SI points, as in jiayi' },
    { chapterIndex: 115, offset: 1452, pointCode: null, reason: 'A remark within a case record' },
    { chapterIndex: 125, offset: 1002, pointCode: null, reason: 'Runs into the statement of 完骨' },
    { chapterIndex: 148, offset: 35, pointCode: null, reason: '大溪 is a misprint for 天溪' },
    { chapterIndex: 150, offset: 236, pointCode: null, reason: '太溪 is a misprint for 天溪' },
    { chapterIndex: 154, offset: 183, pointCode: null, reason: 'The complaint is a cold shoulder' },
    { chapterIndex: 156, offset: 132, pointCode: 'SI8', reason: '少海 with a complaint of 小海' },
    { chapterIndex: 171, offset: 61, pointCode: null, reason: 'Opens the next statement' },
    { chapterIndex: 187, offset: 451, pointCode: null, reason: '太泉 is a misprint for 天泉' },
    { chapterIndex: 219, offset: 1142, pointCode: null, reason: 'Locates another spot' },
    { chapterIndex: 219, offset: 1630, pointCode: null, reason: '少海 may be 小海 here' },
    { chapterIndex: 222, offset: 3, pointCode: null, reason: '少海 may be 小海 here' },
    { chapterIndex: 229, offset: 997, pointCode: 'SI8', reason: '少海 with a complaint of 小海' },
  ],
  daquan: [
    { chapterIndex: 21, offset: 202, pointCode: null, reason: 'The next lines are lost' },
    { chapterIndex: 21, offset: 206, pointCode: null, reason: 'The next lines are lost' },
    { chapterIndex: 21, offset: 436, pointCode: null, reason: 'The next lines are lost' },
    { chapterIndex: 25, offset: 8, pointCode: null, reason: 'A landmark for measuring' },
    { chapterIndex: 70, offset: 1909, pointCode: null, reason: '五处 is a misprint for the extra point 五虎' },
    { chapterIndex: 70, offset: 2607, pointCode: null, reason: '五处 is a misprint for the extra point 五虎' },
  ],
  wendui: [
    { chapterIndex: 14, offset: 2542, pointCode: null, reason: '阴陵 is a misprint for 阳陵' },
  ],
  juying: [
    { chapterIndex: 8, offset: 1923, pointCode: 'SI19', reason: 'The entry of 听宫 is headed 听会' },
    { chapterIndex: 14, offset: 3798, pointCode: null, reason: 'Headed 辄筋, but describes 日月' },
    { chapterIndex: 41, offset: 5186, pointCode: null, reason: 'A comment on the prescription' },
    { chapterIndex: 41, offset: 5189, pointCode: null, reason: 'A comment on the prescription' },
    { chapterIndex: 102, offset: 731, pointCode: null, reason: 'The complaints belong to 鱼腹' },
    { chapterIndex: 175, offset: 638, pointCode: 'SI8', reason: '少海 with a complaint of 小海' },
  ],
};
