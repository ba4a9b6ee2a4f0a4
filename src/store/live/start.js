// Background sync for live links. Loads nothing while there is no active link.
import debounce from 'lodash.debounce';
import { onEventChanged } from '../changeEvent';
import { summaryFor, useLibrary } from '../library';
import { notify } from '../notices';
import { plusStatus, sendingUid, useAccount } from '../plus/account';
import { useSaving } from '../saving';
import { SELF_CHECK_IN } from './checkIns';
import { revokeLink } from './lifecycle';
import { getActiveLink, getLinkedEventIds, getStoredLink, useLinks } from './links';
import { subscribeToLink } from './receiving';
import { queueMirror, registerLiveJobs, resendMirror } from './sending';

// Check-ins arrive in bursts and are not time-critical for other viewers.
const CHECK_IN_DEBOUNCE_MS = 10_000;

/** Unsubscribe functions, keyed by holder token. */
const subscriptions = new Map();

const getActiveEventIds = () => (sendingUid() ? getLinkedEventIds().filter(getActiveLink) : []);

function syncSubscriptions() {
  const expected = new Map(
    getActiveEventIds().map((eventId) => [getStoredLink(eventId).holder, eventId]),
  );
  for (const [holder, unsubscribe] of subscriptions) {
    if (expected.has(holder)) continue;
    subscriptions.delete(holder);
    unsubscribe();
    if (plusStatus() === 'lapsed') {
      notify('Your subscription has ended, so the live link is off.', { tone: 'warning' });
    }
  }
  for (const [holder, eventId] of expected) {
    if (subscriptions.has(holder)) continue;
    subscriptions.set(holder, subscribeToLink(eventId));
    resendMirror(eventId);
  }
}

const queueMirrorsDebounced = debounce(
  () => getActiveEventIds().forEach(queueMirror),
  CHECK_IN_DEBOUNCE_MS,
  {
    leading: true,
    maxWait: CHECK_IN_DEBOUNCE_MS,
  },
);

async function handleRemovedEvents({ summaries }, before) {
  if (!useSaving.getState().leading) return;
  const removedIds = getLinkedEventIds().filter((id) => before.summaries[id] && !summaries[id]);
  // Overwriting from a backup removes and re-adds the event in one tick, and must keep its link.
  await Promise.resolve();
  for (const eventId of removedIds) {
    if (summaryFor(eventId)) queueMirror(eventId);
    else revokeLink({ ...getStoredLink(eventId), eventId });
  }
}

export function startLive() {
  registerLiveJobs();
  onEventChanged(({ name, after }) =>
    name === SELF_CHECK_IN ? queueMirrorsDebounced() : queueMirror(after.id),
  );
  useLibrary.subscribe(handleRemovedEvents);
  [useLinks, useAccount, useSaving].forEach((store) => store.subscribe(syncSubscriptions));
  syncSubscriptions();
}
