// Whose turn it is to sit out.
import { byName } from '../event/players.js';
import { sitOutsOf } from '../event/tables.js';
import { membersWhoSatOut } from './history.js';

function tally(keys) {
  const counts = new Map();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/**
 * `players` in the order in which they should sit out round `roundNumber`: fewest sit-outs in the
 * rounds before it, then fewest in the season's earlier sessions (`history`), then by name.
 */
export function sitOutOrder(event, roundNumber, players, history = []) {
  const today = tally(event.rounds.slice(0, roundNumber - 1).flatMap(sitOutsOf));
  const earlier = tally(history.flatMap(membersWhoSatOut));
  return players
    .map((player) => ({
      player,
      today: today.get(player.id) ?? 0,
      earlier: earlier.get(player.clubPlayerId) ?? 0,
    }))
    .sort(
      (first, second) =>
        first.today - second.today ||
        first.earlier - second.earlier ||
        byName(first.player, second.player),
    )
    .map(({ player }) => player);
}
