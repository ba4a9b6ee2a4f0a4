// Looks for the plan with fewest repeats: tabu search from each start in turn, lap after lap.
// Effort is counted in swaps weighed, not in time, so that a seed gives the same plan anywhere.
import { fillBoard } from './fill.js';
import { isBetter } from './score.js';
import { startsFor } from './starts.js';
import { tabuSearch } from './tabu.js';

const SHARE_OF_BUDGET = 0.8;
const MOST_EFFORT = 30_000_000;
const EFFORT_TO_START = 40_000;
const LEAST_PATIENCE = 10_000;
const MOST_PATIENCE = 640_000;
const TRIES_FOR_NEW_TABLES = 12;

/** A small room has few plans, and its best turns up early. */
const effortFor = ({ size, rounds }) => Math.min(MOST_EFFORT, 600 * size ** 3 * rounds.length);

/** A start that has fallen well behind gets only every eighth lap. */
const sitsLapOut = (entrant, lap, best) =>
  lap > 2 && lap % 8 !== 0 && entrant.cost > best.cost * 1.1 + 3;

export function* fewestRepeats(room, goal, { random, budget }) {
  const meetsGoal = (plan) => plan.clashes === 0 && plan.cost <= goal.cost;
  const isDone = (plan) =>
    (meetsGoal(plan) && plan.repeatedTables === 0) || budget.spent > SHARE_OF_BUDGET;
  const entrants = new Set(
    startsFor(room).map((start) => ({ start, patience: LEAST_PATIENCE, cost: Infinity })),
  );
  let effortLeft = effortFor(room);
  let triesLeft = TRIES_FOR_NEW_TABLES;
  let best = null;
  for (let lap = 1; ; lap += 1) {
    for (const entrant of entrants) {
      if (sitsLapOut(entrant, lap, best)) continue;
      const suggested = yield* entrant.start({ random, budget, persistence: Math.min(lap, 4) });
      if (!suggested) {
        entrants.delete(entrant);
        continue;
      }
      const { patience } = entrant;
      const board = yield* fillBoard(room, suggested, random);
      // Sharing three-handed tables breaks ties on odd laps only, as it can hide the lowest cost.
      const { plan, effort, outOfSwaps } = yield* tabuSearch(board, {
        isDone,
        patience,
        random,
        shortPrice: lap % 2,
      });

      // Search for longer where searching pays, and start afresh sooner where it doesn't.
      const gainedLate = effort > 1.1 * patience;
      entrant.patience = gainedLate
        ? Math.min(2 * patience, MOST_PATIENCE)
        : Math.max(patience / 2, LEAST_PATIENCE);
      entrant.cost = Math.min(entrant.cost, plan.cost);
      if (!best || isBetter(plan, best)) best = plan;
      effortLeft -= EFFORT_TO_START + effort;
      if (meetsGoal(best)) triesLeft -= 1;
      if (isDone(best) || outOfSwaps || effortLeft <= 0 || triesLeft === 0) return best;
    }
  }
}
