import { createStrokeRecorder, findStrokesNear, isWithinStrokeLimits } from '../../domain/drawing';
import { strokesAdded, strokesErased } from '../../store/drawingSlice';

const ERASER_RADIUS_DP = 14;
export const NO_STROKE_IDS = [];

export function createPenHandlers({ store, services, liveStrokeRef, onLimitReached }) {
  let recorder = null;

  function setRecorder(nextRecorder) {
    recorder = nextRecorder;
    liveStrokeRef.current?.showSegments(recorder?.segments ?? []);
  }

  return {
    onStart: (touch) => setRecorder(createStrokeRecorder(services.viewportController, touch)),
    onMove(touch) {
      recorder?.addTouch(touch);
      setRecorder(recorder);
    },
    onEnd() {
      const { pen, strokes } = store.getState().drawing;
      const newStrokes = (recorder?.finish(pen) ?? []).map((stroke) => ({
        id: services.createId(),
        ...stroke,
      }));
      setRecorder(null);
      if (newStrokes.length === 0) return;
      if (isWithinStrokeLimits([...strokes, ...newStrokes]))
        store.dispatch(strokesAdded(newStrokes));
      else onLimitReached();
    },
    onCancel: () => setRecorder(null),
  };
}

/** One drag is one undo step, so touched strokes are only hidden until the finger lifts. */
export function createEraserHandlers({ store, services: { viewportController }, setHiddenIds }) {
  let touchedIds = NO_STROKE_IDS;
  let previousTouch = null;

  function eraseAt(x, y) {
    const hit = viewportController.raycastSkin(x, y);
    if (!hit) return;
    const strokes = store.getState().drawing.strokes.filter(({ id }) => !touchedIds.includes(id));
    const radius = ERASER_RADIUS_DP * viewportController.getMetresPerDp(hit.position);
    const mesh = viewportController.getFullDetailMesh();
    const nearStrokes = findStrokesNear(strokes, mesh, hit.position, radius);
    if (nearStrokes.length === 0) return;
    touchedIds = [...touchedIds, ...nearStrokes.map(({ id }) => id)];
    setHiddenIds(touchedIds);
  }

  function eraseAlongDrag(touch) {
    const start = previousTouch ?? touch;
    const [deltaX, deltaY] = [touch.x - start.x, touch.y - start.y];
    const stepCount = Math.max(Math.ceil(Math.hypot(deltaX, deltaY) / ERASER_RADIUS_DP), 1);
    for (let step = 1; step <= stepCount; step += 1) {
      eraseAt(start.x + (deltaX * step) / stepCount, start.y + (deltaY * step) / stepCount);
    }
    previousTouch = touch;
  }

  function resetDrag() {
    previousTouch = null;
    touchedIds = NO_STROKE_IDS;
    setHiddenIds(NO_STROKE_IDS);
  }

  return {
    onStart: eraseAlongDrag,
    onMove: eraseAlongDrag,
    onEnd() {
      if (touchedIds.length > 0) store.dispatch(strokesErased(touchedIds));
      resetDrag();
    },
    onCancel: resetDrag,
  };
}
