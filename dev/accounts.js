// Accounts on the emulators, for the test logins and for tests.
import './emulatorEnv.js';
import { millisecondsInDay } from 'date-fns/constants';
import { setEntitlement } from '../functions/src/entitlements.js';
import { auth } from '../functions/src/firebase.js';

export const PASSWORD = 'east-wind-rises';

const DAYS_LEFT = { paid: 300, lapsed: -3 };

/** Moves the end of a subscription. Negative `days` put it in the past. */
export const setDaysLeft = (uid, days) =>
  setEntitlement(uid, { plan: 'yearly', expiresAt: Date.now() + days * millisecondsInDay });

/** `standing` is 'unpaid', 'paid' or 'lapsed'. */
export async function createAccount(email, standing) {
  const { uid } = await auth.createUser({ email, password: PASSWORD });
  if (standing !== 'unpaid') await setDaysLeft(uid, DAYS_LEFT[standing]);
  return { uid, email, password: PASSWORD };
}
