import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { MeridianDetail } from '.';

function renderDetail(meridianId, options) {
  const handlers = { onClose: jest.fn(), onSelectPoint: jest.fn(), onSelectMeridian: jest.fn() };
  renderWithProviders(<MeridianDetail meridianId={meridianId} {...handlers} />, options);
  return handlers;
}

test('shows the course, element and hours of a regular meridian', () => {
  renderDetail('GB');

  expect(screen.getByText(/zigzags over the side of the head/)).toBeOnTheScreen();
  expect(screen.getByText('Wood')).toBeOnTheScreen();
  expect(screen.getByText('23:00–01:00')).toBeOnTheScreen();
});

test('shows the course in Chinese', () => {
  renderDetail('LU', { language: 'zh' });

  expect(screen.getByText(/从中焦发出/)).toBeOnTheScreen();
});

test('selects the paired meridian', () => {
  const { onSelectMeridian } = renderDetail('LU');

  fireEvent.press(screen.getByRole('button', { name: 'Large Intestine' }));

  expect(onSelectMeridian).toHaveBeenCalledWith('LI');
});

test('selects a point from the list, which names its categories', () => {
  const { onSelectPoint } = renderDetail('SP');

  fireEvent.press(screen.getByRole('button', { name: /^SP3 .*Stream, Source$/ }));

  expect(onSelectPoint).toHaveBeenCalledWith('SP3');
});

test('shows the confluent and shared points of a vessel, and no element', () => {
  renderDetail('dai');

  expect(screen.getByRole('button', { name: /^GB41 / })).toBeOnTheScreen();
  expect(screen.getByText('3 points, shared with other meridians')).toBeOnTheScreen();
  expect(screen.queryByTestId('element-chip')).toBeNull();
});
