import moment from 'moment';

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
