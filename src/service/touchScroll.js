/** No-op: native lists use `scrollEnabled` instead. Returns an unsubscribe function. */
export const blockTouchScrollWhile = () => () => {};
