import { getPointsInCategory } from './categories';
import { getMeridian, getPoints } from './records';

function getLayerPointCodes({ meridianIds, categories, areAllPointsVisible }) {
  if (categories.length > 0) {
    return categories.flatMap(getPointsInCategory).map((point) => point.code);
  }
  if (areAllPointsVisible) return getPoints().map((point) => point.code);
  return meridianIds.flatMap((id) => getMeridian(id).pointCodes);
}

/**
 * Returns the codes of the points to draw, in atlas order. Selected categories take precedence over
 * meridians and `areAllPointsVisible`. Pinned points and the selected point are always included.
 */
export function getVisiblePointCodes(layers, selectedPointCode) {
  const visibleCodes = new Set([
    ...getLayerPointCodes(layers),
    ...layers.pinnedPointCodes,
    selectedPointCode,
  ]);
  return getPoints()
    .map((point) => point.code)
    .filter((code) => visibleCodes.has(code));
}
