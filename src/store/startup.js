// Reads the device's records at start-up, and keeps this window in step with the others.
import { create } from 'zustand';
import { joinWindows } from '../service/windows';
import { rereadOpenEvents } from './events';
import { notify } from './notices';
import { loadSavedStores } from './savedStore';
import { hasUnsaved, inTurn, saveNow, useSaving, vault } from './saving';

const READ_ATTEMPTS = 3;

/** `services` is what the entry point handed in: `{ billing, firebase }`, each possibly null. */
export const useStartup = create(() => ({ ready: false, error: null, services: null }));

let windows = null;

// The leading window may replace a record in the middle of a read, so a failure gets another try.
async function readAll(attemptsLeft = READ_ATTEMPTS) {
  try {
    await vault.open();
    await loadSavedStores();
    await rereadOpenEvents();
  } catch (error) {
    if (attemptsLeft === 1) throw error;
    await readAll(attemptsLeft - 1);
  }
}

// Changes made to older records must never be saved over newer ones. So a window that holds any
// doesn't catch up, and the vault goes on refusing them.
const catchUp = () =>
  inTurn(async () => {
    if (hasUnsaved()) return;
    try {
      await readAll();
      if (hasUnsaved()) vault.close();
    } catch (error) {
      vault.close();
      throw error;
    }
  });

async function readOrReport() {
  try {
    await catchUp();
    useStartup.setState({ error: null });
  } catch (error) {
    useStartup.setState({ error });
  }
}

async function becomeLeader() {
  await readOrReport();
  useSaving.setState({ leading: true });
  // What can't be swept costs only space.
  inTurn(vault.sweep).then(
    (swept) => swept && windows?.announceSave(),
    () => {},
  );
}

/** Runs once. The `backgroundJobs` start when the device's records have been read. */
export async function start(services, backgroundJobs) {
  if (useStartup.getState().services) return;
  useStartup.setState({ services });
  windows = await joinWindows({
    onLead: becomeLeader,
    onFollow: () => useSaving.setState({ leading: false }),
    // If this read loses a race, the save that beat it is about to be announced.
    onSaved: () => catchUp().catch(() => {}),
    onRefused: () =>
      notify('The other tab has changes that aren’t saved. Go on there.', { tone: 'error' }),
    readyToYield: saveNow,
  });
  if (!useSaving.getState().leading) await readOrReport();
  useSaving.subscribe((now, before) => now.commits > before.commits && windows.announceSave());
  useStartup.setState({ ready: true });
  backgroundJobs.forEach((startJob) => startJob());
}

export const retryStart = readOrReport;

/** With storage unreadable, the room can still be run from memory and saved as a backup file. */
export const carryOnUnsaved = () => useStartup.setState({ error: null });

export const takeOver = () => windows.takeOver();
