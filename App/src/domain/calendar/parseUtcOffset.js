import { createParser } from './createParser';

export const MIN_UTC_OFFSET_MINUTES = -12 * 60;
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const CHINESE_ZONE_NUMBERS = '一 二 三 四 五 六 七 八 九 十 十一 十二'.split(' ');
const CHINESE_ZONE_PATTERN = /^([东西]) ?(.+?) ?区$/;
const OFFSET_PATTERN = /^([+-])? ?(\d{1,2})(?:(?: ?: ?)?(\d{2})|[.,](\d+))? ?(?:h|小时)?$/;

/** Rewrites a zone such as 东八区 as '+8'. */
function replaceChineseZone(text) {
  return text.replace(CHINESE_ZONE_PATTERN, (_, hemisphere, number) => {
    const hours = CHINESE_ZONE_NUMBERS.indexOf(number) + 1 || number;
    return `${hemisphere === '西' ? '-' : '+'}${hours}`;
  });
}

/**
 * Parses a typed UTC offset to minutes east.
 * Error codes: empty, unrecognized, ambiguousFraction, invalidMinute and outOfRange.
 */
export const parseUtcOffset = createParser((text) => {
  const offsetText = replaceChineseZone(text).replace(/^(utc|gmt|z) ?/, '');
  if (offsetText === '') return { value: 0 };
  const match = OFFSET_PATTERN.exec(offsetText);
  if (!match) return { errorCode: 'unrecognized' };

  const [, sign, hours, minutes = 0, decimals = 0] = match;
  const fractionMinutes = Number(`0.${decimals}`) * 60;
  // '5.30' is usually meant as 5:30, but as a decimal it is 5:18. Zones fall on quarter hours.
  if (fractionMinutes % 15 !== 0) return { errorCode: 'ambiguousFraction' };
  if (Number(minutes) > 59) return { errorCode: 'invalidMinute' };
  const magnitude = Number(hours) * 60 + Number(minutes) + fractionMinutes;
  const value = sign === '-' ? 0 - magnitude : magnitude;
  if (value < MIN_UTC_OFFSET_MINUTES || value > MAX_UTC_OFFSET_MINUTES) {
    return { errorCode: 'outOfRange' };
  }
  return { value };
});
