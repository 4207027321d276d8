import { Line3, Vector3 } from 'three';
import { buildRibbons } from '../../src/domain/geometry/ribbons.js';

const SIMPLIFICATION_TOLERANCE_METRES = 0.00006;
const MAX_SEGMENT_SAMPLE_COUNT = 8;

/** Vessels with no points of their own share stretches with meridians, and show on either side. */
const BORROWING_VESSEL_WIDTH_SCALE = 1.35;
const MIDLINE_VESSEL_IDS = ['GV', 'CV'];

function mirror([x, y, z]) {
  return [-x, y, z];
}

function isStraight(positions) {
  const points = positions.map((position) => new Vector3(...position));
  const chord = new Line3(points[0], points.at(-1));
  return points.every(
    (point) =>
      chord.closestPointToPoint(point, true, new Vector3()).distanceTo(point) <=
      SIMPLIFICATION_TOLERANCE_METRES,
  );
}

/** Drops the samples of `path` that lie on a straight run between their neighbours. */
export function simplifyPath({ positions, normals }) {
  const keptIndices = [0];
  for (let index = 1; index < positions.length - 1; index++) {
    const run = positions.slice(keptIndices.at(-1), index + 2);
    if (run.length > MAX_SEGMENT_SAMPLE_COUNT || !isStraight(run)) keptIndices.push(index);
  }
  keptIndices.push(positions.length - 1);
  return {
    positions: keptIndices.map((index) => positions[index]),
    normals: keptIndices.map((index) => normals[index]),
  };
}

function listSides(path) {
  const { positions, normals } = simplifyPath(path);
  const mirrored = { positions: positions.map(mirror), normals: normals.map(mirror) };
  return path.isMirrored ? [{ positions, normals }, mirrored] : [{ positions, normals }];
}

function isBorrowingVessel({ id, kind }) {
  return kind === 'extraordinary' && !MIDLINE_VESSEL_IDS.includes(id);
}

/** Returns one archive of all courses. `metadata.styles[styleIndex]` describes each meridian. */
export function buildMeridianLines(meridians, courses) {
  const drawOrder = [
    ...meridians.filter(isBorrowingVessel),
    ...meridians.filter((meridian) => !isBorrowingVessel(meridian)),
  ];
  const polylines = drawOrder.flatMap(({ id }, styleIndex) =>
    courses[id].flatMap(listSides).map((path) => ({ ...path, styleIndex })),
  );
  const styles = drawOrder.map((meridian) => ({
    meridianId: meridian.id,
    widthScale: isBorrowingVessel(meridian) ? BORROWING_VESSEL_WIDTH_SCALE : 1,
  }));
  return { metadata: { styles }, arrays: buildRibbons(polylines) };
}
