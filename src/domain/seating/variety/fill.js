// Turns suggested tables, however incomplete or ill-fitting, into a legal plan.
import { shuffled } from '../../random.js';
import { createBoard, seat, UNSEATED } from './board.js';
import { NO_HOME } from './room.js';

/** One group for each table: a stationary player's goes to their table, the small ones go last. */
function matchToTables(groups, tableSizes, homeOf) {
  const atHome = [];
  const others = [];
  for (const group of groups) {
    const host = group.find((player) => homeOf[player] !== NO_HOME && !atHome[homeOf[player]]);
    if (host === undefined) others.push(group);
    else atHome[homeOf[host]] = group.filter((player) => homeOf[player] === NO_HOME);
  }
  others.sort((one, other) => one.length - other.length);
  return tableSizes.map((_, table) => atHome[table] ?? others.pop() ?? []);
}

/** Takes from `waiting` whoever adds least in this chair. */
function takeCheapest(board, chair, waiting) {
  const { chairs, price, shortTurns, room } = board;
  const left = chairs[chair ^ 1] * room.stride;
  const across = chairs[chair ^ 2] * room.stride;
  const right = chairs[chair ^ 3] * room.stride;
  const isShort = board.isShort[chair >> 2];
  let cheapest = 0;
  let least = 1e9;
  for (let index = waiting.length - 1; index >= 0 && least > 0; index -= 1) {
    const player = waiting[index];
    const added =
      price[left + player] +
      price[across + player] +
      price[right + player] +
      isShort * shortTurns[player];
    if (added < least) {
      least = added;
      cheapest = index;
    }
  }
  return waiting.splice(cheapest, 1)[0];
}

function fillRound(board, round, groups, random) {
  const { size, stride, homeOf, rounds } = board.room;
  const { tableSizes, playing } = rounds[round];
  const filled = tableSizes.map(() => 0);
  const nextChair = (table) => round * board.width + 4 * table + filled[table];
  const seatAtTable = (table, player) => {
    seat(board, nextChair(table), player);
    filled[table] += 1;
  };
  const isWaiting = (player) => board.chairOf[round * stride + player] === UNSEATED;

  const plays = new Uint8Array(size);
  playing.forEach((player) => {
    plays[player] = 1;
    if (homeOf[player] !== NO_HOME) seatAtTable(homeOf[player], player);
  });
  const present = shuffled(groups, random).map((group) => group.filter((player) => plays[player]));
  matchToTables(present, tableSizes, homeOf).forEach((group, table) => {
    for (const player of group) {
      if (isWaiting(player) && filled[table] < tableSizes[table]) seatAtTable(table, player);
    }
  });

  // From the end of the room, so that three-handed tables have the pick of the players.
  const waiting = shuffled(playing.filter(isWaiting), random);
  for (let table = tableSizes.length - 1; table >= 0; table -= 1) {
    while (filled[table] < tableSizes[table]) {
      seatAtTable(table, takeCheapest(board, nextChair(table), waiting));
    }
  }
}

/** A full board that keeps what it can of `suggested[round]` and seats everyone else greedily. */
export function* fillBoard(room, suggested, random) {
  const board = createBoard(room);
  for (let round = 0; round < room.rounds.length; round += 1) {
    yield;
    fillRound(board, round, suggested[round] ?? [], random);
  }
  return board;
}
