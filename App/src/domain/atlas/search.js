import { getMeridian, getPoint } from './records';
import { normalizeSearchText } from './searchText';

// A match costs its key's `rank` (0 to 3) plus these penalties. The lowest cost is listed first.
const INCOMPLETE_PENALTY = 10;
const INNER_MATCH_PENALTY = 20;
const TONE_BONUS = 0.5;

const CODE_PATTERN = /^([a-z]+)0*(\d+\+?)$/;
const NUMBERED_PINYIN_PATTERN = /^(?:[a-z]+[1-5]){2,}$/;
const GENERIC_SUFFIX_PATTERN = /(.{2,})(?:穴位?|xue|channel|meridian)$/;
/** A run of Chinese characters, a code with an inner space, or a word. */
const TERM_PATTERN = /[\u3400-\u9fff]+|[a-z]+\s+\d+\+?|[^\s()\u3400-\u9fff]+/gi;

function loadSearchIndex() {
  return require('../../../generated/search-index.json');
}

/** Converts `text` to key form: simplified characters, a WHO code prefix, no tone numbers. */
function normalizeQuery(text) {
  const { simplifiedCharacters, codePrefixes } = loadSearchIndex();
  const key = Array.from(
    normalizeSearchText(text),
    (character) => simplifiedCharacters[character] ?? character,
  ).join('');

  const [, prefix, number] = CODE_PATTERN.exec(key) ?? [];
  if (Object.hasOwn(codePrefixes, prefix)) return codePrefixes[prefix] + number;
  return NUMBERED_PINYIN_PATTERN.test(key) ? key.replace(/\d/g, '') : key;
}

/** Returns a map from point code or meridian id to its lowest-cost `{ cost, alias }`. */
function matchKeys(queryKey) {
  const matches = new Map();
  for (const key of loadSearchIndex().keysByFirstCharacter[queryKey.charAt(0)] ?? []) {
    if (!key.text.startsWith(queryKey)) continue;
    const cost =
      key.rank +
      (key.text === queryKey ? 0 : INCOMPLETE_PENALTY) +
      (key.isInner ? INNER_MATCH_PENALTY : 0);
    if (cost < (matches.get(key.id)?.cost ?? Infinity)) {
      matches.set(key.id, { cost, alias: key.alias });
    }
  }
  return matches;
}

/** Matches the records that every term of `query` matches, as in "ST36 足三里". */
function matchEveryTerm(query) {
  const terms = query.normalize('NFKC').match(TERM_PATTERN) ?? [];
  const [firstMatches = new Map(), ...otherMatches] = terms
    .map(normalizeQuery)
    .filter(Boolean)
    .map(matchKeys);
  return new Map(
    [...firstMatches].filter(([id]) => otherMatches.every((matches) => matches.has(id))),
  );
}

function matchQuery(query) {
  const queryKey = normalizeQuery(query);
  const matches = matchKeys(queryKey);
  if (matches.size > 0) return matches;
  // The suffix is removed only after a miss, because 穴 also ends a name (气穴).
  if (GENERIC_SUFFIX_PATTERN.test(queryKey)) {
    return matchKeys(queryKey.replace(GENERIC_SUFFIX_PATTERN, '$1'));
  }
  return matchEveryTerm(query);
}

function normalizeTonedPinyin(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’-]/g, '');
}

/**
 * Returns `{ point, alias? }` and `{ meridian }` matches, best first. `alias` is the other name
 * that matched. Tone marks in `query` order homophones, such as Fútū (LI18) and Fútù (ST32).
 */
export function searchAtlas(query) {
  const tonedQuery = normalizeTonedPinyin(query);
  const hasToneMarks = /[\u00e0-\u01dc]/.test(tonedQuery);

  return [...matchQuery(query)]
    .map(([id, { cost, alias }]) => {
      const point = getPoint(id);
      const meridian = getMeridian(id);
      const hasSameTones =
        hasToneMarks && normalizeTonedPinyin((point ?? meridian).pinyin) === tonedQuery;
      return {
        cost: hasSameTones ? cost - TONE_BONUS : cost,
        match: point ? { point, alias } : { meridian },
      };
    })
    .sort((a, b) => a.cost - b.cost)
    .map(({ match }) => match);
}

/** Returns the points that match `query`, best first. */
export function searchPoints(query) {
  return searchAtlas(query).flatMap(({ point }) => point ?? []);
}
