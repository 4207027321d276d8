/** Summaries of 素问 chapter 69, keyed by element and strength. */
export const ANNUAL_MOVEMENT_SUMMARIES = {
  wood: {
    excess: {
      en: 'Wind prevails and the spleen bears the strain. The text expects diarrhoea with undigested food, poor appetite, heaviness and a rumbling, full belly; in severe cases anger, dizziness and rib pain.',
      zh: '这一年风气偏盛，脾最易受累。原文认为人们容易腹泻、食欲差、身体沉重、肠鸣腹胀；严重时易怒、头晕、胁痛。',
    },
    deficient: {
      en: 'Dryness takes the place of weak wood, and plants flourish late. The text expects inner chill, pain in the ribs and lower belly, and loose stools. Heat may then strike back, bringing sores and cough.',
      zh: '木弱则燥气当道，草木繁茂得晚。原文认为容易腹中发凉、胁肋和小腹疼痛、大便稀溏；之后若暑热反扑，则多见疮疡、咳嗽。',
    },
  },
  fire: {
    excess: {
      en: 'Summer heat prevails and the lungs bear the strain. The text expects bouts of fever, shortness of breath, cough, bleeding and a dry throat; in severe cases pain in the chest, back and inner arms.',
      zh: '这一年暑热偏盛，肺最易受累。原文认为容易寒热往来、气短咳喘、出血、咽干；严重时胸、背和手臂内侧疼痛。',
    },
    deficient: {
      en: 'Cold takes the place of weak fire, and growth is held back. The text expects pain in the chest, ribs, back and arms, a clouded head and sudden loss of voice. Heavy rain may then strike back, bringing diarrhoea and cramps.',
      zh: '火弱则寒气当道，万物生长受抑。原文认为容易胸胁、肩背、手臂疼痛，头目昏蒙，突然失音；之后若雨湿反扑，则多见腹泻、抽筋。',
    },
  },
  earth: {
    excess: {
      en: 'Rain and damp prevail and the kidneys bear the strain. The text expects belly pain, cold limbs, low spirits and heaviness; in severe cases wasting muscles, weak legs and retained fluid. Rivers may flood.',
      zh: '这一年雨湿偏盛，肾最易受累。原文认为容易腹痛、手足发凉、情绪低落、身体沉重；严重时肌肉萎缩、两脚无力、水饮停聚。河水可能泛滥。',
    },
    deficient: {
      en: 'Wind takes the place of weak earth, and plants flower but set little fruit. The text expects diarrhoea and vomiting, heaviness, belly pain, twitching muscles and anger. Autumn harshness may then strike back, bringing sudden chest and rib pain.',
      zh: '土弱则风气当道，草木开花却少结果。原文认为容易吐泻、身重腹痛、肌肉跳动酸痛、易怒；之后若肃杀之气反扑，则胸胁突然疼痛。',
    },
  },
  metal: {
    excess: {
      en: 'Dryness prevails and the liver bears the strain. The text expects pain under the ribs and in the lower belly, red sore eyes and poor hearing; in severe cases wheezing, cough and pain from the shoulders to the feet.',
      zh: '这一年燥气偏盛，肝最易受累。原文认为容易胁下和小腹疼痛、眼睛红痛、听力下降；严重时咳喘，从肩背到腿脚都会疼痛。',
    },
    deficient: {
      en: 'Blazing heat takes the place of weak metal, and growth runs unchecked. The text expects heavy shoulders and back, sneezing, a runny nose and bloody stools. Cold rain and hail may then strike back, bringing headache and mouth sores.',
      zh: '金弱则炎热当道，万物生长过旺。原文认为容易肩背沉重、打喷嚏流涕、便血腹泻；之后若寒雨冰雹反扑，则多见头痛、口疮。',
    },
  },
  water: {
    excess: {
      en: 'Cold prevails and comes early, and the heart bears the strain. The text expects fever with agitation, palpitations, chill throughout the body and heart pain; in severe cases a swollen belly and shins, cough and night sweats.',
      zh: '这一年寒气偏盛且来得早，心最易受累。原文认为容易发热烦躁、心悸、全身发冷、心痛；严重时腹胀腿肿、咳喘、盗汗。',
    },
    deficient: {
      en: 'Damp takes the place of weak water, with frequent summer rain. The text expects a full belly, heaviness, watery stools, aching back and legs, and cold or swollen feet. Gales may then strike back, bringing cramps and blurred sight.',
      zh: '水弱则湿气当道，暑雨频繁。原文认为容易腹胀身重、水泻、腰腿疼痛、脚冷或浮肿；之后若大风反扑，则多见筋骨拘挛、视物模糊。',
    },
  },
};

/** Summaries of the 上临 clauses of chapter 69, each of which applies under the listed 司天 only. */
export const SITIAN_CLAUSE_SUMMARIES = [
  {
    movement: { element: 'fire', strength: 'excess' },
    sitianIds: ['shaoyin', 'shaoyang'],
    en: 'With fire also governing, springs dry up and plants scorch. The text adds delirium, loud wheezing and persistent bleeding.',
    zh: '又逢火气司天，泉水干涸，草木枯焦。原文补充了神昏狂躁、喘息有声、出血不止等病象。',
  },
  {
    movement: { element: 'water', strength: 'excess' },
    sitianIds: ['taiyang'],
    en: 'With cold water also governing, ice, snow and frost come out of season. The text adds a full, rumbling belly, undigested stools, thirst and confusion.',
    zh: '又逢寒水司天，冰雪寒霜不按时节而来。原文补充了腹胀肠鸣、腹泻、口渴、神志昏乱等病象。',
  },
  {
    movement: { element: 'wood', strength: 'deficient' },
    sitianIds: ['yangming'],
    en: 'With dry metal governing, spring growth fails; plants flourish a second time and ripen in haste.',
    zh: '又逢燥金司天，春生之气更难发挥，草木二次繁茂，成熟仓促。',
  },
  {
    movement: { element: 'earth', strength: 'deficient' },
    sitianIds: ['jueyin'],
    en: 'With wind wood governing, winter is mild, streams do not freeze and no backlash follows, so people stay well.',
    zh: '又逢风木司天，冬季偏暖，河水不结冰，金气不来反扑，人们反而安康。',
  },
  {
    movement: { element: 'water', strength: 'deficient' },
    sitianIds: ['taiyin'],
    en: 'With damp earth governing, hard cold comes again and again. The text adds cold disorders of the lower body, and in severe cases swelling.',
    zh: '又逢湿土司天，严寒屡次出现。原文补充了下半身的寒性病，严重时腹胀浮肿。',
  },
];
