import { fireEvent, screen } from '@testing-library/react-native';
import { createFeedbackItem } from '../../../test/createFeedbackItem';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { SettingsScreen } from './SettingsScreen';

function renderSettings(options) {
  const result = renderWithProviders(<SettingsScreen />, options);
  const layout = { width: 400, height: 200 };
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout } });
  return result;
}

const chooseOption = (name) => fireEvent.press(screen.getByRole('tab', { name }));
const moveSlider = (name, value) => fireEvent(screen.getByLabelText(name), 'valueChange', value);
const getRadius = (testId) => screen.getByTestId(testId).props.r;

beforeEach(() => jest.useFakeTimers());

test('the preview follows the label language', () => {
  renderSettings();
  expect(screen.getByText('内关')).toBeOnTheScreen();

  chooseOption('Pinyin');

  expect(screen.getByText(/^N[eè]igu[aā]n$/)).toBeOnTheScreen();
});

test('the preview follows the point size', () => {
  renderSettings();
  const defaultRadius = getRadius('preview-marker-PC6');

  moveSlider('Point size', 150);

  expect(getRadius('preview-marker-PC6')).toBeCloseTo(1.5 * defaultRadius);
});

test('the preview follows the hint radius', () => {
  renderSettings();
  const defaultRadius = getRadius('preview-hint-circle');

  moveSlider('Hint radius', 2);

  expect(screen.getByText('2 cm')).toBeOnTheScreen();
  expect(getRadius('preview-hint-circle')).toBeCloseTo(defaultRadius / 4);
});

test('the rounding error of a native slider is not stored', () => {
  const { store } = renderSettings();

  moveSlider('Point size', 160.00001);

  expect(store.getState().settings.pointSize).toBe(1.6);
});

test('the interface language applies at once', () => {
  renderSettings();

  chooseOption('简体中文');

  expect(screen.getByRole('heading', { name: '设置' })).toBeOnTheScreen();
});

test('the appearance applies at once', () => {
  renderSettings();

  chooseOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1ECE2' });
});

test('location can be switched off', () => {
  const { store } = renderSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Use location', checked: true }));

  expect(store.getState().settings.isLocationEnabled).toBe(false);
});

test('the classics can be shown in their original characters', () => {
  const { store } = renderSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Classics in original characters' }));

  expect(store.getState().classics.script).toBe('original');
});

test('About shows the installed version and both notices', () => {
  renderSettings({ services: { appVersion: '2.3.4' } });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  expect(screen.getByText('A study reference')).toBeOnTheScreen();
  expect(screen.getByText('Privacy')).toBeOnTheScreen();
});

test.each([
  ['Sources', 'Sources'],
  ['Send feedback', 'Feedback'],
])('the row %s opens the route %s', (label, routeName) => {
  const { navigation } = renderSettings();

  fireEvent.press(screen.getByText(label));

  expect(navigation.navigate).toHaveBeenCalledWith(routeName);
});

test.each([
  [['queued', 'queued', 'sent'], '2 queued'],
  [['queued', 'failed'], '1 failed'],
])('feedback items that are %j give the badge "%s"', (statuses, expectedText) => {
  const items = statuses.map((status) => createFeedbackItem({ status }));

  renderSettings({ state: { feedback: { items } } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
