/** Returns an excerpt of invented text. */
export function createExcerpt(overrides) {
  return {
    id: 'PC6-0',
    pointCode: 'PC6',
    bookId: 'dacheng',
    volume: 7,
    chapterNumber: null,
    chapter: '示例篇',
    kind: 'entry',
    indicationIds: ['heartPain'],
    text: '内关[…]此为测试而作。',
    expansions: [{ token: '[…]', detail: '这一句在摘录中省略。' }],
    highlights: ['内关'],
    ...overrides,
  };
}

export function createFakeClassicsLibrary({ excerpts = [createExcerpt()], hasText = true } = {}) {
  return {
    hasText: () => hasText,
    getExcerpts: jest.fn((pointCode) =>
      excerpts.filter((excerpt) => excerpt.pointCode === pointCode),
    ),
  };
}
