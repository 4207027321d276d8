import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PointTableDialog } from '.';

function OpenPointTableDialog(props) {
  const [isVisible, setIsVisible] = useState(true);
  return <PointTableDialog isVisible={isVisible} onClose={() => setIsVisible(false)} {...props} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('has a cell for each of 10 roles of the 12 meridians', () => {
  renderWithProviders(<OpenPointTableDialog />);

  expect(screen.getAllByLabelText(/, [A-Z]{2}\d+/)).toHaveLength(120);
});

test('names the element of a five-shu point', () => {
  renderWithProviders(<OpenPointTableDialog />);

  expect(screen.getByLabelText(/^Spleen Stream/)).toHaveTextContent(/SP3 · Earth/);
});

test('selects the point of a cell', async () => {
  const onSelectPoint = jest.fn();
  renderWithProviders(<OpenPointTableDialog onSelectPoint={onSelectPoint} />);

  fireEvent.press(screen.getByLabelText(/^Large Intestine Front-mu/));

  await waitFor(() => expect(onSelectPoint).toHaveBeenCalledWith('ST25'));
});
