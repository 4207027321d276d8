export const LEG_LANDMARKS = {
  glutealFold: { vertexIndex: 48820, en: 'Midpoint of the gluteal fold', zh: '臀沟中点' },
  adductorCanal: {
    vertexIndex: 53451,
    en: 'Between the sartorius and adductor longus',
    zh: '缝匠肌与长收肌之间',
  },
  gracilisAnteriorBorder: {
    vertexIndex: 11160,
    en: 'Between the gracilis and sartorius',
    zh: '股薄肌与缝匠肌之间',
  },
  vastusMedialis: { vertexIndex: 49016, en: 'Bulge of the vastus medialis', zh: '股内侧肌隆起处' },
  iliotibialBandPosteriorBorder: {
    vertexIndex: 11134,
    en: 'Posterior border of the iliotibial band',
    zh: '髂胫束后缘',
  },
  patellaBase: { vertexIndex: 11231, en: 'Base of the patella', zh: '髌底' },
  patellaBaseLateralEnd: {
    vertexIndex: 49075,
    en: 'Lateral end of the base of the patella',
    zh: '髌底外侧端',
  },
  patellaBaseMedialEnd: {
    vertexIndex: 49085,
    en: 'Medial end of the base of the patella',
    zh: '髌底内侧端',
  },
  patellaApex: { vertexIndex: 49166, en: 'Apex of the patella', zh: '髌尖' },
  lateralFemoralEpicondyle: {
    vertexIndex: 11247,
    en: 'Lateral epicondyle of the femur',
    zh: '股骨外上髁',
  },
  poplitealCrease: { vertexIndex: 49200, en: 'Midpoint of the popliteal crease', zh: '腘横纹中点' },
  bicepsFemorisTendon: {
    vertexIndex: 24342,
    en: 'Biceps femoris tendon at the popliteal crease',
    zh: '腘横纹上的股二头肌腱',
  },
  semitendinosusTendon: {
    vertexIndex: 11277,
    en: 'Semitendinosus tendon at the popliteal crease',
    zh: '腘横纹上的半腱肌腱',
  },
  poplitealCreaseMedialEnd: {
    vertexIndex: 26222,
    en: 'Medial end of the popliteal crease',
    zh: '腘横纹内侧端',
  },
  fibularHead: { vertexIndex: 49227, en: 'Head of the fibula', zh: '腓骨头' },
  tibiaMedialCondyle: { vertexIndex: 49180, en: 'Medial condyle of the tibia', zh: '胫骨内侧髁' },
  tibialisAnteriorUpperBelly: { vertexIndex: 49278, en: 'Tibialis anterior', zh: '胫骨前肌' },
  tibialisAnteriorLowerBelly: { vertexIndex: 49380, en: 'Tibialis anterior', zh: '胫骨前肌' },
  tibialisAnteriorLateralBorder: {
    vertexIndex: 49369,
    en: 'Lateral border of the tibialis anterior',
    zh: '胫骨前肌外缘',
  },
  tibiaUpperMedialBorder: {
    vertexIndex: 11349,
    en: 'Behind the medial border of the tibia',
    zh: '胫骨内侧缘后际',
  },
  tibiaMiddleMedialBorder: {
    vertexIndex: 24440,
    en: 'Behind the medial border of the tibia',
    zh: '胫骨内侧缘后际',
  },
  tibiaLowerMedialBorder: {
    vertexIndex: 52119,
    en: 'Behind the medial border of the tibia',
    zh: '胫骨内侧缘后际',
  },
  tibiaUpperMedialSurface: {
    vertexIndex: 49377,
    en: 'Centre of the medial surface of the tibia',
    zh: '胫骨内侧面中央',
  },
  tibiaLowerMedialSurface: {
    vertexIndex: 49505,
    en: 'Centre of the medial surface of the tibia',
    zh: '胫骨内侧面中央',
  },
  fibulaUpperAnteriorBorder: {
    vertexIndex: 24437,
    en: 'Anterior border of the fibula',
    zh: '腓骨前缘',
  },
  fibulaLowerAnteriorBorder: {
    vertexIndex: 49455,
    en: 'Anterior border of the fibula',
    zh: '腓骨前缘',
  },
  fibulaPosteriorBorder: {
    vertexIndex: 24450,
    en: 'Posterior border of the fibula',
    zh: '腓骨后缘',
  },
  gastrocnemiusJunction: {
    vertexIndex: 49351,
    en: 'Junction of the gastrocnemius and calcaneal tendon',
    zh: '腓肠肌两肌腹与跟腱交角',
  },
  gastrocnemiusLateralHead: {
    vertexIndex: 24444,
    en: 'Below the lateral head of the gastrocnemius',
    zh: '腓肠肌外下缘',
  },
  calcanealTendonLateralBorder: {
    vertexIndex: 11427,
    en: 'Between the fibula and calcaneal tendon',
    zh: '腓骨与跟腱之间',
  },
  calcanealTendonMedialBorder: {
    vertexIndex: 53325,
    en: 'Anterior border of the calcaneal tendon',
    zh: '跟腱前缘',
  },
};
