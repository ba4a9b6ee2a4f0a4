// Who belongs in which round, and which rounds a change can still reach.
import { playerOf } from '../event/players.js';
import { currentRound } from '../event/rounds.js';
import { placeOf } from '../event/tables.js';
import { Refusal } from '../refusal.js';
import { enteredScores } from '../scoring/card.js';

/** One past the last round when all are seated. */
export const firstUnseated = (event) => (currentRound(event)?.number ?? 0) + 1;

/** A round with a later one seated has been played, even if its cards haven't been typed yet. */
export const firstUnstarted = (event) =>
  firstUnseated(event) - (currentRound(event)?.state === 'seated' ? 1 : 0);

export const roundsFrom = (event, number) => event.rounds.slice(number - 1);

/** Those who should have a place in a round that hasn't started. */
export function playersDueIn(event, round) {
  const replaced = new Set(round.substitutes.map(({ playerId }) => playerId));
  const standingIn = new Set(round.substitutes.map(({ substituteId }) => substituteId));
  const isDue = ({ id, status, joinedRound, leftRound }) =>
    standingIn.has(id) ||
    (status === 'active' && joinedRound <= round.number) ||
    (status === 'withdrawn' &&
      round.number < leftRound &&
      (joinedRound <= round.number || placeOf(round, id)));
  return event.players.filter((player) => isDue(player) && !replaced.has(player.id));
}

export const hasScoreIn = (event, round, playerId) =>
  enteredScores(round, event.rules).has(playerId);

export const hasAnyScore = (event, playerId) =>
  event.rounds.some(
    (round) =>
      hasScoreIn(event, round, playerId) ||
      round.adjustments.some((adjustment) => adjustment.playerId === playerId),
  );

export function requirePlayer(event, playerId) {
  const player = playerOf(event, playerId);
  if (!player) throw new Refusal('That player is no longer on the roster.');
  return player;
}

export function requireUnfinished(event) {
  if (event.state === 'finished') throw new Refusal('This event is finished. Reopen it first.');
}

export function withPlayers(event, playerIds, fields) {
  const chosen = new Set(playerIds);
  return {
    ...event,
    players: event.players.map((each) => (chosen.has(each.id) ? { ...each, ...fields } : each)),
  };
}

export const withPlayer = (event, playerId, fields) =>
  withPlayers(event, [requirePlayer(event, playerId).id], fields);
