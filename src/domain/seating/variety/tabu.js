// Tabu search: make the best swap on offer, even a bad one, and don't undo it for a while.
// Phones have no JIT, so the inner loop keeps to local variables and typed arrays.
import { pickFrom } from '../lists.js';
import { IMMOVABLE, swap } from './board.js';
import { betterOf, planOn } from './score.js';

const SWAPS_WEIGHED_PER_STEP = 4000;
const EFFORT_TO_SWAP = 150;
const STEPS_BETWEEN_PAUSES = 8;
const SHORTEST_BAN = 2;
// Short bans suit a plan with few repeats; one with many needs longer to leave a dead end.
const BAN_RANGES = [4, 4, 8, 16, 96];
const NONE = -1;

/** Weighs swapping the player in `chair` with everyone at the round's other tables. */
function weighSwaps(board, chair, search) {
  const { chairs, price, burden, isShort, shortTurns, width } = board;
  const { shortPrice, bannedUntil, cameFrom, step, random } = search;
  const { stride } = board.room;
  const player = chairs[chair];
  const row = player * stride;
  const left = chairs[chair ^ 1] * stride;
  const across = chairs[chair ^ 2] * stride;
  const right = chairs[chair ^ 3] * stride;
  const ownTable = chair & ~3;
  const ownBurden = burden[chair];
  const ownShort = isShort[chair >> 2];
  const bannedTable = bannedUntil[chair] > step ? cameFrom[chair] : NONE;
  const start = chair - (chair % width);
  let least = search.change;

  for (let table = start, end = start + width; table < end; table += 4) {
    if (table === ownTable) continue;
    const joining =
      price[row + chairs[table]] +
      price[row + chairs[table + 1]] +
      price[row + chairs[table + 2]] +
      price[row + chairs[table + 3]] -
      ownBurden;
    const shortening = isShort[table >> 2] - ownShort;
    for (let other = table, last = table + 3; other <= last; other += 1) {
      const partner = chairs[other];
      let change = joining - price[row + partner] - burden[other];
      if (shortening)
        change += shortPrice * (shortening * (shortTurns[player] - shortTurns[partner]) + 1);
      if (change > least) continue;
      change += price[left + partner] + price[across + partner] + price[right + partner];
      if (change > least) continue;
      const banned =
        table === bannedTable || (bannedUntil[other] > step && cameFrom[other] === ownTable);
      // A ban is waived for a swap that beats every plan seen so far.
      if (banned && search.aboveLowest + change >= 0) continue;
      search.ties = change < least ? 1 : search.ties + 1;
      least = change;
      if (search.ties === 1 || random() * search.ties < 1) {
        search.chair = chair;
        search.otherChair = other;
      }
    }
  }
  search.change = least;
}

/** Finds the best swap for the next few players who have a repeat or an unfair share. */
function chooseSwap(board, search) {
  const { chairs, burden, isShort, shortTurns, width } = board;
  const { fewestShortTurns } = search;
  const chairCount = chairs.length;
  const sharesTurns = fewestShortTurns !== undefined;
  let chair = search.cursor;
  let weighed = 0;
  search.chair = NONE;
  search.change = -IMMOVABLE / 2;
  for (let seen = 0; seen < chairCount && weighed < SWAPS_WEIGHED_PER_STEP; seen += 1) {
    chair = (chair + 1) % chairCount;
    if (burden[chair] <= 0) {
      if (!sharesTurns || burden[chair] < 0) continue;
      const extraTurns = shortTurns[chairs[chair]] - fewestShortTurns;
      if (isShort[chair >> 2] ? extraTurns < 2 : extraTurns >= 0) continue;
    }
    weighSwaps(board, chair, search);
    weighed += width;
  }
  search.cursor = chair;
  search.effort += weighed + EFFORT_TO_SWAP;
}

function makeSwap(board, search) {
  const { chair, otherChair, bannedUntil, cameFrom } = search;
  swap(board, chair, otherChair);
  bannedUntil[chair] = bannedUntil[otherChair] =
    search.step + SHORTEST_BAN + ((search.random() * search.banRange) | 0);
  cameFrom[chair] = otherChair & ~3;
  cameFrom[otherChair] = chair & ~3;
  search.aboveLowest =
    search.aboveLowest + search.change > 0 ? search.aboveLowest + search.change : 0;
  search.step += 1;
}

/**
 * Searches until `isDone(best, effort)`, or until `patience` swaps are weighed without a gain.
 * Returns the best `plan` seen, the `effort` in swaps weighed, and whether it ran `outOfSwaps`.
 */
export function* tabuSearch(board, { isDone, patience, random, shortPrice = 1, fewestShortTurns }) {
  const search = {
    random,
    shortPrice,
    fewestShortTurns,
    bannedUntil: new Int32Array(board.chairs.length),
    cameFrom: new Int32Array(board.chairs.length),
    banRange: pickFrom(BAN_RANGES, random),
    step: 0,
    cursor: 0,
    effort: 0,
    aboveLowest: 0,
    chair: NONE,
    otherChair: NONE,
    change: 0,
    ties: 0,
  };
  let plan = planOn(board);
  let giveUpAt = patience;
  while (!isDone(plan, search.effort) && search.effort < giveUpAt) {
    chooseSwap(board, search);
    if (search.chair === NONE) {
      // Either every swap is banned, or nobody who can move has a reason to.
      if (search.step === 0) return { plan, effort: search.effort, outOfSwaps: true };
      search.bannedUntil.fill(0);
      search.step = 0;
      continue;
    }
    makeSwap(board, search);
    const best = betterOf(board, plan);
    if (best !== plan) giveUpAt = search.effort + patience;
    plan = best;
    if (search.step % STEPS_BETWEEN_PAUSES === 1) yield;
  }
  return { plan, effort: search.effort, outOfSwaps: false };
}
