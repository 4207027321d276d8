// An angle is in degrees, clockwise from 大寒. Each solar term spans the same angle.

import { addDays, getDaysBetween, modulo } from '../../../domain/calendar';

export const TERM_ANGLE = 15;

/** The clockwise angle of 大寒 from the top. It centres the third step, 司天, at the top. */
const START_BEARING = 210;

/** From this size in dp, the English wheel has room for Chinese names and all 24 term names. */
const DETAILED_MIN_SIZE = 480;

/** From the outside in. The radii are fractions of the outer radius. */
export const RINGS = [
  { id: 'guestQi', stepType: 'qi', innerFraction: 0.795, outerFraction: 1 },
  { id: 'hostQi', stepType: 'qi', innerFraction: 0.635, outerFraction: 0.795 },
  { id: 'guestMovement', stepType: 'movement', innerFraction: 0.465, outerFraction: 0.61 },
  { id: 'hostMovement', stepType: 'movement', innerFraction: 0.32, outerFraction: 0.465 },
];

/** Returns the dimensions, in dp, of a wheel of `size` whose term names have `termLineCount` lines. */
export function createWheelLayout(size, termLineCount) {
  const isDetailed = size >= DETAILED_MIN_SIZE;
  const termFontSize = termLineCount === 1 ? Math.max(10, size / 44) : Math.max(9, size / 54);
  const tickLength = isDetailed ? 9 : 7;
  const termBandWidth = termLineCount * termFontSize * 1.2 + 2;
  const outerRadius = size / 2 - termBandWidth - tickLength;
  return { size, isDetailed, termFontSize, tickLength, termBandWidth, outerRadius };
}

/** Returns conversions between dates and angles, given the 24 `terms` of the year. */
export function createDateScale(terms) {
  const getDayCount = ({ start, endTime }) => getDaysBetween(start, endTime.date);

  /** Returns the angle at the start of `date`; the date on which the year ends gives 360. */
  function getAngle(date) {
    const index = terms.findLastIndex(({ start }) => start <= date);
    const term = terms[index];
    return (index + getDaysBetween(term.start, date) / getDayCount(term)) * TERM_ANGLE;
  }

  function getMiddayAngle(date) {
    return (getAngle(date) + getAngle(addDays(date, 1))) / 2;
  }

  function getDate(angle) {
    const term = terms[Math.floor(angle / TERM_ANGLE)];
    const fraction = (angle % TERM_ANGLE) / TERM_ANGLE;
    return addDays(term.start, Math.floor(fraction * getDayCount(term)));
  }

  return { getAngle, getMiddayAngle, getDate };
}

export function toPoint({ size }, radius, angle) {
  const radians = ((angle + START_BEARING) * Math.PI) / 180;
  return { x: size / 2 + radius * Math.sin(radians), y: size / 2 - radius * Math.cos(radians) };
}

export function toPolar({ size }, { x, y }) {
  const bearing = (Math.atan2(x - size / 2, size / 2 - y) * 180) / Math.PI;
  return {
    radius: Math.hypot(x - size / 2, y - size / 2),
    angle: modulo(bearing - START_BEARING, 360),
  };
}

export function isInLowerHalf(angle) {
  const bearing = modulo(angle + START_BEARING, 360);
  return bearing > 90 && bearing < 270;
}

/** Returns path data for an arc of less than 180°, in either direction. `command` is 'M' or 'L'. */
export function createArcPath(layout, radius, startAngle, endAngle, command = 'M') {
  const start = toPoint(layout, radius, startAngle);
  const end = toPoint(layout, radius, endAngle);
  const sweepFlag = endAngle > startAngle ? 1 : 0;
  return `${command}${start.x} ${start.y}A${radius} ${radius} 0 0 ${sweepFlag} ${end.x} ${end.y}`;
}

export function createSectorPath(layout, { innerRadius, outerRadius, startAngle, endAngle }) {
  const outerArc = createArcPath(layout, outerRadius, startAngle, endAngle);
  return `${outerArc}${createArcPath(layout, innerRadius, endAngle, startAngle, 'L')}Z`;
}

/** Returns the 22 segments of the four rings of `result`. */
export function createSegments(result, layout, dateScale) {
  return RINGS.flatMap(({ id, stepType, innerFraction, outerFraction }) =>
    (stepType === 'qi' ? result.sixSteps : result.movementPeriods).map((period, stepIndex) => ({
      id: `${id}-${stepIndex}`,
      ringId: id,
      stepType,
      stepIndex,
      innerRadius: innerFraction * layout.outerRadius,
      outerRadius: outerFraction * layout.outerRadius,
      startAngle: dateScale.getAngle(period.startTime.date),
      endAngle: dateScale.getAngle(period.endTime.date),
    })),
  );
}

export function findSegment(segments, { radius, angle }) {
  return segments.find(
    (segment) =>
      radius >= segment.innerRadius &&
      radius < segment.outerRadius &&
      angle >= segment.startAngle &&
      angle < segment.endAngle,
  );
}
