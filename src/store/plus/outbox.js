// Work for the server that waits on the device until it has been sent. A job may be sent more than
// once, so every handler must be safe to repeat.
import { v4 as newId } from 'uuid';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Unreachable } from '../../domain/plus/unreachable.js';
import { notifyFailure } from '../notices';
import { createSavedStore } from '../savedStore';
import { refreshEntitlement, sendingUid, signedInUid, useAccount } from './account';

const RETRY_MS = [2000, 5000, 15_000, 30_000];

// Firestore holds a write without failing when it has no connection.
const SLOW_MS = 8000;

export const useOutbox = createSavedStore('unsent changes', { jobs: [] });

/** By kind: whether its latest try got no answer. */
const useStalled = create(() => ({}));

// Each kind has a lane of its own, so that a large backup never holds up a score.
const lanes = new Map();

const jobsOf = ({ jobs }, account, kind) =>
  jobs.filter((job) => job.account === account && job.kind === kind);

export function dropJobs(isUnwanted) {
  const { jobs } = useOutbox.getState();
  if (jobs.some(isUnwanted)) useOutbox.change({ jobs: jobs.filter((job) => !isUnwanted(job)) });
}

/** Resolves to whether the job is done with, sent or refused. */
async function attempt({ kind, data, account }, { send, onRefused = notifyFailure, slow }) {
  const timer = slow ? null : setTimeout(() => useStalled.setState({ [kind]: true }), SLOW_MS);
  try {
    await send(data, account);
    return true;
  } catch (error) {
    const unanswered = error instanceof Unreachable || error.code === 'unauthenticated';
    if (unanswered || account !== sendingUid()) return false;
    if (error.code === 'permission-denied') await refreshEntitlement();
    onRefused(error, data);
    return true;
  } finally {
    clearTimeout(timer);
  }
}

async function sendNext(kind) {
  const lane = lanes.get(kind);
  const waiting = jobsOf(useOutbox.getState(), sendingUid(), kind);
  if (!lane || lane.busy || waiting.length === 0) return;
  clearTimeout(lane.retry);

  // Jobs take turns after a failure, so that one which always fails can't block the rest.
  const job = waiting[lane.failures % waiting.length];
  lane.busy = true;
  const done = await attempt(job, lane.handler).finally(() => (lane.busy = false));
  useStalled.setState({ [kind]: !done });

  if (done) {
    lane.failures = 0;
    if (job.account === sendingUid()) dropJobs(({ id }) => id === job.id);
    sendNext(kind);
  } else {
    lane.retry = setTimeout(() => sendNext(kind), RETRY_MS[lane.failures] ?? RETRY_MS.at(-1));
    lane.failures += 1;
  }
}

export const sendWaiting = () => lanes.forEach((_lane, kind) => sendNext(kind));

/**
 * `handler` is `{ send(data, account), onRefused(error, data), slow }`. A job that fails as
 * Unreachable is tried again; any other failure drops it. `slow` work isn't taken for offline.
 */
export function handleJobs(kind, handler) {
  lanes.set(kind, { handler, busy: false, failures: 0, retry: null });
}

/** Queues a job in place of the account's older one of the same `kind` and `key`. */
export function enqueue({ kind, key, data, account = signedInUid() }) {
  const others = useOutbox
    .getState()
    .jobs.filter((job) => job.account !== account || job.kind !== kind || job.key !== key);
  useOutbox.change({ jobs: [...others, { id: newId(), account, kind, key, data }] });
  sendNext(kind);
}

/** The signed-in account's jobs of one kind. */
export function useJobs(kind) {
  const uid = useAccount(({ user }) => user?.uid);
  return useOutbox(useShallow((outbox) => jobsOf(outbox, uid, kind)));
}

/** Whether work is waiting for a connection: of these kinds, or of any. */
export function useWaitingOffline(kinds) {
  const uid = useAccount(({ user }) => user?.uid);
  const stalled = useStalled();
  const isWaiting = ({ account, kind }) =>
    account === uid && stalled[kind] && (!kinds || kinds.includes(kind));
  return useOutbox(({ jobs }) => jobs.some(isWaiting));
}
