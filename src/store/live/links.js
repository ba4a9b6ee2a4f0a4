// The live links that this device keeps up to date. They sit beside the events, never in them, so
// no backup file carries a link or its code.
import { plusStatus, signedInUid } from '../plus/account';
import { createSavedStore } from '../savedStore';

/**
 * By event id: `{ id, owner, holder, url, code }`, the `submissions` that wait, the ids of those
 * `decided` here, and when each of the `checkIns` already applied was made.
 */
export const useLinks = createSavedStore('live links', { byEvent: {} });

export const getStoredLink = (eventId) => useLinks.getState().byEvent[eventId];

export const getLinkedEventIds = () => Object.keys(useLinks.getState().byEvent);

/** A held link sleeps while its account is signed out or its subscription has lapsed. */
export function getActiveLink(eventId) {
  const link = getStoredLink(eventId);
  return link && link.owner === signedInUid() && plusStatus() === 'active' ? link : null;
}

/** `{ url, code, waiting }` while the event's link is on, otherwise null. */
export function getLiveLink(eventId) {
  const link = getActiveLink(eventId);
  return link && { url: link.url, code: link.code, waiting: link.submissions.length };
}

export function updateLink(eventId, fields) {
  const { byEvent } = useLinks.getState();
  useLinks.change({ byEvent: { ...byEvent, [eventId]: { ...byEvent[eventId], ...fields } } });
}

export function removeLink(eventId) {
  const { [eventId]: _removed, ...byEvent } = useLinks.getState().byEvent;
  useLinks.change({ byEvent });
}
