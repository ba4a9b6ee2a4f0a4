import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';
import { v4 as newId } from 'uuid';
import { CHUNK_LENGTH } from '../domain/plus/snapshots.js';
import { Refusal } from '../domain/refusal.js';
import { splitText } from '../domain/splitText.js';
import { call, cloud, reach, toRecords } from './firebase';

export function fetchSnapshots(uid) {
  const own = query(collection(cloud.db, 'snapshots'), where('owner', '==', uid));
  return reach(getDocsFromServer(own)).then(toRecords);
}

/** Fetches chunks sequentially so that the timeout applies per chunk. */
export async function fetchSnapshotText({ id, chunkCount }) {
  let text = '';
  try {
    for (let index = 0; index < chunkCount; index += 1) {
      const chunk = doc(cloud.db, `snapshots/${id}/chunks/${index}`);
      text += (await reach(getDocFromServer(chunk))).get('text');
    }
  } catch (cause) {
    // The rules refuse the chunks of a backup that has been deleted or has expired.
    if (cause.code !== 'permission-denied') throw cause;
    throw new Refusal('This backup is no longer in the cloud.', { cause });
  }
  return text;
}

/** Returns the account's snapshots. Each attempt uses a new `uploadId`, so chunks never mix. */
export async function sendSnapshot(text, requestId, account) {
  const uploadId = newId();
  const chunks = splitText(text, CHUNK_LENGTH);
  for (const [index, chunk] of chunks.entries()) {
    await call('sendSnapshotChunk', { uploadId, index, text: chunk }, account);
  }
  return call('finishSnapshot', { uploadId, requestId, chunkCount: chunks.length }, account);
}
