import fc from 'fast-check';
import { isHiddenFromEye, loadSceneModel, viewArbitrary } from '../../../test/sceneFixtures';
import { isOccluded } from './visibility';

const model = loadSceneModel();

test('isOccluded agrees with a ray from the camera for every marker', () => {
  fc.assert(
    fc.property(viewArbitrary(model), (view) => {
      const mismatches = model.markers.filter(
        (marker) => isOccluded(view, model.bvh, marker) !== isHiddenFromEye(view, model, marker),
      );

      expect(mismatches.map(({ code }) => code)).toEqual([]);
    }),
    { seed: 3, numRuns: 100 },
  );
});
