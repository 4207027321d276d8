import { rankLinks } from './rankLinks.js';

function createLink(id, overrides) {
  return {
    id,
    bookId: 'jiayi',
    kind: 'usage',
    indicationIds: ['cough'],
    pointCount: 1,
    ...overrides,
  };
}

const rankIds = (links) => rankLinks(links).map(({ id }) => id);

test('an entry with indications precedes a use, and a use precedes a bare entry', () => {
  const links = [
    createLink('bareEntry', { kind: 'entry', indicationIds: [] }),
    createLink('use'),
    createLink('entry', { kind: 'entry' }),
  ];

  expect(rankIds(links)).toEqual(['entry', 'use', 'bareEntry']);
});

test('a passage about one point precedes a long prescription', () => {
  expect(rankIds([createLink('list', { pointCount: 9 }), createLink('single')])).toEqual([
    'single',
    'list',
  ]);
});

test('an indication that more books name comes first', () => {
  const links = [
    createLink('rare', { indicationIds: ['warts'] }),
    createLink('common'),
    createLink('commonElsewhere', { bookId: 'juying' }),
  ];

  expect(rankIds(links).at(-1)).toBe('rare');
});
