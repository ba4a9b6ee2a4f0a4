import { Timestamp } from 'firebase-admin/firestore';
import { string } from 'yup';
import { entitlementAt, NO_ENTITLEMENT } from '../../src/domain/plus/entitlement.js';
import { Refusal } from '../../src/domain/refusal.js';
import { db } from './firebase.js';
import { accountCall, entitlementRef } from './guards.js';
import { setLinksPaidUntil } from './live/links.js';

const RECEIPT_LENGTH = 100_000;

export async function getEntitlement(uid) {
  const stored = (await entitlementRef(uid).get()).data();
  if (!stored) return NO_ENTITLEMENT;
  return entitlementAt({ plan: stored.plan, expiresAt: stored.expiresAt.toMillis() }, Date.now());
}

/** The one way in which Plus is granted, renewed or cut short. `expiresAt` is in milliseconds. */
export async function setEntitlement(uid, { plan, expiresAt }) {
  const paidUntil = Timestamp.fromMillis(expiresAt);
  await entitlementRef(uid).set({ plan, expiresAt: paidUntil });
  await setLinksPaidUntil(uid, expiresAt);
}

export const readEntitlement = accountCall({}, ({ uid }) => getEntitlement(uid));

const claimPurchase = (purchaseId, uid) =>
  db.runTransaction(async (transaction) => {
    const purchase = await transaction.get(db.doc(`purchases/${encodeURIComponent(purchaseId)}`));
    if (purchase.exists && purchase.get('owner') !== uid) {
      throw new Refusal('This purchase belongs to another Windrose account. Sign in to that one.');
    }
    transaction.set(purchase.ref, { owner: uid });
  });

/**
 * The callable that turns a store's receipt into Plus. `verifyReceipt(receipt)` asks the store, and
 * resolves to `{ purchaseId, plan, expiresAt }` or null. With no verifier, every receipt is refused.
 */
export const receiptRedeemer = (verifyReceipt) =>
  accountCall({ receipt: string().required().max(RECEIPT_LENGTH) }, async ({ uid, input }) => {
    const purchase = await verifyReceipt?.(input.receipt);
    if (!purchase) throw new Refusal('This purchase couldn’t be confirmed with the store.');
    await claimPurchase(purchase.purchaseId, uid);
    const { expiresAt } = await getEntitlement(uid);
    // An old receipt never shortens what the account already has.
    if (!expiresAt || purchase.expiresAt > Date.parse(expiresAt))
      await setEntitlement(uid, purchase);
    return getEntitlement(uid);
  });
