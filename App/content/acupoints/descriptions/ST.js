export const ST_DESCRIPTIONS = {
  ST1: {
    nameEn: 'Tear Container',
    location: {
      en: 'Lower eyelid, straight below the pupil, in the gap that separates the eyeball from the infraorbital margin.',
      zh: '下睑。两眼平视，由瞳孔垂直向下，取眼球与眶下缘的间隙。',
    },
    cautions: ['eye'],
  },
  ST2: {
    nameEn: 'Four Whites',
    location: {
      en: 'Cheek, below the eye, in the dip over the infraorbital foramen.',
      zh: '眼下方的面颊部。取眶下孔所在的凹陷。',
    },
    cautions: ['eye'],
  },
  ST3: {
    nameEn: 'Great Bone Hole',
    location: {
      en: 'Cheek, straight below the pupil, at the height of the lower edge of the ala of the nose.',
      zh: '面颊。由瞳孔垂直向下，与鼻翼下缘同高。',
    },
  },
  ST4: {
    nameEn: 'Earth Granary',
    location: {
      en: 'Beside the mouth, 0.4 cun (finger measure) out from the corner of the lips.',
      zh: '口旁。从口角向外量0.4寸（指寸）。',
    },
  },
  ST5: {
    nameEn: 'Great Reception',
    location: {
      en: 'Lower jaw, forward of its angle, in the dip at the front edge of the masseter where the facial artery can be felt.',
      zh: '下颌部。由下颌角向前，取咬肌附着处前方的凹陷，可触及面动脉。',
    },
    cautions: ['artery'],
  },
  ST6: {
    nameEn: 'Jawbone',
    location: {
      en: 'Cheek, about a finger’s breadth forward of and above the angle of the mandible, where the masseter bulges on clenching.',
      zh: '面颊。由下颌角向前上约一横指，咬牙时正当咬肌隆起处。',
    },
  },
  ST7: {
    nameEn: 'Below the Joint',
    location: {
      en: 'In front of the ear, in the hollow under the middle of the zygomatic arch and above the mandibular notch, with the mouth closed.',
      zh: '耳前。闭口，取颧弓中点下方、下颌切迹上方的凹陷。',
    },
  },
  ST8: {
    nameEn: 'Head Corner',
    location: {
      en: 'Corner of the forehead, 0.5 cun inside the hairline and 4.5 cun from the midline.',
      zh: '额角。从额角发际向上量0.5寸，距头正中线4.5寸。',
    },
  },
  ST9: {
    nameEn: 'Man’s Prognosis',
    location: {
      en: 'Front of the neck, at the anterior edge of the sternocleidomastoid and the height of the upper edge of the thyroid cartilage, over the carotid pulse.',
      zh: '颈前。与甲状软骨上缘同高，紧靠胸锁乳突肌前缘，可触及颈总动脉。',
    },
    cautions: ['carotid'],
  },
  ST10: {
    nameEn: 'Water Prominence',
    location: {
      en: 'Front of the neck, at the anterior edge of the sternocleidomastoid and the height of the cricoid cartilage.',
      zh: '颈前。与环状软骨同高，紧靠胸锁乳突肌前缘。',
    },
    cautions: ['carotid'],
  },
  ST11: {
    nameEn: 'Qi Abode',
    location: {
      en: 'Base of the neck, just above the sternal end of the clavicle, in the lesser supraclavicular fossa formed by the two heads of the sternocleidomastoid.',
      zh: '颈根部。锁骨胸骨端的上方，取胸锁乳突肌两头所夹的锁骨上小窝。',
    },
    cautions: ['lung', 'carotid'],
  },
  ST12: {
    nameEn: 'Empty Basin',
    location: {
      en: 'Base of the neck, 4 cun from the midline, in the greater supraclavicular fossa just above the clavicle.',
      zh: '颈根部。距前正中线4寸，取紧靠锁骨上方的锁骨上大窝。',
    },
    cautions: ['pregnancy', 'lung', 'artery'],
  },
  ST13: {
    nameEn: 'Qi Door',
    location: {
      en: 'Upper chest, just under the clavicle, 4 cun from the midline.',
      zh: '上胸部。紧靠锁骨下方，距前正中线4寸。',
    },
    cautions: ['lung'],
  },
  ST14: {
    nameEn: 'Storeroom',
    location: {
      en: 'Chest, 4 cun from the midline along the first intercostal space.',
      zh: '胸部。沿第1肋间隙，从前正中线向外量4寸。',
    },
    cautions: ['lung'],
  },
  ST15: {
    nameEn: 'Roof',
    location: {
      en: 'Chest, 4 cun from the midline along the second intercostal space.',
      zh: '胸部。沿第2肋间隙，从前正中线向外量4寸。',
    },
    cautions: ['lung'],
  },
  ST16: {
    nameEn: 'Breast Window',
    location: {
      en: 'Chest, 4 cun from the midline along the third intercostal space.',
      zh: '胸部。沿第3肋间隙，从前正中线向外量4寸。',
    },
    cautions: ['lung'],
  },
  ST17: {
    nameEn: 'Breast Centre',
    location: {
      en: 'Centre of the nipple. On a male chest this is in the fourth intercostal space, 4 cun from the midline.',
      zh: '乳头正中。男性相当于第4肋间隙，距前正中线4寸。',
    },
    cautions: ['notNeedled'],
  },
  ST18: {
    nameEn: 'Breast Root',
    location: {
      en: 'Chest, 4 cun from the midline along the fifth intercostal space.',
      zh: '胸部。沿第5肋间隙，从前正中线向外量4寸。',
    },
    cautions: ['lung', 'heart'],
  },
  ST19: {
    nameEn: 'Not Contained',
    location: {
      en: 'Upper abdomen, 2 cun from the midline and 6 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量6寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion', 'heart', 'liverSpleen'],
  },
  ST20: {
    nameEn: 'Assuming Fullness',
    location: {
      en: 'Upper abdomen, 2 cun from the midline and 5 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量5寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion', 'liverSpleen'],
  },
  ST21: {
    nameEn: 'Beam Gate',
    location: {
      en: 'Upper abdomen, 2 cun from the midline and 4 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量4寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion', 'liverSpleen'],
  },
  ST22: {
    nameEn: 'Pass Gate',
    location: {
      en: 'Upper abdomen, 2 cun from the midline and 3 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量3寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  ST23: {
    nameEn: 'Supreme Unity',
    location: {
      en: 'Upper abdomen, 2 cun from the midline and 2 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量2寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  ST24: {
    nameEn: 'Slippery Flesh Gate',
    location: {
      en: 'Upper abdomen, 2 cun from the midline and 1 cun above the height of the umbilicus.',
      zh: '上腹部。从脐心向上量1寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  ST25: {
    nameEn: 'Celestial Pivot',
    location: {
      en: 'Abdomen, 2 cun straight out from the centre of the umbilicus.',
      zh: '腹部。从脐心水平向外量2寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  ST26: {
    nameEn: 'Outer Mound',
    location: {
      en: 'Lower abdomen, 2 cun from the midline and 1 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量1寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  ST27: {
    nameEn: 'Great Gigantic',
    location: {
      en: 'Lower abdomen, 2 cun from the midline and 2 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量2寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  ST28: {
    nameEn: 'Waterway',
    location: {
      en: 'Lower abdomen, 2 cun from the midline and 3 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量3寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion', 'bladder'],
  },
  ST29: {
    nameEn: 'Return',
    location: {
      en: 'Lower abdomen, 2 cun from the midline and 4 cun below the height of the umbilicus.',
      zh: '下腹部。从脐心向下量4寸，再向外量2寸。',
    },
    cautions: ['pregnancyRegion', 'bladder'],
  },
  ST30: {
    nameEn: 'Surging Qi',
    location: {
      en: 'Groin, 2 cun from the midline, at the height of the upper edge of the pubic symphysis.',
      zh: '腹股沟。与耻骨联合上缘同高，距前正中线2寸。',
    },
    cautions: ['pregnancyRegion', 'artery', 'bladder'],
  },
  ST31: {
    nameEn: 'Thigh Joint',
    location: {
      en: 'Top of the front of the thigh, in the hollow bounded by sartorius, tensor fasciae latae and the upper end of rectus femoris.',
      zh: '大腿前面上端。取缝匠肌、阔筋膜张肌和股直肌上端围成的凹陷。',
    },
  },
  ST32: {
    nameEn: 'Crouching Rabbit',
    location: {
      en: 'Front of the thigh, 6 cun above the outer corner of the base of the patella, going toward the anterior superior iliac spine.',
      zh: '大腿前外侧。由髌底外侧端朝髂前上棘方向量6寸。',
    },
  },
  ST33: {
    nameEn: 'Yin Market',
    location: {
      en: 'Front of the thigh, 3 cun above the base of the patella, along the lateral edge of the rectus femoris tendon.',
      zh: '大腿前外侧。沿股直肌腱的外侧，从髌底向上量3寸。',
    },
  },
  ST34: {
    nameEn: 'Beam Hill',
    location: {
      en: 'Front of the thigh, 2 cun above the base of the patella, in the groove that separates vastus lateralis from the rectus femoris tendon.',
      zh: '大腿前外侧。从髌底向上量2寸，取股外侧肌与股直肌腱的间隙。',
    },
  },
  ST35: {
    nameEn: 'Calf’s Nose',
    location: {
      en: 'Front of the knee, below the patella, in the hollow on the lateral side of the patellar ligament.',
      zh: '膝前。屈膝，取髌骨下方、髌韧带外侧的凹陷。',
    },
  },
  ST36: {
    nameEn: 'Leg Three Li',
    location: {
      en: 'Front of the lower leg, on tibialis anterior, 3 cun below ST35 toward ST41, about a finger’s breadth lateral to the anterior border of the tibia.',
      zh: '小腿前面。由犊鼻朝解溪方向量3寸，正当胫骨前肌上，距胫骨前缘约一横指。',
    },
    note: {
      en: 'WHO assigns this point to the front of the lower leg and GB/T to its outer side. The position is the same.',
      zh: 'WHO 标准将此穴归于小腿前侧，国标归于小腿外侧，位置相同。',
    },
  },
  ST37: {
    nameEn: 'Upper Great Hollow',
    location: {
      en: 'Front of the lower leg, on tibialis anterior, 6 cun below ST35 toward ST41, about a finger’s breadth lateral to the anterior border of the tibia.',
      zh: '小腿前面。由犊鼻朝解溪方向量6寸，正当胫骨前肌上，距胫骨前缘约一横指。',
    },
    note: {
      en: 'WHO assigns this point to the front of the lower leg and GB/T to its outer side. The position is the same.',
      zh: 'WHO 标准将此穴归于小腿前侧，国标归于小腿外侧，位置相同。',
    },
  },
  ST38: {
    nameEn: 'Ribbon Opening',
    location: {
      en: 'Front of the lower leg, on tibialis anterior, 8 cun below ST35 toward ST41, about a finger’s breadth lateral to the anterior border of the tibia.',
      zh: '小腿前面。由犊鼻朝解溪方向量8寸，正当胫骨前肌上，距胫骨前缘约一横指。',
    },
    note: {
      en: 'WHO assigns this point to the front of the lower leg and GB/T to its outer side. The position is the same.',
      zh: 'WHO 标准将此穴归于小腿前侧，国标归于小腿外侧，位置相同。',
    },
  },
  ST39: {
    nameEn: 'Lower Great Hollow',
    location: {
      en: 'Front of the lower leg, on tibialis anterior, 9 cun below ST35 toward ST41, about a finger’s breadth lateral to the anterior border of the tibia.',
      zh: '小腿前面。由犊鼻朝解溪方向量9寸，正当胫骨前肌上，距胫骨前缘约一横指。',
    },
    note: {
      en: 'WHO assigns this point to the front of the lower leg and GB/T to its outer side. The position is the same.',
      zh: 'WHO 标准将此穴归于小腿前侧，国标归于小腿外侧，位置相同。',
    },
  },
  ST40: {
    nameEn: 'Bountiful Bulge',
    location: {
      en: 'Outer front of the lower leg, 8 cun above the tip of the lateral malleolus, at the lateral edge of tibialis anterior beside ST38.',
      zh: '小腿前外侧。从外踝尖向上量8寸，取条口外侧、胫骨前肌的外侧缘。',
    },
  },
  ST41: {
    nameEn: 'Ravine Divide',
    location: {
      en: 'Middle of the front of the ankle, in the hollow that separates the extensor hallucis longus and extensor digitorum longus tendons.',
      zh: '踝前正中。取拇长伸肌腱与趾长伸肌腱所夹的凹陷。',
    },
  },
  ST42: {
    nameEn: 'Surging Yang',
    location: {
      en: 'Top of the foot, where the base of the second metatarsal meets the intermediate cuneiform, over the dorsalis pedis pulse.',
      zh: '足背。取第2跖骨底与中间楔骨相接处，可触及足背动脉。',
    },
    cautions: ['artery'],
  },
  ST43: {
    nameEn: 'Sunken Valley',
    location: {
      en: 'Top of the foot, in the second intermetatarsal space, in the dip just proximal to the second metatarsophalangeal joint.',
      zh: '足背。在第2、3跖骨的间隙内，取第2跖趾关节近端的凹陷。',
    },
  },
  ST44: {
    nameEn: 'Inner Court',
    location: {
      en: 'Top of the foot, just proximal to the edge of the web that joins the second and third toes.',
      zh: '足背。在第2、3趾之间，取趾蹼缘稍近端处。',
    },
  },
  ST45: {
    nameEn: 'Severe Mouth',
    location: {
      en: 'Second toe, 0.1 cun (finger measure) outward and back from the lateral corner of the base of the nail.',
      zh: '第2趾末节。从外侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
  },
};
