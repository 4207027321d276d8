import { getExcerpts, hasText } from './excerpts';

export { BOOKS, getBook, SUWEN } from './books';
export { getExcerpts } from './excerpts';
export { getIndication, searchIndications, summarizeIndications } from './indications';
export { OMISSION_TOKEN, splitPassage } from './omissions';

/** The `classicsLibrary` service over the bundled excerpts. */
export const classicsLibrary = { hasText, getExcerpts };
