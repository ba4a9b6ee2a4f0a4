// Seating a round tells the room where to sit. Unseating takes that back.
import { beginPlay, currentRound, roundOf, withRound } from '../event/rounds.js';
import { Refusal } from '../refusal.js';
import { firstUnseated, requireUnfinished } from './lineup.js';
import { completePlan, dropPlan, planStands } from './plan.js';
import { repairRounds } from './repair.js';

/** `options` are those of `planRounds`. A round that is seated already stays as it is. */
export async function seatRound(event, number, options) {
  requireUnfinished(event);
  if (number < firstUnseated(event)) return event;
  if (!roundOf(event, number)) throw new Refusal('Every round has been seated.');
  if (number > firstUnseated(event)) throw new Refusal(`Seat round ${firstUnseated(event)} first.`);
  const planned = await completePlan(event, options);
  return withRound({ ...planned, state: 'running' }, number, { state: 'seated' });
}

export const canUnseat = (event, round) =>
  event.state !== 'finished' &&
  round === currentRound(event) &&
  round.cards.length + round.adjustments.length === 0;

// Whoever came or went while the round was seated now does so before it.
function rewind(player, { number, substitutes }) {
  if (substitutes.some(({ substituteId }) => substituteId === player.id)) return player;
  if (player.leftRound === number + 1) return { ...player, leftRound: number };
  const waiting = player.status === 'active' && player.joinedRound > number;
  return waiting ? { ...player, joinedRound: number } : player;
}

export function unseatRound(event, number) {
  const round = roundOf(event, number);
  if (!canUnseat(event, round)) {
    throw new Refusal('Only the latest round can be unseated, and only while it has no scores.');
  }
  const players = event.players.map((player) => rewind(player, round));
  // The previous round was treated as played while this one was seated, so its seats stay locked.
  const locked = number > 1 ? beginPlay(event, number - 1) : event;
  const unseated = withRound(
    { ...locked, players, state: number > 1 ? 'running' : 'draft' },
    number,
    {
      state: 'pending',
      clockStartedAt: null,
      clockPausedRemainingSec: null,
      clockWarning: null,
    },
  );
  const repaired = repairRounds(unseated, { from: number });
  const patched = repaired.rounds.some(({ repairs }) => repairs.length > 0);
  return patched && !planStands(repaired) ? dropPlan(repaired) : repaired;
}
