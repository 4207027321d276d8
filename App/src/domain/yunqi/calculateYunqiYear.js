import { MAX_YEAR, MIN_YEAR } from '../calendar';
import { getGuestMovements, getHostMovements } from './movements';
import {
  createLocalTime,
  createPeriods,
  getMovementStartInstants,
  getQiStartInstants,
  getYearStartInstant,
} from './periods';
import { getGuestQi, getStepRelation, GUEST_QI_ROLES, HOST_QI, SITIAN_STEP_INDEX } from './qi';
import { getYearPattern } from './yearPattern';

// The first and last supported dates each show the neighbouring year as well.
const FIRST_YEAR = MIN_YEAR - 1;
const LAST_YEAR = MAX_YEAR + 1;

/**
 * Returns the yunqi year that starts at 大寒 of Gregorian `year`. Dates are local to
 * `utcOffsetMinutes`, or to the device's time zone if that is undefined. A period includes its
 * `startTime` and excludes its `endTime`.
 */
export function calculateYunqiYear(
  year,
  { utcOffsetMinutes, guestMovementOrder = 'suwen', movementStartRule = 'termOffset' } = {},
) {
  if (!Number.isInteger(year) || year < FIRST_YEAR || year > LAST_YEAR) {
    throw new RangeError(
      `year must be an integer in [${FIRST_YEAR}, ${LAST_YEAR}], received ${year}`,
    );
  }

  const pattern = getYearPattern(year);
  const endTime = createLocalTime(getYearStartInstant(year + 1), utcOffsetMinutes);

  const guestQi = getGuestQi(pattern.sitian);
  const sixSteps = createPeriods(getQiStartInstants(year), endTime, utcOffsetMinutes).map(
    (period, index) => ({
      ...period,
      qi: guestQi[index],
      hostQi: HOST_QI[index],
      role: GUEST_QI_ROLES[index],
      relation: getStepRelation(guestQi[index], HOST_QI[index]),
    }),
  );
  const { startTime } = sixSteps[0];
  const midyearTime = sixSteps[SITIAN_STEP_INDEX].endTime;

  return {
    ...pattern,
    startTime,
    endTime,
    spanStart: startTime.date,
    spanEnd: endTime.date,
    sitianPeriod: { startTime, endTime: midyearTime },
    zaiquanPeriod: { startTime: midyearTime, endTime },
    sixSteps,
    hostSteps: getHostMovements(pattern.annualMovement),
    guestSteps: getGuestMovements(pattern.annualMovement, guestMovementOrder),
    movementPeriods: createPeriods(
      getMovementStartInstants(year, movementStartRule),
      endTime,
      utcOffsetMinutes,
    ),
  };
}
