// The best that a room allows, so that the search knows when to stop.
import { forEachPair, sumOf, upTo } from '../lists.js';
import { leastCost, meetingsIn, pairsAmong, repeatCost, topUp } from '../lowerBound.js';
import { NO_HOME } from './room.js';

const emptyTally = (room) => new Array(room.locked.rounds.length + 1).fill(0);

/** The cost if the meetings still to come all went to the free pairs who have met least. */
function* costAfterLockedRounds(room) {
  const { size, stride, rounds, locked, homeOf, stationary, apart } = room;
  const counted = new Uint8Array(stride * stride);
  const free = emptyTally(room);
  let strangers = pairsAmong(size);
  let meetings = meetingsIn(rounds);
  let settledCost = 0;
  const once = (count) => (one, other) => {
    if (counted[one * stride + other]) return;
    counted[one * stride + other] = counted[other * stride + one] = 1;
    strangers -= 1;
    count(locked.met[one * stride + other], one, other);
  };

  // Stationary and keep-apart pairs aren't free: they meet in every round or in none.
  const present = stationary.length > 1 ? rounds.map(({ playing }) => new Set(playing)) : [];
  const countSettled = once((timesMet, one, other) => {
    const together = homeOf[one] !== NO_HOME && homeOf[one] === homeOf[other];
    const ahead = together ? present.filter((all) => all.has(one) && all.has(other)).length : 0;
    meetings -= ahead;
    settledCost += repeatCost(timesMet + ahead);
  });
  for (const [index, one] of stationary.entries()) {
    stationary.slice(0, index).forEach((other) => countSettled(one, other));
    yield;
  }
  for (const [one, other] of apart) countSettled(one, other);

  const countFree = once((timesMet) => (free[timesMet] += 1));
  for (const groups of locked.rounds) {
    for (const group of groups) forEachPair(group, countFree);
    yield;
  }
  free[0] = strangers;
  return settledCost + sumOf(topUp(free, meetings), (pairs, times) => pairs * repeatCost(times));
}

/** Turns at a three-handed table, shared as evenly as they can be among those who move. */
function fairShortTurns(room) {
  const { size, rounds, locked, homeOf } = room;
  const tally = emptyTally(room);
  for (const player of upTo(size))
    if (homeOf[player] === NO_HOME) tally[locked.shortTurns[player]] += 1;
  const turns = sumOf(
    rounds,
    ({ tableSizes, playing }) =>
      3 * tableSizes.filter((chairs) => chairs === 3).length -
      room.stationary.filter((each) => tableSizes[homeOf[each]] === 3 && playing.includes(each))
        .length,
  );
  const fair = topUp(tally, turns);
  const unevennessOf = (counts) => sumOf(counts, (players, had) => players * pairsAmong(had));
  return {
    unevenness: unevennessOf(fair) - unevennessOf(tally),
    fewestShortTurns: fair.findIndex((players) => players > 0),
  };
}

/** `{ cost, unevenness, fewestShortTurns }`: no plan that honours the room's wishes has less. */
export function* goalFor(room) {
  const played = room.locked.rounds.map((groups) => ({
    playing: groups.flat(),
    tableSizes: groups.map(({ length }) => length),
  }));
  const wholeDay = leastCost([...played, ...room.rounds]);
  yield;
  return { cost: Math.max(wholeDay, yield* costAfterLockedRounds(room)), ...fairShortTurns(room) };
}
