// Purchase flow. The server verifies the store receipt and grants the entitlement.
import { Unreachable } from '../../domain/plus/unreachable.js';
import { Refusal } from '../../domain/refusal.js';
import { clearNotice, notify } from '../notices';
import { requireLeading } from '../saving';
import { requestEntitlement, signedInUid } from './account';
import { getBilling } from './api';
import { enqueue, handleJobs } from './outbox';

const RECEIPT_JOB = 'receipt';

async function redeemReceipt({ receipt }, account) {
  const { active } = await requestEntitlement(account, (api) =>
    api.call('redeemReceipt', { receipt }, account),
  );
  if (!active) throw new Refusal('That subscription has ended. Choose a plan to renew.');
  notify('Windrose Plus is on. Thank you!');
}

handleJobs(RECEIPT_JOB, { send: redeemReceipt });

async function claimPurchase(requestFromStore) {
  requireLeading();
  clearNotice();
  const account = signedInUid();
  const storeEntitlement = await requestFromStore(getBilling());
  if (!storeEntitlement) return;
  const { receipt } = storeEntitlement;
  if (!receipt) throw new Refusal('The store has no Windrose Plus purchase to restore.');
  await redeemReceipt({ receipt }, account).catch((error) => {
    if (!(error instanceof Unreachable)) throw error;
    enqueue({ kind: RECEIPT_JOB, key: 'latest', data: { receipt }, account });
    notify('Your purchase is safe. Plus starts as soon as you’re connected.', { tone: 'info' });
  });
}

export const purchasePlan = (plan) => claimPurchase((store) => store.purchase(plan));

export const restorePurchases = () => claimPurchase((store) => store.restore());
