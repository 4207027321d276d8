export const HAND_LANDMARKS = {
  metacarpal1Midpoint: {
    vertexIndex: 47092,
    en: 'Midpoint of the 1st metacarpal',
    zh: '第1掌骨中点',
  },
  metacarpal2Midpoint: {
    vertexIndex: 22792,
    en: 'Midpoint of the 2nd metacarpal',
    zh: '第2掌骨中点',
  },
  metacarpal5Base: { vertexIndex: 47623, en: 'Base of the 5th metacarpal', zh: '第5掌骨底' },
  mcpJoint2RadialSide: {
    vertexIndex: 22773,
    en: '2nd metacarpophalangeal joint',
    zh: '第2掌指关节',
  },
  mcpJoint3PalmarSide: {
    vertexIndex: 46183,
    en: '3rd metacarpophalangeal joint',
    zh: '第3掌指关节',
  },
  mcpJoint4DorsalSide: {
    vertexIndex: 46902,
    en: '4th metacarpophalangeal joint',
    zh: '第4掌指关节',
  },
  mcpJoint5PalmarSide: {
    vertexIndex: 22768,
    en: '5th metacarpophalangeal joint',
    zh: '第5掌指关节',
  },
  mcpJoint5UlnarSide: { vertexIndex: 9821, en: '5th metacarpophalangeal joint', zh: '第5掌指关节' },
  webMarginOfFingers4And5: {
    vertexIndex: 9156,
    en: 'Web between the ring and little fingers',
    zh: '第4、5指间指蹼缘',
  },
  middleFingerTip: { vertexIndex: 44323, en: 'Tip of the middle finger', zh: '中指末端' },
  thumbNail: { vertexIndex: 45784, en: 'Thumbnail', zh: '拇指甲' },
  thumbNailRadialCorner: {
    vertexIndex: 22325,
    en: 'Radial corner of the thumbnail',
    zh: '拇指桡侧指甲根角',
  },
  indexFingerNail: { vertexIndex: 44157, en: 'Index fingernail', zh: '食指甲' },
  indexFingerNailRadialCorner: {
    vertexIndex: 45820,
    en: 'Radial corner of the index fingernail',
    zh: '食指桡侧指甲根角',
  },
  ringFingerNail: { vertexIndex: 9570, en: 'Ring fingernail', zh: '无名指甲' },
  ringFingerNailUlnarCorner: {
    vertexIndex: 44749,
    en: 'Ulnar corner of the ring fingernail',
    zh: '无名指尺侧指甲根角',
  },
  littleFingerNail: { vertexIndex: 9322, en: 'Little fingernail', zh: '小指甲' },
  littleFingerNailRadialCorner: {
    vertexIndex: 22557,
    en: 'Radial corner of the little fingernail',
    zh: '小指桡侧指甲根角',
  },
  littleFingerNailUlnarCorner: {
    vertexIndex: 22173,
    en: 'Ulnar corner of the little fingernail',
    zh: '小指尺侧指甲根角',
  },
};
