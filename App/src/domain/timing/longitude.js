import { modulo } from '../calendar';
import { getLongitudeCorrectionMinutes, MINUTES_PER_DEGREE } from './trueSolarTime';

const MAX_PLAUSIBLE_CORRECTION_MINUTES = 4 * 60;

/** Returns the longitude, in (-180, 180], on which a zone's clock shows mean solar time. */
export function getStandardMeridian(standardUtcOffsetMinutes) {
  return 180 - modulo(180 - standardUtcOffsetMinutes / MINUTES_PER_DEGREE, 360);
}

/** Returns false if the two disagree by over 4 hours, as when east and west are swapped. */
export function isLongitudePlausible(longitude, utcOffsetMinutes) {
  const correctionMinutes = getLongitudeCorrectionMinutes(longitude, utcOffsetMinutes);
  return Math.abs(correctionMinutes) <= MAX_PLAUSIBLE_CORRECTION_MINUTES;
}
