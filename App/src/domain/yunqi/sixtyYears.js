import { getYearCycleIndex } from '../calendar';
import { getYearPattern, YEAR_LABELS } from './yearPattern';

const CYCLE_YEAR_COUNT = 60;

/** Values of the `label` filter: the year labels, the other movement-qi relations, and 平气. */
export const FILTER_LABELS = [...YEAR_LABELS, 'shunhua', 'tianxing', 'xiaoni', 'buhe', 'pingqi'];

/** Returns the patterns of the cycle that contains `year`, from 甲子 to 癸亥. */
export function getCyclePatterns(year) {
  const firstYear = year - getYearCycleIndex(year);
  return Array.from({ length: CYCLE_YEAR_COUNT }, (_, index) => getYearPattern(firstYear + index));
}

function hasLabel(pattern, label) {
  if (label === 'pingqi') return pattern.balanceConditions.length > 0;
  return pattern.labels.includes(label) || pattern.movementQiRelation === label;
}

/** Returns whether `pattern` satisfies every filter that is set. */
export function matchesFilters(pattern, { element, strength, sitian, label }) {
  return (
    (!element || pattern.annualMovement.element === element) &&
    (!strength || pattern.annualMovement.strength === strength) &&
    (!sitian || pattern.sitian === sitian) &&
    (!label || hasLabel(pattern, label))
  );
}
