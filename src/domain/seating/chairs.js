// The planners hold a round as a row of chairs, four to a table: chair 6 is table 2, seat C.
import { SEATS } from '../event/tables.js';

export const tableAt = (chair) => (chair >> 2) + 1;

export const seatAt = (chair) => SEATS[chair & 3];

export const chairAt = (table, seat) => (table - 1) * 4 + SEATS.indexOf(seat);

/** A round's `seats`, from a player id or null for each chair. */
export const seatsFrom = (chairs) =>
  chairs
    .map((playerId, chair) => ({
      table: tableAt(chair),
      seat: seatAt(chair),
      playerId,
      sitOut: false,
    }))
    .filter(({ playerId }) => playerId !== null);
