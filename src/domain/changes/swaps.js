// Swapping a player with another, with a sit-out or with an empty chair.
// A `target` is a place in the round: `{ table, seat, sitOut }`, and `playerId` unless it is empty.
import { displayName, playerOf } from '../event/players.js';
import { roundOf } from '../event/rounds.js';
import { cardOf, placeOf, tableOf } from '../event/tables.js';
import { Refusal } from '../refusal.js';
import { enteredScores, hasHands } from '../scoring/card.js';
import { FEWEST_PLAYERS } from '../seating/layout.js';
import { formatPoints, listOf } from '../text.js';
import {
  firstUnseated,
  firstUnstarted,
  hasScoreIn,
  requireUnfinished,
  roundsFrom,
} from './lineup.js';
import { withPlacements } from './placements.js';
import { emptyChairsAt, followsRoutes, nextOnRoute, samePlace } from './places.js';
import { repairRounds, sitOutsDiffer } from './repair.js';

const SEATS_CHANGED = 'Those seats have just changed. Choose them again.';

function swapProblem(event, round, playerId, target) {
  const from = placeOf(round, playerId);
  const table = tableOf(round, target.table);
  const isThere = target.playerId
    ? samePlace(placeOf(round, target.playerId), target)
    : table && emptyChairsAt(table).some((empty) => samePlace(empty, target));
  if (!from || !isThere) return SEATS_CHANGED;
  if (round.state === 'closed') return `Round ${round.number} is closed. Reopen it to swap seats.`;
  if (from.sitOut && target.sitOut) return 'Both are sitting out. Choose someone at a table.';

  const leavesTable = !target.playerId && from.table && from.table !== target.table;
  if (leavesTable && tableOf(round, from.table).seats.length <= FEWEST_PLAYERS) {
    return `That would leave only two at table ${from.table}. Swap with a player instead.`;
  }
  const goingOut = (target.sitOut && playerId) || (from.sitOut && target.playerId);
  if (goingOut && hasScoreIn(event, round, goingOut)) {
    return `${displayName(event, goingOut)} has a score in this round, so can’t sit it out. Clear the score first.`;
  }
  return null;
}

const exchange = (event, round, playerId, target) =>
  withPlacements(event, round.number, [
    [playerId, target],
    ...(target.playerId ? [[target.playerId, placeOf(round, playerId)]] : []),
  ]);

/** In a fixed rotation a swap carries on, unless it would send a stationary player travelling. */
export const swapsRoutes = (event, number, playerIds) =>
  followsRoutes(event, roundOf(event, number)) &&
  number < event.rounds.length &&
  number + 1 >= firstUnstarted(event) &&
  !playerIds.some((id) => playerOf(event, id)?.stationary);

function exchangeRoutes(event, number, playerId, target) {
  let swapped = event;
  let place = target;
  for (const round of roundsFrom(event, number + 1).filter(({ seats }) => seats.length > 0)) {
    place = target.playerId ? placeOf(round, target.playerId) : nextOnRoute(event, place, round);
    if (place && !swapProblem(event, round, playerId, place)) {
      swapped = exchange(swapped, round, playerId, place);
    }
  }
  return swapped;
}

export function swapSeats(event, number, playerId, target, history) {
  requireUnfinished(event);
  if (playerId === target.playerId) return event;
  const round = roundOf(event, number);
  const problem = swapProblem(event, round, playerId, target);
  if (problem) throw new Refusal(problem);

  let swapped = exchange(event, round, playerId, target);
  if (swapsRoutes(event, number, [playerId, target.playerId])) {
    swapped = exchangeRoutes(swapped, number, playerId, target);
  }
  // Whoever has taken over a sit-out is let off a later one.
  const turnsChanged = event.rounds.some((each, index) =>
    sitOutsDiffer(each, swapped.rounds[index]),
  );
  const from = Math.max(number + 1, firstUnseated(event));
  return turnsChanged ? repairRounds(swapped, { from, rework: true, history }) : swapped;
}

function scoreNotes(event, round, places) {
  const tables = [...new Set(places.map(({ table }) => table))];
  const scored = tables.filter((table) => cardOf(round, table));
  if (scored.length === 0) return [];
  const kept = places
    .filter(({ playerId }) => playerId)
    .map(({ playerId }) => {
      const score = enteredScores(round, event.rules).get(playerId);
      const name = displayName(event, playerId);
      return score
        ? `${name} keeps ${formatPoints(score.points)} points.`
        : `${name} still has no score.`;
    });
  const byHand = tables.length > 1 ? scored.filter((table) => hasHands(cardOf(round, table))) : [];
  return [
    ...kept,
    ...byHand.map(
      (table) => `Table ${table}’s hands become totals, with the same points and mah-jonggs.`,
    ),
    'Nobody else’s score changes.',
  ];
}

/** What the director should hear before a swap, given its result. Usually nothing. */
export function swapWarnings(event, swapped, number, playerId, target) {
  const [before, after] = [roundOf(event, number), roundOf(swapped, number)];
  const places = [placeOf(before, playerId), target];
  const name = (id) => displayName(event, id);
  const together = (round, [one, other]) =>
    tableOf(round, placeOf(round, one)?.table)?.playerIds.includes(other);
  const uprooted = places.filter(
    ({ playerId: id, table }) =>
      table && playerOf(event, id)?.stationary && (placeOf(after, id).table ?? table) !== table,
  );
  return [
    ...scoreNotes(event, before, places),
    ...uprooted.map((place) => `${name(place.playerId)} is meant to stay at table ${place.table}.`),
    ...event.keepApart
      .filter((pair) => together(after, pair) && !together(before, pair))
      .map((pair) => `${listOf(pair.map(name))} are meant to be kept apart.`),
  ];
}
