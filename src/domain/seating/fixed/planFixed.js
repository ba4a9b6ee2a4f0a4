// Fixed rotation: one opening round, from which the movement decides all the others.
import { roundOf } from '../../event/rounds.js';
import { SEATS, tablesOf } from '../../event/tables.js';
import { shuffled } from '../../random.js';
import { chairAt, seatsFrom, tableAt } from '../chairs.js';
import { exchange, forEachPair, pickFrom } from '../lists.js';
import { applySeatConstraints, layRoutes, moveOn, withStationaryHome } from './routes.js';

const TRIES_TO_KEEP_APART = 1500;
const REDRAW_SEAT_BUDGET = 60_000;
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

/** Every round that follows from `opening`, and each meeting of one of `pairs` in them. */
function* simulateRounds(opening, pairs, { lineups, routes }) {
  const rounds = [];
  const meetings = [];
  for (const { playerIds } of lineups) {
    rounds.push(rounds.length === 0 ? opening : moveOn(rounds.at(-1), playerIds, routes));
    meetings.push(...pairsTogether(rounds.at(-1), pairs));
    yield;
  }
  return { rounds, meetings };
}

/** The rounds that follow from `opening`, once routes are exchanged so that `pairs` meet least. */
function* minimizeMeetings(pairs, opening, context, maxAttempts) {
  const { movable, onRoutes, random, budget } = context;
  let best = yield* simulateRounds(opening, pairs, context);
  for (let attempt = 0; attempt < maxAttempts && movable.length > 1; attempt += 1) {
    if (best.meetings.length === 0 || budget.spent > SHARE_OF_BUDGET) break;
    const chairs = [...best.rounds[0]];
    // After a sit-out a player is on someone else's route, so at times the one to move is a third.
    const oneOfPair = pickFrom(pickFrom(best.meetings, random), random);
    const movesThird = !movable.includes(oneOfPair) || random() < attempt / maxAttempts;
    const mover = movesThird ? pickFrom(movable, random) : oneOfPair;
    exchange(chairs, chairs.indexOf(mover), chairs.indexOf(pickFrom(movable, random)));
    const candidate = yield* simulateRounds(chairs, pairs, context);
    // A draw may change freely, but nobody leaves a route that they are on unless it helps.
    const gain = best.meetings.length - candidate.meetings.length;
    if (gain > 0 || (gain === 0 && !onRoutes)) best = candidate;
  }
  return best.rounds;
}

/** A draw. One made during the day avoids, as far as it quickly can, pairs who have already met. */
function* drawOpening(event, context) {
  const [first] = context.lineups;
  const drawn = applySeatConstraints(draw(first, context.random), context.routes);
  const previousPairs = [];
  for (const round of event.rounds.slice(0, first.number - 1)) {
    for (const { playerIds } of tablesOf(round))
      forEachPair(playerIds, (...pair) => previousPairs.push(pair));
    yield;
  }
  if (previousPairs.length === 0) return drawn;
  const maxAttempts = REDRAW_SEAT_BUDGET / (drawn.length * event.rounds.length);
  return (yield* minimizeMeetings(previousPairs, drawn, context, maxAttempts))[0];
}

/** The seats of each lineup's round. The lineups are consecutive, and all have the same tables. */
export function* planFixed(event, lineups, { homes, random, budget }) {
  const [first] = lineups;
  const routes = layRoutes(event, homes, first.tableSizes);
  const before = chairsBefore(event, first);
  const movable = first.playerIds.filter((id) => !homes.has(id));
  const context = { lineups, routes, movable, onRoutes: before !== null, random, budget };
  const opening = before
    ? moveOn(withStationaryHome(before, routes), first.playerIds, routes)
    : yield* drawOpening(event, context);
  const seatings = [];
  for (const chairs of yield* minimizeMeetings(
    event.keepApart,
    opening,
    context,
    TRIES_TO_KEEP_APART,
  )) {
    seatings.push(seatsFrom(chairs));
    yield;
  }
  return seatings;
}
