import { gunzipSync } from 'node:zlib';
import { alignPunctuation } from './alignPunctuation.js';
import { provideEditionFiles, readEditionFile } from './editionFiles.js';
import { EDITION_SOURCE } from './editionSource.js';
import { EDITION_MANIFEST } from './manifest.js';
import { parseEventEdition } from './parseEventEdition.js';
import { parseMarkdownVolume } from './parseMarkdownVolume.js';
import { parseSikuVolume } from './parseSikuVolume.js';

export { simplifyText, toSearchText } from './simplifyText.js';

export const SUPPLY_INSTRUCTIONS =
  'Set CLASSICS_DIRECTORY to a directory that holds the files of ' +
  'App/content/classics/editions/manifest.js, or unset it to download them (docs/classics.md).';

function readFiles(manifestId) {
  return EDITION_MANIFEST[manifestId].files.map((file) =>
    readEditionFile(EDITION_SOURCE.directory, file),
  );
}

function readEvents(manifestId, hasSubchapters) {
  return parseEventEdition(JSON.parse(gunzipSync(readFiles(manifestId)[0])), { hasSubchapters });
}

/** Returns one array of chapters a file. `volumes` numbers the files where a volume has two. */
function readMarkdown(manifestId, { volumes, prepareSource = (source) => source } = {}) {
  return readFiles(manifestId).map((bytes, index) =>
    parseMarkdownVolume(prepareSource(bytes.toString()), volumes?.[index] ?? index + 1),
  );
}

/** In two editions, U+3000 is a lost character unless it separates the items of a list. */
function markLostCharacters(source) {
  return source.replace(/(?<![穴）\u3000])\u3000+/g, (spaces) => '□'.repeat(spaces.length));
}

/** The transcription of daquan has the modern 香港腳 (athlete's foot) for every 腳氣. */
function prepareDaquan(source) {
  return markLostCharacters(source).replaceAll('香港腳', '腳氣');
}

function readZisheng() {
  const guideVolumes = readMarkdown('zisheng-punctuated');
  return readFiles('zisheng-siku').flatMap((bytes, index) =>
    alignPunctuation(parseSikuVolume(bytes.toString(), index + 1), guideVolumes[index]),
  );
}

const CHAPTER_READERS = {
  lingshu: () => readEvents('lingshu', false),
  suwen: () => readEvents('suwen', false),
  dacheng: () => readEvents('dacheng', true),
  jiayi: () => readMarkdown('jiayi').flat(),
  juying: () => readMarkdown('juying', { volumes: [1, 1, 2, 3, 4, 4] }).flat(),
  wendui: () => readMarkdown('wendui').flat(),
  daquan: () => readMarkdown('daquan', { prepareSource: prepareDaquan }).flat(),
  zisheng: readZisheng,
  'zisheng-punctuated': () =>
    readMarkdown('zisheng-punctuated', { prepareSource: markLostCharacters }).flat(),
};

/**
 * Downloads the editions if necessary and verifies them. Call it before `loadEdition`.
 * Resolves to `{ isAvailable: true }` or `{ isAvailable: false, reason }`.
 */
export function prepareEditions() {
  return provideEditionFiles(EDITION_MANIFEST, EDITION_SOURCE);
}

/**
 * Returns `{ id, chapters: [{ volume, number, title, parentTitle, text }] }` in the edition's own
 * characters, without markup and with □ for a lost character. A newline separates the paragraphs
 * of `text`. Only lingshu and suwen have a chapter `number`.
 */
export function loadEdition(id) {
  if (!Object.hasOwn(CHAPTER_READERS, id)) {
    throw new RangeError(`id must be one of ${Object.keys(CHAPTER_READERS)}, received ${id}`);
  }
  const chapters = CHAPTER_READERS[id]()
    .map(({ paragraphs, ...chapter }) => ({
      ...chapter,
      text: paragraphs.filter(Boolean).join('\n'),
    }))
    .filter((chapter) => chapter.text !== '');
  return { id, chapters };
}
