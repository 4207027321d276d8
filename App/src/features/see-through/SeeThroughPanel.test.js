import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ORGAN_IDS, PATHWAY_IDS } from '../../domain/anatomy';
import { ReferenceBanner, SeeThroughPanel } from '.';

function renderPanel({ language, ...seeThrough } = {}) {
  const { store } = renderWithProviders(
    <>
      <SeeThroughPanel onClose={jest.fn()} />
      <ReferenceBanner />
    </>,
    { language, state: { seeThrough: { isEnabled: true, ...seeThrough } } },
  );
  return () => store.getState().seeThrough;
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

test('has 11 organ switches and 2 pathway-only switches', () => {
  renderPanel();

  const names = screen.getAllByRole('switch').map((control) => control.props.accessibilityLabel);

  expect(names).toEqual([
    'Heart',
    'Lungs',
    'Liver',
    'Spleen',
    'Kidneys',
    'Stomach',
    'Gallbladder',
    'Small intestine',
    'Large intestine',
    'Bladder',
    'Triple burner',
    'Pericardium pathway',
    'Triple Burner pathway',
  ]);
});

test('hides one organ and keeps the others', () => {
  const getState = renderPanel({ organIds: ['liver', 'heart'] });

  pressControl('switch', 'Liver');

  expect(getState().organIds).toEqual(['heart']);
  expect(screen.getByRole('switch', { name: 'Liver' })).not.toBeChecked();
});

test.each([
  ['Show all', ORGAN_IDS],
  ['Hide all', []],
])('"%s" switches every organ, and is then disabled', (name, expected) => {
  const getState = renderPanel();

  pressControl('button', name);

  expect(getState().organIds).toEqual(expected);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the slider sets the skin opacity', () => {
  const getState = renderPanel();

  fireEvent(screen.getByLabelText('Skin opacity'), 'valueChange', 60);

  expect(getState().skinOpacity).toBe(60);
  expect(screen.getByText('60%')).toBeOnTheScreen();
});

test('a pathway-only switch shows the pathway and no organ', () => {
  const getState = renderPanel({ organIds: [] });

  pressControl('switch', 'Pericardium pathway');

  expect(getState()).toMatchObject({ organIds: [], pathwayIds: ['PC'] });
});

test('describes a pathway while it is on', () => {
  renderPanel();
  pressControl('tab', 'Pathways');
  expect(screen.queryByText(/Starts in the middle burner/)).toBeNull();

  pressControl('switch', 'Lung pathway');

  expect(screen.getByText(/Starts in the middle burner/)).toBeOnTheScreen();
});

test.each([
  ['en', 'Pathways', 'For reference only. Interpretations differ.'],
  ['zh', '体内循行', '各家理解不一，仅供参考。'],
])('every pathway has a description and the note in %s', (language, tabName, note) => {
  renderPanel({ language, pathwayIds: PATHWAY_IDS });

  pressControl('tab', tabName);

  expect(screen.getAllByText(note)).toHaveLength(PATHWAY_IDS.length);
  expect(screen.queryByText(/^pathway\./)).toBeNull();
});

test('the banner appears with the first pathway, and not again after it is dismissed', () => {
  const bannerText = /Interpretations of the internal pathways differ/;
  renderPanel();
  pressControl('switch', 'Pericardium pathway');
  expect(screen.getByText(bannerText)).toBeOnTheScreen();

  pressControl('button', 'Dismiss the note');
  pressControl('switch', 'Triple Burner pathway');

  expect(screen.queryByText(bannerText)).toBeNull();
});
