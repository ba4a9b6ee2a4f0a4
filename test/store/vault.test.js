import { memoryStore } from '../../dev/samples/deviceRecords.js';
import { draftEvent } from '../../dev/samples/draftEvent.js';
import { playedEvent } from '../../dev/samples/playedEvent.js';
import { withMadeUpScores } from '../../src/domain/event/madeUpScores.js';
import { closeRound, finishEvent } from '../../src/domain/event/rounds.js';
import { seededRandom } from '../../src/domain/random.js';
import { upTo } from '../../src/domain/seating/lists.js';
import { fromRecord, toParts } from '../../src/service/storage/eventRecord.js';
import { createVault, Overtaken } from '../../src/service/storage/vault.js';
import { seatUpcomingRound } from '../support/eventSteps.js';

const MAX_ROW_BYTES = 2 * 1024 * 1024;

async function openVault(store) {
  const opened = createVault(store);
  await opened.open();
  return opened;
}

async function readEvent(store, recordName = 'event') {
  const record = await (await openVault(store)).read(recordName);
  return record ? fromRecord(record).event : undefined;
}

async function createEventStates() {
  const states = [draftEvent({ players: 16, roundCount: 2 })];
  for (const number of [1, 2]) {
    states.push(await seatUpcomingRound(states.at(-1)));
    states.push(withMadeUpScores(states.at(-1), number, seededRandom(number)));
    states.push(closeRound(states.at(-1), number));
  }
  return [...states, finishEvent(states.at(-1))];
}

/** A store that writes one key at a time and throws whenever `shouldFail(writeIndex)` is true. */
function createFaultyStore(rows, shouldFail) {
  let writeIndex = 0;
  function writeRow(key, value) {
    if (shouldFail(writeIndex++)) throw new Error('Injected write failure');
    if (value === undefined) rows.delete(key);
    else rows.set(key, value);
  }
  return {
    ...memoryStore(rows),
    set: async (key, value) => writeRow(key, value),
    setMany: async (entries) => entries.forEach(([key, value]) => writeRow(key, value)),
    removeMany: async (keys) => keys.forEach((key) => writeRow(key)),
    getWriteCount: () => writeIndex,
  };
}

/** Commits `states` in order until one fails. Returns the number of successful commits. */
async function commitUntilFailure(store, states) {
  const writer = await openVault(store);
  for (const [index, state] of states.entries()) {
    try {
      await writer.commit({ event: toParts(state, []) });
    } catch {
      return index;
    }
  }
  return states.length;
}

test.each([
  ['a crash', (writeIndex, faultIndex) => writeIndex >= faultIndex],
  ['one failure', (writeIndex, faultIndex) => writeIndex === faultIndex],
])(
  'after %s at any write, a restart reads the last committed state',
  async (_title, shouldFail) => {
    const states = await createEventStates();
    const healthyStore = createFaultyStore(new Map(), () => false);
    await commitUntilFailure(healthyStore, states);

    for (const faultIndex of upTo(healthyStore.getWriteCount())) {
      const rows = new Map();
      const commitCount = await commitUntilFailure(
        createFaultyStore(rows, (index) => shouldFail(index, faultIndex)),
        states,
      );
      expect(await readEvent(memoryStore(rows))).toEqual(states[commitCount - 1]);
    }
  },
);

describe('with 30 large events', () => {
  const store = memoryStore();
  const recordNames = upTo(30).map((index) => `event-${index}`);

  beforeAll(async () => {
    const event = await playedEvent({ players: 1000, roundCount: 6, scoreMode: 'hands' });
    await (
      await openVault(store)
    ).commit(Object.fromEntries(recordNames.map((name) => [name, toParts(event, [])])));
  });

  test('no row exceeds 2 MB', () => {
    expect(Math.max(...[...store.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(
      MAX_ROW_BYTES,
    );
  });

  test('every event loads', async () => {
    for (const name of recordNames)
      expect((await readEvent(store, name)).rounds[5].cards).toHaveLength(250);
  });
});

test('a failed read blocks writes', async () => {
  const unreadable = createVault({
    ...memoryStore(),
    get: () => Promise.reject(new Error('Injected read failure')),
  });
  await expect(unreadable.open()).rejects.toThrow('Injected read failure');
  await expect(unreadable.commit({})).rejects.toThrow('must not be written');
});

test('a stale writer cannot overwrite a newer commit', async () => {
  const store = memoryStore();
  const [first, second] = [await openVault(store), await openVault(store)];
  await first.commit({ settings: { paper: 'a4' } });
  await expect(second.commit({ settings: { paper: 'letter' } })).rejects.toThrow(Overtaken);
});
