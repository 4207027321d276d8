import fc from 'fast-check';
import { addDays } from '../../../domain/calendar';
import { calculateYunqiYear, getYearTerms } from '../../../domain/yunqi';
import {
  createDateScale,
  createSegments,
  createWheelLayout,
  findSegment,
  toPolar,
} from './wheelGeometry';

const BEIJING = { utcOffsetMinutes: 480 };
const LAYOUT = createWheelLayout(400, 1);
const SEGMENTS = createSegments(
  calculateYunqiYear(2026, BEIJING),
  LAYOUT,
  createDateScale(getYearTerms(2026, BEIJING)),
);

function findSegmentId(position) {
  return findSegment(SEGMENTS, toPolar(LAYOUT, position))?.id;
}

test('converts every date of any year to an angle and back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1599, max: 3001 }),
      fc.integer({ min: 0, max: 364 }),
      (year, dayCount) => {
        const terms = getYearTerms(year, BEIJING);
        const dateScale = createDateScale(terms);
        const date = addDays(terms[0].start, dayCount);

        expect(dateScale.getDate(dateScale.getMiddayAngle(date))).toBe(date);
      },
    ),
    { seed: 1 },
  );
});

test('has the sitian step at the top and the zaiquan step at the bottom', () => {
  expect(findSegmentId({ x: 200, y: 35 })).toBe('guestQi-2');
  expect(findSegmentId({ x: 200, y: 365 })).toBe('guestQi-5');
});

test('finds no segment in the hub or outside the rings', () => {
  expect(findSegmentId({ x: 200, y: 200 })).toBeUndefined();
  expect(findSegmentId({ x: 0, y: 0 })).toBeUndefined();
});
