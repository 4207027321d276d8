import { MOVEMENT_START_OFFSETS } from '../../domain/yunqi';

/** Returns the rule that dates movement `stepIndex`, such as 'Spring Equinox + 13 days'. */
export function formatMovementStart(t, movementStartRule, stepIndex) {
  const offset = MOVEMENT_START_OFFSETS[movementStartRule === 'termOffset' ? stepIndex : 0];
  const term = t(`calendar:solarTerm.${offset.termName}`);
  if (stepIndex === 0) return term;
  return t(`table.${movementStartRule}`, { term, dayCount: offset.dayCount, stepCount: stepIndex });
}
