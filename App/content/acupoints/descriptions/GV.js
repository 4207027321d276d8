export const GV_DESCRIPTIONS = {
  GV1: {
    nameEn: 'Long Strong',
    location: {
      en: 'Perineum, halfway from the tip of the coccyx to the anus.',
      zh: '会阴后部。取尾骨尖到肛门的一半处。',
    },
    cautions: ['rectum'],
  },
  GV2: {
    nameEn: 'Lumbar Shu',
    location: {
      en: 'Midline at the lower end of the sacrum, in the dip over the sacral hiatus.',
      zh: '骶骨下端的正中。取骶管裂孔所在的凹陷。',
    },
    cautions: ['pregnancyRegion'],
  },
  GV3: {
    nameEn: 'Lumbar Yang Pass',
    location: {
      en: 'Midline of the lower back, in the dip just under the spinous process of L4.',
      zh: '腰部正中。摸到第4腰椎棘突，取其下方的凹陷。',
    },
    cautions: ['pregnancyRegion', 'spinalCord'],
  },
  GV4: {
    nameEn: 'Life Gate',
    location: {
      en: 'Midline of the lower back, in the dip just under the spinous process of L2.',
      zh: '腰部正中。摸到第2腰椎棘突，取其下方的凹陷。',
    },
    cautions: ['pregnancyRegion', 'spinalCord'],
  },
  GV5: {
    nameEn: 'Suspended Pivot',
    location: {
      en: 'Midline of the lower back, in the dip just under the spinous process of L1.',
      zh: '腰部正中。摸到第1腰椎棘突，取其下方的凹陷。',
    },
    cautions: ['pregnancyRegion', 'spinalCord'],
  },
  GV6: {
    nameEn: 'Spinal Centre',
    location: {
      en: 'Midline of the middle back, in the dip just under the spinous process of T11.',
      zh: '背部正中。摸到第11胸椎棘突，取其下方的凹陷。',
    },
    cautions: ['spinalCord'],
  },
  GV7: {
    nameEn: 'Central Pivot',
    location: {
      en: 'Midline of the middle back, in the dip just under the spinous process of T10.',
      zh: '背部正中。摸到第10胸椎棘突，取其下方的凹陷。',
    },
    cautions: ['spinalCord'],
  },
  GV8: {
    nameEn: 'Sinew Contraction',
    location: {
      en: 'Midline of the middle back, in the dip just under the spinous process of T9.',
      zh: '背部正中。摸到第9胸椎棘突，取其下方的凹陷。',
    },
    cautions: ['spinalCord'],
  },
  GV9: {
    nameEn: 'Reaching Yang',
    location: {
      en: 'Midline of the upper back, in the dip just under the spinous process of T7.',
      zh: '上背部正中。摸到第7胸椎棘突，取其下方的凹陷。',
    },
    cautions: ['spinalCord'],
  },
  GV10: {
    nameEn: 'Spirit Tower',
    location: {
      en: 'Midline of the upper back, in the dip just under the spinous process of T6.',
      zh: '上背部正中。摸到第6胸椎棘突，取其下方的凹陷。',
    },
    cautions: ['spinalCord'],
  },
  GV11: {
    nameEn: 'Spirit Path',
    location: {
      en: 'Midline of the upper back, in the dip just under the spinous process of T5.',
      zh: '上背部正中。摸到第5胸椎棘突，取其下方的凹陷。',
    },
    cautions: ['spinalCord'],
  },
  GV12: {
    nameEn: 'Body Pillar',
    location: {
      en: 'Midline of the upper back, in the dip just under the spinous process of T3.',
      zh: '上背部正中。摸到第3胸椎棘突，取其下方的凹陷。',
    },
    cautions: ['spinalCord'],
  },
  GV13: {
    nameEn: 'Kiln Path',
    location: {
      en: 'Midline of the upper back, in the dip just under the spinous process of T1.',
      zh: '上背部正中。摸到第1胸椎棘突，取其下方的凹陷。',
    },
    cautions: ['spinalCord'],
  },
  GV14: {
    nameEn: 'Great Vertebra',
    location: {
      en: 'Midline at the base of the neck, in the dip just under the spinous process of C7.',
      zh: '项根部正中。摸到第7颈椎棘突，取其下方的凹陷。',
    },
    cautions: ['spinalCord'],
  },
  GV15: {
    nameEn: 'Mute’s Gate',
    location: {
      en: 'Midline of the nape, 0.5 cun inside the posterior hairline, in the dip just above the spinous process of C2.',
      zh: '项部正中。进入后发际0.5寸，取第2颈椎棘突上方的凹陷。',
    },
    cautions: ['medulla'],
  },
  GV16: {
    nameEn: 'Wind Mansion',
    location: {
      en: 'Midline of the nape, 0.5 cun above GV15, in the hollow under the external occipital protuberance.',
      zh: '项部正中。从哑门向上量0.5寸，取枕外隆凸下方的凹陷。',
    },
    cautions: ['medulla'],
  },
  GV17: {
    nameEn: 'Brain’s Door',
    location: {
      en: 'Midline of the back of the head, 1.5 cun below GV18, in the dip just above the external occipital protuberance.',
      zh: '后头部正中。从强间向下量1.5寸，取枕外隆凸上方的凹陷。',
    },
  },
  GV18: {
    nameEn: 'Unyielding Space',
    location: {
      en: 'Midline of the back of the head, 4 cun above the posterior hairline.',
      zh: '后头部正中。从后发际向上量4寸。',
    },
  },
  GV19: {
    nameEn: 'Behind the Vertex',
    location: {
      en: 'Midline of the back of the head, 5.5 cun above the posterior hairline.',
      zh: '后头部正中。从后发际向上量5.5寸。',
    },
  },
  GV20: {
    nameEn: 'Hundred Meetings',
    location: {
      en: 'Crown of the head, on the midline 5 cun behind the anterior hairline.',
      zh: '头顶正中。从前发际向后量5寸。',
    },
    note: {
      en: 'Shown by the cun measurement. It is also commonly found midway between the apexes of the ears, folded forward, which on this head gives a spot further forward.',
      zh: '图示按骨度分寸量取。也常折耳，取两耳尖连线的中点；在本模型上，该法所得位置偏前。',
    },
  },
  GV21: {
    nameEn: 'Before the Vertex',
    location: {
      en: 'Midline of the top of the head, 3.5 cun behind the anterior hairline.',
      zh: '头顶部正中。从前发际向后量3.5寸。',
    },
    cautions: ['fontanelle'],
  },
  GV22: {
    nameEn: 'Fontanelle Meeting',
    location: {
      en: 'Midline of the top of the head, 2 cun behind the anterior hairline.',
      zh: '头顶部正中。从前发际向后量2寸。',
    },
    cautions: ['fontanelle'],
  },
  GV23: {
    nameEn: 'Upper Star',
    location: {
      en: 'Midline of the front of the scalp, 1 cun behind the anterior hairline.',
      zh: '前头部正中。从前发际向后量1寸。',
    },
  },
  GV24: {
    nameEn: 'Spirit Court',
    location: {
      en: 'Midline of the front of the scalp, 0.5 cun behind the anterior hairline.',
      zh: '前头部正中。从前发际向后量0.5寸。',
    },
  },
  'GV24+': {
    nameEn: 'Hall of Impression',
    location: {
      en: 'Midline of the forehead, in the dip midway between the medial ends of the eyebrows.',
      zh: '前额正中。取左右眉头中间的凹陷。',
    },
    note: {
      en: 'Not one of the 361 WHO points. GB/T counts it on the Governor vessel as GV24+; other books number it GV29 or EX-HN3.',
      zh: '此穴不在 WHO 的361穴之内。国标将其归入督脉，编号 GV24+；其他书籍作 GV29 或 EX-HN3。',
    },
  },
  GV25: {
    nameEn: 'White Bone Hole',
    location: {
      en: 'Midline of the face, on the very tip of the nose.',
      zh: '面部正中。取鼻的最尖端。',
    },
  },
  GV26: {
    nameEn: 'Water Trough',
    location: {
      en: 'Upper lip, halfway down the groove of the philtrum.',
      zh: '上唇正中。沿人中沟取其一半处。',
    },
    note: {
      en: 'Shown as in WHO. GB/T places it higher, at the junction of the upper and middle thirds of the philtrum, which WHO lists as an alternative.',
      zh: '图示依 WHO 标准。国标定位稍高，在人中沟上、中1/3的交界；WHO 标准将其列为另一种定位。',
    },
  },
  GV27: {
    nameEn: 'Extremity of the Mouth',
    location: {
      en: 'Midline of the upper lip, on its tubercle, where the philtrum meets the red of the lip.',
      zh: '上唇正中。取人中沟下端与唇红相接的上唇结节。',
    },
  },
  GV28: {
    nameEn: 'Gum Intersection',
    location: {
      en: 'Inside the upper lip, where its frenulum joins the gum.',
      zh: '上唇内面。翻起上唇，取唇系带连于牙龈之处。',
    },
  },
};
