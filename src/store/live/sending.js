// Outbox jobs for live links: mirror writes, submission decisions and revocation.
import { mirrorOf } from '../../domain/live/mirror.js';
import { openEvent } from '../events';
import { notifyFailure } from '../notices';
import { firebaseSettings, plusApi } from '../plus/api';
import { enqueue, handleJobs } from '../plus/outbox';
import { getStoredLink, getActiveLink } from './links';

export const LIVE_JOBS = { mirror: 'liveMirror', decision: 'liveDecision', end: 'liveEnd' };

// Every viewer is billed one read per write, so writes within this interval are coalesced.
const MIRROR_THROTTLE_MS = 500;

// Offset changes below this threshold are measurement noise.
const DRIFT_MS = 500;

const lastWrittenByEvent = new Map();
let lastWriteAt = -Infinity;
let serverAheadMs = 0;

export const getServerTime = () => Date.now() + serverAheadMs;

/** The job stores only `eventId`, so it always sends the latest state. */
export function queueMirror(eventId) {
  if (getActiveLink(eventId)) enqueue({ kind: LIVE_JOBS.mirror, key: eventId, data: { eventId } });
}

/** Bypasses the unchanged-mirror check, since another window or device may have written. */
export function resendMirror(eventId) {
  lastWrittenByEvent.delete(eventId);
  queueMirror(eventId);
}

/** Returns true if the server offset changed by more than DRIFT_MS, and false when offline. */
export async function syncServerOffset() {
  const measured = await plusApi()
    .then((api) => api.readServerAhead(firebaseSettings().liveUrl))
    .catch(() => serverAheadMs);
  const hasDrifted = Math.abs(measured - serverAheadMs) > DRIFT_MS;
  if (hasDrifted) serverAheadMs = measured;
  return hasDrifted;
}

async function sendMirror({ eventId }) {
  const delayMs = Math.max(0, lastWriteAt + MIRROR_THROTTLE_MS - performance.now());
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  const api = await plusApi();
  const link = getActiveLink(eventId);
  if (!link) return;

  const mirror = mirrorOf(await openEvent(eventId), serverAheadMs);
  const text = JSON.stringify([link.holder, mirror]);
  if (lastWrittenByEvent.get(eventId) === text) return;
  // A write that times out may still succeed, so clear the cache until it is acknowledged.
  lastWrittenByEvent.delete(eventId);
  lastWriteAt = performance.now();
  await api.writeMirror(link, mirror);
  lastWrittenByEvent.set(eventId, text);
}

export function queueDecision(eventId, { id }, state, reason = null) {
  const { id: linkId, owner: account } = getStoredLink(eventId);
  enqueue({ kind: LIVE_JOBS.decision, key: id, account, data: { linkId, id, state, reason } });
}

export const queueEnd = ({ id, holder, owner }) =>
  enqueue({ kind: LIVE_JOBS.end, key: id, account: owner, data: { id, holder } });

// permission-denied means a lapsed, deleted or transferred link, which other listeners report.
const onRefused = (error) => error.code !== 'permission-denied' && notifyFailure(error);

export function registerLiveJobs() {
  handleJobs(LIVE_JOBS.mirror, { send: sendMirror, onRefused });
  handleJobs(LIVE_JOBS.decision, {
    send: async (decision) => (await plusApi()).writeDecision(decision),
    onRefused,
  });
  handleJobs(LIVE_JOBS.end, {
    send: async (link, account) => (await plusApi()).call('stopLive', link, account),
  });
}
