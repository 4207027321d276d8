import { modulo, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../calendar';

export const MINUTES_PER_DEGREE = 4;
export const HOURS_PER_DAY = 12;
export const MS_PER_BRANCH_HOUR = MS_PER_DAY / HOURS_PER_DAY;

const MINUTES_PER_DAY = 1440;
const RADIANS_PER_DEGREE = Math.PI / 180;
const J2000_INSTANT = Date.UTC(2000, 0, 1, 12);
const MS_PER_JULIAN_CENTURY = 36525 * MS_PER_DAY;

/** Returns apparent minus mean solar time, by NOAA's form of the formula in Meeus, chapter 28. */
export function getEquationOfTimeMinutes(instant) {
  const centuries = (instant - J2000_INSTANT) / MS_PER_JULIAN_CENTURY;
  const meanLongitude =
    (280.46646 + centuries * (36000.76983 + centuries * 0.0003032)) * RADIANS_PER_DEGREE;
  const meanAnomaly =
    (357.52911 + centuries * (35999.05029 - centuries * 0.0001537)) * RADIANS_PER_DEGREE;
  const eccentricity = 0.016708634 - centuries * (0.000042037 + centuries * 0.0000001267);
  const meanObliquityArcseconds =
    84381.448 - centuries * (46.815 + centuries * (0.00059 - centuries * 0.001813));
  const lunarNode = (125.04 - centuries * 1934.136) * RADIANS_PER_DEGREE;
  const obliquity =
    (meanObliquityArcseconds / 3600 + 0.00256 * Math.cos(lunarNode)) * RADIANS_PER_DEGREE;
  const y = Math.tan(obliquity / 2) ** 2;

  const radians =
    y * Math.sin(2 * meanLongitude) -
    2 * eccentricity * Math.sin(meanAnomaly) +
    4 * eccentricity * y * Math.sin(meanAnomaly) * Math.cos(2 * meanLongitude) -
    0.5 * y ** 2 * Math.sin(4 * meanLongitude) -
    1.25 * eccentricity ** 2 * Math.sin(2 * meanAnomaly);
  return (radians / RADIANS_PER_DEGREE) * MINUTES_PER_DEGREE;
}

/**
 * Returns local mean solar time minus clock time. It is wrapped into ±12 hours, so that a zone on
 * the far side of the 180th meridian (Apia, Kiritimati) keeps its civil date.
 */
export function getLongitudeCorrectionMinutes(longitude, utcOffsetMinutes) {
  const minutes = MINUTES_PER_DEGREE * longitude - utcOffsetMinutes;
  return modulo(minutes + MINUTES_PER_DAY / 2, MINUTES_PER_DAY) - MINUTES_PER_DAY / 2;
}

/** Returns the number of two-hour periods from the 子 hour of 1970-01-01 to `solarTimeMs`. */
export function getHourNumber(solarTimeMs) {
  return Math.floor((solarTimeMs + MS_PER_HOUR) / MS_PER_BRANCH_HOUR);
}

/** Returns the true solar time, in milliseconds since 1970, at which `hourNumber` starts. */
export function getHourStartSolarTimeMs(hourNumber) {
  return hourNumber * MS_PER_BRANCH_HOUR - MS_PER_HOUR;
}

/** Returns the instant at which `hourNumber` starts where mean solar time is UTC plus the offset. */
export function getHourStartInstant(hourNumber, meanSolarOffsetMinutes) {
  const meanInstant = getHourStartSolarTimeMs(hourNumber) - meanSolarOffsetMinutes * MS_PER_MINUTE;
  // The equation of time is under 17 minutes and changes by 0.4 s at most in that time.
  return Math.round(meanInstant - getEquationOfTimeMinutes(meanInstant) * MS_PER_MINUTE);
}
