import { Vector3 } from 'three';
import { findMirrorIndices, symmetrizePositions } from './symmetry.js';

test('pairs mirror images and maps a midline vertex to itself', () => {
  const positions = [new Vector3(1, 2, 3), new Vector3(0, 2, 3), new Vector3(-1, 2, 3)];

  expect(findMirrorIndices(positions)).toEqual([2, 1, 0]);
});

test('names a vertex without a mirror image', () => {
  expect(() => findMirrorIndices([new Vector3(1, 0, 0)])).toThrow('Vertex 0 has no mirror image');
});

test('averages the two sides', () => {
  const positions = symmetrizePositions([new Vector3(1, 2, 0), new Vector3(-3, 4, 0)], [1, 0]);

  expect(positions).toEqual([new Vector3(2, 3, 0), new Vector3(-2, 3, 0)]);
});
