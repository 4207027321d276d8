const DIMMED_OPACITY = 0.24;
const LINE_SIZE = { widthMetres: 0.004, minWidthDp: 2.9, maxWidthDp: 5.4 };
const HIGHLIGHT_WIDTH_SCALE = 1.3;

/** Whether `point` belongs to the highlighted meridian or is crossed by it. */
export function isOnMeridian(point, meridianId) {
  return point.meridianId === meridianId || point.intersectingMeridianIds.includes(meridianId);
}

/** The ribbon style of one meridian. A highlighted meridian shows even if it is not enabled. */
export function getLineStyle({ id, color }, widthScale, { meridianIds, highlightedMeridianId }) {
  const isHighlighted = id === highlightedMeridianId;
  const scale = widthScale * (isHighlighted ? HIGHLIGHT_WIDTH_SCALE : 1);
  const enabledOpacity = highlightedMeridianId ? DIMMED_OPACITY : 1;
  const otherOpacity = meridianIds.includes(id) ? enabledOpacity : 0;
  return {
    color,
    opacity: isHighlighted ? 1 : otherOpacity,
    hasArrows: isHighlighted,
    widthMetres: LINE_SIZE.widthMetres * scale,
    minWidthDp: LINE_SIZE.minWidthDp * scale,
    maxWidthDp: LINE_SIZE.maxWidthDp * scale,
  };
}

/** The opacity of the marker of a visible point. */
export function getMarkerOpacity(marker, { selectedMarker, highlightedMeridianId }) {
  if (marker.code === selectedMarker?.code) return 1;
  if (marker.isConcealed) return 0;
  const isDimmed = highlightedMeridianId && !isOnMeridian(marker.point, highlightedMeridianId);
  return isDimmed ? DIMMED_OPACITY : 1;
}
