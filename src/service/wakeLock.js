import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

/** Keeps the screen on. Returns a release function. */
export function acquireWakeLock(tag) {
  let activation;
  // Activation can be denied, for example on low battery. The clock does not depend on it.
  const activateLock = () => (activation = activateKeepAwakeAsync(tag).catch(() => {}));
  activateLock();
  // Browsers release the lock when the page is hidden.
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && activateLock(),
  );
  return () => {
    subscription.remove();
    activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
