import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog, useToast } from '../../components';
import { selectHasUnsavedStrokes } from '../../store/drawingSlice';
import { openView } from '../../store/saved-views/savedViewThunks';

/** Returns `requestOpen(view)`, which asks before replacing unsaved strokes, and its dialog. */
export function useViewOpener(onOpened) {
  const { t } = useTranslation('savedViews');
  const dispatch = useDispatch();
  const showToast = useToast();
  const hasUnsavedStrokes = useSelector(selectHasUnsavedStrokes);
  const [pendingView, setPendingView] = useState(null);

  function open(view) {
    dispatch(openView(view)).then(onOpened, () =>
      showToast(t('error.open', { title: view.title })),
    );
  }

  return {
    requestOpen: hasUnsavedStrokes ? setPendingView : open,
    confirmDialog: (
      <ConfirmDialog
        isVisible={pendingView !== null}
        title={t('drawing:discard.title')}
        message={t('replaceDraft')}
        confirmLabel={t('discardAndOpen')}
        onConfirm={() => open(pendingView)}
        onClose={() => setPendingView(null)}
      />
    ),
  };
}
