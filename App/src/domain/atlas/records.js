let cachedRecords;

function loadRecords() {
  if (!cachedRecords) {
    const { points, meridians } = require('../../../generated/atlas.json');
    cachedRecords = {
      points,
      meridians,
      pointsByCode: new Map(points.map((point) => [point.code, point])),
      meridiansById: new Map(meridians.map((meridian) => [meridian.id, meridian])),
    };
  }
  return cachedRecords;
}

/** Returns all points, by meridian and in the direction of flow. */
export function getPoints() {
  return loadRecords().points;
}

/** Returns the point with `code`, or undefined. */
export function getPoint(code) {
  return loadRecords().pointsByCode.get(code);
}

/** Returns the 12 regular meridians, then the 8 extraordinary vessels. */
export function getMeridians() {
  return loadRecords().meridians;
}

/** Returns the meridian with `id`, or undefined. */
export function getMeridian(id) {
  return loadRecords().meridiansById.get(id);
}

/** Returns the neighbours of `point` on its own meridian; each is undefined past an end. */
export function getAdjacentPoints(point) {
  const { pointCodes } = getMeridian(point.meridianId);
  const index = pointCodes.indexOf(point.code);
  return { previous: getPoint(pointCodes[index - 1]), next: getPoint(pointCodes[index + 1]) };
}
