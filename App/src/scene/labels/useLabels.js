import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme';
import { layoutLabels } from './layoutLabels';

const NO_LABELS = [];

/** Returns `{ view, isAtRest }`, where `view` is the one at which the camera last came to rest. */
export function useRestingView(rig) {
  const [state, setState] = useState({ view: null, isAtRest: false });

  useEffect(() => {
    function update(isAtRest) {
      const view = rig.getView();
      setState((previous) => ({ view: isAtRest ? view : previous.view, isAtRest }));
    }
    update(rig.getIsAtRest());
    return rig.restChanged.subscribe(update);
  }, [rig]);

  return state;
}

/** Lays out the labels of the resting `view`. `options` are those of `layoutLabels`, memoized. */
export function useLabels(view, model, options) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(
    () => (view ? layoutLabels(view, model, { ...options, fontScale }) : NO_LABELS),
    [view, model, options, fontScale],
  );
}
