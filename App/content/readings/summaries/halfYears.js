// The passages of 素问 chapter 74 describe a qi only when it is excessive, so each summary is conditional.

export const SITIAN_SUMMARIES = {
  jueyin: {
    en: 'When this wind is excessive, dust dims the sky and cold days turn spring-like. The text then expects stomach pain, trouble swallowing, vomiting, bloating and diarrhoea, and traces them to the spleen.',
    zh: '若风气过盛，则尘埃蔽天，寒冷时节也像春天。原文认为此时容易胃痛、吞咽不畅、呕吐、腹胀腹泻，病根在脾。',
  },
  shaoyin: {
    en: 'When this heat is excessive, the weather is stifling and heavy rain follows. The text then expects heat in the chest, a dry throat, cough, wheezing, bleeding and sores, and traces them to the lungs.',
    zh: '若热气过盛，则天气闷热，继而大雨。原文认为此时容易胸中烦热、咽干、咳喘、出血、生疮，病根在肺。',
  },
  taiyin: {
    en: 'When this damp is excessive, low cloud spreads and rain spoils the plants. The text then expects swelling, aching bones, back and neck, dizziness and constipation, and traces them to the kidneys.',
    zh: '若湿气过盛，则阴云密布，久雨使草木枯坏。原文认为此时容易浮肿、骨痛、腰脊头项痛、眩晕、便秘，病根在肾。',
  },
  shaoyang: {
    en: 'When this fire is excessive, warmth spreads and coolness cannot settle. The text then expects headache, fever and chills, swelling, dysentery, sores and coughing of blood, and traces them to the lungs.',
    zh: '若火气过盛，则温热流行，清凉之气难以正常到来。原文认为此时容易头痛、发热恶寒、浮肿、痢疾、生疮、咳血，病根在肺。',
  },
  yangming: {
    en: 'When this dryness is excessive, trees and grasses come late and the air turns sharply cool. The text then expects rib pain, cough, loose stools, a dry throat and dim sight, and traces them to the liver.',
    zh: '若燥气过盛，则草木生长推迟，天气明显转凉。原文认为此时容易胁痛、咳嗽、大便稀溏、咽干、视物不清，病根在肝。',
  },
  taiyang: {
    en: 'When this cold is excessive, it comes out of season and water freezes. The text then expects abscesses, heart pain, bleeding, strong palpitations, sadness and fainting, and traces them to the heart.',
    zh: '若寒气过盛，则不该冷时反而冷，水面结冰。原文认为此时容易生痈疮、心痛、出血、心悸、悲伤、眩晕昏倒，病根在心。',
  },
};

export const ZAIQUAN_SUMMARIES = {
  jueyin: {
    en: 'When this wind is excessive, the plains are hazy and grasses seed early. The text then expects shivering, yawning, pain in the heart and ribs, vomiting after meals, belching and heaviness.',
    zh: '若风气过盛，则原野昏暗，草提早抽穗。原文认为此时容易发冷寒战、常打哈欠、心胸两胁不适、食后呕吐、嗳气、身体沉重。',
  },
  shaoyin: {
    en: 'When this heat is excessive, it shimmers over the waters and insects do not hibernate. The text then expects a rumbling belly, breathlessness, toothache, fever with chills and lower belly pain.',
    zh: '若热气过盛，则河湖上热气蒸腾，虫类不冬眠。原文认为此时容易肠鸣、气喘、牙痛、寒热往来、小腹疼痛。',
  },
  taiyin: {
    en: 'When this damp is excessive, haze fills the valleys. The text then expects retained fluid, dull hearing, a swollen throat, difficult urination, and severe pain from the head and neck down to the calves.',
    zh: '若湿气过盛，则山谷雾气昏沉。原文认为此时容易水饮停聚、听力模糊、咽喉肿痛、小便不通，从头项到小腿剧烈疼痛。',
  },
  shaoyang: {
    en: 'When this fire is excessive, the fields glare and cold and heat alternate. The text then expects dysentery, lower belly pain and dark urine; in severe cases bloody stools.',
    zh: '若火气过盛，则郊野炎光明亮，冷热交替。原文认为此时容易痢疾、小腹疼痛、小便发红；严重时便血。',
  },
  yangming: {
    en: 'When this dryness is excessive, cold mist darkens the air. The text then expects bitter vomiting, sighing and rib pain that prevents turning over; in severe cases a dry throat and dull, dry skin.',
    zh: '若燥气过盛，则雾气清冷，天色昏暗。原文认为此时容易呕吐苦水、常叹气、胁痛难以翻身；严重时咽干，皮肤干枯无光。',
  },
  taiyang: {
    en: 'When this cold is excessive, the world is frozen and bleak. The text then expects lower belly pain that pulls on the groin and spine and rises to the heart, with bleeding, a sore throat and a swollen jaw.',
    zh: '若寒气过盛，则天地凝冻萧瑟。原文认为此时容易小腹疼痛，牵连阴部和腰脊，上冲心胸，并见出血、咽痛、下颌肿。',
  },
};
