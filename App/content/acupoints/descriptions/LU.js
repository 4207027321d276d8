export const LU_DESCRIPTIONS = {
  LU1: {
    nameEn: 'Central Treasury',
    location: {
      en: 'Upper outer chest, 6 cun from the midline at the height of the first intercostal space, just lateral to the infraclavicular fossa.',
      zh: '胸前外上方。与第1肋间隙同高，距前正中线6寸，紧靠锁骨下窝的外侧。',
    },
    note: { en: 'It lies 1 cun below LU2.', zh: '在云门下1寸。' },
    cautions: ['lung'],
  },
  LU2: {
    nameEn: 'Cloud Gate',
    location: {
      en: 'Upper outer chest, 6 cun from the midline, in the hollow under the clavicle on the medial side of the coracoid process.',
      zh: '胸前外上方。距前正中线6寸，取锁骨下窝内、喙突内侧的凹陷。',
    },
    cautions: ['lung'],
  },
  LU3: {
    nameEn: 'Celestial Storehouse',
    location: {
      en: 'Front of the upper arm, along the lateral edge of biceps brachii, 3 cun below the anterior axillary fold.',
      zh: '上臂前外侧。沿肱二头肌外侧缘，从腋前纹头向下量3寸。',
    },
  },
  LU4: {
    nameEn: 'Guarding White',
    location: {
      en: 'Front of the upper arm, along the lateral edge of biceps brachii, 4 cun below the anterior axillary fold.',
      zh: '上臂前外侧。沿肱二头肌外侧缘，从腋前纹头向下量4寸。',
    },
  },
  LU5: {
    nameEn: 'Cubit Marsh',
    location: {
      en: 'Front of the elbow, where the cubital crease dips on the radial side of the biceps tendon.',
      zh: '肘前。沿肘横纹摸到肱二头肌腱，取其桡侧的凹陷。',
    },
  },
  LU6: {
    nameEn: 'Collection Hole',
    location: {
      en: 'Radial side of the front of the forearm, 7 cun above the wrist crease, going from LU9 toward LU5.',
      zh: '前臂掌面桡侧。由太渊朝尺泽方向，从腕掌侧横纹向上量7寸。',
    },
  },
  LU7: {
    nameEn: 'Broken Sequence',
    location: {
      en: 'Radial edge of the forearm, 1.5 cun above the wrist crease, in the cleft that separates the abductor pollicis longus and extensor pollicis brevis tendons.',
      zh: '前臂桡侧缘。从腕掌侧横纹向上量1.5寸，取拇长展肌腱与拇短伸肌腱的间隙。',
    },
  },
  LU8: {
    nameEn: 'Channel Ditch',
    location: {
      en: 'Front of the forearm, 1 cun above the wrist crease, with the radial styloid process on one side and the radial artery on the other.',
      zh: '前臂掌面桡侧。从腕掌侧横纹向上量1寸，外为桡骨茎突，内为桡动脉。',
    },
    cautions: ['artery'],
  },
  LU9: {
    nameEn: 'Great Abyss',
    location: {
      en: 'Radial end of the palmar wrist crease, in the gap from the radial styloid process to the scaphoid, on the ulnar side of the abductor pollicis longus tendon.',
      zh: '腕掌侧横纹的桡侧端。取桡骨茎突与手舟骨的间隙，位于拇长展肌腱的尺侧。',
    },
    cautions: ['artery'],
  },
  LU10: {
    nameEn: 'Fish Border',
    location: {
      en: 'Thenar eminence, halfway along the radial side of the first metacarpal, where palmar and dorsal skin meet.',
      zh: '大鱼际。沿第1掌骨桡侧取其中点，正当掌、背皮肤交界（赤白肉际）。',
    },
  },
  LU11: {
    nameEn: 'Lesser Shang',
    location: {
      en: 'Thumb, 0.1 cun (finger measure) outward and back from the radial corner of the base of the nail.',
      zh: '拇指末节。从桡侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
  },
};
