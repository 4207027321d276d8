/** In generating order: each element generates the next and controls the one after that. */
export const ELEMENTS = ['wood', 'fire', 'earth', 'metal', 'water'];

const RELATIONS_BY_DISTANCE = ['same', 'generates', 'controls', 'controlledBy', 'generatedBy'];

/** Returns how `subject` relates to `object`: 'generates' means that `subject` generates `object`. */
export function getElementRelation(subject, object) {
  const distance = ELEMENTS.indexOf(object) - ELEMENTS.indexOf(subject);
  return RELATIONS_BY_DISTANCE.at(distance);
}
