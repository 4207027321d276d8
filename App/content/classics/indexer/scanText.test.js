import { toSearchText } from '../editions/simplifyText.js';
import { resolveByClause, resolveByEntry } from './homonyms.js';
import { scanText } from './scanText.js';

function findNames(text, editionId = 'jiayi') {
  return scanText(toSearchText(text), editionId).mentions.map((m) => m.pointCode ?? m.name);
}

describe('names', () => {
  test.each([
    ['太谿', 'KI3'],
    ['肩窌', 'TE14'],
    ['鬲俞', 'BL17'],
    ['瘖門', 'GV15'],
    ['客主人', 'GB3'],
    ['绝骨', 'GB39'],
    ['气街', 'ST30'],
    ['巨虚上廉', 'ST37'],
    ['阴之陵泉', 'SP9'],
    ['输府', 'KI27'],
    ['腋门', 'TE2'],
    ['脐中', 'CV8'],
    ['太陵', 'PC7'],
    ['三隂交', 'SP6'],
    ['百㑹', 'GV20'],
    ['㢘泉', 'CV23'],
    ['氣宂', 'KI13'],
    ['聽官', 'SI19'],
    ['肩腢', 'LI15'],
    ['或中', 'KI26'],
    ['隔俞', 'BL17'],
    ['手三里', 'LI10'],
  ])('%s is %s', (name, expectedCode) => {
    expect(findNames(name)).toEqual([expectedCode]);
  });

  test('少海 is SI8 in lingshu only', () => {
    expect([findNames('少海', 'lingshu'), findNames('少海')]).toEqual([['SI8'], ['HT3']]);
  });

  test('中樞 is CV3 in zisheng', () => {
    expect(findNames('中樞', 'zisheng')).toEqual(['CV3']);
  });

  test('a name inside a note is ignored', () => {
    expect(findNames('合谷（或作曲池）')).toEqual(['LI4']);
  });
});

describe('false matches', () => {
  test.each([
    '太白星',
    '少商之人',
    '人迎一盛',
    '人迎与脉口',
    '缺盆中痛',
    '命门者目也',
    '溢阴为内关',
    '魂魄飞扬',
    '循指上廉',
    '日月星辰',
    '水道不通',
    '必中气穴',
    '气海有余',
    '血海不足',
    '本神第八',
    '通天第七十二',
    '神气舍心',
    '间不容空',
    '复合阳明',
    '喘急脉息',
    '妇人中风',
    '太仓之原',
    '人中尽满',
    '疝气冲心',
    '伏兔中寒',
    '乳根二肋',
  ])('%s names no point', (phrase) => {
    expect(findNames(phrase)).toEqual([]);
  });

  test('肺俞太渊 is the stream point of the lung, not BL13', () => {
    expect(findNames('肺俞太渊，')).toEqual(['LU9']);
  });
});

describe('homonyms', () => {
  test.each([
    ['三里', '肘痛', 'LI10'],
    ['三里', '膝痛', 'ST36'],
    ['三里', '羸瘦', 'ST36'],
    ['五里', '瘰疬', 'LI13'],
    ['五里', '溺难', 'LR10'],
    ['临泣', '泪出', 'GB15'],
    ['临泣', '胁痛', 'GB41'],
    ['窍阴', '项痛', 'GB11'],
    ['窍阴', '胁痛', 'GB44'],
    ['通谷', '头重', 'BL66'],
    ['通谷', '善呕', 'KI20'],
    ['阳关', '膝痛', 'GB33'],
    ['阳关', '腰痛', 'GV3'],
    ['禾髎', '鼻塞', 'LI19'],
    ['禾髎', '耳鸣', 'TE22'],
    ['和髎', '鼻塞', 'LI19'],
    ['和髎', '耳鸣', 'TE22'],
    ['上廉', '臂痛', 'LI9'],
    ['上廉', '脚肿', 'ST37'],
    ['下廉', '肘痛', 'LI8'],
    ['下廉', '胫肿', 'ST39'],
  ])('%s for %s is %s', (name, clause, expectedCode) => {
    expect(resolveByClause(name, clause)).toBe(expectedCode);
  });

  test('conflicting cues give no point', () => {
    expect(resolveByClause('三里', '手足不遂')).toBeNull();
  });

  test('no cue gives no point where the name has no default', () => {
    expect(resolveByClause('临泣', '寒热')).toBeNull();
  });

  test('an entry is resolved by its location, whatever the meridian of its chapter', () => {
    expect(resolveByEntry('临泣', '足少阳经', '近发际')).toBe('GB15');
  });
});
