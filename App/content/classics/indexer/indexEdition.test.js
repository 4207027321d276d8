import { formatIndex, parseIndex } from '../indexFiles.js';
import { indexEdition } from './indexEdition.js';

// Every text here is invented, in the form of the book that it stands for.

function indexChapter(id, { volume, title = '示例', text }, overrides) {
  const chapter = { volume, number: null, title, parentTitle: null, text };
  return indexEdition({ id, chapters: [chapter] }, overrides);
}

/** Returns each statement as its point codes followed by its indication ids. */
function listStatements(...indexArguments) {
  return indexChapter(...indexArguments)
    .flatMap(({ statements }) => statements)
    .map(({ mentions, indicationIds }) =>
      [...mentions.map(({ pointCode }) => pointCode), ...indicationIds].join(' '),
    );
}

describe('entries', () => {
  const chapter = {
    volume: 6,
    title: '示例考正穴法',
    text: '中府：\n云门之旁。误针令人咳。\n主牙痛。\n云门：\n某处。\n主耳鸣。',
  };

  test('an entry links only its headword, and is tagged only from its indication list', () => {
    expect(listStatements('dacheng', chapter)).toEqual(['LU1 toothache', 'LU2 tinnitus']);
  });

  test('an override replaces the point of a link', () => {
    const overrides = [{ chapterIndex: 0, offset: 0, pointCode: 'LU3' }];

    expect(listStatements('dacheng', chapter, overrides)[0]).toBe('LU3 toothache');
  });

  test('the index survives formatting and parsing', () => {
    const chapters = indexChapter('dacheng', chapter);

    expect(parseIndex(formatIndex(chapters))).toEqual(chapters);
  });
});

describe('prose', () => {
  test('each 主之 takes the complaint before it', () => {
    const text = '牙痛，中府及云门主之。耳鸣，天府主之。';

    expect(listStatements('jiayi', { volume: 7, text })).toEqual([
      'LU1 LU2 toothache',
      'LU3 tinnitus',
    ]);
  });

  test('a complaint that has another treatment is not carried over', () => {
    const text = '牙痛，取足太阳，耳鸣，取天府。';

    expect(listStatements('jiayi', { volume: 7, text })).toEqual(['LU3 tinnitus']);
  });

  test('names before 治 share the complaint after it', () => {
    const text = '中府、（见耳聋。）云门、治牙痛。天府、疗耳鸣。';

    expect(listStatements('zisheng', { volume: 3, text })).toEqual([
      'LU1 LU2 toothache',
      'LU3 tinnitus',
    ]);
  });

  test('a treatment after an open list takes only the sentence before it', () => {
    const text = '中府、治牙痛。目赤。耳鸣。灸天府。';

    expect(listStatements('zisheng', { volume: 3, text })).toEqual([
      'LU1 toothache',
      'LU3 tinnitus',
    ]);
  });

  test('an alternative point shares the complaint', () => {
    const text = '牙痛。灸中府。或云门。';

    expect(listStatements('zisheng', { volume: 3, text })).toEqual(['LU1 LU2 toothache']);
  });

  test.each([
    ['a prohibition', '牙痛，不可灸中府。'],
    ['a failed treatment', '牙痛，灸中府不效。'],
    ['a name that locates another spot', '牙痛，灸中府下二寸。'],
    ['an ordinary word', '牙痛者，如日月无光，其本神不通天。'],
    ['a bare list of names', '中府、云门、天府。'],
  ])('%s is no link', (_, text) => {
    expect(listStatements('zisheng', { volume: 3, text })).toEqual([]);
  });
});

test('a prescription does not take the heading of the next confluent point', () => {
  const text = '\n牙痛不止。\n中府二穴\u3000云门二穴外关二穴，阳维脉。某处。主治一证。';

  expect(listStatements('daquan', { volume: 4, title: '八法主治病证', text })).toEqual([
    'LU1 LU2 toothache',
    'TE5',
  ]);
});

describe('verse', () => {
  test('a complaint applies to the names of its couplet only', () => {
    const text = '牙痛之时寻中府，云门一穴也相宜。天府从来最难取，侠白可以治耳鸣。';

    expect(listStatements('dacheng', { volume: 3, title: '胜玉歌', text })).toEqual([
      'LU1 LU2 toothache',
      'LU4 tinnitus',
    ]);
  });

  test('a complaint that ends a couplet is not carried into the next', () => {
    const text = '中府一穴最相宜，耳鸣从此不须疑。云门侠白亦堪取，牙痛之人总不知。';

    expect(listStatements('dacheng', { volume: 3, title: '胜玉歌', text })).toEqual([
      'LU1 tinnitus',
      'LU2 LU4 toothache',
    ]);
  });

  test('a line of location verse links the point that it locates, not its landmark', () => {
    const text = '中府距云门一寸，天府之下五分量。';

    expect(listStatements('daquan', { volume: 3, title: '某部二穴', text })).toEqual(['LU1']);
  });

  test('a rhapsody pairs names and complaints in either order', () => {
    const text = '中府云门，治牙痛；耳鸣不休，天府可求。';

    expect(listStatements('dacheng', { volume: 2, title: '玉龙赋', text })).toEqual([
      'LU1 LU2 toothache',
      'LU3 tinnitus',
    ]);
  });

  test('a chapter that only lists names is not indexed', () => {
    const text = '中府云门天府连。';

    expect(listStatements('dacheng', { volume: 6, title: '示例经穴歌', text })).toEqual([]);
  });
});
