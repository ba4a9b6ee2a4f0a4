import { migrate } from './migrations.js';

/** Brings the app's own stored `{ events, seasons, clubPlayers }` up to the current version. */
export const upgradeStored = (contents, version) => migrate(contents, version);
