import { createParser } from './createParser';

export const MAX_LONGITUDE = 180;

const LATITUDE_PATTERN = /^[ns] ?\d|[\d°'" ](n|s|north|south)$|[北南][纬緯]/;
const HEMISPHERE_PATTERN = /east|west|[东東西][经經]?|[ew]/;
const NUMBER = '(\\d+(?:\\.\\d*)?|\\.\\d+)';
const ANGLE_PATTERN = new RegExp(
  `^([+-])? ?${NUMBER}(?: ?[°度]|(?: ?[°度:] ?| )${NUMBER}(?: ?['分]|(?: ?['分:] ?| )${NUMBER} ?["秒]?)?)?$`,
);

/**
 * Parses a typed longitude to degrees east.
 * Error codes: empty, unrecognized, latitude, conflictingSign, invalidMinute and outOfRange.
 */
export const parseLongitude = createParser((text) => {
  if (LATITUDE_PATTERN.test(text)) return { errorCode: 'latitude' };
  const hemisphere = HEMISPHERE_PATTERN.exec(text)?.[0];
  const angleText = text.replace(HEMISPHERE_PATTERN, '#').replace(/^# ?| ?#$/, '');
  const match = ANGLE_PATTERN.exec(angleText.replace(',', '.'));
  if (!match) return { errorCode: 'unrecognized' };

  const [, sign, degrees, minutes = 0, seconds = 0] = match;
  const isWest = hemisphere === undefined ? sign === '-' : /^[w西]/.test(hemisphere);
  if (sign !== undefined && isWest !== (sign === '-')) return { errorCode: 'conflictingSign' };
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return { errorCode: 'invalidMinute' };
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (magnitude > MAX_LONGITUDE) return { errorCode: 'outOfRange' };
  return { value: isWest ? 0 - magnitude : magnitude };
});
