import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { openEvents, useOpenEvents } from '../store/events';

/** Opens events by id. `events` is null until all are in memory, or `error` says why they aren't. */
export function useEvents(eventIds) {
  const events = useOpenEvents(useShallow((opened) => eventIds.map((id) => opened[id]?.event)));
  const missing = JSON.stringify(eventIds.filter((_id, index) => !events[index]));
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    openEvents(JSON.parse(missing)).catch((error) => setFailure({ missing, error }));
  }, [missing]);

  return {
    events: events.every(Boolean) ? events : null,
    error: failure?.missing === missing ? failure.error : null,
  };
}
