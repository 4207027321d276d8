import { Triangle, Vector3 } from 'three';
import {
  isHiddenFromEye,
  loadSceneModel,
  PHONE_VIEWPORT,
  TABLET_VIEWPORT,
} from '../../test/sceneFixtures';
import { getPoints } from '../domain/atlas';
import { isInsideRect, NO_INSETS, projectPosition } from './camera/view';
import { createViewportController } from './createViewportController';

const model = loadSceneModel();

function createController(viewport = TABLET_VIEWPORT) {
  const controller = createViewportController();
  controller.scene.setViewport(viewport);
  controller.scene.setModel(model);
  return controller;
}

/** Runs the camera's animations to their end, and returns the view. */
function finishFlight({ scene: { rig } }) {
  jest.advanceTimersByTime(1000);
  rig.advance();
  jest.runOnlyPendingTimers();
  return rig.getView();
}

function isClearOfPanels(view, marker) {
  return isInsideRect(projectPosition(view, marker.position), view.rect, 20);
}

function isOnShow(view, marker) {
  return isClearOfPanels(view, marker) && !isHiddenFromEye(view, model, marker);
}

beforeEach(() => jest.useFakeTimers());

describe.each([TABLET_VIEWPORT, PHONE_VIEWPORT])('flyToPoint at $width dp', (viewport) => {
  function listHiddenCodes(prepareFlight) {
    const controller = createController(viewport);
    const codes = getPoints().map(({ code }) => code);
    expect(codes).toHaveLength(362);
    return codes.filter((code) => {
      prepareFlight(controller, code);
      controller.flyToPoint(code);
      return !isOnShow(finishFlight(controller), controller.scene.getActiveMarker(code));
    });
  }

  test('shows every point but GV28, starting from the home view', () => {
    expect(listHiddenCodes((controller) => controller.reset())).toEqual(['GV28']);
  });

  test('shows every point but GV28 on the right side, starting from the previous point', () => {
    const tapRightSide = ({ scene }, code) =>
      scene.setActiveMarkers([model.markersByCode.get(code).at(-1)]);

    expect(listHiddenCodes(tapRightSide)).toEqual(['GV28']);
  });

  test('centres GV28, which is marked as concealed so that the skin fades', () => {
    const controller = createController(viewport);

    controller.flyToPoint('GV28');

    const marker = controller.scene.getActiveMarker('GV28');
    expect(marker.isConcealed).toBe(true);
    expect(isClearOfPanels(finishFlight(controller), marker)).toBe(true);
  });
});

test.each([
  ['left', 1],
  ['right', -1],
])('from the %s, flyToPoint goes to the nearer side', (side, expectedSign) => {
  const controller = createController();
  controller.showView(side);

  controller.flyToPoint('GB34');

  expect(Math.sign(finishFlight(controller).pose.target.x)).toBe(expectedSign);
});

test('flyToPoint goes to the side that was tapped, even if it is farther', () => {
  const controller = createController();
  controller.showView('left');
  controller.scene.setActiveMarkers(model.markersByCode.get('GB34').slice(1));

  controller.flyToPoint('GB34');

  expect(finishFlight(controller).pose.target.x).toBeLessThan(0);
});

test('a flight requested before the model loads happens when it has', () => {
  const controller = createViewportController();
  controller.flyToPoint('BL23');

  controller.scene.setViewport(TABLET_VIEWPORT);
  controller.scene.setModel(model);

  expect(isOnShow(finishFlight(controller), controller.scene.getActiveMarker('BL23'))).toBe(true);
});

test('with reduced motion a flight takes no frames', () => {
  const controller = createController();
  controller.scene.rig.setIsMotionReduced(true);

  controller.showView('back');

  expect(controller.scene.rig.getView().pose.azimuth).toBe(Math.PI);
});

test.each([
  ['head', ['GV24+', 'CV24']],
  ['trunk', ['CV22', 'CV2', 'LU1']],
  ['hand', ['LU9', 'PC8', 'LU10']],
  ['foot', ['SP3', 'LR3', 'KI3', 'LR1']],
  ['sole', ['KI1']],
])('the %s region shows %j', (regionId, codes) => {
  const controller = createController(PHONE_VIEWPORT);

  controller.showRegion(regionId);

  const view = finishFlight(controller);
  expect(codes.filter((code) => isOnShow(view, model.markersByCode.get(code)[0]))).toEqual(codes);
});

test.each([
  ['a side panel', TABLET_VIEWPORT, 'PC8'],
  ['a sheet', PHONE_VIEWPORT, 'SP6'],
])('the selected point stays clear when %s opens', (_name, viewport, code) => {
  const controller = createController({ ...viewport, insets: NO_INSETS });
  controller.zoomBy(1.1);
  const marker = controller.scene.getActiveMarker(code);

  controller.scene.setViewport(viewport, marker);

  expect(isOnShow(finishFlight(controller), marker)).toBe(true);
});

test('setCamera restores what getCamera returned', () => {
  const source = createController();
  source.flyToPoint('GB20');
  const expectedView = finishFlight(source);
  const controller = createController();

  controller.setCamera(JSON.parse(JSON.stringify(source.getCamera())));

  const view = finishFlight(controller);
  expect(view.eye.distanceTo(expectedView.eye)).toBeLessThan(1e-9);
  expect(view.focalLengthDp).toBeCloseTo(expectedView.focalLengthDp);
});

test('a rest listener is called once at the end of a flight', () => {
  const controller = createController();
  const listener = jest.fn();
  controller.subscribeToCameraRest(listener);

  controller.showRegion('hand');
  finishFlight(controller);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an idle camera asks for no frames', () => {
  const controller = createController();
  controller.showRegion('hand');
  finishFlight(controller);
  const requestFrame = jest.fn();
  controller.scene.rig.changed.subscribe(requestFrame);

  finishFlight(controller);

  expect(requestFrame).not.toHaveBeenCalled();
});

test('raycastSkin returns a triangle and weights that give back its position', () => {
  const controller = createController();
  const { x, y } = projectPosition(controller.scene.rig.getView(), new Vector3(0.05, 1.2, 0.1));

  const { triangleId, barycentricCoordinates, position } = controller.raycastSkin(x, y);

  const mesh = controller.getFullDetailMesh();
  const corners = [0, 1, 2].map((corner) =>
    new Vector3().fromArray(mesh.position, mesh.index[triangleId * 3 + corner] * 3),
  );
  const weights = new Triangle(...corners).getBarycoord(new Vector3(...position), new Vector3());
  expect(weights.distanceTo(new Vector3(...barycentricCoordinates))).toBeLessThan(1e-6);
});

test('raycastSkin returns null beside the body', () => {
  expect(createController().raycastSkin(1, 1)).toBeNull();
});

test('captureImage rejects while no scene is rendered', async () => {
  await expect(createController().captureImage()).rejects.toThrow('requires a rendered AtlasScene');
});
