import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog, StatusPill } from '../../components';
import { draftReplaced, selectHasUnsavedStrokes } from '../../store/drawingSlice';
import { selectSavedView } from '../../store/savedViewsSlice';

/** Names the drawing on the body outside draw mode, and puts it away. */
export function DraftPill({ onEdit }) {
  const { t } = useTranslation('drawing');
  const dispatch = useDispatch();
  const hasUnsavedStrokes = useSelector(selectHasUnsavedStrokes);
  const savedView = useSelector((state) => selectSavedView(state, state.drawing.viewId));
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDraft = () => dispatch(draftReplaced());
  const title = savedView?.title ?? t('untitled');

  return (
    <>
      <StatusPill
        icon={PenLine}
        label={hasUnsavedStrokes ? t('unsavedTitle', { title }) : title}
        dismissLabel={t('closeDrawing')}
        onPress={onEdit}
        onDismiss={hasUnsavedStrokes ? () => setIsConfirming(true) : closeDraft}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={closeDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
