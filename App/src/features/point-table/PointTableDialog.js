import { useTranslation } from 'react-i18next';
import { Dialog, useActionAfterHide } from '../../components';
import { PointTable } from './PointTable';

const DIALOG_WIDTH = 1180;

/** A selection calls `onClose`, then `onSelectPoint` once the dialog has left the screen. */
export function PointTableDialog({ isVisible, onClose, onSelectPoint }) {
  const { t } = useTranslation('pointTable');
  const { closeThen, runPendingAction } = useActionAfterHide(onClose);
  return (
    <Dialog
      isVisible={isVisible}
      title={t('title')}
      onClose={onClose}
      onHidden={runPendingAction}
      maxWidth={DIALOG_WIDTH}
      isScrollable={false}
    >
      <PointTable onSelectPoint={(code) => closeThen(() => onSelectPoint(code))} />
    </Dialog>
  );
}
