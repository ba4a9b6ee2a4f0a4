// A backup is uploaded as chunks under snapshots/{id}. The parent document is created last and
// deleted first, so a partial upload is never listed. uploads/{id} marks unreferenced chunks.
import { Timestamp } from 'firebase-admin/firestore';
import { string } from 'yup';
import { isoInstant } from '../../src/domain/dates.js';
import { wholeNumber } from '../../src/domain/event/settings.js';
import { summaryOf } from '../../src/domain/event/summary.js';
import { readBackup } from '../../src/domain/files/backup.js';
import { CHUNK_LENGTH, MAX_CHUNKS, findSnapshotToEvict } from '../../src/domain/plus/snapshots.js';
import { Refusal } from '../../src/domain/refusal.js';
import { db, queryByOwner } from './firebase.js';
import { accountCall, documentId, plusCall } from './guards.js';

const MAX_UPLOADS = 5;

const getSnapshotRef = (id) => db.doc(`snapshots/${id}`);

const getChunksRef = (id) => getSnapshotRef(id).collection('chunks');

const getUploadRef = (id) => db.doc(`uploads/${id}`);

const createUploadMarker = (owner) => ({ owner, touchedAt: Timestamp.now() });

// The id is prefixed with `uid`, so a caller cannot address another account's chunks.
const getSnapshotId = (uid, { uploadId }) => `${uid}_${uploadId}`;

const toRecords = ({ docs }) => docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));

const listSnapshots = (uid) => queryByOwner(uid, 'snapshots').get().then(toRecords);

export async function discardUpload({ id }) {
  await db.recursiveDelete(getChunksRef(id));
  await getUploadRef(id).delete();
}

const unpublishSnapshot = (writer, { id, owner }) =>
  writer.delete(getSnapshotRef(id)).set(getUploadRef(id), createUploadMarker(owner));

async function removeSnapshot(snapshot) {
  await unpublishSnapshot(db.batch(), snapshot).commit();
  await discardUpload(snapshot);
}

export async function removeSnapshotsByOwner(uid) {
  await Promise.all((await listSnapshots(uid)).map(removeSnapshot));
  await discardUploadsByOwner(uid, { keepCount: 0 });
}

async function discardUploadsByOwner(uid, { keepCount }) {
  const { docs } = await queryByOwner(uid, 'uploads').get();
  const getTouchedAt = (upload) => upload.get('touchedAt').toMillis();
  docs.sort((first, second) => getTouchedAt(second) - getTouchedAt(first));
  await Promise.all(docs.slice(keepCount).map(discardUpload));
}

export const sendSnapshotChunk = plusCall(
  {
    uploadId: documentId,
    index: wholeNumber(0, MAX_CHUNKS - 1),
    text: string().required().max(CHUNK_LENGTH),
  },
  async ({ uid, input }) => {
    const { index, text } = input;
    const id = getSnapshotId(uid, input);
    const isNew = await db.runTransaction(async (transaction) => {
      const [snapshot, upload] = await transaction.getAll(getSnapshotRef(id), getUploadRef(id));
      if (snapshot.exists) throw new Refusal('This backup is already complete.');
      transaction.set(upload.ref, createUploadMarker(uid));
      transaction.set(getChunksRef(id).doc(String(index)), { index, text });
      return !upload.exists;
    });
    if (isNew) await discardUploadsByOwner(uid, { keepCount: MAX_UPLOADS });
  },
);

// Parsing the backup here guarantees that every listed snapshot is restorable.
async function describeUpload(id, chunkCount) {
  const { docs } = await getChunksRef(id).orderBy('index').get();
  if (docs.length !== chunkCount || docs.at(-1).get('index') !== chunkCount - 1) {
    throw new Refusal('Part of the backup didn’t arrive.');
  }
  const text = docs.map((chunk) => chunk.get('text')).join('');
  const { events } = readBackup(text);
  if (events.length !== 1) throw new Refusal('A cloud backup holds one event.');
  const { id: eventId, name, line } = summaryOf(events[0]);
  return { eventId, name, line, chunkCount, sizeBytes: Buffer.byteLength(text) };
}

/** Publishes an upload. Idempotent per `requestId`. Returns the account's snapshots. */
export const finishSnapshot = plusCall(
  { uploadId: documentId, requestId: documentId, chunkCount: wholeNumber(1, MAX_CHUNKS) },
  async ({ uid, input }) => {
    const { requestId } = input;
    const id = getSnapshotId(uid, input);
    const metadata = await describeUpload(id, input.chunkCount);
    const obsolete = await db.runTransaction(async (transaction) => {
      const existing = toRecords(await transaction.get(queryByOwner(uid, 'snapshots')));
      if (existing.some((snapshot) => snapshot.id === id)) return null;
      if (existing.some((snapshot) => snapshot.requestId === requestId)) return { id };
      const replaced = findSnapshotToEvict(existing, metadata.eventId);
      if (replaced) unpublishSnapshot(transaction, replaced);
      const createdAt = isoInstant(Date.now());
      transaction.create(getSnapshotRef(id), { ...metadata, owner: uid, requestId, createdAt });
      transaction.delete(getUploadRef(id), { exists: true });
      return replaced;
    });
    if (obsolete) await discardUpload(obsolete);
    return listSnapshots(uid);
  },
  { memory: '1GiB', concurrency: 4 },
);

/** Needs no subscription. Returns the remaining snapshots. */
export const deleteSnapshot = accountCall({ snapshotId: documentId }, async ({ uid, input }) => {
  const existing = await listSnapshots(uid);
  const snapshot = existing.find(({ id }) => id === input.snapshotId);
  if (snapshot) await removeSnapshot(snapshot);
  return existing.filter((snapshot) => snapshot !== snapshot);
});
