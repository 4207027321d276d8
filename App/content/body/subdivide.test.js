import { Vector3 } from 'three';
import { computeVertexNormals } from './quadMesh.js';
import { interpolateVertexValues, subdivideMesh } from './subdivide.js';

const CUBE = {
  positions: [-1, 1].flatMap((x) =>
    [-1, 1].flatMap((y) => [-1, 1].map((z) => new Vector3(x, y, z))),
  ),
  quads: [
    [0, 1, 3, 2],
    [4, 6, 7, 5],
    [0, 4, 5, 1],
    [2, 3, 7, 6],
    [0, 2, 6, 4],
    [1, 5, 7, 3],
  ],
};

test('adds a vertex for each face and edge, and splits each quad in four', () => {
  const { positions, quads } = subdivideMesh(CUBE);

  expect([positions.length, quads.length]).toEqual([8 + 6 + 12, 24]);
});

test('keeps the index of each cube corner and moves it to 5/9 of its position', () => {
  const { positions } = subdivideMesh(CUBE);

  CUBE.positions.forEach((corner, vertexIndex) => {
    const expected = corner.clone().multiplyScalar(5 / 9);
    expect(positions[vertexIndex].distanceTo(expected)).toBeCloseTo(0, 10);
  });
});

test('keeps the faces wound outward', () => {
  const mesh = subdivideMesh(CUBE);

  computeVertexNormals(mesh).forEach((normal, vertexIndex) => {
    expect(normal.angleTo(mesh.positions[vertexIndex])).toBeCloseTo(0);
  });
});

test('interpolates vertex values at the new vertices', () => {
  const { positions, parentIndices } = subdivideMesh(CUBE);

  const values = interpolateVertexValues(
    CUBE.positions.map(({ x }) => x),
    parentIndices,
  );

  expect(values).toEqual(positions.map(({ x }) => Math.sign(x)));
});
