import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderWithProviders, TABLET_WINDOW } from '../../../test/renderWithProviders';
import { POINT_COLORS } from '../../theme';
import { PointDetail, PointDetailSheet } from '.';

function createHandlers() {
  return {
    onClose: jest.fn(),
    onSelectPoint: jest.fn(),
    onHighlightMeridian: jest.fn(),
    onSuggestCorrection: jest.fn(),
  };
}

function renderDetail(pointCode, { language, state, ...props } = {}) {
  const handlers = createHandlers();
  const result = renderWithProviders(
    <PointDetail pointCode={pointCode} {...handlers} {...props} />,
    { language, state, window: TABLET_WINDOW },
  );
  return { ...result, handlers };
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('PointDetail', () => {
  test('shows the names, code and location', () => {
    renderDetail('SP6');

    expect(screen.getByRole('heading', { name: '三阴交 SP6' })).toBeOnTheScreen();
    expect(screen.getByText('Sānyīnjiāo · Three Yin Crossing')).toBeOnTheScreen();
    expect(screen.getByText(/3 cun above the tip of the medial malleolus/)).toBeOnTheScreen();
  });

  test('shows the location and categories in Chinese', () => {
    renderDetail('PC6', { language: 'zh' });

    expect(screen.getByText(/向上量2寸/)).toBeOnTheScreen();
    expect(screen.getByText('八脉交会穴，通阴维脉')).toBeOnTheScreen();
  });

  test('shows the element by name and colour', () => {
    renderDetail('SP3');

    expect(screen.getByTestId('element-chip')).toHaveTextContent('Earth');
    expect(screen.getByTestId('element-dot')).toHaveStyle({ backgroundColor: POINT_COLORS.earth });
  });

  test.each([
    ['SP3', 'Stream point of the Spleen meridian'],
    ['SP3', 'Source point of the Spleen meridian'],
    ['ST25', 'Front-mu point of the Large Intestine meridian'],
    ['SP4', 'Confluent point of the Chong vessel'],
    ['CV12', 'Influential point of the fu organs'],
    ['SP21', 'Great connecting point of the Spleen'],
  ])('describes %s as "%s"', (code, expectedText) => {
    renderDetail(code);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lists the crossing meridians and reports a press on one', () => {
    const { handlers } = renderDetail('SP6');
    const crossings = within(screen.getByLabelText('Meridians that cross here'));

    fireEvent.press(crossings.getByRole('button', { name: 'Kidney' }));

    expect(crossings.getAllByRole('button')).toHaveLength(3);
    expect(handlers.onHighlightMeridian).toHaveBeenCalledWith('KI');
  });

  test('marks the highlighted meridian as selected', () => {
    renderDetail('SP6', { state: { viewer: { highlightedMeridianId: 'KI' } } });

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Kidney');
  });

  test('omits the sections that a point has no data for', () => {
    renderDetail('LU3');

    expect(screen.queryByText(/Categories|cross here|Also written|Caution\./)).toBeNull();
  });

  test('shows every caution of a point', () => {
    renderDetail('GB21');

    expect(screen.getByText(/pregnancy.*pneumothorax/)).toBeOnTheScreen();
  });

  test('does not imply that a point without a caution is safe', () => {
    renderDetail('LU3');

    expect(screen.getByText(/not necessarily safe/)).toBeOnTheScreen();
  });

  test('notes a difference between WHO and GB/T', () => {
    renderDetail('GV26');

    expect(screen.getByText(/GB\/T places it higher/)).toBeOnTheScreen();
  });

  test('toggles the measurement guide', () => {
    const { store } = renderDetail('PC6');

    pressControl('switch', 'Show measurement');

    expect(store.getState().viewer.isMeasurementVisible).toBe(true);
  });

  test('replaces the measurement switch when onShowOnBody is set', () => {
    const onShowOnBody = jest.fn();
    renderDetail('PC6', { onShowOnBody });

    pressControl('button', 'Show on body');

    expect(onShowOnBody).toHaveBeenCalledWith('PC6');
    expect(screen.queryByText('Show measurement')).toBeNull();
  });

  test('pins the point', () => {
    const { store } = renderDetail('PC6');

    pressControl('switch', 'Pin on the body');

    expect(store.getState().layers.pinnedPointCodes).toEqual(['PC6']);
  });

  test.each([
    [/^Previous point/, 'SP5'],
    [/^Next point/, 'SP7'],
  ])('%s selects %s', (name, expectedCode) => {
    const { handlers } = renderDetail('SP6');

    pressControl('button', name);

    expect(handlers.onSelectPoint).toHaveBeenCalledWith(expectedCode);
  });

  test.each([
    ['LU1', 'First point'],
    ['LU11', 'Last point'],
  ])('disables the step past %s', (code, name) => {
    renderDetail(code);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('passes the code to onSuggestCorrection', () => {
    const { handlers } = renderDetail('PC6');

    pressControl('button', 'Suggest a correction');

    expect(handlers.onSuggestCorrection).toHaveBeenCalledWith('PC6');
  });

  test('keeps the Classics tab when the point changes', () => {
    const { handlers } = renderDetail('PC6');
    pressControl('tab', 'Classics');

    screen.rerender(<PointDetail pointCode="PC7" {...handlers} />);

    expect(screen.getByRole('tab', { name: 'Classics' })).toBeSelected();
    expect(screen.queryByText('Location')).toBeNull();
  });

  test('records the point as recent', () => {
    const { store } = renderDetail('PC6');

    expect(store.getState().search.recentPointCodes).toEqual(['PC6']);
  });
});

describe('PointDetailSheet', () => {
  test('is closed while pointCode is null', () => {
    renderWithProviders(<PointDetailSheet pointCode={null} height={400} {...createHandlers()} />);

    expect(screen.queryByTestId('point-detail')).toBeNull();
  });

  test('steps to the next point', () => {
    const handlers = createHandlers();
    renderWithProviders(<PointDetailSheet pointCode="SP6" height={400} {...handlers} />);

    pressControl('button', /^Next point/);

    expect(handlers.onSelectPoint).toHaveBeenCalledWith('SP7');
  });
});
