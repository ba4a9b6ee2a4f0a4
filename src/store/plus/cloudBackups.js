import { v4 as newId } from 'uuid';
import { formatInstant } from '../../domain/dates.js';
import { eventBackupText, stageRestore } from '../actions/backups';
import { reported } from '../actions/reported';
import { summaryFor } from '../library';
import { confirm, notify, reasonFor } from '../notices';
import { keepFor, plusStatus, signedInUid, useAccount } from './account';
import { plusApi } from './api';
import { enqueue, handleJobs } from './outbox';

export const BACKUP_JOB = 'backup';

// The job stores only `eventId` to keep the outbox small. The event is serialized at send time.
handleJobs(BACKUP_JOB, {
  slow: true,
  async send({ eventId, name, requestId, quiet }, account) {
    const [api, text] = await Promise.all([plusApi(), eventBackupText(eventId)]);
    keepFor(account, { snapshots: await api.sendSnapshot(text, requestId, account) });
    if (!quiet) notify(`“${name}” is backed up in the cloud`);
  },
  onRefused: (error, { name }) =>
    notify(`“${name}” wasn’t backed up. ${reasonFor(error)}`, { tone: 'error' }),
});

export const backUpToCloud = reported((eventId, { quiet = false } = {}) => {
  const data = { eventId, name: summaryFor(eventId).name, requestId: newId(), quiet };
  enqueue({ kind: BACKUP_JOB, key: eventId, data });
});

export const setBackUpEachRound = reported((on) => useAccount.change({ backUpEachRound: on }));

/** For `onEventChanged`. */
export function backUpIfRoundClosed({ before, after }) {
  if (!useAccount.getState().backUpEachRound || plusStatus() !== 'active' || after.practice) return;
  const wasJustClosed = ({ state }, index) =>
    state === 'closed' && before.rounds[index]?.state !== state;
  const justFinished = after.state === 'finished' && before.state !== 'finished';
  if (justFinished || after.rounds.some(wasJustClosed)) backUpToCloud(after.id, { quiet: true });
}

export async function refreshSnapshots() {
  const uid = signedInUid();
  const api = await plusApi();
  keepFor(uid, { snapshots: await api.fetchSnapshots(uid) });
}

/** Downloads and validates a backup. Returns true if it was staged for the Restore screen. */
export async function stageSnapshot(snapshot) {
  const api = await plusApi();
  return stageRestore(await api.fetchSnapshotText(snapshot));
}

export async function deleteSnapshot({ id, name, createdAt }) {
  const uid = signedInUid();
  const confirmed = await confirm({
    title: 'Delete this backup for good?',
    text: `The backup of “${name}” from ${formatInstant(createdAt)} is removed from the cloud. Nothing on this device changes.`,
    confirmLabel: 'Delete backup',
    danger: true,
  });
  if (!confirmed) return;
  const api = await plusApi();
  keepFor(uid, { snapshots: await api.call('deleteSnapshot', { snapshotId: id }) });
  notify('Backup deleted');
}
