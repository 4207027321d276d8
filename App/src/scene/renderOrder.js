/** Draw order of the scene. three draws all opaque materials before the transparent ones. */
export const RENDER_ORDER = {
  backdrop: 0,
  organs: 1,
  farLines: 2,
  farMarkers: 3,
  pathways: 4,
  skinDepth: 5,
  skin: 6,
  lines: 7,
  guide: 8,
  markers: 9,
  strokes: 10,
};
