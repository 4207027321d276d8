import { BOOKS } from '../../domain/classics';

const PREVIEW_EXCERPT_COUNT = 2;

/**
 * Returns the list rows for `excerpts`: for each book a header, its excerpts, and a `more` row if
 * some are hidden. `bookStates` maps a book id to 'closed', 'preview' (the default) or 'all'.
 */
export function createRows(excerpts, bookStates) {
  return BOOKS.flatMap((book) => {
    const bookExcerpts = excerpts.filter((excerpt) => excerpt.bookId === book.id);
    const excerptCount = bookExcerpts.length;
    if (excerptCount === 0) return [];

    const state = bookStates[book.id] ?? 'preview';
    const header = { type: 'book', key: book.id, book, excerptCount, isOpen: state !== 'closed' };
    if (state === 'closed') return [header];

    const visibleCount = state === 'all' ? excerptCount : PREVIEW_EXCERPT_COUNT;
    const hiddenCount = excerptCount - visibleCount;
    return [
      header,
      ...bookExcerpts
        .slice(0, visibleCount)
        .map((excerpt) => ({ type: 'excerpt', key: excerpt.id, excerpt })),
      ...(hiddenCount > 0 ? [{ type: 'more', key: `${book.id}-more`, book, hiddenCount }] : []),
    ];
  });
}
