export const GB_DESCRIPTIONS = {
  GB1: {
    nameEn: 'Pupil Bone Hole',
    location: {
      en: 'Beside the eye, in the dip 0.5 cun out from the outer canthus.',
      zh: '眼外侧。从外眼角向外量0.5寸，取该处的凹陷。',
    },
  },
  GB2: {
    nameEn: 'Auditory Convergence',
    location: {
      en: 'In front of the intertragic notch and behind the condyle of the mandible, in the hollow that opens with the mouth.',
      zh: '耳前。微张口，取屏间切迹之前、下颌骨髁突之后的凹陷。',
    },
  },
  GB3: {
    nameEn: 'Above the Joint',
    location: {
      en: 'Temple, straight above ST7, in the dip just above the middle of the zygomatic arch.',
      zh: '颞部。由下关垂直向上，取颧弓中点上方的凹陷。',
    },
  },
  GB4: {
    nameEn: 'Forehead Fullness',
    location: {
      en: 'Temple, one quarter of the way from ST8 to GB7 along the curve of the hairline.',
      zh: '颞部。顺鬓发的弧度，取头维到曲鬓的1/4处。',
    },
  },
  GB5: {
    nameEn: 'Suspended Skull',
    location: {
      en: 'Temple, halfway from ST8 to GB7 along the curve of the hairline.',
      zh: '颞部。顺鬓发的弧度，取头维到曲鬓的一半处。',
    },
  },
  GB6: {
    nameEn: 'Suspended Tuft',
    location: {
      en: 'Temple, three quarters of the way from ST8 to GB7 along the curve of the hairline.',
      zh: '颞部。顺鬓发的弧度，取头维到曲鬓的3/4处。',
    },
  },
  GB7: {
    nameEn: 'Temporal Hairline Curve',
    location: {
      en: 'Temple, at the height of the apex of the ear, straight above the back edge of the sideburn.',
      zh: '颞部。由鬓角后缘垂直向上，与耳尖同高。',
    },
  },
  GB8: {
    nameEn: 'Valley Lead',
    location: {
      en: 'Side of the head, straight above the apex of the ear, 1.5 cun inside the hairline.',
      zh: '头侧。由耳尖垂直向上，进入发际1.5寸。',
    },
  },
  GB9: {
    nameEn: 'Celestial Surge',
    location: {
      en: 'Side of the head, straight above the back edge of the root of the ear, 2 cun inside the hairline.',
      zh: '头侧。由耳根的后缘垂直向上，进入发际2寸。',
    },
    note: { en: 'It lies 0.5 cun behind GB8.', zh: '在率谷后0.5寸。' },
  },
  GB10: {
    nameEn: 'Floating White',
    location: {
      en: 'Behind the ear and above the mastoid process, one third of the way from GB9 to GB12 along a curve that follows the ear.',
      zh: '耳后，乳突的后上方。顺耳郭的弧度，取天冲到完骨的1/3处。',
    },
  },
  GB11: {
    nameEn: 'Head Orifice Yin',
    location: {
      en: 'Behind the ear and above the mastoid process, two thirds of the way from GB9 to GB12 along a curve that follows the ear.',
      zh: '耳后，乳突的后上方。顺耳郭的弧度，取天冲到完骨的2/3处。',
    },
  },
  GB12: {
    nameEn: 'Completion Bone',
    location: {
      en: 'Upper neck, in the hollow just behind and below the mastoid process.',
      zh: '颈侧上端。摸到乳突，取其后下的凹陷。',
    },
  },
  GB13: {
    nameEn: 'Spirit Root',
    location: {
      en: 'Front of the scalp, 0.5 cun behind the anterior hairline and 3 cun from the midline.',
      zh: '前头部。从前发际向后量0.5寸，距头正中线3寸。',
    },
  },
  GB14: {
    nameEn: 'Yang White',
    location: {
      en: 'Forehead, straight above the pupil, 1 cun above the eyebrow.',
      zh: '前额。由瞳孔垂直向上，从眉毛向上量1寸。',
    },
  },
  GB15: {
    nameEn: 'Head Overlooking Tears',
    location: {
      en: 'Front of the scalp, in line with the pupil, 0.5 cun behind the anterior hairline.',
      zh: '前头部。与瞳孔在同一纵线上，从前发际向后量0.5寸。',
    },
  },
  GB16: {
    nameEn: 'Eye Window',
    location: {
      en: 'Top of the head, in line with the pupil, 1.5 cun behind the anterior hairline.',
      zh: '头顶部。与瞳孔在同一纵线上，从前发际向后量1.5寸。',
    },
  },
  GB17: {
    nameEn: 'Upright Construction',
    location: {
      en: 'Top of the head, in line with the pupil, 2.5 cun behind the anterior hairline.',
      zh: '头顶部。与瞳孔在同一纵线上，从前发际向后量2.5寸。',
    },
  },
  GB18: {
    nameEn: 'Spirit Support',
    location: {
      en: 'Top of the head, in line with the pupil, 4 cun behind the anterior hairline.',
      zh: '头顶部。与瞳孔在同一纵线上，从前发际向后量4寸。',
    },
  },
  GB19: {
    nameEn: 'Brain Hollow',
    location: {
      en: 'Back of the head, straight above GB20, at the height of the upper edge of the external occipital protuberance.',
      zh: '后头部。由风池垂直向上，与枕外隆凸上缘同高。',
    },
  },
  GB20: {
    nameEn: 'Wind Pool',
    location: {
      en: 'Nape, under the occipital bone and level with GV16, in the hollow that separates the sternocleidomastoid from trapezius.',
      zh: '项部。在枕骨下方与风府同高，取胸锁乳突肌与斜方肌所夹的凹陷。',
    },
    cautions: ['medulla'],
  },
  GB21: {
    nameEn: 'Shoulder Well',
    location: {
      en: 'Crest of the shoulder, halfway from the spinous process of C7 to the outer end of the acromion.',
      zh: '肩上。取第7颈椎棘突到肩峰外端的一半处。',
    },
    cautions: ['pregnancy', 'lung'],
  },
  GB22: {
    nameEn: 'Armpit Abyss',
    location: {
      en: 'Side of the chest, where the midaxillary line crosses the fourth intercostal space.',
      zh: '侧胸部。取腋中线与第4肋间隙的交点。',
    },
    cautions: ['lung'],
  },
  GB23: {
    nameEn: 'Sinew Seat',
    location: {
      en: 'Side of the chest, in the fourth intercostal space, 1 cun in front of the midaxillary line.',
      zh: '侧胸部。沿第4肋间隙，从腋中线向前量1寸。',
    },
    cautions: ['lung'],
  },
  GB24: {
    nameEn: 'Sun and Moon',
    location: {
      en: 'Chest, 4 cun from the midline along the seventh intercostal space.',
      zh: '胸部。沿第7肋间隙，从前正中线向外量4寸。',
    },
    cautions: ['lung', 'liverSpleen'],
  },
  GB25: {
    nameEn: 'Capital Gate',
    location: {
      en: 'Flank, just under the free end of the twelfth rib.',
      zh: '侧腰部。摸到第12肋的游离端，取其下方。',
    },
    cautions: ['liverSpleen', 'kidney'],
  },
  GB26: {
    nameEn: 'Girdling Vessel',
    location: {
      en: 'Flank, straight below the free end of the eleventh rib, at the height of the umbilicus.',
      zh: '侧腹部。由第11肋的游离端垂直向下，与脐同高。',
    },
    cautions: ['pregnancyRegion'],
  },
  GB27: {
    nameEn: 'Fifth Pivot',
    location: {
      en: 'Lower abdomen, just medial to the anterior superior iliac spine, 3 cun below the height of the umbilicus.',
      zh: '下腹外侧。比脐低3寸，紧靠髂前上棘的内侧。',
    },
    cautions: ['pregnancyRegion'],
  },
  GB28: {
    nameEn: 'Linking Path',
    location: {
      en: 'Lower abdomen, 0.5 cun down and inward from the anterior superior iliac spine.',
      zh: '下腹外侧。从髂前上棘斜向内下量0.5寸。',
    },
    cautions: ['pregnancyRegion'],
  },
  GB29: {
    nameEn: 'Squatting Bone Hole',
    location: {
      en: 'Hip, halfway from the anterior superior iliac spine to the most prominent part of the greater trochanter.',
      zh: '髋部。取髂前上棘到股骨大转子最突出处的一半处。',
    },
  },
  GB30: {
    nameEn: 'Jumping Round',
    location: {
      en: 'Buttock, one third of the way from the most prominent part of the greater trochanter to the sacral hiatus.',
      zh: '臀部。取股骨大转子最突出处到骶管裂孔的1/3处。',
    },
    note: {
      en: 'WHO also records an alternative location: one third of the way from the greater trochanter to the anterior superior iliac spine.',
      zh: 'WHO 标准另列一种定位：股骨大转子到髂前上棘的1/3处。',
    },
    cautions: ['nerve'],
  },
  GB31: {
    nameEn: 'Wind Market',
    location: {
      en: 'Outer thigh, 9 cun above the popliteal crease, just behind the iliotibial band.',
      zh: '大腿外侧。从腘横纹向上量9寸，紧靠髂胫束的后方。',
    },
    note: {
      en: 'Shown as in GB/T. WHO uses the spot that the tip of the middle finger reaches when the arm hangs at the side.',
      zh: '图示依国标。WHO 标准取直立垂手时中指尖所到之处。',
    },
  },
  GB32: {
    nameEn: 'Central River',
    location: {
      en: 'Outer thigh, 7 cun above the popliteal crease, just behind the iliotibial band.',
      zh: '大腿外侧。从腘横纹向上量7寸，紧靠髂胫束的后方。',
    },
  },
  GB33: {
    nameEn: 'Knee Yang Pass',
    location: {
      en: 'Outer knee, behind and above the lateral epicondyle of the femur, in the hollow that separates the iliotibial band from the biceps femoris tendon.',
      zh: '膝外侧。由股骨外上髁向后上，取髂胫束与股二头肌腱所夹的凹陷。',
    },
  },
  GB34: {
    nameEn: 'Yang Mound Spring',
    location: {
      en: 'Outer side below the knee, in the hollow just in front of and below the head of the fibula.',
      zh: '膝下外侧。摸到腓骨头，取其前下的凹陷。',
    },
    cautions: ['nerve'],
  },
  GB35: {
    nameEn: 'Yang Intersection',
    location: {
      en: 'Outer lower leg, 7 cun above the tip of the lateral malleolus, just behind the fibula.',
      zh: '小腿外侧。从外踝尖向上量7寸，紧靠腓骨的后方。',
    },
  },
  GB36: {
    nameEn: 'Outer Hill',
    location: {
      en: 'Outer lower leg, 7 cun above the tip of the lateral malleolus, just in front of the fibula.',
      zh: '小腿外侧。从外踝尖向上量7寸，紧靠腓骨的前方。',
    },
  },
  GB37: {
    nameEn: 'Bright Light',
    location: {
      en: 'Outer lower leg, 5 cun above the tip of the lateral malleolus, just in front of the fibula.',
      zh: '小腿外侧。从外踝尖向上量5寸，紧靠腓骨的前方。',
    },
  },
  GB38: {
    nameEn: 'Yang Assistance',
    location: {
      en: 'Outer lower leg, 4 cun above the tip of the lateral malleolus, just in front of the fibula.',
      zh: '小腿外侧。从外踝尖向上量4寸，紧靠腓骨的前方。',
    },
  },
  GB39: {
    nameEn: 'Suspended Bell',
    location: {
      en: 'Outer lower leg, 3 cun above the tip of the lateral malleolus, just in front of the fibula.',
      zh: '小腿外侧。从外踝尖向上量3寸，紧靠腓骨的前方。',
    },
  },
  GB40: {
    nameEn: 'Hill Ruins',
    location: {
      en: 'Outer ankle, in the hollow in front of and below the lateral malleolus, lateral to the extensor digitorum longus tendon.',
      zh: '踝前外侧。由外踝向前下，取趾长伸肌腱外侧的凹陷。',
    },
  },
  GB41: {
    nameEn: 'Foot Overlooking Tears',
    location: {
      en: 'Top of the foot, in the dip just distal to where the fourth and fifth metatarsal bases meet, lateral to the extensor tendon of the little toe.',
      zh: '足背。取第4、5跖骨底相接处远端的凹陷，在小趾的趾长伸肌腱外侧。',
    },
  },
  GB42: {
    nameEn: 'Earth Five Meetings',
    location: {
      en: 'Top of the foot, in the fourth intermetatarsal space, in the dip just proximal to the fourth metatarsophalangeal joint.',
      zh: '足背。在第4、5跖骨的间隙内，取第4跖趾关节近端的凹陷。',
    },
  },
  GB43: {
    nameEn: 'Pinched Ravine',
    location: {
      en: 'Top of the foot, just proximal to the edge of the web that joins the fourth and fifth toes.',
      zh: '足背。在第4、5趾之间，取趾蹼缘稍近端处。',
    },
  },
  GB44: {
    nameEn: 'Foot Orifice Yin',
    location: {
      en: 'Fourth toe, 0.1 cun (finger measure) outward and back from the lateral corner of the base of the nail.',
      zh: '第4趾末节。从外侧甲根角斜向近端旁开0.1寸（指寸）。',
    },
  },
};
