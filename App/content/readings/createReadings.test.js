import { abridgeToLead, createReadings } from './createReadings.js';

const SUMMARY = { en: 'Summary', zh: '提要' };
const DEFINITIONS = [
  { id: 'example', chapterNumber: 71, summary: SUMMARY, extractPassage: (text) => text },
];

test('keeps a short passage whole', () => {
  expect(abridgeToLead('甲甲，乙乙。')).toEqual({ text: '甲甲，乙乙。', expansions: [] });
});

test('abridges a long passage at the end of a sentence', () => {
  const remainder = `乙乙，${'丙'.repeat(50)}。`;

  expect(abridgeToLead(`甲甲。${remainder}`)).toEqual({
    text: '甲甲。[…]',
    expansions: [{ token: '[…]', detail: remainder }],
  });
});

test('abridges one long sentence at the end of a clause', () => {
  expect(abridgeToLead(`甲甲，${'乙'.repeat(50)}。`).text).toBe('甲甲，[…]');
});

test('stores a passage in both scripts', () => {
  const edition = { chapters: [{ number: 71, text: '測試文字。' }] };

  expect(createReadings(DEFINITIONS, edition).example.passage).toMatchObject({
    original: { text: '測試文字。' },
    simplified: { text: '测试文字。' },
  });
});

test('keeps the summary when there is no edition', () => {
  expect(createReadings(DEFINITIONS, null)).toEqual({
    example: { chapterNumber: 71, summary: SUMMARY, passage: null },
  });
});
