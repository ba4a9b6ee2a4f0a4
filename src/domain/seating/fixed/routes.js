// Carries a fixed rotation from one round's chairs to the next's.
import { SEATS } from '../../event/tables.js';
import { chairAt, seatAt, tableAt } from '../chairs.js';
import { exchange, upTo } from '../lists.js';
import { nextTable } from '../movement.js';
import { lastPlaceOf } from '../stationary.js';

/** A map from stationary player to chair: a seat that stays, else their own, else the first free. */
function keptChairs(event, homes, tableSizes) {
  const staying = SEATS.filter((seat) => event.movement[seat] % tableSizes.length === 0);
  const taken = new Set();
  const kept = new Map();
  for (const [playerId, table] of homes) {
    const last = lastPlaceOf(event, playerId);
    const own = last?.table === table ? [last.seat] : [];
    const usable = [...own, ...SEATS.slice(0, tableSizes[table - 1])];
    const chair = [...usable.filter((seat) => staying.includes(seat)), ...usable]
      .map((seat) => chairAt(table, seat))
      .find((each) => !taken.has(each));
    taken.add(chair);
    kept.set(playerId, chair);
  }
  return kept;
}

/** `kept` maps stationary players to their chairs, and `leadsTo[chair]` is the next round's chair. */
export function layRoutes(event, homes, tableSizes) {
  const kept = keptChairs(event, homes, tableSizes);
  const passedOver = Object.fromEntries(SEATS.map((seat) => [seat, []]));
  for (const chair of kept.values()) passedOver[seatAt(chair)].push(tableAt(chair));
  const leadsTo = upTo(tableSizes.length * 4).map((chair) => {
    const seat = seatAt(chair);
    const table = nextTable(
      tableAt(chair),
      event.movement[seat],
      tableSizes.length,
      passedOver[seat],
    );
    return chairAt(table, seat);
  });
  return { kept, leadsTo };
}

/** Each stationary player who is seated changes places with whoever has their chair. */
export function withStationaryHome(chairs, { kept }) {
  const settled = [...chairs];
  for (const [playerId, home] of kept) {
    const chair = settled[home] === playerId ? home : settled.indexOf(playerId);
    if (chair >= 0) exchange(settled, chair, home);
  }
  return settled;
}

/** Empty chairs of different letters, left by a swap or a withdrawal, can reach the same table. */
function fillTablesOfTwo(chairs, { kept }) {
  const empty = upTo(chairs.length).filter((chair) => chairs[chair] === null);
  const emptyAt = (table) => empty.filter((chair) => tableAt(chair) === table).length;
  empty.forEach((chair, index) => {
    if (emptyAt(tableAt(chair)) < 2) return;
    const spare = chairs.findLastIndex((id, each) => emptyAt(tableAt(each)) === 0 && !kept.has(id));
    exchange(chairs, chair, spare);
    empty[index] = spare;
  });
}

/** Moves stationary players to their chairs, then refills any table left with two players. */
export function applySeatConstraints(chairs, routes) {
  const constrained = withStationaryHome(chairs, routes);
  const hasMultipleEmptyChairs = chairs.indexOf(null) !== chairs.lastIndexOf(null);
  if (hasMultipleEmptyChairs) fillTablesOfTwo(constrained, routes);
  return constrained;
}

/** Everyone moves; then whoever is back takes the chair of someone who is going out. */
export function moveOn(chairs, playerIds, routes) {
  const unseated = new Set(playerIds);
  const moved = chairs.map(() => null);
  const vacated = [];
  chairs.forEach((playerId, chair) => {
    if (unseated.delete(playerId)) moved[routes.leadsTo[chair]] = playerId;
    else if (playerId !== null) vacated.push(routes.leadsTo[chair]);
  });
  for (const playerId of unseated) moved[vacated.shift()] = playerId;
  return applySeatConstraints(moved, routes);
}
