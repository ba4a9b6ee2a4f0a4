// Carries changes from memory to the device. Changes made in the same turn are saved as one.
import { create } from 'zustand';
import { FORMAT_VERSION } from '../domain/files/migrations.js';
import { Refusal } from '../domain/refusal.js';
import { keyValue } from '../service/storage/keyValue';
import { createVault, Overtaken } from '../service/storage/vault';

const RETRY_MS = 5000;

export const vault = createVault(keyValue);

/**
 * `status` is 'saved', 'saving' or 'failed'. `leading` is false in a window that only follows.
 * An `overtaken` window holds changes that it can't save without undoing another window's.
 */
export const useSaving = create(() => ({
  status: 'saved',
  leading: false,
  overtaken: false,
  commits: 0,
}));

const unsaved = new Map();
let queue = Promise.resolve();
let timer = null;

/** Runs storage tasks one at a time, so that a read never meets a half-finished commit. */
export function inTurn(task) {
  const result = queue.then(task);
  queue = result.catch(() => {});
  return result;
}

export const isUnsaved = (record) => unsaved.has(record);

export const hasUnsaved = () => unsaved.size > 0;

/** A record as `vault.read` gives it, with any changes that haven't reached the device yet. */
export const readLatest = (record) =>
  inTurn(() =>
    unsaved.has(record)
      ? { version: FORMAT_VERSION, parts: unsaved.get(record) }
      : vault.read(record),
  );

async function commitUnsaved() {
  if (unsaved.size === 0) return true;
  const batch = new Map(unsaved);
  try {
    await vault.commit(Object.fromEntries(batch));
  } catch (error) {
    useSaving.setState({ status: 'failed', overtaken: error instanceof Overtaken });
    saveAfter(RETRY_MS);
    return false;
  }
  for (const [record, parts] of batch) if (unsaved.get(record) === parts) unsaved.delete(record);
  const status = unsaved.size > 0 ? 'saving' : 'saved';
  useSaving.setState(({ commits }) => ({ status, commits: commits + 1 }));
  return true;
}

/** Resolves to whether everything changed so far is on the device. */
export function saveNow() {
  clearTimeout(timer);
  return inTurn(commitUnsaved);
}

function saveAfter(delay) {
  clearTimeout(timer);
  timer = setTimeout(saveNow, delay);
}

export function requireLeading() {
  if (!useSaving.getState().leading) {
    throw new Refusal('Windrose is open in another tab. Choose “Use here” to make changes.');
  }
}

/** Queues a record's parts, or null to remove it. Call it before changing memory: it can refuse. */
export function save(record, parts) {
  requireLeading();
  unsaved.set(record, parts);
  if (useSaving.getState().status === 'saved') useSaving.setState({ status: 'saving' });
  saveAfter(0);
}
