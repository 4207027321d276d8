// prettier-ignore
export const GENERAL_INDICATIONS = [
  {
    id: 'fever', nameEn: 'Fever', nameZh: '发热',
    spellings: [
      '热病', '身体?[大微]?热', '余热', '温病', '(?<!腹)[身壮大暴]热', '(?<![手掌足下跗心底])发热',
      '(?<![心中足肢胸])烦热', '(?<![肢])体热', '身如火', '身尽热', '病温', '热甚不已', '岁热时行',
    ],
    synonyms: ['febrile disease', 'high temperature', '发烧', '高热', '高烧'],
  },
  {
    id: 'chillsAndFever', nameEn: 'Chills and fever', nameZh: '寒热',
    spellings: [
      '乍寒乍热', '先寒后热', '先热后寒', '热多寒少', '寒多热少', '寒与热',
      '(?<![伤憎肠焦足腹背])寒热(?!客)', '时寒时热', '多寒少热', '有寒有热', '热[又还]寒',
    ],
  },
  {
    id: 'chills', nameEn: 'Chills', nameZh: '恶寒',
    spellings: [
      '[恶振憎畏]寒', '寒栗', '洒淅', '恶风寒', '凄凄', '[振战]栗', '怕寒',
      '(?<![半])身寒(?![热痹湿])', '洗淅', '憎风寒', '发寒(?!热)',
    ],
    synonyms: ['shivering', '怕冷', '畏寒', '发冷'],
  },
  {
    id: 'aversionToWind', nameEn: 'Aversion to wind', nameZh: '恶风',
    spellings: ['恶风(?!邪)', '憎风'],
    synonyms: ['怕风'],
  },
  { id: 'tidalFever', nameEn: 'Tidal fever', nameZh: '潮热', spellings: ['潮热'] },
  { id: 'coldDamage', nameEn: 'Cold damage', nameZh: '伤寒', spellings: ['(?<![脘寒])伤寒'] },
  {
    id: 'commonCold', nameEn: 'Common cold', nameZh: '伤风',
    spellings: ['(?<!破)伤风', '感风?[寒冒]', '伤冒寒邪'],
    synonyms: ['cold', 'colds', 'flu', '感冒', '着凉', '流感'],
  },
  {
    id: 'malarialFever', nameEn: 'Malarial fever', nameZh: '疟疾',
    spellings: ['疟'],
    synonyms: ['malaria'],
  },
  {
    id: 'heatstroke', nameEn: 'Heatstroke', nameZh: '中暑',
    spellings: ['[中伤冒]暑', '暍'],
    synonyms: ['sunstroke', '暑热'],
  },
  {
    id: 'absenceOfSweating', nameEn: 'Absence of sweating', nameZh: '无汗',
    spellings: ['汗不[出通]', '无汗', '不[得出]汗', '当汗不汗', '汗出难', '而不汗', '不出汗'],
    synonyms: ['anhidrosis'],
  },
  {
    id: 'sweating', nameEn: 'Sweating', nameZh: '多汗',
    spellings: [
      '[自多虚]汗', '汗不止', '汗[多大]', '(?<![盗阴随])汗出(?![不难])', '汗[出注]不[止休]', '流汗',
      '(?<!不)出汗', '汗如雨', '有汗',
    ],
    synonyms: ['perspiration', 'excessive sweating', '自汗', '出汗'],
  },
  { id: 'nightSweats', nameEn: 'Night sweats', nameZh: '盗汗', spellings: ['[盗寝]汗'] },
  {
    id: 'consumption', nameEn: 'Consumption', nameZh: '虚劳',
    spellings: [
      '[虚五风]劳', '[劳痨]瘵', '传尸', '(?<!气)虚损', '尸劳', '七伤', '痨', '针劳', '诸虚', '劳损',
      '劳极', '成劳', '劳疾', '骨劳',
    ],
    synonyms: ['tuberculosis', '肺结核'],
  },
  { id: 'steamingBones', nameEn: 'Steaming bones', nameZh: '骨蒸', spellings: ['骨蒸'] },
  {
    id: 'emaciation', nameEn: 'Emaciation', nameZh: '消瘦',
    spellings: [
      '[羸消身黄肌]瘦', '[虚尪]羸', '赢瘦', '[渐形疲]瘦', '瘦[瘠削]', '不[生作为]肌肤', '体羸',
      '肉脱',
    ],
    synonyms: ['weight loss'],
  },
  {
    id: 'fatigue', nameEn: 'Fatigue', nameZh: '乏力',
    spellings: [
      '四肢无力', '怠惰', '[懈解][惰怠㑊]', '[劳体困]倦', '倦[怠言]', '(?<!气)虚[乏惫]', '少力',
      '(?<![腿脚之])乏力', '四肢(?:力弱|虚弱|伤?惰|懈堕)', '神疲', '困弱', '昏倦',
    ],
    synonyms: ['tiredness', 'exhaustion', 'weakness', 'tired', '疲劳', '疲倦', '疲乏'],
  },
  {
    id: 'faintOrAbsentPulse', nameEn: 'Faint or absent pulse', nameZh: '脉微欲绝',
    spellings: [
      '脉微?绝', '脉不[至出]', '无脉', '六脉俱无', '脉沉绝', '脉微细不见', '六脉之沉匿',
      '脉代时不至',
    ],
  },
  {
    id: 'bloodStasis', nameEn: 'Blood stasis', nameZh: '瘀血',
    spellings: ['[瘀恶]血', '血瘀', '衃血'],
  },
  {
    id: 'injuryFromAFallOrBlow', nameEn: 'Injury from a fall or blow', nameZh: '跌打损伤',
    spellings: ['[打跌][扑仆]', '扑伤', '闪挫', '挫闪', '[堕坠][坠堕]', '折伤', '[腰痛]闪'],
    synonyms: ['trauma', 'sprain', '扭伤'],
  },
  {
    id: 'abscesses', nameEn: 'Abscesses', nameZh: '痈疽',
    spellings: ['疽', '发背', '(?<![乳肺肠喉咽目肢㿉])痈', '背发', '背生毒'],
    synonyms: ['carbuncle'],
  },
  {
    id: 'boils', nameEn: 'Boils', nameZh: '疔疮',
    spellings: ['疔', '丁[疮肿]'],
    synonyms: ['furuncle'],
  },
  {
    id: 'sores', nameEn: 'Sores', nameZh: '疮疡',
    spellings: ['疮[疡毒痍肿]', '疡', '(?<![口舌上中内耳鼻蚀头])生疮', '[诸恶热毒作瘑]疮'],
    synonyms: ['ulcers'],
  },
  { id: 'fistula', nameEn: 'Fistula', nameZh: '瘘管', spellings: ['(?<!鼠)瘘', '痔漏'] },
  {
    id: 'scabiesAndRingworm', nameEn: 'Scabies and ringworm', nameZh: '疥癣',
    spellings: ['[疥癣]'],
  },
  {
    id: 'hives', nameEn: 'Hives', nameZh: '瘾疹',
    spellings: ['[瘾隐风]疹', '风胗', '风疙瘩', '瘾风'],
    synonyms: ['urticaria', 'rash', '荨麻疹', '风疹', '皮疹'],
  },
  {
    id: 'itchingSkin', nameEn: 'Itching skin', nameZh: '皮肤瘙痒',
    spellings: ['[瘙搔]痒', '[身皮肤]痒', '痒搔', '痒疾', '痛痒如虫', '痒而搔'],
    synonyms: ['pruritus', 'itch', 'itchy skin', '瘙痒'],
  },
  { id: 'skinPain', nameEn: 'Skin pain', nameZh: '皮肤痛', spellings: ['[皮肤]痛'] },
  { id: 'warts', nameEn: 'Warts', nameZh: '疣', spellings: ['疣'] },
  { id: 'leprosy', nameEn: 'Leprosy', nameZh: '麻风', spellings: ['癞', '[疠厉]风'] },
  {
    id: 'cinnabarRash', nameEn: 'Cinnabar rash', nameZh: '丹毒',
    spellings: ['丹毒', '赤?游风', '红丹'],
    synonyms: ['erysipelas'],
  },
  {
    id: 'dogOrSnakeBite', nameEn: 'Dog or snake bite', nameZh: '犬蛇咬伤',
    spellings: ['[犬蛇]所?[伤咬啮]'],
  },
  { id: 'drowning', nameEn: 'Drowning', nameZh: '溺水', spellings: ['溺水?死'] },
  {
    id: 'harmFromAlcohol', nameEn: 'Harm from alcohol', nameZh: '伤酒',
    spellings: ['伤酒', '酒[醉积]', '醉酒', '中酒', '酒病', '醉后', '饮酒过多', '酒来伤'],
    synonyms: ['hangover', '醉酒', '宿醉'],
  },
  {
    id: 'unclosedFontanelle', nameEn: 'Unclosed or sunken fontanelle', nameZh: '囟门不合或下陷',
    spellings: ['囟门?不合', '陷囟', '囟陷'],
  },
  { id: 'pigeonChest', nameEn: 'Pigeon chest', nameZh: '鸡胸', spellings: ['龟胸'] },
  {
    id: 'childhoodMalnutrition', nameEn: 'Childhood malnutrition', nameZh: '疳积',
    spellings: ['(?<![牙齿有])疳(?![蚀疮眼])'],
  },
  { id: 'shaDisease', nameEn: 'Sha disease', nameZh: '痧证', spellings: ['痧', '[黑白肠]砂'] },
  {
    id: 'reversalOfQi', nameEn: 'Reversal of qi (jue)', nameZh: '厥逆',
    spellings: ['(?<![肢手足])厥逆', '逆厥', '热厥', '厥气上?[冲逆]'],
  },
];
