import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/createFakeServices';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useAnatomy } from './useAnatomy';

function renderUseAnatomy(options, loadAssetBytes = jest.fn(createFakeServices().loadAssetBytes)) {
  const result = {};
  function Probe(props) {
    Object.assign(result, useAnatomy({ detailLevel: 'full', ...props }));
    return null;
  }
  const { rerender } = renderWithProviders(<Probe {...options} />, {
    services: { loadAssetBytes },
  });
  const waitUntilLoaded = () => waitFor(() => expect(result.anatomy).not.toBeNull());
  return {
    result,
    loadAssetBytes,
    waitUntilLoaded,
    update: (props) => rerender(<Probe {...props} />),
  };
}

test('loads nothing before see-through is first enabled', () => {
  const { loadAssetBytes } = renderUseAnatomy({ isEnabled: false });

  expect(loadAssetBytes).not.toHaveBeenCalled();
});

test('keeps the buffers when see-through is turned off and on', async () => {
  const { loadAssetBytes, waitUntilLoaded, update } = renderUseAnatomy({ isEnabled: true });
  await waitUntilLoaded();
  loadAssetBytes.mockClear();

  update({ isEnabled: false });
  update({ isEnabled: true });

  expect(loadAssetBytes).not.toHaveBeenCalled();
});

test('loads the low-detail buffers after a fallback', async () => {
  const { loadAssetBytes, waitUntilLoaded, update } = renderUseAnatomy({ isEnabled: true });
  await waitUntilLoaded();

  update({ isEnabled: true, detailLevel: 'low' });
  await waitUntilLoaded();

  expect(loadAssetBytes).toHaveBeenCalledWith(expect.stringMatching(/organs-low\.bin$/));
});

test('reports a failure', async () => {
  const error = new Error('asset read failed');

  const { result } = renderUseAnatomy({ isEnabled: true }, jest.fn().mockRejectedValue(error));

  await waitFor(() => expect(result).toEqual({ anatomy: null, error }));
});
