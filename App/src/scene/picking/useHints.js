import { useEffect, useEffectEvent } from 'react';
import { selectHints } from './selectHints';

const REFRESH_INTERVAL_MS = 200;

/** Calls `onHintsChange(pointCodes)` when the hints change, at most once in each interval. */
export function useHints(rig, model, radiusCm, onHintsChange) {
  const isEnabled = Boolean(onHintsChange);
  const reportHints = useEffectEvent((pointCodes) => onHintsChange(pointCodes));

  useEffect(() => {
    if (!isEnabled) return undefined;
    let timeoutId = null;
    let reportedKey = null;

    function refresh() {
      timeoutId = null;
      const pointCodes = selectHints(rig.getView(), model, radiusCm);
      if (pointCodes.join() === reportedKey) return;
      reportedKey = pointCodes.join();
      reportHints(pointCodes);
    }

    refresh();
    const unsubscribe = rig.changed.subscribe(() => {
      timeoutId ??= setTimeout(refresh, REFRESH_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [rig, model, radiusCm, isEnabled]);
}
