import fc from 'fast-check';
import { PerspectiveCamera, Vector3 } from 'three';
import {
  createHomeView,
  loadSceneModel,
  PHONE_VIEWPORT,
  TABLET_VIEWPORT,
  viewArbitrary,
} from '../../../test/sceneFixtures';
import { applyView, createScreenRay, isInsideRect, projectPosition } from './view';

const model = loadSceneModel();
const caseArbitraries = [viewArbitrary(model), fc.constantFrom(...model.markers)];

test('projectPosition agrees with the camera that renders the view', () => {
  fc.assert(
    fc.property(...caseArbitraries, (view, { position }) => {
      const camera = new PerspectiveCamera();
      applyView(view, camera);
      camera.updateMatrixWorld();

      const clipPosition = position.clone().project(camera);
      const { x, y } = projectPosition(view, position);
      expect(x).toBeCloseTo(((1 + clipPosition.x) * view.viewport.width) / 2, 3);
      expect(y).toBeCloseTo(((1 - clipPosition.y) * view.viewport.height) / 2, 3);
      expect(Math.abs(clipPosition.z)).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});

test('the ray through a projected position passes through that position', () => {
  fc.assert(
    fc.property(...caseArbitraries, (view, { position }) => {
      const ray = createScreenRay(view, projectPosition(view, position));

      expect(ray.distanceToPoint(position)).toBeLessThan(1e-6);
    }),
    { seed: 2 },
  );
});

test.each([TABLET_VIEWPORT, PHONE_VIEWPORT])(
  'the home view fits the body between the panels at $width dp',
  (viewport) => {
    const view = createHomeView({}, viewport);
    const { position } = model.body.arrays;
    const isVertexInside = (vertex) =>
      isInsideRect(projectPosition(view, new Vector3().fromArray(position, vertex * 3)), view.rect);

    expect([...Array(position.length / 3).keys()].every(isVertexInside)).toBe(true);
  },
);
