import { DateField } from '../../components/common/DateField';
import { Grid } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { SeasonField } from '../../components/setup/SeasonField';
import { SettingOptions } from '../../components/setup/SettingOptions';
import { SettingsFields } from '../../components/setup/SettingsFields';
import { SetupFooter } from '../../components/setup/SetupFooter';
import { dayOf } from '../../domain/dates.js';
import { settingsOf } from '../../domain/event/create.js';
import { getSettingsErrors } from '../../domain/event/editSettings.js';
import { SETTING_RULES } from '../../domain/event/settings.js';
import { fieldErrors } from '../../domain/fieldErrors.js';
import { tidy } from '../../domain/text.js';
import { useSetupForm } from '../../hooks/useSetupForm';
import { createNewEvent, updateEventSettings } from '../../store/actions/events';
import { useSettings } from '../../store/settings';

const getInitialValues = (event) => ({
  ...settingsOf(event ?? useSettings.getState().lastEventSettings),
  name: event?.name ?? '',
  date: event?.date ?? dayOf(Date.now()),
  kind: event?.seasonId ? 'session' : 'tournament',
  seasonId: event?.seasonId ?? null,
  seasonName: '',
});

function getSeasonNameError({ kind, seasonId, seasonName }) {
  if (kind !== 'session' || seasonId) return undefined;
  return fieldErrors(SETTING_RULES, { name: tidy(seasonName) }).name;
}

/** Edits `event`, or creates an event when the prop is absent. */
export const EventSetupScreen = ({ event, navigation }) => {
  const form = useSetupForm({
    initialValues: () => getInitialValues(event),
    validate: (values) => ({
      ...getSettingsErrors(values, event),
      seasonName: getSeasonNameError(values),
    }),
    save: (values) => (event ? updateEventSettings(event.id, values) : createNewEvent(values)),
    onSaved: (eventId) =>
      event ? navigation.goBack() : navigation.replace('Overview', { eventId }),
  });
  const footer = <SetupFooter form={form} label={event ? 'Save' : 'Create event'} />;
  return (
    <Screen title="Event Setup" width="narrow" footer={footer}>
      {event?.state === 'running' && (
        <Notice text="Play has begun, so seating changes apply only to rounds not yet seated." />
      )}
      <Grid minWidth={300} most={2} gap="lg">
        <TextField
          label="Event name"
          placeholder="Spring Charity Classic"
          autoCapitalize="words"
          autoFocus={!event}
          {...form.bindText('name')}
        />
        <DateField label="Date" {...form.bindField('date')} />
      </Grid>
      {!event?.practice && <SettingOptions form={form} field="kind" />}
      {form.values.kind === 'session' && <SeasonField form={form} inheritsSettings={!event} />}
      <SettingsFields form={form} />
    </Screen>
  );
};
