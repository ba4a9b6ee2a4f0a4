import { create } from 'zustand';
import { isUnsaved, save, vault } from './saving';

/**
 * A zustand store kept on the device as one record, with a part for each field.
 * `store.change(fields)` updates and saves; `store.load()` reads it back.
 */
export function createSavedStore(record, defaults, upgrade = (parts) => parts) {
  const store = create(() => defaults);

  store.change = (fields) => {
    save(record, { ...store.getState(), ...fields });
    store.setState(fields);
  };

  store.load = async () => {
    const stored = await vault.read(record);
    if (isUnsaved(record)) return;
    store.setState({ ...defaults, ...(stored && upgrade(stored.parts, stored.version)) }, true);
  };

  return store;
}
