const TRANSITION_DURATION_MS = 450;
const INERTIA_TIME_CONSTANT_MS = 220;
const MIN_INERTIA_SPEED = 30;
const MAX_INERTIA_SPEED = 2500;

function easeInOut(fraction) {
  return fraction < 0.5 ? 4 * fraction ** 3 : 1 - 4 * (1 - fraction) ** 3;
}

/**
 * An animation is a function of the current time that applies its effect and returns whether it
 * needs another frame. This one calls `apply(fraction)` with an eased fraction that ends at 1.
 */
export function createTransition(startTimeMs, apply) {
  return function advanceTransition(timeMs) {
    const fraction = Math.min((timeMs - startTimeMs) / TRANSITION_DURATION_MS, 1);
    apply(easeInOut(fraction));
    return fraction < 1;
  };
}

/**
 * Calls `apply({ x, y })` with the dp travelled in each frame, from `velocity` in dp per second.
 * The total is the same at any frame rate.
 */
export function createInertia(startTimeMs, velocity, apply) {
  const speed = Math.hypot(velocity.x, velocity.y);
  const speedLimitRatio = Math.min(MAX_INERTIA_SPEED / speed, 1);
  let previousDecay = 1;

  return function advanceInertia(timeMs) {
    const decay = Math.exp((startTimeMs - timeMs) / INERTIA_TIME_CONSTANT_MS);
    const seconds = ((previousDecay - decay) * INERTIA_TIME_CONSTANT_MS * speedLimitRatio) / 1000;
    previousDecay = decay;
    apply({ x: velocity.x * seconds, y: velocity.y * seconds });
    return speed * speedLimitRatio * decay > MIN_INERTIA_SPEED;
  };
}
