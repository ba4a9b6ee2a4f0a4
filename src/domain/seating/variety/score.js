// Which of two plans is better. Each figure counts only when all those before it are level.

/** Tables whose players all sat together, and with nobody else, in an earlier round. */
function repeatedTables({ chairs, chairOf, met, isShort, width, cost, room }) {
  if (cost < 3) return 0;
  const { size, stride, locked } = room;
  let count = 0;
  for (let chair = 0; chair < chairs.length; chair += 4) {
    const row = chairs[chair] * stride;
    if (met[row + chairs[chair + 1]] < 2 || met[row + chairs[chair + 2]] < 2) continue;
    const players = chairs.subarray(chair, chair + (chairs[chair + 3] === size ? 3 : 4));
    const isSame = (group) =>
      group.length === players.length && group.every((each) => players.includes(each));
    let repeated = locked.rounds.some((groups) => groups.some(isSame));
    for (let round = 0; (round + 1) * width <= chair && !repeated; round += 1) {
      const table = chairOf[round * stride + players[0]] >> 2;
      let together = 1;
      while (
        together < players.length &&
        chairOf[round * stride + players[together]] >> 2 === table
      )
        together += 1;
      repeated = together === players.length && isShort[table] === isShort[chair >> 2];
    }
    if (repeated) count += 1;
  }
  return count;
}

const compareEssentials = (one, other) => one.clashes - other.clashes || one.cost - other.cost;

const compareComforts = (one, other) =>
  one.unevenness - other.unevenness || one.familiarity - other.familiarity;

export const isBetter = (plan, other) =>
  (compareEssentials(plan, other) ||
    plan.repeatedTables - other.repeatedTables ||
    compareComforts(plan, other)) < 0;

/** The board's chairs and figures as they are now. */
export const planOn = (board) => ({
  chairs: board.chairs.slice(),
  clashes: board.clashes,
  cost: board.cost,
  repeatedTables: repeatedTables(board),
  unevenness: board.unevenness,
  familiarity: board.familiarity,
});

/** The board's plan if it beats `best`, and otherwise `best` itself. */
export function betterOf(board, best) {
  const lead = compareEssentials(board, best);
  if (lead > 0) return best;
  if (lead === 0 && best.repeatedTables === 0 && compareComforts(board, best) >= 0) return best;
  const plan = planOn(board);
  return isBetter(plan, best) ? plan : best;
}
