export const BL_DESCRIPTIONS = {
  BL1: {
    nameEn: 'Bright Eyes',
    location: {
      en: 'Just above and medial to the inner canthus, in the dip against the medial wall of the orbit.',
      zh: '眼内侧。由内眼角稍向内上，取贴近眶内侧壁的凹陷。',
    },
    cautions: ['eye'],
  },
  BL2: {
    nameEn: 'Bamboo Gathering',
    location: {
      en: 'Medial end of the eyebrow, in the dip over the frontal notch.',
      zh: '眉的内侧端。取额切迹所在的凹陷。',
    },
  },
  BL3: {
    nameEn: 'Eyebrow Ascension',
    location: {
      en: 'Front of the scalp, 0.5 cun inside the hairline, straight above the frontal notch and halfway from GV24 to BL4.',
      zh: '前头部。由额切迹垂直向上，进入发际0.5寸，正当神庭与曲差的中间。',
    },
  },
  BL4: {
    nameEn: 'Deviating Turn',
    location: {
      en: 'Front of the scalp, 0.5 cun behind the anterior hairline and 1.5 cun from the midline.',
      zh: '前头部。从前发际向后量0.5寸，距头正中线1.5寸。',
    },
  },
  BL5: {
    nameEn: 'Fifth Place',
    location: {
      en: 'Front of the scalp, 1 cun behind the anterior hairline and 1.5 cun from the midline.',
      zh: '前头部。从前发际向后量1寸，距头正中线1.5寸。',
    },
  },
  BL6: {
    nameEn: 'Light Guard',
    location: {
      en: 'Top of the head, 2.5 cun behind the anterior hairline and 1.5 cun from the midline.',
      zh: '头顶部。从前发际向后量2.5寸，距头正中线1.5寸。',
    },
  },
  BL7: {
    nameEn: 'Celestial Connection',
    location: {
      en: 'Top of the head, 4 cun behind the anterior hairline and 1.5 cun from the midline.',
      zh: '头顶部。从前发际向后量4寸，距头正中线1.5寸。',
    },
  },
  BL8: {
    nameEn: 'Declining Connection',
    location: {
      en: 'Top of the head, 5.5 cun behind the anterior hairline and 1.5 cun from the midline.',
      zh: '头顶部。从前发际向后量5.5寸，距头正中线1.5寸。',
    },
  },
  BL9: {
    nameEn: 'Jade Pillow',
    location: {
      en: 'Back of the head, 1.3 cun from the midline, at the height of the upper edge of the external occipital protuberance.',
      zh: '后头部。与枕外隆凸上缘同高，距后正中线1.3寸。',
    },
  },
  BL10: {
    nameEn: 'Celestial Pillar',
    location: {
      en: 'Nape, in the dip at the lateral edge of trapezius, at the height of the upper edge of the spinous process of C2.',
      zh: '项部。与第2颈椎棘突上缘同高，取斜方肌外侧的凹陷。',
    },
    cautions: ['medulla'],
  },
  BL11: {
    nameEn: 'Great Shuttle',
    location: {
      en: 'Upper back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T1.',
      zh: '上背部。与第1胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL12: {
    nameEn: 'Wind Gate',
    location: {
      en: 'Upper back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T2.',
      zh: '上背部。与第2胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL13: {
    nameEn: 'Lung Shu',
    location: {
      en: 'Upper back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T3.',
      zh: '上背部。与第3胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL14: {
    nameEn: 'Jueyin Shu',
    location: {
      en: 'Upper back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T4.',
      zh: '上背部。与第4胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL15: {
    nameEn: 'Heart Shu',
    location: {
      en: 'Upper back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T5.',
      zh: '上背部。与第5胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL16: {
    nameEn: 'Governor Shu',
    location: {
      en: 'Upper back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T6.',
      zh: '上背部。与第6胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL17: {
    nameEn: 'Diaphragm Shu',
    location: {
      en: 'Upper back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T7.',
      zh: '上背部。与第7胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL18: {
    nameEn: 'Liver Shu',
    location: {
      en: 'Middle back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T9.',
      zh: '背部。与第9胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL19: {
    nameEn: 'Gallbladder Shu',
    location: {
      en: 'Middle back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T10.',
      zh: '背部。与第10胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL20: {
    nameEn: 'Spleen Shu',
    location: {
      en: 'Middle back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T11.',
      zh: '背部。与第11胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung'],
  },
  BL21: {
    nameEn: 'Stomach Shu',
    location: {
      en: 'Middle back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of T12.',
      zh: '背部。与第12胸椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['lung', 'kidney'],
  },
  BL22: {
    nameEn: 'Triple Burner Shu',
    location: {
      en: 'Lower back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of L1.',
      zh: '腰部。与第1腰椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['pregnancyRegion', 'kidney'],
  },
  BL23: {
    nameEn: 'Kidney Shu',
    location: {
      en: 'Lower back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of L2.',
      zh: '腰部。与第2腰椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['pregnancyRegion', 'kidney'],
  },
  BL24: {
    nameEn: 'Sea of Qi Shu',
    location: {
      en: 'Lower back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of L3.',
      zh: '腰部。与第3腰椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL25: {
    nameEn: 'Large Intestine Shu',
    location: {
      en: 'Lower back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of L4.',
      zh: '腰部。与第4腰椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL26: {
    nameEn: 'Origin Pass Shu',
    location: {
      en: 'Lower back, 1.5 cun from the midline, at the height of the lower edge of the spinous process of L5.',
      zh: '腰部。与第5腰椎棘突下缘同高，距后正中线1.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL27: {
    nameEn: 'Small Intestine Shu',
    location: {
      en: 'Sacrum, 1.5 cun from the midline, at the height of the first posterior sacral foramen.',
      zh: '骶部。与第1骶后孔同高，距后正中线1.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL28: {
    nameEn: 'Bladder Shu',
    location: {
      en: 'Sacrum, 1.5 cun from the midline, at the height of the second posterior sacral foramen.',
      zh: '骶部。与第2骶后孔同高，距后正中线1.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL29: {
    nameEn: 'Central Backbone Shu',
    location: {
      en: 'Sacrum, 1.5 cun from the midline, at the height of the third posterior sacral foramen.',
      zh: '骶部。与第3骶后孔同高，距后正中线1.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL30: {
    nameEn: 'White Ring Shu',
    location: {
      en: 'Sacrum, 1.5 cun from the midline, at the height of the fourth posterior sacral foramen.',
      zh: '骶部。与第4骶后孔同高，距后正中线1.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL31: {
    nameEn: 'Upper Bone Hole',
    location: {
      en: 'Sacrum, in the dip over the first posterior sacral foramen.',
      zh: '骶部。取第1骶后孔所在的凹陷。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL32: {
    nameEn: 'Second Bone Hole',
    location: {
      en: 'Sacrum, in the dip over the second posterior sacral foramen.',
      zh: '骶部。取第2骶后孔所在的凹陷。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL33: {
    nameEn: 'Central Bone Hole',
    location: {
      en: 'Sacrum, in the dip over the third posterior sacral foramen.',
      zh: '骶部。取第3骶后孔所在的凹陷。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL34: {
    nameEn: 'Lower Bone Hole',
    location: {
      en: 'Sacrum, in the dip over the fourth posterior sacral foramen.',
      zh: '骶部。取第4骶后孔所在的凹陷。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL35: {
    nameEn: 'Meeting of Yang',
    location: {
      en: 'Buttock, 0.5 cun to the side of the tip of the coccyx.',
      zh: '臀部。摸到尾骨尖，向外量0.5寸。',
    },
    cautions: ['rectum'],
  },
  BL36: {
    nameEn: 'Support',
    location: {
      en: 'Top of the back of the thigh, halfway along the gluteal fold.',
      zh: '大腿后面上端。沿臀下横纹取其正中。',
    },
    cautions: ['nerve'],
  },
  BL37: {
    nameEn: 'Gate of Abundance',
    location: {
      en: 'Back of the thigh, 6 cun below the gluteal fold, in the groove that separates biceps femoris from semitendinosus.',
      zh: '大腿后面。从臀下横纹向下量6寸，取股二头肌与半腱肌的间隙。',
    },
    cautions: ['nerve'],
  },
  BL38: {
    nameEn: 'Superficial Cleft',
    location: {
      en: 'Back of the knee, 1 cun above the popliteal crease, on the medial side of the biceps femoris tendon.',
      zh: '膝后。沿股二头肌腱的内侧，从腘横纹向上量1寸。',
    },
  },
  BL39: {
    nameEn: 'Bend Yang',
    location: {
      en: 'Outer end of the popliteal crease, on the medial side of the biceps femoris tendon.',
      zh: '腘横纹的外侧端。摸到股二头肌腱，取其内侧。',
    },
  },
  BL40: {
    nameEn: 'Bend Centre',
    location: {
      en: 'Back of the knee, halfway along the popliteal crease.',
      zh: '膝后。沿腘横纹取其正中。',
    },
    cautions: ['artery', 'nerve'],
  },
  BL41: {
    nameEn: 'Attached Branch',
    location: {
      en: 'Upper back, 3 cun from the midline, at the height of the lower edge of the spinous process of T2.',
      zh: '上背部。与第2胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  BL42: {
    nameEn: 'Corporeal Soul Door',
    location: {
      en: 'Upper back, 3 cun from the midline, at the height of the lower edge of the spinous process of T3.',
      zh: '上背部。与第3胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  BL43: {
    nameEn: 'Vital Region',
    location: {
      en: 'Upper back, 3 cun from the midline, at the height of the lower edge of the spinous process of T4.',
      zh: '上背部。与第4胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  BL44: {
    nameEn: 'Spirit Hall',
    location: {
      en: 'Upper back, 3 cun from the midline, at the height of the lower edge of the spinous process of T5.',
      zh: '上背部。与第5胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  BL45: {
    nameEn: 'Cry of Pain',
    location: {
      en: 'Upper back, 3 cun from the midline, at the height of the lower edge of the spinous process of T6.',
      zh: '上背部。与第6胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  BL46: {
    nameEn: 'Diaphragm Pass',
    location: {
      en: 'Upper back, 3 cun from the midline, at the height of the lower edge of the spinous process of T7.',
      zh: '上背部。与第7胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  BL47: {
    nameEn: 'Ethereal Soul Gate',
    location: {
      en: 'Middle back, 3 cun from the midline, at the height of the lower edge of the spinous process of T9.',
      zh: '背部。与第9胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  BL48: {
    nameEn: 'Yang Headrope',
    location: {
      en: 'Middle back, 3 cun from the midline, at the height of the lower edge of the spinous process of T10.',
      zh: '背部。与第10胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  BL49: {
    nameEn: 'Abode of Thought',
    location: {
      en: 'Middle back, 3 cun from the midline, at the height of the lower edge of the spinous process of T11.',
      zh: '背部。与第11胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  BL50: {
    nameEn: 'Stomach Granary',
    location: {
      en: 'Middle back, 3 cun from the midline, at the height of the lower edge of the spinous process of T12.',
      zh: '背部。与第12胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung', 'kidney'],
  },
  BL51: {
    nameEn: 'Vitals Gate',
    location: {
      en: 'Lower back, 3 cun from the midline, at the height of the lower edge of the spinous process of L1.',
      zh: '腰部。与第1腰椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['pregnancyRegion', 'kidney'],
  },
  BL52: {
    nameEn: 'Will Chamber',
    location: {
      en: 'Lower back, 3 cun from the midline, at the height of the lower edge of the spinous process of L2.',
      zh: '腰部。与第2腰椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['pregnancyRegion', 'kidney'],
  },
  BL53: {
    nameEn: 'Bladder Vitals',
    location: {
      en: 'Buttock, 3 cun from the midline, at the height of the second posterior sacral foramen.',
      zh: '臀部。与第2骶后孔同高，距后正中线3寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  BL54: {
    nameEn: 'Sequential Limit',
    location: {
      en: 'Buttock, 3 cun from the midline, at the height of the fourth posterior sacral foramen.',
      zh: '臀部。与第4骶后孔同高，距后正中线3寸。',
    },
    cautions: ['nerve'],
  },
  BL55: {
    nameEn: 'Yang Union',
    location: {
      en: 'Upper calf, 2 cun below the popliteal crease, in the groove that separates the two heads of gastrocnemius.',
      zh: '小腿后面上部。从腘横纹向下量2寸，取腓肠肌两头的间隙。',
    },
  },
  BL56: {
    nameEn: 'Sinew Support',
    location: {
      en: 'Calf, 5 cun below the popliteal crease, in the groove that separates the two bellies of gastrocnemius.',
      zh: '小腿后面。从腘横纹向下量5寸，取腓肠肌两个肌腹的间隙。',
    },
  },
  BL57: {
    nameEn: 'Mountain Support',
    location: {
      en: 'Calf, at the apex of the notch where the two bellies of gastrocnemius give way to the calcaneal tendon.',
      zh: '小腿后面。踮起足跟，取腓肠肌两个肌腹移行为跟腱处的人字形尖角。',
    },
  },
  BL58: {
    nameEn: 'Taking Flight',
    location: {
      en: 'Outer calf, 7 cun above BL60, where the lateral head of gastrocnemius meets the calcaneal tendon, below and lateral to BL57.',
      zh: '小腿后外侧。从昆仑向上量7寸，在承山的外下方，正当腓肠肌外侧头与跟腱相接处。',
    },
  },
  BL59: {
    nameEn: 'Instep Yang',
    location: {
      en: 'Outer lower leg, 3 cun above BL60, behind the fibula and in front of the calcaneal tendon.',
      zh: '小腿后外侧。从昆仑向上量3寸，前为腓骨，后为跟腱。',
    },
  },
  BL60: {
    nameEn: 'Kunlun Mountains',
    location: {
      en: 'Outer ankle, in the hollow behind the tip of the lateral malleolus and in front of the calcaneal tendon.',
      zh: '踝外侧。取外踝尖之后、跟腱之前的凹陷。',
    },
    cautions: ['pregnancy'],
  },
  BL61: {
    nameEn: 'Servant’s Bow',
    location: {
      en: 'Outer heel, straight below BL60 on the side of the calcaneus, where plantar and dorsal skin meet.',
      zh: '足跟外侧。由昆仑垂直向下，在跟骨外侧面，正当赤白肉际。',
    },
  },
  BL62: {
    nameEn: 'Extending Vessel',
    location: {
      en: 'Outer ankle, straight below the tip of the lateral malleolus, in the hollow above the calcaneus.',
      zh: '踝外侧。由外踝尖垂直向下，取外踝下方、跟骨上方的凹陷。',
    },
  },
  BL63: {
    nameEn: 'Metal Gate',
    location: {
      en: 'Outer side of the foot, in the hollow under the cuboid, behind the tuberosity of the fifth metatarsal.',
      zh: '足外侧。摸到第5跖骨粗隆，取其后方、骰骨下方的凹陷。',
    },
  },
  BL64: {
    nameEn: 'Capital Bone',
    location: {
      en: 'Outer edge of the foot, just distal to the tuberosity of the fifth metatarsal, where plantar and dorsal skin meet.',
      zh: '足外侧缘。摸到第5跖骨粗隆，取其远端，正当赤白肉际。',
    },
  },
  BL65: {
    nameEn: 'Bundle Bone',
    location: {
      en: 'Outer edge of the foot, in the dip just proximal to the fifth metatarsophalangeal joint, where plantar and dorsal skin meet.',
      zh: '足外侧缘。取第5跖趾关节近端的凹陷，正当赤白肉际。',
    },
  },
  BL66: {
    nameEn: 'Foot Valley Passage',
    location: {
      en: 'Outer side of the little toe, in the dip just distal to the fifth metatarsophalangeal joint, where plantar and dorsal skin meet.',
      zh: '足小趾外侧。取第5跖趾关节远端的凹陷，正当赤白肉际。',
    },
  },
  BL67: {
    nameEn: 'Reaching Yin',
    location: {
      en: 'Little toe, 0.1 cun (finger measure) outward and back from the lateral corner of the base of the nail.',
      zh: '足小趾末节。从外侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
    cautions: ['pregnancy'],
  },
};
