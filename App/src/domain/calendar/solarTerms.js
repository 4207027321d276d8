import { getYearOfInstant, MS_PER_MINUTE } from './dateArithmetic';
import {
  decodeSolarTerm,
  FIRST_TABLE_YEAR,
  LAST_TABLE_YEAR,
  TERMS_PER_YEAR,
} from './solarTermEncoding';

/** In the order of the Gregorian year. Even indices are the 节 terms, which start a month. */
// prettier-ignore
export const SOLAR_TERM_NAMES = [
  '小寒', '大寒', '立春', '雨水', '惊蛰', '春分', '清明', '谷雨', '立夏', '小满', '芒种', '夏至',
  '小暑', '大暑', '立秋', '处暑', '白露', '秋分', '寒露', '霜降', '立冬', '小雪', '大雪', '冬至',
];

const LAST_CERTAIN_YEAR = 2100;
const MIN_UNCERTAINTY_MINUTES = 2;
const MAX_UNCERTAINTY_MINUTES = 60;

let packedTable;

/** Returns the instant, in epoch milliseconds, of term `termIndex` (0 is 小寒) of Gregorian `year`. */
export function getSolarTermInstant(year, termIndex) {
  if (!(year >= FIRST_TABLE_YEAR && year <= LAST_TABLE_YEAR)) {
    throw new RangeError(
      `year must be in [${FIRST_TABLE_YEAR}, ${LAST_TABLE_YEAR}], received ${year}`,
    );
  }
  if (!(termIndex >= 0 && termIndex < TERMS_PER_YEAR)) {
    throw new RangeError(`termIndex must be in [0, ${TERMS_PER_YEAR - 1}], received ${termIndex}`);
  }
  packedTable ??= require('../../../generated/solar-terms.json').packedTable;
  return decodeSolarTerm(packedTable, (year - FIRST_TABLE_YEAR) * TERMS_PER_YEAR + termIndex);
}

/** Returns `{ year, termIndex }` of the last solar term that starts at or before `instant`. */
export function findSolarTerm(instant) {
  const year = getYearOfInstant(instant);
  let lowIndex = -1;
  let highIndex = TERMS_PER_YEAR - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (getSolarTermInstant(year, middleIndex) <= instant) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex < 0
    ? { year: year - 1, termIndex: TERMS_PER_YEAR - 1 }
    : { year, termIndex: lowIndex };
}

/**
 * Returns how far the term instants of `year` may be from the table, in milliseconds. The Earth's
 * future rotation is a prediction: 0 up to 2100, then rising linearly to one hour in 3002.
 */
export function getSolarTermUncertaintyMs(year) {
  if (year <= LAST_CERTAIN_YEAR) return 0;
  const fraction = (year - LAST_CERTAIN_YEAR) / (LAST_TABLE_YEAR - LAST_CERTAIN_YEAR);
  const rangeMinutes = MAX_UNCERTAINTY_MINUTES - MIN_UNCERTAINTY_MINUTES;
  return Math.ceil(MIN_UNCERTAINTY_MINUTES + fraction * rangeMinutes) * MS_PER_MINUTE;
}
