// What a subscription allows, by the server's clock. A device's own clock never decides a lapse.
import { millisecondsInDay } from 'date-fns/constants';
import { isoInstant } from '../dates.js';

export const PLAN_NAMES = { monthly: 'Monthly', yearly: 'Yearly' };

/** How long cloud backups outlast a subscription. firestore.rules holds the same figure. */
const GRACE_DAYS = 30;

export const GRACE_MS = GRACE_DAYS * millisecondsInDay;

export const NO_ENTITLEMENT = {
  active: false,
  plan: null,
  expiresAt: null,
  restorable: false,
  restorableUntil: null,
};

/** `expiresAt` and `now` are in milliseconds. */
export const entitlementAt = ({ plan, expiresAt }, now) => ({
  active: now < expiresAt,
  plan,
  expiresAt: isoInstant(expiresAt),
  restorable: now < expiresAt + GRACE_MS,
  restorableUntil: isoInstant(expiresAt + GRACE_MS),
});
