function loadTexts() {
  return require('../../../generated/atlas-texts.json');
}

/** Returns `{ location: { en, zh }, note?: { en, zh }, cautions: string[] }` for the point `code`. */
export function getPointTexts(code) {
  return loadTexts().points[code];
}

/** Returns the course of the meridian `id` as `{ en, zh }`. */
export function getMeridianCourse(id) {
  return loadTexts().courses[id];
}
