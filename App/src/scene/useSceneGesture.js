import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createDragHandlers } from './camera/createDragHandlers';

const TAP_SLOP_DP = 8;
const DRAW_SLOP_DP = 1;
const DOUBLE_TAP_DELAY_MS = 250;
const DOUBLE_TAP_SLOP_DP = 32;

/**
 * The centre comes from the touches, because `focalX` is not relative to the view everywhere.
 * A gesture with any touch callback sends an event for every move, so only this one has them, and
 * it passes new touches on to `onTouchesDown`.
 */
function createPinchGesture(controller, onTouchesDown) {
  let center;
  function trackCenter({ allTouches }) {
    const getMean = (axis) =>
      allTouches.reduce((sum, touch) => sum + touch[axis], 0) / allTouches.length;
    if (allTouches.length > 1) center = { x: getMean('x'), y: getMean('y') };
  }
  return Gesture.Pinch()
    .runOnJS(true)
    .onTouchesDown((event) => {
      trackCenter(event);
      onTouchesDown(event);
    })
    .onTouchesMove(trackCenter)
    .onChange(({ scaleChange }) => controller.zoomBy(scaleChange, center));
}

function createGesture(controller, model, callbacksRef, isDrawing) {
  const drag = createDragHandlers(
    controller.scene.rig,
    model,
    () => callbacksRef.current.drawHandlers,
  );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(isDrawing ? DRAW_SLOP_DP : TAP_SLOP_DP)
    .onBegin(drag.onBegin)
    .onChange(drag.onChange)
    .onEnd(drag.onEnd)
    .onFinalize(drag.onFinalize);

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isDrawing)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP_DP)
    .onStart(() => controller.reset());

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isDrawing)
    .maxDistance(TAP_SLOP_DP)
    .onBegin(({ x, y }) => callbacksRef.current.onPressChange({ x, y }))
    .onStart(({ x, y }) => callbacksRef.current.onTap({ x, y }))
    .onFinalize(() => callbacksRef.current.onPressChange(null));

  return Gesture.Race(
    Gesture.Simultaneous(pan, createPinchGesture(controller, drag.onTouchesDown)),
    Gesture.Exclusive(doubleTap, tap),
  );
}

/**
 * Returns the scene's gesture. `callbacks` are `onTap(point)`, `onPressChange(point | null)` and
 * `drawHandlers`; they may change during a gesture without interrupting it.
 */
export function useSceneGesture(controller, model, callbacks) {
  const callbacksRef = useRef(callbacks);
  useLayoutEffect(() => {
    callbacksRef.current = callbacks;
  });

  // A gesture that is unmounted in mid-drag never reports its end.
  useEffect(() => () => controller.scene.rig.setIsHeld(false), [controller]);

  const isDrawing = Boolean(callbacks.drawHandlers);
  return useMemo(
    () => createGesture(controller, model, callbacksRef, isDrawing),
    [controller, model, isDrawing],
  );
}
