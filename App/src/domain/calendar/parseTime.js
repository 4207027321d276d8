import { createParser } from './createParser';

const PERIOD_PATTERN = /^(上午|早上|凌晨|中午|下午|晚上) ?| ?([ap])\.? ?m?\.?$/;
const COMPACT_PATTERN = /^(\d{1,2})(\d{2})$/;
const SEPARATED_PATTERN =
  /^(\d{1,2})(?: ?[时点h]|(?: ?[:.h时点] ?| )(\d{2})(?: ?分|(?: ?[:.分] ?)(\d{2})秒?)?)?$/;
const AFTERNOON_PERIODS = ['p', '下午', '晚上'];

/** Returns the hour on the 24-hour clock, or NaN if `hour` does not occur in `period`. */
function resolveHour(hour, period) {
  if (period === undefined) return hour;
  if (period === '中午') return hour <= 2 ? hour + 12 : hour;
  if (period === '晚上' && hour === 12) return 0;
  if (AFTERNOON_PERIODS.includes(period)) return hour < 12 ? hour + 12 : hour;
  if (hour > 12) return NaN;
  return period === '上午' ? hour : hour % 12;
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/**
 * Parses a typed time of day to 'HH:mm:ss'.
 * Error codes: empty, unrecognized, invalidHour and invalidMinute.
 */
export const parseTime = createParser((text) => {
  const [, chinesePeriod, englishPeriod] = PERIOD_PATTERN.exec(text) ?? [];
  const digits = text
    .replace(PERIOD_PATTERN, '')
    .replace(/点半$/, ':30')
    .replace(/([时点])(\d)分$/, (_, unit, digit) => `${unit}0${digit}`);
  const match = COMPACT_PATTERN.exec(digits) ?? SEPARATED_PATTERN.exec(digits);
  if (!match) return { errorCode: 'unrecognized' };

  const hour = resolveHour(Number(match[1]), chinesePeriod ?? englishPeriod);
  const minute = Number(match[2] ?? 0);
  const second = Number(match[3] ?? 0);
  if (!(hour <= 23)) return { errorCode: 'invalidHour' };
  if (minute > 59 || second > 59) return { errorCode: 'invalidMinute' };
  return { value: [hour, minute, second].map(padTwoDigits).join(':') };
});
