// Preferences among plans of the same cost. Neither step can return a worse plan than it was given.
import { boardFrom, REPEAT_PRICE, swap, UNSEATED } from './board.js';
import { NO_HOME } from './room.js';
import { isBetter, planOn } from './score.js';
import { tabuSearch } from './tabu.js';

// Sharing is kept brief, because it runs even in rooms that are otherwise planned at once.
const SHARING = { effort: 150_000, shareOfBudget: 0.85 };
const SEASON = { patience: 1_500_000, shareOfBudget: 0.93 };
const EXCHANGE_PASSES = 6;
const LARGEST_ROOM_TO_EXCHANGE = 64;

/** Evens out how often each player is at a three-handed table. */
export function* shareShortTables(room, plan, goal, { random, budget }) {
  const isDone = (best, effort) =>
    best.unevenness <= goal.unevenness ||
    effort > SHARING.effort ||
    budget.spent > SHARING.shareOfBudget;
  if (isDone(plan)) return plan;
  const found = yield* tabuSearch(yield* boardFrom(room, plan.chairs), {
    isDone,
    random,
    patience: SHARING.effort,
    shortPrice: REPEAT_PRICE,
    fewestShortTurns: goal.fewestShortTurns,
  });
  return found.plan;
}

/** The swaps that give two players each other's day, or none if they'd see more familiar faces. */
function swapsToExchange({ chairs, chairOf, familiar, room: { stride } }, one, other) {
  const swaps = [];
  let change = 0;
  for (let row = 0; row < chairOf.length; row += stride) {
    const chair = chairOf[row + one];
    const otherChair = chairOf[row + other];
    if (chair === UNSEATED || otherChair === UNSEATED || chair >> 2 === otherChair >> 2) continue;
    swaps.push([chair, otherChair]);
    for (let side = 1; side < 4; side += 1) {
      const mate = chairs[chair ^ side] * stride;
      const otherMate = chairs[otherChair ^ side] * stride;
      change += familiar[mate + other] - familiar[mate + one];
      change += familiar[otherMate + one] - familiar[otherMate + other];
    }
  }
  return change > 0 ? [] : swaps;
}

/** In a tight plan any single swap makes a repeat, but two people can still exchange whole days. */
function* exchangeDays(board, isDone) {
  const movable = [...board.room.homeOf.keys()].filter(
    (each) => board.room.homeOf[each] === NO_HOME,
  );
  const makeAll = (swaps) => swaps.forEach(([chair, otherChair]) => swap(board, chair, otherChair));
  let plan = planOn(board);
  for (let pass = 0; pass < EXCHANGE_PASSES; pass += 1) {
    for (const [index, one] of movable.entries()) {
      for (const other of movable.slice(0, index)) {
        if (isDone(plan)) return;
        const swaps = swapsToExchange(board, one, other);
        if (swaps.length === 0) continue;
        makeAll(swaps);
        const exchanged = planOn(board);
        if (isBetter(plan, exchanged)) makeAll(swaps);
        else plan = exchanged;
        yield;
      }
      yield;
    }
  }
}

/** Prefers opponents who haven't met this season, and then those who have met least. */
export function* meetNewFaces(room, plan, familiar, { random, budget }) {
  const isDone = (best) => best.familiarity === 0 || budget.spent > SEASON.shareOfBudget;
  const board = yield* boardFrom(room, plan.chairs, familiar);
  if (room.size <= LARGEST_ROOM_TO_EXCHANGE) yield* exchangeDays(board, isDone);
  const found = yield* tabuSearch(board, {
    isDone,
    random,
    patience: SEASON.patience,
    shortPrice: REPEAT_PRICE,
  });
  return found.plan;
}
