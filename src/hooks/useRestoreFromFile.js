import { useNavigation } from '@react-navigation/native';
import { pickBackupFile } from '../store/actions/backups';
import { useTask } from './useTask';

/** Returns `[restoreFromFile, isBusy]`. Opens the Restore screen after a valid backup is picked. */
export function useRestoreFromFile() {
  const navigation = useNavigation();
  return useTask(async () => {
    if (await pickBackupFile()) navigation.navigate('Restore');
  });
}
