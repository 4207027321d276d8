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
  ['状如中恶', []],
  ['如结胸状', []],
  ['喘如水鸡声', ['panting', 'rattlingInTheThroat']],
  ['肠鸣状如鼓', ['rumblingIntestines']],
  ['假如疟疾', ['malarialFever']],
])('similes: %s is tagged %j', (clause, expectedIds) => {
  expect(tagIndications(clause)).toEqual(expectedIds);
});

test.each([
  ['唇吻瞤动', 'twitchingEyelid'],
  ['唇吻强', 'swollenLips'],
  ['腰痛不可顾', 'stiffNeck'],
  ['不欲动摇', 'tremor'],
  ['小便自利', 'diarrhoea'],
  ['小便赤涩', 'dryOrLightShyEyes'],
  ['足底发热', 'fever'],
  ['如有息肉', 'nasalPolyps'],
  ['肠癖', 'abdominalMasses'],
])('%s is not tagged %s', (phrase, unexpectedId) => {
  expect(tagIndications(`某处${phrase}`)).not.toContain(unexpectedId);
});

test.each([
  ['头疼', ['headache']],
  ['胸胁痛', ['chestPain', 'ribSidePain']],
  ['小腹痛', ['lowerAbdominalPain']],
  ['烦心头痛', ['vexation', 'headache']],
  ['脚背痛', ['footPain']],
  ['干呕', ['retching']],
  ['喉痹', ['throatObstruction']],
  ['头强', ['stiffNeck']],
  ['四支痛', ['limbPain']],
])('compounds: %s is tagged %j', (clause, expectedIds) => {
  expect(tagIndications(clause)).toEqual(expectedIds);
});
