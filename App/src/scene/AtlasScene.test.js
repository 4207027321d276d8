import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { AppState } from 'react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { AtlasScene, createViewportController } from './index';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 900, height: 1000 } } };

/** `unreadablePattern` matches the asset paths that fail to load while it is set. */
function renderScene(props, unreadablePattern) {
  const assets = { unreadablePattern, requestedPaths: [] };
  async function loadAssetBytes(assetPath) {
    assets.requestedPaths.push(assetPath);
    if (assets.unreadablePattern?.test(assetPath)) throw new Error('Out of memory');
    return new Uint8Array(fs.readFileSync(assetPath));
  }
  const controller = createViewportController();
  const callbacks = { onLowDetailFallback: jest.fn(), onPointsPress: jest.fn() };
  renderWithProviders(
    <AtlasScene
      controller={controller}
      meridianIds={['SP']}
      visiblePointCodes={['SP6', 'PC6']}
      labelLanguage="chinese"
      {...callbacks}
      {...props}
    />,
    { services: { loadAssetBytes } },
  );
  fireEvent(screen.getByTestId('atlas-scene'), 'layout', LAYOUT_EVENT);
  return { assets, controller, ...callbacks };
}

const findLabel = () => screen.findByRole('button', { name: '三阴交 SP6' });

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('shows a loading state until the first frame', async () => {
  renderScene();

  expect(screen.getByText('Loading the 3D model…')).toBeOnTheScreen();
  await findLabel();
});

test('a screen reader can open a point from its label', async () => {
  const { onPointsPress } = renderScene();

  fireEvent(await findLabel(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

  expect(onPointsPress).toHaveBeenCalledWith(['SP6'], expect.any(Object));
});

test('falls back to low detail when the full mesh cannot be loaded', async () => {
  const { assets, controller } = renderScene({}, /body-full/);

  await findLabel();

  expect(assets.requestedPaths).toContainEqual(expect.stringContaining('body-low'));
  expect(controller.getFullDetailMesh()).toBeNull();
});

test('a memory warning falls back to low detail, and strokes keep the full mesh', async () => {
  const { assets, controller } = renderScene();
  await findLabel();
  const fullIndexCount = controller.getFullDetailMesh().index.length;
  const [, handleWarning] = AppState.addEventListener.mock.calls.findLast(
    ([type]) => type === 'memoryWarning',
  );

  act(() => handleWarning());

  expect(assets.requestedPaths).toContainEqual(expect.stringContaining('body-low'));
  await waitFor(() => expect(controller.getFullDetailMesh()?.index.length).toBe(fullIndexCount));
});

test('offers a retry when both detail levels fail', async () => {
  const { assets, onLowDetailFallback } = renderScene({}, /body-/);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  expect(onLowDetailFallback).not.toHaveBeenCalled();
  assets.unreadablePattern = null;
  fireEvent.press(retryButton);

  expect(await findLabel()).toBeOnTheScreen();
});
