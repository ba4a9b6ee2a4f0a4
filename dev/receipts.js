// The stand-in store's receipts. Only the dev functions believe them.

const PREFIX = 'stand-in:';

/** `purchase` is `{ purchaseId, plan, expiresAt }`, the time in milliseconds. */
export const writeReceipt = (purchase) => `${PREFIX}${JSON.stringify(purchase)}`;

export const readReceipt = (receipt) =>
  receipt.startsWith(PREFIX) ? JSON.parse(receipt.slice(PREFIX.length)) : null;
