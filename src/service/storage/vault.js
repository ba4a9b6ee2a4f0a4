// All-or-nothing saving on a key-value store that only promises to write one key at a time.
//
// A record is a set of named JSON parts. A commit writes the changed parts, and a new index of
// every part, under fresh keys, and then the small root that names the index. Until the root is
// written the old state stands whole; after it, the new one does.
import { v4 as newId } from 'uuid';
import { FORMAT_VERSION } from '../../domain/files/migrations.js';
import { Refusal } from '../../domain/refusal.js';
import { splitText } from '../../domain/splitText.js';

const PREFIX = 'windrose/';
const ROOT = `${PREFIX}root`;

// At most 1.2 MB of UTF-8, well inside Android's 2 MB row.
const CHUNK_LENGTH = 400_000;

const keysOf = (name, [stamp, chunkCount]) =>
  Array.from({ length: chunkCount }, (_, chunk) => `${PREFIX}${name}/${stamp}/${chunk}`);

const keysOfRecord = (record, entry) =>
  Object.entries(entry?.parts ?? {}).flatMap(([part, ref]) => keysOf(`${record}/${part}`, ref));

/** Another window has saved since this one last read. */
export class Overtaken extends Error {}

export function createVault(store) {
  let rootText = null;
  let index = null;
  let writable = false;
  // Roots whose write reported failure when the store couldn't say whether it had landed.
  const rootsInDoubt = new Set();
  // The value last read or written for each part, to tell which ones a commit can skip.
  const known = new Map();

  const readRoot = async () => (await store.get(ROOT)) ?? null;
  const indexKeys = () => (rootText ? keysOf('index', JSON.parse(rootText).index) : []);

  async function readJson(name, ref) {
    const chunks = await Promise.all(keysOf(name, ref).map(store.get));
    if (chunks.some((chunk) => typeof chunk !== 'string')) throw new Error(`${name} is missing`);
    return JSON.parse(chunks.join(''));
  }

  /** Reads the index. Call it again to catch up with what another window has saved. */
  async function open() {
    const text = await readRoot();
    const root = text === null ? null : JSON.parse(text);
    if (root?.version > FORMAT_VERSION) {
      throw new Refusal(
        'These events were saved by a newer Windrose. Update the app to open them.',
      );
    }
    index = root ? await readJson('index', root.index) : {};
    rootText = text;
    writable = true;
  }

  /** `{ version, parts }`, or null for a record never written. Unchanged parts keep their identity. */
  async function read(record) {
    const entry = index[record];
    if (!entry) return null;
    const readPart = async ([part, ref]) => {
      const name = `${record}/${part}`;
      if (known.get(name)?.stamp === ref[0]) return [part, known.get(name).value];
      const value = await readJson(name, ref);
      known.set(name, { stamp: ref[0], value });
      return [part, value];
    };
    const parts = await Promise.all(Object.entries(entry.parts).map(readPart));
    return { version: entry.version, parts: Object.fromEntries(parts) };
  }

  async function write(rows, nextRoot) {
    try {
      await store.setMany(rows);
      const found = await readRoot();
      if (found !== rootText && !rootsInDoubt.has(found)) throw new Overtaken();
      rootsInDoubt.add(nextRoot);
      await store.set(ROOT, nextRoot, found);
    } catch (error) {
      // A write can land and still report failure; only the root says which happened.
      if ((await readRoot()) !== nextRoot) {
        rootsInDoubt.delete(nextRoot);
        await discard(rows.map(([key]) => key));
        throw error;
      }
    }
    rootsInDoubt.clear();
  }

  /** Saves `{ [record]: parts }` as one change. Null removes a record. */
  async function commit(records) {
    if (!writable) throw new Error('Storage wasn’t read whole, so it must not be written');
    const stamp = newId().slice(0, 8);
    const rows = [];
    const written = new Map();
    const stage = (name, value) => {
      const text = JSON.stringify(value);
      const chunks = splitText(text, CHUNK_LENGTH);
      const ref = [stamp, chunks.length, text.length];
      keysOf(name, ref).forEach((key, chunk) => rows.push([key, chunks[chunk]]));
      return ref;
    };
    const refFor = (record, part, value) => {
      const name = `${record}/${part}`;
      const ref = index[record]?.parts[part];
      const last = known.get(name);
      if (ref && last?.stamp === ref[0] && last.value === value) return ref;
      written.set(name, { stamp, value });
      return stage(name, value);
    };

    const nextIndex = { ...index };
    for (const [record, parts] of Object.entries(records)) {
      delete nextIndex[record];
      if (!parts) continue;
      const refs = Object.entries(parts).map(([part, value]) => [
        part,
        refFor(record, part, value),
      ]);
      nextIndex[record] = { version: FORMAT_VERSION, parts: Object.fromEntries(refs) };
    }
    const nextRoot = JSON.stringify({ version: FORMAT_VERSION, index: stage('index', nextIndex) });
    await write(rows, nextRoot);

    const keysIn = (entries) => Object.keys(records).flatMap((r) => keysOfRecord(r, entries[r]));
    const kept = new Set(keysIn(nextIndex));
    const replaced = [...indexKeys(), ...keysIn(index).filter((key) => !kept.has(key))];
    index = nextIndex;
    rootText = nextRoot;
    written.forEach((last, name) => known.set(name, last));
    await discard(replaced);
  }

  // A key that can't be removed costs only space, and the next sweep tries again.
  const discard = (keys) => store.removeMany(keys).catch(() => {});

  /** Removes what interrupted commits left behind, and resolves to whether there was any. */
  async function sweep() {
    // Without a root, nothing is known to be spare.
    if (!writable || !rootText) return false;
    const inRecords = Object.entries(index).flatMap(([name, entry]) => keysOfRecord(name, entry));
    const named = new Set([ROOT, ...indexKeys(), ...inRecords]);
    const spare = (await store.keys()).filter((key) => key.startsWith(PREFIX) && !named.has(key));
    if (spare.length === 0) return false;
    // They may belong to a commit that a frozen window has yet to finish. A new root calls it off.
    await commit({});
    await discard(spare);
    return true;
  }

  const size = () =>
    Object.values(index ?? {})
      .flatMap(({ parts }) => Object.values(parts))
      .reduce((sum, [, , length]) => sum + length, 0);

  /** Refuses commits until the next `open`. */
  function close() {
    writable = false;
  }

  return { open, close, read, commit, sweep, size };
}
