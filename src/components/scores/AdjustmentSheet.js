import { displayName } from '../../domain/event/players.js';
import { readPoints } from '../../domain/scoring/checks.js';
import { adjustmentErrors } from '../../domain/scoring/entry.js';
import { tidy } from '../../domain/text.js';
import { useForm } from '../../hooks/useForm';
import { addAdjustment } from '../../store/actions/scores';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';
import { Options } from '../common/Options';
import { TextField } from '../common/TextField';

const SIGN_OPTIONS = [
  { value: -1, label: 'Penalty' },
  { value: 1, label: 'Bonus' },
];

function toAdjustment({ playerId, sign, points, reason }) {
  const amount = readPoints(points);
  return { playerId, points: amount && sign * Math.abs(amount), reason: tidy(reason) };
}

/** Adds a penalty or bonus for one of `playerIds` in one of the round numbers in `rounds`. */
export const AdjustmentSheet = ({ event, playerIds, rounds, onClose }) => {
  const form = useForm(
    {
      playerId: playerIds.length === 1 ? playerIds[0] : null,
      round: rounds.at(-1),
      sign: -1,
      points: '',
      reason: '',
    },
    (values) => ({
      ...adjustmentErrors(toAdjustment(values)),
      playerId: !values.playerId && 'Choose a player.',
    }),
  );

  async function saveAdjustment() {
    if (
      form.checkValidity() &&
      (await addAdjustment(event.id, form.values.round, toAdjustment(form.values)))
    )
      onClose();
  }

  return (
    <FormSheet
      title="Penalty or bonus"
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label="Save adjustment" onPress={saveAdjustment} />}
    >
      {playerIds.length > 1 && (
        <Options
          label="Player"
          minWidth={130}
          options={playerIds.map((id) => ({ value: id, label: displayName(event, id) }))}
          {...form.bindField('playerId')}
        />
      )}
      {rounds.length > 1 && (
        <Options
          label="Round"
          options={rounds.map((number) => ({ value: number, label: String(number) }))}
          {...form.bindField('round')}
        />
      )}
      <Options
        name="Kind"
        options={SIGN_OPTIONS}
        hint="It counts in the player’s total, apart from the table’s scores."
        {...form.bindField('sign')}
      />
      <TextField label="Points" inputMode="numeric" {...form.bindText('points')} />
      <TextField
        label="Reason"
        placeholder="Late to the table"
        onSubmitEditing={saveAdjustment}
        {...form.bindText('reason')}
      />
    </FormSheet>
  );
};
