export const TE_DESCRIPTIONS = {
  TE1: {
    nameEn: 'Passage Surge',
    location: {
      en: 'Ring finger, 0.1 cun (finger measure) outward and back from the ulnar corner of the base of the nail.',
      zh: '无名指末节。从尺侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
  },
  TE2: {
    nameEn: 'Fluid Gate',
    location: {
      en: 'Back of the hand, just proximal to the edge of the web that joins the ring and little fingers.',
      zh: '手背。在无名指与小指之间，取指蹼缘稍近端处。',
    },
  },
  TE3: {
    nameEn: 'Central Islet',
    location: {
      en: 'Back of the hand, in the space between the fourth and fifth metacarpals, in the dip just proximal to the fourth metacarpophalangeal joint.',
      zh: '手背。在第4、5掌骨的间隙内，取第4掌指关节近端的凹陷。',
    },
  },
  TE4: {
    nameEn: 'Yang Pool',
    location: {
      en: 'Back of the wrist, where the dorsal crease dips on the ulnar side of the extensor digitorum tendon.',
      zh: '腕背。沿腕背侧横纹摸到指伸肌腱，取其尺侧的凹陷。',
    },
  },
  TE5: {
    nameEn: 'Outer Pass',
    location: {
      en: 'Back of the forearm, 2 cun above the dorsal wrist crease, midway across the gap from radius to ulna.',
      zh: '前臂背面。从腕背侧横纹向上量2寸，取桡、尺两骨的正中间。',
    },
  },
  TE6: {
    nameEn: 'Branch Ditch',
    location: {
      en: 'Back of the forearm, 3 cun above the dorsal wrist crease, midway across the gap from radius to ulna.',
      zh: '前臂背面。从腕背侧横纹向上量3寸，取桡、尺两骨的正中间。',
    },
  },
  TE7: {
    nameEn: 'Convergence and Gathering',
    location: {
      en: 'Back of the forearm, 3 cun above the dorsal wrist crease, against the radial edge of the ulna beside TE6.',
      zh: '前臂背面。从腕背侧横纹向上量3寸，在支沟的尺侧，紧贴尺骨的桡侧。',
    },
  },
  TE8: {
    nameEn: 'Three Yang Connection',
    location: {
      en: 'Back of the forearm, 4 cun above the dorsal wrist crease, midway across the gap from radius to ulna.',
      zh: '前臂背面。从腕背侧横纹向上量4寸，取桡、尺两骨的正中间。',
    },
  },
  TE9: {
    nameEn: 'Four Rivers',
    location: {
      en: 'Back of the forearm, 5 cun below the tip of the olecranon, midway across the gap from radius to ulna.',
      zh: '前臂背面。从肘尖向下量5寸，取桡、尺两骨的正中间。',
    },
  },
  TE10: {
    nameEn: 'Celestial Well',
    location: {
      en: 'Back of the elbow, 1 cun above the tip of the olecranon, in the hollow that forms when the elbow bends.',
      zh: '肘后。屈肘，从肘尖向上量1寸，取该处的凹陷。',
    },
  },
  TE11: {
    nameEn: 'Clear Cold Abyss',
    location: {
      en: 'Back of the upper arm, 2 cun above the tip of the olecranon, going toward the acromial angle.',
      zh: '上臂后面。由肘尖朝肩峰角方向量2寸。',
    },
  },
  TE12: {
    nameEn: 'Dispersing Riverbed',
    location: {
      en: 'Back of the upper arm, 5 cun above the tip of the olecranon, going toward the acromial angle.',
      zh: '上臂后面。由肘尖朝肩峰角方向量5寸。',
    },
  },
  TE13: {
    nameEn: 'Upper Arm Convergence',
    location: {
      en: 'Back of the upper arm, 3 cun below the acromial angle toward the olecranon, at the posterior edge of the deltoid.',
      zh: '上臂后面。由肩峰角朝肘尖方向量3寸，正当三角肌的后下缘。',
    },
    note: {
      en: 'Shown as in WHO. GB/T gives no distance and uses the spot where this line crosses the edge of the deltoid.',
      zh: '图示依 WHO 标准。国标不给出距离，取此线与三角肌后缘的交点。',
    },
  },
  TE14: {
    nameEn: 'Shoulder Bone Hole',
    location: {
      en: 'Shoulder, in the hollow that separates the acromial angle from the greater tubercle of the humerus. It is the posterior of the two dimples seen with the arm raised.',
      zh: '肩部。取肩峰角与肱骨大结节的间隙；臂外展时出现两个凹陷，此为后一个。',
    },
  },
  TE15: {
    nameEn: 'Celestial Bone Hole',
    location: {
      en: 'Just above the superior angle of the scapula, halfway from GB21 to SI13.',
      zh: '肩胛上角的上方。取肩井到曲垣的一半处。',
    },
    cautions: ['lung'],
  },
  TE16: {
    nameEn: 'Celestial Oriel',
    location: {
      en: 'Side of the neck, in the dip just behind the sternocleidomastoid, at the height of the angle of the mandible.',
      zh: '颈侧。与下颌角同高，取胸锁乳突肌后方的凹陷。',
    },
  },
  TE17: {
    nameEn: 'Wind Screen',
    location: {
      en: 'Behind the ear lobe, in the hollow in front of the tip of the mastoid process.',
      zh: '耳垂之后。取乳突尖前面的凹陷。',
    },
    cautions: ['nerve'],
  },
  TE18: {
    nameEn: 'Spasm Vessel',
    location: {
      en: 'Behind the ear, on the middle of the mastoid process, one third of the way from TE17 to TE20 around the rim of the ear.',
      zh: '耳后乳突的正中。沿耳轮的弧度，取翳风到角孙的1/3处。',
    },
  },
  TE19: {
    nameEn: 'Skull Rest',
    location: {
      en: 'Behind the ear, two thirds of the way from TE17 to TE20 around the rim of the ear.',
      zh: '耳后。沿耳轮的弧度，取翳风到角孙的2/3处。',
    },
  },
  TE20: {
    nameEn: 'Angle Vertex',
    location: {
      en: 'Side of the head, at the hairline just above the apex of the ear.',
      zh: '头侧。将耳郭向前折，取耳尖上方的发际。',
    },
  },
  TE21: {
    nameEn: 'Ear Gate',
    location: {
      en: 'In front of the supratragic notch and behind the condyle of the mandible, in the hollow that opens with the mouth.',
      zh: '耳前。微张口，取屏上切迹之前、下颌骨髁突之后的凹陷。',
    },
    cautions: ['artery'],
  },
  TE22: {
    nameEn: 'Ear Harmony Bone Hole',
    location: {
      en: 'In front of the upper root of the ear, behind the hair of the temple and the pulse of the superficial temporal artery.',
      zh: '耳郭根部的前方。位于鬓发和颞浅动脉搏动的后面。',
    },
    cautions: ['artery'],
  },
  TE23: {
    nameEn: 'Silk Bamboo Hollow',
    location: {
      en: 'Lateral end of the eyebrow, in the dip straight above GB1.',
      zh: '眉的外侧端。取瞳子髎正上方的凹陷。',
    },
  },
};
