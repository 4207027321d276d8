// Prints a seeded random sample of links for an audit:
// node App/content/classics/printSample.js <seed> [size]
import { createHash } from 'node:crypto';
import { loadEdition, prepareEditions, toSearchText } from './editions/index.js';
import { BOOK_IDS_BY_EDITION, readIndex } from './indexFiles.js';
import { INDICATIONS } from './indications/index.js';

const OPENING_LENGTH = 30;

const [seed, size = 200] = process.argv.slice(2);
const { isAvailable, reason } = await prepareEditions();
if (!seed || !isAvailable) {
  console.error(reason ?? 'Usage: printSample.js <seed> [size]');
  process.exit(1);
}

function describeLink(text, { kind, passage, clause, indicationIds }, mention) {
  const cut = (start, end) => text.slice(start, end).replaceAll('\n', ' ');
  const opening = cut(passage.start, Math.min(passage.end, passage.start + OPENING_LENGTH));
  const body =
    kind === 'entry'
      ? `${opening}…${clause ? cut(clause.start, clause.end) : ''}`
      : cut(passage.start, passage.end);
  const tags = indicationIds.map((id) => INDICATIONS.find((item) => item.id === id).nameZh);
  return `${mention.pointCode} ${cut(mention.start, mention.end)} | ${body} | ${tags.join(' ')}`;
}

const links = Object.keys(BOOK_IDS_BY_EDITION).flatMap((editionId) => {
  const edition = loadEdition(editionId);
  return readIndex(editionId).flatMap(({ chapterIndex, statements }) => {
    const text = toSearchText(edition.chapters[chapterIndex].text);
    return statements.flatMap((statement) =>
      statement.mentions.map((mention) => {
        const id = `${editionId} ${chapterIndex}@${mention.start}`;
        const sortKey = createHash('sha256').update(`${seed} ${id}`).digest('hex');
        return { sortKey, line: `${id} ${describeLink(text, statement, mention)}` };
      }),
    );
  });
});

links.sort((a, b) => a.sortKey.localeCompare(b.sortKey));
links.slice(0, Number(size)).forEach(({ line }, index) => console.log(`${index + 1}. ${line}`));
