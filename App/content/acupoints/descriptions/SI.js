export const SI_DESCRIPTIONS = {
  SI1: {
    nameEn: 'Lesser Marsh',
    location: {
      en: 'Little finger, 0.1 cun (finger measure) outward and back from the ulnar corner of the base of the nail.',
      zh: '小指末节。从尺侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
  },
  SI2: {
    nameEn: 'Front Valley',
    location: {
      en: 'Ulnar side of the little finger, in the dip just distal to the fifth metacarpophalangeal joint, where palmar and dorsal skin meet.',
      zh: '小指尺侧。取第5掌指关节远端的凹陷，正当赤白肉际。',
    },
  },
  SI3: {
    nameEn: 'Back Ravine',
    location: {
      en: 'Ulnar edge of the hand, in the dip just proximal to the fifth metacarpophalangeal joint, where palmar and dorsal skin meet.',
      zh: '手的尺侧缘。取第5掌指关节近端的凹陷，正当赤白肉际。',
    },
  },
  SI4: {
    nameEn: 'Wrist Bone',
    location: {
      en: 'Ulnar edge of the hand, in the gap from the base of the fifth metacarpal to the triquetrum, where palmar and dorsal skin meet.',
      zh: '手的尺侧缘。沿第5掌骨推向腕部，取掌骨底与三角骨的间隙，正当赤白肉际。',
    },
  },
  SI5: {
    nameEn: 'Yang Valley',
    location: {
      en: 'Ulnar side of the wrist, in the gap from the ulnar styloid process to the triquetrum.',
      zh: '腕部尺侧。摸到尺骨茎突，取其远端与三角骨的间隙。',
    },
  },
  SI6: {
    nameEn: 'Nursing the Aged',
    location: {
      en: 'Back of the forearm, 1 cun above the dorsal wrist crease, in the cleft on the radial side of the head of the ulna.',
      zh: '前臂背面尺侧。从腕背侧横纹向上量1寸，取尺骨头桡侧的骨缝。',
    },
  },
  SI7: {
    nameEn: 'Branch to the Correct',
    location: {
      en: 'Ulnar edge of the forearm, 5 cun above the dorsal wrist crease, in the groove that separates the ulna from flexor carpi ulnaris.',
      zh: '前臂尺侧缘。从腕背侧横纹向上量5寸，取尺骨与尺侧腕屈肌的间隙。',
    },
  },
  SI8: {
    nameEn: 'Small Sea',
    location: {
      en: 'Back of the inner elbow, in the groove that separates the olecranon from the medial epicondyle of the humerus.',
      zh: '肘后内侧。取尺骨鹰嘴与肱骨内上髁所夹的沟。',
    },
    cautions: ['nerve'],
  },
  SI9: {
    nameEn: 'True Shoulder',
    location: {
      en: 'Behind and below the shoulder joint, 1 cun above the end of the posterior axillary fold with the arm at the side.',
      zh: '肩后下方。垂臂，从腋后纹头向上量1寸。',
    },
    cautions: ['lung'],
  },
  SI10: {
    nameEn: 'Upper Arm Shu',
    location: {
      en: 'Back of the shoulder, straight above the posterior axillary fold, in the hollow under the spine of the scapula.',
      zh: '肩后。由腋后纹头垂直向上，取肩胛冈下方的凹陷。',
    },
  },
  SI11: {
    nameEn: 'Celestial Gathering',
    location: {
      en: 'Infraspinous fossa, one third of the way from the middle of the spine of the scapula to its inferior angle.',
      zh: '肩胛骨冈下窝。取肩胛冈中点到肩胛下角的1/3处。',
    },
  },
  SI12: {
    nameEn: 'Grasping the Wind',
    location: {
      en: 'Supraspinous fossa, above the middle of the spine of the scapula.',
      zh: '肩胛骨冈上窝。先取肩胛冈的中点，穴在其上方。',
    },
    cautions: ['lung'],
  },
  SI13: {
    nameEn: 'Crooked Wall',
    location: {
      en: 'Just above the medial end of the spine of the scapula, halfway from SI10 to the spinous process of T2.',
      zh: '肩胛冈内侧端的上方。取臑俞到第2胸椎棘突的一半处。',
    },
    cautions: ['lung'],
  },
  SI14: {
    nameEn: 'Outer Shoulder Shu',
    location: {
      en: 'Upper back, 3 cun from the midline, at the height of the lower edge of the spinous process of T1.',
      zh: '上背部。与第1胸椎棘突下缘同高，距后正中线3寸。',
    },
    cautions: ['lung'],
  },
  SI15: {
    nameEn: 'Central Shoulder Shu',
    location: {
      en: 'Base of the neck, 2 cun from the midline, at the height of the lower edge of the spinous process of C7.',
      zh: '项根部。与第7颈椎棘突下缘同高，距后正中线2寸。',
    },
    cautions: ['lung'],
  },
  SI16: {
    nameEn: 'Celestial Window',
    location: {
      en: 'Side of the neck, just behind the sternocleidomastoid, at the height of the upper edge of the thyroid cartilage.',
      zh: '颈侧。与甲状软骨上缘同高，紧靠胸锁乳突肌的后缘。',
    },
    cautions: ['carotid'],
  },
  SI17: {
    nameEn: 'Celestial Countenance',
    location: {
      en: 'Upper neck, in the hollow behind the angle of the mandible and in front of the sternocleidomastoid.',
      zh: '颈侧上部。取下颌角之后、胸锁乳突肌之前的凹陷。',
    },
    cautions: ['carotid'],
  },
  SI18: {
    nameEn: 'Cheek Bone Hole',
    location: {
      en: 'Cheek, straight below the outer canthus, in the hollow under the zygomatic bone.',
      zh: '面颊。由外眼角垂直向下，取颧骨下方的凹陷。',
    },
  },
  SI19: {
    nameEn: 'Auditory Palace',
    location: {
      en: 'In front of the middle of the tragus and behind the condyle of the mandible, in the hollow that opens with the mouth.',
      zh: '耳前。微张口，取耳屏中点之前、下颌骨髁突之后的凹陷。',
    },
  },
};
