// What makes a web page last like an installed app.

function switchTo(worker) {
  // Another tab may have let the update in already.
  if (worker.state !== 'installed') return window.location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  return worker.postMessage({ type: 'SKIP_WAITING' });
}

/** Keeps the app for offline use. `onWaiting(install)` runs when a newer one has been fetched. */
export async function watchForUpdate(onWaiting) {
  const address = document.querySelector('meta[name="service-worker"]')?.content;
  // Plain http and some private windows allow no service worker. The app still runs while online.
  const registration =
    address && (await navigator.serviceWorker?.register(address).catch(() => null));
  if (!registration) return;

  const offer = () => {
    const { waiting, active } = registration;
    if (waiting && active) onWaiting(() => switchTo(waiting));
  };
  const follow = () => registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', follow);
  follow();
  offer();
}

export const askToKeepStorage = () => navigator.storage?.persist();

export function warnBeforeClosing(wouldLoseWork) {
  window.addEventListener('beforeunload', (closing) => {
    if (wouldLoseWork()) closing.preventDefault();
  });
}
