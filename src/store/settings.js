import { DEFAULT_SETTINGS } from '../domain/event/create.js';
import { notifyFailure } from './notices';
import { createSavedStore } from './savedStore';

export const useSettings = createSavedStore('settings', {
  theme: 'system',
  paper: 'letter',
  largePrint: false,
  sound: true,
  clubName: '',
  directorName: '',
  lastEventSettings: DEFAULT_SETTINGS,
  lastBackupAt: null,
});

export function changeSettings(fields) {
  try {
    useSettings.change(fields);
  } catch (error) {
    notifyFailure(error);
  }
}
