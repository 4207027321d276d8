const HEADING_PATTERN = /^(#+) (.*)/;
const MARKUP_LINE_PATTERN = /^(?:>|<!--|\*.*\*$)/;
const SENTENCE_END_PATTERN = /[。？！〕][）｝]?$/;
const HEADWORD_PATTERN = /^\p{Script=Han}{2,4}\u3000/u;
const WRAP_WIDTH = 36;

function removeMarkup(line) {
  return line
    .replace(/〔외자:\w+〕/g, '□')
    .replace(/<\/?ins>/g, '')
    .replaceAll('｛', '（')
    .replaceAll('｝', '）')
    .replace(/\s+$/, '');
}

/** The source wraps before a clause that would not fit, so an earlier break ends a paragraph. */
function isWrappedLine(line, nextLine) {
  if (SENTENCE_END_PATTERN.test(line) || HEADWORD_PATTERN.test(nextLine)) return false;
  const [nextClause] = nextLine.match(/^[^，。；？]*.?/);
  return line.length + nextClause.length > WRAP_WIDTH;
}

/** Returns the chapters of one Markdown file, which holds the volume numbered `volume`. */
export function parseMarkdownVolume(source, volume) {
  const chapters = [];
  let parentTitle = null;
  let previousLine = '';
  for (const line of source.split('\n').map(removeMarkup)) {
    const [, hashes, title] = line.match(HEADING_PATTERN) ?? [];
    const isText = line !== '' && !hashes && !MARKUP_LINE_PATTERN.test(line);
    if (hashes) {
      const isSubchapter = hashes.length > 2;
      if (!isSubchapter) parentTitle = title;
      chapters.push({
        volume,
        number: null,
        title,
        parentTitle: isSubchapter ? parentTitle : null,
        paragraphs: [],
      });
    } else if (isText) {
      const { paragraphs } = chapters.at(-1);
      const isContinuation = previousLine !== '' && isWrappedLine(previousLine, line);
      paragraphs.push(isContinuation ? paragraphs.pop() + line : line);
    }
    previousLine = isText ? line : '';
  }
  return chapters;
}
