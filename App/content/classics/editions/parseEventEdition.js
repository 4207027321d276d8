import { parseTrailingNumber } from './chineseNumerals.js';

function removeMarkup(text) {
  return text
    .replace(/〔图版未收录：[^〕]*〕|◎/g, '')
    .replace(/【古注：（([^】]*)）】|【古注：([^】]*)】/g, '（$1$2）')
    .replace(/⿰../gu, '□')
    .replace(/\s*\n\s*/g, '\n')
    .trim();
}

/**
 * Returns the chapters of a jicheng.tw edition. Level 1 headings name volumes and level 2 headings
 * chapters. A level 3 heading starts a chapter only if `hasSubchapters` is set.
 */
export function parseEventEdition(parts, { hasSubchapters }) {
  const chapters = [];
  let volume = null;
  let parentTitle = null;
  for (const event of parts.flatMap((part) => part.events)) {
    if (event.type === 'paragraph') {
      chapters.at(-1).paragraphs.push(removeMarkup(event.text));
    } else if (event.level < 3 || hasSubchapters) {
      const title = removeMarkup(event.title);
      const number = parseTrailingNumber(title);
      if (event.level === 1) volume = number;
      chapters.push({
        volume,
        number: event.level === 2 && !hasSubchapters ? number : null,
        title,
        parentTitle: event.level === 3 ? parentTitle : null,
        paragraphs: [],
      });
      if (event.level === 2) parentTitle = title;
    }
  }
  return chapters;
}
