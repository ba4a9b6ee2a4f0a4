import { Options } from '../../components/common/Options';
import { Screen } from '../../components/common/Screen';
import { Stepper } from '../../components/common/Stepper';
import { Heading } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { SettingOptions } from '../../components/setup/SettingOptions';
import { SettingsFields } from '../../components/setup/SettingsFields';
import { SetupFooter } from '../../components/setup/SetupFooter';
import { getSettingsErrors } from '../../domain/event/editSettings.js';
import { fieldErrors } from '../../domain/fieldErrors.js';
import { LIMITS } from '../../domain/limits.js';
import { createSeason } from '../../domain/season/create.js';
import { SEASON_RULES } from '../../domain/season/sessions.js';
import { useSetupForm } from '../../hooks/useSetupForm';
import { saveSeasonSettings } from '../../store/actions/seasons';
import { findSeason } from '../../store/club';
import { useSettings } from '../../store/settings';

const ATTENDANCE_OPTIONS = [
  {
    value: true,
    label: 'Half the sessions',
    hint: 'Members who have played fewer are listed below the ranks.',
  },
  { value: false, label: 'A set number' },
];

function getInitialValues(seasonId) {
  const { name, dropLowest, rankBy, minAttendance, settings } =
    findSeason(seasonId) ??
    createSeason({ name: '', settings: useSettings.getState().lastEventSettings });
  return { ...settings, name, dropLowest, rankBy, minAttendance };
}

export const SeasonSetupScreen = ({ route, navigation }) => {
  const seasonId = route.params?.seasonId;
  const form = useSetupForm({
    initialValues: () => getInitialValues(seasonId),
    validate: (values) => ({ ...getSettingsErrors(values), ...fieldErrors(SEASON_RULES, values) }),
    save: (values) => saveSeasonSettings(seasonId, values),
    onSaved: (savedId) =>
      seasonId ? navigation.goBack() : navigation.replace('Season', { seasonId: savedId }),
  });
  const { rankBy, minAttendance } = form.values;
  const footer = <SetupFooter form={form} label={seasonId ? 'Save' : 'Create season'} />;
  return (
    <Screen title="Season Setup" width="narrow" footer={footer}>
      <TextField
        label="Season name"
        placeholder="Tuesday League"
        autoCapitalize="words"
        autoFocus={!seasonId}
        {...form.bindText('name')}
      />
      <Stepper
        label="Drop lowest"
        hint="How many of each member’s worst sessions don’t count."
        min={0}
        max={LIMITS.sessions}
        {...form.bindField('dropLowest')}
      />
      <SettingOptions form={form} field="rankBy" />
      {rankBy === 'average' && (
        <Options
          label="Attendance needed for a rank"
          minWidth={120}
          options={ATTENDANCE_OPTIONS}
          value={minAttendance === null}
          onChange={(isHalf) => form.setFields({ minAttendance: isHalf ? null : 1 })}
        />
      )}
      {rankBy === 'average' && minAttendance !== null && (
        <Stepper
          label="Sessions needed"
          min={0}
          max={LIMITS.sessions}
          {...form.bindField('minAttendance')}
        />
      )}
      <Heading>Each new session</Heading>
      <SettingsFields form={form} />
    </Screen>
  );
};
