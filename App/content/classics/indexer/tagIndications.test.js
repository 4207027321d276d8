import { INDICATIONS } from '../indications/index.js';
import { tagIndications } from './tagIndications.js';

test('the vocabulary has at least 250 indications, with distinct ids and names', () => {
  const countDistinct = (key) => new Set(INDICATIONS.map((item) => item[key])).size;

  expect(INDICATIONS.length).toBeGreaterThanOrEqual(250);
  expect(['id', 'nameEn', 'nameZh'].map(countDistinct)).toEqual(Array(3).fill(INDICATIONS.length));
});

test.each([
  ['汗出', ['sweating']],
  ['汗不出', ['absenceOfSweating']],
  ['不得汗', ['absenceOfSweating']],
  ['头不痛', []],
  ['不渴', []],
  ['不恶寒', []],
  ['不得太息', []],
  ['不嗜卧', ['insomnia']],
])('negation: %s is tagged %j', (clause, expectedIds) => {
  expect(tagIndications(clause)).toEqual(expectedIds);
});

test.each([
  ['头疼', ['headache']],
  ['胸胁痛', ['chestPain', 'ribSidePain']],
  ['小腹痛', ['lowerAbdominalPain']],
  ['烦心头痛', ['vexation', 'headache']],
  ['脚背痛', ['footPain']],
  ['干呕', ['retching']],
  ['喉痹', ['throatObstruction']],
])('compounds: %s is tagged %j', (clause, expectedIds) => {
  expect(tagIndications(clause)).toEqual(expectedIds);
});
