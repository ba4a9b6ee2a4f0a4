// The stand-in for an app store. Switch it from a browser's console, as in
// `localStorage.standInBilling = 'slow'`: active (the default), expired, slow or failing.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { v4 as newId } from 'uuid';
import { entitlementAt, NO_ENTITLEMENT } from '../src/domain/plus/entitlement.js';
import { Refusal } from '../src/domain/refusal.js';
import { readReceipt, writeReceipt } from './receipts.js';

const MODE = 'standInBilling';
const RECEIPT = 'standInReceipt';
const SLOW_MS = 8000;
const DAYS = { monthly: 30, yearly: 365 };

const PLANS = [
  { plan: 'yearly', price: '$49.99' },
  { plan: 'monthly', price: '$5.99' },
];

async function reachStore() {
  const mode = await AsyncStorage.getItem(MODE);
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  if (mode === 'failing') throw new Refusal('The store didn’t answer. You haven’t been charged.');
  return mode;
}

async function getEntitlement() {
  const receipt = await AsyncStorage.getItem(RECEIPT);
  if (!receipt) return NO_ENTITLEMENT;
  return { ...entitlementAt(readReceipt(receipt), Date.now()), receipt };
}

/** @type {import('../src/service/billing').Billing} */
export const standInBilling = {
  getPlans: async () => PLANS,
  async purchase(plan) {
    const days = (await reachStore()) === 'expired' ? -1 : DAYS[plan];
    const expiresAt = addDays(Date.now(), days).getTime();
    await AsyncStorage.setItem(RECEIPT, writeReceipt({ purchaseId: newId(), plan, expiresAt }));
    return getEntitlement();
  },
  restore: () => reachStore().then(getEntitlement),
  getEntitlement,
};
