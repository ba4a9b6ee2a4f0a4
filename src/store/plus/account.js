// Who is signed in on this device, and what the server last said of their subscription.
import { createSavedStore } from '../savedStore';
import { useSaving } from '../saving';
import { getBilling, firebaseSettings, plusApi } from './api';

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

/** Keeps what was fetched for `uid`, unless they have signed out meanwhile. */
export function keepFor(uid, fields) {
  if (!uid || uid !== signedInUid()) return;
  if (sendingUid()) useAccount.change(fields);
  else useAccount.setState(fields);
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
async function redeemRenewal(current, api, uid) {
  const storeEntitlement = await getBilling()?.getEntitlement();
  const renewed =
    storeEntitlement?.active &&
    Date.parse(storeEntitlement.expiresAt) > Date.parse(current.expiresAt);
  return renewed ? api.call('redeemReceipt', { receipt: storeEntitlement.receipt }, uid) : current;
}

let requestCount = 0;
let lastAppliedNumber = 0;

/** Keeps the entitlement that `request(api)` resolves to, unless a later answer has overtaken it. */
export async function requestEntitlement(uid, request) {
  const requestNumber = ++requestCount;
  const entitlement = await request(await plusApi());
  if (requestNumber > lastAppliedNumber) {
    lastAppliedNumber = requestNumber;
    keepFor(uid, { entitlement });
  }
  return entitlement;
}

/** Resolves to the entitlement. With no answer it resolves to null, and nothing changes. */
export function refreshEntitlement() {
  const uid = signedInUid();
  return requestEntitlement(uid, async (api) => {
    const current = await api.call('readEntitlement', {}, uid);
    return redeemRenewal(current, api, uid).catch(() => current);
  }).catch(() => null);
}
