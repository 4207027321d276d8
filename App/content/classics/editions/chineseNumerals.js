const DIGITS = '一二三四五六七八九';

function parseDigit(digit) {
  return digit ? DIGITS.indexOf(digit) + 1 : 0;
}

/** Returns the number from 1 to 99 that ends `title`, such as 74 for …第七十四, or null. */
export function parseTrailingNumber(title) {
  const [numeral, tens, units] = title.match(
    /(?:([一二三四五六七八九]?)十)?([一二三四五六七八九]?)$/,
  );
  if (!numeral) return null;
  return (tens === undefined ? 0 : (parseDigit(tens) || 1) * 10) + parseDigit(units);
}
