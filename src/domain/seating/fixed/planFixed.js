// Fixed rotation: one opening round, from which the movement decides all the others.
import { roundOf } from '../../event/rounds.js';
import { SEATS, tablesOf } from '../../event/tables.js';
import { shuffled } from '../../random.js';
import { chairAt, seatsFrom, tableAt } from '../chairs.js';
import { exchange, pickFrom } from '../lists.js';
import { layRoutes, moveOn, withStationaryHome } from './routes.js';

const TRIES_TO_PART = 1500;
const SHARE_OF_BUDGET = 0.85;

/** The round before as chairs, if the room still has as many tables and people at them. */
function chairsBefore(event, { number, tableSizes, playerIds }) {
  const tables = number > 1 ? tablesOf(roundOf(event, number - 1)) : [];
  const places = tables.flatMap(({ seats }) => seats);
  if (tables.at(-1)?.table !== tableSizes.length || places.length !== playerIds.length) return null;
  const chairs = new Array(tableSizes.length * 4).fill(null);
  for (const { table, seat, playerId } of places) chairs[chairAt(table, seat)] = playerId;
  return chairs;
}

function draw({ tableSizes, playerIds }, random) {
  const hat = shuffled(playerIds, random);
  return tableSizes.flatMap((size) => SEATS.map((_, index) => (index < size ? hat.pop() : null)));
}

function pairsTogether(chairs, pairs) {
  if (pairs.length === 0) return [];
  const tables = new Map();
  chairs.forEach((playerId, chair) => tables.set(playerId, tableAt(chair)));
  return pairs.filter(([one, other]) => tables.has(one) && tables.get(one) === tables.get(other));
}

/** Every round that follows from `opening`, and each time that a keep-apart pair meets in them. */
function* playOut(opening, lineups, routes, keepApart) {
  const rounds = [];
  const clashes = [];
  for (const { playerIds } of lineups) {
    rounds.push(rounds.length === 0 ? opening : moveOn(rounds.at(-1), playerIds, routes));
    clashes.push(...pairsTogether(rounds.at(-1), keepApart));
    yield;
  }
  return { rounds, clashes };
}

/** The seats of each lineup's round. The lineups are consecutive, and all have the same tables. */
export function* planFixed(event, lineups, { homes, random, budget }) {
  const [first] = lineups;
  const routes = layRoutes(event, homes, first.tableSizes);
  const before = chairsBefore(event, first);
  const opening = before
    ? moveOn(withStationaryHome(before, routes), first.playerIds, routes)
    : withStationaryHome(draw(first, random), routes);
  let best = yield* playOut(opening, lineups, routes, event.keepApart);

  // Keep-apart pairs are parted by exchanging two people's routes.
  const movable = first.playerIds.filter((id) => !homes.has(id));
  for (let tries = 0; tries < TRIES_TO_PART && movable.length > 1; tries += 1) {
    if (best.clashes.length === 0 || budget.spent > SHARE_OF_BUDGET) break;
    const chairs = [...best.rounds[0]];
    // After a sit-out a player is on someone else's route, so at times the one to move is a third.
    const clashing = pickFrom(pickFrom(best.clashes, random), random);
    const triesThird = !movable.includes(clashing) || random() < tries / TRIES_TO_PART;
    const mover = triesThird ? pickFrom(movable, random) : clashing;
    exchange(chairs, chairs.indexOf(mover), chairs.indexOf(pickFrom(movable, random)));
    const tried = yield* playOut(chairs, lineups, routes, event.keepApart);
    // A draw may change freely, but nobody leaves a route that they are on unless it helps.
    const gain = best.clashes.length - tried.clashes.length;
    if (gain > 0 || (gain === 0 && !before)) best = tried;
  }
  return best.rounds.map(seatsFrom);
}
