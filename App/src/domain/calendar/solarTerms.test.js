import fc from 'fast-check';
import {
  findSolarTerm,
  getSolarTermInstant,
  getSolarTermUncertaintyMs,
  MS_PER_DAY,
  MS_PER_HOUR,
  SOLAR_TERM_NAMES,
  toLocalDateTime,
} from '.';
import { decodeSolarTerm, encodeSolarTerm } from './solarTermEncoding';

test('冬至 2021 is on 21 December at 23:59 in UTC+8', () => {
  const instant = getSolarTermInstant(2021, SOLAR_TERM_NAMES.indexOf('冬至'));

  expect(toLocalDateTime(instant, 480)).toMatch(/^2021-12-21T23:59/);
});

test('consecutive terms are 14 to 16 days apart throughout the table', () => {
  const instants = Array.from({ length: (3002 - 1599 + 1) * 24 }, (_, index) =>
    getSolarTermInstant(1599 + Math.floor(index / 24), index % 24),
  );

  const dayCounts = instants
    .slice(1)
    .map((instant, index) => (instant - instants[index]) / MS_PER_DAY);

  expect(dayCounts.filter((dayCount) => !(dayCount > 14 && dayCount < 16))).toEqual([]);
});

test.each([
  [1598, 0],
  [3003, 0],
  [2024, 24],
])('getSolarTermInstant rejects year %d, termIndex %d', (year, termIndex) => {
  expect(() => getSolarTermInstant(year, termIndex)).toThrow(RangeError);
});

test('findSolarTerm changes exactly at the instant of each term', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1600, max: 3001 }), fc.nat(23), (year, termIndex) => {
      const instant = getSolarTermInstant(year, termIndex);
      const previousTerm =
        termIndex === 0 ? { year: year - 1, termIndex: 23 } : { year, termIndex: termIndex - 1 };
      expect(findSolarTerm(instant)).toEqual({ year, termIndex });
      expect(findSolarTerm(instant - 1)).toEqual(previousTerm);
    }),
    { seed: 24, numRuns: 500 },
  );
});

test('uncertainty starts after 2100 and reaches one hour', () => {
  expect(getSolarTermUncertaintyMs(2100)).toBe(0);
  expect(getSolarTermUncertaintyMs(2101)).toBeGreaterThan(0);
  expect(getSolarTermUncertaintyMs(3000)).toBe(MS_PER_HOUR);
});

test('an encoded term decodes to the same second', () => {
  const instant = Date.UTC(1599, 0, 5, 16, 12, 34);

  expect(decodeSolarTerm(encodeSolarTerm(instant, 0), 0)).toBe(instant);
});

test('encodeSolarTerm rejects an instant that does not fit', () => {
  expect(() => encodeSolarTerm(Date.UTC(1599, 1, 1), 0)).toThrow(RangeError);
});
