import fc from 'fast-check';
import { getPoints } from '../atlas';
import { BOOKS, getExcerpts, searchIndications, splitPassage, summarizeIndications } from '.';
import { abridgePassage } from './omissions';

// These tests hold with and without the editions, because they read only the facts of the index.

describe('coverage', () => {
  const bookIdSets = getPoints().map(({ code }) => new Set(getExcerpts(code).map((e) => e.bookId)));

  test('only LR12 and GV7 have no excerpt', () => {
    const points = getPoints().filter((_, index) => bookIdSets[index].size === 0);

    expect(points.map(({ code }) => code)).toEqual(['LR12', 'GV7']);
  });

  test('at least 345 points have excerpts from four or more books', () => {
    expect(bookIdSets.filter(({ size }) => size >= 4).length).toBeGreaterThanOrEqual(345);
  });

  test.each(BOOKS.map(({ id }) => [id, id === 'wendui' ? 60 : 90]))(
    '%s serves at least %i points',
    (bookId, minimumCount) => {
      const pointCount = bookIdSets.filter((bookIds) => bookIds.has(bookId)).length;

      expect(pointCount).toBeGreaterThanOrEqual(minimumCount);
    },
  );
});

describe('getExcerpts', () => {
  test('lists an entry with indications first', () => {
    expect(getExcerpts('PC6')[0]).toMatchObject({
      kind: 'entry',
      indicationIds: expect.arrayContaining(['heartPain']),
    });
  });

  test('cites the chapter in the chosen script', () => {
    const getChapter = (script) =>
      getExcerpts('PC6', { script }).find(({ bookId }) => bookId === 'lingshu').chapter;

    expect([getChapter('simplified'), getChapter('original')]).toEqual(['经脉', '經脈']);
  });

  test('returns nothing for an unknown code', () => {
    expect(getExcerpts('XX99')).toEqual([]);
  });
});

test('splitPassage restores what abridgePassage omits', () => {
  const cuts = fc.uniqueArray(fc.nat(20), { maxLength: 6 }).map((c) => c.sort((a, b) => a - b));
  const passage = '零一二三四五六七八九十甲乙丙丁戊己庚辛壬';

  fc.assert(
    fc.property(cuts, (offsets) => {
      const omissions = offsets.flatMap((end, index) =>
        index % 2 ? [[offsets[index - 1], end]] : [],
      );
      const { text, expansions } = abridgePassage(passage, omissions);

      const segments = splitPassage(text, expansions);

      expect(segments.map((segment) => segment.text).join('')).toBe(passage);
    }),
    { seed: 1 },
  );
});

test('summarizeIndications counts books, not passages', () => {
  const summary = summarizeIndications([
    { bookId: 'jiayi', indicationIds: ['cough', 'fever'] },
    { bookId: 'jiayi', indicationIds: ['cough'] },
    { bookId: 'jiayi', indicationIds: ['cough'] },
    { bookId: 'juying', indicationIds: ['fever'] },
  ]);

  expect(summary).toMatchObject([
    { id: 'fever', bookCount: 2 },
    { id: 'cough', bookCount: 1 },
  ]);
});

describe('searchIndications', () => {
  test.each([
    'headache',
    ' Headaches ',
    'ｈｅａｄａｃｈｅ',
    'head pain',
    '头痛',
    '头疼',
    '頭痛',
    '头 痛',
  ])('"%s" finds headache first', (query) => {
    expect(searchIndications(query)[0].id).toBe('headache');
  });

  test.each([
    ['汗不出', 'absenceOfSweating'],
    ['diarrhea', 'diarrhoea'],
    ['insom', 'insomnia'],
    ['pain knee', 'kneePain'],
    ["can't sleep", 'insomnia'],
    ['period cramps', 'painfulMenstruation'],
    ['感冒', 'commonCold'],
    ['落枕', 'stiffNeck'],
    ['拉肚子', 'diarrhoea'],
    ['頭暈', 'dizziness'],
  ])('"%s" finds %s', (query, expectedId) => {
    expect(searchIndications(query)[0].id).toBe(expectedId);
  });

  test('ranks the points by the number of books', () => {
    const bookCounts = searchIndications('headache')[0].points.map(({ bookCount }) => bookCount);

    expect(bookCounts).toEqual([...bookCounts].sort((a, b) => b - a));
  });

  test('agrees with the summary of a point', () => {
    const [{ pointCode, bookCount }] = searchIndications('cough')[0].points;

    const summary = summarizeIndications(getExcerpts(pointCode));

    expect(summary.find(({ id }) => id === 'cough').bookCount).toBe(bookCount);
  });

  test.each(['', '  ', 'he', '(*', 'x'.repeat(10000)])('finds nothing for input %#', (query) => {
    expect(searchIndications(query)).toEqual([]);
  });
});
