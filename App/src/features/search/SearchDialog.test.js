import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { SearchDialog } from '.';

function OpenSearchDialog(props) {
  const [isVisible, setIsVisible] = useState(true);
  return <SearchDialog isVisible={isVisible} onClose={() => setIsVisible(false)} {...props} />;
}

function renderDialog({ state, ...props } = {}) {
  const handlers = { onSelectPoint: jest.fn(), onSelectMeridian: jest.fn() };
  renderWithProviders(<OpenSearchDialog {...handlers} {...props} />, { state });
  return handlers;
}

function enterQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('selects a point only after the dialog has closed', async () => {
  const { onSelectPoint } = renderDialog();
  enterQuery('zsl');

  pressButton(/^ST36 /);

  expect(onSelectPoint).not.toHaveBeenCalled();
  await waitFor(() => expect(onSelectPoint).toHaveBeenCalledWith('ST36'));
});

test('selects the best match on submit', async () => {
  const { onSelectPoint } = renderDialog();
  enterQuery('LU1');

  fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  await waitFor(() => expect(onSelectPoint).toHaveBeenCalledWith('LU1'));
});

test('selects a meridian', async () => {
  const { onSelectMeridian } = renderDialog();
  enterQuery('lung');

  pressButton(/^Lung Meridian/);

  await waitFor(() => expect(onSelectMeridian).toHaveBeenCalledWith('LU'));
});

test('shows the old name that matched', () => {
  renderDialog();

  enterQuery('三里');

  expect(screen.getAllByText('Also 三里')).toHaveLength(2);
});

test.each(['headache', '头痛'])('lists the points for %s as a historical record', (query) => {
  renderDialog();

  enterQuery(query);

  expect(screen.getByText(/not treatment advice/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /\d books$/ }).length).toBeGreaterThan(1);
});

test('collapses an indication', () => {
  renderDialog();
  enterQuery('headache');

  fireEvent.press(screen.getByRole('button', { expanded: true }));

  expect(screen.queryByRole('button', { name: /\d books$/ })).toBeNull();
});

test.each(['lung meridian', 'headache'])(
  'finds nothing for %s without onSelectMeridian',
  (query) => {
    renderDialog({ onSelectMeridian: undefined });

    enterQuery(query);

    expect(screen.getByText(`No match for “${query}”`)).toBeOnTheScreen();
  },
);

test('lists recent points and skips an unknown stored code', () => {
  renderDialog({ state: { search: { recentPointCodes: ['XX1', 'PC6'] } } });

  expect(screen.getByRole('button', { name: /^PC6 / })).toBeOnTheScreen();
});

test('clears recent points', () => {
  renderDialog({ state: { search: { recentPointCodes: ['PC6'] } } });

  pressButton('Clear');

  expect(screen.queryByText('Recent points')).toBeNull();
});

test('runs an example query', () => {
  renderDialog();

  pressButton('Ren 12');

  expect(screen.getByRole('button', { name: /^CV12 / })).toBeOnTheScreen();
});

test('clears the query', () => {
  renderDialog();
  enterQuery('zsl');

  pressButton('Clear search');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});
