export const HT_DESCRIPTIONS = {
  HT1: {
    nameEn: 'Highest Spring',
    location: {
      en: 'Deepest part of the axilla, over the pulse of the axillary artery.',
      zh: '腋窝。取腋窝正中最深处，可触及腋动脉。',
    },
    cautions: ['lung', 'artery', 'nerve'],
  },
  HT2: {
    nameEn: 'Green Spirit',
    location: {
      en: 'Inner upper arm, 3 cun above the cubital crease, in the groove along the medial edge of biceps brachii.',
      zh: '上臂内侧。沿肱二头肌内侧的沟，从肘横纹向上量3寸。',
    },
    cautions: ['artery'],
  },
  HT3: {
    nameEn: 'Lesser Sea',
    location: {
      en: 'Inner elbow, at the height of the cubital crease, just in front of the medial epicondyle of the humerus.',
      zh: '肘前内侧。与肘横纹同高，紧靠肱骨内上髁的前方。',
    },
  },
  HT4: {
    nameEn: 'Spirit Pathway',
    location: {
      en: 'Front of the forearm, 1.5 cun above the wrist crease, along the radial side of the flexor carpi ulnaris tendon.',
      zh: '前臂掌面尺侧。沿尺侧腕屈肌腱的桡侧，从腕掌侧横纹向上量1.5寸。',
    },
  },
  HT5: {
    nameEn: 'Connecting Li',
    location: {
      en: 'Front of the forearm, 1 cun above the wrist crease, along the radial side of the flexor carpi ulnaris tendon.',
      zh: '前臂掌面尺侧。沿尺侧腕屈肌腱的桡侧，从腕掌侧横纹向上量1寸。',
    },
  },
  HT6: {
    nameEn: 'Yin Cleft',
    location: {
      en: 'Front of the forearm, 0.5 cun above the wrist crease, along the radial side of the flexor carpi ulnaris tendon.',
      zh: '前臂掌面尺侧。沿尺侧腕屈肌腱的桡侧，从腕掌侧横纹向上量0.5寸。',
    },
  },
  HT7: {
    nameEn: 'Spirit Gate',
    location: {
      en: 'Ulnar end of the palmar wrist crease, on the radial side of the flexor carpi ulnaris tendon.',
      zh: '腕掌侧横纹的尺侧端。摸到尺侧腕屈肌腱，取其桡侧。',
    },
  },
  HT8: {
    nameEn: 'Lesser Mansion',
    location: {
      en: 'Palm, in the space between the fourth and fifth metacarpals, just proximal to the fifth metacarpophalangeal joint and level with PC8.',
      zh: '手掌。在第4、5掌骨的间隙内，取第5掌指关节的近端，与劳宫相平。',
    },
  },
  HT9: {
    nameEn: 'Lesser Surge',
    location: {
      en: 'Little finger, 0.1 cun (finger measure) outward and back from the radial corner of the base of the nail.',
      zh: '小指末节。从桡侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
  },
};
