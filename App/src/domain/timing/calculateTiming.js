import {
  findSolarTerm,
  getMonthCycleIndex,
  getPillar,
  getSolarTermInstant,
  getSolarTermUncertaintyMs,
  getYearCycleIndex,
  isSupportedDate,
  MAX_DATE,
  MAX_LONGITUDE,
  MIN_DATE,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  SOLAR_TERM_NAMES,
  toInstant,
  toLocalDateTime,
} from '../calendar';
import { calculateHour } from './calculateHour';
import {
  getEquationOfTimeMinutes,
  getHourNumber,
  getHourStartInstant,
  getHourStartSolarTimeMs,
  getLongitudeCorrectionMinutes,
  HOURS_PER_DAY,
  MS_PER_BRANCH_HOUR,
} from './trueSolarTime';

const START_OF_SPRING_INDEX = SOLAR_TERM_NAMES.indexOf('立春');

function validateInput({ localDateTime, longitude, utcOffsetMinutes }, instant) {
  if (!Number.isFinite(utcOffsetMinutes)) {
    throw new RangeError(`utcOffsetMinutes must be a number, received ${utcOffsetMinutes}`);
  }
  if (Number.isNaN(instant) || !isSupportedDate(localDateTime.slice(0, 10))) {
    throw new RangeError(
      `localDateTime must be YYYY-MM-DDTHH:mm[:ss] on a date in [${MIN_DATE}, ${MAX_DATE}], received ${localDateTime}`,
    );
  }
  if (!Number.isFinite(longitude) || Math.abs(longitude) > MAX_LONGITUDE) {
    throw new RangeError(
      `longitude must be a number in [-${MAX_LONGITUDE}, ${MAX_LONGITUDE}], received ${longitude}`,
    );
  }
}

/** Returns the 节 term whose instant is uncertain enough to be on either side of `instant`. */
function findUncertainTerm(instant) {
  const uncertaintyMs = getSolarTermUncertaintyMs(new Date(instant).getUTCFullYear());
  if (uncertaintyMs === 0) return null;
  const { year, termIndex } = findSolarTerm(instant + uncertaintyMs);
  const isNear = Math.abs(getSolarTermInstant(year, termIndex) - instant) <= uncertaintyMs;
  if (!isNear || termIndex % 2 !== 0) return null;
  return { name: SOLAR_TERM_NAMES[termIndex], uncertaintyMinutes: uncertaintyMs / MS_PER_MINUTE };
}

function getPointCodes(method) {
  return method.points.map((point) => point.code);
}

/**
 * Returns true solar time, the four pillars and the points of the four methods. `linggui`,
 * `feiteng`, `najia` and `nazi` are point codes, open point first; `methods` has their derivations.
 */
export function calculateTiming(input) {
  const { localDateTime, longitude, utcOffsetMinutes } = input;
  const instant = toInstant(localDateTime, utcOffsetMinutes);
  validateInput(input, instant);

  const longitudeCorrectionMinutes = getLongitudeCorrectionMinutes(longitude, utcOffsetMinutes);
  const equationOfTimeMinutes = getEquationOfTimeMinutes(instant);
  const meanSolarOffsetMinutes = utcOffsetMinutes + longitudeCorrectionMinutes;
  const solarOffsetSeconds = Math.round((meanSolarOffsetMinutes + equationOfTimeMinutes) * 60);
  const solarTimeMs = instant + solarOffsetSeconds * 1000;

  const hourNumber = getHourNumber(solarTimeMs);
  const elapsedMs = solarTimeMs - getHourStartSolarTimeMs(hourNumber);
  const { hourIndex, dayPillar, hourPillar, methods } = calculateHour(hourNumber);
  const { year, termIndex } = findSolarTerm(instant);

  return {
    localDateTime,
    longitude,
    utcOffsetMinutes,
    trueSolarTime: toLocalDateTime(solarTimeMs, 0),
    longitudeCorrectionMinutes,
    equationOfTimeMinutes,
    meanSolarOffsetMinutes,
    hourNumber,
    hourIndex,
    countsAsNextDay: hourIndex === 0 && elapsedMs < MS_PER_HOUR,
    isNearHourBoundary: Math.min(elapsedMs, MS_PER_BRANCH_HOUR - elapsedMs) <= MS_PER_MINUTE,
    solarTermIndex: termIndex,
    uncertainTerm: findUncertainTerm(instant),
    yearPillar: getPillar(getYearCycleIndex(termIndex < START_OF_SPRING_INDEX ? year - 1 : year)),
    monthPillar: getPillar(getMonthCycleIndex(year, termIndex)),
    dayPillar,
    hourPillar,
    linggui: getPointCodes(methods.linggui),
    feiteng: getPointCodes(methods.feiteng),
    najia: getPointCodes(methods.najia),
    nazi: getPointCodes(methods.nazi),
    methods,
  };
}

/** Returns `{ pointCode, instant }` of the next point that Linggui, Feiteng and Xu's verse open. */
export function getNextOpenings({ hourNumber, meanSolarOffsetMinutes, methods }) {
  const { linggui, feiteng } = calculateHour(hourNumber + 1).methods;
  const createOpening = ({ pointCode, hourCount = 1 }) => ({
    pointCode,
    instant: getHourStartInstant(hourNumber + hourCount, meanSolarOffsetMinutes),
  });
  return {
    linggui: createOpening({ pointCode: linggui.points[0].code }),
    feiteng: createOpening({ pointCode: feiteng.points[0].code }),
    najia: createOpening(methods.najia.nextOpening),
  };
}

/** Returns the twelve hours of the day of `timing`, each with `startInstant` and `endInstant`. */
export function calculateDaySchedule(timing) {
  return Array.from({ length: HOURS_PER_DAY }, (_, hourIndex) => {
    const hourNumber = timing.hourNumber - timing.hourIndex + hourIndex;
    return {
      ...calculateHour(hourNumber),
      startInstant: getHourStartInstant(hourNumber, timing.meanSolarOffsetMinutes),
      endInstant: getHourStartInstant(hourNumber + 1, timing.meanSolarOffsetMinutes),
    };
  });
}
