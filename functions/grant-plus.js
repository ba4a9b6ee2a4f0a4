// Operator CLI: `node functions/grant-plus.js <email> <plan> <days>`. Sets the expiry to `days`
// from now, so 0 expires the entitlement immediately. See docs/deploying.md.
import { millisecondsInDay } from 'date-fns/constants';
import { isoInstant } from '../src/domain/dates.js';
import { PLAN_NAMES } from '../src/domain/plus/entitlement.js';
import { setEntitlement } from './src/entitlements.js';
import { auth } from './src/firebase.js';

const [email, plan, days] = process.argv.slice(2);
const plans = Object.keys(PLAN_NAMES);

try {
  if (!plans.includes(plan) || !/^\d{1,4}$/.test(days)) {
    throw new Error(`Usage: node functions/grant-plus.js <email> <${plans.join('|')}> <days>`);
  }
  const { uid } = await auth.getUserByEmail(email);
  const expiresAt = Date.now() + Number(days) * millisecondsInDay;
  await setEntitlement(uid, { plan, expiresAt });
  console.log(`${email} has Windrose Plus until ${isoInstant(expiresAt)}.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
