import { MathUtils, Vector3 } from 'three';
import { loadBody } from '../body/loadBody.js';
import { mirrorVector } from '../body/vectors.js';
import { readGeneratedJson } from '../generatedFiles.js';
import { MERIDIANS } from './definitions.js';
import { REGULAR_ROUTES } from './regularRoutes.js';
import { VESSEL_ROUTES } from './vesselRoutes.js';

const MAX_SKIN_DISTANCE_METRES = 0.002;
const MAX_SAMPLE_GAP_METRES = 0.006;
const MAX_TURN_DEGREES = 45;
const POINT_TOLERANCE_METRES = 1e-4;
/** Points that follow the end of a branch or, as LI20 does, lie on the other side. */
const POINTS_AFTER_BREAK = { LI: ['LI20'], ST: ['ST9'], BL: ['BL41', 'BL55'], chong: ['KI16'] };
const ROUTES = { ...REGULAR_ROUTES, ...VESSEL_ROUTES };

const { bvh } = loadBody();
const placements = readGeneratedJson('placements.json');
const courses = readGeneratedJson('courses.json');

function getPaths(meridianId) {
  return courses[meridianId].map(({ positions, normals, isMirrored }) => ({
    positions: positions.map((position) => new Vector3(...position)),
    normals: normals.map((normal) => new Vector3(...normal)),
    isMirrored,
  }));
}

function getPointPosition(code) {
  return new Vector3(...placements[code].position);
}

function findSampleIndex({ positions }, code) {
  const point = getPointPosition(code);
  return positions.findIndex((position) => position.distanceTo(point) < POINT_TOLERANCE_METRES);
}

function passesInOrder(path, codes) {
  const indices = codes.map((code) => findSampleIndex(path, code));
  return indices.every((sampleIndex, index) => sampleIndex > (indices[index - 1] ?? -1));
}

function findSampleAtHeight({ positions }, y) {
  return positions.reduce((best, position) =>
    Math.abs(position.y - y) < Math.abs(best.y - y) ? position : best,
  );
}

/** Returns the sideways turn at a sample; following the relief of the skin is not a turn. */
function measureTurnDegrees({ positions, normals }, index) {
  const [incoming, outgoing] = [index, index + 1].map((end) =>
    positions[end]
      .clone()
      .sub(positions[end - 1])
      .projectOnPlane(normals[index]),
  );
  return MathUtils.radToDeg(incoming.angleTo(outgoing));
}

test('every meridian has a course', () => {
  expect(Object.keys(courses)).toEqual(MERIDIANS.map(({ id }) => id));
});

describe.each(MERIDIANS)('$id', ({ id, pointCodes }) => {
  const paths = getPaths(id);

  test('lies on the skin on both sides, at its samples and between them', () => {
    const distances = paths
      .flatMap(({ positions }) =>
        positions.flatMap((position, index) => [
          position,
          position.clone().lerp(positions[index + 1] ?? position, 0.5),
        ]),
      )
      .flatMap((position) => [position, mirrorVector(position)])
      .map((position) => bvh.closestPointToPoint(position).distance);

    expect(Math.max(...distances)).toBeLessThan(MAX_SKIN_DISTANCE_METRES);
  });

  test('has neither gaps nor repeated samples', () => {
    const gaps = paths.flatMap(({ positions }) =>
      positions.slice(1).map((position, index) => position.distanceTo(positions[index])),
    );

    expect(Math.max(...gaps)).toBeLessThan(MAX_SAMPLE_GAP_METRES);
    expect(Math.min(...gaps)).toBeGreaterThan(0);
  });

  test('passes through its points in order', () => {
    const unconnectedCodes = pointCodes
      .slice(1)
      .filter(
        (code, index) => !paths.some((path) => passesInOrder(path, [pointCodes[index], code])),
      );

    expect(unconnectedCodes).toEqual(POINTS_AFTER_BREAK[id] ?? []);
  });

  test('turns sharply only at its declared corners', () => {
    const kinkPositions = paths.flatMap((path, pathIndex) => {
      const { corners = [] } = ROUTES[id][pathIndex];
      const exemptIndices = [
        0,
        path.positions.length - 1,
        ...corners.map((code) => findSampleIndex(path, code)),
      ];
      return path.positions.filter(
        (_, index) =>
          !exemptIndices.includes(index) && measureTurnDegrees(path, index) > MAX_TURN_DEGREES,
      );
    });

    expect(kinkPositions).toEqual([]);
  });

  test('is mirrored unless it stays on the midline', () => {
    for (const { positions, isMirrored } of paths) {
      expect(isMirrored).toBe(positions.some(({ x }) => Math.abs(x) > POINT_TOLERANCE_METRES));
    }
  });
});

test.each([
  ['BL', ['BL10', 'BL11', 'BL30', 'BL39', 'BL40', 'BL55']],
  ['BL', ['BL10', 'BL41', 'BL54', 'BL40']],
  ['ST', ['ST5', 'ST6', 'ST7', 'GB3', 'ST8']],
  ['ST', ['ST5', 'ST9', 'ST45']],
  ['KI', ['KI8', 'SP6', 'KI9']],
  ['LR', ['LR4', 'SP6', 'LR5']],
  ['LR', ['LR12', 'SP12', 'SP13', 'CV2', 'CV3', 'CV4', 'LR13']],
  ['LI', ['LI16', 'ST12', 'LI17']],
  ['SI', ['SI15', 'GV14', 'SI16']],
  ['TE', ['TE14', 'SI12', 'TE15']],
  ['GB', ['GB21', 'ST12', 'GB22']],
  ['chong', ['KI15', 'KI16']],
])('one path of %s runs through %j', (meridianId, codes) => {
  expect(getPaths(meridianId).filter((path) => passesInOrder(path, codes))).toHaveLength(1);
});

test('only LI crosses the midline', () => {
  const crossingIds = Object.keys(courses).filter((id) =>
    getPaths(id).some(({ positions }) => positions.some(({ x }) => x < -POINT_TOLERANCE_METRES)),
  );

  expect(crossingIds).toEqual(['LI']);
});

test('LI crosses at the philtrum and ends at the opposite LI20', () => {
  const [path] = getPaths('LI');

  expect(passesInOrder(path, ['LI19', 'GV26'])).toBe(true);
  expect(path.positions.at(-1).distanceTo(mirrorVector(getPointPosition('LI20')))).toBeCloseTo(
    0,
    4,
  );
});

test('LR runs in front of SP 7 cun above the ankle, and behind it at 9 cun', () => {
  const [sixCunY, tenCunY] = ['SP7', 'SP8'].map((code) => getPointPosition(code).y);
  function getAnteriorOffset(cun) {
    const y = MathUtils.mapLinear(cun, 6, 10, sixCunY, tenCunY);
    return findSampleAtHeight(getPaths('LR')[0], y).z - findSampleAtHeight(getPaths('SP')[0], y).z;
  }

  expect(getAnteriorOffset(7)).toBeGreaterThan(0);
  expect(getAnteriorOffset(9)).toBeLessThan(0);
});

test('the two halves of the Dai vessel meet behind and in front', () => {
  const [{ positions }] = getPaths('dai');
  const [start, end] = [positions[0], positions.at(-1)];

  expect(Math.abs(start.x) + Math.abs(end.x)).toBeCloseTo(0, 4);
  expect([Math.sign(start.z), Math.sign(end.z)]).toEqual([-1, 1]);
});
