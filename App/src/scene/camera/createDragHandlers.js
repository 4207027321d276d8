import { centerPivot, orbitBy, panBy } from './manipulation';

const MIN_FLING_SPEED = 120;

/**
 * Returns the callbacks of a pan gesture. One finger orbits and two pan. If `getDrawHandlers()`
 * returns handlers, one finger draws and two orbit.
 */
export function createDragHandlers(rig, model, getDrawHandlers) {
  let activeDrawHandlers = null;
  let hasSecondFinger = false;
  let hasCenteredPivot = false;

  const turn = (view, change) => orbitBy(view, model, change);

  function orbit(change) {
    if (!hasCenteredPivot) rig.jumpTo(centerPivot(rig.getView(), model));
    hasCenteredPivot = true;
    rig.jumpTo(turn(rig.getView(), change));
  }

  function registerFingerCount(fingerCount) {
    if (fingerCount < 2) return;
    hasSecondFinger = true;
    activeDrawHandlers?.onCancel();
    activeDrawHandlers = null;
  }

  return {
    onTouchesDown: ({ numberOfTouches }) => registerFingerCount(numberOfTouches),

    onBegin({ x, y, numberOfPointers }) {
      hasSecondFinger = numberOfPointers > 1;
      hasCenteredPivot = false;
      rig.setIsHeld(true);
      activeDrawHandlers = hasSecondFinger ? null : getDrawHandlers();
      activeDrawHandlers?.onStart({ x, y });
    },

    onChange({ x, y, changeX, changeY, numberOfPointers }) {
      registerFingerCount(numberOfPointers);
      const change = { x: changeX, y: changeY };
      if (numberOfPointers > 1) {
        if (getDrawHandlers()) orbit(change);
        else rig.jumpTo(panBy(rig.getView(), model, change, { x, y }));
      } else if (activeDrawHandlers) {
        activeDrawHandlers.onMove({ x, y });
      } else if (!hasSecondFinger) {
        // The finger that is left over from a pinch does nothing.
        orbit(change);
      }
    },

    onEnd({ velocityX, velocityY }, isSuccessful) {
      const isOrbit = isSuccessful && !hasSecondFinger && !activeDrawHandlers;
      if (isOrbit && Math.hypot(velocityX, velocityY) >= MIN_FLING_SPEED) {
        rig.coast({ x: velocityX, y: velocityY }, turn);
      }
    },

    onFinalize() {
      activeDrawHandlers?.onEnd();
      activeDrawHandlers = null;
      rig.setIsHeld(false);
    },
  };
}
