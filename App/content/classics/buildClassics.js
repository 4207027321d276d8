import * as OpenCC from 'opencc-js/cn2t';
import { ACUPOINTS } from '../acupoints/points/index.js';
import { writeGeneratedJson } from '../generatedFiles.js';
import { collectLinks } from './collectLinks.js';
import {
  loadEdition,
  prepareEditions,
  simplifyText,
  SUPPLY_INSTRUCTIONS,
} from './editions/index.js';
import { BOOK_IDS_BY_EDITION, readIndex } from './indexFiles.js';
import { INDICATIONS } from './indications/index.js';
import { countBooksByIndication, rankLinks } from './rankLinks.js';

const INDICATION_INDICES = new Map(INDICATIONS.map(({ id }, index) => [id, index]));

/** The tuple that src/domain/classics/excerpts.js reads. */
function packLink({ chapterIndex, kind, indicationIds, layout }) {
  const facts = [chapterIndex, kind, indicationIds.map((id) => INDICATION_INDICES.get(id))];
  if (!layout) return facts;
  return [...facts, layout.shardId, layout.passageIndex, layout.nameRange, layout.omissions];
}

/** A point's links are one JSON string: it is parsed on demand, and is smaller as bytecode. */
function writeLinkShards(linksByPoint) {
  const shards = {};
  for (const { code, meridianId } of ACUPOINTS) {
    const links = rankLinks(linksByPoint[code] ?? []);
    (shards[meridianId] ??= {})[code] = JSON.stringify(links.map(packLink));
  }
  for (const [meridianId, shard] of Object.entries(shards)) {
    writeGeneratedJson(`classics/links-${meridianId}.json`, shard);
  }
}

function writePassages(passagesByShard) {
  const characters = new Set();
  for (const shardId of new Set([...ACUPOINTS.map(({ meridianId }) => meridianId), 'shared'])) {
    const texts = [...(passagesByShard[shardId]?.keys() ?? [])];
    writeGeneratedJson(`classics/passages-${shardId}.json`, texts);
    for (const character of texts.join('')) characters.add(character);
  }
  const original = [...characters].filter((character) => simplifyText(character) !== character);
  writeGeneratedJson('classics/scripts.json', {
    original: original.join(''),
    simplified: simplifyText(original.join('')),
  });
}

function writeIndications(linksByPoint) {
  writeGeneratedJson(
    'classics/indications.json',
    INDICATIONS.map(({ id, nameEn, nameZh }) => ({ id, nameEn, nameZh })),
  );

  const toTraditional = OpenCC.Converter({ from: 'cn', to: 't' });
  const pointCounts = ACUPOINTS.map(({ code }) => {
    const links = linksByPoint[code] ?? [];
    return { code, links, bookCounts: countBooksByIndication(links) };
  });
  const searchRecords = INDICATIONS.map(({ id, nameZh, spellings, synonyms = [] }) => ({
    keywords: [...new Set([...synonyms, ...[nameZh, ...synonyms].map(toTraditional)])],
    spellingPattern: spellings.join('|').replaceAll('~', ''),
    points: pointCounts
      .filter(({ bookCounts }) => bookCounts.has(id))
      .map(({ code, links, bookCounts }) => ({
        code,
        bookCount: bookCounts.get(id),
        passageCount: links.filter((link) => link.indicationIds.includes(id)).length,
      }))
      .sort((a, b) => b.bookCount - a.bookCount || b.passageCount - a.passageCount)
      .map(({ code, bookCount }) => `${code}:${bookCount}`)
      .join(' '),
  }));
  writeGeneratedJson('classics/search.json', searchRecords);
}

export async function buildClassics() {
  const { isAvailable, reason } = await prepareEditions();
  if (!isAvailable) {
    console.warn(`content: building without the book text: ${reason}. ${SUPPLY_INSTRUCTIONS}`);
  }
  const { chapters, passagesByShard, linksByPoint } = collectLinks(
    Object.entries(BOOK_IDS_BY_EDITION).map(([editionId, bookId]) => ({
      bookId,
      indexedChapters: readIndex(editionId),
      edition: isAvailable ? loadEdition(editionId) : null,
    })),
  );
  writeGeneratedJson('classics/chapters.json', chapters);
  writeLinkShards(linksByPoint);
  writePassages(passagesByShard);
  writeIndications(linksByPoint);
  writeGeneratedJson('classics/status.json', { hasText: isAvailable });
}
