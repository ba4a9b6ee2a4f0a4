import { playerErrors } from '../../domain/changes/roster.js';
import { freeToSubstitute, roundsToCover } from '../../domain/changes/substitutes.js';
import { useForm } from '../../hooks/useForm';
import { addSubstitute } from '../../store/actions/roster';
import { Button } from '../common/Button';
import { Checkbox } from '../common/Checkbox';
import { FormSheet } from '../common/FormSheet';
import { Options } from '../common/Options';
import { PlayerPicker } from '../common/PlayerPicker';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';

export const SubstituteSheet = ({ event, player, onSaved, onClose }) => {
  const rounds = roundsToCover(event, player.id);
  const form = useForm(
    { name: '', number: rounds[0]?.number, forTheRest: false, fillIn: false },
    playerErrors,
  );
  const { name, number, forTheRest, fillIn } = form.values;
  const available = freeToSubstitute(event, number);
  const durationOptions = [
    {
      value: false,
      label: 'One round',
      hint: `${player.name} misses round ${number}. Nobody else moves.`,
    },
    {
      value: true,
      label: 'The rest of the day',
      hint: `${player.name} is withdrawn. Nobody else moves.`,
    },
  ];

  async function saveSubstitute(substitute) {
    if (await addSubstitute(event.id, player.id, { number, forTheRest, ...substitute })) onSaved();
  }

  const submitForm = () => form.checkValidity() && saveSubstitute({ newcomer: { name, fillIn } });

  return (
    <FormSheet
      title={`Substitute for ${player.name}`}
      isDirty={Boolean(name)}
      onClose={onClose}
      footer={<Button label="Seat the substitute" onPress={submitForm} />}
    >
      <Options
        label={forTheRest ? 'From round' : 'Round'}
        options={rounds.map((round) => ({ value: round.number, label: String(round.number) }))}
        {...form.bindField('number')}
      />
      <Options
        label="For"
        minWidth={120}
        options={durationOptions}
        {...form.bindField('forTheRest')}
      />
      <TextField
        label="Substitute’s name"
        hint="They score under their own name."
        autoCapitalize="words"
        onSubmitEditing={submitForm}
        {...form.bindText('name')}
      />
      <Checkbox label="Fill-in" hint="Scored, but not ranked." {...form.bindField('fillIn')} />
      {available.length > 0 && (
        <Section title="Or someone on the roster">
          <PlayerPicker
            players={available}
            onPick={({ id }) => saveSubstitute({ substituteId: id })}
          />
        </Section>
      )}
    </FormSheet>
  );
};
