import { useFormik } from 'formik';
import Send from 'lucide-react-native/icons/send';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Notice, TextField, useToast } from '../../components';
import {
  EMPTY_DRAFT,
  MESSAGE_LENGTH_RANGE,
  removeNulCharacters,
  validateDraft,
} from '../../domain/feedback';
import { countCodePoints } from '../../domain/validation/createTextSchema';
import { submitFeedback } from '../../store/feedback/submitFeedback';
import { feedbackDraftChanged, MAX_UNSENT_COUNT } from '../../store/feedbackSlice';
import { createStyles } from '../../theme';
import { PointField } from './PointField';

/** In UTF-16 units. Well above the limit, so that a long paste shows an error and is not cut. */
const MAX_INPUT_LENGTH = 10 * MESSAGE_LENGTH_RANGE.max;

function getMessageError({ errors, submitCount }, length, t) {
  const { min, max } = MESSAGE_LENGTH_RANGE;
  if (errors.message === 'string.max') return t('message.tooLong', { max, excess: length - max });
  // A message is short while it is being typed, so that is an error only after an attempt to send.
  return errors.message && submitCount > 0 ? t('message.tooShort', { min }) : undefined;
}

/**
 * Edits a draft, starting from `initialDraft`, and keeps every change in the store.
 * With `itemId` it is the draft of that failed item, which sending replaces.
 */
export function FeedbackForm({ initialDraft, itemId, onCancel }) {
  const styles = useStyles();
  const { t } = useTranslation('feedback');
  const dispatch = useDispatch();
  const showToast = useToast();

  const form = useFormik({
    initialValues: initialDraft,
    validate: validateDraft,
    async onSubmit(draft, { resetForm, setStatus }) {
      const { errorCode } = await dispatch(submitFeedback(draft, itemId));
      setStatus(errorCode);
      if (errorCode) return;
      resetForm({ values: EMPTY_DRAFT });
      Keyboard.dismiss();
      showToast(t('submitted'));
    },
  });
  const { values, isSubmitting, status: errorCode } = form;
  const length = countCodePoints(values.message);
  // Formik is also submitting while it rejects a draft, which must not close the keyboard.
  const isStoring = isSubmitting && form.isValid;

  useEffect(() => {
    dispatch(feedbackDraftChanged({ itemId, draft: values }));
  }, [dispatch, itemId, values]);

  return (
    <View style={styles.form}>
      <PointField
        pointCode={values.pointCode}
        onChange={(pointCode) => form.setFieldValue('pointCode', pointCode)}
        isDisabled={isStoring}
      />
      <TextField
        label={t('message.label')}
        placeholder={t('message.placeholder')}
        multiline
        numberOfLines={8}
        maxLength={MAX_INPUT_LENGTH}
        readOnly={isStoring}
        value={values.message}
        onChangeText={(text) => form.setFieldValue('message', removeNulCharacters(text))}
        hint={t('message.hint', MESSAGE_LENGTH_RANGE)}
        error={getMessageError(form, length, t)}
        counter={`${length} / ${MESSAGE_LENGTH_RANGE.max}`}
      />
      {errorCode && (
        <View role="alert">
          <Notice tone="warning" message={t(`error.${errorCode}`, { max: MAX_UNSENT_COUNT })} />
        </View>
      )}
      <View style={styles.actions}>
        {onCancel && (
          <Button label={t('discardChanges')} onPress={onCancel} style={styles.action} />
        )}
        <Button
          variant="primary"
          icon={Send}
          label={t(itemId ? 'sendAgain' : 'send')}
          isBusy={isStoring}
          onPress={form.submitForm}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { gap: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
