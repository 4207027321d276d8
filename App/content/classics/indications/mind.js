// prettier-ignore
export const MIND_INDICATIONS = [
  {
    id: 'mania', nameEn: 'Mania', nameZh: '狂证',
    spellings: ['弃衣而走', '登高而歌', '狂(?![言语犬])', '欲杀人'],
    synonyms: ['madness', 'psychosis', '躁狂', '发狂'],
  },
  {
    id: 'raving', nameEn: 'Raving', nameZh: '谵语',
    spellings: [
      '[狂妄谵][言语]', '鬼语', '言语(?:错乱|不[正择]|非常)', '不择言', '语言不择', '浪言', '谵诰',
    ],
    synonyms: ['delirium'],
  },
  {
    id: 'madnessOrSeizures', nameEn: 'Madness or seizures (dian)', nameZh: '癫疾',
    spellings: ['颠[狂疾]', '(?<!癫)癫(?![痫癫])', '[狂邪]颠'],
    synonyms: ['schizophrenia', '精神分裂'],
  },
  {
    id: 'epilepsy', nameEn: 'Epilepsy', nameZh: '癫痫',
    spellings: ['痫', '羊[癫鸣]'],
    synonyms: ['seizures', '羊癫疯'],
  },
  {
    id: 'convulsions', nameEn: 'Convulsions', nameZh: '抽搐',
    spellings: ['瘈[疭纵]', '[瘛瘈](?![脉痛])', '搐(?!〇)', '惊疭'],
    synonyms: ['spasms', '痉挛', '抽风'],
  },
  {
    id: 'frightWind', nameEn: 'Fright wind', nameZh: '惊风',
    spellings: ['惊风', '慢脾风', '慢惊', '小儿慢风'],
    synonyms: ['infantile convulsions'],
  },
  {
    id: 'archedBackRigidity', nameEn: 'Arched-back rigidity', nameZh: '角弓反张',
    spellings: ['反[张折]', '(?<!唇)[痉痓]', '角弓'],
    synonyms: ['opisthotonos'],
  },
  { id: 'tetanus', nameEn: 'Tetanus', nameZh: '破伤风', spellings: ['破伤风', '脐风'] },
  {
    id: 'fright', nameEn: 'Fright', nameZh: '易惊',
    spellings: [
      '[善喜多易心怕卒]惊(?![痫风])', '惊[恐悸怖惕怕狂]', '怵惕', '惊不得',
      '[大暴时数]惊(?![痫风])', '惊[掣不]', '心中虚?惕',
    ],
    synonyms: ['easily startled', 'panic', '惊恐', '惊吓'],
  },
  {
    id: 'fear', nameEn: 'Fear', nameZh: '恐惧',
    spellings: ['恐(?=[惧悸怖。，、怒人]|$)', '[善喜惊悲多]恐', '如人将捕'],
    synonyms: ['anxiety', 'anxious', '焦虑', '害怕'],
  },
  {
    id: 'sorrow', nameEn: 'Sorrow', nameZh: '悲伤',
    spellings: ['悲', '不乐', '[忧愁][愁忧思]', '[善喜]哭', '多哭', '悒悒'],
    synonyms: ['sadness', 'depression', 'grief', 'low mood', '抑郁', '抑郁症', '忧郁'],
  },
  {
    id: 'anger', nameEn: 'Anger', nameZh: '易怒',
    spellings: ['[善喜多易恐烦]怒', '怒[骂瞋]', '嗔[喜怒]'],
    synonyms: ['irritability', '烦躁', '发怒'],
  },
  {
    id: 'uncontrolledLaughter', nameEn: 'Uncontrolled laughter', nameZh: '喜笑不休',
    spellings: ['[善喜妄狂多]笑', '笑不[休止]', '[失好]笑', '或歌或笑'],
  },
  {
    id: 'forgetfulness', nameEn: 'Forgetfulness', nameZh: '健忘',
    spellings: ['忘前失后', '[健善喜多]忘'],
    synonyms: ['poor memory', 'memory loss', '记忆力减退', '记性差'],
  },
  {
    id: 'dullnessOfMind', nameEn: 'Dullness of mind', nameZh: '痴呆',
    spellings: ['[痴呆]'],
    synonyms: ['dementia', '老年痴呆'],
  },
  {
    id: 'mentalConfusion', nameEn: 'Mental confusion', nameZh: '恍惚',
    spellings: ['恍惚', '失[志智]', '不识(?:尊卑|亲疏)'],
  },
  {
    id: 'insomnia', nameEn: 'Insomnia', nameZh: '失眠',
    spellings: [
      '不[得能]安?[眠睡寐寝]', '不[眠寐睡]', '闷不卧', '[卧睡]不[安宁]', '不嗜卧',
      '(?<![久正])不卧', '不可眠', '寝不得', '不安寝', '[烦闷]不得卧', '不识眠睡',
    ],
    synonyms: [
      'sleeplessness', 'sleep', "can't sleep", 'cannot sleep', 'poor sleep', 'trouble sleeping',
      '睡不着', '不寐', '入睡困难', '睡眠',
    ],
  },
  {
    id: 'inabilityToLieDown', nameEn: 'Inability to lie down', nameZh: '不得卧',
    spellings: ['不[得能可][安偃]?卧', '不[得可][正仰]卧'],
    synonyms: ['insomnia', '失眠'],
  },
  {
    id: 'sleepiness', nameEn: 'Sleepiness', nameZh: '嗜睡',
    spellings: ['[嗜好喜多善][卧睡寐眠]'],
    synonyms: ['somnolence', 'drowsiness', '犯困'],
  },
  {
    id: 'nightmares', nameEn: 'Nightmares', nameZh: '梦魇',
    spellings: ['魇', '多梦', '[恶噩]梦', '夜梦颠倒'],
    synonyms: ['bad dreams', '多梦', '噩梦'],
  },
  {
    id: 'seeingGhosts', nameEn: 'Seeing ghosts', nameZh: '见鬼',
    spellings: ['见鬼', '邪[鬼祟]', '鬼[邪魅]', '如见鬼'],
    synonyms: ['hallucinations'],
  },
  {
    id: 'lossOfConsciousness', nameEn: 'Loss of consciousness', nameZh: '昏迷',
    spellings: [
      '不省人事', '不[识知]人(?!事)', '不知人事', '昏[迷仆危]', '[僵卒]仆', '躺仆', '仆地',
    ],
    synonyms: ['coma', 'fainting', '晕厥', '昏厥', '休克'],
  },
  {
    id: 'corpseLikeCollapse', nameEn: 'Corpse-like collapse', nameZh: '尸厥',
    spellings: ['[卒暴]死', '(?<!如)尸厥'],
  },
  {
    id: 'suddenMalignAttack', nameEn: 'Sudden malign attack', nameZh: '中恶',
    spellings: [
      '中恶(?![风寒血])', '[飞遁五]尸', '[遁尸恶][疰注]', '鬼击', '走疰', '鬼疰', '疰忤', '客忤',
    ],
  },
  { id: 'nightCrying', nameEn: 'Night crying', nameZh: '小儿夜啼', spellings: ['夜啼'] },
  { id: 'shakingHead', nameEn: 'Shaking head', nameZh: '摇头', spellings: ['摇头', '头摇'] },
  {
    id: 'protrudingTongue', nameEn: 'Protruding tongue', nameZh: '吐舌',
    spellings: ['[吐弄]舌', '舌吐'],
  },
];
