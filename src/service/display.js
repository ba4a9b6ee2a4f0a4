import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

export const BOARD_HINT = 'Press and hold anywhere to leave the board';

/** Native platforms have a single window. */
export const openSecondWindow = null;

export const enterFullScreen = () => lockAsync(OrientationLock.LANDSCAPE);

/** Locks the orientation to landscape. Returns a release function. */
export function acquireDisplay() {
  enterFullScreen();
  return () => void unlockAsync();
}
