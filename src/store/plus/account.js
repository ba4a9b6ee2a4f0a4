// Who is signed in on this device, and what the server last said of their subscription.
import { createSavedStore } from '../savedStore';
import { useSaving } from '../saving';
import { useStartup } from '../startup';
import { firebaseSettings, plusApi } from './api';

/** `ladder` and `snapshots` are the last copies fetched, which are read offline. */
export const SIGNED_OUT = {
  user: null,
  entitlement: null,
  backUpEachRound: false,
  ladder: null,
  snapshots: null,
};

export const useAccount = createSavedStore('account details', SIGNED_OUT);

export const signedInUid = () => useAccount.getState().user?.uid ?? null;

/** The account that this window may send and save for, if any. */
export const sendingUid = () =>
  useSaving.getState().leading && firebaseSettings() ? signedInUid() : null;

/** Saves what was fetched for `uid`, unless they have signed out meanwhile. */
export function keepFor(uid, fields) {
  if (uid === sendingUid()) useAccount.change(fields);
}

function statusOf({ user, entitlement }) {
  if (!firebaseSettings()) return 'unavailable';
  if (!user) return 'signedOut';
  if (!entitlement) return 'unchecked';
  if (entitlement.active) return 'active';
  return entitlement.expiresAt ? 'lapsed' : 'unpaid';
}

export const plusStatus = () => statusOf(useAccount.getState());

export const usePlusStatus = () => useAccount(statusOf);

// A store renews by itself, and the server hears of it from the newer receipt.
async function withRenewal(held, api, uid) {
  const bought = await useStartup.getState().services.billing?.getEntitlement();
  const renewed = bought?.active && Date.parse(bought.expiresAt) > Date.parse(held.expiresAt);
  return renewed ? api.call('redeemReceipt', { receipt: bought.receipt }, uid) : held;
}

let latestCheck = 0;

/** Asks the server, and resolves to whether it answered. With no answer, nothing changes. */
export async function refreshEntitlement() {
  const uid = signedInUid();
  const asked = performance.now();
  try {
    const api = await plusApi();
    const held = await api.call('readEntitlement', {}, uid);
    const entitlement = await withRenewal(held, api, uid).catch(() => held);
    // Answers can overtake each other.
    if (asked >= latestCheck) keepFor(uid, { entitlement });
    latestCheck = Math.max(asked, latestCheck);
    return true;
  } catch {
    return false;
  }
}
