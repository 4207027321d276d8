const KIND_WEIGHTS = { entry: 100, usage: 2, verse: 1, description: 0 };
const MAX_COUNTED_INDICATIONS = 6;

/** Returns a Map from indication id to the number of books among `links` that name it. */
export function countBooksByIndication(links) {
  const bookIdsByIndication = new Map();
  for (const { bookId, indicationIds } of links) {
    for (const id of indicationIds) {
      bookIdsByIndication.set(id, (bookIdsByIndication.get(id) ?? new Set()).add(bookId));
    }
  }
  return new Map([...bookIdsByIndication].map(([id, bookIds]) => [id, bookIds.size]));
}

function scoreLink({ kind, indicationIds, pointCount }, bookCounts) {
  if (indicationIds.length === 0) return kind === 'entry' ? 1 : 0;
  const agreement = indicationIds
    .map((id) => bookCounts.get(id))
    .sort((a, b) => b - a)
    .slice(0, MAX_COUNTED_INDICATIONS)
    .reduce((sum, bookCount) => sum + bookCount, 0);
  return 2 + KIND_WEIGHTS[kind] + agreement / Math.sqrt(pointCount);
}

/**
 * Returns one point's `links`, most useful first: entries that list indications, then passages by
 * how many books share their indications and how few other points they name, then the rest.
 */
export function rankLinks(links) {
  const bookCounts = countBooksByIndication(links);
  return links
    .map((link) => ({ link, score: scoreLink(link, bookCounts) }))
    .sort((a, b) => b.score - a.score)
    .map(({ link }) => link);
}
