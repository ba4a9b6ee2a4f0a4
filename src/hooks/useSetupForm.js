import { useForm } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useTask } from './useTask';

/**
 * A full-screen form with a leave guard. `save(values)` returns a truthy result on success, which
 * is then passed to `onSaved`.
 */
export function useSetupForm({ initialValues, validate, save, onSaved }) {
  const form = useForm(initialValues, validate);
  const leaveUnguarded = useLeaveGuard(form.isDirty);
  const [submitForm, isSaving] = useTask(async () => {
    if (!form.checkValidity()) return;
    const result = await save(form.values);
    if (result) leaveUnguarded(() => onSaved(result));
  });
  return { ...form, submitForm, isSaving };
}
