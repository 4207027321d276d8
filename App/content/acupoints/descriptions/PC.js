export const PC_DESCRIPTIONS = {
  PC1: {
    nameEn: 'Celestial Pool',
    location: {
      en: 'Chest, 5 cun from the midline along the fourth intercostal space.',
      zh: '胸部。沿第4肋间隙，从前正中线向外量5寸。',
    },
    cautions: ['lung', 'heart'],
  },
  PC2: {
    nameEn: 'Celestial Spring',
    location: {
      en: 'Front of the upper arm, 2 cun below the anterior axillary fold, in the groove that separates the two heads of biceps brachii.',
      zh: '上臂前面。从腋前纹头向下量2寸，取肱二头肌两头的间隙。',
    },
  },
  PC3: {
    nameEn: 'Marsh at the Bend',
    location: {
      en: 'Front of the elbow, where the cubital crease dips on the ulnar side of the biceps tendon.',
      zh: '肘前。沿肘横纹摸到肱二头肌腱，取其尺侧的凹陷。',
    },
    cautions: ['artery', 'nerve'],
  },
  PC4: {
    nameEn: 'Cleft Gate',
    location: {
      en: 'Front of the forearm, 5 cun above the wrist crease, in the gap that separates the palmaris longus and flexor carpi radialis tendons.',
      zh: '前臂掌面。从腕掌侧横纹向上量5寸，取掌长肌腱与桡侧腕屈肌腱的间隙。',
    },
    cautions: ['nerve'],
  },
  PC5: {
    nameEn: 'Intermediary Courier',
    location: {
      en: 'Front of the forearm, 3 cun above the wrist crease, in the gap that separates the palmaris longus and flexor carpi radialis tendons.',
      zh: '前臂掌面。从腕掌侧横纹向上量3寸，取掌长肌腱与桡侧腕屈肌腱的间隙。',
    },
    cautions: ['nerve'],
  },
  PC6: {
    nameEn: 'Inner Pass',
    location: {
      en: 'Front of the forearm, 2 cun above the wrist crease, in the gap that separates the palmaris longus and flexor carpi radialis tendons.',
      zh: '前臂掌面。从腕掌侧横纹向上量2寸，取掌长肌腱与桡侧腕屈肌腱的间隙。',
    },
    cautions: ['nerve'],
  },
  PC7: {
    nameEn: 'Great Mound',
    location: {
      en: 'Middle of the palmar wrist crease, in the gap that separates the palmaris longus and flexor carpi radialis tendons.',
      zh: '腕掌侧横纹的中部。取掌长肌腱与桡侧腕屈肌腱的间隙。',
    },
    cautions: ['nerve'],
  },
  PC8: {
    nameEn: 'Palace of Toil',
    location: {
      en: 'Palm, in the space between the second and third metacarpals, just proximal to the third metacarpophalangeal joint.',
      zh: '掌心。在第2、3掌骨的间隙内，取第3掌指关节的近端。',
    },
    note: {
      en: 'WHO also records an alternative location: between the third and fourth metacarpals.',
      zh: 'WHO 标准另列一种定位：第3、4掌骨的间隙。',
    },
  },
  PC9: {
    nameEn: 'Central Surge',
    location: {
      en: 'Very end of the middle finger, in the middle of its tip.',
      zh: '中指。取指尖的正中。',
    },
    note: {
      en: 'WHO also records an alternative location: beside the radial corner of the base of the nail.',
      zh: 'WHO 标准另列一种定位：中指桡侧甲根角旁。',
    },
  },
};
