// The production entry point. A store's receipt verifier plugs in here: see docs/deploying.md.
import { receiptRedeemer } from './entitlements.js';
import { createLiveFunction } from './live/index.js';

export * from './functions.js';

export const redeemReceipt = receiptRedeemer(null);

export const live = createLiveFunction({});
