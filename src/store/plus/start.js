// Keeps a signed-in device in touch with the server. For anyone else it loads and sends nothing.
import { onConnected } from '../../service/connection';
import { onEventChanged } from '../changeEvent';
import { notify } from '../notices';
import { useSaving } from '../saving';
import { keepFor, refreshEntitlement, sendingUid, SIGNED_OUT, useAccount } from './account';
import { plusApi } from './api';
import { backUpIfRoundClosed } from './cloudBackups';
import { sendWaiting } from './outbox';

const CHECK_MS = 30_000;

function isInDoubt() {
  const { entitlement } = useAccount.getState();
  if (!entitlement) return true;
  const { active, expiresAt, restorable, restorableUntil } = entitlement;
  return restorable && Date.parse(active ? expiresAt : restorableUntil) <= Date.now();
}

/** Returns how to stop. */
function keepInTouch(uid) {
  let watching = null;

  function onSignedOut() {
    if (uid !== sendingUid()) return;
    keepFor(uid, SIGNED_OUT);
    notify('You’ve been signed out of Windrose Plus. Your events are still here.', {
      tone: 'info',
    });
  }

  function catchUp() {
    if (watching && isInDoubt()) refreshEntitlement();
    watching ??= plusApi().then(
      (api) => api.watchAccount(uid, { onChange: refreshEntitlement, onSignedOut }),
      () => (watching = null),
    );
    sendWaiting();
  }

  catchUp();
  const timer = setInterval(catchUp, CHECK_MS);
  const stopListening = onConnected(catchUp);
  return () => {
    clearInterval(timer);
    stopListening();
    watching?.then((stopWatching) => stopWatching?.());
  };
}

export function startPlus() {
  let uid = null;
  let stop = null;
  const followAccount = () => {
    if (sendingUid() === uid) return;
    uid = sendingUid();
    stop?.();
    stop = uid ? keepInTouch(uid) : null;
  };

  onEventChanged(backUpIfRoundClosed);
  useAccount.subscribe(followAccount);
  useSaving.subscribe(followAccount);
  followAccount();
}
