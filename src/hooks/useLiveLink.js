import { liveLinkOf, useLinks } from '../store/live/links';

/** `{ url, code, waiting }` while the event's link is on, otherwise null. */
export const useLiveLink = (eventId) => useLinks(() => liveLinkOf(eventId));
