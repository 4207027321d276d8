export const LI_DESCRIPTIONS = {
  LI1: {
    nameEn: 'Shang Yang',
    location: {
      en: 'Index finger, 0.1 cun (finger measure) outward and back from the radial corner of the base of the nail.',
      zh: '食指末节。从桡侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
  },
  LI2: {
    nameEn: 'Second Space',
    location: {
      en: 'Radial side of the index finger, in the dip just distal to the second metacarpophalangeal joint, where palmar and dorsal skin meet.',
      zh: '食指桡侧。取第2掌指关节远端的凹陷，正当赤白肉际。',
    },
  },
  LI3: {
    nameEn: 'Third Space',
    location: {
      en: 'Back of the hand, radial side, in the dip just proximal to the second metacarpophalangeal joint.',
      zh: '手背桡侧。取第2掌指关节近端、掌骨桡侧的凹陷。',
    },
  },
  LI4: {
    nameEn: 'Union Valley',
    location: {
      en: 'Back of the hand, in the first intermetacarpal space, halfway along the radial side of the second metacarpal.',
      zh: '手背虎口部。沿第2掌骨取其中点，穴在骨的桡侧。',
    },
    cautions: ['pregnancy'],
  },
  LI5: {
    nameEn: 'Yang Ravine',
    location: {
      en: 'Radial end of the dorsal wrist crease, in the anatomical snuffbox just beyond the radial styloid process.',
      zh: '腕背侧横纹的桡侧端。翘起拇指，取桡骨茎突远端的鼻烟窝。',
    },
  },
  LI6: {
    nameEn: 'Veering Passageway',
    location: {
      en: 'Radial side of the back of the forearm, 3 cun above the dorsal wrist crease, going from LI5 toward LI11.',
      zh: '前臂背面桡侧。由阳溪朝曲池方向，从腕背侧横纹向上量3寸。',
    },
  },
  LI7: {
    nameEn: 'Warm Flow',
    location: {
      en: 'Radial side of the back of the forearm, 5 cun above the dorsal wrist crease, going from LI5 toward LI11.',
      zh: '前臂背面桡侧。由阳溪朝曲池方向，从腕背侧横纹向上量5寸。',
    },
  },
  LI8: {
    nameEn: 'Lower Ridge',
    location: {
      en: 'Radial side of the back of the forearm, 4 cun below the cubital crease, going from LI11 toward LI5.',
      zh: '前臂背面桡侧。由曲池朝阳溪方向，从肘横纹向下量4寸。',
    },
  },
  LI9: {
    nameEn: 'Upper Ridge',
    location: {
      en: 'Radial side of the back of the forearm, 3 cun below the cubital crease, going from LI11 toward LI5.',
      zh: '前臂背面桡侧。由曲池朝阳溪方向，从肘横纹向下量3寸。',
    },
  },
  LI10: {
    nameEn: 'Arm Three Li',
    location: {
      en: 'Radial side of the back of the forearm, 2 cun below the cubital crease, going from LI11 toward LI5.',
      zh: '前臂背面桡侧。由曲池朝阳溪方向，从肘横纹向下量2寸。',
    },
  },
  LI11: {
    nameEn: 'Pool at the Bend',
    location: {
      en: 'Outer elbow, halfway from LU5 to the lateral epicondyle of the humerus. With the elbow bent, it lies at the outer end of the crease.',
      zh: '肘外侧。取尺泽到肱骨外上髁的一半处；屈肘时正当肘横纹外侧端。',
    },
  },
  LI12: {
    nameEn: 'Elbow Bone Hole',
    location: {
      en: 'Outer elbow, just above the lateral epicondyle of the humerus and in front of the lateral supraepicondylar ridge.',
      zh: '肘外侧。摸到肱骨外上髁，取其上方、髁上嵴的前面。',
    },
  },
  LI13: {
    nameEn: 'Arm Five Li',
    location: {
      en: 'Outer upper arm, 3 cun above the cubital crease, going from LI11 toward LI15.',
      zh: '上臂外侧。由曲池朝肩髃方向，从肘横纹向上量3寸。',
    },
    cautions: ['artery', 'nerve'],
  },
  LI14: {
    nameEn: 'Upper Arm',
    location: {
      en: 'Outer upper arm, 7 cun above LI11 toward LI15, just in front of the edge of the deltoid.',
      zh: '上臂外侧。由曲池朝肩髃方向量7寸，紧靠三角肌前缘。',
    },
    note: {
      en: 'WHO measures from LI11. GB/T goes by the edge of the deltoid and gives the distance only as approximate.',
      zh: 'WHO 标准从曲池量取；国标以三角肌前缘为准，距离只作约数。',
    },
  },
  LI15: {
    nameEn: 'Shoulder Bone',
    location: {
      en: 'Shoulder, in the hollow that separates the front corner of the acromion from the greater tubercle of the humerus. It is the anterior of the two dimples seen with the arm raised.',
      zh: '肩部。取肩峰外缘前端与肱骨大结节的间隙；臂外展时出现两个凹陷，此为前一个。',
    },
  },
  LI16: {
    nameEn: 'Great Bone',
    location: {
      en: 'Top of the shoulder, in the angle formed by the acromial end of the clavicle and the spine of the scapula.',
      zh: '肩上。取锁骨肩峰端与肩胛冈所成夹角内的凹陷。',
    },
    cautions: ['lung'],
  },
  LI17: {
    nameEn: 'Celestial Tripod',
    location: {
      en: 'Side of the neck, just behind the sternocleidomastoid, at the height of the cricoid cartilage.',
      zh: '颈侧。与环状软骨同高，紧靠胸锁乳突肌的后缘。',
    },
    cautions: ['lung', 'carotid'],
  },
  LI18: {
    nameEn: 'Protuberance Assistant',
    location: {
      en: 'Side of the neck, on the belly of the sternocleidomastoid, at the height of the upper edge of the thyroid cartilage.',
      zh: '颈侧。与甲状软骨上缘同高，正当胸锁乳突肌的肌腹。',
    },
    cautions: ['carotid'],
  },
  LI19: {
    nameEn: 'Mouth Grain Bone Hole',
    location: {
      en: 'Upper lip, straight below the outer rim of the nostril, at the height of the middle of the philtrum.',
      zh: '上唇。由鼻孔外缘垂直向下，与人中沟的中点同高。',
    },
    note: {
      en: 'Shown as in WHO. GB/T places it higher, level with the junction of the upper and middle thirds of the philtrum, which WHO lists as an alternative.',
      zh: '图示依 WHO 标准。国标定位稍高，与人中沟上、中1/3的交界同高；WHO 标准将其列为另一种定位。',
    },
  },
  LI20: {
    nameEn: 'Welcome Fragrance',
    location: {
      en: 'Beside the nose, where the nasolabial groove passes the middle of the outer edge of the ala.',
      zh: '鼻旁。取鼻唇沟内与鼻翼外缘中点同高之处。',
    },
    note: {
      en: 'WHO also records an alternative location: in the same groove, level with the lower edge of the ala.',
      zh: 'WHO 标准另列一种定位：同在鼻唇沟内，与鼻翼下缘同高。',
    },
  },
};
