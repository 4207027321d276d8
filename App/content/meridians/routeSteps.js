// A route is a list of steps. A step is a point code, a waypoint (a placement rule, as the points
// use), or `{ opposite: step }` for that step on the other side of the body.

/** Returns the codes from `${meridianId}${first}` to `${meridianId}${last}`. */
export function listPoints(meridianId, first, last) {
  return Array.from({ length: last - first + 1 }, (_, offset) => `${meridianId}${first + offset}`);
}

/** A waypoint `fraction` of the way from `from` to `to`, each a point code or a landmark. */
export function placeBetween(from, to, fraction) {
  return { type: 'between', from, to, fraction };
}

/** A waypoint on the given `aspect` of the body, at `offsetMm` from a point or a landmark. */
export function placeNear(landmark, aspect, offsetMm) {
  return { type: 'adjacent', landmark, aspect, offsetMm };
}
