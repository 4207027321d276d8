// Dates are 'YYYY-MM-DD', local times are 'YYYY-MM-DDTHH:mm:ss' and instants are epoch milliseconds.
// The calendar is Gregorian throughout, and nothing here depends on the process time zone.

export const MIN_YEAR = 1600;
export const MAX_YEAR = 3000;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[1-3]\d)$/;

/** Returns the remainder in [0, divisor), also for a negative `dividend`. */
export function modulo(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Returns the instant of `localDateTime`, whose seconds are optional. A date means its midnight. */
export function toInstant(localDateTime, utcOffsetMinutes) {
  const isoText = localDateTime.includes('T') ? localDateTime : `${localDateTime}T00:00`;
  return Date.parse(`${isoText}Z`) - utcOffsetMinutes * MS_PER_MINUTE;
}

export function toLocalDateTime(instant, utcOffsetMinutes) {
  return new Date(instant + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
}

function toLocalDate(instant, utcOffsetMinutes) {
  return toLocalDateTime(instant, utcOffsetMinutes).slice(0, 10);
}

export function getYearOfInstant(instant) {
  return new Date(instant).getUTCFullYear();
}

/** `month` runs from 1 to 12. */
export function createDate(year, month, day) {
  return toLocalDate(Date.UTC(year, month - 1, day), 0);
}

export function getDateParts(date) {
  const [year, month, day] = date.slice(0, 10).split('-').map(Number);
  return { year, month, day };
}

export function getDaysInMonth(year, month) {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return new Date(toInstant(date, 0)).getUTCDay();
}

export function addDays(date, dayCount) {
  return toLocalDate(toInstant(date, 0) + dayCount * MS_PER_DAY, 0);
}

/** Returns `endDate` minus `startDate`, in days. */
export function getDaysBetween(startDate, endDate) {
  return (toInstant(endDate, 0) - toInstant(startDate, 0)) / MS_PER_DAY;
}

export function isDateInRange(date) {
  return date >= MIN_DATE && date <= MAX_DATE;
}

/** Returns whether `date` has the form 'YYYY-MM-DD', exists in the calendar and is in range. */
export function isSupportedDate(date) {
  if (!DATE_PATTERN.test(date) || !isDateInRange(date)) return false;
  const day = Number(date.slice(8));
  return day <= getDaysInMonth(Number(date.slice(0, 4)), Number(date.slice(5, 7)));
}
