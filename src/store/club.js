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

export const findSeason = (seasonId) =>
  useClub.getState().seasons.find(({ id }) => id === seasonId);

/** Inserts `season`, or replaces the stored season with the same id. */
export function saveSeason(season) {
  const { seasons } = useClub.getState();
  useClub.change({
    seasons: findSeason(season.id)
      ? seasons.map((stored) => (stored.id === season.id ? season : stored))
      : [...seasons, season],
  });
}
