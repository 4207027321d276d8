export const KI_DESCRIPTIONS = {
  KI1: {
    nameEn: 'Gushing Spring',
    location: {
      en: 'Sole, one third of the way from the web of the second and third toes to the back of the heel, in the hollow that forms when the toes curl.',
      zh: '足底。取第2、3趾趾蹼缘到足跟的1/3处；屈趾时正当足心的凹陷。',
    },
  },
  KI2: {
    nameEn: 'Blazing Valley',
    location: {
      en: 'Inner edge of the foot, just under the navicular tuberosity, where plantar and dorsal skin meet.',
      zh: '足内侧缘。摸到舟骨粗隆，取其下方，正当赤白肉际。',
    },
  },
  KI3: {
    nameEn: 'Great Ravine',
    location: {
      en: 'Inner ankle, in the hollow behind the tip of the medial malleolus and in front of the calcaneal tendon.',
      zh: '踝内侧。取内踝尖之后、跟腱之前的凹陷。',
    },
  },
  KI4: {
    nameEn: 'Large Goblet',
    location: {
      en: 'Inner heel, behind and below the medial malleolus, in the dip above the calcaneus and in front of the insertion of the calcaneal tendon.',
      zh: '足跟内侧。由内踝向后下，取跟骨上方、跟腱止点前方的凹陷。',
    },
  },
  KI5: {
    nameEn: 'Water Spring',
    location: {
      en: 'Inner heel, 1 cun below KI3, in the dip in front of the calcaneal tuberosity.',
      zh: '足跟内侧。从太溪向下量1寸，取跟骨结节前方的凹陷。',
    },
  },
  KI6: {
    nameEn: 'Shining Sea',
    location: {
      en: 'Inner ankle, 1 cun below the tip of the medial malleolus, in the hollow under the bone.',
      zh: '踝内侧。从内踝尖向下量1寸，取内踝下方的凹陷。',
    },
  },
  KI7: {
    nameEn: 'Returning Flow',
    location: {
      en: 'Inner lower leg, 2 cun above the tip of the medial malleolus, just in front of the calcaneal tendon.',
      zh: '小腿后内侧。从内踝尖向上量2寸，紧靠跟腱的前方。',
    },
  },
  KI8: {
    nameEn: 'Intersection Reach',
    location: {
      en: 'Inner lower leg, 2 cun above the tip of the medial malleolus, behind the medial border of the tibia and in front of KI7.',
      zh: '小腿内侧。从内踝尖向上量2寸，在胫骨内侧缘之后、复溜之前。',
    },
    note: { en: 'It lies 0.5 cun in front of KI7.', zh: '在复溜前0.5寸。' },
  },
  KI9: {
    nameEn: 'Guest House',
    location: {
      en: 'Inner calf, 5 cun above the tip of the medial malleolus, going from KI3 toward KI10, where soleus meets the calcaneal tendon.',
      zh: '小腿后内侧。由太溪朝阴谷方向，从内踝尖向上量5寸，取比目鱼肌与跟腱的间隙。',
    },
    note: {
      en: 'WHO measures from the medial malleolus and GB/T from KI3, which is at the same height.',
      zh: 'WHO 标准从内踝尖量起，国标从与其同高的太溪量起。',
    },
  },
  KI10: {
    nameEn: 'Yin Valley',
    location: {
      en: 'Inner part of the popliteal crease, on the lateral side of the semitendinosus tendon.',
      zh: '腘横纹的内侧段。摸到半腱肌腱，取其外侧。',
    },
  },
  KI11: {
    nameEn: 'Pubic Bone',
    location: {
      en: 'Lower abdomen, 0.5 cun from the midline and 5 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量5寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion', 'bladder'],
  },
  KI12: {
    nameEn: 'Great Manifestation',
    location: {
      en: 'Lower abdomen, 0.5 cun from the midline and 4 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量4寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion', 'bladder'],
  },
  KI13: {
    nameEn: 'Qi Hole',
    location: {
      en: 'Lower abdomen, 0.5 cun from the midline and 3 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量3寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion', 'bladder'],
  },
  KI14: {
    nameEn: 'Fourfold Fullness',
    location: {
      en: 'Lower abdomen, 0.5 cun from the midline and 2 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量2寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  KI15: {
    nameEn: 'Central Flow',
    location: {
      en: 'Lower abdomen, 0.5 cun from the midline and 1 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量1寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  KI16: {
    nameEn: 'Vitals Shu',
    location: {
      en: 'Abdomen, 0.5 cun straight out from the centre of the umbilicus.',
      zh: '腹部。从脐心水平向外量0.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  KI17: {
    nameEn: 'Shang Bend',
    location: {
      en: 'Upper abdomen, 0.5 cun from the midline and 2 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量2寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  KI18: {
    nameEn: 'Stone Pass',
    location: {
      en: 'Upper abdomen, 0.5 cun from the midline and 3 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量3寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  KI19: {
    nameEn: 'Yin Metropolis',
    location: {
      en: 'Upper abdomen, 0.5 cun from the midline and 4 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量4寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  KI20: {
    nameEn: 'Abdominal Valley Passage',
    location: {
      en: 'Upper abdomen, 0.5 cun from the midline and 5 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量5寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion', 'liverSpleen'],
  },
  KI21: {
    nameEn: 'Dark Gate',
    location: {
      en: 'Upper abdomen, 0.5 cun from the midline and 6 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量6寸，再向外量0.5寸。',
    },
    cautions: ['pregnancyRegion', 'liverSpleen'],
  },
  KI22: {
    nameEn: 'Corridor Walk',
    location: {
      en: 'Chest, 2 cun from the midline along the fifth intercostal space.',
      zh: '胸部。沿第5肋间隙，从前正中线向外量2寸。',
    },
    cautions: ['lung', 'heart'],
  },
  KI23: {
    nameEn: 'Spirit Seal',
    location: {
      en: 'Chest, 2 cun from the midline along the fourth intercostal space.',
      zh: '胸部。沿第4肋间隙，从前正中线向外量2寸。',
    },
    cautions: ['lung', 'heart'],
  },
  KI24: {
    nameEn: 'Spirit Ruins',
    location: {
      en: 'Chest, 2 cun from the midline along the third intercostal space.',
      zh: '胸部。沿第3肋间隙，从前正中线向外量2寸。',
    },
    cautions: ['lung', 'heart'],
  },
  KI25: {
    nameEn: 'Spirit Storehouse',
    location: {
      en: 'Chest, 2 cun from the midline along the second intercostal space.',
      zh: '胸部。沿第2肋间隙，从前正中线向外量2寸。',
    },
    cautions: ['lung'],
  },
  KI26: {
    nameEn: 'Lively Centre',
    location: {
      en: 'Chest, 2 cun from the midline along the first intercostal space.',
      zh: '胸部。沿第1肋间隙，从前正中线向外量2寸。',
    },
    cautions: ['lung'],
  },
  KI27: {
    nameEn: 'Shu Mansion',
    location: {
      en: 'Upper chest, just under the clavicle, 2 cun from the midline.',
      zh: '上胸部。紧靠锁骨下方，距前正中线2寸。',
    },
    cautions: ['lung'],
  },
};
