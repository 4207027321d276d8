import { createFakeServices } from '../../../test/createFakeServices';
import { createStroke } from '../../../test/createStroke';
import { MAX_STROKE_POINT_COUNT } from '../../domain/drawing';
import { createStore } from '../../store/createStore';
import { editUndone, strokesAdded } from '../../store/drawingSlice';
import { createEraserHandlers, createPenHandlers } from './drawHandlers';

/** One right triangle with legs of 1 m, shown at 1 mm a dp. */
const viewportController = {
  getMetresPerDp: () => 0.001,
  getFullDetailMesh: () => ({
    position: Float32Array.of(0, 0, 0, 1, 0, 0, 0, 1, 0),
    normal: new Float32Array(9),
    index: Uint16Array.of(0, 1, 2),
  }),
  raycastSkin: (x, y) => ({
    position: [x / 1000, y / 1000, 0],
    triangleId: 0,
    barycentricCoordinates: [1 - (x + y) / 1000, x / 1000, y / 1000],
  }),
};

let store, pen, eraser, onLimitReached;

beforeEach(() => {
  const services = createFakeServices({ viewportController });
  store = createStore(services);
  onLimitReached = jest.fn();
  pen = createPenHandlers({ store, services, liveStrokeRef: {}, onLimitReached });
  eraser = createEraserHandlers({ store, services, setHiddenIds: () => {} });
});

function drag(handlers, [startX, startY], [endX, endY], endHandlerName = 'onEnd') {
  handlers.onStart({ x: startX, y: startY });
  handlers.onMove({ x: endX, y: endY });
  handlers[endHandlerName]();
}

const getStrokeCount = () => store.getState().drawing.strokes.length;

test('leaves no mark when a second finger cancels the stroke', () => {
  drag(pen, [0, 0], [100, 0], 'onCancel');

  expect(getStrokeCount()).toBe(0);
});

test('refuses a stroke past the limit', () => {
  store.dispatch(strokesAdded([createStroke('full', MAX_STROKE_POINT_COUNT)]));

  drag(pen, [0, 0], [100, 0]);

  expect([getStrokeCount(), onLimitReached.mock.calls.length]).toEqual([1, 1]);
});

test('erases a stroke that a fast drag crosses between two touches', () => {
  drag(pen, [0, 100], [200, 100]);

  drag(eraser, [100, 0], [100, 200]);

  expect(getStrokeCount()).toBe(0);
});

test('undoes one eraser drag in one step', () => {
  drag(pen, [0, 50], [200, 50]);
  drag(pen, [0, 150], [200, 150]);
  drag(eraser, [100, 0], [100, 200]);

  store.dispatch(editUndone());

  expect(getStrokeCount()).toBe(2);
});

test('erases nothing when a second finger cancels the drag', () => {
  drag(pen, [0, 100], [200, 100]);

  drag(eraser, [100, 0], [100, 200], 'onCancel');

  expect(getStrokeCount()).toBe(1);
});
