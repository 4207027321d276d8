import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../components';
import { appendToTitle } from '../../domain/saved-views';
import { saveView } from '../../store/saved-views/savedViewThunks';
import { selectSavedView } from '../../store/savedViewsSlice';
import { TitleDialog } from './TitleDialog';

/** Saves the draft as a new annotation, or updates or copies the one that it came from. */
export function SaveAnnotationDialog({ isVisible, onClose }) {
  const { t } = useTranslation('savedViews');
  const dispatch = useDispatch();
  const showToast = useToast();
  const sourceView = useSelector((state) => selectSavedView(state, state.drawing.viewId));

  async function saveAnnotation(typedTitle, { isCopy }) {
    const hasSourceTitle = isCopy && typedTitle === sourceView.title;
    const title = hasSourceTitle ? appendToTitle(typedTitle, t('copySuffix')) : typedTitle;
    const previousView = isCopy ? undefined : sourceView;
    await dispatch(saveView({ title, kind: 'annotation', previousView }));
    showToast(t('saved', { title }));
  }

  return (
    <TitleDialog
      isVisible={isVisible}
      heading={t('saveAnnotation')}
      initialTitle={sourceView?.title}
      submitLabel={sourceView ? t('update') : t('common:save')}
      canCopy={Boolean(sourceView)}
      onSubmit={saveAnnotation}
      onClose={onClose}
    />
  );
}
