// prettier-ignore
export const UROGENITAL_INDICATIONS = [
  {
    id: 'difficultUrination', nameEn: 'Difficult urination', nameZh: '小便不利',
    spellings: [
      '小便[淋沥黄赤]{0,2}(?:不[利通]|难|涩|闭)', '不得大?小便', '不得[尿溺溲]', '[尿溺溲]难',
      '(?<!疲)癃', '小便[赤黄]?不[通利]', '水道不[通利]', '不利小便', '大小便赤?[难涩]', '小便淋涩',
    ],
    synonyms: ['urinary retention', 'dysuria', '尿潴留', '排尿困难', '尿不出'],
  },
  {
    id: 'strangury', nameEn: 'Strangury', nameZh: '淋证',
    spellings: ['(?<![头汗淋如])淋(?![漓淋洗沥])', '小便淋', '小便热痛'],
    synonyms: [
      'painful urination', 'urinary tract infection', 'UTI', 'cystitis', '尿痛', '尿路感染',
    ],
  },
  {
    id: 'urinaryIncontinence', nameEn: 'Urinary incontinence', nameZh: '遗尿',
    spellings: [
      '遗[尿溺]', '小便[不失]禁', '失[尿溺]', '尿床', '小便遗', '小水不禁', '尿失禁', '数遗不禁',
      '遗清溺', '遗沥',
    ],
    synonyms: ['bedwetting', 'enuresis', '尿床', '尿失禁'],
  },
  {
    id: 'frequentUrination', nameEn: 'Frequent urination', nameZh: '尿频',
    spellings: ['小便[频遗]?数', '小便[频多]', '小便滑数', '老者便多'],
    synonyms: ['夜尿'],
  },
  {
    id: 'darkUrine', nameEn: 'Dark urine', nameZh: '小便黄赤',
    spellings: ['小便难?[黄赤]', '[尿溺溲][黄赤]', '小便俱黄', '溺浊赤', '赤浊'],
  },
  {
    id: 'bloodInTheUrine', nameEn: 'Blood in the urine', nameZh: '尿血',
    spellings: ['[尿溺溲]血', '小便[出如淋]?血', '血淋'],
    synonyms: ['haematuria', 'hematuria'],
  },
  {
    id: 'cloudyUrine', nameEn: 'Cloudy urine', nameZh: '白浊',
    spellings: ['白浊', '[尿溺溲]白', '小便[白浊]'],
  },
  {
    id: 'bladderPressure', nameEn: 'Blocked and distended bladder', nameZh: '转胞',
    spellings: ['转胞', '胞转', '转脬'],
  },
  {
    id: 'seminalEmission', nameEn: 'Seminal emission', nameZh: '遗精',
    spellings: ['[遗失泄漏]精(?!神)', '梦[遗泄]', '精[溢滑]', '精自[出流]', '精[泄出]', '出精'],
    synonyms: ['spermatorrhoea', 'premature ejaculation', '滑精', '早泄'],
  },
  {
    id: 'impotence', nameEn: 'Impotence', nameZh: '阳痿',
    spellings: ['[阴阳]痿', '阳事?不[起举]', '阴萎'],
    synonyms: ['erectile dysfunction', '阳萎'],
  },
  {
    id: 'herniaAndGroinPain', nameEn: 'Hernia and groin pain', nameZh: '疝气',
    spellings: ['疝', '小肠气(?!不足)', '膀胱气(?!未)', '鼠鼷肿?痛'],
    synonyms: ['hernia', '疝'],
  },
  {
    id: 'swollenOrDroppedTesticle', nameEn: 'Swollen or dropped testicle', nameZh: '睾丸肿坠',
    spellings: ['偏坠', '[卵睾丸囊]肿', '阴卵偏?大', '[木水]肾(?![水俞])', '阴肾偏', '肿睾'],
  },
  {
    id: 'retractedGenitals', nameEn: 'Retracted genitals', nameZh: '阴缩',
    spellings: ['[阴卵囊丸]上?缩', '[卵丸][骞蹇]', '[阴卵丸]上入', '阴囊缩?入', '阴器结缩'],
  },
  {
    id: 'genitalPain', nameEn: 'Genital pain', nameZh: '阴痛',
    spellings: [
      '(?<![太少厥])阴[器中头]?[暴肿痒]?痛', '茎中?痛', '[睾卵丸]痛', '痛引[阴茎]',
      '阴[茎中头器][虚干中]?痛', '痛引卵', '控睾',
    ],
  },
  {
    id: 'genitalSwelling', nameEn: 'Genital swelling', nameZh: '阴肿',
    spellings: ['阴[中器门囊]?暴?肿', '子门肿', '阴门忽然红肿', '茎肿'],
  },
  {
    id: 'genitalItching', nameEn: 'Genital itching', nameZh: '阴痒',
    spellings: ['阴[中门]?[暴湿]?痒', '阴汗湿痒', '禁中痒'],
  },
  {
    id: 'genitalSweating', nameEn: 'Genital sweating', nameZh: '阴汗',
    spellings: ['(?<![太少厥])阴汗', '阴下?湿'],
  },
  {
    id: 'kidneyDeficiency', nameEn: 'Kidney deficiency', nameZh: '肾虚',
    spellings: ['肾[气脏藏]?[虚败]', '下元[虚冷]', '肾弱', '肾气不足', '水脏久冷'],
    synonyms: ['肾亏'],
  },
  {
    id: 'oedema', nameEn: 'Oedema', nameZh: '水肿',
    spellings: [
      '[风石]水', '[身体][体面尽]?[浮虚]?肿', '遍身肿', '(?<!感)水[肿胀气病]',
      '(?<![面目头下肢])浮肿', '[皮肤]肿(?<![头面]皮肿)(?<![下头]肤肿)', '皮肤肿',
    ],
    synonyms: ['edema', 'dropsy', 'swelling', 'water retention', '浮肿'],
  },
  {
    id: 'irregularMenstruation', nameEn: 'Irregular menstruation', nameZh: '月经不调',
    spellings: [
      '月不调', '[月经][事水脉经候]不[调匀利时]', '经不调', '经事改常', '月潮违限', '月水不以时',
      '来无定时',
    ],
    synonyms: ['period', 'irregular periods', 'menstruation', '月经紊乱', '月经'],
  },
  {
    id: 'absentMenstruation', nameEn: 'Absent menstruation', nameZh: '闭经',
    spellings: [
      '[月经][事水脉经]不[通来下行]', '[月经血]闭', '月[事水][闭绝]', '月[水脉]断绝', '不下?月水',
      '经不通', '女子血不通', '月事若不来', '妇人通经',
    ],
    synonyms: ['amenorrhoea', 'amenorrhea', 'missed period', '停经'],
  },
  {
    id: 'heavyMenstruation', nameEn: 'Heavy menstruation', nameZh: '月经过多',
    spellings: ['[月经][事水]过多', '[月经][事水]不[止绝]', '过时不止', '经[血脉]过多', '月水不禁'],
    synonyms: ['menorrhagia', 'heavy periods', '月经量多'],
  },
  {
    id: 'painfulMenstruation', nameEn: 'Painful menstruation', nameZh: '痛经',
    spellings: [
      '经[行来]腹?痛', '[月经][事水]来?腹痛', '血气痛', '月水至，?则腰[背腹]痛',
      '来即[多，。]*心下多?闷痛', '经水正行，?头晕，?小腹痛', '月水不调，[^，。]{0,5}，?[脐腰]腹痛',
    ],
    synonyms: [
      'dysmenorrhoea', 'dysmenorrhea', 'period pain', 'menstrual cramps', 'menstrual pain',
      'period cramps', 'painful periods', '经痛', '月经痛',
    ],
  },
  {
    id: 'uterineBleeding', nameEn: 'Uterine bleeding', nameZh: '崩漏',
    spellings: ['崩', '漏[下血]', '经水?漏'],
    synonyms: ['子宫出血'],
  },
  {
    id: 'vaginalDischarge', nameEn: 'Vaginal discharge', nameZh: '带下',
    spellings: [
      '带下', '[赤白]带', '赤白[沃淫沥濿]', '[下漏]赤白(?!痢)', '赤[淫沃濿]', '白[濿沥]', '下苍汁',
      '漉[青清]汁',
    ],
    synonyms: ['leukorrhoea', 'leukorrhea', '白带'],
  },
  {
    id: 'infertility', nameEn: 'Infertility', nameZh: '不孕',
    spellings: [
      '绝产', '断绪', '[绝无]子', '不孕', '绝[嗣孕]', '不成孕', '不[受字]胎', '不字', '妊娠不成',
      '孕难', '不受胎孕', '身无胎', '令人[有生]子',
    ],
    synonyms: ['sterility', 'fertility', '不孕症', '不育'],
  },
  {
    id: 'uterineProlapse', nameEn: 'Uterine prolapse', nameZh: '阴挺',
    spellings: ['阴挺(?!长)', '阴暴出'],
    synonyms: ['子宫脱垂'],
  },
  {
    id: 'difficultLabour', nameEn: 'Difficult labour', nameZh: '难产',
    spellings: ['难[产乳]', '[产乳字]难', '[横逆][生产]', '不能分娩', '生产难', '催孕妊'],
    synonyms: ['difficult labor', 'childbirth', 'labour', 'labor', '催产'],
  },
  {
    id: 'retainedPlacenta', nameEn: 'Retained placenta', nameZh: '胞衣不下',
    spellings: ['(?<!死)[胞胎]衣?不[下出]', '胞衣', '胎衣', '包衣不出'],
  },
  {
    id: 'retainedDeadFoetus', nameEn: 'Retained dead foetus', nameZh: '死胎不下',
    spellings: ['死胎', '子死'],
    synonyms: ['stillbirth'],
  },
  { id: 'persistentLochia', nameEn: 'Persistent lochia', nameZh: '恶露不止', spellings: ['恶露'] },
  {
    id: 'disordersAfterChildbirth', nameEn: 'Disorders after childbirth', nameZh: '产后病',
    spellings: ['产后', '乳余疾'],
    synonyms: ['postpartum'],
  },
  {
    id: 'breastAbscess', nameEn: 'Breast abscess', nameZh: '乳痈',
    spellings: ['乳痈', '[吹妒]乳'],
    synonyms: ['mastitis', '乳腺炎'],
  },
  {
    id: 'breastPainOrSwelling', nameEn: 'Breast pain or swelling', nameZh: '乳房肿痛',
    spellings: ['乳[房中]?[肿痛]', '乳疾', '乳红肿', '两乳痛', '气刺两乳'],
    synonyms: ['乳房胀痛'],
  },
  {
    id: 'lackOfMilk', nameEn: 'Lack of milk', nameZh: '缺乳',
    spellings: ['无乳', '乳汁[不少]', '乳少汁', '妇人元乳'],
    synonyms: ['lactation', 'low milk supply', 'breastfeeding', '催乳', '奶水不足'],
  },
  {
    id: 'heatEnteringTheWomb', nameEn: 'Heat entering the womb', nameZh: '热入血室',
    spellings: ['热入血室', '热人血室'],
  },
  {
    id: 'dribblingUrine', nameEn: 'Dribbling urine', nameZh: '小便淋沥',
    spellings: ['(?<!妇人)淋沥(?!不断)', '小便淋漓'],
  },
  {
    id: 'coldInTheWomb', nameEn: 'Cold in the womb', nameZh: '宫寒',
    spellings: ['子宫久?冷', '子门有?寒', '血脏积冷', '女子阴中寒'],
  },
];
