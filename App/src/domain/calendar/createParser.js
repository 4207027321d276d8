import { replaceChineseNumerals } from './chineseNumerals';

const MAX_TEXT_LENGTH = 64;

function normalizeText(text) {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[´`]/g, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/。/g, '.')
    .replace(/[′’‘]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Wraps `parseNormalizedText`, which receives non-empty lower-case text with ASCII digits and
 * punctuation and single spaces. Every parser returns `{ value }` or `{ errorCode }`.
 */
export function createParser(parseNormalizedText) {
  return function parseText(text) {
    if (text.trim().length > MAX_TEXT_LENGTH) return { errorCode: 'unrecognized' };
    const normalizedText = replaceChineseNumerals(normalizeText(text));
    return normalizedText === '' ? { errorCode: 'empty' } : parseNormalizedText(normalizedText);
  };
}
