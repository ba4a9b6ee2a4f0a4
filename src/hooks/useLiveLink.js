import { useShallow } from 'zustand/react/shallow';
import { getLiveLink, useLinks } from '../store/live/links';
import { usePlusStatus } from '../store/plus/account';

/** `{ url, code, waiting }` while the event's link is on, otherwise null. */
export function useLiveLink(eventId) {
  const subscribed = usePlusStatus() === 'active';
  return useLinks(useShallow(() => (subscribed ? getLiveLink(eventId) : null)));
}
