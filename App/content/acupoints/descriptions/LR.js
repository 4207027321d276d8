export const LR_DESCRIPTIONS = {
  LR1: {
    nameEn: 'Large Pile',
    location: {
      en: 'Great toe, 0.1 cun (finger measure) outward and back from the lateral corner of the base of the nail.',
      zh: '足大趾末节。从外侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
  },
  LR2: {
    nameEn: 'Moving Between',
    location: {
      en: 'Top of the foot, just proximal to the edge of the web that joins the first and second toes.',
      zh: '足背。在第1、2趾之间，取趾蹼缘稍近端处。',
    },
  },
  LR3: {
    nameEn: 'Supreme Surge',
    location: {
      en: 'Top of the foot, in the first intermetatarsal space, in the dip just distal to where the two metatarsal bases meet.',
      zh: '足背。沿第1、2跖骨的间隙向后推，取两骨底相接处远端的凹陷。',
    },
  },
  LR4: {
    nameEn: 'Mound Centre',
    location: {
      en: 'Front of the inner ankle, halfway from SP5 to ST41, in the hollow on the medial side of the tibialis anterior tendon.',
      zh: '踝前内侧。商丘与解溪的中间，取胫骨前肌腱内侧的凹陷。',
    },
  },
  LR5: {
    nameEn: 'Woodworm Canal',
    location: {
      en: 'Inner shin, 5 cun above the tip of the medial malleolus, in the middle of the flat medial surface of the tibia.',
      zh: '小腿前内侧。从内踝尖向上量5寸，正当胫骨内侧骨面的中间。',
    },
  },
  LR6: {
    nameEn: 'Central Metropolis',
    location: {
      en: 'Inner shin, 7 cun above the tip of the medial malleolus, in the middle of the flat medial surface of the tibia.',
      zh: '小腿前内侧。从内踝尖向上量7寸，正当胫骨内侧骨面的中间。',
    },
  },
  LR7: {
    nameEn: 'Knee Pass',
    location: {
      en: 'Inner side below the knee, 1 cun behind SP9, under the medial condyle of the tibia.',
      zh: '膝下内侧。从阴陵泉向后量1寸，位于胫骨内侧髁之下。',
    },
  },
  LR8: {
    nameEn: 'Spring at the Bend',
    location: {
      en: 'Inner end of the popliteal crease, in the hollow on the medial side of the semitendinosus and semimembranosus tendons.',
      zh: '膝内侧。屈膝，在腘横纹的内侧尽头，取半腱肌腱和半膜肌腱内侧的凹陷。',
    },
  },
  LR9: {
    nameEn: 'Yin Wrapping',
    location: {
      en: 'Inner thigh, 4 cun above the base of the patella, in the groove that separates gracilis from sartorius.',
      zh: '大腿内侧。从髌底向上量4寸，取股薄肌与缝匠肌的间隙。',
    },
  },
  LR10: {
    nameEn: 'Leg Five Li',
    location: {
      en: 'Top of the inner thigh, 3 cun below ST30.',
      zh: '大腿内侧上部。从气冲向下量3寸。',
    },
    cautions: ['artery'],
  },
  LR11: {
    nameEn: 'Yin Corner',
    location: {
      en: 'Top of the inner thigh, 2 cun below ST30.',
      zh: '大腿内侧上部。从气冲向下量2寸。',
    },
    cautions: ['artery'],
  },
  LR12: {
    nameEn: 'Urgent Pulse',
    location: {
      en: 'Groin, 2.5 cun from the midline, at the height of the upper edge of the pubic symphysis.',
      zh: '腹股沟。与耻骨联合上缘同高，距前正中线2.5寸。',
    },
    cautions: ['pregnancyRegion', 'artery'],
  },
  LR13: {
    nameEn: 'Camphorwood Gate',
    location: {
      en: 'Flank, just under the free end of the eleventh rib.',
      zh: '侧腹部。摸到第11肋的游离端，取其下方。',
    },
    cautions: ['liverSpleen'],
  },
  LR14: {
    nameEn: 'Cycle Gate',
    location: {
      en: 'Chest, 4 cun from the midline along the sixth intercostal space.',
      zh: '胸部。沿第6肋间隙，从前正中线向外量4寸。',
    },
    cautions: ['lung', 'liverSpleen'],
  },
};
