import '../../dev/emulatorEnv.js';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeReceipt } from '../../dev/receipts.js';
import { draftEvent } from '../../dev/samples/draftEvent.js';
import { auth, db, queryByOwner } from '../../functions/src/firebase.js';
import { freshAccount } from '../support/accounts.js';
import { callAs, uploadSnapshot } from '../support/functions.js';
import { createLadderResult } from '../support/scoredEvent.js';

const createReceipt = () =>
  writeReceipt({ purchaseId: randomUUID(), plan: 'monthly', expiresAt: Date.now() + 86_400_000 });

const PAID_FUNCTIONS = [
  'startLive',
  'takeOverLive',
  'sendToLadder',
  'removeFromLadder',
  'sendSnapshotChunk',
  'finishSnapshot',
];
const ACCOUNT_FUNCTIONS = [
  'readEntitlement',
  'redeemReceipt',
  'stopLive',
  'deleteSnapshot',
  'deleteAccount',
];

afterAll(() => db.terminate());

test.each([...PAID_FUNCTIONS, ...ACCOUNT_FUNCTIONS])('%s rejects a stranger', async (name) => {
  await expect(callAs(null, name)).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe.each([
  ['unpaid', 'permission-denied'],
  ['lapsed', 'permission-denied'],
  ['paid', 'invalid-argument'],
])('with empty input from a %s account', (status, code) => {
  test.each(PAID_FUNCTIONS)(`%s fails with ${code}`, async (name) => {
    await expect(callAs(await freshAccount(status), name)).rejects.toMatchObject({ code });
  });
});

test('a job queued by another account is rejected', async () => {
  const request = callAs(await freshAccount('paid'), 'removeFromLadder', {
    eventId: 'event',
    account: 'other-uid',
  });
  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a verified receipt grants Plus', async () => {
  expect(
    await callAs(await freshAccount('unpaid'), 'redeemReceipt', { receipt: createReceipt() }),
  ).toMatchObject({ active: true, plan: 'monthly' });
});

test('a receipt cannot be redeemed by a second account', async () => {
  const receipt = createReceipt();
  await callAs(await freshAccount('unpaid'), 'redeemReceipt', { receipt });
  await expect(callAs(await freshAccount('unpaid'), 'redeemReceipt', { receipt })).rejects.toThrow(
    'another Windrose account',
  );
});

test('the production build rejects a stand-in receipt', () => {
  execFileSync('npm', ['run', 'build', '--workspace', 'functions']);
  const script = `
    const { redeemReceipt } = await import('./functions/lib/index.js');
    const request = { auth: { uid: 'buyer' }, data: { receipt: process.argv[1] } };
    await redeemReceipt.run(request).catch((error) => console.log(error.message));`;
  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', script, createReceipt()],
    { env: process.env },
  );
  expect(String(output)).toContain('couldn’t be confirmed with the store');
});

test('grant-plus.js activates an account', async () => {
  const account = await freshAccount('unpaid');
  execFileSync(process.execPath, ['functions/grant-plus.js', account.email, 'yearly', '365'], {
    env: process.env,
  });
  expect(await callAs(account, 'readEntitlement')).toMatchObject({ active: true, plan: 'yearly' });
});

describe('deleteAccount', () => {
  let account;
  beforeAll(async () => {
    account = await freshAccount('paid');
    await callAs(account, 'startLive', { eventId: 'event', name: 'Open' });
    await callAs(account, 'sendToLadder', createLadderResult({ Ann: 25, Bev: 0, Cy: 0 }));
    await uploadSnapshot(account, draftEvent());
    await callAs(account, 'deleteAccount');
  });

  test('removes the login', async () => {
    await expect(auth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test.each(['liveEvents', 'snapshots'])('removes the account’s %s', async (name) => {
    expect((await queryByOwner(account.uid, name).get()).size).toBe(0);
  });

  test('removes the ladder', async () => {
    expect(await db.doc(`clubs/${account.uid}`).listCollections()).toEqual([]);
  });
});
