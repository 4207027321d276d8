import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderWithProviders, TABLET_WINDOW } from '../../../test/renderWithProviders';
import { YunqiScreen } from './YunqiScreen';

function renderScreen({ now = '2026-06-15T12:00+08:00', ...options } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  return renderWithProviders(<YunqiScreen />, {
    state: { yunqi: { timeZone: 'beijing' } },
    ...options,
  });
}

function typeDate(text) {
  fireEvent.changeText(screen.getByLabelText('Date'), text);
}

function press(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
}

function getSelectedStep() {
  return screen.getByRole('radio', { checked: true });
}

afterEach(() => jest.useRealTimers());

describe('year cards', () => {
  test('shows one card in the middle of the year', () => {
    renderScreen();

    expect(screen.getByTestId('year-card')).toHaveTextContent(
      /丙午.*20 Jan 2026 – 20 Jan 2027.*Water in excess.*Sovereign fire.*Dry metal/,
    );
  });

  test('marks the year in effect among two cards', () => {
    renderScreen();

    typeDate('2025-01-10');

    const [endingCard, startingCard] = screen.getAllByTestId('year-card');
    expect(within(endingCard).getByText('In effect')).toBeOnTheScreen();
    expect(within(startingCard).getByText('In 10 days')).toBeOnTheScreen();
  });

  test('opens the year that is not in effect at its first step', () => {
    renderScreen({ window: TABLET_WINDOW });
    typeDate('2025-01-10');

    press('tab', /乙巳/);

    expect(screen.getByText('10 Jan 2025 is outside this year')).toBeOnTheScreen();
    expect(getSelectedStep()).toHaveAccessibleName(/^First step.*Guest: Dry metal/);
  });

  test.each(['1600-01-01', '3000-12-31'])('shows two cards for %s', (date) => {
    renderScreen();

    typeDate(date);

    expect(screen.getAllByTestId('year-card')).toHaveLength(2);
  });
});

describe('date', () => {
  test('replaces the result with a prompt while the date is invalid', () => {
    renderScreen();

    typeDate('2025-02-30');

    expect(screen.queryByTestId('year-card')).not.toBeOnTheScreen();
    expect(screen.getByText('No date to calculate')).toBeOnTheScreen();
  });

  test('returns from an invalid date to today', () => {
    renderScreen();
    typeDate('1599-12-31');

    press('button', 'Show today');

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('15 Jun 2026');
  });

  test('follows today across midnight', () => {
    renderScreen({ now: '2026-06-15T23:59:30+08:00' });

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('16 Jun 2026');
  });

  test('follows the clock again when today is chosen as the date', () => {
    renderScreen({ now: '2026-06-15T23:59:30+08:00' });
    typeDate('2026-01-01');
    typeDate('2026-06-15');
    fireEvent(screen.getByLabelText('Date'), 'blur');

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('16 Jun 2026');
  });

  test('keeps the earlier step today until the time of the change', () => {
    renderScreen({ now: '2026-03-20T12:00+08:00' });

    expect(getSelectedStep()).toHaveAccessibleName(/^First step/);
    expect(screen.getByText(/Second step.*22:46 \(UTC\+8\)/)).toBeOnTheScreen();
  });

  test('gives a chosen boundary date to the step that starts on it', () => {
    renderScreen();

    typeDate('2026-03-20');

    expect(getSelectedStep()).toHaveAccessibleName(/^Second step/);
  });

  test('states the uncertainty of a change after 2100', () => {
    renderScreen();

    typeDate('3000-01-20');

    expect(screen.getByText(/The year 3000 begins.*off by up to 60 minutes/)).toBeOnTheScreen();
  });
});

describe('year view', () => {
  test('shows the reading of the step that is pressed', () => {
    renderScreen();

    press('radio', /^Final step/);

    expect(screen.getByText(/^Dryness takes over/)).toBeOnTheScreen();
  });

  test('selects the step in effect again when the date changes', () => {
    renderScreen();
    press('radio', /^Final step/);

    typeDate('2026-08-01');

    expect(getSelectedStep()).toHaveAccessibleName(/^Fourth step/);
  });

  test('lists the five movements with the rule for each start date', () => {
    renderScreen();

    press('tab', 'Movements');

    expect(screen.getAllByRole('radio')[2]).toHaveAccessibleName(
      /^Third movement, from 15 Jun. Host: Greater earth. Guest: Lesser fire. Grain in Ear \+\s10\sdays/,
    );
  });

  test('says so when the year meets no balance condition', () => {
    renderScreen();

    press('tab', 'Pattern');

    expect(screen.getByText('No condition met')).toBeOnTheScreen();
  });

  test('lists a balance condition with its sources', () => {
    renderScreen();
    press('tab', 'Pattern');

    typeDate('2031-06-01');

    expect(screen.getByText('According to Leijing Tuyi, Gujin Yitong Daquan.')).toBeOnTheScreen();
  });

  test('opens the two meridians of a qi in the viewer', () => {
    const { navigation } = renderScreen();

    press('link', 'Show the Heart and Kidney meridians on the body');

    expect(navigation.navigate).toHaveBeenCalledWith('Atlas', { meridianIds: ['HT', 'KI'] });
  });

  test('is in Chinese when the interface is', () => {
    renderScreen({ language: 'zh' });

    expect(getSelectedStep()).toHaveAccessibleName(
      /^三之气，5月21日起。主：少阳相火。客：少阴君火/,
    );
  });
});

describe('derivation and glossary', () => {
  test('works from the year number to the stem and branch', () => {
    renderScreen();

    press('button', 'How this is derived');

    expect(screen.getByText(/2026 − 3 = 2023.*3, 丙 bǐng.*7, 午 wǔ/)).toBeOnTheScreen();
  });

  test('opens the definition of a term', () => {
    renderScreen();

    press('button', 'Define Host qi');

    expect(screen.getByText(/^The normal climate of each/)).toBeOnTheScreen();
  });

  test('opens the whole glossary', () => {
    renderScreen();

    press('button', 'Glossary');

    expect(screen.getByText('平气 píngqì')).toBeOnTheScreen();
  });
});

describe('options', () => {
  test('stores an option and explains it', () => {
    const { store } = renderScreen();
    press('button', 'Calculation options');

    press('tab', 'Equal steps');

    expect(store.getState().yunqi.movementStartRule).toBe('equalDivision');
    expect(screen.getByText(/^Five steps of 73.05 days/)).toBeOnTheScreen();
  });

  test('calculates with the stored options', () => {
    renderScreen({
      state: {
        yunqi: {
          timeZone: 'beijing',
          guestMovementOrder: 'leijingTuyi',
          movementStartRule: 'equalDivision',
        },
      },
    });

    press('tab', 'Movements');

    expect(
      screen.getByRole('radio', { name: /^Fourth movement, from 27 Aug.*Guest: Lesser earth/ }),
    ).toBeOnTheScreen();
  });

  test('names the time zone of the dates', () => {
    renderScreen();

    expect(screen.getByText('Dates in Beijing time (UTC+8)')).toBeOnTheScreen();
  });
});

test('opens a year that is pressed in the sixty-year grid', () => {
  renderScreen();
  press('tab', 'Sixty years');

  press('button', /^1984 /);

  expect(screen.getByRole('tab', { name: /甲子/ })).toBeSelected();
});
