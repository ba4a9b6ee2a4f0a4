// The dev entry point of the functions: production's, with the stand-ins handed in.
import { receiptRedeemer } from '../../functions/src/entitlements.js';
import { readReceipt } from '../receipts.js';

export * from '../../functions/src/functions.js';

export const redeemReceipt = receiptRedeemer(readReceipt);
