import '../../dev/emulatorEnv.js';
import { db } from '../../functions/src/firebase.js';
import { getLadderRows } from '../../src/domain/plus/ladder.js';
import { freshAccount } from '../support/accounts.js';
import { callAs } from '../support/functions.js';
import { createLadderResult } from '../support/scoredEvent.js';

const RESULT = createLadderResult({ Ann: 50, Bev: 10, Cy: 0 });

let account;
let firstLadder;

beforeEach(async () => {
  account = await freshAccount('paid');
  firstLadder = await callAs(account, 'sendToLadder', RESULT);
});

afterAll(() => db.terminate());

test('sending an event twice counts it once', async () => {
  expect((await callAs(account, 'sendToLadder', RESULT)).players).toEqual(firstLadder.players);
});

test('a corrected event replaces the original', async () => {
  const corrected = { ...createLadderResult({ Ann: 0, Bev: 10, Cy: 50 }), event: RESULT.event };
  expect(getLadderRows(await callAs(account, 'sendToLadder', corrected))[0]).toMatchObject({
    id: 'Cy',
    events: 1,
  });
});

test('removing the only event deletes its players', async () => {
  await callAs(account, 'removeFromLadder', { eventId: RESULT.event.id });
  expect((await db.collection(`clubs/${account.uid}/players`).get()).size).toBe(0);
});

test('another director cannot remove the event', async () => {
  await callAs(await freshAccount('paid'), 'removeFromLadder', { eventId: RESULT.event.id });
  expect((await db.collection(`clubs/${account.uid}/players`).get()).size).toBe(3);
});

test('rejects a table with an out-of-range player index', async () => {
  const invalid = { ...RESULT, tables: [{ players: [0, 9], places: [1, 2] }] };
  await expect(callAs(account, 'sendToLadder', invalid)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
