/** A paragraph break is dropped after a mark, and otherwise shown as a space. */
function joinParagraphs(characters) {
  return characters
    .join('')
    .replace(/(?<=[，。；：、！？）』〕])[\n\u3000 ]+/g, '')
    .replaceAll('\n', '\u3000');
}

/**
 * Cuts the range `passage` from `characters`, the code points of a chapter. Returns its `text` and
 * `convertRange`, which turns a code point range of the chapter into string indices of `text`.
 */
export function cutPassage(characters, passage) {
  const cutUntil = (offset) => joinParagraphs(characters.slice(passage.start, offset));
  return {
    text: cutUntil(passage.end),
    convertRange: ({ start, end }) => ({
      start: cutUntil(start).length,
      end: cutUntil(end).length,
    }),
  };
}
