import '../../dev/emulatorEnv.js';
import { randomUUID } from 'node:crypto';
import { FUNCTIONS_URL } from '../../dev/emulators.js';
import { db } from '../../functions/src/firebase.js';
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { mirrorOf, playerKey } from '../../src/domain/live/mirror.js';
import { freshAccount, setDaysLeft } from '../support/accounts.js';
import { callAs } from '../support/functions.js';
import { createScoredEvent, createSubmission } from '../support/scoredEvent.js';

const EVENT = createScoredEvent(
  [[{ Ann: null, Bev: null, Cy: null }], [{ Ann: null, Bev: null, Cy: null }]],
  { isClosed: false, extraNames: madeUpNames(397) },
);
const PLAYER_KEYS = EVENT.players.map(playerKey);

let account;
let link;

async function postAction(action, body) {
  const response = await fetch(`${FUNCTIONS_URL}/live/${link.id}/${action}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ phone: randomUUID(), code: link.liveCode, ...body }),
  });
  return response.status;
}

const countDocuments = async (name) =>
  (await db.collection(`liveEvents/${link.id}/${name}`).get()).size;
const createCard = (points = [50, -25, -25], round = 2) =>
  createSubmission(EVENT, round, 1, points);
const postWrongCode = (phone) =>
  postAction('check-in', {
    phone,
    player: PLAYER_KEYS[0],
    code: link.liveCode === '0000' ? '1111' : '0000',
  });

beforeEach(async () => {
  account = await freshAccount('paid');
  link = await callAs(account, 'startLive', { eventId: EVENT.id, name: EVENT.name });
  await db.doc(`liveEvents/${link.id}`).update(mirrorOf(EVENT));
});

afterAll(() => db.terminate());

test('a wrong code is rejected', async () => {
  expect(await postWrongCode(randomUUID())).toBe(403);
});

test('a phone is rate limited after five wrong codes', async () => {
  const phone = randomUUID();
  for (let attempt = 0; attempt < 5; attempt += 1) await postWrongCode(phone);
  expect(await postWrongCode(phone)).toBe(429);
});

test('400 players behind one address can check in', async () => {
  for (let start = 0; start < PLAYER_KEYS.length; start += 4) {
    await Promise.all(
      PLAYER_KEYS.slice(start, start + 4).map((player) => postAction('check-in', { player })),
    );
  }
  expect(await countDocuments('checkIns')).toBe(400);
}, 400_000);

test('a retried submission is stored once', async () => {
  const card = createCard();
  expect([await postAction('submit', card), await postAction('submit', card)]).toEqual([200, 200]);
  expect(await countDocuments('submissions')).toBe(1);
});

test('an unscored table from an earlier round accepts a submission', async () => {
  expect(await postAction('submit', createCard([0, 0, 0], 1))).toBe(200);
});

test('a table is rate limited after ten submissions', async () => {
  for (let attempt = 0; attempt < 10; attempt += 1) await postAction('submit', createCard());
  expect(await postAction('submit', createCard())).toBe(429);
});

test.each([
  [[100_000, 0, 0], 409],
  [[1.5, 0, 0], 409],
  [[null, null, null], 409],
  [['25', 0, 0], 400],
])('the points %j are rejected with HTTP %i', async (points, expected) => {
  expect(await postAction('submit', createCard(points))).toBe(expected);
});

test('a lapse ends the link without the director’s device', async () => {
  await setDaysLeft(account.uid, -1);
  expect(await postAction('submit', createCard())).toBe(410);
});

test('stopLive deletes the shared data', async () => {
  await postAction('submit', createCard());
  await callAs(account, 'stopLive', { id: link.id });
  const linkRef = db.doc(`liveEvents/${link.id}`);
  expect([(await linkRef.get()).exists, await linkRef.listCollections()]).toEqual([false, []]);
});

test.each(['stopLive', 'takeOverLive'])('%s rejects another director', async (name) => {
  await expect(callAs(await freshAccount('paid'), name, { id: link.id })).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});

test('a replaced device cannot stop a link that was taken over', async () => {
  await callAs(account, 'takeOverLive', { id: link.id });
  await callAs(account, 'stopLive', { id: link.id, holder: link.holder });
  expect(await postAction('submit', createCard())).toBe(200);
});
