// Reading a round's flat list of seats as tables.
import { cacheByIdentity } from '../cache.js';

export const SEATS = ['A', 'B', 'C', 'D'];

const WINDS = { A: 'East', B: 'South', C: 'West', D: 'North' };

/** "A", or "East" where the event shows winds. Its first letter goes on a seat tile. */
export const seatName = ({ seatLabels }, seat) => (seatLabels === 'winds' ? WINDS[seat] : seat);

const groupByTable = cacheByIdentity((seats) => {
  const byTable = new Map();
  for (const place of seats) {
    if (place.sitOut || !place.playerId) continue;
    if (!byTable.has(place.table)) byTable.set(place.table, []);
    byTable.get(place.table).push(place);
  }
  return [...byTable]
    .sort(([first], [second]) => first - second)
    .map(([table, places]) => {
      places.sort((first, second) => (first.seat < second.seat ? -1 : 1));
      return { table, seats: places, playerIds: places.map(({ playerId }) => playerId) };
    });
});

const indexByPlayer = cacheByIdentity(
  (seats) => new Map(seats.map((place) => [place.playerId, place])),
);

const indexByTable = cacheByIdentity((items) => new Map(items.map((item) => [item.table, item])));

/** `[{ table, seats, playerIds }]`, in table and seat order. An empty chair has no entry. */
export const tablesOf = (round) => groupByTable(round.seats);

export const tableOf = (round, table) => indexByTable(tablesOf(round)).get(table);

export const cardOf = (round, table) => indexByTable(round.cards).get(table);

/** A player's `{ table, seat, sitOut }`, or undefined when they aren't in the round. */
export const placeOf = (round, playerId) => indexByPlayer(round.seats).get(playerId);

export const sitOutsOf = (round) =>
  round.seats.filter(({ sitOut }) => sitOut).map(({ playerId }) => playerId);

/** The numbers of the tables that haven't handed in all their scores. */
export const owedTables = (round) =>
  tablesOf(round)
    .map(({ table }) => table)
    .filter((table) => !cardOf(round, table) || cardOf(round, table).partial);

/** The first owed table after `table`, going round the room; undefined when it is the last. */
export function nextOwedTable(round, table = 0) {
  const owed = owedTables(round).filter((other) => other !== table);
  return owed.find((other) => other > table) ?? owed[0];
}
