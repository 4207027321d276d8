import { selectOmissions } from './abridgePassage.js';
import { cutPassage } from './cutPassage.js';

const NAME = { start: 0, end: 2 };
const repeatPhrase = (count) => '甲乙丙丁，'.repeat(count);

describe('selectOmissions', () => {
  test('omits nothing from a short passage', () => {
    expect(selectOmissions(`内关：${repeatPhrase(5)}`, NAME, null)).toEqual([]);
  });

  test('omits the text between the name and the indications, and after them', () => {
    const text = `内关：${repeatPhrase(10)}主某病。${repeatPhrase(4)}`;

    expect(selectOmissions(text, NAME, { start: 53, end: 57 })).toEqual([
      [3, 53],
      [57, 77],
    ]);
  });

  test('cuts a long clause after a mark', () => {
    const text = `内关：${repeatPhrase(40)}`;

    const [[start, end]] = selectOmissions(text, NAME, null);

    expect([text[start - 1], end]).toEqual(['，', text.length]);
  });
});

describe('cutPassage', () => {
  test('joins paragraphs, with a space only where no mark separates them', () => {
    const { text } = cutPassage(Array.from('前甲。\n乙\n丙后'), { start: 1, end: 7 });

    expect(text).toBe('甲。乙\u3000丙');
  });

  test('converts code point offsets of the chapter to string indices of the passage', () => {
    const { text, convertRange } = cutPassage(Array.from('前𩕄。\n内关'), { start: 1, end: 6 });

    const { start, end } = convertRange({ start: 4, end: 6 });

    expect(text.slice(start, end)).toBe('内关');
  });
});
