import { buildMeridianLines, simplifyPath } from './meridianLines.js';

function createPath(positions, isMirrored) {
  return { positions, normals: positions.map(() => [0, 0, 1]), isMirrored };
}

const STRAIGHT_POSITIONS = [0, 0.01, 0.02].map((y) => [0.5, y, 0]);

test('simplification drops samples on a straight run and keeps the corner', () => {
  const positions = [...STRAIGHT_POSITIONS, [0.51, 0.02, 0], [0.52, 0.02, 0]];

  expect(simplifyPath(createPath(positions)).positions).toEqual([0, 2, 4].map((i) => positions[i]));
});

test('a mirrored path is drawn on both sides', () => {
  const courses = { LU: [createPath(STRAIGHT_POSITIONS, true)] };

  const { arrays } = buildMeridianLines([{ id: 'LU', kind: 'regular' }], courses);

  expect(new Set(arrays.position.filter((_, index) => index % 3 === 0))).toEqual(
    new Set([0.5, -0.5]),
  );
});

test('a vessel that shares a course is drawn first and wider', () => {
  const meridians = [
    { id: 'KI', kind: 'regular' },
    { id: 'CV', kind: 'extraordinary' },
    { id: 'chong', kind: 'extraordinary' },
  ];

  expect(buildMeridianLines(meridians, { KI: [], CV: [], chong: [] }).metadata.styles).toEqual([
    { meridianId: 'chong', widthScale: 1.35 },
    { meridianId: 'KI', widthScale: 1 },
    { meridianId: 'CV', widthScale: 1 },
  ]);
});
