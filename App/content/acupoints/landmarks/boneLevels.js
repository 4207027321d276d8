/*
 * Bones that leave no trace on the mesh, as heights above the soles in millimetres.
 * The starting values are measurements of BodyParts3D (The Database Center for Life Science,
 * CC BY 4.0), adjusted to this body's nipples, pelvis and gluteal cleft.
 */

/** Inferior border of each spinous process, superior to inferior. */
export const VERTEBRA_HEIGHTS_MM = {
  C7: 1446,
  T1: 1426,
  T2: 1404,
  T3: 1379,
  T4: 1352,
  T5: 1322,
  T6: 1292,
  T7: 1263,
  T8: 1236,
  T9: 1210,
  T10: 1185,
  T11: 1160,
  T12: 1135,
  L1: 1110,
  L2: 1085,
  L3: 1060,
  L4: 1036,
  L5: 1012,
};

/** Posterior sacral foramina, with their distance from the midline. */
export const SACRAL_FORAMINA = {
  1: { heightMm: 990, lateralMm: 21 },
  2: { heightMm: 970, lateralMm: 19 },
  3: { heightMm: 951, lateralMm: 17 },
  4: { heightMm: 933, lateralMm: 15 },
};

/** Lateral cun of the columns of `heightsMm` in the two tables below. */
export const CHEST_COLUMNS_CUN = [0, 2, 4, 6];

/** Each space curves, so it has a height on each column and on the midaxillary line. */
export const INTERCOSTAL_SPACES = {
  1: { heightsMm: [1364, 1365, 1370, 1377] },
  2: { heightsMm: [1334, 1333, 1337, 1345] },
  3: { heightsMm: [1303, 1301, 1302, 1310] },
  4: { heightsMm: [1272, 1268, 1266, 1272], midaxillaryHeightMm: 1264 },
  5: { heightsMm: [1243, 1238, 1233, 1240], midaxillaryHeightMm: 1238 },
  6: { heightsMm: [1222, 1210, 1200, 1206], midaxillaryHeightMm: 1212 },
  7: { heightsMm: [1200, 1182, 1168, 1174], midaxillaryHeightMm: 1184 },
};

export const CLAVICLE_LEVELS = {
  aboveClavicle: {
    heightsMm: [1412, 1422, 1427, 1431],
    en: 'Above the clavicle',
    zh: '锁骨上缘',
  },
  belowClavicle: {
    heightsMm: [1392, 1392, 1396, 1400],
    en: 'Below the clavicle',
    zh: '锁骨下缘',
  },
};

/** Landmarks on the skin of the midline, over the bone at `heightMm`. */
export const MIDLINE_BONE_LANDMARKS = {
  xiphisternalJunction: {
    heightMm: 1243,
    aspect: 'anterior',
    en: 'Xiphisternal junction',
    zh: '剑胸结合',
  },
  pubicSymphysisSuperiorBorder: {
    heightMm: 893,
    aspect: 'anterior',
    en: 'Superior border of the pubic symphysis',
    zh: '耻骨联合上缘',
  },
  pubicSymphysisInferiorBorder: {
    heightMm: 858,
    aspect: 'anterior',
    en: 'Inferior border of the pubic symphysis',
    zh: '耻骨联合下缘',
  },
  sacralHiatus: { heightMm: 915, aspect: 'posterior', en: 'Sacral hiatus', zh: '骶管裂孔' },
  coccyxTip: { heightMm: 874, aspect: 'posterior', en: 'Tip of the coccyx', zh: '尾骨端' },
};
