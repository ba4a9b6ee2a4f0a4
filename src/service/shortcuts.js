/** No-op: React Native has no global key events. Returns an unsubscribe function. */
export const addShortcut = () => () => {};
