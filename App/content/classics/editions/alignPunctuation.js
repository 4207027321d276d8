import { diffChars } from 'diff';
import { toSearchText } from './simplifyText.js';

const LETTER_PATTERN = /[\p{Script=Han}□]/u;
const MARK_PATTERN = /[。，、：；？！]/;

/** Returns the letters of `chapters`, each with its chapter index and the mark that follows it. */
function listLetters(chapters) {
  const letters = [];
  chapters.forEach((chapter, chapterIndex) => {
    let previous = '';
    for (const character of chapter.paragraphs.join('\n')) {
      if (LETTER_PATTERN.test(character)) letters.push({ character, chapterIndex, mark: '' });
      else if (MARK_PATTERN.test(character) && LETTER_PATTERN.test(previous)) {
        letters.at(-1).mark = character;
      }
      previous = character;
    }
  });
  return letters;
}

/** Returns, for each of `letters`, its counterpart among `guideLetters`, or undefined. */
function alignLetters(letters, guideLetters) {
  const toText = (list) => toSearchText(list.map((letter) => letter.character).join(''));
  const counterparts = [];
  let guideIndex = 0;
  let removedCount = 0;
  for (const { added, removed, count } of diffChars(toText(letters), toText(guideLetters))) {
    if (removed) {
      counterparts.length += count;
      removedCount = count;
      continue;
    }
    const run = guideLetters.slice(guideIndex, guideIndex + count);
    if (!added) counterparts.push(...run);
    // A replacement of equal length is a variant spelling.
    else if (count === removedCount) counterparts.splice(-count, count, ...run);
    // Otherwise only the ends of the two runs are known to correspond.
    else if (removedCount > 0) counterparts[counterparts.length - 1] = run.at(-1);
    guideIndex += count;
    removedCount = 0;
  }
  return counterparts;
}

/** A gap between items becomes a paragraph break, unless it falls in a list or after a note. */
function insertMarks(paragraph, counterparts) {
  let letterIndex = 0;
  return Array.from(paragraph, (character) =>
    LETTER_PATTERN.test(character)
      ? character + (counterparts[letterIndex++]?.mark ?? '')
      : character,
  )
    .join('')
    .replace(/(?<=[、）])\u3000+/g, '')
    .replace(/\u3000+/g, '\n');
}

/**
 * Returns `chapters` with the punctuation of `guideChapters`, another edition of the same volume.
 * No letter is added, removed or changed. An untitled chapter is split at the guide's headings.
 */
export function alignPunctuation(chapters, guideChapters) {
  const counterparts = alignLetters(listLetters(chapters), listLetters(guideChapters));
  const alignedChapters = [];
  let letterOffset = 0;
  for (const chapter of chapters) {
    for (const paragraph of chapter.paragraphs) {
      const letterCount = Array.from(paragraph).filter((c) => LETTER_PATTERN.test(c)).length;
      const paragraphCounterparts = counterparts.slice(letterOffset, letterOffset + letterCount);
      letterOffset += letterCount;

      const matches = paragraphCounterparts.filter(Boolean);
      const guideChapter = guideChapters[matches[Math.floor(matches.length / 2)]?.chapterIndex];
      const previousTitle = alignedChapters.at(-1)?.title;
      const title = chapter.title || (guideChapter?.title ?? previousTitle);
      if (title !== previousTitle) alignedChapters.push({ ...chapter, title, paragraphs: [] });
      alignedChapters.at(-1).paragraphs.push(insertMarks(paragraph, paragraphCounterparts));
    }
  }
  return alignedChapters;
}
