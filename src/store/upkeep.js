// Background care of the device's records.
import { create } from 'zustand';
import { askToKeepStorage, warnBeforeClosing, watchForUpdate } from '../service/installation';
import { syncClubPlayers } from './actions/clubPlayers';
import { clearExpired } from './actions/library';
import { onEventChanged } from './changeEvent';
import { useLibrary } from './library';
import { hasUnsaved, useSaving } from './saving';

/** `install` is set while a newer version of the web app waits for the director's say-so. */
export const useUpdate = create(() => ({ install: null }));

export const putOffUpdate = () => useUpdate.setState({ install: null });

function onceItHolds(store, holds, run) {
  if (holds(store.getState())) {
    run();
    return;
  }
  const stop = store.subscribe((state) => {
    if (!holds(state)) return;
    stop();
    run();
  });
}

// Some browsers put the request for lasting storage to the user, so it waits until it matters.
const hasRealEvent = ({ summaries }) => Object.values(summaries).some(({ practice }) => !practice);

export function startUpkeep() {
  warnBeforeClosing(hasUnsaved);
  onEventChanged(syncClubPlayers);
  watchForUpdate((install) => useUpdate.setState({ install }));
  onceItHolds(useLibrary, hasRealEvent, askToKeepStorage);
  onceItHolds(useSaving, ({ leading }) => leading, clearExpired);
}
