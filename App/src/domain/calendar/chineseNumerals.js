const DIGITS = '〇一二三四五六七八九';
const TENS_ABBREVIATIONS = { 廿: '二十', 卅: '三十' };
// 一 is also typed for a hyphen or a minus sign, so a numeral must end at a unit or at the end.
const NUMERAL_PATTERN =
  /(?<!\d)[〇○零一二两兩三四五六七八九十廿卅]+(?=[年月日号號点點时時分秒刻区區度]|$)/g;
const TENS_PATTERN = /^(\d?)十(\d?)$/;

function convertNumeral(numeral) {
  return numeral
    .replace(/[廿卅]/g, (abbreviation) => TENS_ABBREVIATIONS[abbreviation])
    .replace(/[○零]/g, '0')
    .replace(/[两兩]/g, '2')
    .replace(/[^十\d]/g, (character) => DIGITS.indexOf(character))
    .replace(TENS_PATTERN, (_, tens, units) => `${tens || 1}${units || 0}`);
}

/** Rewrites numerals below 100 (二十三) and digit sequences (二〇二五) with ASCII digits. */
export function replaceChineseNumerals(text) {
  return text.replace(NUMERAL_PATTERN, convertNumeral);
}
