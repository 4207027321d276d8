import { createParser } from './createParser';

export const MAX_LONGITUDE = 180;

const LATITUDE_PATTERN = /^(n|s|north|south) ?\d|[\d°'" ](n|s|north|south)$|[纬緯]/;
const HEMISPHERE_PATTERN = /east|west|[东東西][经經]?|[ew]/;
const NUMBER = '(\\d+(?:\\.\\d*)?|\\.\\d+)';
const ANGLE_PATTERN = new RegExp(
  `^([+-])? ?${NUMBER}(?: ?°|(?: ?[°:] ?| )${NUMBER}(?: ?['分]|(?: ?['分:] ?| )${NUMBER} ?["秒]?)?)?$`,
);

function normalizeAngle(text) {
  return text
    .replace(/^(longitude|long?|lng|经度|經度)[.:]? ?:? ?/, '')
    .replace(/deg(rees?)?|度/, '°')
    .replace(/(\d),(\d)/, '$1.$2')
    .replace(/(\d) ?\. ?(\d)/, '$1.$2');
}

/**
 * Parses a typed longitude to degrees east. Error codes: empty, unrecognized, latitude,
 * multipleValues, conflictingSign, invalidMinute and outOfRange.
 */
export const parseLongitude = createParser((typedText) => {
  const text = normalizeAngle(typedText);
  if (LATITUDE_PATTERN.test(text)) return { errorCode: 'latitude' };
  // Only the last of degrees, minutes and seconds can have decimals: '39.9 16.4' is a coordinate pair.
  if (/\.\d*\D+\d|\d, [+-]?\d/.test(text)) return { errorCode: 'multipleValues' };

  const hemisphere = HEMISPHERE_PATTERN.exec(text)?.[0];
  const angleText = text.replace(HEMISPHERE_PATTERN, '#').replace(/^# ?| ?#$/, '');
  const match = ANGLE_PATTERN.exec(angleText);
  if (!match) return { errorCode: 'unrecognized' };

  const [, sign, degrees, minutes = 0, seconds = 0] = match;
  const isWest = hemisphere === undefined ? sign === '-' : /^[w西]/.test(hemisphere);
  if (sign !== undefined && isWest !== (sign === '-')) return { errorCode: 'conflictingSign' };
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return { errorCode: 'invalidMinute' };
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (magnitude > MAX_LONGITUDE) return { errorCode: 'outOfRange' };
  return { value: isWest ? 0 - magnitude : magnitude };
});
