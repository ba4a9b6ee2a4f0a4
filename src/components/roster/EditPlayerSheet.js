import { playerErrors } from '../../domain/changes/roster.js';
import { useForm } from '../../hooks/useForm';
import { useTask } from '../../hooks/useTask';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';
import { PlayerFields } from './PlayerFields';

/** `onSave(values)` resolves to a truthy value when the sheet should close. */
export const EditPlayerSheet = ({ player, saveLabel = 'Save', onSave, onClose }) => {
  const form = useForm({ name: player.name, clubId: player.clubId ?? '' }, playerErrors);
  const [savePlayer, isSaving] = useTask(async () => {
    if (!form.isDirty || (form.checkValidity() && (await onSave(form.values)))) onClose();
  });
  return (
    <FormSheet
      title="Edit player"
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={saveLabel} busy={isSaving} onPress={savePlayer} />}
    >
      <PlayerFields form={form} onSubmit={savePlayer} />
    </FormSheet>
  );
};
