import { getPoints } from './records';

/** `intersection` is derived from `intersectingMeridianIds`; the others occur in `categories`. */
export const CATEGORY_TYPES = [
  'well',
  'spring',
  'stream',
  'river',
  'sea',
  'source',
  'connecting',
  'cleft',
  'frontMu',
  'backShu',
  'confluent',
  'influential',
  'lowerSea',
  'intersection',
];

function hasCategory(point, type) {
  return type === 'intersection'
    ? point.intersectingMeridianIds.length > 0
    : point.categories.some((category) => category.type === type);
}

/** Returns the types that `point` belongs to, in the order of `CATEGORY_TYPES`. */
export function getPointCategoryTypes(point) {
  return CATEGORY_TYPES.filter((type) => hasCategory(point, type));
}

export function getPointsInCategory(type) {
  return getPoints().filter((point) => hasCategory(point, type));
}

/**
 * Returns the point that serves `meridianId` in the role `type`, or undefined. It may lie on another
 * meridian: ST25 is the `frontMu` of LI. The great connecting point SP21 is a separate role.
 */
export function getServingPoint(meridianId, type) {
  return getPoints().find((point) =>
    point.categories.some(
      (category) =>
        category.type === type && category.meridianId === meridianId && !category.isGreatConnecting,
    ),
  );
}
