import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import Upload04Icon from '@hugeicons/core-free-icons/Upload04Icon';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { lookOf } from '../../components/event/sections';
import { PLUS_FEATURES } from '../../components/plus/features';
import { hasAnyHands } from '../../domain/files/csv.js';
import { useRestoreFromFile } from '../../hooks/useRestoreFromFile';
import { backUpEvent } from '../../store/actions/backups';
import { exportHands, exportScores, exportStandings } from '../../store/actions/exports';
import { usePlusStatus } from '../../store/plus/account';

export const ExportScreen = ({ event, navigation }) => {
  const [restoreFromFile] = useRestoreFromFile();
  const isSubscribed = usePlusStatus() === 'active';
  return (
    <Screen title="Export" width="narrow">
      <Section title="Spreadsheets">
        <ListGroup>
          <ListRow
            {...lookOf('Standings')}
            title="Standings CSV"
            detail="Ranks, each round and totals"
            onPress={() => exportStandings(event.id)}
          />
          <ListRow
            {...lookOf('ScoreEntry')}
            title="Scores CSV"
            detail="Every player’s table and score in every round"
            onPress={() => exportScores(event.id)}
          />
          {hasAnyHands(event) && (
            <ListRow
              {...lookOf('Rounds')}
              title="Hands CSV"
              detail="Winner, thrower and value of every hand"
              onPress={() => exportHands(event.id)}
            />
          )}
        </ListGroup>
      </Section>
      <Section title="Backup">
        <ListGroup>
          <ListRow
            icon={Download04Icon}
            color="green"
            title="Back up this event"
            detail="One file that restores on any device"
            onPress={() => backUpEvent(event.id)}
          />
          <ListRow
            icon={Upload04Icon}
            color="blue"
            title="Restore from file"
            detail="You see what it holds before anything changes"
            onPress={restoreFromFile}
          />
          {isSubscribed && (
            <ListRow
              {...PLUS_FEATURES.backups.iconProps}
              title="Cloud Backups"
              detail="Keep a copy in your account"
              onPress={() => navigation.navigate('CloudBackups')}
            />
          )}
        </ListGroup>
      </Section>
    </Screen>
  );
};
