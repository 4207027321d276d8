import { selectOmissions } from './abridgePassage.js';
import { cutPassage } from './cutPassage.js';
import { simplifyText } from './editions/simplifyText.js';

/** A passage is stored with its meridian, or as 'shared' if its points lie on several. */
function getShardId({ mentions }) {
  const meridianIds = new Set(mentions.map(({ pointCode }) => pointCode.slice(0, 2)));
  return meridianIds.size === 1 ? [...meridianIds][0] : 'shared';
}

/** Stores the passage of `statement` once, and returns its layout for each mention. */
function layOutStatement(statement, characters, passagesByShard) {
  const { text, convertRange } = cutPassage(characters, statement.passage);
  const shardId = getShardId(statement);
  const passages = (passagesByShard[shardId] ??= new Map());
  if (!passages.has(text)) passages.set(text, passages.size);
  const clause = statement.clause && convertRange(statement.clause);
  return statement.mentions.map((mention) => {
    const name = convertRange(mention);
    return {
      shardId,
      passageIndex: passages.get(text),
      nameRange: [name.start, name.end],
      omissions: selectOmissions(text, name, clause),
    };
  });
}

/**
 * Joins `sources`, `[{ bookId, indexedChapters, edition }]`, into `{ chapters, passagesByShard,
 * linksByPoint }`. A link has a `layout` only where `edition` is not null.
 */
export function collectLinks(sources) {
  const chapters = [];
  const passagesByShard = {};
  const linksByPoint = {};
  for (const { bookId, indexedChapters, edition } of sources) {
    for (const { chapterIndex, volume, number, title, statements } of indexedChapters) {
      chapters.push({ bookId, volume, number, original: title, simplified: simplifyText(title) });
      const characters = edition && Array.from(edition.chapters[chapterIndex].text);
      for (const statement of statements) {
        const layouts = characters && layOutStatement(statement, characters, passagesByShard);
        statement.mentions.forEach(({ pointCode }, mentionIndex) => {
          (linksByPoint[pointCode] ??= []).push({
            bookId,
            chapterIndex: chapters.length - 1,
            kind: statement.kind,
            indicationIds: statement.indicationIds,
            pointCount: statement.mentions.length,
            layout: layouts?.[mentionIndex],
          });
        });
      }
    }
  }
  return { chapters, passagesByShard, linksByPoint };
}
