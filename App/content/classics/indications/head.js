// prettier-ignore
export const HEAD_INDICATIONS = [
  {
    id: 'headache', nameEn: 'Headache', nameZh: '头痛',
    spellings: [
      '头眩痛', '(?<![指乳舌骨阴])头~痛', '脑~痛', '头[如若]破', '头痛如破', '[额颅顶巅]~痛',
      '头目眩痛', '[额颅顶巅]上痛', '头[项目]?偏痛', '脑两角强?痛', '太阳痛', '颞颥痛',
      '头[囟强]项?痛', '头风痛',
    ],
    synonyms: ['head pain'],
  },
  {
    id: 'oneSidedHeadache', nameEn: 'One-sided headache', nameZh: '偏头痛',
    spellings: [
      '偏头痛', '偏正头[痛风]', '头半寒痛', '头偏痛', '头痛及偏正', '头风偏正', '偏头患',
      '头项偏痛', '头半寒',
    ],
    synonyms: ['migraine', '偏头疼'],
  },
  {
    id: 'headWind', nameEn: 'Head wind', nameZh: '头风',
    spellings: ['头风', '脑风', '风头(?![痛热])', '巅风'],
    synonyms: ['chronic headache'],
  },
  { id: 'heavyHead', nameEn: 'Heavy head', nameZh: '头重', spellings: ['头重', '脑重'] },
  {
    id: 'dizziness', nameEn: 'Dizziness', nameZh: '眩晕',
    spellings: [
      '[头目风痰]眩', '眩[晕冒仆运]', '头[旋晕]', '目[运晕]', '头目昏', '痰晕', '眩', '脑旋',
      '血晕', '昏晕', '风晕', '脑昏',
    ],
    synonyms: ['vertigo', 'giddiness', 'dizzy', 'lightheadedness', '头晕', '头昏'],
  },
  {
    id: 'swollenHead', nameEn: 'Swollen head', nameZh: '头肿',
    spellings: ['(?<![指阴膝])头[面目皮顶]{0,2}[虚浮气]?肿', '顶肿'],
  },
  {
    id: 'browPain', nameEn: 'Brow pain', nameZh: '眉棱骨痛',
    spellings: ['眉角痛', '眉[棱头间]骨?皆?痛', '痛眉棱', '眉攒痛', '眉[棱头间]皆?痛'],
  },
  {
    id: 'headAndFaceDisorders', nameEn: 'Head and face disorders', nameZh: '头面疾病',
    spellings: [
      '头面[之诸]?[疾病]', '诸般头病', '面口(?=合谷|〇)', '头项寻', '头中百病', '头面纵有',
    ],
  },
  {
    id: 'facialSwelling', nameEn: 'Facial swelling', nameZh: '面肿',
    spellings: [
      '面目?[虚浮胕赤]{0,2}肿', '面[浮胕]', '面虚浮', '面腹肿', '面[肤皮]?[赤痒亦]?[暴浮]?肿',
    ],
    synonyms: ['puffy face', '脸肿'],
  },
  {
    id: 'facialPain', nameEn: 'Facial pain', nameZh: '面痛',
    spellings: ['面~痛', '颜痛'],
    synonyms: ['trigeminal neuralgia', '三叉神经痛'],
  },
  {
    id: 'redFace', nameEn: 'Red face', nameZh: '面赤',
    spellings: ['面[赤红]', '颊赤', '面[色上目]赤', '面颊红'],
    synonyms: ['flushing'],
  },
  { id: 'sallowFace', nameEn: 'Sallow face', nameZh: '面黄', spellings: ['面色?[萎痿]?黄'] },
  {
    id: 'darkComplexion', nameEn: 'Dark complexion', nameZh: '面黑',
    spellings: ['面[色尘]?苍?黑', '面如[漆炭]', '面尘', '颜黑', '脸黑'],
  },
  {
    id: 'itchingFace', nameEn: 'Itching face', nameZh: '面痒',
    spellings: ['风动如虫行', '面痒', '面上虫行', '状如虫行'],
  },
  {
    id: 'deviatedMouthAndEye', nameEn: 'Deviated mouth and eye', nameZh: '口眼歪斜',
    spellings: [
      '口噼', '口[眼目面]?[㖞歪僻]', '(?<!鼻)[㖞歪][斜僻]', '偏㖞', '唇㖞', '口眼偏[斜邪]', '口斜',
      '㖞戾', '僻噤',
    ],
    synonyms: ['facial paralysis', "Bell's palsy", 'facial palsy', '面瘫', '口眼㖞斜'],
  },
  {
    id: 'swollenCheekOrJaw', nameEn: 'Swollen cheek or jaw', nameZh: '颊颔肿',
    spellings: ['[颊颔颐腮]车?~肿', '䪼肿'],
    synonyms: ['mumps', '腮腺炎', '痄腮'],
  },
  {
    id: 'jawPain', nameEn: 'Jaw pain', nameZh: '颊颔痛',
    spellings: ['[颊颔颐腮]车?~痛', '牙车痛', '牙关痛'],
    synonyms: ['TMJ'],
  },
  {
    id: 'lockjaw', nameEn: 'Lockjaw', nameZh: '口噤',
    spellings: [
      '口[噤禁]', '噤口(?!痢)', '牙关[紧不]', '口不[能可]?开', '牙车不开', '齿噤', '牙车引?急',
      '牙车不得开', '僻噤', '口闭不能开', '龂噤', '齿禁',
    ],
    synonyms: ['trismus', 'clenched jaw', '牙关紧闭'],
  },
  {
    id: 'dislocatedJaw', nameEn: 'Dislocated jaw', nameZh: '下颌脱臼',
    spellings: ['牙车脱', '失欠', '牙[关车]脱臼', '落架风', '牙车臼脱', '脱颔', '[牙颊]车蹉'],
  },
  {
    id: 'stiffNeck', nameEn: 'Stiff neck', nameZh: '项强',
    spellings: [
      '不可左右顾', '[项颈]~[强急]', '(?<!腰痛)不[得可能]以?(?:左右|回)?顾', '头强', '强项', '戾颈',
      '颈项(?:转侧难|难转)', '失枕', '项直', '难回顾',
    ],
    synonyms: ['neck stiffness', 'stiff head and neck', '落枕', '颈项强直', '脖子僵硬'],
  },
  {
    id: 'neckPain', nameEn: 'Neck pain', nameZh: '颈项痛',
    spellings: ['项如拔', '[项颈]~痛', '项[先似]?[痛拔]'],
    synonyms: ['sore neck', '颈痛', '脖子痛', '颈椎病'],
  },
  { id: 'swollenNeck', nameEn: 'Swollen neck', nameZh: '颈肿', spellings: ['[项颈]~肿'] },
  {
    id: 'goitre', nameEn: 'Goitre', nameZh: '瘿瘤',
    spellings: ['瘿'],
    synonyms: ['goiter', '甲状腺肿'],
  },
  {
    id: 'scrofula', nameEn: 'Scrofula', nameZh: '瘰疬',
    spellings: ['瘰', '马刀', '鼠[瘘漏]', '疬', '瘰□'],
    synonyms: ['swollen glands', '淋巴结肿大'],
  },
  {
    id: 'heatInTheFace', nameEn: 'Heat in the face', nameZh: '面热',
    spellings: ['面[皮尽]?赤?热'],
    synonyms: ['hot flushes'],
  },
];
