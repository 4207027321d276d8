import { modulo, MS_PER_DAY } from './dateArithmetic';

export const STEMS = [...'甲乙丙丁戊己庚辛壬癸'];
export const BRANCHES = [...'子丑寅卯辰巳午未申酉戌亥'];

const CYCLE_LENGTH = 60;
const FIRST_CYCLE_YEAR = 4;
const UNIX_EPOCH_JULIAN_DAY_NUMBER = 2440588;
const DAY_CYCLE_OFFSET = 49;

const PILLARS = Array.from(
  { length: CYCLE_LENGTH },
  (_, index) => STEMS[index % STEMS.length] + BRANCHES[index % BRANCHES.length],
);

/** Returns the stem and branch at `cycleIndex` (0 is 甲子), which may be any integer. */
export function getPillar(cycleIndex) {
  return PILLARS[modulo(cycleIndex, CYCLE_LENGTH)];
}

/** Returns the cycle index of the stem-branch year that starts early in Gregorian `year`. */
export function getYearCycleIndex(year) {
  return modulo(year - FIRST_CYCLE_YEAR, CYCLE_LENGTH);
}

/** Returns the cycle index of the month in effect from term `termIndex` of Gregorian `year`. */
export function getMonthCycleIndex(year, termIndex) {
  // 小寒 starts the 丑 month, whose branch index is 1.
  const monthCount = (year - FIRST_CYCLE_YEAR) * 12 + Math.floor(termIndex / 2) + 1;
  return modulo(monthCount, CYCLE_LENGTH);
}

/** Returns the cycle index of the UTC day that contains `instant`. */
export function getDayCycleIndex(instant) {
  const julianDayNumber = Math.floor(instant / MS_PER_DAY) + UNIX_EPOCH_JULIAN_DAY_NUMBER;
  return modulo(julianDayNumber + DAY_CYCLE_OFFSET, CYCLE_LENGTH);
}

/** Returns the cycle index of hour `hourIndex` (0 is 子) of the day at `dayCycleIndex`. */
export function getHourCycleIndex(dayCycleIndex, hourIndex) {
  return modulo(dayCycleIndex * BRANCHES.length + hourIndex, CYCLE_LENGTH);
}
