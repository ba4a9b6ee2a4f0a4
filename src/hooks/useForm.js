import { useState } from 'react';

/**
 * Form state. `validate(values)` returns messages keyed by field name. `errors` stays empty until
 * the first `checkValidity()` call, so a field is not marked invalid while it is first being typed.
 */
export function useForm(initialValues, validate) {
  const [initial] = useState(initialValues);
  const [values, setValues] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const errors = submitted ? validate(values) : {};
  const setFields = (fields) => setValues((current) => ({ ...current, ...fields }));

  return {
    values,
    errors,
    setFields,
    isDirty: JSON.stringify(values) !== JSON.stringify(initial),
    bindField: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => setFields({ [name]: value }),
    }),
    bindText: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText: (text) => setFields({ [name]: text }),
    }),
    checkValidity() {
      setSubmitted(true);
      return !Object.values(validate(values)).some(Boolean);
    },
    resetForm() {
      setValues(initial);
      setSubmitted(false);
    },
  };
}
