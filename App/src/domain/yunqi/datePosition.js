import { addDays, getDateParts, isSupportedDate, MAX_DATE, MIN_DATE } from '../calendar';
import {
  createLocalTime,
  createPeriods,
  getTermInstant,
  getYearStartInstant,
  YEAR_TERM_NAMES,
} from './periods';

// Two years are shown within 15 days of 1 January or of 大寒.
const FIRST_TWO_YEAR_MONTH_DAY = '12-17';
const TWO_YEAR_DAYS_AFTER_START = 15;

/** Returns the one or two yunqi years to show for `date`, earlier year first. */
export function getDisplayedYears(date, { utcOffsetMinutes } = {}) {
  if (!isSupportedDate(date)) {
    throw new RangeError(`date must be YYYY-MM-DD in [${MIN_DATE}, ${MAX_DATE}], received ${date}`);
  }
  const { year } = getDateParts(date);
  if (date >= `${year}-${FIRST_TWO_YEAR_MONTH_DAY}`) return [year, year + 1];
  const startDate = createLocalTime(getYearStartInstant(year), utcOffsetMinutes).date;
  return date <= addDays(startDate, TWO_YEAR_DAYS_AFTER_START) ? [year - 1, year] : [year];
}

/**
 * Returns whether `period` contains `query`, which is `{ date }` for a chosen date or
 * `{ date, instant }` for today. A chosen date belongs to the period that starts on it.
 */
export function isInPeriod({ startTime, endTime }, query) {
  const key = query.instant === undefined ? 'date' : 'instant';
  return startTime[key] <= query[key] && query[key] < endTime[key];
}

/** Returns the indices of the steps of `result` in effect at `query`; both are -1 outside the year. */
export function getStepIndices(result, query) {
  return {
    qi: result.sixSteps.findIndex((step) => isInPeriod(step, query)),
    movement: result.movementPeriods.findIndex((period) => isInPeriod(period, query)),
  };
}

/** Returns `{ type, index, startTime }` for the year, or else each step, that starts on `date`. */
export function getTransitionsOnDate(result, date) {
  if (result.spanStart === date) return [{ type: 'year', index: 0, startTime: result.startTime }];
  return [
    ...result.sixSteps.map(({ startTime }, index) => ({ type: 'qi', index, startTime })),
    ...result.movementPeriods.map(({ startTime }, index) => ({
      type: 'movement',
      index,
      startTime,
    })),
  ].filter(({ startTime }) => startTime.date === date);
}

/** Returns the 24 solar terms of yunqi year `year`, from 大寒, as periods with a `name`. */
export function getYearTerms(year, { utcOffsetMinutes } = {}) {
  const startInstants = YEAR_TERM_NAMES.map((name) => getTermInstant(year, name));
  const endTime = createLocalTime(getYearStartInstant(year + 1), utcOffsetMinutes);
  return createPeriods(startInstants, endTime, utcOffsetMinutes).map((period, index) => ({
    ...period,
    name: YEAR_TERM_NAMES[index],
  }));
}
