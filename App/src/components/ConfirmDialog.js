import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { useActionAfterHide } from './useActionAfterHide';

/** Both buttons call `onClose`. `onConfirm` follows once the dialog has left the screen. */
export function ConfirmDialog({ isVisible, title, message, confirmLabel, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { closeThen, runPendingAction } = useActionAfterHide(onClose);
  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      maxWidth={400}
      onClose={onClose}
      onHidden={runPendingAction}
      actions={
        <>
          <Button label={t('cancel')} onPress={onClose} />
          <Button label={confirmLabel} variant="primary" onPress={() => closeThen(onConfirm)} />
        </>
      }
    >
      <Text>{message}</Text>
    </Dialog>
  );
}
