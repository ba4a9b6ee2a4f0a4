// Finds tables that are already settled inside a design, so that the day can go on along it.
import { shuffled } from '../../random.js';
import { forEachPair, upTo } from '../lists.js';
import { NEVER } from './design.js';

const MOST_TRIES = 3_000_000;
const SHARE_OF_BUDGET = 0.7;
const TRIES_BETWEEN_PAUSES = 500;

/** Players with their links to those before them, the most tightly bound first, to fail early. */
function placingOrder(rounds) {
  const waiting = new Map();
  const link = (player, mate, round) => {
    if (!waiting.has(player)) waiting.set(player, { player, mates: [], links: [], bound: 0 });
    waiting.get(player).mates.push({ mate, round });
  };
  rounds.forEach((groups, round) => {
    for (const group of groups) {
      forEachPair(group, (one, other) => {
        link(one, other, round);
        link(other, one, round);
      });
    }
  });
  const order = [];
  const seenRounds = new Set();
  while (waiting.size > 0) {
    const next = [...waiting.values()].reduce((best, each) =>
      each.bound > best.bound ? each : best,
    );
    waiting.delete(next.player);
    next.guide = next.links.find(({ round }) => seenRounds.has(round));
    for (const each of next.links) {
      each.opensRound = !seenRounds.has(each.round);
      each.earlierRounds = each.opensRound ? [...seenRounds] : null;
      seenRounds.add(each.round);
    }
    order.push(next);
    for (const { mate, round } of next.mates) {
      const later = waiting.get(mate);
      if (!later) continue;
      later.bound += later.links.some((each) => each.round === round) ? 1 : 4;
      later.links.push({ mate: next.player, round });
    }
  }
  return order;
}

/**
 * Backtracks to a role for each player such that each of `rounds` lies within a round of the design.
 * Returns `{ roleOf, designRoundOf }`, both sparse arrays, or null if none turned up in time.
 */
export function* recognize(design, rounds, { random, budget }) {
  const order = placingOrder(rounds);
  const anyRole = shuffled(upTo(design.size), random);
  const taken = new Uint8Array(design.size);
  const nextChoice = new Uint8Array(order.length + 1);
  const roleOf = [];
  const designRoundOf = [];

  function fits(links, role) {
    for (let index = 0; index < links.length; index += 1) {
      const { mate, round, earlierRounds } = links[index];
      const found = design.meetIn[role][roleOf[mate]];
      if (earlierRounds) {
        if (found === NEVER || earlierRounds.some((each) => designRoundOf[each] === found))
          return false;
        designRoundOf[round] = found;
      } else if (found !== designRoundOf[round]) return false;
    }
    return true;
  }

  let depth = 0;
  for (let tries = 0; depth < order.length; tries += 1) {
    if (tries % TRIES_BETWEEN_PAUSES === 0) yield;
    const { player, links, guide } = order[depth];
    const choices = guide
      ? design.tableOf[designRoundOf[guide.round]][roleOf[guide.mate]]
      : anyRole;
    if (nextChoice[depth] === choices.length) {
      if (depth === 0 || tries > MOST_TRIES || budget.spent > SHARE_OF_BUDGET) return null;
      depth -= 1;
      taken[roleOf[order[depth].player]] = 0;
      continue;
    }
    const role = choices[nextChoice[depth]];
    nextChoice[depth] += 1;
    if (taken[role] || !fits(links, role)) continue;
    roleOf[player] = role;
    taken[role] = 1;
    depth += 1;
    nextChoice[depth] = 0;
  }
  return { roleOf, designRoundOf };
}
