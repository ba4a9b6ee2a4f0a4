// Links roster entries to club players, the identities shared across events.
import { withPlayers } from '../changes/lineup.js';
import { findPlayers } from '../event/players.js';
import { searchKey, tidy } from '../text.js';
import { createClubPlayer } from './create.js';

const normalizeClubId = (clubId) => tidy(clubId ?? '').toLowerCase();

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  return groups;
}

function excludeRoster(clubPlayers, event) {
  const linkedIds = new Set(event.players.map(({ clubPlayerId }) => clubPlayerId));
  return clubPlayers.filter(({ id }) => !linkedIds.has(id));
}

/** Club players who match `query` and are not on the event's roster. */
export const suggestClubPlayers = (clubPlayers, event, query) =>
  tidy(query).length < 2 ? [] : findPlayers(excludeRoster(clubPlayers, event), query);

/**
 * Returns `{ entry, match, isCertain }` for each entry. A match on `clubPlayerId` or `clubId` is
 * certain. A match on the name alone needs confirmation, and an ambiguous name has no match.
 */
export function matchClubPlayers(clubPlayers, event, entries) {
  const available = new Map(excludeRoster(clubPlayers, event).map((player) => [player.id, player]));
  const byClubId = groupBy([...available.values()], ({ clubId }) => normalizeClubId(clubId));
  byClubId.delete('');

  const certainMatches = entries.map((entry) => {
    const id = entry.clubPlayerId ?? byClubId.get(normalizeClubId(entry.clubId))?.[0].id;
    const match = available.get(id);
    available.delete(id);
    return match;
  });

  const byName = groupBy([...available.values()], ({ name }) => searchKey(name));
  const unmatched = entries.filter((_entry, index) => !certainMatches[index]);
  const entriesByName = groupBy(unmatched, ({ name }) => searchKey(name));

  return entries.map((entry, index) => {
    if (certainMatches[index]) return { entry, match: certainMatches[index], isCertain: true };
    const key = searchKey(entry.name);
    // Two different club IDs mean two people, whatever their names.
    const candidates = (byName.get(key) ?? []).filter(({ clubId }) => !clubId || !entry.clubId);
    const isUnique = candidates.length === 1 && entriesByName.get(key).length === 1;
    return { entry, match: isUnique ? candidates[0] : null, isCertain: false };
  });
}

/** Appends a club player for each unknown `clubPlayerId`. Returns the same array if there is none. */
export function registerClubPlayers(clubPlayers, players) {
  const knownIds = new Set(clubPlayers.map(({ id }) => id));
  const added = players
    .filter(({ clubPlayerId }) => clubPlayerId && !knownIds.has(clubPlayerId))
    .map(({ clubPlayerId, name, clubId }) => createClubPlayer({ id: clubPlayerId, name, clubId }));
  return added.length > 0 ? [...clubPlayers, ...added] : clubPlayers;
}

export const hasClubPlayer = (event, clubPlayerId) =>
  event.players.some((player) => player.clubPlayerId === clubPlayerId);

/** Copies the id, name and club ID of `clubPlayer` to every roster entry linked to `sourceId`. */
export function relinkPlayers(event, sourceId, clubPlayer) {
  const ids = event.players
    .filter(({ clubPlayerId }) => clubPlayerId === sourceId)
    .map(({ id }) => id);
  const { id: clubPlayerId, name, clubId } = clubPlayer;
  return withPlayers(event, ids, { clubPlayerId, name, clubId });
}

/** Replaces `sourceId` with `targetId`. The merged member is active if either one was. */
export function mergeMembers(season, sourceId, targetId) {
  if (!season.memberIds.includes(sourceId)) return season;
  const mergedIds = season.memberIds.filter((id) => id === sourceId || id === targetId);
  const hasLeft = mergedIds.every((id) => season.leftIds.includes(id));
  const otherLeftIds = season.leftIds.filter((id) => !mergedIds.includes(id));
  return {
    ...season,
    memberIds: [...new Set(season.memberIds.map((id) => (id === sourceId ? targetId : id)))],
    leftIds: hasLeft ? [...otherLeftIds, targetId] : otherLeftIds,
  };
}
