/** Together these keep the JSON of one view's strokes under 1 MB, half of Android's row limit. */
export const MAX_STROKE_COUNT = 500;
export const MAX_STROKE_POINT_COUNT = 12_000;

export const PEN_WIDTH_RANGE = { min: 1, max: 12 };

export function isWithinStrokeLimits(strokes) {
  const pointCount = strokes.reduce((sum, stroke) => sum + stroke.points.length, 0);
  return strokes.length <= MAX_STROKE_COUNT && pointCount <= MAX_STROKE_POINT_COUNT;
}
