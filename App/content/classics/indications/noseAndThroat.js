// prettier-ignore
export const NOSE_AND_THROAT_INDICATIONS = [
  {
    id: 'nosebleed', nameEn: 'Nosebleed', nameZh: '鼻出血',
    spellings: ['衄', '鼻出?血', '鼻口出血', '血溢鼻口'],
    synonyms: ['epistaxis', 'nose bleed', '流鼻血', '鼻衄'],
  },
  {
    id: 'blockedNose', nameEn: 'Blocked nose', nameZh: '鼻塞',
    spellings: ['鼻中?[塞窒]', '鼻不利', '鼽窒', '[齆䶊]鼻', '鼻不通', '窒洞', '鼻内无闻'],
    synonyms: ['nasal congestion', 'rhinitis', 'stuffy nose', 'congestion', '鼻炎', '鼻子不通'],
  },
  {
    id: 'runnyNose', nameEn: 'Runny nose', nameZh: '流涕',
    spellings: [
      '鼽', '涕出', '鼻涕', '(?<!唾)[清多流浊]涕', '不收[涕洟]', '清洟', '鼻流浊', '鼻洞[浊涕]',
      '涕黄',
    ],
    synonyms: ['nasal discharge', 'rhinitis', 'hay fever', '流鼻涕', '鼻炎'],
  },
  {
    id: 'deepSourceNasalDischarge', nameEn: 'Deep-source nasal discharge', nameZh: '鼻渊',
    spellings: ['鼻渊', '脑[漏泻]', '脑寒泻臭'],
    synonyms: ['sinusitis', '鼻窦炎'],
  },
  {
    id: 'lossOfSmell', nameEn: 'Loss of smell', nameZh: '嗅觉减退',
    spellings: ['不[闻知辨]香臭', '鼻窒不闻'],
    synonyms: ['anosmia'],
  },
  {
    id: 'nasalPolyps', nameEn: 'Nasal polyps', nameZh: '鼻息肉',
    spellings: ['鼻痔', '(?<!疮中有)[息瘜]肉'],
  },
  {
    id: 'soresInTheNose', nameEn: 'Sores in the nose', nameZh: '鼻疮',
    spellings: ['鼻[中内]?[生有]?疮', '鼻中有蚀疮'],
  },
  {
    id: 'sneezing', nameEn: 'Sneezing', nameZh: '喷嚏',
    spellings: ['嚏'],
    synonyms: ['hay fever', 'allergy', '打喷嚏', '过敏性鼻炎'],
  },
  {
    id: 'throatObstruction', nameEn: 'Throat obstruction', nameZh: '喉痹',
    spellings: ['喉[痹闭塞风]', '咽喉?[闭塞]', '喉中闭塞', '咽痹', '咽中闭', '喉中之闭塞'],
    synonyms: ['sore throat', 'pharyngitis', '咽喉痛', '嗓子痛', '喉咙痛', '咽炎'],
  },
  {
    id: 'soreThroat', nameEn: 'Sore throat', nameZh: '咽喉痛',
    spellings: ['[咽喉嗌]~痛', '咽中引痛'],
    synonyms: ['throat pain', '嗓子痛', '喉咙痛', '咽炎'],
  },
  {
    id: 'swollenThroat', nameEn: 'Swollen throat', nameZh: '咽喉肿',
    spellings: ['[咽喉嗌]~肿', '[咽喉]喉?[臃壅痈]肿', '[咽喉]痈'],
  },
  {
    id: 'dryThroat', nameEn: 'Dry throat', nameZh: '咽干',
    spellings: ['[咽喉嗌]中?[干燥]', '喉焦干'],
  },
  {
    id: 'rattlingInTheThroat', nameEn: 'Rattling in the throat', nameZh: '喉鸣',
    spellings: ['[喉咽]中?[鸣喝]', '喉中作声', '如?水鸡[声鸣]', '喉内如水声'],
  },
  {
    id: 'lumpInTheThroat', nameEn: 'Lump in the throat', nameZh: '咽中如梗',
    spellings: [
      '[咽喉嗌]中?如有?[梗鲠哽]', '喉中?[哽鲠]', '气[哽鲠]', '[嗌喉咽]中?如扼', '嗌中介', '咽中闷',
    ],
    synonyms: ['globus', '梅核气'],
  },
  {
    id: 'swollenTonsils', nameEn: 'Swollen tonsils', nameZh: '乳蛾',
    spellings: ['[乳单双]蛾', '[单双]鹅', '乳鹅'],
    synonyms: ['tonsillitis', '扁桃体炎'],
  },
  {
    id: 'lossOfVoice', nameEn: 'Loss of voice', nameZh: '失音',
    spellings: ['喑(?!门)', '失音', '[痖哑](?!门)', '声音?不出', '失声', '声破', '语音不出'],
    synonyms: ['hoarseness', 'aphonia', 'laryngitis', '声音嘶哑', '失声'],
  },
  {
    id: 'inabilityToSpeak', nameEn: 'Inability to speak', nameZh: '不能言语',
    spellings: [
      '[舌肿]难言', '不[能得][言语]', '不语', '言语[謇蹇]涩', '(?<![痛热]|少气)难以?言', '喑不言',
      '言不出', '语言[謇蹇]涩',
    ],
    synonyms: ['aphasia', '失语'],
  },
  {
    id: 'stiffTongue', nameEn: 'Stiff tongue', nameZh: '舌强',
    spellings: ['舌本?[强急]', '舌卷', '舌根?急?缩', '舌下急', '舌根直'],
  },
  { id: 'slackTongue', nameEn: 'Slack tongue', nameZh: '舌缓', spellings: ['舌[缓纵]', '舌疭'] },
  {
    id: 'swollenTongue', nameEn: 'Swollen tongue', nameZh: '舌肿',
    spellings: ['舌下?[肿胀]', '[重木]舌'],
  },
  {
    id: 'tonguePain', nameEn: 'Tongue pain', nameZh: '舌痛',
    spellings: ['舌[本下]?[强肿]?痛', '口舌痛'],
  },
  {
    id: 'dryMouth', nameEn: 'Dry mouth', nameZh: '口干',
    spellings: ['[口舌唇]中?舌?[干燥焦]', '口亦干', '舌齿干'],
    synonyms: ['口渴'],
  },
  { id: 'bitterTaste', nameEn: 'Bitter taste', nameZh: '口苦', spellings: ['口苦'] },
  {
    id: 'badBreath', nameEn: 'Bad breath', nameZh: '口臭',
    spellings: ['臭不可近', '口中?腥?臭', '口气'],
    synonyms: ['halitosis'],
  },
  {
    id: 'mouthSores', nameEn: 'Mouth sores', nameZh: '口疮',
    spellings: ['口[舌中内]?[生有]?疮', '[舌口]中?烂', '舌上生疮', '舌裂', '口齿疳蚀'],
    synonyms: ['mouth ulcers', 'canker sores', '口腔溃疡'],
  },
  { id: 'heatInTheMouth', nameEn: 'Heat in the mouth', nameZh: '口热', spellings: ['口中?热'] },
  {
    id: 'drooling', nameEn: 'Drooling', nameZh: '流涎',
    spellings: ['涎[出下]', '[流多]涎', '口中涎唾', '有涎', '涎唾自出'],
    synonyms: ['salivation', '流口水'],
  },
  { id: 'swollenLips', nameEn: 'Swollen lips', nameZh: '唇肿', spellings: ['唇[吻口颊]?肿'] },
  {
    id: 'toothache', nameEn: 'Toothache', nameZh: '牙痛',
    spellings: ['[牙齿]龋?~痛', '齿亦痛', '齿床落痛', '痛引牙齿', '牙腮痛', '牙齿愈'],
    synonyms: ['tooth pain', 'dental pain', 'tooth ache', '牙齿痛'],
  },
  {
    id: 'toothDecay', nameEn: 'Tooth decay', nameZh: '龋齿',
    spellings: ['龋'],
    synonyms: ['caries', 'toothache', '牙痛', '蛀牙'],
  },
  {
    id: 'gumDisorders', nameEn: 'Gum disorders', nameZh: '牙龈肿烂',
    spellings: ['[龈龂]肿', '[牙齿]疳', '疳蚀', '[龈龂][痛烂]', '牙肿'],
    synonyms: ['gingivitis', 'swollen gums', '牙龈炎'],
  },
  { id: 'nosePain', nameEn: 'Nose pain', nameZh: '鼻痛', spellings: ['鼻孔?中?痛', '頞中?痛'] },
  {
    id: 'stiffOrSlackLips', nameEn: 'Stiff or slack lips', nameZh: '唇吻不利',
    spellings: ['唇吻急?强', '唇吻不收', '口缓不收', '纵唇口'],
  },
  {
    id: 'difficultyChewing', nameEn: 'Difficulty chewing', nameZh: '咀嚼困难',
    spellings: ['不[得能可开]?以?嚼'],
  },
];
