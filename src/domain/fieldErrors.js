import { ValidationError } from 'yup';

/** Checks a form against yup rules by field: `{ name: 'Enter a name.' }`, or `{}` when all is well. */
export function fieldErrors(rules, values) {
  const errors = {};
  for (const [field, rule] of Object.entries(rules)) {
    try {
      if (field in values) rule.validateSync(values[field]);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      errors[field] = error.message;
    }
  }
  return errors;
}
