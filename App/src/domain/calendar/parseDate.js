import moment from 'moment';
import { createParser } from './createParser';
import { createDate, getDaysInMonth, MAX_YEAR, MIN_YEAR } from './dateArithmetic';

const MONTH_NAMES = moment.months().map((name) => name.toLowerCase());
const MIN_MONTH_NAME_LENGTH = 3;
const DATE_CHARACTERS = /^[a-z\d][a-z\d ./,年月日号號-]*$/;

function isYearToken(token) {
  return /^\d{3,}$/.test(token);
}

function isYearInRange(year) {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function validateDate(year, month, day) {
  if (!isYearInRange(year)) return { errorCode: 'yearOutOfRange' };
  if (month < 1 || month > 12) return { errorCode: 'invalidMonth' };
  const dayCount = getDaysInMonth(year, month);
  if (day < 1 || day > dayCount) return { errorCode: 'invalidDay', dayCount };
  return { value: createDate(year, month, day) };
}

function splitTokens(text) {
  const compactMatch = /^(\d{4})(\d{2})(\d{2})$/.exec(text);
  if (compactMatch) return compactMatch.slice(1);
  return text.replace(/(\d)(st|nd|rd|th)\b/, '$1').match(/\d+|[a-z]+/g);
}

function parseNamedMonthDate(monthName, numberTokens) {
  const month = MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
  if (month === 0 || monthName.length < MIN_MONTH_NAME_LENGTH) return { errorCode: 'unrecognized' };
  if (numberTokens.length < 2) return { errorCode: 'incomplete' };
  const yearIndex = numberTokens.findIndex(isYearToken);
  if (yearIndex < 0) return { errorCode: 'shortYear' };
  return validateDate(Number(numberTokens[yearIndex]), month, Number(numberTokens[1 - yearIndex]));
}

function parseNumericDate(tokens) {
  const [first, second, third] = tokens.map(Number);
  if (tokens.length < 3) {
    const hasYearOutOfRange = tokens[0].length === 4 && !isYearInRange(first);
    return { errorCode: hasYearOutOfRange ? 'yearOutOfRange' : 'incomplete' };
  }
  if (isYearToken(tokens[0])) return validateDate(first, second, third);
  if (!isYearToken(tokens[2])) return { errorCode: 'shortYear' };

  const dayFirst = validateDate(third, second, first);
  const monthFirst = validateDate(third, first, second);
  if (dayFirst.value && monthFirst.value && first !== second) return { errorCode: 'ambiguous' };
  return second > 12 ? monthFirst : dayFirst;
}

/**
 * Parses a typed date to 'YYYY-MM-DD'. Error codes: empty, unrecognized, incomplete, shortYear,
 * ambiguous, yearOutOfRange, invalidMonth and invalidDay (with the month's `dayCount`).
 */
export const parseDate = createParser((text) => {
  if (!DATE_CHARACTERS.test(text)) return { errorCode: 'unrecognized' };
  const tokens = splitTokens(text);
  const wordTokens = tokens.filter((token) => /[a-z]/.test(token));
  const numberTokens = tokens.filter((token) => /\d/.test(token));
  if (tokens.length > 3 || wordTokens.length > 1) return { errorCode: 'unrecognized' };
  return wordTokens.length === 1
    ? parseNamedMonthDate(wordTokens[0], numberTokens)
    : parseNumericDate(numberTokens);
});
