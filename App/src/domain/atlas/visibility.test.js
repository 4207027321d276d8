import { getPointsInCategory, getVisiblePointCodes } from '.';

function createLayers(fields) {
  return {
    meridianIds: [],
    categories: [],
    areAllPointsVisible: false,
    pinnedPointCodes: [],
    ...fields,
  };
}

test('shows nothing for empty layers', () => {
  expect(getVisiblePointCodes(createLayers(), null)).toEqual([]);
});

test('shows the shared points of an extraordinary vessel', () => {
  expect(getVisiblePointCodes(createLayers({ meridianIds: ['dai'] }), null)).toEqual([
    'GB26',
    'GB27',
    'GB28',
  ]);
});

test('lists a point of two enabled meridians once', () => {
  expect(getVisiblePointCodes(createLayers({ meridianIds: ['GB', 'dai'] }), null)).toHaveLength(44);
});

test('shows every point when areAllPointsVisible is set', () => {
  expect(getVisiblePointCodes(createLayers({ areAllPointsVisible: true }), null)).toHaveLength(362);
});

test('gives categories precedence over meridians and areAllPointsVisible', () => {
  const layers = createLayers({
    categories: ['source'],
    meridianIds: ['ST'],
    areAllPointsVisible: true,
  });

  expect(getVisiblePointCodes(layers, null)).toEqual(
    getPointsInCategory('source').map((point) => point.code),
  );
});

test('includes pinned points and the selected point', () => {
  expect(getVisiblePointCodes(createLayers({ pinnedPointCodes: ['ST36'] }), 'LI4')).toEqual([
    'LI4',
    'ST36',
  ]);
});
