import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { writeFailed, writeSucceeded } from '../../store/persistenceSlice';
import { StorageWarning } from './StorageWarning';

const queryWarning = () => screen.queryByText('Your latest changes were not saved.');

function renderWarning() {
  const { store } = renderWithProviders(<StorageWarning />);
  return (action) => act(() => void store.dispatch(action));
}

beforeEach(() => jest.useFakeTimers());

test('appears when a write fails', () => {
  const dispatch = renderWarning();
  expect(queryWarning()).toBeNull();

  dispatch(writeFailed('drawing'));

  expect(queryWarning()).not.toBeNull();
});

test('stays until the slice that failed is saved', () => {
  const dispatch = renderWarning();
  dispatch(writeFailed('drawing'));

  dispatch(writeSucceeded('settings'));
  expect(queryWarning()).not.toBeNull();

  dispatch(writeSucceeded('drawing'));
  expect(queryWarning()).toBeNull();
});

test('once closed, returns only for another slice', () => {
  const dispatch = renderWarning();
  dispatch(writeFailed('drawing'));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  dispatch(writeFailed('drawing'));
  expect(queryWarning()).toBeNull();

  dispatch(writeFailed('feedback'));
  expect(queryWarning()).not.toBeNull();
});
