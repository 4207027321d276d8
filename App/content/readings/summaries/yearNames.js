/** The 15 year names of 素问 chapter 70 as the edition spells them, each with its summary. */
export const YEAR_NAME_SUMMARIES = {
  wood: {
    balanced: {
      heading: '敷和',
      en: 'Wood spreads evenly: the weather is mild and everything sprouts in due time. The year answers to the liver and the sinews, and its typical disorder is tightness and fullness of the belly.',
      zh: '木气均匀布散，气候温和，万物按时生发。这一年与肝、筋相应，典型病象是腹部拘急胀满。',
    },
    excess: {
      heading: '發生',
      en: 'Growth surges and the soil loosens. The year bears on the liver and spleen, with dizziness and anger. If wood overreaches, an autumn chill answers it and harms the liver.',
      zh: '生发之气旺盛，土质疏松。这一年关系到肝、脾，多见眩晕、易怒。木气若太过分，秋凉之气会来制约，反而伤肝。',
    },
    deficient: {
      heading: '委和',
      en: 'Growth is held down and autumn comes early, so the year takes on the nature of metal. It bears on the liver, with cramps, tremor and fright. Heat and thunder come as the backlash.',
      zh: '生发之气受抑，秋意早到，全年带有金的性质。这一年关系到肝，多见拘挛、颤动、惊恐；反扑时则有炎热、雷霆。',
    },
  },
  fire: {
    balanced: {
      heading: '升明',
      en: 'Fire shines on everything alike: summer is hot and growth is lush. The year answers to the heart and the blood, and its typical disorder is twitching.',
      zh: '火气普照而不过分，夏季炎热，万物繁茂。这一年与心、血相应，典型病象是肌肉跳动抽搐。',
    },
    excess: {
      heading: '赫曦',
      en: 'Heat blazes and everything thrives. The year bears on the heart and lungs, with fevers, sores, bleeding and red eyes. If fire turns violent, frost and hail answer it and harm the heart.',
      zh: '炎热炽盛，万物昌茂。这一年关系到心、肺，多见寒热、疮疡、出血、目赤。火气若过于暴烈，霜雹严寒会来制约，反而伤心。',
    },
    deficient: {
      heading: '伏明',
      en: 'Warmth is subdued and things sprout without maturing, so the year takes on the nature of water. It bears on the heart, with pain, confusion, sadness and forgetfulness. Downpours come as the backlash.',
      zh: '阳热潜伏，万物发芽却长不大，全年带有水的性质。这一年关系到心，多见疼痛、昏乱、悲伤健忘；反扑时则暴雨连绵。',
    },
  },
  earth: {
    balanced: {
      heading: '備化',
      en: 'Earth supports all four seasons: the weather is warm and humid and things ripen fully. The year answers to the spleen and the flesh, and its typical disorder is a blocked feeling in the abdomen.',
      zh: '土气惠及四季，气候温润，万物饱满成熟。这一年与脾、肌肉相应，典型病象是脘腹痞塞。',
    },
    excess: {
      heading: '敦阜',
      en: 'The soil is rich, mists hang and heavy rain is frequent. The year bears on the spleen and kidneys, with a full belly and heavy limbs. Sudden gales answer it and harm the spleen.',
      zh: '土气丰厚，雾气弥漫，常有大雨。这一年关系到脾、肾，多见腹胀、四肢沉重。大风骤起加以制约时，反而伤脾。',
    },
    deficient: {
      heading: '卑監',
      en: 'Rain is late and grain forms empty husks, so the year takes on the nature of wood. It bears on the spleen, with bloating, diarrhoea and sores. A withering chill comes as the backlash.',
      zh: '雨水失期，谷物多空壳，全年带有木的性质。这一年关系到脾，多见胀满、腹泻、疮肿；反扑时则清凉肃杀，草木凋落。',
    },
  },
  metal: {
    balanced: {
      heading: '審平',
      en: 'Metal gathers in without harm: the air is clear and crisp and things firm up. The year answers to the lungs and the skin, and its typical disorder is cough.',
      zh: '金气收敛而不伤物，天气清爽，万物坚实。这一年与肺、皮毛相应，典型病象是咳嗽。',
    },
    excess: {
      heading: '堅成',
      en: 'The sky is clear, dryness rules and ripening is cut short. The year bears on the lungs and liver, with wheezing and a tight chest. If metal turns harsh, scorching heat answers it and harms the lungs.',
      zh: '天气明净，燥气主事，万物提早收敛。这一年关系到肺、肝，多见气喘胸闷。金气若过于峻急，炎热会来制约，反而伤肺。',
    },
    deficient: {
      heading: '從革',
      en: 'Autumn is late and growth runs on, so the year takes on the nature of fire. It bears on the lungs, with sneezing, cough and nosebleeds. Ice, snow and hail come as the backlash.',
      zh: '秋收之气迟到，万物继续生长，全年带有火的性质。这一年关系到肺，多见喷嚏、咳嗽、鼻出血；反扑时则有冰雪霜雹。',
    },
  },
  water: {
    balanced: {
      heading: '靜順',
      en: 'Water stores without harm: winter is still and cold, and streams run full. The year answers to the kidneys and the marrow, and its typical disorder is cold limbs from reversed qi.',
      zh: '水气闭藏而不伤物，冬季宁静寒冷，水源充足。这一年与肾、骨髓相应，典型病象是气逆肢冷。',
    },
    excess: {
      heading: '流衍',
      en: 'Cold seals the land, with ice, snow and overflowing water. The year bears on the kidneys and heart, with distension. If water overreaches, haze and heavy rain answer it and harm the kidneys.',
      zh: '寒气封藏大地，多冰雪，水流漫溢。这一年关系到肾、心，多见胀满。水气若太过分，阴霾大雨会来制约，反而伤肾。',
    },
    deficient: {
      heading: '涸流',
      en: 'Winter fails to close in and springs run low, so the year takes on the nature of earth. It bears on the kidneys, with weak cold limbs, constipation and difficult urination. Gales come as the backlash.',
      zh: '冬藏之气不足，泉水减少，全年带有土的性质。这一年关系到肾，多见肢体痿弱发冷、便秘、小便不通；反扑时则大风摧折。',
    },
  },
};
