// The live links that this device keeps up to date. They sit beside the events, never in them, so
// no backup file carries a link or its code.
import { cacheByIdentity } from '../../domain/cache.js';
import { createSavedStore } from '../savedStore';

export const useLinks = createSavedStore('links', { byEvent: {} });

export const heldLink = (eventId) => useLinks.getState().byEvent[eventId];

export const outlineOf = cacheByIdentity(({ url, code, submissions }) => ({
  url,
  code,
  waiting: submissions.length,
}));

/** `{ url, code, waiting }` while the event's link is on, otherwise null. */
export const liveLinkOf = (eventId) => (heldLink(eventId) ? outlineOf(heldLink(eventId)) : null);
