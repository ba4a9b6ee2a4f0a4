import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { enrolMembers } from '../domain/season/sessions.js';
import { seasonStandings, sessionsHeld } from '../domain/standings/season.js';
import { useClub } from '../store/club';
import { useLibrary } from '../store/library';
import { useEvents } from './useEvents';

export const useSeasonRecord = (seasonId) =>
  useClub(({ seasons }) => seasons.find(({ id }) => id === seasonId));

/** Loads a season's sessions. `events`, `held` and `rows` are undefined until they are loaded. */
export function useSeason(seasonId) {
  const season = useSeasonRecord(seasonId);
  const clubPlayers = useClub((club) => club.clubPlayers);
  const sessionIds = useLibrary(
    useShallow(({ summaries }) => season?.sessionIds.filter((id) => summaries[id]) ?? []),
  );
  const { events, error } = useEvents(sessionIds);
  return useMemo(() => {
    if (!season || !events) return { season, clubPlayers, error };
    const rows = seasonStandings(season, events, clubPlayers);
    return { season, clubPlayers, events, held: sessionsHeld(season, events), rows };
  }, [season, clubPlayers, events, error]);
}

/** The season's active members, in the `{ players }` shape that roster components expect. */
export function useMemberRoster(season) {
  const clubPlayers = useClub((club) => club.clubPlayers);
  return useMemo(() => enrolMembers({}, season, clubPlayers), [season, clubPlayers]);
}
