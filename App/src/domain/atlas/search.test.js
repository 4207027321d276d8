import fc from 'fast-check';
import { getMeridians, getPoints, searchAtlas, searchPoints } from '.';

function searchCodes(query) {
  return searchPoints(query).map((point) => point.code);
}

describe('searchPoints', () => {
  test.each([
    '足三里',
    'zu san li',
    'Zúsānlǐ',
    'Zúsānlǐ'.normalize('NFD'),
    'zu2 san1 li3',
    'zsl',
    'st 36',
    'ST-36',
    'ＳＴ３６',
    ' st.036 ',
    'Stomach 36',
    'leg three li',
    '足三里穴',
    '足 三 里',
    'ST36 足三里',
    '足三里（ST36）',
    'Zusanli (ST 36)',
    'ST-36 Zu San Li',
  ])('ranks ST36 first for %j', (query) => {
    expect(searchCodes(query)[0]).toBe('ST36');
  });

  test.each([
    ['Ren 12', 'CV12'],
    ['RN4', 'CV4'],
    ['Du20', 'GV20'],
    ['SJ5', 'TE5'],
    ['TB-5', 'TE5'],
    ['TW 5', 'TE5'],
    ['Liv3', 'LR3'],
    ['LV3', 'LR3'],
    ['UB40', 'BL40'],
    ['P6', 'PC6'],
    ['K3', 'KI3'],
    ['H7', 'HT7'],
    ['GV29', 'GV24+'],
    ['DU 29', 'GV24+'],
    ['EX-HN3', 'GV24+'],
    ['gv24+', 'GV24+'],
    ['GV24', 'GV24'],
  ])('resolves the code %s to %s', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  test.each([
    ['三陰交', 'SP6'],
    ['太谿', 'KI3'],
    ['肾腧', 'BL23'],
    ['絕骨', 'GB39'],
    ['人中', 'GV26'],
    ['renzhong', 'GV26'],
    ['shanzhong', 'CV17'],
    ['zhonglvshu', 'BL29'],
    ['feiyu', 'BL13'],
    ["calf's nose", 'ST35'],
    ['气穴', 'KI13'],
  ])('resolves the name %s to %s', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  test.each(['code', 'nameZh', 'nameTraditional', 'pinyin', 'nameEn'])(
    'ranks every point first for its %s',
    (field) => {
      const misses = getPoints().filter((point) => searchCodes(point[field])[0] !== point.code);

      expect(misses.map((point) => point.code)).toEqual([]);
    },
  );

  test('finds every point by each of its aliases', () => {
    const misses = getPoints().flatMap((point) =>
      point.aliases.filter((alias) => !searchCodes(alias).includes(point.code)),
    );

    expect(misses).toEqual([]);
  });

  test.each(['三里', 'sanli'])('lists both points for the ambiguous name %s', (query) => {
    expect(searchCodes(query)).toEqual(['LI10', 'ST36']);
  });

  test('ranks a standard name above the same name as an alias', () => {
    expect(searchCodes('命门')).toEqual(['GV4', 'CV5']);
  });

  test('ranks a complete code above longer codes', () => {
    expect(searchCodes('LU1')).toEqual(['LU1', 'LU10', 'LU11']);
  });

  test('finds English words in any order', () => {
    expect(searchCodes('pass inner')).toEqual(['PC6']);
  });

  test.each(['', '   ', '.*', 'ST46', 'ST0', 'constructor1', '😀'])(
    'finds nothing for %j',
    (query) => {
      expect(searchPoints(query)).toEqual([]);
    },
  );

  test('lists no point twice for arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })), (query) => {
        const codes = searchCodes(query);
        expect(new Set(codes).size).toBe(codes.length);
      }),
      { seed: 1 },
    );
  });
});

describe('searchAtlas', () => {
  test.each([
    ['lung', 'LU'],
    ['肺经', 'LU'],
    ['膽經', 'GB'],
    ['weijing', 'ST'],
    ['san jiao', 'TE'],
    ['Ren Mai', 'CV'],
    ['衝脈', 'chong'],
    ['yang qiao', 'yangqiao'],
    ['spleen channel', 'SP'],
  ])('ranks the meridian first for %s', (query, expectedId) => {
    expect(searchAtlas(query)[0].meridian.id).toBe(expectedId);
  });

  test.each(['id', 'nameZh', 'nameTraditional', 'pinyin', 'nameEn'])(
    'ranks every meridian first for its %s',
    (field) => {
      const misses = getMeridians().filter(
        (meridian) => searchAtlas(meridian[field])[0].meridian !== meridian,
      );

      expect(misses).toEqual([]);
    },
  );

  test('reports the alias that matched', () => {
    expect(searchAtlas('绝骨')).toMatchObject([{ point: { code: 'GB39' }, alias: '绝骨' }]);
  });
});
