// What no plan can beat. A plan's cost is the sum, over pairs who meet, of (times met − 1)².
import { sumOf } from './lists.js';

export const pairsAmong = (count) => (count * (count - 1)) / 2;

export const repeatCost = (timesMet) => (timesMet > 1 ? (timesMet - 1) ** 2 : 0);

export const meetingsIn = (rounds) =>
  sumOf(rounds, ({ tableSizes }) => sumOf(tableSizes, pairsAmong));

/** The total of `costOf(size)` over `boxes` that share `items` as evenly as they can. */
function evenly(items, boxes, costOf) {
  if (boxes === 0) return 0;
  const each = Math.floor(items / boxes);
  const fuller = items % boxes;
  return fuller * costOf(each + 1) + (boxes - fuller) * costOf(each);
}

/** Under four tables there are fewer ways to go from table to table than players to go them. */
function pairsSharedBy(first, second) {
  const ways = first.tableSizes.length * second.tableSizes.length;
  if (ways >= first.playing.length) return 0;
  const inSecond = new Set(second.playing);
  return evenly(first.playing.filter((player) => inSecond.has(player)).length, ways, pairsAmong);
}

/** The least cost of any seating of these rounds, each given as `{ playing, tableSizes }`. */
export function leastCost(rounds) {
  const meetings = meetingsIn(rounds);
  const pairs = pairsAmong(new Set(rounds.flatMap(({ playing }) => playing)).size);
  const shared = sumOf(rounds, (round, index) =>
    sumOf(rounds.slice(0, index), (earlier) => pairsSharedBy(earlier, round)),
  );
  if (shared === 0) return evenly(meetings, pairs, repeatCost);

  // Cost = 2 × (pairs that two rounds share, over every two rounds) − meetings + pairs who meet.
  let least = Infinity;
  for (let pairsWhoMeet = 1; pairsWhoMeet <= Math.min(pairs, meetings); pairsWhoMeet += 1) {
    const leastShared = Math.max(shared, evenly(meetings, pairsWhoMeet, pairsAmong));
    least = Math.min(least, 2 * leastShared - meetings + pairsWhoMeet);
  }
  return least;
}

/**
 * Hands out `turns` one at a time to whoever has had fewest. `tally[k]` is how many have had k,
 * before and after: `topUp([2, 1], 3)` is `[0, 2, 1]`.
 */
export function topUp(tally, turns) {
  const after = [...tally];
  for (let level = 0, left = turns; left > 0 && level < after.length; level += 1) {
    const raised = Math.min(left, after[level]);
    if (raised === 0) continue;
    after[level] -= raised;
    after[level + 1] = (after[level + 1] ?? 0) + raised;
    left -= raised;
  }
  return after;
}
