import { createParser } from './createParser';

/** The hours of the 24-hour clock that each period of the day spans. Night runs past midnight. */
const PERIOD_HOURS = {
  am: { first: 0, last: 11 },
  pm: { first: 12, last: 23 },
  凌晨: { first: 0, last: 6 },
  早晨: { first: 1, last: 11 },
  早上: { first: 1, last: 11 },
  上午: { first: 0, last: 11 },
  中午: { first: 10, last: 14 },
  下午: { first: 12, last: 23 },
  傍晚: { first: 16, last: 20 },
  晚上: { first: 17, last: 4 },
  夜里: { first: 18, last: 5 },
  半夜: { first: 22, last: 4 },
};
const SPOKEN_MINUTES = { 半: '30', '1刻': '15', '3刻': '45' };

const PERIOD_NAMES = Object.keys(PERIOD_HOURS).join('|');
const PERIOD_PATTERN = new RegExp(`^(?:${PERIOD_NAMES})|(?:${PERIOD_NAMES})$`);
const COMPACT_PATTERN = /^(\d{2}|\d(?=\d{2}$))(\d{2})(\d{2})?$/;
const SEPARATED_PATTERN =
  /^(\d{1,2})(?: ?[点h]|(?: ?[:.,点h] ?| )(\d{2})(?: ?分|(?: ?[:.分] ?)(\d{2})秒?)?)?$/;

function replaceEnglishForms(text) {
  return text
    .replace(/^(12 ?)?(noon|midday)$/, '12pm')
    .replace(/^(12 ?)?midnight$/, '12am')
    .replace(/ ?o'? ?clock/, '')
    .replace(/([ap])\.? ?m?\.?$/, '$1m');
}

/** Rewrites 9点半, 9点1刻, 9点5分 and 9点整 with two-digit minutes or none. */
function replaceChineseForms(text) {
  return text
    .replace(/[點时時]/, '点')
    .replace(/[钟鐘整]$/, '')
    .replace(/点 ?(半|[13]刻)$/, (_, fraction) => `点${SPOKEN_MINUTES[fraction]}`)
    .replace(/点 ?(\d) ?分/, (_, digit) => `点0${digit}分`);
}

/** Returns the hour on the 24-hour clock, or undefined if `hour` does not occur in the period. */
function resolveHour(hour, { first, last }) {
  const candidateHours = hour > 12 ? [hour] : [hour % 12, (hour % 12) + 12];
  return candidateHours.find((candidate) =>
    first <= last
      ? candidate >= first && candidate <= last
      : candidate >= first || candidate <= last,
  );
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/**
 * Parses a typed time of day to 'HH:mm:ss'. Error codes: empty, unrecognized, invalidHour,
 * invalidMinute, ambiguousNoon and hourOutsidePeriod.
 */
export const parseTime = createParser((typedText) => {
  const text = replaceEnglishForms(typedText);
  const period = PERIOD_PATTERN.exec(text)?.[0];
  const digits = replaceChineseForms(text.replace(PERIOD_PATTERN, '').trim());
  const match = COMPACT_PATTERN.exec(digits) ?? SEPARATED_PATTERN.exec(digits);
  if (!match) return { errorCode: 'unrecognized' };

  const [typedHour, minute, second] = match.slice(1).map((field) => Number(field ?? 0));
  if (typedHour > 23) return { errorCode: 'invalidHour' };
  if (minute > 59 || second > 59) return { errorCode: 'invalidMinute' };
  // 上午12点 is noon in speech, and midnight on a Chinese 12-hour clock display.
  if (period === '上午' && typedHour === 12) return { errorCode: 'ambiguousNoon' };
  const hour = period ? resolveHour(typedHour, PERIOD_HOURS[period]) : typedHour;
  if (hour === undefined) return { errorCode: 'hourOutsidePeriod' };
  return { value: [hour, minute, second].map(padTwoDigits).join(':') };
});
