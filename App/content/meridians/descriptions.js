/** English name and course of each meridian. The texts are model-labelled; see docs/point-texts.md. */
export const MERIDIAN_DESCRIPTIONS = {
  LU: {
    nameEn: 'Lung Meridian of Hand Taiyin',
    course: {
      en: 'Begins in the middle burner, descends to the large intestine, then turns back past the stomach and through the diaphragm to the lung. From the throat it crosses to the upper chest and surfaces at LU1. It runs down the radial side of the front of the arm, over the radial pulse and the thenar eminence, and ends at the thumb. A branch leaves at LU7 for the index finger, where the Large Intestine meridian begins.',
      zh: '从中焦发出，先向下联络大肠，再折回经胃口、穿膈入肺。由喉部横行至胸前外上方，在中府浅出体表，沿上肢掌面桡侧下行，经寸口、鱼际，止于拇指。另有一支在列缺分出，走向食指，与大肠经相接。',
    },
  },
  LI: {
    nameEn: 'Large Intestine Meridian of Hand Yangming',
    course: {
      en: 'Begins at the index finger, passes between the first two metacarpals, and climbs the radial side of the back of the arm to the shoulder. After meeting GV14 it enters the supraclavicular fossa, from which an internal branch reaches the lung and large intestine. The surface course rises through the neck and cheek, crosses its twin at the philtrum, and ends beside the opposite nostril, where the Stomach meridian begins.',
      zh: '从食指末端开始，经第1、2掌骨之间，沿上肢背面桡侧上行到肩，与大椎相会后转入锁骨上窝，由此入里联络肺、归属大肠。体表一支经颈部上到面颊，左右两脉在人中交叉，止于对侧鼻翼旁，与胃经相接。',
    },
  },
  ST: {
    nameEn: 'Stomach Meridian of Foot Yangming',
    course: {
      en: 'Begins beside the nose and surfaces below the eye. It circles the mouth and follows the jaw, where a branch climbs in front of the ear to ST8. The main line descends the throat to the supraclavicular fossa and sends an internal branch to the stomach and spleen. It continues through the nipple, beside the umbilicus and down the front of the thigh and leg to the second toe. A branch from the dorsum of the foot joins the Spleen meridian at the great toe.',
      zh: '从鼻旁开始，在眼下浅出，绕口唇、沿下颌而行，一支经耳前上达头维。主干沿喉旁下到锁骨上窝，分支入里归属胃、联络脾；体表部分经乳头、脐旁下行，沿大腿和小腿前外侧到足背，止于第2趾。足背另分一支到足大趾，与脾经相接。',
    },
  },
  SP: {
    nameEn: 'Spleen Meridian of Foot Taiyin',
    course: {
      en: 'Begins at the great toe, follows the inner edge of the foot and passes in front of the medial malleolus. It climbs behind the tibia, crosses in front of the Liver meridian 8 cun above the ankle, and continues up the inner thigh, abdomen and chest to end under the arm at SP21. Internally it reaches the spleen and stomach and rises to the root of the tongue. A branch from the stomach joins the Heart meridian.',
      zh: '从足大趾开始，沿足内侧缘经内踝前方，贴胫骨后缘上行，在内踝上8寸处交叉到肝经之前，再经大腿内侧前部、腹部和胸部，止于腋下的大包。体内部分归属脾、联络胃，并上达舌根；由胃分出的一支进入心中，与心经相接。',
    },
  },
  HT: {
    nameEn: 'Heart Meridian of Hand Shaoyin',
    course: {
      en: 'Begins in the heart. One internal branch descends to the small intestine, and another rises beside the throat to the tissues behind the eye. The main line passes through the lung, surfaces in the axilla, and runs down the ulnar side of the front of the arm. It crosses the wrist by the pisiform bone and ends at the little finger, where the Small Intestine meridian begins.',
      zh: '从心中发出，一支向下联络小肠，一支沿咽旁上连目系。主干经肺浅出于腋窝，沿上肢掌面尺侧下行，过豌豆骨旁进入手掌，止于小指，与小肠经相接。',
    },
  },
  SI: {
    nameEn: 'Small Intestine Meridian of Hand Taiyang',
    course: {
      en: 'Begins at the little finger and climbs the ulnar edge of the hand and the back of the arm. It zigzags over the scapula, meets GV14 and enters the supraclavicular fossa, from which an internal branch reaches the heart, stomach and small intestine. The surface course rises through the neck to the cheek and ends in front of the ear. A branch from the cheek joins the Bladder meridian at the inner canthus.',
      zh: '从小指末端开始，沿手的尺侧缘和上肢背面尺侧上行，曲折经过肩胛部，与大椎相会后转入锁骨上窝，由此入里联络心，经胃归属小肠。体表一支经颈侧上到面颊，止于耳前；面颊另分一支到内眼角，与膀胱经相接。',
    },
  },
  BL: {
    nameEn: 'Bladder Meridian of Foot Taiyang',
    course: {
      en: 'Begins at the inner canthus and passes over the head, connecting with the brain. At the nape it divides into two lines, which descend the back 1.5 and 3 cun from the midline. The inner line sends a branch to the kidney and bladder. Both cross the buttock and rejoin behind the knee at BL40. The meridian then runs down the calf, behind the lateral malleolus and along the outer foot to the little toe, where the Kidney meridian begins.',
      zh: '从内眼角开始，经额部越过头顶，并入里联络脑。到项部分为两线，分别在后正中线旁1.5寸和3寸处沿背腰下行，内侧线在腰部入里联络肾、归属膀胱。两线经臀部和大腿后面，在腘窝的委中会合，再沿小腿后面、外踝后方和足外侧到小趾，与肾经相接。',
    },
  },
  KI: {
    nameEn: 'Kidney Meridian of Foot Shaoyin',
    course: {
      en: 'Begins under the little toe and surfaces on the sole. It loops behind the medial malleolus and climbs the back of the inner leg and thigh, then passes through the spine to the kidney and bladder. On the surface it ascends close to the midline of the abdomen and chest and ends under the clavicle. Internally it crosses the liver and lung to the root of the tongue, and a branch joins the Pericardium meridian in the chest.',
      zh: '从小趾下方开始，斜向足心浅出，在内踝后方绕行一圈，沿小腿和大腿内侧后部上行，穿脊柱归属肾、联络膀胱。体表部分在腹、胸前正中线两旁上行，止于锁骨下。体内部分经肝、肺到达舌根，另一支在胸中与心包经相接。',
    },
  },
  PC: {
    nameEn: 'Pericardium Meridian of Hand Jueyin',
    course: {
      en: 'Begins in the chest at the pericardium and descends through the three burners. A branch surfaces lateral to the nipple, arches over the axilla and runs down the middle of the front of the arm, between the Lung and Heart meridians. It crosses the palm and ends at the tip of the middle finger. A branch from PC8 joins the Triple Burner meridian at the ring finger.',
      zh: '从胸中发出，归属心包，向下依次联络上、中、下三焦。一支在乳头外侧浅出，上绕腋前，在肺经与心经之间沿上肢掌面正中下行，经掌心止于中指尖。另一支从劳宫分出到无名指，与三焦经相接。',
    },
  },
  TE: {
    nameEn: 'Triple Burner Meridian of Hand Shaoyang',
    course: {
      en: 'Begins at the ring finger and climbs the back of the hand, then runs between the radius and ulna and over the olecranon to the shoulder. From the supraclavicular fossa an internal branch spreads in the chest, connects with the pericardium and descends through the three burners. The surface course rises up the neck, curves around the ear and ends at the outer end of the eyebrow. It joins the Gallbladder meridian at the outer canthus.',
      zh: '从无名指末端开始，经手背、桡骨与尺骨之间和肘尖上行到肩，由锁骨上窝入里，散布胸中，联络心包，向下归属三焦。体表一支沿颈侧上行，从耳后绕到耳前，止于眉梢，并在外眼角与胆经相接。',
    },
  },
  GB: {
    nameEn: 'Gallbladder Meridian of Foot Shaoyang',
    course: {
      en: 'Begins at the outer canthus and zigzags over the side of the head: to the ear, the temple, the mastoid, the forehead and back to the nape. It crosses the shoulder, and an internal branch reaches the liver and gallbladder. The surface course descends the side of the trunk to the hip, follows the outer thigh and leg, passes in front of the lateral malleolus and ends at the fourth toe. A branch from GB41 joins the Liver meridian at the great toe.',
      zh: '从外眼角开始，在头侧往返曲折：经耳前、颞部、耳后，折向前额，再回到项部。下行过肩，分支入里联络肝、归属胆。体表部分沿胸胁下到髋部，再沿下肢外侧正中，经外踝前方止于第4趾。另一支从足临泣分出到足大趾，与肝经相接。',
    },
  },
  LR: {
    nameEn: 'Liver Meridian of Foot Jueyin',
    course: {
      en: 'Begins at the great toe, crosses the dorsum of the foot and passes in front of the medial malleolus. It crosses behind the Spleen meridian 8 cun above the ankle, climbs the inner thigh, circles the genitals and ends on the ribs at LR14. Internally it reaches the liver and gallbladder, then rises behind the throat to the eye and the vertex. A branch from the liver enters the lung and completes the circuit.',
      zh: '从足大趾开始，经足背和内踝前方上行，在内踝上8寸处交叉到脾经之后，沿大腿内侧绕过阴部，经小腹止于胁肋部的期门。体内部分归属肝、联络胆，再经喉后连目系，上达头顶。由肝分出的一支进入肺中，与肺经相接，完成一周循环。',
    },
  },
  GV: {
    nameEn: 'Governor Vessel',
    course: {
      en: 'Begins in the lower abdomen and emerges at the perineum. From below the coccyx it climbs the posterior midline to the nape, where it enters the brain. It continues over the vertex and down the forehead and nose, and ends inside the upper lip. All the yang meridians meet it, so it is called the sea of the yang meridians.',
      zh: '从小腹内发出，下出会阴，自尾骨下方沿后正中线上行到项部，并入里联络脑；再越过头顶，经前额、鼻柱，止于上唇内侧。各条阳经都与它交会，因此称为“阳脉之海”。',
    },
  },
  CV: {
    nameEn: 'Conception Vessel',
    course: {
      en: 'Begins in the lower abdomen and emerges at the perineum. It climbs the anterior midline of the abdomen, chest and throat to the groove under the lower lip. From there it circles the mouth and continues to below the eyes. It gathers the yin meridians, so it is called the sea of the yin meridians.',
      zh: '从小腹内发出，下出会阴，沿腹、胸和颈部的前正中线上行，到下唇下方的承浆，再环绕口唇，经面部到达两眼下方。它统领各条阴经，因此称为“阴脉之海”。',
    },
  },
  chong: {
    nameEn: 'Thoroughfare Vessel',
    course: {
      en: 'Begins in the lower abdomen and emerges at the perineum, with a branch that rises inside the spine. It surfaces at ST30 and climbs the abdomen with the Kidney meridian, from KI11 to KI21. It then spreads in the chest and reaches the throat and lips. Another branch descends the inner leg to the foot. It is called the sea of blood.',
      zh: '从小腹内发出，下出会阴，一支在脊柱内上行。体表部分从气冲浅出，与肾经并行，自横骨上至幽门，散布胸中，再经咽喉环绕口唇。另有一支沿下肢内侧下行到足。又称“血海”。',
    },
  },
  dai: {
    nameEn: 'Belt Vessel',
    course: {
      en: 'Begins below the lowest ribs, at the level of the second lumbar vertebra. It slants forward and down through GB26, GB27 and GB28 and encircles the waist. It is the only vessel that runs horizontally, and is said to bind the meridians that run up and down the trunk.',
      zh: '从季胁部、约平第2腰椎处发出，斜向前下，经带脉、五枢、维道三穴，环腰一周。它是唯一横行的经脉，有约束躯干部纵行各经之说。',
    },
  },
  yinwei: {
    nameEn: 'Yin Link Vessel',
    course: {
      en: 'Begins on the inner leg at KI9 and climbs the inner thigh to the abdomen, where it runs with the Spleen meridian. It meets the Liver meridian at LR14, crosses the chest and joins the Conception vessel on the throat at CV22 and CV23. It is said to link the yin meridians.',
      zh: '从小腿内侧的筑宾开始，沿大腿内侧上行到腹部，与脾经并行，在期门与肝经相会，再经胸部到颈前，在天突、廉泉与任脉会合。有维系各条阴经之说。',
    },
  },
  yangwei: {
    nameEn: 'Yang Link Vessel',
    course: {
      en: 'Begins on the outer foot at BL63 and climbs the outer leg, hip and side of the trunk to the back of the shoulder. It rises through the neck to the forehead, turns back over the head with the Gallbladder meridian, and joins the Governor vessel at GV16 and GV15. It is said to link the yang meridians.',
      zh: '从足外侧的金门开始，沿下肢外侧、髋部和胁肋上行到肩后，经颈部上达前额，再随胆经折向头后，在风府、哑门与督脉会合。有维系各条阳经之说。',
    },
  },
  yinqiao: {
    nameEn: 'Yin Heel Vessel',
    course: {
      en: 'Begins below the medial malleolus at KI6 and climbs the inner leg and thigh to the genitals. It ascends through the abdomen and chest to the supraclavicular fossa, passes in front of ST9 and crosses the cheek. It ends at the inner canthus, where it meets the Bladder meridian and the Yang Heel vessel.',
      zh: '从内踝下方的照海开始，沿小腿和大腿内侧上行到阴部，经腹、胸到锁骨上窝，再从人迎前方上过面颊，到内眼角与膀胱经、阳跷脉会合。',
    },
  },
  yangqiao: {
    nameEn: 'Yang Heel Vessel',
    course: {
      en: 'Begins below the lateral malleolus at BL62 and climbs the outer leg, hip and side of the trunk to the shoulder. It rises through the neck, past the corner of the mouth, to the inner canthus, where it meets the Yin Heel vessel. It then passes over the head and ends at GB20.',
      zh: '从外踝下方的申脉开始，沿下肢外侧、髋部和胁肋上行到肩，经颈部、口角到内眼角，与阴跷脉会合，再越过头部，止于风池。',
    },
  },
};
