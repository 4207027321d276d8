// Keys of generated/readings.json. The content build imports this file, so it imports nothing.

export function getMovementReadingId({ element, strength }) {
  return `movement.${element}.${strength}`;
}

export function getSitianClauseReadingId(movement, sitian) {
  return `${getMovementReadingId(movement)}.${sitian}`;
}

/** `strength` may also be 'balanced'. */
export function getYearNameReadingId({ element, strength }) {
  return `yearName.${element}.${strength}`;
}

/** `role` is 'sitian' or 'zaiquan'. */
export function getHalfYearReadingId(role, qi) {
  return `${role}.${qi}`;
}

export function getOverviewReadingId(sitian) {
  return `overview.${sitian}`;
}

export function getStepReadingId(sitian, stepIndex) {
  return `step.${sitian}.${stepIndex}`;
}
