// A plan being worked on: every pending round's chairs in one row, with running totals, so that
// the worth of a swap can be read off in constant time. A "short" table is three-handed.
import { NO_HOME } from './room.js';

/** Prices steer the search; `score.js` decides which plan is kept. */
export const REPEAT_PRICE = 24;
const CLASH_PRICE = 200 * REPEAT_PRICE;

/** The burden of an empty or stationary chair: so low that no swap with it ever looks good. */
export const IMMOVABLE = -1e8;

export const UNSEATED = -1;

/** An empty board. `familiar`, if given, prices each pair's meeting for the season's sake. */
export function createBoard(room, familiar = null) {
  const { size, stride, rounds, locked } = room;
  const width = 4 * Math.max(...rounds.map(({ tableSizes }) => tableSizes.length));
  const board = {
    room,
    width,
    familiar,
    chairs: new Int16Array(rounds.length * width).fill(size),
    chairOf: new Int16Array(rounds.length * stride).fill(UNSEATED),
    isShort: new Uint8Array((rounds.length * width) / 4),
    met: locked.met.slice(),
    shortTurns: locked.shortTurns.slice(),
    // What one more meeting of a pair would add, and what emptying a chair would take off.
    price: new Int16Array(familiar ?? stride * stride),
    burden: new Int32Array(rounds.length * width).fill(IMMOVABLE),
    clashes: 0,
    cost: 0,
    unevenness: 0,
    familiarity: 0,
  };
  rounds.forEach(({ tableSizes }, round) => {
    const firstTable = (round * width) / 4;
    if (tableSizes.includes(3)) {
      board.isShort.fill(1, firstTable + tableSizes.indexOf(3), firstTable + tableSizes.length);
    }
  });
  for (const pair of locked.pairs) {
    const timesMet = board.met[pair];
    board.cost += (timesMet - 1) * (timesMet - 1);
    raisePrice(board, (pair / stride) | 0, pair % stride, REPEAT_PRICE * (2 * timesMet - 1));
  }
  for (const [one, other] of room.apart) {
    if (board.price[one * stride + other] < CLASH_PRICE) raisePrice(board, one, other, CLASH_PRICE);
  }
  return board;
}

function raisePrice({ price, room: { stride } }, one, other, rise) {
  price[other * stride + one] = price[one * stride + other] += rise;
}

/** A pair's other meetings weigh more, or less, once they meet one time more or fewer. */
function reweighMeetings({ chairOf, burden, room: { stride } }, one, other, change) {
  for (let row = 0, end = chairOf.length; row < end; row += stride) {
    const chair = chairOf[row + one];
    if (chair >> 2 === chairOf[row + other] >> 2 && chair !== UNSEATED) {
      burden[chair] += change;
      burden[chairOf[row + other]] += change;
    }
  }
}

/** Counts (`sign` 1) or discounts (−1) the meetings of `player`, who is not in `chair` just now. */
function account(board, chair, player, sign) {
  const { chairs, met, price, burden, familiar } = board;
  const { size, stride, homeOf } = board.room;
  for (let side = 1; side < 4; side += 1) {
    const mate = chairs[chair ^ side];
    if (mate === size) continue;
    const pair = player * stride + mate;
    const mirror = mate * stride + player;
    const otherMeetings = sign > 0 ? met[pair] : met[pair] - 1;
    // Successive meetings add 0, 1, 3, 5… to the cost.
    const rise = otherMeetings > 0 ? 2 * REPEAT_PRICE : REPEAT_PRICE;
    const paid = sign > 0 ? price[pair] : price[pair] - rise;
    met[mirror] = met[pair] += sign;
    price[mirror] = price[pair] += sign * rise;
    if (paid === 0) continue;
    burden[chair] += sign * paid;
    burden[chair ^ side] += sign * paid;
    if (paid >= CLASH_PRICE) board.clashes += sign;
    if (familiar) board.familiarity += sign * familiar[pair];
    if (otherMeetings > 0) {
      board.cost += sign * (2 * otherMeetings - 1);
      reweighMeetings(board, player, mate, sign * (otherMeetings > 1 ? 2 : 1) * REPEAT_PRICE);
    }
  }
  if (board.isShort[chair >> 2] && homeOf[player] === NO_HOME) {
    board.unevenness += sign > 0 ? board.shortTurns[player] : 1 - board.shortTurns[player];
    board.shortTurns[player] += sign;
  }
}

const rowOf = (board, chair) => ((chair / board.width) | 0) * board.room.stride;

export function seat(board, chair, player) {
  board.burden[chair] = board.room.homeOf[player] === NO_HOME ? 0 : IMMOVABLE;
  account(board, chair, player, 1);
  board.chairs[chair] = player;
  board.chairOf[rowOf(board, chair) + player] = chair;
}

function unseat(board, chair) {
  const player = board.chairs[chair];
  board.chairs[chair] = board.room.size;
  board.chairOf[rowOf(board, chair) + player] = UNSEATED;
  account(board, chair, player, -1);
  return player;
}

/** Swaps the players in two chairs of one round. */
export function swap(board, chair, otherChair) {
  const player = unseat(board, chair);
  seat(board, chair, unseat(board, otherChair));
  seat(board, otherChair, player);
}

/** A board that holds a copy of another's `chairs`. */
export function* boardFrom(room, chairs, familiar) {
  const board = createBoard(room, familiar);
  for (let chair = 0; chair < chairs.length; chair += 1) {
    if (chair % board.width === 0) yield;
    if (chairs[chair] !== room.size) seat(board, chair, chairs[chair]);
  }
  return board;
}
