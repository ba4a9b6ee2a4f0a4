// Applies server updates for a link: check-ins, submissions and holder changes.
import { openEvent } from '../events';
import { summaryFor } from '../library';
import { notify } from '../notices';
import { plusApi } from '../plus/api';
import { checkInFromPhones } from './checkIns';
import { getLinkedEventIds, getStoredLink, removeLink, updateLink } from './links';
import { queueMirror, syncServerOffset } from './sending';

const SYNC_INTERVAL_MS = 60_000;

function applySubmissions(eventId, pending) {
  const { submissions, decided } = getStoredLink(eventId);
  const waiting = pending.filter(({ id }) => !decided.includes(id));
  const joinIds = (list) => list.map(({ id }) => id).join();
  if (joinIds(waiting) !== joinIds(submissions)) updateLink(eventId, { submissions: waiting });
}

// Each check-in timestamp is applied once, so a later manual change is not overwritten.
function applyCheckIns(eventId, checkIns) {
  const applied = getStoredLink(eventId).checkIns;
  const keys = Object.keys(checkIns).filter((key) => checkIns[key] !== applied[key]);
  if (keys.length === 0) return;
  updateLink(eventId, { checkIns });
  checkInFromPhones(eventId, keys);
}

function applyHolder(eventId, holder) {
  if (holder === getStoredLink(eventId).holder) return;
  removeLink(eventId);
  const outcome = holder ? 'is now run from another device' : 'has ended';
  notify(`The live link for ${summaryFor(eventId)?.name ?? 'an event'} ${outcome}.`, {
    tone: 'info',
  });
}

/**
 * Subscribes to an event's link and keeps the server offset current. Returns an unsubscribe
 * function.
 */
export function subscribeToLink(eventId) {
  const link = getStoredLink(eventId);
  let stopped = false;
  let subscription = null;
  const createListener = (apply) => (payload) => !stopped && apply(eventId, payload);
  const listeners = {
    onHolder: createListener(applyHolder),
    onSubmissions: createListener(applySubmissions),
    onCheckIns: createListener(applyCheckIns),
  };

  async function syncLink() {
    subscription ??= Promise.all([plusApi(), openEvent(eventId)]).then(
      ([api]) => api.watchLink(link, listeners),
      () => (subscription = null),
    );
    if ((await syncServerOffset()) && !stopped) getLinkedEventIds().forEach(queueMirror);
  }

  syncLink();
  const timer = setInterval(syncLink, SYNC_INTERVAL_MS);
  return () => {
    stopped = true;
    clearInterval(timer);
    subscription?.then((unsubscribe) => unsubscribe?.());
  };
}
