export const ARM_LANDMARKS = {
  anteriorAxillaryFold: { vertexIndex: 42765, en: 'Anterior axillary fold', zh: '腋前纹头' },
  posteriorAxillaryFold: { vertexIndex: 10448, en: 'Posterior axillary fold', zh: '腋后纹头' },
  bicepsBelly: {
    vertexIndex: 47393,
    en: 'Between the heads of the biceps brachii',
    zh: '肱二头肌长、短头之间',
  },
  bicepsLateralBorder: {
    vertexIndex: 21390,
    en: 'Lateral border of the biceps brachii',
    zh: '肱二头肌桡侧缘',
  },
  cubitalCrease: { vertexIndex: 47761, en: 'Cubital crease', zh: '肘横纹' },
  bicepsTendon: {
    vertexIndex: 47761,
    en: 'Biceps tendon at the cubital crease',
    zh: '肘横纹上的肱二头肌腱',
  },
  cubitalCreaseMedialEnd: {
    vertexIndex: 46533,
    en: 'Medial end of the cubital crease',
    zh: '肘横纹内侧端',
  },
  cubitalCreaseLateralEnd: {
    vertexIndex: 10019,
    en: 'Lateral end of the cubital crease',
    zh: '肘横纹外侧端',
  },
  medialHumeralEpicondyle: {
    vertexIndex: 46522,
    en: 'Medial epicondyle of the humerus',
    zh: '肱骨内上髁',
  },
  lateralHumeralEpicondyle: {
    vertexIndex: 10022,
    en: 'Lateral epicondyle of the humerus',
    zh: '肱骨外上髁',
  },
  olecranon: { vertexIndex: 10046, en: 'Prominence of the olecranon', zh: '肘尖' },
  olecranonFossa: { vertexIndex: 10008, en: 'Olecranon fossa', zh: '鹰嘴窝' },
  proximalInterosseousSpace: {
    vertexIndex: 23002,
    en: 'Between the radius and ulna',
    zh: '尺骨与桡骨间隙',
  },
  distalInterosseousSpace: {
    vertexIndex: 46766,
    en: 'Between the radius and ulna',
    zh: '尺骨与桡骨间隙',
  },
  ulnaRadialBorder: { vertexIndex: 46771, en: 'Radial border of the ulna', zh: '尺骨桡侧缘' },
  ulnarHeadRadialBorder: {
    vertexIndex: 23073,
    en: 'Radial side of the head of the ulna',
    zh: '尺骨头桡侧',
  },
  abductorPollicisLongusGroove: {
    vertexIndex: 23422,
    en: 'Groove of the abductor pollicis longus tendon',
    zh: '拇长展肌腱沟',
  },
  palmarWristCrease: { vertexIndex: 23623, en: 'Palmar wrist crease', zh: '腕掌侧远端横纹' },
  wristCreaseRadialEnd: {
    vertexIndex: 47787,
    en: 'Radial end of the palmar wrist crease',
    zh: '腕掌侧横纹桡侧端',
  },
  flexorCarpiUlnarisTendon: {
    vertexIndex: 47796,
    en: 'Flexor carpi ulnaris tendon at the wrist crease',
    zh: '腕横纹上的尺侧腕屈肌腱',
  },
  dorsalWristCrease: { vertexIndex: 47817, en: 'Dorsal wrist crease', zh: '腕背侧远端横纹' },
  anatomicalSnuffbox: { vertexIndex: 46887, en: 'Anatomical snuffbox', zh: '解剖学鼻烟窝' },
  ulnarStyloid: { vertexIndex: 23646, en: 'Ulnar styloid process', zh: '尺骨茎突' },
};
