// prettier-ignore
export const LIMB_INDICATIONS = [
  {
    id: 'windStroke', nameEn: 'Wind stroke', nameZh: '中风',
    spellings: ['风痱', '(?<![手胸腹肠目出未])中风(?![热寒汗])'],
    synonyms: ['stroke', 'apoplexy', '脑卒中', '卒中'],
  },
  {
    id: 'paralysisOfOneSide', nameEn: 'Paralysis of one side', nameZh: '半身不遂',
    spellings: ['半身不[遂随]', '偏[枯风]', '左瘫', '右[瘫痪]', '半身瘫'],
    synonyms: ['hemiplegia', '偏瘫'],
  },
  {
    id: 'limbParalysis', nameEn: 'Limb paralysis', nameZh: '四肢不遂',
    spellings: [
      '瘫痪', '四肢不[收举用遂随]', '手[足脚]不[遂随收举]', '四肢不[得可][动举]', '脚膝不遂',
      '风痪',
    ],
    synonyms: ['paralysis', '瘫痪'],
  },
  {
    id: 'wastingAndWeakness', nameEn: 'Wasting and weakness', nameZh: '痿证',
    spellings: ['(?<![阴阳肺色面刀疡])痿(?!黄)'],
    synonyms: ['atrophy'],
  },
  {
    id: 'painfulObstruction', nameEn: 'Painful obstruction', nameZh: '痹证',
    spellings: ['(?<!齿)[风湿冷寒周痛骨筋]痹', '[肩膝胫足身手痿节]痹', '痹痛'],
    synonyms: ['arthritis', 'rheumatism', 'bi syndrome', '关节炎', '风湿', '类风湿'],
  },
  {
    id: 'numbness', nameEn: 'Numbness', nameZh: '麻木',
    spellings: ['不仁', '麻[木痹]', '[手足顽]麻', '[脚胫酸热]麻', '木麻', '顽痹'],
    synonyms: ['tingling', '手麻', '发麻'],
  },
  {
    id: 'jointPain', nameEn: 'Joint pain', nameZh: '关节痛',
    spellings: ['[骨肢支百诸]节[烦酸肿尽皆]{0,2}痛', '节痛', '历节', '指节痛', '[百诸]节尽?酸'],
    synonyms: ['arthralgia', 'gout', '痛风'],
  },
  {
    id: 'bodyAches', nameEn: 'Body aches', nameZh: '身痛',
    spellings: ['[身体][体尽俱皆]{0,2}痛', '身体极痛', '遍体痛'],
  },
  { id: 'heavyBody', nameEn: 'Heavy body', nameZh: '身重', spellings: ['[身体]重', '四肢重'] },
  {
    id: 'cramp', nameEn: 'Cramp', nameZh: '转筋',
    spellings: ['转筋', '筋转'],
    synonyms: ['leg cramps', 'muscle cramps', '抽筋', '腿抽筋'],
  },
  {
    id: 'tightSinews', nameEn: 'Tight sinews', nameZh: '筋挛',
    spellings: ['筋脉?拘?[挛急]', '拘[挛急]', '筋[络骨]?[挛急紧]', '筋短急'],
    synonyms: ['contracture'],
  },
  {
    id: 'inabilityToFlexAndExtend', nameEn: 'Inability to flex and extend', nameZh: '屈伸不利',
    spellings: [
      '不[得能可]?(?:屈伸|伸屈)', '屈伸(?:不得|艰?难)', '难屈伸', '不屈伸', '难伸屈',
      '[伸屈]不得[屈伸]', '不能屈', '伸缩痛',
    ],
  },
  {
    id: 'tremor', nameEn: 'Tremor', nameZh: '颤抖',
    spellings: ['[体俱]颤', '[手足臂][颤掉战]', '战掉', '(?<!不[欲能])动摇', '身战', '足颤'],
    synonyms: ['shaking', "Parkinson's", '手抖', '震颤', '帕金森'],
  },
  {
    id: 'coldLimbs', nameEn: 'Cold limbs', nameZh: '四肢厥冷',
    spellings: [
      '四肢?[厥逆]', '手足?[逆厥]?[冷清寒](?!热)', '手足厥', '寒厥', '(?<![^手]足)[厥逆]冷',
      '手足厥?逆', '四肢冷', '手足如冰', '手臂寒',
    ],
    synonyms: ['cold hands', '手脚冰凉', '手脚冷'],
  },
  {
    id: 'swollenLimbs', nameEn: 'Swollen limbs', nameZh: '四肢肿',
    spellings: ['四肢[俱暴浮虚面目]{0,3}肿', '手足浮?肿', '四肢[尽皆腹臃]+暴?肿'],
  },
  {
    id: 'shoulderPain', nameEn: 'Shoulder pain', nameZh: '肩痛',
    spellings: ['肩[胛髆]?~痛', '肩[似如欲][拔折]', '肩中?痹痛', '肩端红肿痛', '连肩'],
    synonyms: ['frozen shoulder', '肩周炎', '肩膀痛'],
  },
  {
    id: 'inabilityToRaiseTheArm', nameEn: 'Inability to raise the arm', nameZh: '臂不能举',
    spellings: [
      '[肩臂手肘][臂膊痛重酸]{0,3}不[能得可]?[举上]', '不[得能可]?[上及至]头', '[臂肩]痛?难举',
      '不[能得]自?带衣', '不能自上下', '不[得能可]向头', '不得举臂',
      '[臂臑][外侧腕肘痛酸无力]*不[得能可]?举', '肩[背痹重痛]+不[得能可]?举',
    ],
  },
  {
    id: 'achingHeavyShoulderOrArm', nameEn: 'Aching, heavy shoulder or arm', nameZh: '肩臂酸重',
    spellings: ['[肩臂肘]酸', '肩重', '[肩臂肘][肘腕节]{1,2}酸'],
  },
  {
    id: 'swollenArm', nameEn: 'Swollen arm', nameZh: '手臂肿',
    spellings: ['(?<!足)[手臂]红?肿', '臂膊红肿', '肘肿'],
  },
  {
    id: 'armPain', nameEn: 'Arm pain', nameZh: '臂痛',
    spellings: ['[臂臑膊]~痛', '臂[外内后]{1,2}[侧廉]痛', '臂如拔'],
    synonyms: ['胳膊痛', '手臂痛'],
  },
  {
    id: 'elbowPain', nameEn: 'Elbow pain', nameZh: '肘痛',
    spellings: ['肘节?~痛', '肘劳', '肘[外后]{2}廉痛'],
    synonyms: ['tennis elbow', '网球肘'],
  },
  {
    id: 'elbowOrArmSpasm', nameEn: 'Elbow or arm spasm', nameZh: '肘臂挛急',
    spellings: ['[肘臂]~之?拘?[挛急]', '肘不[能得可]屈?[伸屈]'],
  },
  {
    id: 'wristPain', nameEn: 'Wrist pain', nameZh: '腕痛',
    spellings: ['(?<![脚足中上下胃])腕~痛', '腕外?侧痛', '手腕起骨痛'],
    synonyms: ['carpal tunnel', '手腕痛', '腱鞘炎'],
  },
  {
    id: 'weakArmOrWrist', nameEn: 'Weak arm or wrist', nameZh: '臂腕无力',
    spellings: ['[臂腕手]~无力', '腕劳', '[臂肘]细无力'],
  },
  {
    id: 'fingerSpasm', nameEn: 'Finger spasm', nameZh: '手指拘挛',
    spellings: [
      '(?<!足)[手指]指?[拘筋]?[挛掣]', '五指不[伸便]', '指不[能得可]屈?伸', '手[卷蜷拳]不得?伸',
      '指痛挛急',
    ],
  },
  {
    id: 'handOrFingerPain', nameEn: 'Hand or finger pain', nameZh: '手指痛',
    spellings: [
      '五指端尽痛', '(?<!足)(?:手五?指|五指|手背|手)[节尽皆肿红]{0,3}痛(?=[^端]|$)', '十指尽?痛',
      '手挛指痛',
    ],
  },
  {
    id: 'hotPalms', nameEn: 'Hot palms', nameZh: '掌心热',
    spellings: ['掌[中心]?发?热', '手心?发?热', '五心烦?热', '掌发热'],
  },
  {
    id: 'backPain', nameEn: 'Back pain', nameZh: '背痛',
    spellings: ['(?<![手足脚])背~痛', '背[胛膂]痛', '痛[引彻连]+[腰肩]?背', '痛连肩背'],
    synonyms: ['upper back pain', 'backache', '后背痛'],
  },
  {
    id: 'lowBackPain', nameEn: 'Low back pain', nameZh: '腰痛',
    spellings: [
      '腰髋痛', '腰~痛', '腰引[小少]腹痛', '腰[欲如似]折', '痛引腰', '腰背牵痛', '腰间诸疾',
    ],
    synonyms: [
      'lumbago', 'lower back pain', 'backache', 'back pain', 'sore back', 'bad back', 'lumbar pain',
      '下背痛', '腰肌劳损', '腰椎间盘突出',
    ],
  },
  {
    id: 'stiffSpine', nameEn: 'Stiff spine', nameZh: '脊强',
    spellings: ['(?<![胸手足])[脊腰背]~[强急]', '[脊背]拘急'],
    synonyms: ['stiff back'],
  },
  { id: 'spinePain', nameEn: 'Spine pain', nameZh: '脊痛', spellings: ['[脊膂]~痛', '脊膂之强痛'] },
  {
    id: 'inabilityToBend', nameEn: 'Inability to bend', nameZh: '不能俯仰',
    spellings: ['俯仰不得', '不[得可能]以?俯仰', '难以?俯仰', '俯仰急?难', '俯不得仰'],
  },
  {
    id: 'sacralPain', nameEn: 'Sacral pain', nameZh: '骶尾痛',
    spellings: ['[尻骶臀]~痛'],
    synonyms: ['tailbone pain', '尾骨痛'],
  },
  {
    id: 'backDisorders', nameEn: 'Back disorders', nameZh: '腰背疾病',
    spellings: ['腰背(?=〇)', '肩背诸疾'],
  },
  {
    id: 'hunchedBack', nameEn: 'Hunched back', nameZh: '伛偻',
    spellings: ['[伛偻]', '龟背'],
    synonyms: ['kyphosis'],
  },
  {
    id: 'hipPain', nameEn: 'Hip pain', nameZh: '髋痛',
    spellings: ['[髀胯]枢?~痛', '枢中痛', '髋骨腿痛'],
  },
  {
    id: 'thighOrLegPain', nameEn: 'Thigh or leg pain', nameZh: '腿痛',
    spellings: ['[股腿]~痛', '腰脚重?痛', '股内后廉痛', '腿股风'],
    synonyms: ['sciatica', 'leg pain', '坐骨神经痛'],
  },
  {
    id: 'kneePain', nameEn: 'Knee pain', nameZh: '膝痛',
    spellings: ['膝[膑盖]?~痛', '膝[关外]痛', '膝[外内]踝前痛', '膝痿痛'],
    synonyms: ['膝盖痛', '膝关节痛'],
  },
  {
    id: 'swollenKnee', nameEn: 'Swollen knee', nameZh: '膝肿',
    spellings: [
      '膝[膑头]?[红无端]{0,2}肿', '鹤膝', '膝头红肿', '膝[股胻䯒下]{1,2}[浮肤]?肿', '膝盖红肿',
    ],
  },
  {
    id: 'stiffKnee', nameEn: 'Stiff knee', nameZh: '膝不能屈伸',
    spellings: ['膝[股胫痛]{0,2}不[得能可]?屈伸', '膝伸不得屈', '膝头难伸屈', '膝外?痛?不可屈伸'],
  },
  {
    id: 'coldKneesOrShins', nameEn: 'Cold knees or shins', nameZh: '膝胫冷',
    spellings: ['[膝胫胻䯒]中?[寒冷](?!热)', '两腿如冰', '膝冷'],
  },
  {
    id: 'achingShinsOrCalves', nameEn: 'Aching shins or calves', nameZh: '胫酸痛',
    spellings: ['[胫胻䯒腨][内外]?廉?[酸痛]', '腨中?痛', '腨如[裂结]', '腿膝酸'],
    synonyms: ['calf pain', '小腿痛'],
  },
  {
    id: 'footPain', nameEn: 'Foot pain', nameZh: '足痛',
    spellings: ['跗上?肿?痛', '(?<!腰)[足脚][心下跗背腕趾指]{0,2}[红肿酸]{0,2}痛', '盘跟楚'],
    synonyms: ['脚痛'],
  },
  {
    id: 'heelPain', nameEn: 'Heel pain', nameZh: '足跟痛',
    spellings: ['[跟踵][骨中]?痛'],
    synonyms: ['plantar fasciitis', '脚跟痛'],
  },
  {
    id: 'anklePain', nameEn: 'Ankle pain', nameZh: '踝痛',
    spellings: ['踝骨?肿?痛', '踝骨?红肿痛', '踝如[裂别]', '踝前痛', '[绕穿]踝风', '脚腕痛'],
    synonyms: ['sprained ankle', '脚踝痛', '崴脚'],
  },
  {
    id: 'swollenFeetOrLegs', nameEn: 'Swollen feet or legs', nameZh: '足肿',
    spellings: ['(?<!手)[足脚跗胫腿][跗背胫]?红?肿', '[腨䯒胻]酸?肿', '踝骨?红肿', '脚急肿'],
    synonyms: ['脚肿', '腿肿'],
  },
  {
    id: 'coldFeet', nameEn: 'Cold feet', nameZh: '足冷',
    spellings: ['(?<!手)[足脚][下胫]?[逆厥]?[寒冷清](?!热)', '足[䯒胻胕]寒'],
    synonyms: ['脚冷', '脚凉'],
  },
  {
    id: 'hotSoles', nameEn: 'Hot soles', nameZh: '足心热',
    spellings: ['足[下心]热', '足底下?发热'],
  },
  {
    id: 'difficultyWalking', nameEn: 'Difficulty walking', nameZh: '行走困难',
    spellings: [
      '不能移步', '举步艰难', '不[能得可]以?[行步](?![气血])', '行步苦?[艰难]', '难行',
      '[足步]难移', '难移步', '步难', '不[得能]履地', '步履[难不]', '足不[践履]地', '不得践地',
      '行步(?:难移|无力)', '行不得', '不可得行', '步难履', '举动艰难',
    ],
    synonyms: ['lameness'],
  },
  {
    id: 'inabilityToStandLong', nameEn: 'Inability to stand long', nameZh: '不能久立',
    spellings: ['不[能得可]久?立'],
  },
  {
    id: 'weakLegs', nameEn: 'Weak legs', nameZh: '下肢无力',
    spellings: [
      '[足脚腿膝]~(?:无力|之?乏力)', '[足脚][弱缓]', '足不收', '失履', '[足膝胫䯒][跗腕]?不收',
      '足不任身', '腿膝无力',
    ],
  },
  {
    id: 'legSpasm', nameEn: 'Leg spasm', nameZh: '下肢拘挛',
    spellings: ['[足脚腿膝]~拘?挛', '足筋挛', '脚急'],
  },
  { id: 'legQi', nameEn: 'Leg qi', nameZh: '脚气', spellings: ['脚气'], synonyms: ['beriberi'] },
  {
    id: 'inabilityToGrip', nameEn: 'Inability to grip', nameZh: '手不能握',
    spellings: ['不能[握掌]物', '捉物不得', '[手指]不握', '难执物', '握物难', '痛不得握'],
    synonyms: ['weak grip'],
  },
  { id: 'limbPain', nameEn: 'Limb pain', nameZh: '四肢痛', spellings: ['四肢[风重]?痛'] },
  {
    id: 'bonePain', nameEn: 'Bone pain', nameZh: '骨痛',
    spellings: ['(?<![膺腕跟踝棱起枕完髋车])骨髓?冷?痛'],
  },
  {
    id: 'heavyOrAchingLowBack', nameEn: 'Heavy or aching low back', nameZh: '腰酸重',
    spellings: ['腰[尻背膝]?[重酸]', '腰软'],
    synonyms: ['腰酸'],
  },
  {
    id: 'coldLowBack', nameEn: 'Cold low back', nameZh: '腰冷',
    spellings: ['腰[中背尻脊]{0,2}[寒冷](?![热痹])', '腰[脚]?(?:溶溶)?如[坐冷]水'],
  },
  {
    id: 'difficultyTurningOver', nameEn: 'Difficulty turning over', nameZh: '不能转侧',
    spellings: ['不[得能可][转反倾]侧', '(?<!项)转侧难', '(?<![痛项])难转侧', '腰不得转'],
  },
  {
    id: 'difficultyRising', nameEn: 'Difficulty rising', nameZh: '起坐困难',
    spellings: ['坐不能起', '起止艰难', '起坐(?:难|不能)', '坐起难', '难跪起', '不可以坐起'],
  },
];
