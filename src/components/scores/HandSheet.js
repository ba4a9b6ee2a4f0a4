import { useState } from 'react';
import { displayName } from '../../domain/event/players.js';
import { LIMITS } from '../../domain/limits.js';
import {
  completeHand,
  HAND_TYPES,
  handProblem,
  isWin,
  NO_WINNER_TYPES,
  scoreHand,
} from '../../domain/scoring/hand.js';
import { upTo } from '../../domain/seating/lists.js';
import { countOf, signed } from '../../domain/text.js';
import { useForm } from '../../hooks/useForm';
import { Button } from '../common/Button';
import { Checkbox } from '../common/Checkbox';
import { FieldError } from '../common/Field';
import { FormSheet } from '../common/FormSheet';
import { Grid, Stack } from '../common/Layout';
import { Options } from '../common/Options';
import { ButtonBar } from '../common/Screen';
import { FoldedSection } from '../common/Section';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

const COMMON_VALUES = [25, 30, 35, 40, 45, 50, 55, 60, 75];
const OTHER_VALUE = 'other';
const SELF_PICK = 'selfPick';
const VALUE_OPTIONS = [
  ...COMMON_VALUES.map((value) => ({ value, label: String(value) })),
  { value: OTHER_VALUE, label: 'Other' },
];
const EXPOSURE_OPTIONS = upTo(5).map((count) => ({
  value: count,
  label: String(count),
  name: countOf(count, 'exposure'),
}));
const NO_WINNER_OPTIONS = NO_WINNER_TYPES.map((type) => ({
  value: type,
  label: HAND_TYPES[type],
}));

const WinFields = ({ form, playerOptions }) => {
  const { values, setFields, bindField } = form;
  const [isOtherValue, setOtherValue] = useState(
    values.value > 0 && !COMMON_VALUES.includes(values.value),
  );

  function selectValue(value) {
    setOtherValue(value === OTHER_VALUE);
    setFields({ value: value === OTHER_VALUE ? values.value || COMMON_VALUES[0] : value });
  }

  return (
    <>
      <Options
        label="Who threw the winning tile?"
        minWidth={130}
        options={[
          ...playerOptions.filter(({ value }) => value !== values.winnerId),
          { value: SELF_PICK, label: HAND_TYPES.selfPick },
        ]}
        value={values.type === SELF_PICK ? SELF_PICK : values.throwerId}
        onChange={(value) =>
          setFields(
            value === SELF_PICK ? { type: SELF_PICK } : { type: 'discard', throwerId: value },
          )
        }
      />
      <Options
        label="Card value"
        minWidth={54}
        options={VALUE_OPTIONS}
        value={isOtherValue ? OTHER_VALUE : values.value}
        onChange={selectValue}
      />
      {isOtherValue && (
        <Stepper
          label="Other value"
          min={5}
          max={LIMITS.cardValue}
          step={5}
          {...bindField('value')}
        />
      )}
      {values.type === 'discard' && !values.singlesAndPairs && (
        <Options
          label="Winner’s exposures"
          options={EXPOSURE_OPTIONS}
          {...bindField('exposures')}
        />
      )}
      <Grid minWidth={165} most={2} gap="xs">
        <Checkbox
          label="Jokerless"
          disabled={values.singlesAndPairs}
          {...bindField('jokerless')}
          value={values.jokerless && !values.singlesAndPairs}
        />
        <Checkbox label="Singles and Pairs" {...bindField('singlesAndPairs')} />
      </Grid>
    </>
  );
};

/** Adds a hand, or edits a saved one when `onDelete` is given. */
export const HandSheet = ({
  event,
  playerIds,
  handNumber,
  initialAnswers,
  onSave,
  onDelete,
  onClose,
}) => {
  const form = useForm(
    () => completeHand(initialAnswers),
    (answers) => ({ hand: handProblem(completeHand(answers), playerIds) }),
  );
  const hand = completeHand(form.values);
  const points = handProblem(hand, playerIds) ? null : scoreHand(hand, playerIds, event.rules);
  const playerOptions = playerIds.map((id) => ({ value: id, label: displayName(event, id) }));

  function selectOutcome(value) {
    if (!playerIds.includes(value)) return form.setFields({ type: value });
    form.setFields({ type: isWin(hand) ? hand.type : 'discard', winnerId: value });
  }

  const setDead = (playerId, isDead) =>
    form.setFields({
      deadIds: playerIds.filter((id) => (id === playerId ? isDead : hand.deadIds.includes(id))),
    });

  const footer = (
    <>
      <FieldError error={form.errors.hand} />
      {points && (
        <Text variant="label" tone="muted" role="status">
          {playerOptions.map(({ value, label }) => `${label} ${signed(points[value])}`).join(' · ')}
        </Text>
      )}
      <ButtonBar>
        {onDelete && <Button variant="danger" label="Delete hand" onPress={onDelete} />}
        <Button label="Save hand" onPress={() => form.checkValidity() && onSave(hand)} />
      </ButtonBar>
    </>
  );
  const outcome = isWin(hand) ? `${displayName(event, hand.winnerId)} won` : HAND_TYPES[hand.type];

  return (
    <FormSheet
      title={`Hand ${handNumber}: ${outcome}`}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      {onDelete && (
        <Options
          label="Winner"
          minWidth={130}
          options={[...playerOptions, ...NO_WINNER_OPTIONS]}
          value={hand.winnerId ?? hand.type}
          onChange={selectOutcome}
        />
      )}
      {isWin(hand) && <WinFields form={form} playerOptions={playerOptions} />}
      <FoldedSection title="Dead hands" forcedOpen={!isWin(hand) || hand.deadIds.length > 0}>
        <Stack gap="none">
          {playerOptions.map(({ value, label }) => (
            <Checkbox
              key={value}
              label={label}
              value={hand.deadIds.includes(value)}
              onChange={(isDead) => setDead(value, isDead)}
            />
          ))}
        </Stack>
      </FoldedSection>
    </FormSheet>
  );
};
