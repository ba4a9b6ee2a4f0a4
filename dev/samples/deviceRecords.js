import { summaryOf } from '../../src/domain/event/summary.js';
import { toParts } from '../../src/service/storage/eventRecord.js';
import { createVault } from '../../src/service/storage/vault.js';

export const memoryStore = (rows = new Map()) => ({
  rows,
  get: async (key) => rows.get(key),
  set: async (key, text) => void rows.set(key, text),
  setMany: async (entries) => entries.forEach(([key, text]) => rows.set(key, text)),
  removeMany: async (keys) => keys.forEach((key) => rows.delete(key)),
  keys: async () => [...rows.keys()],
});

/** The `[key, text]` rows of a device that already holds these events, seasons and settings. */
export async function deviceRecords({
  events = [],
  seasons = [],
  clubPlayers = [],
  settings = {},
}) {
  const store = memoryStore();
  const vault = createVault(store);
  const recordOf = (event) => `event-${event.id}`;
  const summaries = events.map((event) => [
    event.id,
    { ...summaryOf(event), record: recordOf(event) },
  ]);
  await vault.open();
  await vault.commit({
    ...Object.fromEntries(events.map((event) => [recordOf(event), toParts(event, [])])),
    library: { summaries: Object.fromEntries(summaries) },
    club: { seasons, clubPlayers },
    settings,
  });
  return [...store.rows];
}
