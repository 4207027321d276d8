/** Draw order of the scene. three draws all opaque materials before the transparent ones. */
export const RENDER_ORDER = {
  backdrop: 0,
  organs: 1,
  innerRegions: 2,
  farLines: 3,
  farMarkers: 4,
  pathways: 5,
  skinDepth: 6,
  skin: 7,
  lines: 8,
  guide: 9,
  markers: 10,
  strokes: 11,
};
