// A substitute takes over a player's seats and scores under their own name. Nobody else moves.
import { displayName, playersAToZ } from '../event/players.js';
import { currentRound, roundOf, withRound } from '../event/rounds.js';
import { placeOf } from '../event/tables.js';
import { Refusal } from '../refusal.js';
import { hasScoreIn, requirePlayer, requireUnfinished, roundsFrom, withPlayer } from './lineup.js';
import { handOver } from './placements.js';
import { repairRounds } from './repair.js';

const roundsLeft = (event) =>
  roundsFrom(event, currentRound(event)?.number ?? 1).filter(({ state }) => state !== 'closed');

/** The rounds in which someone could still play in this player's seat. */
export const roundsToCover = (event, playerId) =>
  roundsLeft(event).filter(
    (round) => placeOf(round, playerId)?.table && !hasScoreIn(event, round, playerId),
  );

const isInvolved = (round, id) =>
  placeOf(round, id) || round.substitutes.some((each) => Object.values(each).includes(id));

/** Those on the roster who have no part of their own in round `number` or any after it. */
export const freeToSubstitute = (event, number) =>
  playersAToZ(event).filter(
    ({ id }) => !roundsFrom(event, number).some((round) => isInvolved(round, id)),
  );

// The substitute is out again afterwards, so no other round plans for them.
function coverRound(event, { playerId, substituteId, number }) {
  const substitutes = [...roundOf(event, number).substitutes, { playerId, substituteId }];
  const covered = withRound(handOver(event, number, playerId, substituteId), number, {
    substitutes,
  });
  return withPlayer(covered, substituteId, { status: 'withdrawn', leftRound: number + 1 });
}

function coverRest(event, { playerId, substituteId, number }) {
  let covered = withPlayer(event, playerId, { status: 'withdrawn', leftRound: number });
  covered = withPlayer(covered, substituteId, { status: 'active', leftRound: null });
  const heirOf = (id) => (id === playerId ? substituteId : id);
  for (const round of roundsFrom(event, number)) {
    const substitutes = round.substitutes.map((each) => ({
      playerId: heirOf(each.playerId),
      substituteId: heirOf(each.substituteId),
    }));
    covered = handOver(covered, round.number, playerId, substituteId);
    covered = withRound(covered, round.number, { substitutes });
  }
  return covered;
}

/** `cover` is `{ playerId, substituteId, number, forTheRest }`. */
export function substitute(event, cover) {
  requireUnfinished(event);
  const { playerId, substituteId, number, forTheRest } = cover;
  const { status } = requirePlayer(event, playerId);
  const name = displayName(event, playerId);
  if (!roundsToCover(event, playerId).includes(roundOf(event, number))) {
    throw new Refusal(`${name} has no unscored seat in round ${number}.`);
  }
  if (forTheRest && status !== 'active') throw new Refusal(`${name} has no later seats.`);
  if (!freeToSubstitute(event, number).includes(requirePlayer(event, substituteId))) {
    throw new Refusal(`${displayName(event, substituteId)} is playing already.`);
  }
  const arrived = withPlayer(event, substituteId, { checkedIn: true, joinedRound: number });
  return repairRounds((forTheRest ? coverRest : coverRound)(arrived, cover));
}

/** `[{ number, substituteId }]` for the single rounds that this player can still take back. */
export const coveredRounds = (event, playerId) =>
  roundsLeft(event).flatMap((round) =>
    round.substitutes
      .filter((each) => each.playerId === playerId && placeOf(round, each.substituteId))
      .filter(({ substituteId }) => !hasScoreIn(event, round, substituteId))
      .map(({ substituteId }) => ({ number: round.number, substituteId })),
  );

export function cancelSubstitute(event, playerId, number) {
  requireUnfinished(event);
  const cover = coveredRounds(event, playerId).find((each) => each.number === number);
  if (!cover) throw new Refusal(`Round ${number} has no substitute to cancel.`);
  const substitutes = roundOf(event, number).substitutes.filter(
    (each) => each.playerId !== playerId,
  );
  const back = handOver(event, number, cover.substituteId, playerId);
  const { leftRound } = requirePlayer(event, cover.substituteId);
  const released = withPlayer(back, cover.substituteId, {
    leftRound: leftRound === number + 1 ? number : leftRound,
  });
  return repairRounds(withRound(released, number, { substitutes }));
}

/** Whether someone's last part in the event was standing in for one round. */
export const isStandIn = (event, { id, status, leftRound }) =>
  status === 'withdrawn' &&
  Boolean(roundOf(event, leftRound - 1)?.substitutes.some((each) => each.substituteId === id));
