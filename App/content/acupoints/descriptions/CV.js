export const CV_DESCRIPTIONS = {
  CV1: {
    nameEn: 'Meeting of Yin',
    location: {
      en: 'Centre of the perineum, halfway from the anus to the root of the scrotum or the posterior labial commissure.',
      zh: '会阴正中。取肛门到阴囊根部（女性为大阴唇后联合）的一半处。',
    },
    cautions: ['pregnancyRegion'],
  },
  CV2: {
    nameEn: 'Curved Bone',
    location: {
      en: 'Midline of the lower abdomen, at the upper edge of the pubic symphysis.',
      zh: '下腹正中。沿腹中线向下，摸到耻骨联合的上缘即是。',
    },
    cautions: ['pregnancyRegion', 'bladder'],
  },
  CV3: {
    nameEn: 'Central Pole',
    location: {
      en: 'Midline of the lower abdomen, 4 cun below the centre of the umbilicus.',
      zh: '下腹正中。从脐心向下量4寸。',
    },
    cautions: ['pregnancyRegion', 'bladder'],
  },
  CV4: {
    nameEn: 'Origin Pass',
    location: {
      en: 'Midline of the lower abdomen, 3 cun below the centre of the umbilicus.',
      zh: '下腹正中。从脐心向下量3寸。',
    },
    cautions: ['pregnancyRegion', 'bladder'],
  },
  CV5: {
    nameEn: 'Stone Gate',
    location: {
      en: 'Midline of the lower abdomen, 2 cun below the centre of the umbilicus.',
      zh: '下腹正中。从脐心向下量2寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  CV6: {
    nameEn: 'Sea of Qi',
    location: {
      en: 'Midline of the lower abdomen, 1.5 cun below the centre of the umbilicus.',
      zh: '下腹正中。从脐心向下量1.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  CV7: {
    nameEn: 'Yin Intersection',
    location: {
      en: 'Midline of the lower abdomen, 1 cun below the centre of the umbilicus.',
      zh: '下腹正中。从脐心向下量1寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  CV8: {
    nameEn: 'Spirit Gate Tower',
    location: {
      en: 'Middle of the umbilicus.',
      zh: '腹部。正当肚脐的中心。',
    },
    cautions: ['notNeedled'],
  },
  CV9: {
    nameEn: 'Water Divide',
    location: {
      en: 'Midline of the upper abdomen, 1 cun above the centre of the umbilicus.',
      zh: '上腹正中。从脐心向上量1寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  CV10: {
    nameEn: 'Lower Stomach Cavity',
    location: {
      en: 'Midline of the upper abdomen, 2 cun above the centre of the umbilicus.',
      zh: '上腹正中。从脐心向上量2寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  CV11: {
    nameEn: 'Interior Strengthening',
    location: {
      en: 'Midline of the upper abdomen, 3 cun above the centre of the umbilicus.',
      zh: '上腹正中。从脐心向上量3寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  CV12: {
    nameEn: 'Middle Stomach Cavity',
    location: {
      en: 'Midline of the upper abdomen, 4 cun above the centre of the umbilicus.',
      zh: '上腹正中。从脐心向上量4寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  CV13: {
    nameEn: 'Upper Stomach Cavity',
    location: {
      en: 'Midline of the upper abdomen, 5 cun above the centre of the umbilicus.',
      zh: '上腹正中。从脐心向上量5寸。',
    },
    cautions: ['pregnancyRegion', 'liverSpleen'],
  },
  CV14: {
    nameEn: 'Great Tower Gate',
    location: {
      en: 'Midline of the upper abdomen, 6 cun above the centre of the umbilicus.',
      zh: '上腹正中。从脐心向上量6寸。',
    },
    cautions: ['pregnancyRegion', 'heart', 'liverSpleen'],
  },
  CV15: {
    nameEn: 'Turtledove Tail',
    location: {
      en: 'Midline of the upper abdomen, 1 cun below the xiphisternal junction.',
      zh: '上腹正中。从剑胸结合向下量1寸。',
    },
    note: {
      en: 'Shown as in WHO, which measures from the xiphisternal junction. GB/T measures from the tip of the xiphoid process, which is lower.',
      zh: '图示依 WHO 标准，从剑胸结合量起；国标从剑突尖量起，位置稍低。',
    },
    cautions: ['heart', 'liverSpleen'],
  },
  CV16: {
    nameEn: 'Central Courtyard',
    location: {
      en: 'Midline of the chest, where the body of the sternum joins the xiphoid process.',
      zh: '胸部正中。取胸骨体与剑突相接处。',
    },
    note: {
      en: 'Shown as in WHO. GB/T uses the tip of the xiphoid process, which is lower and also shortens the cun scale of the upper abdomen.',
      zh: '图示依 WHO 标准。国标以剑突尖为准，位置稍低，上腹部的骨度分寸也随之缩短。',
    },
    cautions: ['sternum'],
  },
  CV17: {
    nameEn: 'Chest Centre',
    location: {
      en: 'Midline of the sternum, at the height of the fourth intercostal space.',
      zh: '胸骨正中。与第4肋间隙同高。',
    },
    cautions: ['sternum'],
  },
  CV18: {
    nameEn: 'Jade Hall',
    location: {
      en: 'Midline of the sternum, at the height of the third intercostal space.',
      zh: '胸骨正中。与第3肋间隙同高。',
    },
    cautions: ['sternum'],
  },
  CV19: {
    nameEn: 'Purple Palace',
    location: {
      en: 'Midline of the sternum, at the height of the second intercostal space.',
      zh: '胸骨正中。与第2肋间隙同高。',
    },
  },
  CV20: {
    nameEn: 'Florid Canopy',
    location: {
      en: 'Midline of the sternum, at the height of the first intercostal space.',
      zh: '胸骨正中。与第1肋间隙同高。',
    },
  },
  CV21: {
    nameEn: 'Jade Pivot',
    location: {
      en: 'Midline of the manubrium, 1 cun below the suprasternal fossa.',
      zh: '胸骨柄正中。从胸骨上窝向下量1寸。',
    },
  },
  CV22: {
    nameEn: 'Celestial Chimney',
    location: {
      en: 'Base of the throat, in the middle of the suprasternal fossa.',
      zh: '颈前下端。取胸骨上窝的正中。',
    },
    cautions: ['lung', 'trachea'],
  },
  CV23: {
    nameEn: 'Ridge Spring',
    location: {
      en: 'Midline of the throat, above the thyroid cartilage, in the dip just above the hyoid bone.',
      zh: '颈前正中。由喉结向上，取舌骨上方的凹陷。',
    },
  },
  CV24: {
    nameEn: 'Sauce Receptacle',
    location: {
      en: 'Midline of the chin, in the dip of the mentolabial groove under the lower lip.',
      zh: '下唇之下。取颏唇沟中点的凹陷。',
    },
  },
};
