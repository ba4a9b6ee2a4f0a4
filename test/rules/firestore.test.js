import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { EMULATORS } from '../../dev/emulators.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const MIRROR = {
  name: 'Open',
  message: null,
  clock: null,
  details: {},
  players: '[]',
  seating: '[]',
  standings: null,
  sentBy: 'device-1',
};

// `daysLeft` is the remaining subscription of the documents' owner. Null means never subscribed.
const CALLERS = {
  stranger: { uid: null, daysLeft: 30 },
  otherDirector: { uid: 'other', daysLeft: 30 },
  unpaidOwner: { uid: 'owner', daysLeft: null },
  lapsedOwner: { uid: 'owner', daysLeft: -29 },
  expiredOwner: { uid: 'owner', daysLeft: -31 },
  paidOwner: { uid: 'owner', daysLeft: 30 },
};
const EVERYONE = Object.keys(CALLERS);
const OWNERS = EVERYONE.filter((name) => name.endsWith('Owner'));
const OWNER_READS = { get: OWNERS, list: OWNERS };
const RESTORE_READS = { get: ['lapsedOwner', 'paidOwner'], list: ['lapsedOwner', 'paidOwner'] };

// The callers allowed for each path and operation. Everything else must be denied.
const ALLOWED = {
  'entitlements/owner': { get: OWNERS },
  'liveEvents/link': { get: EVERYONE, list: OWNERS, update: ['paidOwner'] },
  'liveEvents/link/private/access': OWNER_READS,
  'liveEvents/link/submissions/card': { get: EVERYONE, list: OWNERS, update: ['paidOwner'] },
  'liveEvents/link/checkIns/player': OWNER_READS,
  'liveEvents/link/viewers/phone': OWNER_READS,
  'liveEvents/link/limits/counter': {},
  'clubs/owner': { get: OWNERS },
  'clubs/owner/players/ann': OWNER_READS,
  'clubs/owner/results/event': OWNER_READS,
  'snapshots/backup': RESTORE_READS,
  'snapshots/backup/chunks/0': RESTORE_READS,
  'uploads/backup': {},
  'purchases/receipt': {},
  'unknown/document': {},
};

function createValidUpdate(path) {
  return path === 'liveEvents/link'
    ? { ...MIRROR, updatedAt: serverTimestamp() }
    : { state: 'approved' };
}

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));

const OPERATIONS = {
  get: (db, path) => getDoc(doc(db, path)),
  list: (db, path) =>
    getDocs(query(collection(db, getParentPath(path)), where('owner', '==', 'owner'))),
  create: (db, path) =>
    setDoc(doc(db, `${path}-new`), { owner: 'owner', ...createValidUpdate(path) }),
  update: (db, path) => updateDoc(doc(db, path), createValidUpdate(path)),
  delete: (db, path) => deleteDoc(doc(db, path)),
};

let environment;

const getTimestampIn = (days) => Timestamp.fromMillis(Date.now() + days * DAY_MS);

/** Resets the database and returns a Firestore client for `uid`. */
async function seedDatabase({ uid, daysLeft }) {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const expiresAt = getTimestampIn(daysLeft ?? -1);
    const data = { owner: 'owner', holder: 'device-1', expiresAt, paidUntil: expiresAt };
    await Promise.all(Object.keys(ALLOWED).map((path) => setDoc(doc(db, path), data)));
    await setDoc(doc(db, 'entitlements/other'), { expiresAt: getTimestampIn(30) });
    if (daysLeft === null) await deleteDoc(doc(db, 'entitlements/owner'));
  });
  return (
    uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()
  ).firestore();
}

beforeAll(async () => {
  setLogLevel('silent');
  const { host, port } = EMULATORS.firestore;
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { host, port, rules: readFileSync('firestore.rules', 'utf8') },
  });
});

afterAll(() => environment.cleanup());

describe.each(EVERYONE)('%s', (caller) => {
  let db;
  beforeAll(async () => {
    db = await seedDatabase(CALLERS[caller]);
  });

  const cases = Object.entries(ALLOWED).flatMap(([path, allowed]) =>
    Object.keys(OPERATIONS).map((operation) => [
      operation,
      path,
      allowed[operation]?.includes(caller) ? 'allowed' : 'denied',
    ]),
  );

  test.each(cases)('%s %s is %s', async (operation, path, expected) => {
    const assertOutcome = expected === 'allowed' ? assertSucceeds : assertFails;
    await assertOutcome(OPERATIONS[operation](db, path));
  });
});

test('an unpaid account cannot create its own entitlement', async () => {
  const db = await seedDatabase(CALLERS.unpaidOwner);
  await assertFails(setDoc(doc(db, 'entitlements/owner'), { expiresAt: getTimestampIn(30) }));
});

test('a stranger cannot read a link after paidUntil', async () => {
  const db = await seedDatabase({ uid: null, daysLeft: -1 });
  await assertFails(getDoc(doc(db, 'liveEvents/link')));
});

test.each([
  ['liveEvents/link', { owner: 'other' }],
  ['liveEvents/link', { paidUntil: getTimestampIn(999) }],
  ['liveEvents/link', { sentBy: 'replaced-device' }],
  ['liveEvents/link/submissions/card', { payload: [] }],
  ['liveEvents/link/submissions/card', { state: 'unknown' }],
])('a paid owner cannot update %s with %j', async (path, fields) => {
  const db = await seedDatabase(CALLERS.paidOwner);
  await assertFails(updateDoc(doc(db, path), { ...createValidUpdate(path), ...fields }));
});
