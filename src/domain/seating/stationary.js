// Which table each stationary player keeps.
import { activePlayers } from '../event/players.js';
import { placeOf } from '../event/tables.js';

const stationaryPlayers = (event) => activePlayers(event).filter(({ stationary }) => stationary);

/** The player's table and seat in the latest seated round in which they had one, if any. */
export const lastPlaceOf = (event, playerId) =>
  event.rounds
    .filter(({ state }) => state !== 'pending')
    .map((round) => placeOf(round, playerId))
    .findLast((place) => place?.table);

/**
 * A map from player id to table number: the director's choice, else where they already sit, else
 * the first table with fewest stationary players. A table that is missing or full counts as no
 * choice, and anyone left over when every chair is taken has to move.
 */
export function homeTables(event, tableSizes) {
  const homes = new Map();
  const taken = tableSizes.map(() => 0);
  const hasRoom = (table) => taken[table - 1] < tableSizes[table - 1];
  const quietestTable = () =>
    taken.reduce(
      (best, count, index) =>
        hasRoom(index + 1) && (!best || count < taken[best - 1]) ? index + 1 : best,
      null,
    );
  const choices = [
    (player) => player.stationaryTable,
    (player) => lastPlaceOf(event, player.id)?.table,
    quietestTable,
  ];
  for (const choose of choices) {
    for (const player of stationaryPlayers(event).filter(({ id }) => !homes.has(id))) {
      const table = choose(player);
      if (!table || !hasRoom(table)) continue;
      homes.set(player.id, table);
      taken[table - 1] += 1;
    }
  }
  return homes;
}
