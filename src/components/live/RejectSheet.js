import { shortText } from '../../domain/event/settings.js';
import { fieldErrors } from '../../domain/fieldErrors.js';
import { LIMITS } from '../../domain/limits.js';
import { tidy } from '../../domain/text.js';
import { useForm } from '../../hooks/useForm';
import { rejectSubmission } from '../../store/live/approvals';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';
import { Options } from '../common/Options';
import { TextField } from '../common/TextField';

const PRESET_REASONS = [
  'The scores don’t add up.',
  'This doesn’t match the paper card.',
  'Please bring the card to the desk.',
];

const RULES = { reason: shortText(LIMITS.reasonLength).required('Choose or type a reason.') };

export const RejectSheet = ({ eventId, submission, onClose }) => {
  const form = useForm({ reason: '' }, ({ reason }) =>
    fieldErrors(RULES, { reason: tidy(reason) }),
  );

  function submitForm() {
    if (!form.checkValidity()) return;
    onClose();
    rejectSubmission(eventId, submission, tidy(form.values.reason));
  }

  return (
    <FormSheet
      title={`Reject table ${submission.table}’s card`}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button variant="danger" label="Reject card" onPress={submitForm} />}
    >
      <Options
        name="Common reasons"
        minWidth={260}
        options={PRESET_REASONS.map((reason) => ({ value: reason, label: reason }))}
        value={form.values.reason}
        onChange={(reason) => form.setFields({ reason })}
      />
      <TextField
        label="Reason"
        hint="The table sees this on their phone."
        onSubmitEditing={submitForm}
        {...form.bindText('reason')}
      />
    </FormSheet>
  );
};
