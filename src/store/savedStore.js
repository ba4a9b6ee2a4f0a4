import { create } from 'zustand';
import { notify } from './notices';
import { isUnsaved, requireLeading, save, vault } from './saving';

const stores = [];

export const loadSavedStores = () => Promise.all(stores.map((store) => store.load()));

/**
 * A zustand store kept on the device as one record, with a part for each field. It is read at
 * start-up, and `store.change(fields)` updates and saves it.
 *
 * A record that can't be read is never written over. The app can't start without an `essential`
 * one; any other goes on in memory alone.
 */
export function createSavedStore(record, defaults, { essential, upgrade = (parts) => parts } = {}) {
  const store = create(() => defaults);
  let writable = essential;

  store.change = (fields) => {
    requireLeading();
    if (writable) save(record, { ...store.getState(), ...fields });
    store.setState(fields);
  };

  store.load = async () => {
    try {
      const stored = await vault.read(record);
      const parts = stored && upgrade(stored.parts, stored.version);
      if (!isUnsaved(record)) store.setState({ ...defaults, ...parts }, true);
      writable = true;
    } catch (error) {
      if (essential || writable) throw error;
      const text = `Your ${record} couldn’t be read. Changes to them won’t be kept this time.`;
      notify(text, { tone: 'error' });
    }
  };

  stores.push(store);
  return store;
}
