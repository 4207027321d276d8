import { useFormik } from 'formik';
import Joi from 'joi';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH, TITLE_SCHEMA } from '../../domain/saved-views';
import { countCodePoints } from '../../domain/validation/createTextSchema';
import { createValidator } from '../../domain/validation/createValidator';

const validate = createValidator(Joi.object({ title: TITLE_SCHEMA }));

/**
 * A form with one title. `submit(options)` validates, then awaits `onSubmit(title, options)`;
 * if that rejects, the field says so and keeps its text. Spread `fieldProps` on a TextField.
 */
export function useTitleForm({ initialTitle = '', onSubmit }) {
  const { t } = useTranslation('savedViews');
  const submitOptions = useRef({});
  const form = useFormik({
    initialValues: { title: initialTitle },
    validate,
    async onSubmit({ title }, { setStatus, resetForm }) {
      setStatus(undefined);
      try {
        await onSubmit(title.trim(), submitOptions.current);
        resetForm();
      } catch {
        setStatus('writeFailed');
      }
    },
  });

  function getError() {
    if (form.errors.title === 'string.max') return t('title.tooLong', { limit: MAX_TITLE_LENGTH });
    if (form.errors.title && form.submitCount > 0) return t('title.required');
    return form.status && t('error.save');
  }

  function submit(options = {}) {
    if (form.isSubmitting) return;
    submitOptions.current = options;
    form.submitForm();
  }

  return {
    submit,
    isSubmitting: form.isSubmitting,
    fieldProps: {
      label: t('title.label'),
      value: form.values.title,
      onChangeText: (title) => form.setFieldValue('title', title),
      onSubmitEditing: () => submit(),
      returnKeyType: 'done',
      error: getError(),
      counter: `${countCodePoints(form.values.title)} / ${MAX_TITLE_LENGTH}`,
    },
  };
}
