import { PNG } from 'pngjs';
import { SphereGeometry } from 'three';
import { createSolidMesh } from './meshes.js';
import { renderSheet } from './renderSheet.js';

const TILE_SIZE_PX = 120;
const FRONT_VIEW = { target: [0, 0, 0], azimuth: 0, span: 0.4 };

function createSphere(color, z = 0) {
  const { attributes, index } = new SphereGeometry(0.1).translate(0, 0, z);
  const [position, normal] = [attributes.position.array, attributes.normal.array];
  return createSolidMesh({ position, normal, index: index.array }, color);
}

async function renderImage(views, scene) {
  return PNG.sync.read(Buffer.from(await renderSheet(views, scene, TILE_SIZE_PX)));
}

async function getDominantCenterChannel(view, scene) {
  const { data } = await renderImage([view], scene);
  const offset = (TILE_SIZE_PX / 2) * (TILE_SIZE_PX + 1) * 4;
  const channels = [...data.subarray(offset, offset + 3)];
  return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}

test('lays the views out in a grid', async () => {
  const image = await renderImage(Array(5).fill(FRONT_VIEW), { meshes: [] });

  expect([image.width, image.height]).toEqual([3 * TILE_SIZE_PX, 2 * TILE_SIZE_PX]);
});

test.each([
  [{ azimuth: 0 }, 'green'],
  [{ azimuth: 180 }, 'red'],
  [{ azimuth: 0, clip: 0.15 }, 'red'],
])('draws the nearest unclipped mesh for %j', async (fields, expected) => {
  const meshes = [createSphere([0, 255, 0], 0.3), createSphere([255, 0, 0])];

  expect(await getDominantCenterChannel({ ...FRONT_VIEW, ...fields }, { meshes })).toBe(expected);
});

test.each([
  [0.1, 'green'],
  [-0.1, 'red'],
])('draws a marker at z = %d only if it is unoccluded', async (z, expected) => {
  const markers = [{ position: [0, 0, z], color: '#00ff00', label: 'LU9' }];
  const scene = { meshes: [createSphere([255, 0, 0])], markers };

  expect(await getDominantCenterChannel(FRONT_VIEW, scene)).toBe(expected);
});
