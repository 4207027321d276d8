import moment from 'moment';

const MINUS_SIGN = '−';

// Chinese dates are numeric, so moment needs no locale besides its built-in English.
const DATE_PATTERNS = {
  en: {
    full: 'D MMM YYYY',
    short: 'D MMM YYYY',
    monthDay: 'D MMM',
    yearMonth: 'MMMM YYYY',
    month: 'MMM',
  },
  zh: {
    full: 'YYYY年M月D日',
    short: 'YYYY-MM-DD',
    monthDay: 'M月D日',
    yearMonth: 'YYYY年M月',
    month: 'M月',
  },
};

/** Formats a date or a local time. `style` is 'full', 'short', 'monthDay', 'yearMonth' or 'month'. */
export function formatDate(date, language, style = 'full') {
  return moment.utc(date).format(DATE_PATTERNS[language][style]);
}

function roundToMinute(localDateTime) {
  return moment.utc(localDateTime).add(30, 'seconds').startOf('minute');
}

/** Returns 'HH:mm' rounded to the minute, or the exact 'HH:mm:ss' if `hasSeconds`. */
export function formatTime(localDateTime, { hasSeconds = false } = {}) {
  return hasSeconds
    ? moment.utc(localDateTime).format('HH:mm:ss')
    : roundToMinute(localDateTime).format('HH:mm');
}

/** Formats the date and the time, rounded to the minute together so that they agree at midnight. */
export function formatDateTime(localDateTime, language, style = 'full') {
  return roundToMinute(localDateTime).format(`${DATE_PATTERNS[language][style]} HH:mm`);
}

/** Returns, for example, 'UTC+8', 'UTC+5:45' or 'UTC−3:30'. */
export function formatUtcOffset(utcOffsetMinutes) {
  const sign = utcOffsetMinutes < 0 ? MINUS_SIGN : '+';
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  return `UTC${sign}${hours}${minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`}`;
}

/** Returns, for example, '116.4° E' or '东经116.4°', to two decimals at most. */
export function formatLongitude(longitude, language) {
  const degrees = Number(Math.abs(longitude).toFixed(2));
  if (language === 'zh') return `${longitude < 0 ? '西经' : '东经'}${degrees}°`;
  return `${degrees}° ${longitude < 0 ? 'W' : 'E'}`;
}

/** Returns `value` rounded to an integer, with its sign: '+2', '−14' or '0'. */
export function formatSignedInteger(value) {
  const magnitude = Math.round(Math.abs(value));
  if (magnitude === 0) return '0';
  return `${value < 0 ? MINUS_SIGN : '+'}${magnitude}`;
}
