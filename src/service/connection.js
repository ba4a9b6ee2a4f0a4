import NetInfo from '@react-native-community/netinfo';

/** A hint that it is worth trying again, never a reason not to try. Returns how to stop. */
export function onConnected(listener) {
  // Left to itself, NetInfo polls an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
}
