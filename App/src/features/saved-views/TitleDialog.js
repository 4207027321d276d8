import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, TextField } from '../../components';
import { createStyles } from '../../theme';
import { useTitleForm } from './useTitleForm';

/** Mounted with each opening of the dialog, so it always starts from `initialTitle`. */
function TitleForm({ initialTitle, submitLabel, canCopy, onSubmit, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('savedViews');
  const { fieldProps, submit, isSubmitting } = useTitleForm({
    initialTitle,
    async onSubmit(title, options) {
      await onSubmit(title, options);
      onClose();
    },
  });

  return (
    <>
      <TextField autoFocus selectTextOnFocus {...fieldProps} />
      <View style={styles.actions}>
        {canCopy ? (
          <Button label={t('saveCopy')} onPress={() => submit({ isCopy: true })} />
        ) : (
          <Button label={t('common:cancel')} onPress={onClose} />
        )}
        <Button
          variant="primary"
          label={submitLabel}
          isBusy={isSubmitting}
          onPress={() => submit()}
        />
      </View>
    </>
  );
}

/** Asks for a title and awaits `onSubmit(title, { isCopy })`. It stays open if that rejects. */
export function TitleDialog({ isVisible, heading, ...formProps }) {
  return (
    <Dialog isVisible={isVisible} title={heading} maxWidth={420} onClose={formProps.onClose}>
      <TitleForm {...formProps} />
    </Dialog>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
}));
