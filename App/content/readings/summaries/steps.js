/** Summaries of 素问 chapter 71, keyed by 司天: the year as a whole, then its six steps in order. */
export const STEP_SUMMARIES = {
  taiyang: {
    overview: {
      en: 'The seasons run early. Cold above and damp below work together, and fire waits for its moment. The text expects cold-damp disorders: wasting muscles, weak legs, watery stools and bleeding.',
      zh: '气候比时令来得早。寒在上、湿在下，两者相合，火气受郁待发。原文认为多见寒湿病：肌肉萎缩、两脚无力、水泻、出血。',
    },
    steps: [
      {
        en: 'It turns very warm and plants come early. The text expects epidemic fevers, with headache, vomiting and skin sores.',
        zh: '天气明显转暖，草木提早繁茂。原文认为温热疫病容易流行，表现为发热头痛、呕吐、皮肤生疮。',
      },
      {
        en: 'A sharp chill returns and holds the warmth down. The text expects stagnant qi and a full abdomen.',
        zh: '凉意反而大增，火气受到压抑。原文认为容易气机郁滞、脘腹胀满。',
      },
      {
        en: 'Cold spreads and rain falls. The text expects chill outside with heat inside: abscesses, diarrhoea and a hot, oppressed chest, dangerous if neglected.',
        zh: '寒气流行，雨水降下。原文认为容易外寒内热，出现痈疽、腹泻、心胸烦热昏闷，延误则有危险。',
      },
      {
        en: 'Wind and damp contend and turn to rain, and crops ripen. The text expects high fever, shortness of breath, weak muscles and dysentery.',
        zh: '风与湿相争，化为雨水，作物生长成熟。原文认为容易高热气短、肌肉痿弱、痢疾。',
      },
      {
        en: 'Warmth returns, plants grow and ripen, and people feel at ease.',
        zh: '阳气重新发挥作用，草木得以长成，人们感到舒畅。',
      },
      {
        en: 'Damp rules under a heavy sky, and people feel bleak. If cold wind follows, the text warns of danger to pregnancies.',
        zh: '湿气当令，天色阴沉，人们感到凄冷。若再有寒风，原文认为不利于胎孕。',
      },
    ],
  },
  yangming: {
    overview: {
      en: 'The seasons run late. Dryness above and heat below work together: cool first, then hot, with a mild winter. The text expects cough, a blocked throat, fever with shivering, and retained urine and stool.',
      zh: '气候比时令来得晚。燥在上、热在下，先凉后热，冬季偏暖。原文认为多见咳嗽、咽喉阻塞、发热寒战、大小便不通。',
    },
    steps: [
      {
        en: 'The air turns harsh, with ice and cold rain. The text expects inner heat and bloating, a puffy face, sleepiness, nosebleeds and dark or painful urination.',
        zh: '天气肃杀，结冰并下冷雨。原文认为容易内热腹胀、面目浮肿、嗜睡、鼻出血、小便黄赤甚至涩痛。',
      },
      {
        en: 'Warmth spreads, people relax and plants thrive. The text also warns of severe epidemics that strike suddenly.',
        zh: '阳气布散，人们舒畅，万物生长。原文同时警告可能有来势凶急的疫病。',
      },
      {
        en: 'Coolness spreads and dryness meets heat, until the dryness breaks into rain. The text expects chills and fever.',
        zh: '凉气流行，燥与热交会，干燥到极点后转为湿润。原文认为容易发冷发热。',
      },
      {
        en: 'Cold rain falls. The text expects sudden collapse, shivering, delirium, thirst, heart pain, sores and bloody stools.',
        zh: '冷雨降下。原文认为容易突然昏倒、寒战、说胡话、口渴、心痛、生疮、便血。',
      },
      {
        en: 'Autumn behaves like spring, plants flourish again and people are well.',
        zh: '秋天反而像春天，草木再度繁茂，人们平和少病。',
      },
      {
        en: 'Winter is warm: insects stay out and streams do not freeze. People are mostly well, and what illness comes is feverish.',
        zh: '冬季反而温暖，虫类不藏，河水不冻。人们大多安康，发病则多为温病。',
      },
    ],
  },
  shaoyang: {
    overview: {
      en: 'The seasons run early. Fire above and wind below work together, broken by spells of cold rain. The text expects sores outside and diarrhoea with fullness inside, and at times fever, dull hearing and vomiting.',
      zh: '气候比时令来得早。火在上、风在下，两者相合，间有寒凉阴雨。原文认为多见外生疮疡、内有腹泻胀满，时或寒热、耳聋、呕吐。',
    },
    steps: [
      {
        en: 'Wind rises, the cold leaves and it turns very warm. The text expects warm diseases that rise upward: bleeding, red eyes, cough, headache and skin sores.',
        zh: '风势强劲，寒气退去，天气大暖。原文认为温病开始出现，热气上冲，表现为出血、目赤、咳嗽、头痛、皮肤生疮。',
      },
      {
        en: 'Damp holds the fire in, with cloud and light rain, and people are mostly well. Illness comes from heat trapped above: cough, vomiting, a sore throat, headache and sores.',
        zh: '火气被湿气郁遏，多云有雨，人们大多安康。发病多因上部郁热，表现为咳嗽、呕吐、咽喉不利、头痛、生疮。',
      },
      {
        en: 'Blazing heat arrives and the rain stops. The text expects inner heat, dull hearing and sight, bleeding, boils, thirst and a closed throat, and warns of sudden death.',
        zh: '酷暑到来，雨水停止。原文认为容易内热、耳聋目昏、出血、脓疮、口渴、咽喉肿闭，并警告可能猝死。',
      },
      {
        en: 'Cool spells alternate with heat and dew falls. People are at peace; illness shows as fullness and a heavy body.',
        zh: '凉气到来，与暑热相间，露水降下。人们平和，发病多为胀满、身体沉重。',
      },
      {
        en: 'Warmth leaves, cold and rain arrive, and trees shed early. The text says that the prudent keep well sheltered from the cold.',
        zh: '阳气退去，寒气和雨水到来，树木提早凋零。原文说人们应当避寒，起居周密。',
      },
      {
        en: 'Wind and fog arrive, and things sprout out of season. The text expects incontinence, heart pain, and cough from yang that fails to withdraw.',
        zh: '风起雾行，万物反常地萌生。原文认为容易二便失禁、心痛，并因阳气不能潜藏而咳嗽。',
      },
    ],
  },
  taiyin: {
    overview: {
      en: 'The seasons run late. Damp above and cold below work together, with dark skies, frequent cold rain and late harvests. The text expects cold-damp disorders: a full belly, swelling, cold limbs and cramps.',
      zh: '气候比时令来得晚。湿在上、寒在下，天色阴暗，冷雨频繁，作物晚熟。原文认为多见寒湿病：腹胀、浮肿、肢冷、拘挛。',
    },
    steps: [
      {
        en: 'The cold leaves, spring wind comes and everything flourishes, though rain is late. The text expects bleeding, tight sinews, stiff joints and a heavy body.',
        zh: '寒气退去，春风到来，万物繁荣，只是雨水推迟。原文认为容易出血、筋脉拘紧、关节不灵活、身体沉重。',
      },
      {
        en: 'Fire is at full strength, with steamy air and timely rain, and people are at ease. The text also warns of warm epidemics, far and near.',
        zh: '火气正盛，湿热蒸腾，雨水及时，人们平和。原文同时警告温疫可能远近流行。',
      },
      {
        en: 'Damp descends and vapour rises; rain falls and cold follows it. Those who catch the cold and damp feel heavy, swollen and full in the chest and belly.',
        zh: '湿气下降，地气上腾，时常下雨，雨后转冷。感受寒湿的人会身重浮肿、胸腹胀满。',
      },
      {
        en: 'The days are hot and steamy, with cold wind at dawn and dusk. The text expects hot skin, sudden bleeding, bouts of fever and a hot, swollen belly.',
        zh: '湿热蒸腾，早晚却有寒风。原文认为容易肌肤发热、突然出血、寒热往来、胸腹胀热甚至浮肿。',
      },
      {
        en: 'Cold dew and early frost come, and leaves fall. The prudent keep sheltered, and illness settles in the skin.',
        zh: '寒露降下，霜来得早，草木枯黄。人们应当注意防寒，发病多在皮肤肌表。',
      },
      {
        en: 'Cold and damp are both strong, with thick frost, hard ice and little sun. Those who catch cold have locked joints and pain in the lower back.',
        zh: '寒湿都很重，霜厚冰坚，少见阳光。受寒的人会关节僵硬、腰臀疼痛。',
      },
    ],
  },
  shaoyin: {
    overview: {
      en: 'The seasons run early. Heat above and dryness below work together, so hot disorders arise in the upper body and cold ones in the lower. The text expects cough, bleeding, red eyes, and pain in the heart and lower back.',
      zh: '气候比时令来得早。热在上、燥在下，所以热病多在上部，凉病多在下部。原文认为多见咳喘、出血、目赤、心痛、腰痛。',
    },
    steps: [
      {
        en: 'Cold sets in again, with ice, frost and wind, and warmth is pent up. The text expects locked joints and lower back pain, then sores as the heat begins to rise.',
        zh: '寒气再起，结冰降霜，又有风，阳气受郁。原文认为容易关节僵硬、腰臀疼痛；热气将起时则易生疮。',
      },
      {
        en: 'Warmth and wind bring a proper spring, with some cold spells, and people are at ease. Illness shows as painful urination, red or dim eyes and heat in the upper body.',
        zh: '阳气布散，春风流行，偶有寒意，人们平和。发病多为小便涩痛、目赤目昏、上部郁热。',
      },
      {
        en: 'Great heat spreads and growth is lush, with some cold spells. The text expects heart pain, alternating chills and fever, cough and red eyes.',
        zh: '火热盛行，万物繁茂，偶有寒意。原文认为容易气逆心痛、寒热交替、咳喘、目赤。',
      },
      {
        en: 'Humid heat and heavy rain come, and cold and heat alternate. The text expects chills and fever, a dry throat, jaundice, nosebleeds and retained fluid.',
        zh: '湿热到来，常有大雨，冷热交替。原文认为容易发冷发热、咽干、黄疸、鼻出血、水饮发作。',
      },
      {
        en: 'Summer heat returns out of season and plants grow again. People are mostly well, and what illness comes is feverish.',
        zh: '暑热反常地回来，万物再度生长。人们大多安康，发病则多为温病。',
      },
      {
        en: 'Dryness takes over while leftover fire is shut inside. The text expects swelling in the upper body, cough and wheezing. Repeated cold and fog bring disorders of the skin, ribs and lower belly.',
        zh: '燥气当令，残余的火气被阻隔在内。原文认为容易上部肿胀、咳喘，甚至出血；寒雾屡起时，病在肌表、胁肋和小腹。',
      },
    ],
  },
  jueyin: {
    overview: {
      en: 'The seasons run late, unless the year is balanced. Wind above and fire below work together, and winter is mild. The text expects wind disorders in the upper body and heat disorders in the lower.',
      zh: '气候比时令来得晚，平气之年则应时而至。风在上、火在下，冬季偏暖。原文认为风病多在上部，热病多在下部。',
    },
    steps: [
      {
        en: 'The cold is harsh and withering. The text expects cold disorders low on the right side.',
        zh: '寒气严峻，肃杀之气到来。原文认为容易在右侧下部发生寒病。',
      },
      {
        en: 'The cold lingers, with snow, frost and cold rain, before warmth returns. The text expects heat inside the body.',
        zh: '寒气不退，有雪、霜和冷雨，之后阳气才恢复。原文认为容易体内有热。',
      },
      {
        en: 'Wind rises again and again. The text expects watering eyes, ringing ears and dizziness.',
        zh: '时常起风。原文认为容易流泪、耳鸣、眩晕。',
      },
      {
        en: 'Damp and summer heat press on each other. The text expects jaundice and swelling.',
        zh: '暑湿与热气相互交迫。原文认为容易出现黄疸、浮肿。',
      },
      {
        en: 'Dryness and damp prevail by turns under low cloud, with wind, rain and a chill that reaches the body.',
        zh: '燥与湿交替占上风，阴云密布，风雨流行，寒气侵及人体。',
      },
      {
        en: 'Fire rules the winter: insects emerge, streams do not freeze and grass grows. People feel at ease, but the text warns of warm epidemics.',
        zh: '火气主令，虫类出现，河水不冻，草又生长。人们感到舒畅，但原文警告可能有温疫。',
      },
    ],
  },
};
