export {
  CATEGORY_TYPES,
  getPointCategoryTypes,
  getPointsInCategory,
  getServingPoint,
} from './categories';
export { getAdjacentPoints, getMeridian, getMeridians, getPoint, getPoints } from './records';
export { searchAtlas, searchPoints } from './search';
export { getMeridianCourse, getPointTexts } from './texts';
export { getVisiblePointCodes } from './visibility';
