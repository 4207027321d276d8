import { getDayCycleIndex, getHourCycleIndex, getPillar, modulo } from '../calendar';
import { calculateFeiteng, calculateLinggui } from './eightMethods';
import { calculateNajia } from './najia';
import { calculateNazi } from './nazi';
import { HOURS_PER_DAY, MS_PER_BRANCH_HOUR } from './trueSolarTime';

export const METHOD_IDS = ['linggui', 'feiteng', 'najia', 'nazi'];

/** Returns the day and hour pillars of `hourNumber`, and each method's points and derivation. */
export function calculateHour(hourNumber) {
  const hourIndex = modulo(hourNumber, HOURS_PER_DAY);
  // The middle of an hour is always on the date that the hour belongs to, also for 子.
  const dayCycleIndex = getDayCycleIndex(hourNumber * MS_PER_BRANCH_HOUR);
  const dayPillar = getPillar(dayCycleIndex);
  const hourPillar = getPillar(getHourCycleIndex(dayCycleIndex, hourIndex));
  const methods = {
    linggui: calculateLinggui(dayPillar, hourPillar),
    feiteng: calculateFeiteng(hourPillar),
    najia: calculateNajia(dayCycleIndex, hourIndex),
    nazi: calculateNazi(hourIndex),
  };
  return { hourIndex, dayPillar, hourPillar, methods };
}
