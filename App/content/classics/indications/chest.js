// prettier-ignore
export const CHEST_INDICATIONS = [
  {
    id: 'cough', nameEn: 'Cough', nameZh: '咳嗽',
    spellings: ['[咳嗽](?!则)'],
    synonyms: ['bronchitis', 'coughing', '咳', '支气管炎'],
  },
  {
    id: 'panting', nameEn: 'Panting', nameZh: '气喘',
    spellings: ['喘', '肩息'],
    synonyms: ['asthma', 'dyspnoea', 'dyspnea', '哮喘', '呼吸困难'],
  },
  {
    id: 'wheezing', nameEn: 'Wheezing', nameZh: '哮鸣',
    spellings: ['哮', '齁', '吼喘'],
    synonyms: ['asthma', '哮喘'],
  },
  {
    id: 'risingQi', nameEn: 'Rising qi', nameZh: '上气',
    spellings: ['(?<![以已])上气(?!不足)', '逆气', '气逆', '气上(?![下行])'],
  },
  {
    id: 'shortnessOfBreath', nameEn: 'Shortness of breath', nameZh: '气短',
    spellings: [
      '[短少乏]气', '气[短乏]', '不[得能]喘?息', '不足以息', '不可息', '呼吸难', '(?<!太)息难',
      '呼吸不至息', '气促',
    ],
    synonyms: ['breathlessness', '呼吸困难'],
  },
  {
    id: 'phlegm', nameEn: 'Phlegm', nameZh: '痰证',
    spellings: ['(?<!无)痰(?!疟)'],
    synonyms: ['sputum', '痰多'],
  },
  {
    id: 'coughingBlood', nameEn: 'Coughing blood', nameZh: '咳血',
    spellings: ['[咳唾咯嗽]唾?[脓有]?血', '唾红', '痰血', '[喀沫]脓血', '咳吐有?血', '红痰'],
    synonyms: ['haemoptysis', 'hemoptysis', '咯血'],
  },
  {
    id: 'spittingFoamOrSaliva', nameEn: 'Spitting foam or saliva', nameZh: '吐涎沫',
    spellings: ['[吐呕唾]涎?沫', '[吐呕]涎', '沫出', '[多善喜]唾', '吐清涎', '数唾涎', '多浊唾'],
  },
  { id: 'lungAbscess', nameEn: 'Lung abscess', nameZh: '肺痈', spellings: ['肺痈'] },
  { id: 'lungWasting', nameEn: 'Lung wasting', nameZh: '肺痿', spellings: ['肺痿'] },
  { id: 'lungDistension', nameEn: 'Lung distension', nameZh: '肺胀', spellings: ['肺胀'] },
  {
    id: 'chestPain', nameEn: 'Chest pain', nameZh: '胸痛',
    spellings: ['[胸膺]~痛', '痛引胸', '胸膺骨痛', '胸胁*[支榰]?满痛'],
  },
  {
    id: 'chestFullness', nameEn: 'Chest fullness', nameZh: '胸满',
    spellings: [
      '胸中气满', '胸下满', '[胸膺]~[支榰肢]?[满闷胀]', '胸[中膈]?痞', '胸中?䐜满',
      '胸中(?:如塞|郁郁|之苦闷|膨|彭)', '胸[胁膈]气满', '上满于胸', '胸胁[注䐜柱]满', '胸腹膨胀',
    ],
    synonyms: ['chest tightness', '胸闷'],
  },
  { id: 'chestObstruction', nameEn: 'Chest obstruction', nameZh: '胸痹', spellings: ['胸痹'] },
  {
    id: 'heatInTheChest', nameEn: 'Heat in the chest', nameZh: '胸中热',
    spellings: ['胸中?烦?热', '胸中有热', '胸热'],
  },
  {
    id: 'chestBinding', nameEn: 'Chest binding', nameZh: '结胸',
    spellings: ['胸结', '(?<!血)结胸', '血结胸(?!满)'],
  },
  {
    id: 'ribSidePain', nameEn: 'Rib-side pain', nameZh: '胁痛',
    spellings: ['[胁肋胠]下?~痛', '胁[肋下]*[支榰]?满痛', '引胁而痛', '痛连胁', '胁积痛'],
    synonyms: ['flank pain', 'hypochondriac pain', 'rib pain', '肋间神经痛'],
  },
  {
    id: 'ribSideFullness', nameEn: 'Rib-side fullness', nameZh: '胁胀',
    spellings: ['胁注满', '[胁肋]下?~[支榰肢]?[满胀]', '胁[䐜柱气][满胀]'],
  },
  {
    id: 'heartPain', nameEn: 'Heart pain', nameZh: '心痛',
    spellings: ['(?<![烦恶手足掌顶脑])心~痛', '心与背相控', '痛抢心', '心蛔痛'],
    synonyms: ['angina', 'cardiac pain', '心绞痛', '冠心病'],
  },
  {
    id: 'palpitations', nameEn: 'Palpitations', nameZh: '心悸',
    spellings: [
      '悸', '怔[忡忪]', '心[中下]?[澹憺]{2}', '心中?惕惕', '心[忪怔]', '[胸心]中[澹淡]{2}',
    ],
    synonyms: ['racing heart', '心慌', '怔忡'],
  },
  {
    id: 'vexation', nameEn: 'Vexation', nameZh: '心烦',
    spellings: [
      '心中?热?烦', '烦[心闷满躁乱冤]', '心中?闷', '虚烦', '懊憹', '烦[渴逆]', '心中气闷',
      '心胸闷乱', '心热闷', '身烦',
    ],
    synonyms: ['restlessness', 'irritability', 'stress', '烦躁'],
  },
  {
    id: 'painInTheSupraclavicularFossa', nameEn: 'Pain in the supraclavicular fossa',
    nameZh: '缺盆痛',
    spellings: ['缺盆中?[肿满]?痛', '缺盆中相?引痛', '缺盆肩中热痛'],
  },
  {
    id: 'swollenArmpit', nameEn: 'Swollen armpit', nameZh: '腋肿',
    spellings: ['腋下?肿', '腋肘肿'],
  },
  { id: 'armpitPain', nameEn: 'Armpit pain', nameZh: '腋痛', spellings: ['腋下?~痛'] },
  { id: 'sighing', nameEn: 'Sighing', nameZh: '叹息', spellings: ['[太叹]息'] },
  {
    id: 'yawning', nameEn: 'Yawning', nameZh: '呵欠',
    spellings: ['[数善喜多]欠', '欠[呿㰦伸]', '呵欠', '强欠', '欠气', '而欠', '欠数'],
    synonyms: ['打哈欠'],
  },
  {
    id: 'qiSurgingToTheHeart', nameEn: 'Qi surging to the heart', nameZh: '气上冲心',
    spellings: ['(?<!子上?)(?:上[冲抢攻]|[冲抢])[心胸]'],
  },
  {
    id: 'retainedFluid', nameEn: 'Retained fluid', nameZh: '痰饮',
    spellings: ['[留痰溢]饮', '饮蓄'],
  },
];
