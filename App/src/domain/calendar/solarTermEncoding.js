// Shared by the content build and the app, so this file imports nothing.
// A term is stored as its distance in seconds from an evenly spaced mean term: 3 base-90 characters.

export const FIRST_TABLE_YEAR = 1599;
export const LAST_TABLE_YEAR = 3002;
export const TERMS_PER_YEAR = 24;

const MEAN_TERM_SECONDS = 1314872;
const FIRST_MEAN_TERM_SECONDS = Date.UTC(FIRST_TABLE_YEAR, 0, 5) / 1000;
const DIGIT_COUNT = 3;
const RADIX = 90;
const ZERO_CHARACTER_CODE = 35;
const VALUE_COUNT = RADIX ** DIGIT_COUNT;

function getOriginSeconds(tableIndex) {
  return FIRST_MEAN_TERM_SECONDS + tableIndex * MEAN_TERM_SECONDS - VALUE_COUNT / 2;
}

/** Encodes `instant` (epoch milliseconds, rounded to the second) as entry `tableIndex`. */
export function encodeSolarTerm(instant, tableIndex) {
  const value = Math.round(instant / 1000) - getOriginSeconds(tableIndex);
  if (!(value >= 0 && value < VALUE_COUNT)) {
    throw new RangeError(`instant ${instant} is too far from mean term ${tableIndex} to encode`);
  }
  const digits = [Math.floor(value / RADIX ** 2), Math.floor(value / RADIX) % RADIX, value % RADIX];
  return String.fromCharCode(...digits.map((digit) => digit + ZERO_CHARACTER_CODE));
}

/** Returns entry `tableIndex` of `packedTable` in epoch milliseconds. */
export function decodeSolarTerm(packedTable, tableIndex) {
  let value = 0;
  for (let digitIndex = 0; digitIndex < DIGIT_COUNT; digitIndex += 1) {
    const characterCode = packedTable.charCodeAt(tableIndex * DIGIT_COUNT + digitIndex);
    value = value * RADIX + characterCode - ZERO_CHARACTER_CODE;
  }
  return (getOriginSeconds(tableIndex) + value) * 1000;
}
