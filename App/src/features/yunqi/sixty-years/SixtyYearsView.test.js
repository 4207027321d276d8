import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { SixtyYearsView } from './SixtyYearsView';

function renderView(openYear = 2026) {
  renderWithProviders(<SixtyYearsView openYear={openYear} onOpenYear={jest.fn()} />);
}

function toggleFilter(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

function getMatchingYears() {
  return screen
    .queryAllByLabelText(/^\d{4} (?!.*outside the filters)/)
    .map((cell) => Number.parseInt(cell.props.accessibilityLabel, 10));
}

test('shows the sixty years of the open year’s cycle', () => {
  renderView();

  expect(getMatchingYears()).toEqual(Array.from({ length: 60 }, (_, index) => 1984 + index));
});

test('filters by movement and governing qi together', () => {
  renderView();

  toggleFilter('Water');
  toggleFilter('Sovereign fire');

  expect(getMatchingYears()).toEqual([1996, 2026]);
});

test('defines the label that it filters by', () => {
  renderView();

  toggleFilter('Supreme Match');

  expect(screen.getByText('4 of 60 years')).toBeOnTheScreen();
  expect(screen.getByText(/all have one element/)).toBeOnTheScreen();
});

test('says so when no year matches', () => {
  renderView();

  toggleFilter('Deficient');
  toggleFilter('Sovereign fire');

  expect(screen.getByText(/^No year has this combination/)).toBeOnTheScreen();
});

test('clears the filters', () => {
  renderView();
  toggleFilter('Water');

  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(getMatchingYears()).toHaveLength(60);
});

test('moves to the next cycle', () => {
  renderView();

  fireEvent.press(screen.getByRole('button', { name: 'Next sixty years' }));

  expect(screen.getByText('2044 – 2103')).toBeOnTheScreen();
});

test('disables the years and the cycle before 1600', () => {
  renderView(1600);

  expect(screen.getByLabelText(/^1599 /)).toBeDisabled();
  expect(screen.getByLabelText('Previous sixty years')).toBeDisabled();
});
