import { loadEdition } from '../../content/classics/editions/index.js';
import { READING_DEFINITIONS } from '../../content/readings/definitions.js';

const { chapters } = loadEdition('suwen');

const passages = READING_DEFINITIONS.map(({ id, chapterNumber, extractPassage }) => ({
  id,
  text: extractPassage(chapters.find(({ number }) => number === chapterNumber).text),
}));

function findIds(idPrefix, pattern) {
  return passages
    .filter(({ id, text }) => id.startsWith(idPrefix) && pattern.test(text))
    .map(({ id }) => id);
}

test('every passage ends with a full sentence', () => {
  expect(findIds('', /[^。…]$/)).toEqual([]);
});

test('no passage runs into another paragraph or into the dialogue', () => {
  expect(findIds('', /\n|帝曰/)).toEqual([]);
});

test('the 36 steps each have a passage of their own', () => {
  const stepTexts = passages.filter(({ id }) => id.startsWith('step.')).map(({ text }) => text);

  expect(new Set(stepTexts).size).toBe(36);
});

test('no step includes the advice for the whole year', () => {
  expect(findIds('step.', /歲宜|化源|運氣/)).toEqual([]);
});

test('each of the 12 half-year passages has exactly one 淫所勝', () => {
  expect(findIds('', /淫所勝/)).toHaveLength(12);
  expect(findIds('', /淫所勝.*淫所勝/)).toEqual([]);
});

test('only the readings of a particular sitian contain a 上臨 clause', () => {
  expect(findIds('movement.', /上臨/)).toEqual([
    'movement.fire.excess.shaoyin',
    'movement.fire.excess.shaoyang',
    'movement.water.excess.taiyang',
    'movement.wood.deficient.yangming',
    'movement.earth.deficient.jueyin',
    'movement.water.deficient.taiyin',
  ]);
});
