import { findEntries } from './findEntries.js';
import { findPatternStatements } from './findPatternStatements.js';
import { findProseStatements } from './findProseStatements.js';
import { findRhapsodyStatements, findSongStatements } from './findVerseStatements.js';

// A rule applies `find` to the chapters whose simplified title matches `title` and whose volume is
// one of `volumes`. Patterns match masked text (see scanText). `codesByName` fixes the meaning
// of a name in those chapters, where null is no link. A chapter that no rule matches, such as a
// bare list of names, is not indexed.

const matchPattern = (kind, pattern) => ({ find: findPatternStatements, kind, pattern });

// Chapters on the transport and confluent points mean the namesake on the foot.
const FOOT_NAMES = { codesByName: { 三里: 'ST36', 临泣: 'GB41', 窍阴: 'GB44', 通谷: 'BL66' } };

const PROSE = { find: findProseStatements };
// In verse, 阴交 is as often short for 三阴交 as it is CV7.
const VERSE_NAMES = { 阴交: null, 肩髎: null };
const SONG = { find: findSongStatements, codesByName: VERSE_NAMES };
const RHAPSODY = { find: findRhapsodyStatements, codesByName: VERSE_NAMES };

const SONG_TITLES =
  /^(?:席弘赋|灵光赋|[兰拦]江赋|玉龙歌|胜玉歌|杂病穴法歌|[杂治]病十一[穴证]歌|长桑君|四总|肘后歌|行针指要歌|天元太乙歌|千金十一穴歌)/;
const RHAPSODY_TITLES = /^(?:百[症证]赋|玉龙赋|通玄指要赋)/;

const TWELVE_STARS = {
  title: /天星十二穴/,
  find: findEntries,
  kind: 'verse',
  // A stanza opens with a five-character line that names one point and locates it.
  headwordPattern: /(?<=[，。\n\u3000])〇+(?=[^〇，。穴]{2,3}，[^〇，。]{5}[，。])(?![^，。]*〇)/g,
  clausePattern: /(?<=^[^，。]+[，。][^，。]+[，。]).+/s,
};

const CONNECTING_VESSELS = matchPattern(
  'usage',
  /(?:[手足]..|[任督]脉|脾)之[别大]?络?，名曰(?<names>〇+)[^\n]*?\n?(?<clause>(?:其病|实则)[^\n]*)/dg,
);

const CONFLUENT_POINT_LYRICS = matchPattern(
  'verse',
  /(?<=^|[，。〕\s])(?=[^，。\s])(?<names>(?<clause>(?:[^〇，。\n：〕]{6,7}[，。]){3,11}[^，。\n]*〇[^，。\n]*[，。]))/dg,
);

const TRANSPORT_POINT_USES = matchPattern(
  'usage',
  /(?<clause>心下满|身热|体重节痛|喘[嗽咳]寒热|逆气而泄)，? ?当?刺 ?(?<names>〇+)[，。]?(?:（·*）)?/dg,
);

// The rhapsody is mostly theory. One run of its phrases pairs a complaint with a point.
const BIAOYOU_RHAPSODY = [
  /(?<=[，。；\n])(?<clause>[^，。；\n〇（）]{2,4})[，。]?\n?而?[针刺泻补]?(?<names>〇+(?:[与于]〇+)?)[^，。；\n〇]{0,4}[，。；]/dg,
  /(?<=[，。；\n])[取用泻刺](?<names>〇+)(?<clause>[治止利][^，。；]+(?:，[治医][^，。；]+)?)[，。；]/dg,
].map((pattern) => ({ title: /^标幽赋/, ...matchPattern('verse', pattern) }));

// A line of verse that locates the name at its start, or the name that it ends by introducing.
const LOCATION_LINES = [
  /(?<=^|[，。\n])(?=[^，。\n（]{7}[，。])(?<names>〇{2,3})(?![〇之上下前后傍旁两相、])(?=[^，。]*[寸分中间端际下后])[^，。]+[，。]/dg,
  /(?<=^|[，。\n])(?=[^，。\n（]{7}[，。])[^，。]{3,4}[名是寻号为求取](?<names>〇{2,3})[，。]/dg,
].map((pattern) => matchPattern('description', pattern));

const CATEGORY_SONGS = {
  title: /^(?:十五[络脉]{2}歌|[经八]脉交会八穴歌|八会歌)/,
  codesByName: { 临泣: 'GB41', 带脉: null },
  ...matchPattern('description', /(?<=^|[，。\n：])(?<names>[^，。\n：（]*〇[^，。\n（]*[，。])/dg),
};

// A complaint, then its points with their counts. The heading of the next confluent point, which
// names its vessel, follows the last point without a break.
const COUNTED_NAME =
  '(?:〇+[一二四十]?|[^〇\\n。，\\u3000]{1,3}〇*[一二四十]|小骨空|太阳紫)穴|太阳紫脉□?';
const EIGHT_METHODS_PATTERN = new RegExp(
  '(?<=[穴）\\n])(?![，并]|[^\\n]{1,3}[一二四十]穴)' +
    '(?<clause>(?:[^〇穴\\n（）·\\u3000]|(?<=取[五六][脏腑]俞)穴){3,}\\n?)' +
    `(?<names>(?:(?:${COUNTED_NAME})(?![，\\u3000]?通?[阴阳带督][维跷]?脉)(?:（·*）)?\\u3000?)+。?)`,
  'dg',
);

const ZISHENG_ENTRIES = {
  volumes: [1],
  find: findEntries,
  clausePattern: /(?<=[。、）])[主治疗](?![之。])(?:[^\n针灸云刺取]*。|[^\n针灸云刺取]+)/,
  headwordPattern:
    /(?<=^|[。）\n])〇+(?=(?:（·*）)?[、。]?(?:[一二四]穴|一[名作]|在|.之募))|(?<=[壮分同])〇+(?=二穴)/g,
};

export const CHAPTER_RULES = {
  lingshu: [
    {
      title:
        /^(?:九针十二原|邪气藏府|四时气|五邪|寒热病|癫狂|热病|厥病|杂病|口问|五乱|卫气失常|忧恚)/,
      ...PROSE,
    },
    { title: /^经脉/, ...CONNECTING_VESSELS },
    {
      title: /^九针十二原/,
      ...matchPattern('description', /[^。，]+，[其]?原?出于(?<names>〇+)，〇+[一二][。，]/dg),
    },
    {
      title: /^本输/,
      ...FOOT_NAMES,
      ...matchPattern(
        'description',
        /[^，。\n]{0,2}[出溜注过行入]于(?:本节之[前后])?(?<names>〇+)，(?:(?![溜注过行入]于)[^\n]){0,40}?为[井荥俞原经合][木金]?[。，]/dg,
      ),
    },
    {
      title: /^(?:本输|寒热病)/,
      ...matchPattern('description', /(?<=^|[。，\n])[^。\n]{4,24}?名曰(?<names>〇+)[。，]/dg),
    },
    {
      title: /^根结/,
      ...FOOT_NAMES,
      ...matchPattern('description', /[手足]?[太少阳厥][阴阳明]根于(?<names>[^。]*?)(?:。|也，)/dg),
    },
    { title: /^背俞/, ...matchPattern('description', /(?<names>〇+)在[^，。]+之间[，。]/dg) },
  ],
  jiayi: [
    {
      volumes: [3],
      find: findEntries,
      headwordPattern: /(?<=^|[。\n，])〇+(?=者?：)|(?<=^|[。\n壮灸])〇+(?=者?，(?:在|一名))/g,
    },
    { volumes: [7, 8, 9, 10, 11, 12], ...PROSE },
  ],
  dacheng: [
    {
      title: /考正穴法/,
      find: findEntries,
      headwordPattern: /^〇+(?=(?:（·*）)?：)/gm,
      clausePattern: /(?:(?<=\n|。)主|(?<=，以)治)[^\n]*?(?=$|(?<=。)[^，。]{0,7}[曰云按《])/m,
    },
    { title: SONG_TITLES, ...SONG },
    { title: RHAPSODY_TITLES, ...RHAPSODY, hasReliableMarks: true },
    ...BIAOYOU_RHAPSODY,
    { title: /^十五络脉（/, ...CONNECTING_VESSELS },
    { title: /^脏腑井荥俞经合主治/, ...TRANSPORT_POINT_USES, ...FOOT_NAMES },
    { title: /^(?:八脉图并治症穴|十二经治症主客原经)/, ...CONFLUENT_POINT_LYRICS, ...FOOT_NAMES },
    {
      title: /^[手足背腹头]部$/,
      volumes: [7],
      ...matchPattern('usage', /^(?<names>〇+)：(?<clause>主[^。\n]*。?)[^\n]*/dgm),
    },
    {
      title: /门(?:（|$)|^(?:八脉图并治症穴|中风瘫痪|伤寒|杂病$|治症总要)/,
      volumes: [5, 8, 9],
      // These chapters print 肩髎 where other editions have 肩髃.
      codesByName: { 肩髎: null },
      ...matchPattern(
        'usage',
        /(?<=^(?:〔[^〕]*〕)?)(?!考穴|〔)(?<clause>[^\n：。『]+：)(?<names>[灸针]?〇[^\n。]*。?)/dgm,
      ),
    },
    { title: /^(?:东垣针法|喉痹|淋闭|眼目)/, ...PROSE },
  ],
  zisheng: [ZISHENG_ENTRIES, { volumes: [3, 4, 5, 6, 7], ...PROSE }],
  'zisheng-punctuated': [
    {
      ...ZISHENG_ENTRIES,
      // The entries that the lacuna of the Siku edition loses.
      pointCodes: ['TE17', 'TE18', 'TE19', 'GB10', 'GB11', 'GB12', 'GV25', 'GV26'],
    },
  ],
  daquan: [
    { title: SONG_TITLES, ...SONG },
    { title: RHAPSODY_TITLES, ...RHAPSODY, hasReliableMarks: true },
    ...BIAOYOU_RHAPSODY,
    TWELVE_STARS,
    CATEGORY_SONGS,
    ...LOCATION_LINES.map((rule) => ({
      title: /[部经].*穴$/,
      volumes: [3],
      // The location verses print 少海 for 小海.
      codesByName: { 少海: null },
      ...rule,
    })),
    {
      title: /^八法主治病证/,
      ...FOOT_NAMES,
      ...matchPattern(
        'description',
        /(?<names>〇〇)二穴[，\u3000]?通?[^\n，。、□]{1,2}脉[^\n]+?主治[^。]+。/dg,
      ),
    },
    {
      title: /^八法主治病证/,
      ...matchPattern('usage', EIGHT_METHODS_PATTERN),
    },
  ],
  wendui: [
    { title: /^(?:问曰|十四法|卷之下)/, ...PROSE },
    CATEGORY_SONGS,
    {
      title: /^周身经穴相去分寸歌/,
      codesByName: { 三里: null, 通谷: 'KI20' },
      ...matchPattern(
        'description',
        /(?<=[，。\n])(?<names>〇〇)(?![之上下前后傍旁相去穴])(?=[^，。]*寸)[^，。（]+[，。]/dg,
      ),
    },
  ],
  juying: [
    {
      title: /^(?:[手足]..+经|督脉|任脉)$/,
      volumes: [1],
      find: findEntries,
      headwordPattern: /^〇+(?=[\u3000 （〔]|〇〇上一寸)|(?<=[，。])〇+(?= {2}|（·{4}）)/gm,
    },
    { title: SONG_TITLES, ...SONG },
    { title: RHAPSODY_TITLES, ...RHAPSODY },
    ...BIAOYOU_RHAPSODY,
    { parentTitle: /^杂病歌/, ...SONG, hasLongLists: true },
    TWELVE_STARS,
    { title: /^十五络脉$/, ...CONNECTING_VESSELS },
    { title: /^脏腑井荥俞经合主治/, ...TRANSPORT_POINT_USES, ...FOOT_NAMES },
    { title: /^八法八穴歌/, ...CONFLUENT_POINT_LYRICS, ...FOOT_NAMES },
    { title: /^(?:东垣针法|伤寒|刺期门|杂病|玉机微义针灸证治)$/, volumes: [2], ...PROSE },
  ],
};
