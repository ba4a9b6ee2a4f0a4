import '../../dev/emulatorEnv.js';
import { draftEvent } from '../../dev/samples/draftEvent.js';
import { db, queryByOwner } from '../../functions/src/firebase.js';
import { removeExpired } from '../../functions/src/removal.js';
import { freshAccount, setDaysLeft } from '../support/accounts.js';
import { callAs, uploadSnapshot } from '../support/functions.js';

const EVENT = draftEvent();

let account;

const countSnapshots = async () => (await queryByOwner(account.uid, 'snapshots').get()).size;

beforeEach(async () => {
  account = await freshAccount('paid');
});

afterAll(() => db.terminate());

test('a complete upload is listed with its event and size', async () => {
  expect(await uploadSnapshot(account, EVENT)).toMatchObject([
    { eventId: EVENT.id, name: EVENT.name, sizeBytes: expect.any(Number) },
  ]);
});

test('an upload with a missing chunk is not listed', async () => {
  await callAs(account, 'sendSnapshotChunk', { uploadId: 'upload', index: 0, text: '{' });
  await expect(
    callAs(account, 'finishSnapshot', { uploadId: 'upload', requestId: 'request', chunkCount: 2 }),
  ).rejects.toThrow('didn’t arrive');
  expect(await countSnapshots()).toBe(0);
});

test('a retried request creates one snapshot', async () => {
  await uploadSnapshot(account, EVENT, 'request');
  expect(await uploadSnapshot(account, EVENT, 'request')).toHaveLength(1);
});

test('a lapsed owner can delete a snapshot', async () => {
  const [{ id }] = await uploadSnapshot(account, EVENT);
  await setDaysLeft(account.uid, -3);
  expect(await callAs(account, 'deleteSnapshot', { snapshotId: id })).toEqual([]);
});

test('another director cannot delete a snapshot', async () => {
  const [{ id }] = await uploadSnapshot(account, EVENT);
  await callAs(await freshAccount('paid'), 'deleteSnapshot', { snapshotId: id });
  expect(await countSnapshots()).toBe(1);
});

test.each([
  [29, 1],
  [31, 0],
])('%i days after a lapse, the scheduled cleanup leaves %i snapshots', async (days, expected) => {
  await uploadSnapshot(account, EVENT);
  await setDaysLeft(account.uid, -days);
  await removeExpired.run({});
  expect(await countSnapshots()).toBe(expected);
});

test('renewing before the cleanup keeps the snapshots', async () => {
  await uploadSnapshot(account, EVENT);
  await setDaysLeft(account.uid, -31);
  await setDaysLeft(account.uid, 30);
  await removeExpired.run({});
  expect(await countSnapshots()).toBe(1);
});
