import { createParser } from './createParser';

const MIN_UTC_OFFSET_MINUTES = -12 * 60;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const ZONE_STEP_MINUTES = 15;

const OFFSET_PATTERN =
  /^([+-])? ?(\d{1,2})(?:( ?[:h] ?| )?(\d{2})|[.,](\d+))? ?(?:h|hrs?|hours?|小时|小時)?$/;

/** Removes the words around the number, and rewrites a zone such as 东8区 as '+8'. */
function extractOffsetText(text) {
  return text
    .replace(/^\((.+)\)$/, '$1')
    .replace(/^(北京时间|北京時間)$/, '+8')
    .replace(/^(utc|gmt|z) ?| ?(utc|gmt)$/, '')
    .replace(/^[东東±]/, '+')
    .replace(/^西/, '-')
    .replace(/(\d) ?[时時]?[区區]$/, '$1');
}

/**
 * Parses a typed UTC offset to minutes east.
 * Error codes: empty, unrecognized, ambiguousFraction, invalidMinute and outOfRange.
 */
export const parseUtcOffset = createParser((text) => {
  const offsetText = extractOffsetText(text);
  if (offsetText === '') return { value: 0 };
  const match = OFFSET_PATTERN.exec(offsetText);
  if (!match) return { errorCode: 'unrecognized' };

  const [, sign, hours, separator, minutes = 0, decimals = 0] = match;
  const fractionMinutes = Number(`0.${decimals}`) * 60;
  if (Number(minutes) > 59) return { errorCode: 'invalidMinute' };
  // Zones fall on quarter hours, so '5.30' is not 5:18, and '116' is not 1:16.
  const unseparatedMinutes = fractionMinutes + (separator ? 0 : Number(minutes));
  if (unseparatedMinutes % ZONE_STEP_MINUTES !== 0) return { errorCode: 'ambiguousFraction' };

  const magnitude = Number(hours) * 60 + Number(minutes) + fractionMinutes;
  const value = sign === '-' ? 0 - magnitude : magnitude;
  if (value < MIN_UTC_OFFSET_MINUTES || value > MAX_UTC_OFFSET_MINUTES) {
    return { errorCode: 'outOfRange' };
  }
  return { value };
});
