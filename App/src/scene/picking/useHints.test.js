import { renderHook } from '@testing-library/react-native';
import { loadSceneModel, TABLET_VIEWPORT } from '../../../test/sceneFixtures';
import { createCameraRig } from '../camera/createCameraRig';
import { HOME_POSE } from '../camera/poses';
import { useHints } from './useHints';

const model = loadSceneModel();

function renderHints() {
  const rig = createCameraRig();
  rig.setViewport(TABLET_VIEWPORT);
  const onHintsChange = jest.fn();
  renderHook(() => useHints(rig, model, 5, onHintsChange));
  onHintsChange.mockClear();
  const centerOn = (code) =>
    rig.jumpTo({ ...HOME_POSE, target: model.markersByCode.get(code)[0].position });
  return { rig, centerOn, onHintsChange };
}

beforeEach(() => jest.useFakeTimers());

test('refreshes at most once in 200 ms, and ends on the final view', () => {
  const { centerOn, onHintsChange } = renderHints();

  for (let number = 3; number <= 22; number++) {
    centerOn(`CV${number}`);
    jest.advanceTimersByTime(50);
  }

  expect(onHintsChange).toHaveBeenCalledTimes(5);
  expect(onHintsChange.mock.lastCall[0][0]).toBe('CV22');
});

test('does not report hints that have not changed', () => {
  const { rig, onHintsChange } = renderHints();

  rig.jumpTo(HOME_POSE);
  jest.runAllTimers();

  expect(onHintsChange).not.toHaveBeenCalled();
});
