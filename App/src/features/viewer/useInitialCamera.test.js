import {
  PHONE_WINDOW,
  renderWithProviders,
  TABLET_WINDOW,
} from '../../../test/renderWithProviders';
import { UPPER_BODY_CAMERA } from './cameras';
import { useInitialCamera } from './useInitialCamera';

function HookHost() {
  useInitialCamera();
  return null;
}

test('starts a phone on the upper body', () => {
  const { services } = renderWithProviders(<HookHost />, { window: PHONE_WINDOW });

  expect(services.viewportController.setCamera).toHaveBeenCalledWith(UPPER_BODY_CAMERA);
});

test('leaves a tablet on the whole body', () => {
  const { services } = renderWithProviders(<HookHost />, { window: TABLET_WINDOW });

  expect(services.viewportController.setCamera).not.toHaveBeenCalled();
});
