// The event as this phone last heard of it.
import { createStore } from 'zustand/vanilla';
import { readMirror } from '../src/domain/live/mirror.js';
import { measureServerAhead, VISIT_EVERY_MS } from '../src/domain/live/time.js';
import { memory } from './memory.js';
import { askServerTime, post, watchMirror } from './server.js';

export const following = createStore(() => ({
  live: null,
  updatedAt: null,
  paidUntil: Infinity,
  ended: false,
  listening: true,
  online: true,
  serverAheadMs: 0,
}));

export const serverNow = () => Date.now() + following.getState().serverAheadMs;

function takeSnapshot(snapshot) {
  const listening = !snapshot.metadata.fromCache;
  const mirror = snapshot.data();
  following.setState({ listening, ended: listening && !mirror });
  // A new link has no players until the director's device first writes to it.
  if (!mirror?.players) return;
  document.title = `${mirror.name} · Windrose live`;
  following.setState({
    live: readMirror(mirror),
    updatedAt: mirror.updatedAt.toMillis(),
    paidUntil: mirror.paidUntil.toMillis(),
  });
}

async function visit() {
  if (document.hidden || following.getState().ended) return;
  try {
    following.setState({ serverAheadMs: await measureServerAhead(askServerTime, Date.now) });
    // Firestore doesn't wake a listener just because its time has run out.
    if (serverNow() >= following.getState().paidUntil) following.setState({ ended: true });
    else await post('visit', { phone: memory.getState().phone });
  } catch {
    // The page already shows that it is offline, and the next visit tries again.
  }
}

export function followEvent() {
  watchMirror(takeSnapshot, ({ code }) =>
    following.setState({ listening: false, ended: code === 'permission-denied' }),
  );
  addEventListener('offline', () => following.setState({ online: false }));
  addEventListener('online', () => following.setState({ online: true }));
  addEventListener('online', visit);
  document.addEventListener('visibilitychange', visit);
  setInterval(visit, VISIT_EVERY_MS);
  visit();
}
