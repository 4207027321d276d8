// prettier-ignore
export const DIGESTION_INDICATIONS = [
  {
    id: 'vomiting', nameEn: 'Vomiting', nameZh: '呕吐',
    spellings: [
      '吐[逆食泻利泄水]', '上吐', '[乱则即]吐(?![血舌沫涎])', '吐清水', '针吐',
      '(?<![干欲])呕(?!吐?血|脓)', '[善先喜多皆]吐(?![血舌沫涎])', '吐[乳奶]', '(?<!汗)吐下',
      '(?:入腹|食)还出', '饮食却出', '食后吐',
    ],
    synonyms: ['throwing up', 'vomit', '恶心呕吐'],
  },
  {
    id: 'retching', nameEn: 'Retching', nameZh: '干呕',
    spellings: ['干呕', '啘'],
    synonyms: ['nausea', '恶心'],
  },
  {
    id: 'nausea', nameEn: 'Nausea', nameZh: '恶心',
    spellings: ['恶心(?![痛烦])', '欲呕'],
    synonyms: ['motion sickness', 'morning sickness', '想吐', '晕车', '孕吐'],
  },
  {
    id: 'hiccup', nameEn: 'Hiccup', nameZh: '呃逆',
    spellings: ['哕', '呃'],
    synonyms: ['hiccough', '打嗝'],
  },
  {
    id: 'belching', nameEn: 'Belching', nameZh: '嗳气',
    spellings: ['噫(?!嘻)', '嗳', '善譩'],
    synonyms: ['burping', '打嗝'],
  },
  {
    id: 'acidRegurgitation', nameEn: 'Acid regurgitation', nameZh: '吞酸',
    spellings: ['[吞吐呕]酸', '醋心'],
    synonyms: ['heartburn', 'reflux', 'acid reflux', '反酸', '烧心', '泛酸'],
  },
  {
    id: 'stomachReflux', nameEn: 'Stomach reflux', nameZh: '反胃',
    spellings: ['[反翻]胃', '(?<!脾)胃[反翻]'],
  },
  {
    id: 'difficultySwallowing', nameEn: 'Difficulty swallowing', nameZh: '噎膈',
    spellings: [
      '噎', '咽不[得下]', '不[可能得][咽内]食?', '膈气', '五膈', '膈咽不通', '饐', '不可纳食',
    ],
    synonyms: ['dysphagia', '吞咽困难'],
  },
  {
    id: 'foodWillNotGoDown', nameEn: 'Food will not go down', nameZh: '食不下',
    spellings: [
      '食饮?不[得能]?下', '不下食', '饮食不下', '食难下', '水[浆粒]不下', '不得下食', '饮食不进',
      '饮水不能进', '急食不通', '食不投', '饮食又不下',
    ],
  },
  {
    id: 'poorAppetite', nameEn: 'Poor appetite', nameZh: '食欲不振',
    spellings: [
      '不[嗜欲思能得]饮?食', '食[无不]味', '恶闻食臭', '(?<=[满胀疟寒热逆呕坚，。]|^)不饮?食(?!谷)',
      '食饮不思', '食饮?少', '不知食?味', '不欲粮',
    ],
    synonyms: ['anorexia', 'loss of appetite', '厌食', '没胃口', '胃口不好', '纳呆'],
  },
  {
    id: 'indigestion', nameEn: 'Indigestion', nameZh: '消化不良',
    spellings: [
      '[食谷]饮?不消?[化消]', '不能?消化', '宿食', '谷以不消', '食而难化', '食积', '不化食',
      '谷入?不转?化', '停食', '气不消化', '不能克化', '胃中有积',
    ],
    synonyms: ['dyspepsia', '积食'],
  },
  {
    id: 'constantHunger', nameEn: 'Constant hunger', nameZh: '善饥',
    spellings: ['[善喜易]饥', '消谷', '多食多?身瘦'],
  },
  {
    id: 'stomachPain', nameEn: 'Stomach pain', nameZh: '胃痛',
    spellings: [
      '胃[脘管]?~痛', '当心而痛', '脾痛', '心下~痛', '心脘刺痛', '胃脘停食', '脾中急痛',
      '心下多?[闷贲有寒]*痛',
    ],
    synonyms: ['epigastric pain', 'stomach ache', 'stomachache', 'gastritis', '胃脘痛', '胃炎'],
  },
  { id: 'stomachCold', nameEn: 'Stomach cold', nameZh: '胃寒', spellings: ['胃中?虚?[寒冷]'] },
  { id: 'stomachHeat', nameEn: 'Stomach heat', nameZh: '胃热', spellings: ['胃中?热'] },
  {
    id: 'spleenAndStomachWeakness', nameEn: 'Spleen and stomach weakness', nameZh: '脾胃虚弱',
    spellings: ['脾胃?[虚弱]', '胃气?[虚弱]', '胃气不足', '内伤脾胃', '胃中弱', '脾胃气虚'],
    synonyms: ['脾虚'],
  },
  {
    id: 'epigastricFullness', nameEn: 'Epigastric fullness', nameZh: '心下痞满',
    spellings: [
      '心下[坚痞胀]?[满痞坚]', '(?<![胸腹肠心])中满', '(?<![胸膈])痞[满闷]',
      '心下(?:胀|大坚|烦满|肓大坚)', '痞[塞结]', '胃胀',
    ],
    synonyms: ['胃胀'],
  },
  {
    id: 'abdominalPain', nameEn: 'Abdominal pain', nameZh: '腹痛',
    spellings: [
      '(?<![小少])[腹肚]~痛', '肠~痛', '(?<![小少])腹中?积痛', '(?<![小少])腹若刀切', '痛腹脏',
    ],
    synonyms: ['stomach ache', 'belly pain', 'stomachache', 'tummy ache', '肚子痛'],
  },
  {
    id: 'lowerAbdominalPain', nameEn: 'Lower abdominal pain', nameZh: '小腹痛',
    spellings: ['脐下[㽲疞]痛', '[小少]腹~痛', '脐下~痛', '[小少]腹[㽲偏坚热而]+痛', '脐下冷气痛'],
    synonyms: ['pelvic pain', '少腹痛'],
  },
  {
    id: 'painAroundTheNavel', nameEn: 'Pain around the navel', nameZh: '脐痛',
    spellings: ['脐~痛', '痛[连绕]脐', '当脐而痛', '痛引脐', '[侠夹挟]脐急'],
  },
  {
    id: 'abdominalDistension', nameEn: 'Abdominal distension', nameZh: '腹胀',
    spellings: [
      '(?<![小少])腹中?气大?[胀满]', '(?<![小少])腹肿', '(?<![小少])[腹肚]~[䐜胪膨虚鼓支]?[胀满]',
      '(?<![腹胸胁中身下])胀满', '(?<![小少])腹大', '(?<![小少])腹[□䐜]+[胀满坚]', '腹䐜', '胪胀',
      '虚胀', '肠胀', '腹胁[支气][满胀]', '腹膨',
    ],
    synonyms: ['bloating', 'flatulence', 'gas', '胀气', '肚子胀'],
  },
  {
    id: 'lowerAbdominalFullness', nameEn: 'Lower abdominal fullness', nameZh: '小腹胀满',
    spellings: ['[小少]腹~[胀满肿]', '小腹之䐜'],
  },
  {
    id: 'hardAbdomen', nameEn: 'Hard abdomen', nameZh: '腹坚',
    spellings: ['腹中?[坚硬]', '腹[尤䐜□]坚', '腹强直'],
  },
  {
    id: 'coldInTheAbdomen', nameEn: 'Cold in the abdomen', nameZh: '腹中寒',
    spellings: [
      '肠中寒', '腹中?积?[寒冷](?!热)', '寒中', '腹中有寒', '腹中虚冷', '脏[腑府]虚冷',
      '[小少]腹苦寒', '大肠虚?冷', '肠冷',
    ],
  },
  {
    id: 'abdominalDisorders', nameEn: 'Abdominal disorders', nameZh: '腹部疾病',
    spellings: ['肚腹(?=〇|中)', '脐腹有病', '腹中之疾', '腹诸[般病]'],
  },
  {
    id: 'drumDistension', nameEn: 'Drum distension', nameZh: '鼓胀',
    spellings: ['[鼓臌蛊]胀', '[气水血石食]蛊', '两蛊', '肿如鼓', '胀如鼓'],
    synonyms: ['ascites', '腹水'],
  },
  {
    id: 'rumblingIntestines', nameEn: 'Rumbling intestines', nameZh: '肠鸣',
    spellings: ['[肠腹]中?[雷虚常]?鸣', '雷鸣', '[胀痛]而鸣', '腹善鸣'],
    synonyms: ['borborygmus'],
  },
  {
    id: 'diarrhoea', nameEn: 'Diarrhoea', nameZh: '泄泻',
    spellings: [
      '泄[泻注利]', '泻[泄利]', '[溏洞暴飧飱食濡注脾水][泄泻]', '吐[泻泄]', '[泄泻]不止',
      '大便[溏滑]', '[而善]泄(?!热)', '肠鸣而泻', '腹泻', '泻出不知', '溏利', '(?<!小便)[下吐自]利',
      '滑泄', '大便泄', '泻痢', '泄痢', '注泻', '注泄', '[则即][泄泻]', '泄出不[自知觉]+', '奶利',
      '(?<=[，。]|^)泄(?=[，。]|$)',
    ],
    synonyms: ['diarrhea', 'loose stools', '拉肚子', '肠炎'],
  },
  {
    id: 'dysentery', nameEn: 'Dysentery', nameZh: '痢疾',
    spellings: ['痢', '肠澼', '[便下泄利]脓血', '肠癖'],
  },
  {
    id: 'tenesmus', nameEn: 'Tenesmus', nameZh: '里急后重',
    spellings: ['后重', '大便下重', '[泄痢]而?下重'],
  },
  {
    id: 'constipation', nameEn: 'Constipation', nameZh: '便秘',
    spellings: [
      '大便坚', '大小?便[秘闭艰坚干]?[难秘闭结涩燥]', '大小?便不[通利]', '不得大小?便', '便[秘闭]',
      '秘[结塞]', '^闭塞(?=[：〇])', '(?<![小])便难', '大便(?:干|虚秘|之秘)', '[热气]秘', '大肠结',
      '并闭结', '痛闭结',
    ],
    synonyms: ['constipated', '大便干燥', '排便困难'],
  },
  {
    id: 'faecalIncontinence', nameEn: 'Faecal incontinence', nameZh: '大便失禁',
    spellings: ['大小?便不[禁节]', '遗[矢屎]', '泄出不自知', '出泄不[觉自]'],
    synonyms: ['fecal incontinence'],
  },
  {
    id: 'bloodInTheStool', nameEn: 'Blood in the stool', nameZh: '便血',
    spellings: ['(?<!小)便下?血', '肠风', '(?<![吐两])[下泻]血(?![脉室])'],
  },
  {
    id: 'haemorrhoids', nameEn: 'Haemorrhoids', nameZh: '痔疮',
    spellings: ['(?<!鼻)痔'],
    synonyms: ['hemorrhoids', 'piles', '痔'],
  },
  {
    id: 'rectalProlapse', nameEn: 'Rectal prolapse', nameZh: '脱肛',
    spellings: ['脱肛', '肛门?脱'],
  },
  {
    id: 'intestinalAbscess', nameEn: 'Intestinal abscess', nameZh: '肠痈',
    spellings: ['肠痈'],
    synonyms: ['appendicitis', '阑尾炎'],
  },
  {
    id: 'suddenVomitingAndDiarrhoea', nameEn: 'Sudden vomiting and diarrhoea', nameZh: '霍乱',
    spellings: ['霍乱'],
    synonyms: ['cholera'],
  },
  {
    id: 'vomitingBlood', nameEn: 'Vomiting blood', nameZh: '吐血',
    spellings: ['[呕吐]脓?血', '呕涎血', '吐衄'],
    synonyms: ['haematemesis', 'hematemesis'],
  },
  {
    id: 'jaundice', nameEn: 'Jaundice', nameZh: '黄疸',
    spellings: [
      '[目便]俱黄', '(?<!管)疸', '黄[瘅胆]', '[身发]黄', '身[体通目]俱?黄', '[祛消]黄', '马黄',
    ],
    synonyms: ['hepatitis', '肝炎'],
  },
  {
    id: 'abdominalMasses', nameEn: 'Abdominal masses', nameZh: '积聚',
    spellings: [
      '积[聚块]', '[痞气血]块', '伏梁', '息[贲奔]', '积气', '肥气', '痃(?!疟)', '(?<!溏)瘕',
      '(?<![肠血])癖(?!而)', '结成?块', '[诸五肝脾血]积(?![冷痛])', '腹中留?积(?![冷寒])', '食癥',
      '如覆杯', '疾之块',
    ],
    synonyms: ['癥瘕', '症瘕', '包块'],
  },
  {
    id: 'runningPigletQi', nameEn: 'Running-piglet qi', nameZh: '奔豚',
    spellings: ['[奔贲]豚', '[奔贲]肫'],
  },
  {
    id: 'intestinalWorms', nameEn: 'Intestinal worms', nameZh: '虫积',
    spellings: ['[蛔三长]虫', '寸白', '蛔痛', '吐蛔'],
  },
  {
    id: 'thirst', nameEn: 'Thirst', nameZh: '口渴',
    spellings: ['(?<![消喘])渴', '[嗜善]饮', '[喜引多]饮', '饮水无度', '欲得[冷饮]{2}'],
  },
  {
    id: 'wastingThirst', nameEn: 'Wasting thirst', nameZh: '消渴',
    spellings: ['消[渴中瘅]', '三消'],
    synonyms: ['diabetes', '糖尿病'],
  },
  {
    id: 'heatInTheAbdomen', nameEn: 'Heat in the abdomen', nameZh: '腹中热',
    spellings: ['[腹肠]中?有?热(?!痛)', '脐下热'],
  },
];
