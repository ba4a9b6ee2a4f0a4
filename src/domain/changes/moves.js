// Who has been moved, for the director, the wall board and the cards.
// A move is `{ round, playerId, from, to }`. A place is null for someone who isn't in the round.
import { cacheByIdentity } from '../cache.js';
import { byName, displayName, playerOf } from '../event/players.js';
import { roundOf } from '../event/rounds.js';
import { placeOf, seatName } from '../event/tables.js';
import { firstUnstarted, roundsFrom } from './lineup.js';
import { barePlace, chair, followsRoutes, nextOnRoute, samePlace, SITTING_OUT } from './places.js';
import { planStands } from './plan.js';

/** `expected` maps player ids to where they were meant to be. The moves come A to Z. */
function movesIn(event, round, expected) {
  const moves = [];
  expected.forEach((from, playerId) => {
    const to = placeOf(round, playerId);
    if (samePlace(from, to) || !playerOf(event, playerId)) return;
    moves.push({ round: round.number, playerId, from: barePlace(from), to: barePlace(to) });
  });
  return moves.sort((first, second) =>
    byName(playerOf(event, first.playerId), playerOf(event, second.playerId)),
  );
}

/** Everyone whose place differs between two versions of an event. */
export const movesBetween = (before, after) =>
  after.rounds.flatMap((round, index) => {
    const { seats } = before.rounds[index];
    if (seats === round.seats || seats.length === 0 || round.seats.length === 0) return [];
    const expected = new Map();
    for (const { playerId } of round.seats) expected.set(playerId, null);
    for (const place of seats) expected.set(place.playerId, place);
    return movesIn(after, round, expected);
  });

function placeOnSlip(code) {
  if (!code) return null;
  return code === 'out' ? SITTING_OUT : chair(parseInt(code, 10), code.at(-1));
}

/** Where people think they sit: what their slip says, or else what the plan said. */
function placesToldFor(event, round) {
  const told = new Map(round.repairs.map(({ playerId, from }) => [playerId, from]));
  if (!event.printedSlips) return told;
  const lastPrinted = event.players.findLastIndex(({ id }) => event.printedSlips[id]);
  event.players.forEach(({ id }, index) => {
    const slip = event.printedSlips[id];
    if (slip || index > lastPrinted) told.set(id, placeOnSlip(slip?.[round.number - 1]));
  });
  return told;
}

/** What to correct by pen, round by round, in the rounds that haven't started. */
export const penChanges = cacheByIdentity((event) => {
  if (!planStands(event) || event.state === 'finished') return [];
  return roundsFrom(event, firstUnstarted(event))
    .filter(({ seats }) => seats.length > 0)
    .flatMap((round) => movesIn(event, round, placesToldFor(event, round)));
});

/** Those in a round who aren't where their slip, the plan or the movement would put them. */
export function movedPlayers(event, roundNumber) {
  if (!planStands(event)) return [];
  const round = roundOf(event, roundNumber);
  const before = roundOf(event, roundNumber - 1);
  const expected = placesToldFor(event, round);
  if (before && followsRoutes(event, round)) {
    // Going back to a route needs telling just as leaving it does.
    for (const { playerId } of [...before.repairs, ...round.repairs]) {
      const last = placeOf(before, playerId);
      const onRoute = last?.table ? nextOnRoute(event, last, round) : null;
      if (!samePlace(onRoute, placeOf(round, playerId))) expected.set(playerId, onRoute);
    }
  }
  return movesIn(event, round, expected).filter(({ to }) => to);
}

/** "table 3, seat A", "table 3, East", "sitting out" or "not playing". */
export function describePlace(event, place) {
  if (!place) return 'not playing';
  if (place.sitOut) return 'sitting out';
  const seat = seatName(event, place.seat);
  return `table ${place.table}, ${seat === place.seat ? `seat ${seat}` : seat}`;
}

/** "Ruth Adler moves from table 3 to table 5, seat D." */
export function describeMove(event, { playerId, from, to }) {
  const name = displayName(event, playerId);
  if (!to) return `${name} isn’t playing.`;
  if (to.sitOut)
    return `${name} sits out${from ? ` instead of playing at table ${from.table}` : ''}.`;
  const place = describePlace(event, to);
  if (from?.table) return `${name} moves from table ${from.table} to ${place}.`;
  return `${name} plays at ${place}${from ? ', instead of sitting out' : ''}.`;
}
