// Comings and goings: check-in, late arrival, withdrawal and re-entry.
// `history`, where it is taken, is the season's earlier sessions, for the order of sit-outs.
import { activePlayers } from '../event/players.js';
import { currentRound, isOpen, roundOf } from '../event/rounds.js';
import { cardOf, placeOf, tableOf, tablesOf } from '../event/tables.js';
import { cheapest, clashesIn, WEIGHTS } from './clashes.js';
import {
  firstUnseated,
  firstUnstarted,
  requirePlayer,
  requireUnfinished,
  withPlayer,
  withPlayers,
} from './lineup.js';
import { withPlacements } from './placements.js';
import { emptyChairsAt, plannedPlaces, samePlace } from './places.js';
import { followRoster } from './plan.js';
import { repairRounds } from './repair.js';

/** A late player who checks in turns active from the next unseated round. */
export function checkIn(event, playerId, history) {
  const { status, checkedIn } = requirePlayer(event, playerId);
  if (status !== 'late' || event.state === 'finished') {
    return checkedIn ? event : withPlayer(event, playerId, { checkedIn: true });
  }
  const arrived = { status: 'active', checkedIn: true, joinedRound: firstUnseated(event) };
  return followRoster(withPlayer(event, playerId, arrived), { history });
}

export const undoCheckIn = (event, playerId) => withPlayer(event, playerId, { checkedIn: false });

export const notCheckedIn = (event) =>
  activePlayers(event).flatMap(({ id, checkedIn }) => (checkedIn ? [] : [id]));

export const checkInEveryone = (event) =>
  withPlayers(event, notCheckedIn(event), { checkedIn: true });

// Someone who leaves no longer stands in for anyone, so that player has their seat back.
function leave(event, playerIds, fields, history) {
  requireUnfinished(event);
  const stays = ({ substituteId }) => !playerIds.includes(substituteId);
  const rounds = event.rounds.map((round) =>
    round.number < firstUnstarted(event) || round.substitutes.every(stays)
      ? round
      : { ...round, substitutes: round.substitutes.filter(stays) },
  );
  return followRoster(withPlayers({ ...event, rounds }, playerIds, fields), { history });
}

export const markLate = (event, playerIds, history) =>
  leave(event, playerIds, { status: 'late', checkedIn: false, leftRound: null }, history);

export function withdraw(event, playerId, history) {
  const leftRound = Math.min(
    requirePlayer(event, playerId).leftRound ?? Infinity,
    firstUnstarted(event),
  );
  return leave(event, [playerId], { status: 'withdrawn', leftRound }, history);
}

/** Back from the next unseated round or, having missed nothing yet, as if they had never left. */
export function reEnter(event, playerId, history) {
  requireUnfinished(event);
  const { status, joinedRound, leftRound } = requirePlayer(event, playerId);
  if (status !== 'withdrawn') return event;
  const missedNothing = leftRound >= firstUnstarted(event);
  const back = {
    status: 'active',
    leftRound: null,
    joinedRound: Math.min(missedNothing ? joinedRound : Infinity, firstUnseated(event)),
  };
  return followRoster(withPlayer(event, playerId, back), { history });
}

/** Their own planned chair if it is free, or else the one with fewest people they also meet. */
function bestEmptyChair(event, round, playerId) {
  const own = plannedPlaces(round).get(playerId);
  const clash = clashesIn(event, round.number);
  const chairs = tablesOf(round)
    .filter(({ table }) => !cardOf(round, table))
    .flatMap(emptyChairsAt);
  return cheapest(
    chairs,
    (place) =>
      clash(playerId, tableOf(round, place.table).playerIds) +
      (samePlace(place, own) ? 0 : WEIGHTS.moved),
  );
}

/**
 * Seats an arrival in the round that is open: in an empty chair at an unscored table or, before
 * play starts, by making room. Where neither gives them a table, the event is returned as it is.
 */
export function seatNow(event, playerId, history) {
  const round = currentRound(event);
  const { status, joinedRound } = requirePlayer(event, playerId);
  const waiting = round && status === 'active' && joinedRound > round.number;
  if (!waiting || !isOpen(round) || placeOf(round, playerId)) return event;
  if (round.substitutes.some((each) => each.playerId === playerId)) return event;

  const joined = withPlayer(event, playerId, { joinedRound: round.number });
  const place = bestEmptyChair(event, round, playerId);
  const seated = place ? withPlacements(joined, round.number, [[playerId, place]]) : joined;
  const repaired = repairRounds(seated, { history });
  return placeOf(roundOf(repaired, round.number), playerId)?.table ? repaired : event;
}
