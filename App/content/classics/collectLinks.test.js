import { collectLinks } from './collectLinks.js';

const STATEMENT = {
  kind: 'usage',
  passage: { start: 0, end: 6 },
  clause: { start: 4, end: 6 },
  mentions: [
    { pointCode: 'LU1', start: 0, end: 2 },
    { pointCode: 'LU2', start: 2, end: 4 },
  ],
  indicationIds: ['toothache'],
};

function collect(edition) {
  const indexedChapters = [
    { chapterIndex: 0, volume: 1, number: null, title: '示例', statements: [STATEMENT] },
  ];
  return collectLinks([{ bookId: 'jiayi', indexedChapters, edition }]);
}

test('a passage that names two points is stored once', () => {
  const { passagesByShard, linksByPoint } = collect({ chapters: [{ text: '中府雲門牙痛' }] });

  expect([...passagesByShard.LU.keys()]).toEqual(['中府雲門牙痛']);
  expect(linksByPoint.LU2[0].layout).toEqual({
    shardId: 'LU',
    passageIndex: 0,
    nameRange: [2, 4],
    omissions: [],
  });
});

test('without the edition a link keeps its indications and has no text', () => {
  const { passagesByShard, linksByPoint } = collect(null);

  expect(passagesByShard).toEqual({});
  expect(linksByPoint.LU1).toMatchObject([{ indicationIds: ['toothache'], layout: undefined }]);
});
