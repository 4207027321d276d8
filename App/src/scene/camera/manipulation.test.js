import fc from 'fast-check';
import {
  createHomeView,
  loadSceneModel,
  uniformArbitrary,
  viewArbitrary,
} from '../../../test/sceneFixtures';
import { BODY_BOUNDS } from '../model/bodyBounds';
import { raycastScreenPoint } from '../picking/visibility';
import { centerPivot, orbitBy, panBy, zoomBy } from './manipulation';
import { MAX_ZOOM, MIN_ZOOM } from './poses';
import { createView, isInsideRect, projectPosition } from './view';

const model = loadSceneModel();
const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };

function expectAtScreenPoint(view, position, expected) {
  const { x, y } = projectPosition(view, position);
  expect(Math.hypot(x - expected.x, y - expected.y)).toBeLessThan(0.01);
}

function getMarker(code) {
  return model.markersByCode.get(code)[0];
}

const changeArbitrary = fc.record({
  x: uniformArbitrary(-900, 900),
  y: uniformArbitrary(-900, 900),
});
const moveArbitrary = fc.oneof(
  changeArbitrary.map((change) => (view) => {
    const centeredView = createView(centerPivot(view, model), view.viewport);
    return orbitBy(centeredView, model, change);
  }),
  changeArbitrary.map((change) => (view) => panBy(view, model, change, view.center)),
  fc.tuple(uniformArbitrary(-3, 3), changeArbitrary).map(
    ([exponent, point]) =>
      (view) =>
        zoomBy(view, model, Math.exp(exponent), point),
  ),
);

/** The views after each of a random sequence of large gestures. */
const sessionArbitrary = fc.array(moveArbitrary, { minLength: 12, maxLength: 12 }).map((moves) => {
  let view = createHomeView();
  return moves.map((move) => (view = createView(move(view), view.viewport)));
});

test('a pinch keeps the skin under the fingers fixed', () => {
  const view = createHomeView();
  const screenPoint = projectPosition(view, getMarker('ST36').position);
  const skinPosition = raycastScreenPoint(view, model.bvh, screenPoint).point;

  const pose = zoomBy(view, model, 6, screenPoint);

  expect(pose.zoom).toBe(6);
  expectAtScreenPoint(createView(pose, view.viewport), skinPosition, screenPoint);
});

test.each([
  [1000, MAX_ZOOM],
  [0.001, MIN_ZOOM],
])('zooming by %d stops at %d', (factor, expectedZoom) => {
  const view = createHomeView({ target: getMarker('CV8').position });

  expect(zoomBy(view, model, factor, view.center).zoom).toBe(expectedZoom);
});

test('a pan moves the skin with the fingers', () => {
  const view = createHomeView({ zoom: 4, target: getMarker('CV12').position });
  const skinPosition = raycastScreenPoint(view, model.bvh, view.center).point;
  const end = { x: view.center.x + 40, y: view.center.y - 70 };

  const pose = panBy(view, model, { x: 40, y: -70 }, end);

  expectAtScreenPoint(createView(pose, view.viewport), skinPosition, end);
});

test('centring the pivot does not change the image', () => {
  fc.assert(
    fc.property(viewArbitrary(model), fc.constantFrom(...model.markers), (view, { position }) => {
      const centeredView = createView(centerPivot(view, model), view.viewport);

      expectAtScreenPoint(centeredView, position, projectPosition(view, position));
    }),
    PROPERTY_OPTIONS,
  );
});

test('an orbit turns about the limb in view, even if the target was far behind it', () => {
  const { position } = getMarker('PC6');
  const view = createHomeView({ zoom: 8, elevation: 0, target: position.clone().setZ(-0.5) });

  const centeredView = createView(centerPivot(view, model), view.viewport);
  const turnedView = createView(orbitBy(centeredView, model, { x: 150, y: 0 }), view.viewport);

  expect(turnedView.pose.target.distanceTo(position)).toBeLessThan(0.04);
  expect(isInsideRect(projectPosition(turnedView, position), view.rect)).toBe(true);
});

test('no sequence of gestures takes the camera into the body', () => {
  fc.assert(
    fc.property(sessionArbitrary, (views) => {
      expect(views.filter(({ eye }) => BODY_BOUNDS.containsPoint(eye))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no sequence of gestures loses the body', () => {
  const offsets = Array.from({ length: 41 }, (_, index) => index / 40);
  const isSkinInView = (view) => {
    const { x, y, width, height } = view.rect;
    const hitsSkin = (u, v) =>
      raycastScreenPoint(view, model.bvh, { x: x + u * width, y: y + v * height });
    return offsets.some((u) => offsets.some((v) => hitsSkin(u, v)));
  };

  fc.assert(
    fc.property(sessionArbitrary, (views) => {
      expect(views.filter((view) => !isSkinInView(view)).map(({ pose }) => pose)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
