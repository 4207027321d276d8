import fc from 'fast-check';
import { addDays, getDaysBetween, MAX_DATE, MIN_DATE } from '../calendar';
import { calculateYunqiYear } from './calculateYunqiYear';
import {
  getDisplayedYears,
  getStepIndices,
  getTransitionsOnDate,
  getYearTerms,
  isInPeriod,
} from './datePosition';

const BEIJING = { utcOffsetMinutes: 480 };
const YEAR_2026 = calculateYunqiYear(2026, BEIJING);

test.each([
  ['2024-12-16', [2024]],
  ['2024-12-17', [2024, 2025]],
  ['2025-01-10', [2024, 2025]],
  ['2025-02-04', [2024, 2025]],
  ['2025-02-05', [2025]],
  ['1600-01-01', [1599, 1600]],
  ['3000-12-31', [3000, 3001]],
])('displays for %s the years %j', (date, expectedYears) => {
  expect(getDisplayedYears(date, BEIJING)).toEqual(expectedYears);
});

test('has exactly one displayed year in effect on any date, at any offset', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: getDaysBetween(MIN_DATE, MAX_DATE) }),
      fc.integer({ min: -720, max: 840 }),
      (dayCount, utcOffsetMinutes) => {
        const date = addDays(MIN_DATE, dayCount);

        const resultsInEffect = getDisplayedYears(date, { utcOffsetMinutes })
          .map((year) => calculateYunqiYear(year, { utcOffsetMinutes }))
          .filter((result) => isInPeriod(result, { date }));

        expect(resultsInEffect).toHaveLength(1);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('assigns a chosen boundary date to the step that starts on it', () => {
  expect(getStepIndices(YEAR_2026, { date: '2026-03-20' }).qi).toBe(1);
});

test('assigns today to the earlier step until the instant of the change', () => {
  const { date, instant } = YEAR_2026.sixSteps[1].startTime;

  expect(getStepIndices(YEAR_2026, { date, instant: instant - 1 }).qi).toBe(0);
  expect(getStepIndices(YEAR_2026, { date, instant }).qi).toBe(1);
});

test('returns no step for a date outside the year', () => {
  expect(getStepIndices(YEAR_2026, { date: '2027-01-20' })).toEqual({ qi: -1, movement: -1 });
});

test.each([
  ['2026-01-20', [{ type: 'year' }]],
  ['2026-03-20', [{ type: 'qi', index: 1 }]],
  ['2026-04-02', [{ type: 'movement', index: 1 }]],
  ['2026-04-03', []],
])('finds on %s the transitions %j', (date, expectedTransitions) => {
  expect(getTransitionsOnDate(YEAR_2026, date)).toMatchObject(expectedTransitions);
});

test('ends the terms of a year with 小寒 of the next Gregorian year', () => {
  expect(getYearTerms(2026, BEIJING).at(-1)).toMatchObject({
    name: '小寒',
    startTime: { date: '2027-01-05' },
  });
});

test.each(['2025-1-10', '2025-02-30', '3001-01-01'])('getDisplayedYears rejects %s', (date) => {
  expect(() => getDisplayedYears(date, { utcOffsetMinutes: 480 })).toThrow(RangeError);
});
