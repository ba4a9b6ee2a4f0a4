// Dev entry point: the production functions with the stand-in verifier and emulator settings.
import { receiptRedeemer } from '../../functions/src/entitlements.js';
import { createLiveFunction } from '../../functions/src/live/index.js';
import { addressOf } from '../emulators.js';
import { readReceipt } from '../receipts.js';

export * from '../../functions/src/functions.js';

export const redeemReceipt = receiptRedeemer(readReceipt);

export const live = createLiveFunction({
  firestoreSettings: { host: addressOf('firestore'), ssl: false },
});
