import {
  areOrgansInView,
  getMeridianCamera,
  UPPER_BODY_CAMERA,
  widenOverviewCamera,
} from './cameras';

const getViewOffset = ({ position, target }) =>
  position.map((value, axis) => Math.sign(value - target[axis]));

test.each([
  ['ST', 'front', [0, 0, 1]],
  ['LU', 'front', [0, 0, 1]],
  ['BL', 'back', [0, 0, -1]],
  ['GV', 'back', [0, 0, -1]],
  ['GB', 'left', [1, 0, 0]],
])('shows %s from the %s', (meridianId, _side, expectedOffset) => {
  expect(getViewOffset(getMeridianCamera(meridianId))).toEqual(expectedOffset);
});

test('moves closer to an arm meridian than to one that spans the body', () => {
  expect(getMeridianCamera('LU').zoom).toBeGreaterThan(2 * getMeridianCamera('BL').zoom);
});

test.each([
  ['a close-up of the chest', { target: [0, 1.3, 0.1], zoom: 4 }, true],
  ['a close-up of the ankle', { target: [0.15, 0.1, 0], zoom: 4 }, false],
  ['a close-up of the hand', { target: [0.45, 1, 0.2], zoom: 4 }, false],
  ['the upper body', UPPER_BODY_CAMERA, false],
])('decides whether %s shows the organs', (_name, camera, expected) => {
  expect(areOrgansInView(camera)).toBe(expected);
});

test('keeps the direction when it widens an overview', () => {
  const camera = widenOverviewCamera({ position: [0, 1.2, -3], target: [0, 1.2, 0], zoom: 1.5 });

  expect(getViewOffset(camera)).toEqual([0, 0, -1]);
});

test('does not widen a close-up', () => {
  expect(widenOverviewCamera({ ...UPPER_BODY_CAMERA, zoom: 5 })).toBeNull();
});
