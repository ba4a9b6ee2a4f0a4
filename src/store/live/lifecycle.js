// Enables, disables, transfers and lists live links.
import { create } from 'zustand';
import { VIEWER_LASTS_MS } from '../../domain/live/time.js';
import { countOf } from '../../domain/text.js';
import { confirm, notify } from '../notices';
import { signedInUid } from '../plus/account';
import { firebaseSettings, plusApi } from '../plus/api';
import { requireLeading } from '../saving';
import { getActiveLink, getStoredLink, removeLink, updateLink } from './links';
import { getServerTime, queueEnd } from './sending';

/** Ids of links revoked in this window, used to filter a previously fetched list. */
export const useEndedLinks = create(() => ({}));

async function acquireLink(eventId, functionName, input) {
  requireLeading();
  const owner = signedInUid();
  const { id, liveCode, holder } = await (await plusApi()).call(functionName, input, owner);
  // Revoke any inactive link that another account stored for this event.
  if (getStoredLink(eventId)) queueEnd(getStoredLink(eventId));
  updateLink(eventId, {
    ...{ id, owner, holder, code: liveCode, url: `${firebaseSettings().liveUrl}/${id}` },
    ...{ submissions: [], decided: [], checkIns: {} },
  });
}

export const enableLiveLink = ({ id: eventId, name }) =>
  acquireLink(eventId, 'startLive', { eventId, name });

export async function takeOverLink({ id, eventId }) {
  const confirmed = await confirm({
    title: 'Take over this link?',
    text: 'The same link, QR code and event code will show the event as it is on this device. The other device stops sending.',
    confirmLabel: 'Take over',
  });
  if (!confirmed) return;
  await acquireLink(eventId, 'takeOverLive', { id });
  notify('This device now runs the live link');
}

export function revokeLink(link) {
  const stored = getStoredLink(link.eventId);
  if (stored?.id === link.id) removeLink(link.eventId);
  queueEnd(link);
  useEndedLinks.setState({ [link.id]: true });
}

/** Works for a link held by this device or by another. */
export async function disableLiveLink({ id, eventId }) {
  const stored = getStoredLink(eventId);
  const waiting = stored?.id === id ? stored.submissions.length : 0;
  const confirmed = await confirm({
    title: 'Switch off the live link?',
    text: 'Printed QR codes will stop working, and everything shared is removed from the internet. Switching on again makes a new link and code. The event itself doesn’t change.',
    lines: waiting > 0 ? [`${countOf(waiting, 'card')} waiting for approval will be lost.`] : [],
    confirmLabel: 'Switch off',
    danger: true,
  });
  if (confirmed) revokeLink({ id, eventId });
}

export async function fetchOpenLinks(uid) {
  const links = await (await plusApi()).listLinks(uid);
  return links.sort((first, second) => second.createdAt - first.createdAt);
}

export const fetchViewerCount = async (linkId) =>
  (await plusApi()).countViewers(linkId, getServerTime() - VIEWER_LASTS_MS);

/** Returns true if none of `eventIds` has a live link, or if the user accepts its revocation. */
export async function confirmLinkLoss(eventIds) {
  if (!eventIds.some(getActiveLink)) return true;
  return confirm({
    title: 'Delete and end the live link?',
    text: 'Printed QR codes will stop working, and everything shared is removed from the internet.',
    confirmLabel: 'Delete',
    danger: true,
  });
}
