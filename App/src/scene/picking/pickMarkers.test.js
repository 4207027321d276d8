import fc from 'fast-check';
import {
  createHomeView,
  listVisibleByDistance,
  loadSceneModel,
  uniformArbitrary,
  viewArbitrary,
} from '../../../test/sceneFixtures';
import { projectPosition } from '../camera/view';
import { MAX_CHOICE_COUNT, pickMarkers, TIE_TOLERANCE_DP, TOUCH_RADIUS_DP } from './pickMarkers';

const model = loadSceneModel();
const [ST25, CV12, CV13] = ['ST25', 'CV12', 'CV13'].map((code) => model.markersByCode.get(code)[0]);

function pickCodes(view, markers, screenPoint) {
  return pickMarkers(view, model.bvh, markers, screenPoint).map(({ marker }) => marker.code);
}

test.each([
  [43, ['ST25']],
  [45, []],
])('a touch %d dp from a marker picks %j', (offset, expectedCodes) => {
  const view = createHomeView();
  const { x, y } = projectPosition(view, ST25.position);

  expect(pickCodes(view, [ST25], { x: x + offset, y })).toEqual(expectedCodes);
});

test('never picks through the body', () => {
  const view = createHomeView({ azimuth: Math.PI });

  expect(pickCodes(view, [ST25], projectPosition(view, ST25.position))).toEqual([]);
});

test('offers both points when the touch is midway between them', () => {
  const view = createHomeView({ zoom: 3 });
  const midpoint = projectPosition(view, CV12.position.clone().lerp(CV13.position, 0.49));

  expect(pickCodes(view, model.markers, midpoint)).toEqual(['CV12', 'CV13']);
});

test('agrees with testing every marker', () => {
  const offsetArbitrary = uniformArbitrary(-60, 60);
  fc.assert(
    fc.property(
      viewArbitrary(model),
      offsetArbitrary,
      offsetArbitrary,
      (view, offsetX, offsetY) => {
        const touch = { x: view.center.x + offsetX, y: view.center.y + offsetY };
        const visible = listVisibleByDistance(view, model, touch, TOUCH_RADIUS_DP);
        const expectedCodes = visible
          .filter(({ distance }) => distance <= visible[0].distance + TIE_TOLERANCE_DP)
          .slice(0, MAX_CHOICE_COUNT)
          .map(({ marker }) => marker.code);

        expect(pickCodes(view, model.markers, touch)).toEqual(expectedCodes);
      },
    ),
    { seed: 44, numRuns: 200 },
  );
});
