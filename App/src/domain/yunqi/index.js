export { calculateYunqiYear } from './calculateYunqiYear';
export {
  getDisplayedYears,
  getStepIndices,
  getTransitionsOnDate,
  getYearTerms,
  isInPeriod,
} from './datePosition';
export { ELEMENTS } from './elements';
export { getAnnualMovement, GUEST_MOVEMENT_ORDERS, STRENGTHS } from './movements';
export {
  createLocalTime,
  MOVEMENT_START_OFFSETS,
  MOVEMENT_START_RULES,
  QI_START_TERMS,
  YEAR_TERM_NAMES,
} from './periods';
export { getSitian, HALF_YEAR_ROLES, QI_ELEMENTS, QI_IDS, QI_MERIDIAN_IDS } from './qi';
export { getYearReadings } from './readings';
export { FILTER_LABELS, getCyclePatterns, matchesFilters } from './sixtyYears';
