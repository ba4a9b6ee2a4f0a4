// When the plan is made, when it is dropped, and when it stands and is repaired.
import { currentRound } from '../event/rounds.js';
import { requireEnoughPlayers } from '../seating/layout.js';
import { planRounds } from '../seating/plan.js';
import { firstUnseated, playersDueIn, roundsFrom } from './lineup.js';
import { repairRounds } from './repair.js';

const hasSeats = ({ seats }) => seats.length > 0;

export const pendingRounds = (event) => roundsFrom(event, firstUnseated(event));

export const isPlanned = (event) => pendingRounds(event).every(hasSeats);

/** Once people have been told where to sit, by a seated round or a printed slip, the plan stands. */
export const planStands = (event) => Boolean(event.printedSlips || currentRound(event));

export const dropPlan = (event) => ({
  ...event,
  rounds: event.rounds.map((round) =>
    round.state === 'pending' && (hasSeats(round) || round.repairs.length > 0)
      ? { ...round, seats: [], repairs: [] }
      : round,
  ),
});

/** What follows any change to who is playing. `options` are those of `repairRounds`. */
export const followRoster = (event, options) =>
  planStands(event) ? repairRounds(event, options) : dropPlan(event);

/** Gives seats to the pending rounds that have none, around those that have. */
async function planEmptyRounds(event, options) {
  const kept = (round) => round.state !== 'pending' || hasSeats(round);
  const locked = event.rounds.map((round) =>
    round.state === 'pending' && hasSeats(round) ? { ...round, state: 'seated' } : round,
  );
  const { rounds } = await planRounds({ ...event, rounds: locked }, options);
  const planned = {
    ...event,
    rounds: event.rounds.map((round, index) =>
      kept(round) ? round : { ...round, seats: rounds[index].seats, repairs: [] },
    ),
  };

  return repairRounds(planned, { from: firstUnseated(event), history: options?.history });
}

/** Plans every pending round afresh. `options` are those of `planRounds`. */
export const replan = (event, options) => planEmptyRounds(dropPlan(event), options);

/** The event with legal seats in every pending round. A plan that stands is only added to. */
export async function completePlan(event, options) {
  for (const round of pendingRounds(event)) {
    requireEnoughPlayers(playersDueIn(event, round).length);
  }
  if (isPlanned(event)) {
    return repairRounds(event, { from: firstUnseated(event), history: options?.history });
  }
  return planStands(event) ? planEmptyRounds(event, options) : replan(event, options);
}
