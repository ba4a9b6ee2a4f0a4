// A fixed rotation's movement: how many tables each seat moves between rounds.
import { DEFAULT_SETTINGS } from '../event/create.js';
import { SEATS, seatName } from '../event/tables.js';
import { countOf, listOf } from '../text.js';

export const MOVEMENTS = [
  { id: 'everyoneMoves', name: 'Everyone moves', offsets: DEFAULT_SETTINGS.movement },
  { id: 'eastStays', name: 'East stays', offsets: { A: 0, B: -1, C: 2, D: 1 } },
];

/** With fewer tables a movement can't mix the room, so the round is planned for variety. */
export const FEWEST_TABLES_TO_ROTATE = 3;

/** The entry of `MOVEMENTS` with these offsets, or undefined for the director's own. */
export const namedMovement = (offsets) =>
  MOVEMENTS.find((movement) => SEATS.every((seat) => movement.offsets[seat] === offsets[seat]));

/**
 * Where someone at `table` goes next, round the ends of the room: `nextTable(1, -2, 5)` is 4.
 * Tables in `passedOver`, where a stationary player has that seat, aren't counted.
 */
export function nextTable(table, offset, tableCount, passedOver = []) {
  if (passedOver.includes(table)) return table;
  let reached = table;
  for (let steps = Math.abs(offset) % (tableCount - passedOver.length); steps > 0;) {
    reached = ((reached - 1 + Math.sign(offset) + tableCount) % tableCount) + 1;
    if (!passedOver.includes(reached)) steps -= 1;
  }
  return reached;
}

/** "stays", "moves up 1 table" or "moves down 2 tables". */
const describeOffset = (offset) =>
  offset === 0
    ? 'stays'
    : `moves ${offset > 0 ? 'up' : 'down'} ${countOf(Math.abs(offset), 'table')}`;

/** "East stays, South moves down 1 table, West moves up 2 tables and North moves up 1 table." */
export const describeMovement = (event) =>
  `${listOf(SEATS.map((seat) => `${seatName(event, seat)} ${describeOffset(event.movement[seat])}`))}.`;
