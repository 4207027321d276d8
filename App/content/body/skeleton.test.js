import { Quaternion, Vector3 } from 'three';
import { applySkinning, computeBoneTransforms } from './skeleton.js';

const SKELETON = {
  forearm: { parentName: 'upperArm', head: new Vector3(1, 0, 0) },
  upperArm: { parentName: null, head: new Vector3(0, 0, 0) },
};
const QUARTER_TURN = new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), Math.PI / 2);

function poseFingertip(rotations, influences) {
  const transforms = computeBoneTransforms(SKELETON, rotations);
  return applySkinning([new Vector3(2, 0, 0)], [influences], transforms)[0];
}

test('a bone without a rotation follows its parent', () => {
  const position = poseFingertip({ upperArm: QUARTER_TURN }, [{ boneName: 'forearm', weight: 1 }]);

  expect(position.distanceTo(new Vector3(0, 2, 0))).toBeCloseTo(0);
});

test('blends the bones by their normalized weights', () => {
  const position = poseFingertip({ forearm: QUARTER_TURN }, [
    { boneName: 'upperArm', weight: 0.2 },
    { boneName: 'forearm', weight: 0.2 },
  ]);

  expect(position.distanceTo(new Vector3(1.5, 0.5, 0))).toBeCloseTo(0);
});
