import moment from 'moment';
import { createParser } from './createParser';
import { createDate, getDaysInMonth, MAX_YEAR, MIN_YEAR } from './dateArithmetic';

const MONTH_NAMES = moment.months().map((name) => name.toLowerCase());
const MIN_MONTH_NAME_LENGTH = 3;
const DATE_CHARACTERS = /^[a-z\d][a-z\d ./\\,、·_年月日号號-]*$/;
const UNIT_DATE_PATTERN = /^(\d+ ?[年月日号號][ ,]*)+(\d+)?$/;
const LUNAR_PATTERN = /[农農阴陰旧舊][历曆]|[正冬腊臘]月|[闰閏初]|lunar/;
const WEEKDAY_PATTERN =
  /^(sun|mon|tues?|wed(nes)?|thur?s?|fri|sat(ur)?)(day)?\b[.,]? ?| ?(星期|周|週)[1-6日天]$/;

function isYearToken(token) {
  return /^\d{3,}$/.test(token);
}

function isYearInRange(year) {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function createDateResult(year, month, day) {
  if (!isYearInRange(year)) return { errorCode: 'yearOutOfRange' };
  if (month < 1 || month > 12) return { errorCode: 'invalidMonth' };
  const dayCount = getDaysInMonth(year, month);
  if (day < 1 || day > dayCount) return { errorCode: 'invalidDay', dayCount };
  return { value: createDate(year, month, day) };
}

function splitTokens(text) {
  const compactMatch = /^(\d{4})(\d{2})(\d{2})$/.exec(text);
  if (compactMatch) return compactMatch.slice(1);
  return text.replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1').match(/\d+|[a-z]+/g);
}

/** Reads each number by its unit, in any order. The last number may lack its unit. */
function parseUnitDate(text) {
  const numberCount = text.match(/\d+/g).length;
  if (numberCount < 3) return { errorCode: 'incomplete' };
  const lastNumber = /\d+$/.exec(text)?.[0];
  const [year, month, day] = [/(\d+) ?年/, /(\d+) ?月/, /(\d+) ?[日号號]/].map(
    (pattern) => pattern.exec(text)?.[1] ?? lastNumber,
  );
  const unitCount = new Set(text.replace(/[号號]/g, '日').match(/[年月日]/g)).size;
  if (numberCount > 3 || unitCount < (lastNumber ? 2 : 3)) return { errorCode: 'unrecognized' };
  if (!isYearToken(year)) return { errorCode: 'shortYear' };
  return createDateResult(Number(year), Number(month), Number(day));
}

function parseNamedMonthDate(monthName, numberTokens) {
  const month = MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
  if (month === 0 || monthName.length < MIN_MONTH_NAME_LENGTH) return { errorCode: 'unrecognized' };
  if (numberTokens.length < 2) return { errorCode: 'incomplete' };
  const yearIndex = numberTokens.findIndex(isYearToken);
  if (yearIndex < 0) return { errorCode: 'shortYear' };
  return createDateResult(
    Number(numberTokens[yearIndex]),
    month,
    Number(numberTokens[1 - yearIndex]),
  );
}

function parseNumericDate(tokens) {
  const [first, second, third] = tokens.map(Number);
  if (tokens.length < 3) {
    const hasYearOutOfRange = tokens[0].length === 4 && !isYearInRange(first);
    return { errorCode: hasYearOutOfRange ? 'yearOutOfRange' : 'incomplete' };
  }
  if (isYearToken(tokens[0])) return createDateResult(first, second, third);
  if (!isYearToken(tokens[2])) return { errorCode: 'shortYear' };

  const dayFirst = createDateResult(third, second, first);
  const monthFirst = createDateResult(third, first, second);
  if (dayFirst.value && monthFirst.value && first !== second) return { errorCode: 'ambiguous' };
  return second > 12 ? monthFirst : dayFirst;
}

/**
 * Parses a typed date to 'YYYY-MM-DD'. Error codes: empty, unrecognized, incomplete, shortYear,
 * ambiguous, lunar, yearOutOfRange, invalidMonth and invalidDay (with the month's `dayCount`).
 */
export const parseDate = createParser((typedText) => {
  if (LUNAR_PATTERN.test(typedText)) return { errorCode: 'lunar' };
  const text = typedText.replace(WEEKDAY_PATTERN, '').replace(/^(公元|公历|阳历) ?/, '');
  if (UNIT_DATE_PATTERN.test(text)) return parseUnitDate(text);
  if (!DATE_CHARACTERS.test(text)) return { errorCode: 'unrecognized' };
  const tokens = splitTokens(text);
  const wordTokens = tokens.filter((token) => /[a-z]/.test(token));
  const numberTokens = tokens.filter((token) => /\d/.test(token));
  if (tokens.length > 3 || wordTokens.length > 1) return { errorCode: 'unrecognized' };
  return wordTokens.length === 1
    ? parseNamedMonthDate(wordTokens[0], numberTokens)
    : parseNumericDate(numberTokens);
});
