import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Dimensions, ScrollView } from 'react-native';
import {
  PHONE_WINDOW,
  renderWithProviders,
  TABLET_WINDOW,
} from '../../../test/renderWithProviders';
import { createStroke } from '../../../test/createStroke';
import { AtlasScene } from '../../scene';
import { getMeridianCamera, UPPER_BODY_CAMERA } from './cameras';
import { ViewerScreen } from './ViewerScreen';

// Jest has no GL context. The end-to-end tests cover the real scene.
jest.mock('../../scene', () => ({ AtlasScene: jest.fn(() => null) }));

const LANDSCAPE_PHONE_WINDOW = { width: 780, height: 360 };
const PORTRAIT_TABLET_WINDOW = { width: 820, height: 1180 };

const getSceneProps = () => AtlasScene.mock.lastCall[0];
const pressControl = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const tapPoints = (codes) => act(() => getSceneProps().onPointsPress(codes, { x: 600, y: 400 }));

function renderViewer({ window = TABLET_WINDOW, params, state } = {}) {
  const result = renderWithProviders(<ViewerScreen route={{ params }} />, { window, state });
  fireEvent(screen.getByTestId('viewer'), 'layout', { nativeEvent: { layout: window } });
  return result;
}

function resizeWindow(window) {
  act(() => Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } }));
  fireEvent(screen.getByTestId('viewer'), 'layout', { nativeEvent: { layout: window } });
}

test('shows four meridians on first launch', () => {
  renderViewer();

  expect(getSceneProps().meridianIds).toEqual(['ST', 'SP', 'PC', 'CV']);
});

test('shows all 20 meridians', () => {
  renderViewer();

  pressControl('button', 'Show all');

  expect(getSceneProps().meridianIds).toHaveLength(20);
});

test('clears meridians and pinned points', () => {
  renderViewer({ state: { layers: { pinnedPointCodes: ['LI4'] } } });

  pressControl('button', 'Clear');

  expect(getSceneProps().visiblePointCodes).toEqual([]);
});

test('counts and lists the points of an active category', () => {
  renderViewer();

  pressControl('checkbox', 'Source');

  expect(screen.getByText('Source · 12 points')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '太白 SP3' })).toBeOnTheScreen();
});

test('opens the detail of a tapped point without moving the camera', () => {
  const { services } = renderViewer();

  tapPoints(['SP6']);

  expect(screen.getByTestId('point-detail')).toBeOnTheScreen();
  expect(services.viewportController.flyToPoint).not.toHaveBeenCalled();
});

test('offers a choice between equally near points', () => {
  renderViewer();
  tapPoints(['HT6', 'HT7']);

  pressControl('menuitem', /HT7/);

  expect(getSceneProps().selectedPointCode).toBe('HT7');
});

test('gives a hint a badge for each category', () => {
  renderViewer();

  act(() => getSceneProps().onHintsChange(['SP3']));

  expect(screen.getByRole('button', { name: /SP3/ })).toHaveTextContent(/Stream.*Source/);
});

test('flies to a tapped hint', () => {
  const { services } = renderViewer();
  act(() => getSceneProps().onHintsChange(['SP3']));

  pressControl('button', /SP3/);

  expect(services.viewportController.flyToPoint).toHaveBeenCalledWith('SP3');
});

test('scrolls back to the nearest hint when the hints change', () => {
  renderViewer();
  act(() => getSceneProps().onHintsChange(['SP3', 'SP4']));
  fireEvent.scroll(screen.getByLabelText('Nearby points'), {
    nativeEvent: { contentOffset: { x: 120 } },
  });

  act(() => getSceneProps().onHintsChange(['ST36']));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 0, animated: false });
});

test('stops computing hints when they are switched off', () => {
  renderViewer();

  pressControl('switch', 'Hints');

  expect(getSceneProps().onHintsChange).toBeUndefined();
});

test('draws a highlighted meridian whose layer is off', () => {
  renderViewer();
  tapPoints(['SP6']);

  pressControl('button', 'Kidney');

  expect(getSceneProps().meridianIds).toContain('KI');
});

test('flies to the point that another screen asked for', () => {
  const { services } = renderViewer({ params: { pointCode: 'PC6' } });

  expect(services.viewportController.flyToPoint).toHaveBeenCalledWith('PC6');
});

test('keeps the camera clear of the sheet on a phone', () => {
  renderViewer({ window: PHONE_WINDOW });

  tapPoints(['SP6']);

  expect(getSceneProps().insets.bottom).toBeGreaterThan(PHONE_WINDOW.height / 2);
});

test('reaches the calculators through the overflow menu', async () => {
  const { navigation } = renderViewer({ window: PHONE_WINDOW });
  pressControl('button', 'More tools');

  pressControl('menuitem', 'Timing calculator');

  await waitFor(() => expect(navigation.navigate).toHaveBeenCalledWith('Timing'));
});

test('closes the drawer with the back button', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderViewer({ window: PHONE_WINDOW });
  pressControl('button', 'Layers');

  act(() => void addEventListener.mock.lastCall[1]());

  expect(screen.queryByText('All points')).not.toBeOnTheScreen();
});

test('reports the fallback to low detail', () => {
  renderViewer();

  act(() => getSceneProps().onLowDetailFallback());

  expect(screen.getByText(/less detail/)).toBeOnTheScreen();
});

test('gives the passages a taller sheet on a phone', () => {
  renderViewer({ window: PHONE_WINDOW });
  tapPoints(['SP6']);
  const overviewInset = getSceneProps().insets.bottom;

  pressControl('tab', 'Classics');

  expect(getSceneProps().insets.bottom).toBeGreaterThan(overviewInset);
});

test('keeps the tab of Point Detail after a rotation', () => {
  renderViewer();
  tapPoints(['SP6']);
  pressControl('tab', 'Classics');

  resizeWindow(PORTRAIT_TABLET_WINDOW);

  expect(screen.getByRole('tab', { name: 'Classics' })).toBeSelected();
});

test('does not turn the docked layers into a drawer after a rotation', () => {
  renderViewer();

  resizeWindow(PORTRAIT_TABLET_WINDOW);

  expect(screen.queryByText('All points')).not.toBeOnTheScreen();
});

test('docks Point Detail on a phone in landscape', () => {
  renderViewer({ window: LANDSCAPE_PHONE_WINDOW });

  tapPoints(['SP6']);

  expect(screen.getByTestId('docked-panel')).toBeOnTheScreen();
});

test('closes the docked layers with the back button on a phone in landscape', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderViewer({ window: LANDSCAPE_PHONE_WINDOW });
  pressControl('button', 'Layers');

  act(() => void addEventListener.mock.lastCall[1]());

  expect(screen.queryByText('All points')).not.toBeOnTheScreen();
});

test('gives no hints while names are hidden', () => {
  renderViewer({ state: { viewer: { areNamesHidden: true } } });

  expect(getSceneProps().onHintsChange).toBeUndefined();
});

test('shows the names again from their status pill', () => {
  renderViewer({ state: { viewer: { areNamesHidden: true } } });

  pressControl('button', 'Show names');

  expect(getSceneProps().areNamesHidden).toBe(false);
});

test('frames the trunk when see-through starts on a close-up of the ankle', () => {
  const { viewportController } = renderViewer().services;
  jest.spyOn(viewportController, 'getCamera').mockReturnValue({ target: [0.15, 0.1, 0], zoom: 6 });

  pressControl('switch', 'See-through');

  expect(viewportController.showRegion).toHaveBeenCalledWith('trunk');
});

test('frames a meridian when its course opens', () => {
  const { services } = renderViewer({ state: { viewer: { highlightedMeridianId: 'BL' } } });

  pressControl('button', 'Bladder · course');

  expect(services.viewportController.setCamera).toHaveBeenCalledWith(getMeridianCamera('BL'));
});

test('closes the see-through panel when drawing starts on a phone', () => {
  renderViewer({ window: PHONE_WINDOW });
  pressControl('switch', 'See-through');

  pressControl('switch', 'Draw');

  expect(screen.queryByText('Skin opacity')).not.toBeOnTheScreen();
});

test('leaves the strokes out of the picture of a preset', () => {
  renderViewer({ state: { drawing: { strokes: [createStroke('first')] } } });
  expect(getSceneProps().children).toBeTruthy();

  pressControl('button', 'Presets');

  expect(getSceneProps().children).toBeFalsy();
});

test('centres the body in the picture of a view, whatever panel is open', () => {
  renderViewer();

  pressControl('button', 'Presets');

  expect(getSceneProps().insets).toMatchObject({ left: 0, right: 0 });
});

test('keeps labels clear of the status pills and callouts', () => {
  renderViewer({ window: PHONE_WINDOW });

  fireEvent(screen.getByTestId('viewer-messages'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });

  const obstacleHeights = getSceneProps()
    .labelObstacles.filter(({ y }) => y > 0)
    .map(({ height }) => height);
  expect(Math.max(...obstacleHeights)).toBeGreaterThan(200);
});

test('leaves the model free of status pills while drawing on a phone', () => {
  renderViewer({ window: PHONE_WINDOW, state: { seeThrough: { isEnabled: true } } });

  pressControl('switch', 'Draw');

  expect(screen.queryByText('Organs and pathways')).not.toBeOnTheScreen();
});

test('widens the first view of a phone to the whole body for a category', () => {
  const { viewportController } = renderViewer({ window: PHONE_WINDOW }).services;
  jest.spyOn(viewportController, 'getCamera').mockReturnValue(UPPER_BODY_CAMERA);
  pressControl('button', 'Layers');

  pressControl('checkbox', 'Source');

  expect(viewportController.setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 1 }));
});
