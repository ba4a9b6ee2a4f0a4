import { upgradeStored } from '../domain/files/stored.js';
import { createSavedStore } from './savedStore';

function upgrade(parts, version) {
  const { seasons, clubPlayers } = upgradeStored({ events: [], ...parts }, version);
  return { seasons, clubPlayers };
}

/** The device's seasons, and the club players who stay the same people from event to event. */
export const useClub = createSavedStore(
  'club',
  { seasons: [], clubPlayers: [] },
  { essential: true, upgrade },
);
