import Database01Icon from '@hugeicons/core-free-icons/Database01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import Upload04Icon from '@hugeicons/core-free-icons/Upload04Icon';
import { useNavigation } from '@react-navigation/native';
import { formatInstant } from '../../domain/dates.js';
import { formatBytes } from '../../domain/files/size.js';
import { countOf } from '../../domain/text.js';
import { useRestoreFromFile } from '../../hooks/useRestoreFromFile';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { backUpEverything } from '../../store/actions/backups';
import { useLibrary } from '../../store/library';
import { useSaving, vault } from '../../store/saving';
import { useSettings } from '../../store/settings';
import { ListGroup, ListRow } from '../common/ListRow';

export const StorageSettings = () => {
  const navigation = useNavigation();
  const eventCount = useLibrary(({ summaries }) => Object.keys(summaries).length);
  const deletedCount = useLibrary(({ deleted }) => deleted.length);
  const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
  const usedBytes = useWhileFocused(useSaving, vault.size);
  const [restoreFromFile] = useRestoreFromFile();
  return (
    <ListGroup>
      <ListRow
        icon={Database01Icon}
        color="grey"
        title={`${formatBytes(usedBytes)} used`}
        detail={`${countOf(eventCount, 'event')} on this device`}
      />
      <ListRow
        icon={Download04Icon}
        color="green"
        title="Back up everything"
        detail={
          lastBackupAt
            ? `Last backup: ${formatInstant(lastBackupAt, 'MMM d, yyyy')}`
            : 'No backup made yet'
        }
        onPress={backUpEverything}
      />
      <ListRow
        icon={Upload04Icon}
        color="blue"
        title="Restore from file"
        onPress={restoreFromFile}
      />
      <ListRow
        icon={Delete02Icon}
        color="red"
        title="Recently deleted"
        detail={countOf(deletedCount, 'event')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </ListGroup>
  );
};
