import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { createEraserHandlers, createPenHandlers, NO_STROKE_IDS } from './drawHandlers';

/**
 * Returns the `strokes` to show on the body, the scene's `drawHandlers` (undefined outside draw
 * mode), and the ref for the LiveStroke that shows the stroke in progress.
 */
export function useDrawing() {
  const { t } = useTranslation('drawing');
  const store = useStore();
  const services = useServices();
  const showToast = useToast();
  const isActive = useSelector((state) => state.drawing.isActive);
  const isErasing = useSelector((state) => state.drawing.isErasing);
  const draftStrokes = useSelector((state) => state.drawing.strokes);
  const [hiddenIds, setHiddenIds] = useState(NO_STROKE_IDS);
  const liveStrokeRef = useRef(null);

  const drawHandlers = useMemo(() => {
    if (!isActive) return undefined;
    if (isErasing) return createEraserHandlers({ store, services, setHiddenIds });
    const onLimitReached = () => showToast(t('limitReached'));
    return createPenHandlers({ store, services, liveStrokeRef, onLimitReached });
  }, [isActive, isErasing, store, services, showToast, t]);

  const strokes = useMemo(
    () => draftStrokes.filter(({ id }) => !hiddenIds.includes(id)),
    [draftStrokes, hiddenIds],
  );

  return { strokes, drawHandlers, liveStrokeRef };
}
