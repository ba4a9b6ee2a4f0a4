// Authentication actions. None of them modifies local events.
import { countOf } from '../../domain/text.js';
import { notifyOnceSaved, reported } from '../actions/reported';
import { getLinkedEventIds, getStoredLink, removeLink, useLinks } from '../live/links';
import { confirm, notify } from '../notices';
import { requireLeading } from '../saving';
import { SIGNED_OUT, signedInUid, useAccount } from './account';
import { plusApi } from './api';
import { refreshLadder } from './ladder';
import { dropJobs, useOutbox } from './outbox';

const createSignInAction = (method) => async (credentials) => {
  requireLeading();
  const api = await plusApi();
  const user = await api[method](credentials);
  const entitlement = await api.call('readEntitlement').catch(() => null);
  useAccount.change({ ...SIGNED_OUT, user, entitlement });
  notifyOnceSaved(`Signed in as ${user.email}`);
  // Best effort: the Ladder screen fetches again and reports any failure.
  refreshLadder().catch(() => {});
};

export const signIn = createSignInAction('signIn');

export const createAccount = createSignInAction('createAccount');

export async function resetPassword({ email }) {
  const api = await plusApi();
  await api.resetPassword(email).catch((error) => {
    if (error.code !== 'user-not-found') throw error;
  });
  notify(`If ${email} has an account, a link to reset its password is on its way.`);
}

async function clearSession(api) {
  useAccount.change(SIGNED_OUT);
  await api.signOut();
}

function getSignOutWarnings() {
  const unsent = useOutbox.getState().jobs.filter(({ account }) => account === signedInUid());
  const isLive = Object.keys(useLinks.getState().byEvent).length > 0;
  return [
    unsent.length > 0 &&
      `${countOf(unsent.length, 'change')} won’t be sent until you sign in here again.`,
    isLive && 'Your live links stay open, but players will see no more updates.',
  ].filter(Boolean);
}

export const signOut = reported(async () => {
  const lines = getSignOutWarnings();
  const question = { title: 'Sign out now?', lines, confirmLabel: 'Sign out' };
  if (lines.length > 0 && !(await confirm(question))) return;
  await clearSession(await plusApi());
  notify('Signed out. Your events are still on this device.');
});

export async function deleteAccount({ password }) {
  requireLeading();
  const uid = signedInUid();
  const api = await plusApi();
  await api.deleteAccount(password);
  await clearSession(api);
  dropJobs(({ account }) => account === uid);
  getLinkedEventIds()
    .filter((eventId) => getStoredLink(eventId).owner === uid)
    .forEach(removeLink);
  notify('Account deleted. Your events are still on this device.');
}
