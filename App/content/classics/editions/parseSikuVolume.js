const COLUMN_HEIGHT = 21;
const INDENT = '\u3000';
const METADATA_PATTERN = /^(?:#|<pb:|欽定四庫全書|\u3000*鍼灸資生經卷|\u3000*$)/;

/** A note is printed in two half-width columns, written `(right/left)`. */
function measureHeight(line) {
  return Array.from(line.replace(/\(([^/]*)\/[^)]*\)/g, '$1')).length;
}

function readLines(source) {
  return source
    .replace(/&KR\d+;/g, '□')
    .split(/¶?\n|¶/)
    .filter((line) => !METADATA_PATTERN.test(line))
    .map((line) => ({
      text: line.replace(/^\u3000+/, ''),
      indent: line.match(/^\u3000*/)[0].length,
      isFull: measureHeight(line) >= COLUMN_HEIGHT - 1,
    }));
}

/**
 * The gap between two items looks like the indent of a comment when it falls at the top of a
 * column. It follows a full column, and its columns hold further gaps or notes.
 */
function isLeadingGap(lines, index, previous) {
  if (lines[index].indent !== 1 || previous?.indent !== 0 || !previous.isFull) return false;
  const endIndex = lines.findIndex((line, lineIndex) => lineIndex > index && line.indent !== 1);
  const indentedLines = lines.slice(index, endIndex < 0 ? undefined : endIndex);
  if (indentedLines.length === 1 && lines[index].isFull) return true;
  return indentedLines.every((line) => /[(\u3000]/.test(line.text));
}

function convertNotes(text) {
  return text
    .replace(/\(([^/]*)\/([^)]*)\)/g, (note, right, left) => {
      return `（${(right + left).replaceAll(INDENT, '')}）`;
    })
    .replaceAll('）（', '');
}

/**
 * Returns the unpunctuated chapters of one Kanripo file. U+3000 separates the items of a paragraph.
 * Volume 1 has no headings, so it is a single chapter.
 */
export function parseSikuVolume(source, volume) {
  const lines = readLines(source);
  const createChapter = (title) => ({
    volume,
    number: null,
    title,
    parentTitle: null,
    paragraphs: [],
  });
  const chapters = [createChapter('')];
  let previous = null;
  lines.forEach((line, index) => {
    const current = isLeadingGap(lines, index, previous)
      ? { ...line, text: INDENT + line.text, indent: 0 }
      : line;
    const { paragraphs } = chapters.at(-1);
    if (current.indent >= 3 && volume > 1) {
      chapters.push(createChapter(current.text.split(/[(\u3000]/)[0]));
    } else if (previous?.isFull && previous.indent === current.indent) {
      paragraphs.push(paragraphs.pop() + current.text);
    } else {
      paragraphs.push(current.text);
    }
    previous = current;
  });
  return chapters.map((chapter) => ({
    ...chapter,
    paragraphs: chapter.paragraphs.map(convertNotes),
  }));
}
