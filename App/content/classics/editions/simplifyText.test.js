import fc from 'fast-check';
import { simplifyText, toSearchText } from './simplifyText.js';

test('converts traditional characters and manuscript variants', () => {
  expect(simplifyText('鍼隂㑹㢘宂窌谿')).toBe('针阴会廉穴髎溪');
});

test('keeps the tone 徵', () => {
  expect(simplifyText('太徵')).toBe('太徵');
});

test('keeps 癥, which is not 症', () => {
  expect(simplifyText('癥瘕')).toBe('癥瘕');
});

test('keeps a character whose simplified form is outside the Basic Multilingual Plane', () => {
  expect(simplifyText('齘')).toBe('齘');
});

test('search text has one string index for each code point', () => {
  const unit = fc.integer({ min: 0x3400, max: 0x2a6df }).filter((c) => c < 0xa000 || c >= 0x20000);

  fc.assert(
    fc.property(fc.array(unit), (codePoints) => {
      expect(toSearchText(String.fromCodePoint(...codePoints))).toHaveLength(codePoints.length);
    }),
    { seed: 1 },
  );
});
