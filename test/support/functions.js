// Calls the emulated functions over HTTP, as the app does.
import { randomUUID } from 'node:crypto';
import { addressOf, FUNCTIONS_URL } from '../../dev/emulators.js';
import { writeBackup } from '../../src/domain/files/backup.js';

const SIGN_IN = `http://${addressOf('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo`;

async function post(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const { error, ...answer } = await response.json();
  if (!error) return answer;
  const code = error.status?.toLowerCase().replaceAll('_', '-');
  throw Object.assign(new Error(error.message), { code });
}

async function credentialsOf({ email, password }) {
  const { idToken } = await post(SIGN_IN, { email, password, returnSecureToken: true });
  return { Authorization: `Bearer ${idToken}` };
}

/** A null `account` is a stranger. A refusal rejects with its `code` and `message`. */
export async function callAs(account, name, data = {}) {
  const headers = account ? await credentialsOf(account) : {};
  return (await post(`${FUNCTIONS_URL}/${name}`, { data }, headers)).result;
}

/** Uploads `event` as a one-chunk cloud backup. Returns the account's snapshots. */
export async function uploadSnapshot(account, event, requestId = randomUUID()) {
  const uploadId = randomUUID();
  const text = writeBackup({ events: [event], seasons: [], clubPlayers: [] });
  await callAs(account, 'sendSnapshotChunk', { uploadId, index: 0, text });
  return callAs(account, 'finishSnapshot', { uploadId, requestId, chunkCount: 1 });
}
