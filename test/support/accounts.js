import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/accounts.js';

export { setDaysLeft } from '../../dev/accounts.js';

/** `{ uid, email, password }` of an 'unpaid', 'paid' or 'lapsed' account that no other test uses. */
export const freshAccount = (standing) =>
  createAccount(`director-${randomUUID().slice(0, 8)}@example.com`, standing);
