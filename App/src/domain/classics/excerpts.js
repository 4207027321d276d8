import { abridgePassage } from './omissions';
import {
  loadChapters,
  loadIndications,
  loadLinks,
  loadPassages,
  loadScripts,
  loadStatus,
} from './shards';

const NO_TEXT = { text: '', expansions: [], highlights: [] };

let simplifiedForms;

function simplifyText(text) {
  if (!simplifiedForms) {
    const { original, simplified } = loadScripts();
    const forms = Array.from(simplified);
    simplifiedForms = new Map(
      Array.from(original, (character, index) => [character, forms[index]]),
    );
  }
  let result = '';
  for (const character of text) result += simplifiedForms.get(character) ?? character;
  return result;
}

function createText([shardId, passageIndex, nameRange, omissions], script) {
  const passage = loadPassages(shardId)[passageIndex];
  const convert = script === 'simplified' ? simplifyText : (text) => text;
  const { text, expansions } = abridgePassage(passage, omissions);
  return {
    text: convert(text),
    expansions: expansions.map(({ token, detail }) => ({ token, detail: convert(detail) })),
    highlights: [convert(passage.slice(...nameRange))],
  };
}

/** Returns whether this build was made with the editions. Without them an excerpt has no text. */
export function hasText() {
  return loadStatus().hasText;
}

/**
 * Returns the excerpts of `pointCode`, most useful first. `script` is 'simplified' or 'original'.
 * `kind` is 'entry', 'usage', 'verse' or 'description', and `highlights` holds the point's name
 * as the passage writes it.
 */
export function getExcerpts(pointCode, { script = 'simplified' } = {}) {
  const chapters = loadChapters();
  const indications = loadIndications();
  return loadLinks(pointCode).map((link, index) => {
    const [chapterIndex, kind, indicationIndices, ...layout] = link;
    const chapter = chapters[chapterIndex];
    return {
      id: `${pointCode}-${index}`,
      pointCode,
      bookId: chapter.bookId,
      volume: chapter.volume,
      chapterNumber: chapter.number,
      chapter: chapter[script],
      kind,
      indicationIds: indicationIndices.map((indicationIndex) => indications[indicationIndex].id),
      ...(layout.length > 0 ? createText(layout, script) : NO_TEXT),
    };
  });
}
