import fc from 'fast-check';
import { MS_PER_DAY } from '../calendar';
import { calculateYunqiYear } from './calculateYunqiYear';
import { MOVEMENT_START_RULES } from './periods';

const BEIJING = { utcOffsetMinutes: 480 };
const ALL_YEARS = Array.from({ length: 3001 - 1599 + 1 }, (_, index) => 1599 + index);

function getStrengths(movements) {
  return movements.map(({ strength }) => strength);
}

function coversYear(periods, result) {
  const startInstants = [
    ...periods.map((period) => period.startTime.instant),
    result.endTime.instant,
  ];
  return (
    startInstants[0] === result.startTime.instant &&
    periods.every(
      ({ startTime, endTime }, index) =>
        endTime.instant === startInstants[index + 1] && startTime.instant < endTime.instant,
    )
  );
}

test('calculates the pillar, span, movement and qi of 2024', () => {
  expect(calculateYunqiYear(2024, BEIJING)).toMatchObject({
    yearPillar: '甲辰',
    spanStart: '2024-01-20',
    spanEnd: '2025-01-20',
    annualMovement: { element: 'earth', strength: 'excess' },
    sitian: 'taiyang',
    zaiquan: 'taiyin',
  });
});

test('lists the guest qi, start date and relation of each step', () => {
  const steps = calculateYunqiYear(2026, BEIJING).sixSteps;

  expect(steps.map(({ start, qi, relation }) => [start, qi, relation])).toEqual([
    ['2026-01-20', 'taiyang', 'guestGeneratesHost'],
    ['2026-03-20', 'jueyin', 'guestGeneratesHost'],
    ['2026-05-21', 'shaoyin', 'sovereignOverMinister'],
    ['2026-07-23', 'taiyin', 'sameQi'],
    ['2026-09-23', 'shaoyang', 'guestControlsHost'],
    ['2026-11-22', 'yangming', 'guestGeneratesHost'],
  ]);
});

test.each([
  [2023, 1, 'ministerOverSovereign'],
  [2024, 0, 'hostGeneratesGuest'],
  [2025, 4, 'guestGeneratesHost'],
  [2025, 5, 'hostControlsGuest'],
])('in %i, step index %i has the relation %s', (year, stepIndex, expectedRelation) => {
  expect(calculateYunqiYear(year, BEIJING).sixSteps[stepIndex].relation).toBe(expectedRelation);
});

test('divides the year between sitian and zaiquan at 大暑', () => {
  const { sitianPeriod, zaiquanPeriod } = calculateYunqiYear(2026, BEIJING);

  expect([sitianPeriod.endTime.date, zaiquanPeriod.startTime.date]).toEqual([
    '2026-07-23',
    '2026-07-23',
  ]);
});

test('keeps the host strengths for the guest movements by default', () => {
  const { guestSteps } = calculateYunqiYear(2024, BEIJING);

  expect(getStrengths(guestSteps)).toEqual([
    'excess',
    'deficient',
    'excess',
    'excess',
    'deficient',
  ]);
});

test('alternates the guest strengths strictly with the leijingTuyi order', () => {
  const { guestSteps } = calculateYunqiYear(2024, {
    ...BEIJING,
    guestMovementOrder: 'leijingTuyi',
  });

  expect(getStrengths(guestSteps)).toEqual([
    'excess',
    'deficient',
    'excess',
    'deficient',
    'excess',
  ]);
});

test('spaces the movements 73.05 days apart with the equalDivision rule', () => {
  const [{ startTime, endTime }] = calculateYunqiYear(2024, {
    ...BEIJING,
    movementStartRule: 'equalDivision',
  }).movementPeriods;

  expect((endTime.instant - startTime.instant) / MS_PER_DAY).toBeCloseTo(73.05);
});

test.each(MOVEMENT_START_RULES)(
  'covers every year from 1599 to 3001 with no gap or overlap under %s',
  (movementStartRule) => {
    const results = ALL_YEARS.map((year) =>
      calculateYunqiYear(year, { ...BEIJING, movementStartRule }),
    );

    const invalidResults = results.filter(
      (result, index) =>
        !coversYear(result.sixSteps, result) ||
        !coversYear(result.movementPeriods, result) ||
        (index > 0 && results[index - 1].endTime.instant !== result.startTime.instant),
    );

    expect(invalidResults.map(({ year }) => year)).toEqual([]);
  },
);

test('changes no instant with utcOffsetMinutes', () => {
  const getInstants = ({ sixSteps, movementPeriods }) =>
    [...sixSteps, ...movementPeriods].map(({ startTime }) => startTime.instant);

  fc.assert(
    fc.property(
      fc.integer({ min: 1599, max: 3001 }),
      fc.integer({ min: -720, max: 840 }),
      (year, utcOffsetMinutes) => {
        expect(getInstants(calculateYunqiYear(year, { utcOffsetMinutes }))).toEqual(
          getInstants(calculateYunqiYear(year, BEIJING)),
        );
      },
    ),
    { seed: 1 },
  );
});

test('gives local dates for utcOffsetMinutes', () => {
  // 大寒 2025 is at 20:00 UTC on 19 January.
  expect(calculateYunqiYear(2025, { utcOffsetMinutes: -300 }).spanStart).toBe('2025-01-19');
});

test('never reads the process time zone when utcOffsetMinutes is set', () => {
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');

  calculateYunqiYear(2025, BEIJING);

  expect(getTimezoneOffset).not.toHaveBeenCalled();
  getTimezoneOffset.mockRestore();
});

test('uses the device offset in force at each step when utcOffsetMinutes is undefined', () => {
  const getTimezoneOffset = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockImplementation(function getSeasonalOffset() {
      return this.getUTCMonth() >= 3 && this.getUTCMonth() <= 9 ? -120 : -60;
    });

  const offsets = calculateYunqiYear(2025).sixSteps.map((step) => step.startTime.utcOffsetMinutes);

  expect(offsets).toEqual([60, 60, 120, 120, 120, 60]);
  getTimezoneOffset.mockRestore();
});

test.each([1598, 3002, 2024.5, NaN])('rejects the year %d', (year) => {
  expect(() => calculateYunqiYear(year, BEIJING)).toThrow(`received ${year}`);
});
