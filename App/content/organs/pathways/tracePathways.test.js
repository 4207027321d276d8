import { Line3, Vector3 } from 'three';
import { PATHWAY_IDS } from '../../../src/domain/anatomy';
import { readPartMeshes } from '../../../test/organMeshes';
import { readGeneratedJson } from '../../generatedFiles';
import { createSkinFinder } from '../skinSurface';
import { tracePathways } from './tracePathways';

const MAX_JUNCTION_GAP = 0.004;
const BURNERS = ['upperBurner', 'middleBurner', 'lowerBurner'];

/** Each meridian's own and paired organ, then the others that Lingshu chapter 10 names. */
const EXPECTED_STATIONS = {
  LU: ['lung', 'largeIntestine', 'stomach', 'middleBurner'],
  LI: ['largeIntestine', 'lung'],
  ST: ['stomach', 'spleen'],
  SP: ['spleen', 'stomach', 'heart'],
  HT: ['heart', 'smallIntestine', 'lung'],
  SI: ['smallIntestine', 'heart', 'stomach'],
  BL: ['bladder', 'kidney'],
  KI: ['kidney', 'bladder', 'liver', 'lung', 'heart'],
  // The pericardium has no mesh of its own: it encloses the heart.
  PC: ['heart', ...BURNERS],
  TE: [...BURNERS, 'heart'],
  GB: ['gallbladder', 'liver'],
  LR: ['liver', 'gallbladder', 'stomach', 'lung'],
  GV: ['kidney'],
};

const placements = readGeneratedJson('placements.json');
const findSkin = createSkinFinder('full');
const branches = tracePathways({ placements, findSkin: createSkinFinder('low') });

function getPositions(pathwayId) {
  return branches
    .filter((branch) => PATHWAY_IDS[branch.styleIndex] === pathwayId)
    .flatMap((branch) => branch.positions.map((position) => new Vector3(...position)));
}

function getCourseDistance(meridianCourses, position) {
  const distances = meridianCourses.flatMap(({ positions }) =>
    positions.slice(1).map((end, index) => {
      const segment = new Line3(new Vector3(...positions[index]), new Vector3(...end));
      return segment.closestPointToPoint(position, true, new Vector3()).distanceTo(position);
    }),
  );
  return Math.min(...distances);
}

describe('stations', () => {
  const meshes = readPartMeshes('full');

  test.each(Object.entries(EXPECTED_STATIONS))('%s passes through %j', (pathwayId, expected) => {
    const positions = getPositions(pathwayId);

    const stations = meshes
      .filter((mesh) => positions.some(mesh.containsPoint))
      .map((mesh) => (mesh.structure ? mesh.organId : mesh.name));

    expect(stations).toEqual(expect.arrayContaining(expected));
  });
});

describe.each(PATHWAY_IDS)('%s', (pathwayId) => {
  const positions = getPositions(pathwayId);

  test('stays inside the skin', () => {
    expect(Math.max(...positions.map((position) => findSkin(position).distance))).toBeLessThan(0);
  });

  test('joins the surface course', () => {
    const courses = readGeneratedJson('courses.json')[pathwayId];
    const shallowPositions = positions.filter(
      (position) => findSkin(position).distance > -MAX_JUNCTION_GAP,
    );

    const gap = Math.min(
      ...shallowPositions.map((position) => getCourseDistance(courses, position)),
    );

    expect(gap).toBeLessThan(MAX_JUNCTION_GAP);
  });
});

test('names a waypoint that is neither an anchor nor a point', () => {
  const { LU1: _removed, ...otherPlacements } = placements;

  expect(() => tracePathways({ placements: otherPlacements, findSkin })).toThrow(
    'waypoint must be an anchor or a point code, received LU1',
  );
});
