// A weekly club would fill localStorage's 5 MB, so a browser keeps its records in IndexedDB.
import { createStore, delMany, get, keys, set, setMany } from 'idb-keyval';

const records = createStore('windrose', 'records');

export const keyValue = {
  get: (key) => get(key, records),
  set: (key, text) => set(key, text, records),
  setMany: (entries) => setMany(entries, records),
  removeMany: (names) => delMany(names, records),
  keys: () => keys(records),
};
