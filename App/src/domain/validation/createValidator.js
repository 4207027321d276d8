/** Returns a Formik `validate` function whose errors are Joi error types, by field name. */
export function createValidator(schema) {
  return (values) => {
    const { error } = schema.validate(values, { abortEarly: false });
    return Object.fromEntries((error?.details ?? []).map(({ path, type }) => [path[0], type]));
  };
}
