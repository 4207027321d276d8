export const SP_DESCRIPTIONS = {
  SP1: {
    nameEn: 'Hidden White',
    location: {
      en: 'Great toe, 0.1 cun (finger measure) outward and back from the medial corner of the base of the nail.',
      zh: '足大趾末节。从内侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
  },
  SP2: {
    nameEn: 'Great Metropolis',
    location: {
      en: 'Inner side of the great toe, in the dip just distal to the first metatarsophalangeal joint, where plantar and dorsal skin meet.',
      zh: '足大趾内侧。取第1跖趾关节远端的凹陷，正当赤白肉际。',
    },
  },
  SP3: {
    nameEn: 'Supreme White',
    location: {
      en: 'Inner edge of the foot, in the dip just proximal to the first metatarsophalangeal joint, where plantar and dorsal skin meet.',
      zh: '足内侧缘。取第1跖趾关节近端的凹陷，正当赤白肉际。',
    },
  },
  SP4: {
    nameEn: 'Grandfather Grandson',
    location: {
      en: 'Inner edge of the foot, just in front of and below the base of the first metatarsal, where plantar and dorsal skin meet.',
      zh: '足内侧缘。摸到第1跖骨底，取其前下方，正当赤白肉际。',
    },
  },
  SP5: {
    nameEn: 'Shang Hill',
    location: {
      en: 'Inner ankle, in the hollow halfway from the tip of the medial malleolus to the navicular tuberosity.',
      zh: '踝内侧。由内踝尖向前下，取其到舟骨粗隆一半处的凹陷。',
    },
  },
  SP6: {
    nameEn: 'Three Yin Crossing',
    location: {
      en: 'Inner lower leg, 3 cun above the tip of the medial malleolus, just behind the medial border of the tibia.',
      zh: '小腿内侧。从内踝尖向上量3寸，紧贴胫骨内侧缘的后方。',
    },
    cautions: ['pregnancy'],
  },
  SP7: {
    nameEn: 'Leaking Valley',
    location: {
      en: 'Inner lower leg, 6 cun above the tip of the medial malleolus, just behind the medial border of the tibia.',
      zh: '小腿内侧。从内踝尖向上量6寸，紧贴胫骨内侧缘的后方。',
    },
  },
  SP8: {
    nameEn: 'Earth’s Crux',
    location: {
      en: 'Inner lower leg, 3 cun below SP9, just behind the medial border of the tibia.',
      zh: '小腿内侧。从阴陵泉向下量3寸，紧贴胫骨内侧缘的后方。',
    },
  },
  SP9: {
    nameEn: 'Yin Mound Spring',
    location: {
      en: 'Inner side below the knee, in the hollow where the medial border of the tibia curves into its medial condyle.',
      zh: '膝下内侧。沿胫骨内侧缘向上推，取抵到内侧髁下方时的凹陷。',
    },
  },
  SP10: {
    nameEn: 'Sea of Blood',
    location: {
      en: 'Inner front of the thigh, on the bulge of vastus medialis, 2 cun above the inner corner of the base of the patella.',
      zh: '大腿前内侧。从髌底内侧端向上量2寸，正当股内侧肌的隆起。',
    },
  },
  SP11: {
    nameEn: 'Winnower Gate',
    location: {
      en: 'Inner thigh, two thirds of the way from the inner corner of the base of the patella to SP12, in the angle of sartorius and adductor longus.',
      zh: '大腿内侧。由髌底内侧端到冲门的2/3处，取缝匠肌与长收肌的夹角。',
    },
    cautions: ['artery'],
  },
  SP12: {
    nameEn: 'Surging Gate',
    location: {
      en: 'Groin, in the inguinal crease at the height of CV2, just lateral to the femoral pulse.',
      zh: '腹股沟。与曲骨同高，在腹股沟斜纹内，紧靠股动脉搏动的外侧。',
    },
    note: {
      en: 'WHO names the artery here as the femoral, and GB/T as the external iliac.',
      zh: '此处的动脉，WHO 标准称股动脉，国标称髂外动脉。',
    },
    cautions: ['pregnancyRegion', 'artery'],
  },
  SP13: {
    nameEn: 'Bowel Abode',
    location: {
      en: 'Lower abdomen, 4 cun from the midline and 4.3 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量4.3寸，再向外量4寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  SP14: {
    nameEn: 'Abdominal Bind',
    location: {
      en: 'Lower abdomen, 4 cun from the midline and 1.3 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量1.3寸，再向外量4寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  SP15: {
    nameEn: 'Great Horizontal',
    location: {
      en: 'Abdomen, 4 cun straight out from the centre of the umbilicus.',
      zh: '腹部。从脐心水平向外量4寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  SP16: {
    nameEn: 'Abdominal Lament',
    location: {
      en: 'Upper abdomen, 4 cun from the midline and 3 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量3寸，再向外量4寸。',
    },
    cautions: ['pregnancyRegion', 'liverSpleen'],
  },
  SP17: {
    nameEn: 'Food Hole',
    location: {
      en: 'Chest, 6 cun from the midline along the fifth intercostal space.',
      zh: '胸部。沿第5肋间隙，从前正中线向外量6寸。',
    },
    cautions: ['lung'],
  },
  SP18: {
    nameEn: 'Celestial Ravine',
    location: {
      en: 'Chest, 6 cun from the midline along the fourth intercostal space.',
      zh: '胸部。沿第4肋间隙，从前正中线向外量6寸。',
    },
    cautions: ['lung'],
  },
  SP19: {
    nameEn: 'Chest Village',
    location: {
      en: 'Chest, 6 cun from the midline along the third intercostal space.',
      zh: '胸部。沿第3肋间隙，从前正中线向外量6寸。',
    },
    cautions: ['lung'],
  },
  SP20: {
    nameEn: 'All-Round Flourishing',
    location: {
      en: 'Chest, 6 cun from the midline along the second intercostal space.',
      zh: '胸部。沿第2肋间隙，从前正中线向外量6寸。',
    },
    cautions: ['lung'],
  },
  SP21: {
    nameEn: 'Great Embracement',
    location: {
      en: 'Side of the chest, where the midaxillary line crosses the sixth intercostal space.',
      zh: '侧胸部。取腋中线与第6肋间隙的交点。',
    },
    cautions: ['lung'],
  },
};
