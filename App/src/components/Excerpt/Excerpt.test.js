import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { LIGHT_COLORS } from '../../theme';
import { Excerpt } from '.';

const PROPS = {
  text: '甲乙[…]丙丁',
  expansions: [{ token: '[…]', detail: '省略的字' }],
  highlights: ['丙'],
  citation: 'Volume 1',
};

// The dialog animates on timers, which must not fire after a test has ended.
jest.useFakeTimers();

test('hides the omitted text at first', () => {
  renderWithProviders(<Excerpt {...PROPS} />);

  expect(screen.queryByText(/省略的字/)).toBeNull();
});

test.each(['Show the omitted text', 'Read the whole passage'])(
  '"%s" opens the whole passage with the omitted text marked',
  (name) => {
    renderWithProviders(<Excerpt {...PROPS} />);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(screen.getByText('甲乙省略的字丙丁')).toBeOnTheScreen();
    expect(screen.getByTestId('omitted-text')).toHaveTextContent('省略的字');
  },
);

test('emphasises a highlight', () => {
  renderWithProviders(<Excerpt {...PROPS} />);

  expect(screen.getByText('丙')).toHaveStyle({ color: LIGHT_COLORS.accent });
});

test('has no button when nothing is omitted', () => {
  renderWithProviders(<Excerpt text="甲乙" citation="Volume 1" />);

  expect(screen.queryByRole('button')).toBeNull();
});
