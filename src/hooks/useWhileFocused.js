import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Selects from a zustand `store`, but subscribes only while the screen is focused. */
export function useWhileFocused(store, selector) {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener) => (isFocused ? store.subscribe(listener) : () => {}),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
