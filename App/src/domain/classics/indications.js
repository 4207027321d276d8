import { loadIndications, loadSearchRecords } from './shards';

const MIN_LATIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 60;
const RANKS = { name: 0, keyword: 1, namePrefix: 2, keywordPrefix: 3, part: 4 };

let indicationsById;
let searchEntries;

/** Returns `{ id, nameEn, nameZh }`. */
export function getIndication(id) {
  indicationsById ??= new Map(loadIndications().map((indication) => [indication.id, indication]));
  return indicationsById.get(id);
}

/** Returns `[{ id, bookCount, excerptCount }]` for the indications of `excerpts`, most books first. */
export function summarizeIndications(excerpts) {
  const bookIdsByIndication = new Map();
  for (const { bookId, indicationIds } of excerpts) {
    for (const id of indicationIds) {
      if (!bookIdsByIndication.has(id)) bookIdsByIndication.set(id, []);
      bookIdsByIndication.get(id).push(bookId);
    }
  }
  return Array.from(bookIdsByIndication, ([id, bookIds]) => ({
    id,
    bookCount: new Set(bookIds).size,
    excerptCount: bookIds.length,
  })).sort((a, b) => b.bookCount - a.bookCount || b.excerptCount - a.excerptCount);
}

/** Lower-case words without plural endings, so that "Headaches" equals "headache". */
function normalizeTerm(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s,.;:!?()\-。、]+/g, ' ')
    .replace(/([a-z]{3})s\b/g, '$1')
    .replace(/ (?=[^a-z])/g, '')
    .replace(/疼痛?/g, '痛')
    .trim();
}

function getSearchEntries() {
  searchEntries ??= loadSearchRecords()
    .map(({ keywords, spellingPattern, points }, index) => {
      const indication = loadIndications()[index];
      return {
        indication,
        points,
        names: [indication.nameEn, indication.nameZh].map(normalizeTerm),
        keywords: keywords.map(normalizeTerm),
        spelling: new RegExp(`^(?:${spellingPattern})$`),
      };
    })
    .filter((entry) => entry.points !== '');
  return searchEntries;
}

function rankEntry({ names, keywords, spelling }, query, isLatin) {
  if (names.includes(query)) return RANKS.name;
  if (keywords.includes(query) || (!isLatin && spelling.test(query))) return RANKS.keyword;
  if (names.some((name) => name.startsWith(query))) return RANKS.namePrefix;
  if (keywords.some((keyword) => keyword.startsWith(query))) return RANKS.keywordPrefix;
  const terms = [...names, ...keywords];
  const parts = isLatin ? query.split(' ').map((word) => ` ${word}`) : [query];
  const isPart = terms.some((term) => parts.every((part) => ` ${term}`.includes(part)));
  return isPart ? RANKS.part : null;
}

function parsePoints(points) {
  return points.split(' ').map((point) => {
    const [pointCode, bookCount] = point.split(':');
    return { pointCode, bookCount: Number(bookCount) };
  });
}

/**
 * Returns `[{ id, nameEn, nameZh, points: [{ pointCode, bookCount }] }]`, best match first, for a
 * `query` in English, modern Chinese or a classical spelling. Points with more books come first.
 */
export function searchIndications(query) {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const term = normalizeTerm(query);
  const isLatin = /^[ -~]*$/.test(term);
  if (isLatin && term.length < MIN_LATIN_QUERY_LENGTH) return [];
  return getSearchEntries()
    .map((entry) => ({ entry, rank: rankEntry(entry, term, isLatin) }))
    .filter(({ rank }) => rank !== null)
    .sort((a, b) => a.rank - b.rank || b.entry.points.length - a.entry.points.length)
    .map(({ entry }) => ({ ...entry.indication, points: parsePoints(entry.points) }));
}
