// What it costs to put a player with others in one round, given the rest of the day.
import { placeOf, tableOf } from '../event/tables.js';

/** Each outweighs any likely number of those after it. */
export const WEIGHTS = {
  awayFromHome: 1e9,
  keptApart: 1e7,
  moved: 1e5,
  movedOnceSeated: 1e3,
  repeat: 10,
  movedAgain: 2,
  notSeatD: 1,
};

/** Gives `clash(playerId, otherIds)`. Only the players asked about have their day looked up. */
export function clashesIn(event, number) {
  const otherRounds = event.rounds.filter((round) => round.number !== number);
  const known = new Map();

  function costsFor(playerId) {
    const costs = new Map();
    for (const round of otherRounds) {
      for (const id of tableOf(round, placeOf(round, playerId)?.table)?.playerIds ?? []) {
        // One more meeting adds 1, then 3, then 5 to (times met − 1)².
        costs.set(id, (costs.get(id) ?? -WEIGHTS.repeat) + 2 * WEIGHTS.repeat);
      }
    }
    for (const pair of event.keepApart) {
      if (pair.includes(playerId)) pair.forEach((id) => costs.set(id, WEIGHTS.keptApart));
    }
    costs.delete(playerId);
    return costs;
  }

  return (playerId, otherIds) => {
    if (!known.has(playerId)) known.set(playerId, costsFor(playerId));
    const costs = known.get(playerId);
    return otherIds.reduce((sum, id) => sum + (costs.get(id) ?? 0), 0);
  };
}

/** The first item of least cost. The search stops early at a cost of `goodEnough`. */
export function cheapest(items, costOf, goodEnough = -Infinity) {
  let best;
  let least = Infinity;
  for (const item of items) {
    const cost = costOf(item);
    if (cost < least) [best, least] = [item, cost];
    if (least <= goodEnough) break;
  }
  return best;
}
