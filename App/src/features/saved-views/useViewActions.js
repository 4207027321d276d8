import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmDialog, useToast } from '../../components';
import { appendToTitle, getImageFileName } from '../../domain/saved-views';
import { useServices } from '../../services/ServicesContext';
import { deleteView, duplicateView, renameView } from '../../store/saved-views/savedViewThunks';
import { TitleDialog } from './TitleDialog';

/** Returns the menu `actions` of a SavedViewCard, and the `dialogs` that they open. */
export function useViewActions() {
  const { t } = useTranslation('savedViews');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { files, share } = useServices();
  // The view outlasts its dialog, which still shows the title while it fades out.
  const [{ dialogName, view }, setTarget] = useState({ dialogName: null, view: null });
  const closeDialog = () => setTarget({ dialogName: null, view });
  const reportFailure = (errorName) => () => showToast(t(`error.${errorName}`));

  async function shareImage({ thumbnailPath, title }) {
    const uri = thumbnailPath && (await files.getUri(thumbnailPath));
    if (uri) await share.shareImage({ uri, fileName: getImageFileName(title) });
    else showToast(t('error.noImage'));
  }

  function duplicate(sourceView) {
    const title = appendToTitle(sourceView.title, t('copySuffix'));
    dispatch(duplicateView(sourceView, title)).catch(reportFailure('duplicate'));
  }

  return {
    actions: {
      onRename: (targetView) => setTarget({ dialogName: 'rename', view: targetView }),
      onDelete: (targetView) => setTarget({ dialogName: 'delete', view: targetView }),
      onDuplicate: duplicate,
      onShare: (targetView) => shareImage(targetView).catch(reportFailure('share')),
    },
    dialogs: (
      <>
        <TitleDialog
          isVisible={dialogName === 'rename'}
          heading={t('rename')}
          initialTitle={view?.title}
          submitLabel={t('common:save')}
          onSubmit={(title) => dispatch(renameView(view, title))}
          onClose={closeDialog}
        />
        <ConfirmDialog
          isVisible={dialogName === 'delete'}
          title={t('delete.title')}
          message={t('delete.message', { title: view?.title })}
          confirmLabel={t('common:delete')}
          onConfirm={() => dispatch(deleteView(view)).catch(reportFailure('delete'))}
          onClose={closeDialog}
        />
      </>
    ),
  };
}
