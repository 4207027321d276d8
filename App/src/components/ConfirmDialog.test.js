import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../test/renderWithProviders';
import { ConfirmDialog } from './ConfirmDialog';

function OpenDialog({ onConfirm }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Delete?"
      message="This cannot be undone."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={() => setIsVisible(false)}
    />
  );
}

test('runs the action only after the dialog has closed', async () => {
  const onConfirm = jest.fn();
  renderWithProviders(<OpenDialog onConfirm={onConfirm} />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).not.toHaveBeenCalled();
  await waitFor(() => expect(onConfirm).toHaveBeenCalledTimes(1));
});

test('does not run the action when cancelled', async () => {
  const onConfirm = jest.fn();
  renderWithProviders(<OpenDialog onConfirm={onConfirm} />);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitForElementToBeRemoved(() => screen.queryByText('Delete?'));
  expect(onConfirm).not.toHaveBeenCalled();
});
