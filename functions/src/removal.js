// Permanent deletion of cloud data, on request or after the grace period.
import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { GRACE_MS } from '../../src/domain/plus/entitlement.js';
import { Refusal } from '../../src/domain/refusal.js';
import { getEntitlement } from './entitlements.js';
import { auth, db, queryByOwner } from './firebase.js';
import { accountCall, entitlementRef } from './guards.js';
import { getClubRef } from './ladder.js';
import { deleteLinksByOwner } from './live/links.js';
import { discardUpload, removeSnapshotsByOwner } from './snapshots.js';

const RECENT_SIGN_IN_SECONDS = 300;

export const deleteAccount = accountCall({}, async ({ uid, request }) => {
  if (Date.now() / 1000 - request.auth.token.auth_time > RECENT_SIGN_IN_SECONDS) {
    throw new Refusal('Enter your password again to delete your account.');
  }
  // Delete the entitlement first to block new writes, and the user last so that a retry can
  // authenticate.
  await entitlementRef(uid).delete();
  const purchases = await queryByOwner(uid, 'purchases').get();
  await Promise.all([
    deleteLinksByOwner(uid),
    removeSnapshotsByOwner(uid),
    db.recursiveDelete(getClubRef(uid)),
    ...purchases.docs.map(({ ref }) => ref.delete()),
  ]);
  await auth.deleteUser(uid);
});

async function findOlderThan(ageMs, collection, field) {
  const before = Timestamp.fromMillis(Date.now() - ageMs);
  return (await db.collection(collection).where(field, '<', before).select().get()).docs;
}

export const removeExpired = onSchedule(
  { schedule: 'every day 09:00', timeoutSeconds: 540 },
  async () => {
    for (const { id: uid } of await findOlderThan(GRACE_MS, 'entitlements', 'expiresAt')) {
      const renewedMeanwhile = (await getEntitlement(uid)).restorable;
      if (!renewedMeanwhile)
        await Promise.all([removeSnapshotsByOwner(uid), deleteLinksByOwner(uid)]);
    }
    for (const upload of await findOlderThan(millisecondsInDay, 'uploads', 'touchedAt')) {
      await discardUpload(upload);
    }
  },
);
