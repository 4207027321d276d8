import { ORGAN_IDS, TRIPLE_BURNER_ID } from '../../src/domain/anatomy';
import { readPartMeshes } from '../../test/organMeshes';
import { computeCentroid } from '../body/vectors';
import { readGeneratedArchive } from '../generatedFiles';
import { createSkinFinder } from './skinSurface';

/** A simplified surface may stray this far from its field. The error is hidden at a contact. */
const MAX_PENETRATIONS = { full: 0.0015, low: 0.003 };

function getTriangleCount(fileName) {
  return readGeneratedArchive(fileName).arrays.index.length / 3;
}

function getPenetration(mesh, other) {
  const insideVertices = mesh.vertices.filter(other.containsPoint);
  return Math.max(0, ...insideVertices.map(other.getSurfaceDistance));
}

describe.each(['full', 'low'])('organs at %s detail', (detailLevel) => {
  const meshes = readPartMeshes(detailLevel);
  const getMeshes = (organId) => meshes.filter((mesh) => mesh.organId === organId);
  const getVertices = (organId) => getMeshes(organId).flatMap((mesh) => mesh.vertices);
  const findSkin = createSkinFinder(detailLevel);

  test.each(ORGAN_IDS)('%s lies inside the skin', (organId) => {
    const skinDistances = getVertices(organId).map((vertex) => findSkin(vertex).distance);

    expect(skinDistances.length).toBeGreaterThan(0);
    expect(Math.max(...skinDistances)).toBeLessThan(0);
  });

  test('no organ penetrates a neighbour', () => {
    const solids = meshes.filter(
      (mesh) => mesh.organId !== TRIPLE_BURNER_ID && mesh.name !== 'surfaceTubes',
    );

    const penetrations = solids.flatMap((mesh) =>
      solids
        .filter((other) => other.organId !== mesh.organId)
        .map((other) => ({
          pair: `${mesh.organId} in ${other.organId}`,
          depth: getPenetration(mesh, other),
        })),
    );

    expect(penetrations.filter(({ depth }) => depth > MAX_PENETRATIONS[detailLevel])).toEqual([]);
  });

  test.each([
    ['liver', 'right', -1],
    ['gallbladder', 'right', -1],
    ['heart', 'left', 1],
    ['stomach', 'left', 1],
    ['spleen', 'left', 1],
  ])('%s is on the subject’s %s', (organId, _side, expectedSign) => {
    expect(Math.sign(computeCentroid(getVertices(organId)).x)).toBe(expectedSign);
  });

  test('the triple burner is three regions, one above another', () => {
    const [upper, middle, lower] = getMeshes(TRIPLE_BURNER_ID).map((mesh) => mesh.bounds);

    expect(upper.min.y).toBeGreaterThan(middle.max.y);
    expect(middle.min.y).toBeGreaterThan(lower.max.y);
  });

  test('the triple burner’s triangles follow those of the solid organs', () => {
    expect(meshes.slice(-3)).toEqual(getMeshes(TRIPLE_BURNER_ID));
  });
});

test('organs and pathways have at most 110,000 triangles', () => {
  expect(
    getTriangleCount('organs-full.bin') + getTriangleCount('pathways.bin'),
  ).toBeLessThanOrEqual(110_000);
});

test('low detail has less than a third of the triangles', () => {
  expect(getTriangleCount('organs-low.bin')).toBeLessThan(getTriangleCount('organs-full.bin') / 3);
});
