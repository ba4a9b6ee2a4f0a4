// A weekly club would fill localStorage's 5 MB, so a browser keeps its records in IndexedDB.
import { createStore, delMany, get, keys, setMany, update } from 'idb-keyval';

const records = createStore('windrose', 'records');

export const keyValue = {
  get: (key) => get(key, records),
  // Checked and written in one transaction, so that two tabs can't both replace the same text.
  set(key, text, expected) {
    const replace = (found = null) => {
      if (found !== expected) throw new Error(`${key} has changed`);
      return text;
    };
    return update(key, replace, records);
  },
  setMany: (entries) => setMany(entries, records),
  removeMany: (names) => delMany(names, records),
  keys: () => keys(records),
};
