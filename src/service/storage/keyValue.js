import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. A missing key reads as null or undefined. */
export const keyValue = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: async (keys) => keys.length > 0 && AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
