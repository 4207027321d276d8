import fc from 'fast-check';
import {
  createHomeView,
  listVisibleByDistance,
  loadSceneModel,
  viewArbitrary,
} from '../../../test/sceneFixtures';
import { getHintRadiusDp, MAX_HINT_COUNT, selectHints } from './selectHints';

const model = loadSceneModel();
const target = model.markersByCode.get('CV12')[0].position;

test('the radius is centimetres on the body at any zoom', () => {
  const getHints = (zoom) => selectHints(createHomeView({ target, zoom }), model, 3);

  expect(getHints(1)[0]).toBe('CV12');
  expect(getHints(1).length).toBeLessThan(MAX_HINT_COUNT);
  expect(getHints(12)).toEqual(getHints(1));
});

test('from behind, the points of the back replace those of the abdomen', () => {
  const codes = selectHints(createHomeView({ target, azimuth: Math.PI }), model, 15);

  expect(codes).toHaveLength(MAX_HINT_COUNT);
  expect(codes.filter((code) => !/^(BL|GV)/.test(code))).toEqual([]);
});

test('agrees with testing every marker', () => {
  fc.assert(
    fc.property(viewArbitrary(model), fc.integer({ min: 2, max: 15 }), (view, radiusCm) => {
      const radiusDp = getHintRadiusDp(view, model, radiusCm);
      const expectedCodes = listVisibleByDistance(view, model, view.center, radiusDp)
        .slice(0, MAX_HINT_COUNT)
        .map(({ marker }) => marker.code);

      expect(selectHints(view, model, radiusCm)).toEqual(expectedCodes);
    }),
    { seed: 8, numRuns: 150 },
  );
});
