import { createSignal } from '../../scene/createSignal';

/** Holds the hinted point codes outside React, so that a refresh re-renders only the strip. */
export function createHintStore() {
  const changed = createSignal();
  let pointCodes = [];
  return {
    subscribe: changed.subscribe,
    getPointCodes: () => pointCodes,
    setPointCodes(nextPointCodes) {
      pointCodes = nextPointCodes;
      changed.emit();
    },
  };
}
