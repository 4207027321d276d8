import { loadSceneModel, TABLET_VIEWPORT } from '../../../test/sceneFixtures';
import { createCameraRig } from './createCameraRig';
import { createDragHandlers } from './createDragHandlers';
import { HOME_POSE } from './poses';

const model = loadSceneModel();
const START = { x: 600, y: 400, numberOfPointers: 1 };
const ONE_FINGER_MOVE = { x: 650, y: 400, changeX: 50, changeY: 0, numberOfPointers: 1 };
const TWO_FINGER_MOVE = { ...ONE_FINGER_MOVE, numberOfPointers: 2 };
const FLING = { velocityX: 900, velocityY: 0 };

function beginDrag(drawHandlers) {
  const rig = createCameraRig();
  rig.setViewport(TABLET_VIEWPORT);
  const drag = createDragHandlers(rig, model, () => drawHandlers);
  drag.onBegin(START);
  return { rig, drag, getPose: () => rig.getView().pose };
}

function createDrawHandlers() {
  return { onStart: jest.fn(), onMove: jest.fn(), onEnd: jest.fn(), onCancel: jest.fn() };
}

function advanceFrame(rig) {
  jest.advanceTimersByTime(100);
  rig.advance();
}

beforeEach(() => jest.useFakeTimers());

test('one finger turns the body with it', () => {
  const { drag, getPose } = beginDrag();

  drag.onChange(ONE_FINGER_MOVE);

  expect(getPose().azimuth).toBeLessThan(0);
});

test('two fingers pan without turning', () => {
  const { drag, getPose } = beginDrag();

  drag.onChange(TWO_FINGER_MOVE);

  expect(getPose().azimuth).toBe(0);
  expect(getPose().target.x).toBeLessThan(0);
});

test('the finger that stays down after a pinch does not turn the body', () => {
  const { drag, getPose } = beginDrag();
  drag.onTouchesDown({ numberOfTouches: 2 });

  drag.onChange(ONE_FINGER_MOVE);

  expect(getPose()).toBe(HOME_POSE);
});

test('a fling keeps turning until the next touch', () => {
  const { rig, drag, getPose } = beginDrag();
  drag.onEnd(FLING, true);
  drag.onFinalize();
  advanceFrame(rig);
  const coastedAzimuth = getPose().azimuth;

  drag.onBegin(START);
  advanceFrame(rig);

  expect(coastedAzimuth).toBeLessThan(0);
  expect(getPose().azimuth).toBe(coastedAzimuth);
});

test('there is no inertia with reduced motion', () => {
  const { rig, drag, getPose } = beginDrag();
  rig.setIsMotionReduced(true);

  drag.onEnd(FLING, true);
  advanceFrame(rig);

  expect(getPose()).toBe(HOME_POSE);
});

test('in draw mode one finger draws and leaves the camera alone', () => {
  const drawHandlers = createDrawHandlers();
  const { rig, drag, getPose } = beginDrag(drawHandlers);

  drag.onChange(ONE_FINGER_MOVE);
  drag.onEnd(FLING, true);
  drag.onFinalize();
  advanceFrame(rig);

  expect(drawHandlers.onStart).toHaveBeenCalledWith({ x: 600, y: 400 });
  expect(drawHandlers.onMove).toHaveBeenCalledWith({ x: 650, y: 400 });
  expect(drawHandlers.onEnd).toHaveBeenCalledTimes(1);
  expect(getPose()).toBe(HOME_POSE);
});

test('in draw mode a second finger cancels the stroke and turns the body', () => {
  const drawHandlers = createDrawHandlers();
  const { drag, getPose } = beginDrag(drawHandlers);

  drag.onTouchesDown({ numberOfTouches: 2 });
  drag.onChange(TWO_FINGER_MOVE);
  drag.onFinalize();

  expect(drawHandlers.onCancel).toHaveBeenCalledTimes(1);
  expect(drawHandlers.onEnd).not.toHaveBeenCalled();
  expect(getPose().azimuth).toBeLessThan(0);
});
