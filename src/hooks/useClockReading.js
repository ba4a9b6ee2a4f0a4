import { useCallback, useSyncExternalStore } from 'react';
import { clockState } from '../domain/clock/clock.js';

/** Evaluates `read(now)` at each second boundary and re-renders only when the result changes. */
export function useClockReading(round, read) {
  const startedAt =
    round && clockState(round) === 'running' ? Date.parse(round.clockStartedAt) : null;
  const subscribe = useCallback(
    (onTick) => {
      let timer;
      const scheduleTick = () => {
        onTick();
        timer = setTimeout(scheduleTick, ((((startedAt - Date.now()) % 1000) + 999) % 1000) + 1);
      };
      if (startedAt !== null) scheduleTick();
      return () => clearTimeout(timer);
    },
    [startedAt],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}
