import { ACUPOINTS } from '../../acupoints/points/index.js';
import { HOMONYMS } from './homonyms.js';
import { EDITION_NAMES, FALSE_MATCHES, OTHER_NAMES, UNLINKED_NAMES } from './pointNames.js';

const NOTE_PATTERN = /（[^（）]*(?:（[^（）]*）[^（）]*)*）/g;
const FALSE_MATCH_PATTERN = new RegExp(FALSE_MATCHES.map(({ source }) => source).join('|'), 'g');

function getCodesByName(editionId) {
  return new Map([
    ...ACUPOINTS.map(({ nameZh, code }) => [nameZh, code]),
    ...ACUPOINTS.map(({ nameZh, code }) => [nameZh.replace('俞', '腧'), code]),
    ...Object.entries(OTHER_NAMES).flatMap(([code, names]) => names.map((name) => [name, code])),
    ...[...UNLINKED_NAMES, ...Object.keys(HOMONYMS)].map((name) => [name, null]),
    ...Object.entries(EDITION_NAMES[editionId] ?? {}),
  ]);
}

/**
 * Finds the point names in `text`, which is search text (see toSearchText). Returns `{ text,
 * maskedText, mentions }`. `maskedText` has the same length, with 〇 for each character of a name
 * and · for each character inside a note. A mention is `{ name, pointCode, start, end }`; its
 * `pointCode` is null for a homonym or an unlinked name. Names inside notes are ignored.
 */
export function scanText(text, editionId) {
  const codesByName = getCodesByName(editionId);
  const names = [...codesByName.keys()].sort((a, b) => b.length - a.length);
  const bodyText = text.replace(NOTE_PATTERN, (note) => `（${'·'.repeat(note.length - 2)}）`);
  const candidateText = bodyText.replace(FALSE_MATCH_PATTERN, (match) => '·'.repeat(match.length));

  const maskedCharacters = bodyText.split('');
  const mentions = Array.from(candidateText.matchAll(new RegExp(names.join('|'), 'g')), (match) => {
    const [name] = match;
    const end = match.index + name.length;
    maskedCharacters.fill('〇', match.index, end);
    return { name, pointCode: codesByName.get(name), start: match.index, end };
  });
  return { text, maskedText: maskedCharacters.join(''), mentions };
}

export function selectMentions({ mentions }, start, end) {
  return mentions.filter((mention) => mention.start >= start && mention.end <= end);
}
