import { readGeneratedJson } from '../generatedFiles.js';
import { MERIDIANS } from '../meridians/definitions.js';

const POINT_COLOR = '#ff3b30';
const LANDMARK_COLOR = '#30e070';
const VERTEX_COLOR = '#40a0ff';
const VERTEX_LABEL_SPACING_PX = 64;

/** Returns the entries of `record` whose key is selected by `selectors`; 'all' selects every one. */
function selectEntries(record, selectors, isMatch = (key, selector) => key === selector) {
  if (selectors.includes('all')) return Object.entries(record);
  for (const selector of selectors) {
    const hasMatch = Object.keys(record).some((key) => isMatch(key, selector));
    if (!hasMatch) throw new RangeError(`"${selector}" matches no code or name`);
  }
  return Object.entries(record).filter(([key]) =>
    selectors.some((selector) => isMatch(key, selector)),
  );
}

/** `selectors` are point codes and meridian ids. */
export function createPointMarkers(selectors) {
  const isMatch = (code, selector) =>
    code === selector || MERIDIANS.find(({ id }) => id === selector)?.pointCodes.includes(code);
  return selectEntries(readGeneratedJson('placements.json'), selectors, isMatch).map(
    ([code, { position }]) => ({ position, label: code, color: POINT_COLOR }),
  );
}

/** `selectors` are prefixes of landmark names. */
export function createLandmarkMarkers(selectors) {
  const isMatch = (name, selector) => name.startsWith(selector);
  return selectEntries(readGeneratedJson('landmarks.json'), selectors, isMatch).map(
    ([name, { position }]) => ({ position, label: name, color: LANDMARK_COLOR }),
  );
}

/** `selectors` are meridian ids. */
export function createCoursePolylines(selectors) {
  return selectEntries(readGeneratedJson('courses.json'), selectors).flatMap(([id, paths]) => {
    const { color } = MERIDIANS.find((meridian) => meridian.id === id);
    return paths.flatMap(({ positions, isMirrored }) => [
      { positions, color },
      ...(isMirrored ? [{ positions: positions.map(([x, y, z]) => [-x, y, z]), color }] : []),
    ]);
  });
}

/** Returns the left-side vertices of `positions` that face `camera`, thinned to fit their labels. */
export function createVertexMarkers({ position: positions, normal: normals }, camera) {
  const markerByCell = new Map();
  for (let offset = 0; offset < positions.length; offset += 3) {
    const position = [...positions.subarray(offset, offset + 3)];
    const { x, y, z } = camera.projectPosition(position);
    const tip = position.map((component, axis) => component + normals[offset + axis]);
    const isFacingCamera = camera.projectPosition(tip).z > z;
    if (position[0] < -1e-6 || z > camera.clip || !isFacingCamera) continue;

    const cell = [x / VERTEX_LABEL_SPACING_PX, (y * 3) / VERTEX_LABEL_SPACING_PX]
      .map(Math.round)
      .join();
    if (markerByCell.get(cell)?.z > z) continue;
    markerByCell.set(cell, { position, z, label: String(offset / 3), color: VERTEX_COLOR });
  }
  return [...markerByCell.values()];
}
