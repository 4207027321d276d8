import fs from 'node:fs';
import { ACUPOINTS } from '../../content/acupoints/points/index.js';
import { loadEdition, simplifyText } from '../../content/classics/editions/index.js';
import { indexEdition } from '../../content/classics/indexer/indexEdition.js';
import { OVERRIDES } from '../../content/classics/indexer/overrides.js';
import {
  BOOK_IDS_BY_EDITION,
  formatIndex,
  getIndexPath,
} from '../../content/classics/indexFiles.js';
import { getExcerpts, splitPassage } from '../../src/domain/classics';

const EDITION_IDS = Object.keys(BOOK_IDS_BY_EDITION);
const editions = Object.fromEntries(EDITION_IDS.map((id) => [id, loadEdition(id)]));

const removeSpaces = (text) => text.replace(/\s/g, '');

function restoreText({ text, expansions }) {
  return splitPassage(text, expansions)
    .map((segment) => segment.text)
    .join('');
}

function getAllExcerpts(script) {
  return ACUPOINTS.flatMap(({ code }) => getExcerpts(code, { script }));
}

test('every excerpt, with its expansions restored, occurs in the volume that it cites', () => {
  const volumeTexts = {};
  for (const [editionId, { chapters }] of Object.entries(editions)) {
    for (const { volume, text } of chapters) {
      const key = `${BOOK_IDS_BY_EDITION[editionId]} ${volume}`;
      volumeTexts[key] = `${volumeTexts[key] ?? ''}|${removeSpaces(text)}`;
    }
  }

  const unmatchedIds = getAllExcerpts('original')
    .filter((excerpt) => {
      const text = removeSpaces(restoreText(excerpt));
      return text === '' || !volumeTexts[`${excerpt.bookId} ${excerpt.volume}`].includes(text);
    })
    .map(({ id }) => id);

  expect(unmatchedIds).toEqual([]);
});

test('the simplified excerpts are the conversion of the original ones', () => {
  const expectedTexts = getAllExcerpts('original').map(({ text }) => simplifyText(text));

  expect(getAllExcerpts('simplified').map(({ text }) => text)).toEqual(expectedTexts);
});

test('every abridged text still shows the name of its point', () => {
  const excerpts = getAllExcerpts('simplified');

  expect(excerpts.filter(({ text, highlights }) => !text.includes(highlights[0]))).toEqual([]);
});

test('no excerpt contains markup or a placeholder code', () => {
  const markupPattern = /[A-Za-z0-9¶#*<>&/◎【】⿰\uAC00-\uD7AF]|图版|香港/;

  expect(getAllExcerpts('original').filter((e) => markupPattern.test(restoreText(e)))).toEqual([]);
});

test.each(EDITION_IDS)('the committed index of %s is what the indexer produces', (id) => {
  const committedIndex = fs.readFileSync(getIndexPath(id), 'utf8');

  expect(formatIndex(indexEdition(editions[id], OVERRIDES[id]))).toBe(committedIndex);
});

test.each(Object.keys(OVERRIDES))('each override of %s changes the index', (id) => {
  const correctedIndex = formatIndex(indexEdition(editions[id], OVERRIDES[id]));

  const unusedOverrides = OVERRIDES[id].filter((override) => {
    const otherOverrides = OVERRIDES[id].filter((other) => other !== override);
    return formatIndex(indexEdition(editions[id], otherOverrides)) === correctedIndex;
  });

  expect(unusedOverrides).toEqual([]);
});

test('suwen has its 81 chapters in order', () => {
  const numbers = loadEdition('suwen').chapters.flatMap(({ number }) => number ?? []);

  expect(numbers).toEqual(Array.from({ length: 81 }, (_, index) => index + 1));
});
