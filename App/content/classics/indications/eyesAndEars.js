// prettier-ignore
export const EYE_AND_EAR_INDICATIONS = [
  {
    id: 'eyePain', nameEn: 'Eye pain', nameZh: '目痛',
    spellings: ['目如脱', '[目眼睛眦]~痛', '瞳子痒?痛', '目[风暴]?赤?肿及?痛', '眼中赤痛'],
    synonyms: ['sore eyes', '眼痛', '眼睛痛'],
  },
  {
    id: 'redEyes', nameEn: 'Red eyes', nameZh: '目赤',
    spellings: [
      '[目眼睛眦][中内暴肿]{0,2}[赤红]', '暴赤', '(?<![面便])赤[目眼]', '目风赤', '眼热之红',
    ],
    synonyms: ['conjunctivitis', 'pink eye', '红眼病', '结膜炎', '眼睛红'],
  },
  {
    id: 'swollenEyes', nameEn: 'Swollen eyes', nameZh: '目肿',
    spellings: ['[目眼睛][暴赤红]{0,2}肿', '目[风痈]肿'],
  },
  {
    id: 'dimVision', nameEn: 'Dim vision', nameZh: '视物不清',
    spellings: [
      '视物不明', '[目眼]暝', '[目眼视][视中]?不明', '[目眼](?:昏(?!沉)|[暗花瞑])', '䀮䀮',
      '目中?漠漠', '目?无所见', '不能远视', '眼发花', '[目视]□□', '目睛不明', '目障?无见',
      '目不[能可]视', '目瞢', '视朦胧', '似云[朦蒙]', '瞳子不见',
    ],
    synonyms: [
      'blurred vision', 'myopia', 'poor vision', 'blurry vision', '近视', '视力下降', '眼花',
      '视物模糊',
    ],
  },
  { id: 'blindness', nameEn: 'Blindness', nameZh: '青盲', spellings: ['青盲', '[目眼]盲', '失明'] },
  {
    id: 'nightBlindness', nameEn: 'Night blindness', nameZh: '夜盲',
    spellings: ['雀目', '昏?夜无所?见', '不能夜视'],
  },
  {
    id: 'cloudedEye', nameEn: 'Clouded eye', nameZh: '目翳',
    spellings: ['(?<![屋屏尾])翳(?!风)', '白膜', '[内外]障', '生[瘴障]'],
    synonyms: ['cataract', 'corneal opacity', '白内障'],
  },
  {
    id: 'tearing', nameEn: 'Watering eyes', nameZh: '流泪',
    spellings: ['泪出', '[冷多流出]泪', '泣出', '目[泪泣]', '泪涟涟', '泪下', '有泪', '目汩出'],
    synonyms: ['watery eyes', 'tearing', '迎风流泪'],
  },
  {
    id: 'itchingEyes', nameEn: 'Itching eyes', nameZh: '目痒',
    spellings: ['[目眼眦]赤?痒', '瞳子痒', '瞳子痛痒', '眼痒'],
  },
  {
    id: 'twitchingEyelid', nameEn: 'Twitching eyelid', nameZh: '眼睑跳动',
    spellings: ['[目眼睑脸]瞤'],
    synonyms: ['眼皮跳'],
  },
  {
    id: 'upwardStaringEyes', nameEn: 'Upward-staring eyes', nameZh: '目上视',
    spellings: [
      '目直视', '戴[眼上]', '[目眼]上[视插]', '反视', '目反', '目转?上[垂插反]', '目转[上反]',
      '目正直视', '目瞪', '(?<=[，。]|^)上[观视]',
    ],
  },
  { id: 'yellowEyes', nameEn: 'Yellow eyes', nameZh: '目黄', spellings: ['[目眼][赤昏]?黄'] },
  { id: 'pterygium', nameEn: 'Pterygium', nameZh: '胬肉攀睛', spellings: ['[胬努]肉', '攀睛'] },
  {
    id: 'soreEyelidMargins', nameEn: 'Sore eyelid margins', nameZh: '眼睑赤烂',
    spellings: ['[目眼眦]赤?烂', '烂[眼弦]', '目风赤烂', '目眶烂'],
  },
  {
    id: 'eyeDisorders', nameEn: 'Eye disorders', nameZh: '眼病',
    spellings: ['[目眼][疾病]', '眼目之[症证]', '疳眼', '目症', '治眼未'],
  },
  {
    id: 'deafness', nameEn: 'Deafness', nameZh: '耳聋',
    spellings: [
      '重听', '聋', '耳[闭塞]', '耳[不无]所?闻', '耳鸣无所?闻', '耳不聪', '耳中?不通', '耳如物填塞',
      '浑浑[焞淳]', '淳淳浑',
    ],
    synonyms: ['hearing loss', '听力下降'],
  },
  {
    id: 'tinnitus', nameEn: 'Tinnitus', nameZh: '耳鸣',
    spellings: [
      '䏆䏆', '耳[中内聋痛]?[虚蝉]?鸣', '蝉[鸣噪]', '嘈嘈', '如蝉[声鸣]', '蝉声', '耳内或鸣',
      '耳中(?:生风|颠飕)',
    ],
    synonyms: ['ringing ears', 'ringing in the ears'],
  },
  {
    id: 'earPain', nameEn: 'Ear pain', nameZh: '耳痛',
    spellings: ['耳[中内前后根]?肿?痛', '耳根?红肿痛', '耳鸣痛'],
    synonyms: ['earache', '耳朵痛'],
  },
  {
    id: 'earDischarge', nameEn: 'Ear discharge', nameZh: '聤耳',
    spellings: ['聤耳', '耳中?[有出]脓', '耳生疮', '[停䏄]耳', '耳[痛肿]及?脓汁'],
    synonyms: ['ear infection', '中耳炎'],
  },
  {
    id: 'eyeDischarge', nameEn: 'Eye discharge', nameZh: '目眵',
    spellings: ['眵'],
    synonyms: ['眼屎'],
  },
  {
    id: 'dryOrLightShyEyes', nameEn: 'Dry or light-shy eyes', nameZh: '目涩羞明',
    spellings: ['[目眼][赤红]?涩', '隐涩', '羞明', '怕明'],
    synonyms: ['dry eyes', 'photophobia', '眼干', '干眼', '畏光'],
  },
];
