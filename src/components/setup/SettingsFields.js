import { LIMITS } from '../../domain/limits.js';
import { describeMovement } from '../../domain/seating/movement.js';
import { Grid } from '../common/Layout';
import { FoldedSection } from '../common/Section';
import { Stepper } from '../common/Stepper';
import { MovementField } from './MovementField';
import { RuleSetField } from './RuleSetField';
import { SettingOptions } from './SettingOptions';

/** The settings that events and seasons share. `form` is the result of `useForm`. */
export const SettingsFields = ({ form }) => {
  const { values, errors, setFields, bindField } = form;
  const setOddMode = (oddMode) =>
    setFields(oddMode === 'sitOut' ? { oddMode, missedCredit: 'average' } : { oddMode });
  return (
    <>
      <Grid minWidth={300} most={2} gap="lg">
        <Stepper label="Rounds" min={1} max={LIMITS.rounds} {...bindField('roundCount')} />
        <Stepper
          label="Minutes a round"
          min={5}
          max={LIMITS.roundMinutes}
          step={5}
          {...bindField('roundMinutes')}
        />
        <SettingOptions
          form={form}
          field="rotation"
          hint={
            values.rotation === 'fixed' && !errors.movement ? describeMovement(values) : undefined
          }
        />
        <SettingOptions form={form} field="oddMode" onChange={setOddMode} />
        <SettingOptions form={form} field="missedCredit" />
        <SettingOptions form={form} field="tiebreak" />
      </Grid>
      <SettingOptions form={form} field="scoreMode" />
      <RuleSetField
        rules={values.rules}
        hasError={Boolean(errors.rules)}
        onChange={(rules) => setFields({ rules })}
      />
      <FoldedSection
        title="More options"
        detail="Games a round, seat names, movement"
        forcedOpen={Boolean(errors.gamesPerRound || errors.movement)}
      >
        <Stepper
          label="Games a round"
          hint="Score cards get a column for each."
          min={1}
          max={LIMITS.gamesPerRound}
          {...bindField('gamesPerRound')}
        />
        <SettingOptions form={form} field="seatLabels" />
        <MovementField settings={values} onChange={(movement) => setFields({ movement })} />
      </FoldedSection>
    </>
  );
};
