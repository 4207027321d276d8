import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { OrganCallout } from '.';

function renderLiverCallout(organIds = ['liver', 'heart']) {
  const callbacks = { onClose: jest.fn(), onShowMeridian: jest.fn() };
  const { store } = renderWithProviders(<OrganCallout organId="liver" {...callbacks} />, {
    state: { seeThrough: { isEnabled: true, organIds } },
  });
  return { ...callbacks, store };
}

test('names the organ in both languages', () => {
  renderLiverCallout();

  expect(screen.getByText('Liver')).toBeOnTheScreen();
  expect(screen.getByText('肝 gān · Zang organ')).toBeOnTheScreen();
});

test('offers the organ’s meridian', () => {
  const { onShowMeridian } = renderLiverCallout();

  fireEvent.press(screen.getByRole('button', { name: 'Liver meridian' }));

  expect(onShowMeridian).toHaveBeenCalledWith('LR');
});

test('turns on the organ’s pathway', () => {
  const { store } = renderLiverCallout();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Pathway' }));

  expect(store.getState().seeThrough.pathwayIds).toEqual(['LR']);
});

test('hides the organ and closes', () => {
  const { store, onClose } = renderLiverCallout();

  fireEvent.press(screen.getByRole('button', { name: 'Hide' }));

  expect(store.getState().seeThrough.organIds).toEqual(['heart']);
  expect(onClose).toHaveBeenCalled();
});

test('is absent for a hidden organ', () => {
  renderLiverCallout(['heart']);

  expect(screen.queryByText('Liver')).toBeNull();
});
