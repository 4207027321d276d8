const DEPTH_TOLERANCE_METRES = 0.003;
const DEPTH_TOLERANCE_PX = 3;
const FONT_SIZE_PX = 12;
const CHARACTER_WIDTH_PX = 7.6;
const MARKER_RADIUS_PX = 3.5;
const LABEL_DISTANCES_PX = [6, 18, 32, 48];
const LABEL_ANGLES = [0, 180, -40, 40, -140, 140, -90, 90].map((angle) => (angle * Math.PI) / 180);
const OUTLINE_COLOR = '#10151b';

/** Returns the projection of `position`, or null if it is hidden or outside the image. */
function projectIfVisible(position, camera, depths) {
  const point = camera.projectPosition(position);
  const [column, row] = [Math.round(point.x), Math.round(point.y)];
  if (Math.min(column, row) < 0 || Math.max(column, row) >= camera.sizePx) return null;
  const tolerance = DEPTH_TOLERANCE_METRES + DEPTH_TOLERANCE_PX / camera.pixelsPerMetre;
  const isVisible =
    point.z <= camera.clip && point.z + tolerance >= depths[row * camera.sizePx + column];
  return isVisible ? point : null;
}

function drawPolyline({ positions, color }, camera, depths) {
  const points = positions.map((position) => projectIfVisible(position, camera, depths));
  const commands = points.map((point, index) =>
    point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : '',
  );
  const attributes = `d="${commands.join('')}" fill="none" stroke-linejoin="round"`;
  return `<path ${attributes} stroke="${OUTLINE_COLOR}" stroke-width="4"/>
    <path ${attributes} stroke="${color}" stroke-width="2.5"/>`;
}

export function drawText(text, x, y, color = 'white') {
  return `<text x="${x}" y="${y}" font-size="${FONT_SIZE_PX}" fill="${color}" paint-order="stroke"
    stroke="${OUTLINE_COLOR}" stroke-width="3" stroke-linejoin="round">${text}</text>`;
}

function doBoxesOverlap(a, b) {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}

/** Returns the nearest label box around `marker` that overlaps none of `occupiedBoxes`. */
function findLabelBox(marker, occupiedBoxes) {
  const width = marker.label.length * CHARACTER_WIDTH_PX;
  const candidates = LABEL_DISTANCES_PX.flatMap((distance) =>
    LABEL_ANGLES.map((angle) => ({
      x: marker.x + Math.cos(angle) * (distance + width / 2),
      y: marker.y + Math.sin(angle) * (distance + FONT_SIZE_PX / 2),
      width,
      height: FONT_SIZE_PX,
    })),
  );
  const freeBox = candidates.find(
    (box) => !occupiedBoxes.some((other) => doBoxesOverlap(box, other)),
  );
  return freeBox ?? candidates[0];
}

function drawMarkers(markers) {
  const diameter = MARKER_RADIUS_PX * 2;
  const occupiedBoxes = markers.map(({ x, y }) => ({ x, y, width: diameter, height: diameter }));
  const labels = markers
    .filter((marker) => marker.label)
    .map((marker) => {
      const box = findLabelBox(marker, occupiedBoxes);
      occupiedBoxes.push(box);
      return `<path d="M${marker.x} ${marker.y}L${box.x} ${box.y}" stroke="${OUTLINE_COLOR}" stroke-width="0.7"/>
        ${drawText(marker.label, box.x - box.width / 2, box.y + FONT_SIZE_PX / 3)}`;
    });
  const dots = markers.map(
    ({ x, y, color }) =>
      `<circle cx="${x}" cy="${y}" r="${MARKER_RADIUS_PX}" fill="${color}" stroke="${OUTLINE_COLOR}"/>`,
  );
  return [...labels, ...dots];
}

/**
 * Returns SVG elements for the unoccluded parts of `polylines` (`{ positions, color }`) and
 * `markers` (`{ position, color, label? }`).
 */
export function drawOverlay({ polylines = [], markers = [] }, camera, depths) {
  const visibleMarkers = markers.flatMap((marker) => {
    const point = projectIfVisible(marker.position, camera, depths);
    return point ? [{ ...marker, ...point }] : [];
  });
  return [
    ...polylines.map((polyline) => drawPolyline(polyline, camera, depths)),
    ...drawMarkers(visibleMarkers),
  ].join('');
}
