import Upload04Icon from '@hugeicons/core-free-icons/Upload04Icon';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Chip } from '../../components/common/Pill';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { ShowMore } from '../../components/common/ShowMore';
import { lookOf } from '../../components/event/sections';
import { SEASON_ICON_PROPS } from '../../components/events/SeasonCard';
import { formatDay, formatInstant } from '../../domain/dates.js';
import { compareWithDevice } from '../../domain/files/restore.js';
import { countOf, listOf } from '../../domain/text.js';
import { useTask } from '../../hooks/useTask';
import { pickBackupFile, restoreBackup, useStagedBackup } from '../../store/actions/backups';
import { useClub } from '../../store/club';
import { useLibrary } from '../../store/library';

const AGE_CHIPS = {
  new: { label: 'New here', tone: 'good' },
  same: { label: 'Same', tone: 'plain' },
  newer: { label: 'Newer', tone: 'good' },
  older: { label: 'Older', tone: 'warning' },
};

function renderEventRow({ event, age, seasonAbsent }) {
  const lines = [
    `${formatDay(event.date)} · ${countOf(event.players.length, 'player')}`,
    `Last changed ${formatInstant(event.updatedAt)}`,
    seasonAbsent && 'Its season isn’t here, so it becomes an event of its own.',
  ];
  return (
    <ListRow
      key={event.id}
      title={event.name}
      detail={lines.filter(Boolean).join('\n')}
      after={<Chip {...AGE_CHIPS[age]} />}
    />
  );
}

const BackupPreview = ({ contents, navigation }) => {
  const summaries = useLibrary((library) => library.summaries);
  const deviceSeasons = useClub((club) => club.seasons);
  const { events, seasons } = compareWithDevice(contents, {
    events: Object.values(summaries),
    seasons: deviceSeasons,
  });
  const items = [...events, ...seasons];
  const hasConflicts = items.some(({ here }) => here);
  const olderNames = events
    .filter(({ age }) => age === 'older')
    .map(({ event }) => `“${event.name}”`);

  const [restoreAs, isRestoring] = useTask(async (mode) => {
    if (!(await restoreBackup(contents, mode))) return;
    navigation.popTo('Home', { screen: 'Events' });
    useStagedBackup.setState({ contents: null });
  });
  const renderButton = (label, mode, variant) => (
    <Button
      label={label}
      variant={variant}
      disabled={isRestoring}
      onPress={() => restoreAs(mode)}
    />
  );

  const footer = (
    <ButtonBar>
      {hasConflicts &&
        items.some(({ here }) => !here) &&
        renderButton('Add only the new', 'missing', 'outline')}
      {hasConflicts && renderButton('Duplicate', 'duplicate', 'outline')}
      {renderButton(hasConflicts ? 'Overwrite' : 'Restore', 'overwrite', 'solid')}
    </ButtonBar>
  );
  return (
    <Screen title="Restore" width="narrow" footer={footer}>
      {olderNames.length > 0 && (
        <Notice
          tone="warning"
          title="This file is older than the copy on this device"
          text={`Overwriting takes ${listOf(olderNames, 3)} back in time.`}
        />
      )}
      {hasConflicts && (
        <Notice text="Overwrite moves this device’s copy to Recently deleted. Duplicate keeps both." />
      )}
      <Section title="This backup holds">
        <ShowMore items={events}>
          {(visible) => (
            <ListGroup>
              {seasons.map(({ season }) => (
                <ListRow
                  key={season.id}
                  {...SEASON_ICON_PROPS}
                  title={season.name}
                  detail={`Season · ${countOf(season.memberIds.length, 'member')}`}
                />
              ))}
              {visible.map(renderEventRow)}
              {items.length === 0 && (
                <ListRow
                  {...lookOf('Roster')}
                  title={countOf(contents.clubPlayers.length, 'club player')}
                />
              )}
            </ListGroup>
          )}
        </ShowMore>
      </Section>
    </Screen>
  );
};

export const RestoreScreen = ({ navigation }) => {
  const contents = useStagedBackup((staged) => staged.contents);
  if (contents) return <BackupPreview contents={contents} navigation={navigation} />;
  return (
    <Screen title="Restore">
      <EmptyState
        icon={Upload04Icon}
        color="blue"
        title="Choose a backup file"
        text="You’ll see what it holds before anything changes."
      >
        <Button label="Restore from file" onPress={pickBackupFile} />
      </EmptyState>
    </Screen>
  );
};
