import { calculateYunqiYear } from './calculateYunqiYear';
import { getYearReadings } from './readings';
import { getCyclePatterns } from './sixtyYears';

function getReadings(year) {
  return getYearReadings(calculateYunqiYear(year, { utcOffsetMinutes: 480 }));
}

test('has an English and a Chinese summary for every reading of every year', () => {
  const summaries = getCyclePatterns(2026).flatMap(({ year }) => {
    const { movement, yearName, sitian, zaiquan, overview, steps } = getReadings(year);
    return [movement, yearName, sitian, zaiquan, overview, ...steps].map(({ summary }) => summary);
  });

  expect(summaries.filter(({ en, zh }) => en && zh)).toHaveLength(60 * 11);
});

test('applies the 上临 clause of excess water to 丙辰 but not to 丙午', () => {
  expect(getReadings(2036).sitianClause.chapterNumber).toBe(69);
  expect(getReadings(2026).sitianClause).toBeUndefined();
});

test('gives the balanced name only to a year that meets a balance condition', () => {
  expect(getReadings(2018).balancedName.chapterNumber).toBe(70);
  expect(getReadings(2026).balancedName).toBeUndefined();
});
