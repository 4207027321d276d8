import { SphereGeometry, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { createSkin } from './skin';
import { createCurveThrough } from './skinCurve';

const RADIUS = 0.1;
const geometry = new SphereGeometry(RADIUS, 128, 64);
const skin = createSkin({ geometry, bvh: new MeshBVH(geometry) });

function getSpherePoint(x, y, z) {
  return skin.castOutward(new Vector3(), new Vector3(x, y, z));
}

test('a curve between two points of a sphere has the length of their great circle arc', () => {
  const curve = createCurveThrough(skin, [getSpherePoint(1, 0, 0), getSpherePoint(0, 0, 1)]);

  expect(curve.length).toBeCloseTo((Math.PI / 2) * RADIUS, 3);
});

test('a third of the length of a quarter circle is at 30 degrees', () => {
  const curve = createCurveThrough(skin, [getSpherePoint(1, 0, 0), getSpherePoint(0, 0, 1)]);

  const { position } = curve.getPointAtDistance(curve.length / 3);

  expect(position.angleTo(new Vector3(1, 0, 0))).toBeCloseTo(Math.PI / 6, 2);
});

test('projection skips nearer skin that faces the other way', () => {
  const { position } = skin.projectAlong(new Vector3(0, 0, -0.09), new Vector3(0, 0, 1));

  expect(position.z).toBeCloseTo(RADIUS, 3);
});

test('a projection that misses the skin is an error', () => {
  expect(() => skin.projectAlong(new Vector3(1, 0, 0), new Vector3(0, 0, 1))).toThrow(
    'no skin found from position [1,0,0]',
  );
});
