import {
  getDeviceUtcOffsetMinutes,
  getSolarTermInstant,
  MS_PER_DAY,
  SOLAR_TERM_NAMES,
  toLocalDateTime,
} from '../calendar';

export const MOVEMENT_START_RULES = ['termOffset', 'equalDivision'];

/** The 24 solar terms in the order of a yunqi year: 大寒 first, the next 小寒 last. */
export const YEAR_TERM_NAMES = [...SOLAR_TERM_NAMES.slice(1), SOLAR_TERM_NAMES[0]];

export const QI_START_TERMS = ['大寒', '春分', '小满', '大暑', '秋分', '小雪'];

export const MOVEMENT_START_OFFSETS = [
  { termName: '大寒', dayCount: 0 },
  { termName: '春分', dayCount: 13 },
  { termName: '芒种', dayCount: 10 },
  { termName: '处暑', dayCount: 7 },
  { termName: '立冬', dayCount: 4 },
];

const EQUAL_MOVEMENT_DURATION_MS = Math.round(73.05 * MS_PER_DAY);

/** Returns the instant of `termName` within the yunqi year that starts in Gregorian `year`. */
export function getTermInstant(year, termName) {
  const termIndex = SOLAR_TERM_NAMES.indexOf(termName);
  return getSolarTermInstant(termIndex === 0 ? year + 1 : year, termIndex);
}

export function getYearStartInstant(year) {
  return getTermInstant(year, '大寒');
}

/**
 * Returns `instant` with its local `date` and `dateTime`. An undefined `utcOffsetMinutes` means
 * the device's offset in force at `instant`.
 */
export function createLocalTime(instant, utcOffsetMinutes = getDeviceUtcOffsetMinutes(instant)) {
  const dateTime = toLocalDateTime(instant, utcOffsetMinutes);
  return { instant, utcOffsetMinutes, dateTime, date: dateTime.slice(0, 10) };
}

/** Returns consecutive periods; each ends where the next starts, and the last at `endTime`. */
export function createPeriods(startInstants, endTime, utcOffsetMinutes) {
  const startTimes = startInstants.map((instant) => createLocalTime(instant, utcOffsetMinutes));
  return startTimes.map((startTime, index) => ({
    start: startTime.date,
    startTime,
    endTime: startTimes[index + 1] ?? endTime,
  }));
}

export function getQiStartInstants(year) {
  return QI_START_TERMS.map((termName) => getTermInstant(year, termName));
}

export function getMovementStartInstants(year, rule) {
  return MOVEMENT_START_OFFSETS.map(({ termName, dayCount }, index) =>
    rule === 'termOffset'
      ? getTermInstant(year, termName) + dayCount * MS_PER_DAY
      : getYearStartInstant(year) + index * EQUAL_MOVEMENT_DURATION_MS,
  );
}
