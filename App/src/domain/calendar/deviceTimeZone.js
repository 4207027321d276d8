import moment from 'moment';
import { MS_PER_DAY, toInstant } from './dateArithmetic';

/** Returns the device's UTC offset in force at `time`: a date, a local time or an instant. */
export function getDeviceUtcOffsetMinutes(time) {
  // moment returns -0 for UTC.
  return moment(time).utcOffset() || 0;
}

/** Returns the device's UTC offset in `year` without daylight saving, in either hemisphere. */
export function getDeviceStandardUtcOffsetMinutes(year) {
  return Math.min(
    getDeviceUtcOffsetMinutes(`${year}-01-01`),
    getDeviceUtcOffsetMinutes(`${year}-07-01`),
  );
}

/** Returns the date on the device's calendar at `instant`. */
export function getDeviceDate(instant) {
  return moment(instant).format('YYYY-MM-DD');
}

/**
 * Returns how often the device's clock shows `localDateTime`: 0 if a change of offset skips it,
 * 2 if a change repeats it, and otherwise 1.
 */
export function countDeviceClockOccurrences(localDateTime) {
  const approximateInstant = toInstant(localDateTime, 0);
  const nearbyOffsets = new Set(
    [-MS_PER_DAY, MS_PER_DAY].map((deltaMs) =>
      getDeviceUtcOffsetMinutes(approximateInstant + deltaMs),
    ),
  );
  return [...nearbyOffsets].filter(
    (offset) => getDeviceUtcOffsetMinutes(toInstant(localDateTime, offset)) === offset,
  ).length;
}
