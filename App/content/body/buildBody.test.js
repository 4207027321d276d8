import { createHash } from 'node:crypto';
import { Box3, FrontSide, Mesh, Raycaster, Vector3 } from 'three';
import { loadBody } from './loadBody.js';
import { mirrorVector } from './vectors.js';

const INDEX_SHA256_BY_MESH_VERSION = {
  1: '512e520b1510b62aefdef531d1894299d228624f4271737b5e23211b76be0d61',
};
const NIPPLE_VERTEX_INDEX = 8462;
const PERINEUM_VERTEX_INDEX = 4374;

const bodies = { full: loadBody('full'), low: loadBody('low') };

function getPosition(body, vertexIndex) {
  return new Vector3().fromArray(body.arrays.position, vertexIndex * 3);
}

test('meshVersion identifies the full-detail index buffer', () => {
  const { arrays, meshVersion } = bodies.full;

  const hash = createHash('sha256').update(arrays.index).digest('hex');

  expect(hash).toBe(INDEX_SHA256_BY_MESH_VERSION[meshVersion]);
});

test('the low level shares the leading vertices of the full level', () => {
  const lowPositions = bodies.low.arrays.position;

  expect(bodies.full.arrays.position.subarray(0, lowPositions.length)).toEqual(lowPositions);
});

test('the figure stands on y = 0 and is 1.72 m tall', () => {
  const { min, max } = new Box3().setFromArray(bodies.full.arrays.position);

  expect(min.y).toBeCloseTo(0, 4);
  expect(max.y).toBeCloseTo(1.72, 4);
});

test('the palms face forward, with the thumbs lateral', () => {
  const { joints } = bodies.full;

  const radialDirection = new Vector3(...joints['finger2-1.L'])
    .sub(new Vector3(...joints['finger5-1.L']))
    .normalize();

  expect(radialDirection.x).toBeGreaterThan(0.7);
  expect(radialDirection.z).toBeCloseTo(0, 1);
});

test('the two sides mirror each other', () => {
  const body = bodies.full;

  for (let vertexIndex = 0; vertexIndex < body.arrays.isInterior.length; vertexIndex += 97) {
    const mirrored = mirrorVector(getPosition(body, vertexIndex));
    expect(body.bvh.closestPointToPoint(mirrored).distance).toBeLessThan(1e-6);
  }
});

test('the chest is open and the perineum is occluded', () => {
  const { ambientOcclusion } = bodies.full.arrays;

  expect(ambientOcclusion[NIPPLE_VERTEX_INDEX]).toBeGreaterThan(220);
  expect(ambientOcclusion[PERINEUM_VERTEX_INDEX]).toBeLessThan(128);
});

test.each([
  ['the back of the eye socket', [0.03, 1.61, 0.11], 1],
  ['the mouth cavity', [0, 1.54, 0.11], 1],
  ['the tip of the nose', [0, 1.58, 0.2], 0],
  ['the upper eyelid', [0.03, 1.618, 0.15], 0],
])('isInterior near %s (%j) is %i', (_name, position, expected) => {
  const { arrays, bvh } = bodies.full;

  const { faceIndex } = bvh.closestPointToPoint(new Vector3(...position));

  expect(arrays.isInterior[arrays.index[faceIndex * 3]]).toBe(expected);
});

describe.each([
  ['full', 53514, 107024],
  ['low', 13380, 26756],
])('%s detail', (detailLevel, vertexCount, triangleCount) => {
  const { arrays, bvh, geometry } = bodies[detailLevel];

  test(`has ${vertexCount} vertices and ${triangleCount} triangles`, () => {
    expect(arrays.position).toHaveLength(vertexCount * 3);
    expect(arrays.ambientOcclusion).toHaveLength(vertexCount);
    expect(arrays.index).toHaveLength(triangleCount * 3);
  });

  test.each([0.3, 0.7, 1.1, 1.4])(
    'the BVH hits the same triangle as brute force at y = %d',
    (y) => {
      const raycaster = new Raycaster(new Vector3(0.11, y, 1), new Vector3(0, 0, -1));

      const [expected] = raycaster.intersectObject(new Mesh(geometry));

      expect(bvh.raycastFirst(raycaster.ray, FrontSide).faceIndex).toBe(expected.faceIndex);
    },
  );
});
