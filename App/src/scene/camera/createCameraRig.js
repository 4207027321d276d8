import { MathUtils } from 'three';
import { createSignal } from '../createSignal';
import { createInertia, createTransition } from './animations';
import { HOME_POSE, interpolatePose } from './poses';
import { createView, NO_INSETS } from './view';

const REST_DELAY_MS = 90;

function interpolateInsets(from, to, fraction) {
  return Object.fromEntries(
    Object.keys(to).map((edge) => [edge, MathUtils.lerp(from[edge], to[edge], fraction)]),
  );
}

/**
 * Holds the camera and runs its animations. `changed` fires whenever a frame is needed, and
 * `restChanged` when the camera starts or stops moving.
 */
export function createCameraRig() {
  const changed = createSignal();
  const restChanged = createSignal();

  let view = createView(HOME_POSE, { width: 0, height: 0, insets: NO_INSETS });
  let finalViewport = view.viewport;
  let finalPose = null;
  let poseAnimation = null;
  let insetAnimation = null;
  let isMotionReduced = false;
  let isHeld = false;
  let isAtRest = true;
  let restTimeoutId;

  function setIsAtRest(value) {
    if (isAtRest === value) return;
    isAtRest = value;
    restChanged.emit(value);
  }

  function scheduleRest() {
    clearTimeout(restTimeoutId);
    if (isHeld || poseAnimation || insetAnimation) return;
    restTimeoutId = setTimeout(() => setIsAtRest(true), REST_DELAY_MS);
  }

  function notifyChange() {
    setIsAtRest(false);
    scheduleRest();
    changed.emit();
  }

  function applyPose(pose) {
    view = createView(pose, view.viewport);
  }

  function setPoseAnimation(animation, destinationPose = null) {
    poseAnimation = animation;
    finalPose = destinationPose;
  }

  function jumpTo(pose) {
    setPoseAnimation(null);
    applyPose(pose);
    notifyChange();
  }

  return {
    changed,
    restChanged,
    jumpTo,
    getView: () => view,
    getIsAtRest: () => isAtRest,

    /** Returns the view as it will be when the running transitions end. */
    getFinalView: () => createView(finalPose ?? view.pose, finalViewport),

    async waitUntilAtRest() {
      if (isAtRest) return;
      await new Promise((resolve) => {
        const unsubscribe = restChanged.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    },

    setIsMotionReduced(value) {
      isMotionReduced = value;
    },

    /** While a finger is down the camera does not come to rest, and touching it stops inertia. */
    setIsHeld(value) {
      isHeld = value;
      if (isHeld && !finalPose) setPoseAnimation(null);
      scheduleRest();
    },

    flyTo(pose) {
      if (isMotionReduced) return jumpTo(pose);
      const startPose = view.pose;
      const transition = createTransition(performance.now(), (fraction) =>
        applyPose(fraction < 1 ? interpolatePose(startPose, pose, fraction) : pose),
      );
      setPoseAnimation(transition, pose);
      notifyChange();
    },

    /** Continues a drag at `velocity`. `move(view, change)` returns the pose for each frame. */
    coast(velocity, move) {
      if (isMotionReduced) return;
      setPoseAnimation(
        createInertia(performance.now(), velocity, (change) => applyPose(move(view, change))),
      );
      notifyChange();
    },

    /** A change of size applies at once, and a change of insets alone is animated. */
    setViewport(viewport) {
      const { width, height, insets: startInsets } = view.viewport;
      finalViewport = viewport;
      insetAnimation = null;
      if (isMotionReduced || width !== viewport.width || height !== viewport.height) {
        view = createView(view.pose, viewport);
      } else {
        insetAnimation = createTransition(performance.now(), (fraction) => {
          const insets = interpolateInsets(startInsets, viewport.insets, fraction);
          view = createView(view.pose, { ...viewport, insets });
        });
      }
      notifyChange();
    },

    /** Advances the animations to the present. Called once before each frame. */
    advance() {
      if (!poseAnimation && !insetAnimation) return;
      const timeMs = performance.now();
      if (insetAnimation && !insetAnimation(timeMs)) insetAnimation = null;
      if (poseAnimation && !poseAnimation(timeMs)) setPoseAnimation(null);
      notifyChange();
    },
  };
}
