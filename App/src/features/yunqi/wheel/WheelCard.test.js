import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { calculateYunqiYear, getStepIndices } from '../../../domain/yunqi';
import { WheelCard } from './WheelCard';
import { createTermLabels } from './wheelLabels';

// WheelRings calls createTermLabels once per render, so the call count is its render count.
jest.mock('./wheelLabels', () => {
  const wheelLabels = jest.requireActual('./wheelLabels');
  return { ...wheelLabels, createTermLabels: jest.fn(wheelLabels.createTermLabels) };
});

const BEIJING = { utcOffsetMinutes: 480 };
const SIZE = 400;
/** Moves the marker from the top of the wheel to just past the autumn equinox, on the right. */
const QUARTER_TURN = { translationX: 170, translationY: 172 };

function renderCard({ year = 2026, date = '2026-06-21' } = {}) {
  const result = calculateYunqiYear(year, BEIJING);
  const handlers = { onSelectStep: jest.fn(), onChangeDate: jest.fn() };
  renderWithProviders(
    <WheelCard
      result={result}
      options={BEIJING}
      query={{ date }}
      stepIndices={getStepIndices(result, { date })}
      {...handlers}
    />,
  );
  fireEvent(screen.getByTestId('wheel-frame'), 'layout', {
    nativeEvent: { layout: { width: SIZE } },
  });
  return handlers;
}

/** fireGestureHandler always ends the gesture, so this calls the update handler alone. */
function moveMarker(translation) {
  act(() => getByGestureTestId('wheel-marker-pan').handlers.onUpdate(translation));
}

function dragMarker(translation, finalState = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId('wheel-marker-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      translation,
      { ...translation, state: finalState },
    ]),
  );
}

test('selects the segment that is tapped', () => {
  const { onSelectStep } = renderCard();

  fireGestureHandler(getByGestureTestId('wheel-tap'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, x: SIZE / 2, y: SIZE / 2 + 90 },
  ]);

  expect(onSelectStep).toHaveBeenCalledWith('movement', 4);
});

test('previews the dragged date and its steps without changing the date', () => {
  const { onChangeDate } = renderCard();

  moveMarker(QUARTER_TURN);

  expect(screen.getByText(/Sep 2026 · Autumn Equinox/)).toBeOnTheScreen();
  expect(screen.getByText('Dry metal')).toBeOnTheScreen();
  expect(onChangeDate).not.toHaveBeenCalled();
});

test('does not re-render the rings during a drag', () => {
  createTermLabels.mockClear();
  renderCard();

  for (const translationX of [20, 60, 120, 170]) moveMarker({ translationX, translationY: 100 });
  dragMarker(QUARTER_TURN);

  expect(createTermLabels).toHaveBeenCalledTimes(1);
});

test('changes the date when the marker is released', () => {
  const { onChangeDate } = renderCard();

  dragMarker(QUARTER_TURN);

  expect(onChangeDate.mock.calls).toEqual([['2026-09-23']]);
});

test('keeps the date when the drag is cancelled', () => {
  const { onChangeDate } = renderCard();

  dragMarker(QUARTER_TURN, State.CANCELLED);

  expect(onChangeDate).not.toHaveBeenCalled();
  expect(screen.getByText(/^21 Jun 2026/)).toBeOnTheScreen();
});

test('stops the marker at the first supported date', () => {
  const { onChangeDate } = renderCard({ year: 1599, date: '1600-01-10' });

  dragMarker({ translationX: 200, translationY: -100 });

  expect(onChangeDate).toHaveBeenCalledWith('1600-01-01');
});

test('moves the date by a week for a screen reader', () => {
  const { onChangeDate } = renderCard();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(onChangeDate).toHaveBeenCalledWith('2026-06-28');
});
