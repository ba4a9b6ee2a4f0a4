// Live link lifecycle: create, transfer, update expiry and delete.
import { randomBytes, randomInt } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { string } from 'yup';
import { SETTING_RULES } from '../../../src/domain/event/settings.js';
import { CODE_LENGTH } from '../../../src/domain/live/requests.js';
import { Refusal } from '../../../src/domain/refusal.js';
import { db } from '../firebase.js';
import { accountCall, documentId, plusCall } from '../guards.js';

const MAX_OPEN_LINKS = 20;

export const getLinkRef = (linkId) => db.doc(`liveEvents/${linkId}`);

export const getAccessRef = (link) => link.collection('private').doc('access');

const queryLinks = (uid) => db.collection('liveEvents').where('owner', '==', uid).select();

const generateToken = () => randomBytes(12).toString('hex');

const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export const startLive = plusCall(
  { eventId: string().required().max(128), name: SETTING_RULES.name },
  async ({ uid, entitlement, input: { eventId, name } }) => {
    if ((await queryLinks(uid).get()).size >= MAX_OPEN_LINKS) {
      throw new Refusal(`You have ${MAX_OPEN_LINKS} links on. End one in the Plus tab first.`);
    }
    const link = getLinkRef(generateToken());
    const access = { liveCode: generateCode(), holder: generateToken() };
    await db
      .batch()
      .create(link, {
        ...{ owner: uid, eventId, name, holder: access.holder },
        paidUntil: entitlement.expiresAt,
        createdAt: FieldValue.serverTimestamp(),
      })
      .create(getAccessRef(link), access)
      .commit();
    return { id: link.id, ...access };
  },
);

/** Replaces the holder token. The URL and code are unchanged, so printed QR codes stay valid. */
export const takeOverLive = plusCall({ id: documentId }, async ({ uid, input: { id } }) => {
  const link = getLinkRef(id);
  const [snapshot, access] = await db.getAll(link, getAccessRef(link));
  if (snapshot.get('owner') !== uid || !access.exists) throw new Refusal('This link has ended.');
  const holder = generateToken();
  await db.batch().update(link, { holder }).update(access.ref, { holder }).commit();
  return { id, liveCode: access.get('liveCode'), holder };
});

// Deleting the access document first rejects new writes during the recursive delete.
async function deleteLink(link) {
  await getAccessRef(link).delete();
  await db.recursiveDelete(link);
}

/** Needs no subscription. If `holder` is given and no longer matches, the link is not deleted. */
export const stopLive = accountCall(
  { id: documentId, holder: string().nullable() },
  async ({ uid, input: { id, holder } }) => {
    const snapshot = await getLinkRef(id).get();
    if (!snapshot.exists) return;
    if (snapshot.get('owner') !== uid) throw new Refusal('This link belongs to another account.');
    if (!holder || holder === snapshot.get('holder')) await deleteLink(snapshot.ref);
  },
);

export async function deleteLinksByOwner(uid) {
  const { docs } = await queryLinks(uid).get();
  await Promise.all(docs.map(({ ref }) => deleteLink(ref)));
}

export async function setLinksPaidUntil(uid, millis) {
  const { docs } = await queryLinks(uid).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ paidUntil: Timestamp.fromMillis(millis) })));
}
