import fc from 'fast-check';
import {
  createHomeView,
  isHiddenFromEye,
  loadSceneModel,
  PHONE_VIEWPORT,
  viewArbitrary,
} from '../../../test/sceneFixtures';
import { frameMarker } from '../camera/framing';
import { createView, isInsideRect, NO_INSETS } from '../camera/view';
import { raycastScreenPoint } from '../picking/visibility';
import { isSelectionVisible, layoutLabels, MAX_LABEL_COUNT } from './layoutLabels';

const SMALL_PHONE_SIZE = { width: 360, height: 570 };
const CLASSICS_SHEET_INSETS = { ...NO_INSETS, top: 24, bottom: 404 };

const model = loadSceneModel();
const getMarker = (code) => model.markersByCode.get(code)[0];

function getLabels(view, options) {
  return layoutLabels(view, model, {
    visibleMarkers: model.markers,
    guideNotes: [],
    obstacles: [],
    pointSize: 1,
    labelLanguage: 'chinese',
    fontScale: 1,
    ...options,
  });
}

function doRectsOverlap(a, b) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function listCorners({ x, y, width, height }) {
  return [x, x + width].flatMap((cornerX) => [y, y + height].map((v) => ({ x: cornerX, y: v })));
}

/** Asserts that `findViolations(labels, view)` is empty for random views and settings. */
function expectNoViolations(findViolations) {
  const optionsArbitrary = fc.record({
    labelLanguage: fc.constantFrom('chinese', 'pinyin'),
    fontScale: fc.constantFrom(1, 1.5),
  });
  fc.assert(
    fc.property(viewArbitrary(model), optionsArbitrary, (view, options) => {
      const violations = findViolations(getLabels(view, options), view);
      expect(violations.map(({ key }) => key)).toEqual([]);
    }),
    { seed: 60, numRuns: 80 },
  );
}

test('labels never overlap', () => {
  expectNoViolations((labels) =>
    labels.filter((a) => labels.some((b) => a !== b && doRectsOverlap(a.rect, b.rect))),
  );
});

test('no label names an occluded point', () => {
  expectNoViolations((labels, view) =>
    labels.filter(({ marker }) => isHiddenFromEye(view, model, marker)),
  );
});

test('labels stay clear of the panels', () => {
  expectNoViolations((labels, view) =>
    labels.filter(
      ({ rect }) => !listCorners(rect).every((point) => isInsideRect(point, view.rect)),
    ),
  );
});

test('a label over the skin has a backing', () => {
  expectNoViolations((labels, view) =>
    labels.filter(
      ({ rect, isOverSkin }) =>
        !isOverSkin &&
        listCorners(rect).some((point) => raycastScreenPoint(view, model.bvh, point)),
    ),
  );
});

test('labels increase with zoom, up to 60', () => {
  const viewport = { width: 1290, height: 1024, insets: NO_INSETS };
  const counts = [1, 2, 5].map(
    (zoom) =>
      getLabels(createHomeView({ target: getMarker('CV12').position, zoom }, viewport)).length,
  );

  expect(counts[0]).toBeGreaterThan(5);
  expect(counts[1]).toBeGreaterThan(counts[0]);
  expect(counts[2]).toBeGreaterThan(counts[1]);
  expect(counts[2]).toBeLessThanOrEqual(MAX_LABEL_COUNT);
});

test.each([
  ['a sheet', PHONE_VIEWPORT],
  ['the Classics sheet of a small phone', { ...SMALL_PHONE_SIZE, insets: CLASSICS_SHEET_INSETS }],
])('every selected point is labelled, even in large pinyin above %s', (_, viewport) => {
  const homeView = createHomeView({}, viewport);
  const options = { labelLanguage: 'pinyin', fontScale: 1.5, areNamesHidden: true };

  const unlabelledMarkers = model.markers.filter((selectedMarker) => {
    const view = createView(frameMarker(homeView, model, selectedMarker), viewport);
    return getLabels(view, { ...options, selectedMarker })[0]?.code !== selectedMarker.code;
  });

  expect(unlabelledMarkers.map(({ code }) => code)).toEqual([]);
});

test('a visible selected point has a label inside the view, even if obstacles fill it', () => {
  fc.assert(
    fc.property(viewArbitrary(model), fc.constantFrom(...model.markers), (view, selectedMarker) => {
      fc.pre(isSelectionVisible(view, model.bvh, selectedMarker));

      const [label] = getLabels(view, { selectedMarker, obstacles: [view.rect], fontScale: 1.5 });

      expect(label.code).toBe(selectedMarker.code);
      expect(listCorners(label.rect).filter((point) => !isInsideRect(point, view.rect))).toEqual(
        [],
      );
    }),
    { seed: 61, numRuns: 40 },
  );
});

test('an overview with no room beside the body has three labels on the skin', () => {
  const view = createHomeView({ zoom: 2 }, { ...SMALL_PHONE_SIZE, insets: NO_INSETS });
  const visibleMarkers = model.markers.filter(({ code }) => code.startsWith('CV'));
  const options = { labelLanguage: 'pinyin', fontScale: 1.5 };

  const labels = getLabels(view, { ...options, visibleMarkers });

  expect(labels.map(({ isOverSkin }) => isOverSkin)).toEqual([true, true, true]);
});

test('hiding names leaves only the selected one', () => {
  const labels = getLabels(createHomeView(), {
    selectedMarker: getMarker('SP6'),
    areNamesHidden: true,
    labelLanguage: 'pinyin',
  });

  expect(labels).toMatchObject([{ kind: 'selected', text: 'Sānyīnjiāo', code: 'SP6' }]);
});

test('a highlighted meridian takes all the labels', () => {
  const labels = getLabels(createHomeView(), { highlightedMeridianId: 'LU' });

  expect(labels.length).toBeGreaterThan(3);
  expect(labels.filter(({ code }) => !code.startsWith('LU'))).toEqual([]);
});

test('labels avoid obstacles', () => {
  const view = createHomeView();
  const obstacle = { ...view.rect, width: view.rect.width / 2 };

  const labels = getLabels(view, { obstacles: [obstacle] });

  expect(labels.length).toBeGreaterThan(3);
  expect(labels.filter(({ rect }) => doRectsOverlap(rect, obstacle))).toEqual([]);
});
