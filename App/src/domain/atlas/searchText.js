// Shared by the index build and the query, so this module has no imports.

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^a-z0-9+\u3400-\u9fff]+/;

/**
 * Splits `text` into lower-case runs of ASCII letters, digits, `+` and Chinese characters.
 * Full-width forms become ASCII and tone marks are removed.
 */
export function splitSearchTerms(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .split(SEPARATORS)
    .filter(Boolean);
}

/** Returns `text` in the form of an index key: its search terms with no separator. */
export function normalizeSearchText(text) {
  return splitSearchTerms(text).join('');
}
