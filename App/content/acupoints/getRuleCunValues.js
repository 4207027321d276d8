/** Returns the cun distances that `placement` states, in ascending order. */
export function getRuleCunValues(placement) {
  return Object.entries(placement)
    .filter(([fieldName]) => fieldName.endsWith('Cun'))
    .map(([, cun]) => cun)
    .sort((a, b) => a - b);
}
