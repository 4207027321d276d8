import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderWithProviders, TABLET_WINDOW } from '../../../test/renderWithProviders';
import { settingsChanged } from '../../store/settingsSlice';
import { TimingScreen } from '.';

const BEIJING = { longitudeText: '116.4', utcOffsetText: '+8' };
const BEIJING_NOON = Date.UTC(2024, 5, 1, 4);

function renderScreen({ timing = BEIJING, settings, getPosition = jest.fn(), ...options } = {}) {
  return renderWithProviders(<TimingScreen />, {
    state: { timing, settings: { ...settings } },
    services: { location: { getPosition } },
    ...options,
  });
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressControl = (label) => fireEvent.press(screen.getByLabelText(label));
const openLocation = () => pressControl(/^Location:/);
const getSolarTime = () => screen.getByTestId('true-solar-time');
const getCard = (methodId) => within(screen.getByTestId(`method-${methodId}`));

async function requestDeviceLocation() {
  openLocation();
  await act(async () => {
    pressControl('Use device location');
  });
}

beforeEach(() => jest.useFakeTimers({ now: BEIJING_NOON }));

describe('result', () => {
  test('shows true solar time with its two corrections', () => {
    renderScreen();

    expect(getSolarTime()).toHaveTextContent('11:48');
    expect(screen.getByText(/longitude −14 min · equation of time \+2 min/)).toBeOnTheScreen();
  });

  test('shows the derivation of Linggui', () => {
    renderScreen();

    expect(getCard('linggui').getByText(/= 34.*÷ 9 leaves 7/)).toBeOnTheScreen();
  });

  test('a closed Najia hour says so and names the next opening', () => {
    renderScreen();

    expect(getCard('najia').getByText(/closed in Xu’s verse/)).toBeOnTheScreen();
    expect(getCard('najia').getByLabelText(/PC8, Next to open, at 13:12/)).toBeOnTheScreen();
  });

  test('notes that 23:00 moves the day', () => {
    renderScreen();

    typeText('Time', '11:30 pm');

    expect(screen.getByText(/the day is already 丁酉/)).toBeOnTheScreen();
  });

  test('shows seconds within a minute of the change of hour', () => {
    renderScreen();

    typeText('Time', '1112');

    expect(getSolarTime()).toHaveTextContent(/^10:59:4\d$/);
  });

  test('is in Chinese in the Chinese interface', () => {
    renderScreen({ language: 'zh' });

    expect(getCard('nazi').getByText(/心经当令，泻其子穴；脾经刚过/)).toBeOnTheScreen();
  });

  test('a point opens in place and can be shown on the body', () => {
    const { navigation } = renderScreen({ window: TABLET_WINDOW });

    fireEvent.press(getCard('linggui').getByLabelText(/SI3/));
    fireEvent.press(screen.getByText('Show on body'));

    expect(navigation.navigate).toHaveBeenCalledWith('Atlas', { pointCode: 'SI3' });
  });
});

describe('date and time', () => {
  test('follow the clock', () => {
    renderScreen();

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByLabelText('Time')).toHaveDisplayValue('12:01');
  });

  test('stop following the clock once edited, until Now is pressed', () => {
    renderScreen();
    typeText('Date', '2025-01-10');

    act(() => jest.advanceTimersByTime(60_000));
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('12:00');

    pressControl('Now');
    expect(screen.getByLabelText('Date')).toHaveDisplayValue('1 Jun 2024');
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('12:01');
  });
});

test.each([
  ['Date', '1599-06-01', /year must be from 1600 to 3000/],
  ['Time', '25:00', /Hours run from 0 to 23/],
  ['Longitude', '200', /from 180° W to 180° E/],
  ['UTC offset', '5.30', /after a colon/],
])('%s %j gives an inline error and no result', (label, text, message) => {
  renderScreen();
  openLocation();

  typeText(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.queryByTestId('true-solar-time')).toBeNull();
});

describe('day table', () => {
  test('a row selects its hour', () => {
    renderScreen();

    fireEvent.press(screen.getByTestId('hour-0'));

    expect(screen.getByTestId('hour-pillar')).toHaveTextContent('戊子');
    expect(screen.getByLabelText(/戊子.*23:12 – 01:12/)).toBeChecked();
  });

  test('an hour whose middle is out of range is selected at its end', () => {
    renderScreen({ timing: { longitudeText: '126.6', utcOffsetText: '+8' } });
    typeText('Date', '1600-01-01');

    fireEvent.press(screen.getByTestId('hour-0'));

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('1600-01-01');
    expect(screen.getByTestId('hour-pillar')).toHaveTextContent(/子$/);
  });

  test('shows every method on a tablet', () => {
    renderScreen({ window: TABLET_WINDOW });

    expect(screen.getByTestId('hour-0')).toHaveTextContent(/TE5.*GB41.*ST36Paired day.*GB38.*TE3/);
  });

  test('shows one method at a time on a phone', () => {
    renderScreen();

    fireEvent.press(screen.getByRole('tab', { name: 'Najia' }));

    expect(screen.getByTestId('hour-0')).toHaveTextContent(/01:12足三里ST36Paired day$/);
  });
});

describe('location', () => {
  test('without a longitude, uses the standard meridian as a labelled estimate', () => {
    renderScreen({ timing: { utcOffsetText: '+8' } });

    expect(screen.getByText(/Using 120° E, the standard meridian/)).toBeOnTheScreen();
    expect(getSolarTime()).toHaveTextContent('12:02');
  });

  test('does not ask the device until the user chooses to', () => {
    const { services } = renderScreen({ timing: {} });

    openLocation();

    expect(services.location.getPosition).not.toHaveBeenCalled();
  });

  test("fills in and stores the device's longitude", async () => {
    const { store } = renderScreen({ getPosition: async () => ({ longitude: 121.4737 }) });

    await requestDeviceLocation();

    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('121.47');
    expect(store.getState().timing).toMatchObject({ longitudeText: '121.47', utcOffsetText: '' });
  });

  test.each([
    [/permission was denied/, async () => ({ errorCode: 'denied' })],
    [/took too long/, async () => ({ errorCode: 'timeout' })],
    [/could not give a location/, () => Promise.reject(new Error('native failure'))],
    [/Finding your location…/, () => new Promise(() => {})],
  ])('says %s and still shows a result', async (message, getPosition) => {
    renderScreen({ timing: {}, getPosition });

    await requestDeviceLocation();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getSolarTime()).toBeOnTheScreen();
  });

  test('a late position does not overwrite a typed longitude', async () => {
    let resolvePosition;
    renderScreen({ getPosition: () => new Promise((resolve) => (resolvePosition = resolve)) });
    await requestDeviceLocation();

    typeText('Longitude', '104');
    await act(async () => resolvePosition({ longitude: 121.47 }));

    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('104');
  });

  test('the device is not offered while location is switched off', () => {
    renderScreen({ settings: { isLocationEnabled: false } });

    openLocation();

    expect(screen.getByLabelText('Use device location')).toBeDisabled();
    expect(screen.getByText(/switched off in Settings/)).toBeOnTheScreen();
  });

  test("switching location off forgets the device's longitude", () => {
    const { store } = renderScreen({ timing: { longitudeText: '121.47', isFromDevice: true } });

    act(() => {
      store.dispatch(settingsChanged({ isLocationEnabled: false }));
    });

    expect(store.getState().timing.longitudeText).toBe('');
    expect(screen.getByText(/Estimated location/)).toBeOnTheScreen();
  });

  test('a city fills in its longitude and offset, and daylight saving adds an hour', () => {
    renderScreen();
    openLocation();
    pressControl('Choose a city');

    typeText('Search cities', 'new york');
    fireEvent.press(screen.getByText('New York'));
    pressControl('Daylight saving');

    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-74.01');
    expect(screen.getByLabelText('Location: New York · UTC−4')).toBeOnTheScreen();
  });

  test('an invalid longitude is not stored', () => {
    const { store } = renderScreen();
    openLocation();

    typeText('Longitude', '999');

    expect(store.getState().timing.longitudeText).toBe('116.4');
  });

  test('asks whether east and west are swapped beside the field being edited', () => {
    renderScreen();
    openLocation();

    typeText('Longitude', '116.4W');

    expect(screen.getByText('116.4° W · Are east and west swapped?')).toBeOnTheScreen();
  });

  test('asks whether east and west are swapped, and swaps them', () => {
    renderScreen({ timing: { longitudeText: '74', utcOffsetText: '-5' } });
    expect(screen.getByText(/Are east and west swapped/)).toBeOnTheScreen();

    pressControl('Use 74° W');

    expect(screen.queryByText(/Are east and west swapped/)).toBeNull();
  });
});
