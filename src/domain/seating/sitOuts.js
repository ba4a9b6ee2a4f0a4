// Whose turn it is to sit out.
import { playerOf, byName } from '../event/players.js';
import { sitOutsOf } from '../event/tables.js';
import { playedRounds } from './history.js';

function tally(keys) {
  const counts = new Map();
  for (const key of keys) if (key) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (key) => counts.get(key) ?? 0;
}

const membersWhoSatOut = (session) =>
  playedRounds(session)
    .flatMap(sitOutsOf)
    .map((playerId) => playerOf(session, playerId)?.clubPlayerId);

/**
 * `players` in the order in which they should sit out round `roundNumber`: fewest sit-outs in the
 * rounds before it, then fewest in the season's earlier sessions (`history`), then by name.
 */
export function sitOutOrder(event, roundNumber, players, history = []) {
  const today = tally(event.rounds.slice(0, roundNumber - 1).flatMap(sitOutsOf));
  const thisSeason = tally(history.flatMap(membersWhoSatOut));
  return [...players].sort(
    (first, second) =>
      today(first.id) - today(second.id) ||
      thisSeason(first.clubPlayerId) - thisSeason(second.clubPlayerId) ||
      byName(first, second),
  );
}
