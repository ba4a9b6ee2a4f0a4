// Shares out seat A, which deals first, as evenly as the planned tables allow.

/** Passes seat A along a chain of tables, from someone with `level` turns to someone with 2 fewer. */
function passOneTurn(level, turns, ledBy) {
  const reachedBy = new Map();
  turns.forEach((count, player) => count === level && reachedBy.set(player, null));
  const queue = [...reachedBy.keys()];
  for (let next = 0; next < queue.length; next += 1) {
    for (const table of ledBy[queue[next]]) {
      for (const player of table.players) {
        if (reachedBy.has(player)) continue;
        reachedBy.set(player, table);
        queue.push(player);
        if (turns[player] > level - 2) continue;
        for (let taker = player; reachedBy.get(taker);) {
          taker = handOver(reachedBy.get(taker), taker, turns, ledBy);
        }
        return true;
      }
    }
  }
  return false;
}

/** Gives `taker` seat A at this table, and returns whoever had it. */
function handOver(table, taker, turns, ledBy) {
  const giver = table.leader;
  if (giver !== null) {
    turns[giver] -= 1;
    ledBy[giver] = ledBy[giver].filter((each) => each !== table);
  }
  table.leader = taker;
  turns[taker] += 1;
  ledBy[taker].push(table);
  return giver;
}

/** A copy of `chairs` with each table turned so that the right player is in seat A. */
export function* shareFirstSeat(room, chairs) {
  const turns = [...room.locked.firstSeatTurns.subarray(0, room.size)];
  const ledBy = turns.map(() => []);
  const tables = [];
  for (let chair = 0; chair < chairs.length; chair += 4) {
    if (chairs[chair] === room.size) continue;
    const players = [chairs[chair], chairs[chair + 1], chairs[chair + 2]];
    if (chairs[chair + 3] !== room.size) players.push(chairs[chair + 3]);
    const table = { chair, players, leader: null };
    const leader = players.reduce((best, each) => (turns[each] < turns[best] ? each : best));
    handOver(table, leader, turns, ledBy);
    if (tables.push(table) % 100 === 0) yield;
  }
  for (let level = Math.max(...turns); level > Math.min(...turns) + 1; level -= 1) {
    while (passOneTurn(level, turns, ledBy)) yield;
  }
  const turned = chairs.slice();
  for (const { chair, players, leader } of tables) {
    turned[chair + players.indexOf(leader)] = players[0];
    turned[chair] = leader;
  }
  return turned;
}
