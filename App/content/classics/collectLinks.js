import { selectOmissions } from './abridgePassage.js';
import { cutPassage } from './cutPassage.js';
import { simplifyText } from './editions/simplifyText.js';

/** Stores the passage of `statement` once in `passages`, and returns its layout for each mention. */
function layOutStatement(statement, characters, passages) {
  const { text, convertRange } = cutPassage(characters, statement.passage);
  if (!passages.has(text)) passages.set(text, passages.size);
  const clause = statement.clause && convertRange(statement.clause);
  return statement.mentions.map((mention) => {
    const name = convertRange(mention);
    return {
      passageIndex: passages.get(text),
      nameRange: [name.start, name.end],
      omissions: selectOmissions(text, name, clause),
    };
  });
}

/**
 * Joins `sources`, `[{ bookId, indexedChapters, edition }]`, into `{ chapters, passagesByBook,
 * linksByPoint }`. A link has a `layout` only where `edition` is not null.
 */
export function collectLinks(sources) {
  const chapters = [];
  const passagesByBook = {};
  const linksByPoint = {};
  for (const { bookId, indexedChapters, edition } of sources) {
    const passages = (passagesByBook[bookId] ??= new Map());
    for (const { chapterIndex, volume, number, title, statements } of indexedChapters) {
      chapters.push({ bookId, volume, number, original: title, simplified: simplifyText(title) });
      const characters = edition && Array.from(edition.chapters[chapterIndex].text);
      for (const statement of statements) {
        const layouts = characters && layOutStatement(statement, characters, passages);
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
  return { chapters, passagesByBook, linksByPoint };
}
