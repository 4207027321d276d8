import { alignPunctuation } from './alignPunctuation.js';
import { parseTrailingNumber } from './chineseNumerals.js';
import { parseEventEdition } from './parseEventEdition.js';
import { parseMarkdownVolume } from './parseMarkdownVolume.js';
import { parseSikuVolume } from './parseSikuVolume.js';

const getParagraphs = (chapters) => chapters.flatMap(({ paragraphs }) => paragraphs);

test.each([
  ['示例第一', 1],
  ['示例第十', 10],
  ['示例第十四', 14],
  ['示例第七十四', 74],
  ['序', null],
])('the trailing number of %s is %s', (title, expected) => {
  expect(parseTrailingNumber(title)).toBe(expected);
});

describe('parseEventEdition', () => {
  function parseParagraph(text) {
    const events = [
      { type: 'heading', level: 1, title: '卷二' },
      { type: 'heading', level: 2, title: '示例第三' },
      { type: 'paragraph', text },
    ];
    return parseEventEdition([{ events }], { hasSubchapters: false }).at(-1);
  }

  test('numbers the volume and the chapter', () => {
    expect(parseParagraph('甲')).toMatchObject({ volume: 2, number: 3 });
  });

  test('keeps a note but removes the editorial wrappers', () => {
    const { paragraphs } = parseParagraph('◎甲【古注：（乙）】丙【古注：丁】\n〔图版未收录：图〕');

    expect(paragraphs).toEqual(['甲（乙）丙（丁）']);
  });

  test('shows a character that is only described as □', () => {
    expect(parseParagraph('甲⿰木土乙').paragraphs).toEqual(['甲□乙']);
  });
});

describe('parseMarkdownVolume', () => {
  const parse = (body) => getParagraphs(parseMarkdownVolume(`# 卷\n${body}`, 1));

  test('skips comments, front matter and pictures', () => {
    expect(parse('<!-- id -->\n> 서명\n*圖\\a.bmp*\n甲。')).toEqual(['甲。']);
  });

  test('joins a line that was wrapped in mid-sentence', () => {
    const fullLine = `${'甲'.repeat(34)}，`;

    expect(parse(`${fullLine}\n乙丙丁。`)).toEqual([`${fullLine}乙丙丁。`]);
  });

  test('keeps the break after a short line', () => {
    expect(parse('甲乙\n丙丁。')).toEqual(['甲乙', '丙丁。']);
  });

  test('shows a placeholder code as □', () => {
    expect(parse('甲〔외자:abc〕乙')).toEqual(['甲□乙']);
  });
});

describe('parseSikuVolume', () => {
  const fullColumn = '甲'.repeat(21);

  test('joins full columns across a page break', () => {
    const chapters = parseSikuVolume(`${fullColumn}¶\n<pb:1>¶\n乙¶\n丙¶\n`, 1);

    expect(getParagraphs(chapters)).toEqual([`${fullColumn}乙`, '丙']);
  });

  test('reads a two-column note in order, and an entity as □', () => {
    expect(getParagraphs(parseSikuVolume('甲(乙丙/丁)&KR0001;¶\n', 1))).toEqual(['甲（乙丙丁）□']);
  });

  test('starts a chapter at an indented heading', () => {
    const chapters = parseSikuVolume('\u3000\u3000\u3000示例(注/)¶\n甲¶\n', 3);

    expect(chapters.at(-1)).toMatchObject({ title: '示例', paragraphs: ['甲'] });
  });
});

describe('alignPunctuation', () => {
  function align(text, guideText) {
    const createChapters = (paragraph) => [{ title: '示例', paragraphs: [paragraph] }];
    return getParagraphs(alignPunctuation(createChapters(text), createChapters(guideText)))[0];
  }

  test('copies the marks and keeps the characters of the text', () => {
    expect(align('山隂有雨河東有風', '山陰有雪。河東有風。')).toBe('山隂有雨。河東有風。');
  });

  test('keeps a phrase that the guide has dropped', () => {
    expect(align('春江花月秋林紅葉冬嶺白雲', '春江花月。冬嶺白雲。')).toBe(
      '春江花月。秋林紅葉冬嶺白雲。',
    );
  });

  test('splits an untitled chapter at the headings of the guide', () => {
    const chapters = alignPunctuation(
      [{ title: '', paragraphs: ['春江花月', '冬嶺白雲'] }],
      [
        { title: '上', paragraphs: ['春江花月。'] },
        { title: '下', paragraphs: ['冬嶺白雲。'] },
      ],
    );

    expect(chapters.map(({ title }) => title)).toEqual(['上', '下']);
  });
});
