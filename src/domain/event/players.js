// Looking players up. Identity is the id; a number tells namesakes apart.
import { cacheByIdentity } from '../cache.js';
import { compareNames, searchKey, tidy } from '../text.js';

const indexById = cacheByIdentity((players) => new Map(players.map((each) => [each.id, each])));

const nameKeyOf = cacheByIdentity((player) => searchKey(player.name));

const countByName = cacheByIdentity((players) => {
  const counts = new Map();
  for (const key of players.map(nameKeyOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
});

export const byName = (first, second) =>
  compareNames(first.name, second.name) || first.number - second.number;

const sortByName = cacheByIdentity((players) => [...players].sort(byName));

export const playerOf = (event, playerId) => indexById(event.players).get(playerId);

export const playersAToZ = (event) => sortByName(event.players);

export const activePlayers = (event) => event.players.filter(({ status }) => status === 'active');

/** The name to show wherever the number isn't beside it: "Ruth Adler (No. 7)" for a namesake. */
export function displayName(event, playerId) {
  const player = playerOf(event, playerId);
  const shared = countByName(event.players).get(nameKeyOf(player)) > 1;
  return shared ? `${player.name} (No. ${player.number})` : player.name;
}

/** Matches part of a name, or a whole player number or club ID. */
export function findPlayers(players, query) {
  const wanted = searchKey(query);
  if (!wanted) return players;
  return players.filter(
    (player) =>
      nameKeyOf(player).includes(wanted) ||
      String(player.number) === wanted ||
      player.clubId?.toLowerCase() === wanted,
  );
}

/** Collapses whitespace in `name` and `clubId`. An empty `clubId` becomes null. */
export const normalizePlayerFields = ({ name, clubId }) => ({
  name: tidy(name),
  clubId: tidy(clubId ?? '') || null,
});
