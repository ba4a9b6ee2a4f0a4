// The functions that need nothing handed in by an entry point.
export { readEntitlement } from './entitlements.js';

export { removeFromLadder, sendToLadder } from './ladder.js';
export { startLive, stopLive, takeOverLive } from './live/links.js';
export { deleteAccount, removeExpired } from './removal.js';
export { deleteSnapshot, finishSnapshot, sendSnapshotChunk } from './snapshots.js';
