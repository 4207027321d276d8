import { getPoint } from '../../domain/atlas';
import { getLineStyle, getMarkerOpacity } from './emphasis';

function getStyle(id, layers) {
  return getLineStyle({ id, color: '#000000' }, 1, layers);
}

function createMarker(code, isConcealed = false) {
  return { code, point: getPoint(code), isConcealed };
}

test('only enabled meridians are drawn', () => {
  const layers = { meridianIds: ['LU'] };

  expect(['LU', 'LI'].map((id) => getStyle(id, layers).opacity)).toEqual([1, 0]);
});

test('a highlighted meridian shows its flow and dims the others', () => {
  const layers = { meridianIds: ['LU'], highlightedMeridianId: 'KI' };

  expect(getStyle('KI', layers)).toMatchObject({ opacity: 1, hasArrows: true });
  expect(getStyle('LU', layers)).toMatchObject({ opacity: 0.24, hasArrows: false });
});

test('a highlighted meridian keeps its own and its crossing points bright', () => {
  const getOpacity = (code) =>
    getMarkerOpacity(createMarker(code), { highlightedMeridianId: 'KI' });

  expect(['KI3', 'SP6', 'SP3'].map(getOpacity)).toEqual([1, 1, 0.24]);
});

test('a concealed marker is drawn only while it is selected', () => {
  const marker = createMarker('GV28', true);

  expect(getMarkerOpacity(marker, {})).toBe(0);
  expect(getMarkerOpacity(marker, { selectedMarker: marker })).toBe(1);
});
