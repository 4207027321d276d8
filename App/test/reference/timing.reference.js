import {
  BRANCHES,
  getPillar,
  getSolarTermInstant,
  SOLAR_TERM_NAMES,
  toInstant,
} from '../../src/domain/calendar';
import { calculateTiming } from '../../src/domain/timing';
import { calculateFeiteng, calculateLinggui } from '../../src/domain/timing/eightMethods';
import {
  calculateNajia,
  getPairedDayOpening,
  getSupplementOpening,
} from '../../src/domain/timing/najia';
import { calculateNazi } from '../../src/domain/timing/nazi';
import { readReference } from './sharedData';

const tables = readReference('timing-tables.json');

const REFERENCE_STEP_NAMES = {
  tripleBurner: 'qiEntersTripleBurner',
  pericardium: 'bloodReturnsToPericardium',
};

function getPointCodes(method) {
  return method.points.map((point) => point.code);
}

test.each(readReference('solar-terms.json').years)('solar terms of $year', ({ year, terms }) => {
  const errorSeconds = terms.map(({ name, utc }) => {
    const instant = getSolarTermInstant(year, SOLAR_TERM_NAMES.indexOf(name));
    return Math.abs(instant - Date.parse(utc)) / 1000;
  });

  expect(Math.max(...errorSeconds)).toBeLessThanOrEqual(year <= 2050 ? 30 : 8 * 60);
});

test.each(readReference('solar-time-cases.json').cases)('solar time $id: $description', (row) => {
  const { trueSolarTime, ...pillars } = row.expectedAlignedToCivilDate ?? row.expected;

  const timing = calculateTiming({ ...row, localDateTime: row.localTime });

  const errorMs = Math.abs(toInstant(timing.trueSolarTime, 0) - toInstant(trueSolarTime, 0));
  expect(errorMs).toBeLessThanOrEqual(row.toleranceSeconds * 1000);
  expect(timing).toMatchObject(pillars);
});

test.each(tables.linggui.days.map((day, dayIndex) => ({ ...day, dayIndex })))(
  'Linggui on day $dayPillar',
  ({ dayIndex, dayPillar, divisor, sums, numbers, points }) => {
    const hours = BRANCHES.map((_, hourIndex) =>
      calculateLinggui(dayPillar, getPillar(dayIndex * 12 + hourIndex)),
    );

    expect(hours).toMatchObject(
      points.map((code, hourIndex) => ({
        divisor,
        sum: sums[hourIndex],
        number: numbers[hourIndex],
        points: [{ code }, { code: tables.linggui.coupledPoints[code] }],
      })),
    );
  },
);

test.each(tables.feiteng.hours)('Feiteng in a $hourStem hour', (row) => {
  expect(calculateFeiteng(row.hourStem)).toMatchObject({
    trigram: row.trigram,
    points: [{ code: row.point }, { code: row.coupledPoint }],
  });
});

describe.each(tables.najia.days.map((day, dayIndex) => ({ ...day, dayIndex })))(
  'Najia on a $dayStem day',
  ({ dayIndex, hours }) => {
    test.each(hours.map((row, hourIndex) => ({ ...row, hourIndex })))('$hourPillar', (row) => {
      const najia = calculateNajia(dayIndex, row.hourIndex);
      const isOpen = najia.rule === 'verse';
      const pairedDayOpening = getPairedDayOpening(dayIndex * 12 + row.hourIndex);

      expect({
        hourIndex: row.hourIndex,
        hourPillar: getPillar(dayIndex * 12 + row.hourIndex),
        openPoint: isOpen ? najia.points[0].code : null,
        role: isOpen ? (REFERENCE_STEP_NAMES[najia.step] ?? najia.step) : null,
        cycleStem: isOpen ? najia.stem : null,
        sourcePoints: getPointCodes(najia).slice(1),
        pairedDayPoint: pairedDayOpening?.pointCode ?? null,
        pairedDaySourcePoints: pairedDayOpening?.sourcePointCodes ?? [],
        shanFillPoint: najia.rule === 'supplement' ? najia.points[0].code : null,
      }).toEqual(row);
      expect(najia.points[0].code).toBe(row.openPoint ?? row.pairedDayPoint ?? row.shanFillPoint);
    });
  },
);

test("Shan's sequence for all 60 hour pillars", () => {
  const entries = Array.from({ length: 60 }, (_, index) => [
    getPillar(index),
    getSupplementOpening(index).pointCode,
  ]);

  expect(Object.fromEntries(entries)).toEqual(tables.najia.shan142530ByHourPillar);
});

test.each(tables.nazi.hours)('Nazi in the $hourBranch hour', (row) => {
  const nazi = calculateNazi(BRANCHES.indexOf(row.hourBranch));

  expect(nazi.meridianId).toBe(row.meridian);
  expect(getPointCodes(nazi)).toEqual([
    row.reduceInThisHour,
    row.tonifyInThisHour,
    row.horaryPoint,
    row.sourcePoint,
  ]);
});
