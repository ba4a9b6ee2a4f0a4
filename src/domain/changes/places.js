// A round's `seats` say where people are, and its `repairs` where the plan had those who aren't there.
// Keeping the plan means that each repair starts from it, so moves never pile up.
import { SEATS, tablesOf } from '../event/tables.js';
import { FEWEST_TABLES_TO_ROTATE, nextTable } from '../seating/movement.js';

export const SITTING_OUT = { table: null, seat: null, sitOut: true };

export const chair = (table, seat) => ({ table, seat, sitOut: false });

/** Either may be missing, for someone who isn't in the round. */
export const samePlace = (first, second) =>
  first?.table === second?.table && first?.seat === second?.seat;

export const barePlace = (place) =>
  place ? { table: place.table, seat: place.seat, sitOut: place.sitOut } : null;

export const emptyChairsAt = ({ table, seats }) =>
  SEATS.filter((seat) => !seats.some((place) => place.seat === seat)).map((seat) =>
    chair(table, seat),
  );

export const followsRoutes = (event, round) =>
  event.rotation === 'fixed' && tablesOf(round).length >= FEWEST_TABLES_TO_ROTATE;

/** Where the movement takes a chair of the round before `round`. */
export const nextOnRoute = (event, { table, seat }, round) =>
  chair(nextTable(table, event.movement[seat], tablesOf(round).length), seat);

/** A fresh Map from player id to place. */
export const currentPlaces = (round) => new Map(round.seats.map((seat) => [seat.playerId, seat]));

export function plannedPlaces(round) {
  const places = currentPlaces(round);
  for (const { playerId, from } of round.repairs) {
    if (from) places.set(playerId, from);
    else places.delete(playerId);
  }
  return places;
}

const roomOrder = ({ table, seat, sitOut }) =>
  sitOut ? Number.MAX_SAFE_INTEGER : table * SEATS.length + SEATS.indexOf(seat);

/** A round's `seats` and `repairs`, from those two Maps. */
export function seatingFrom(places, planned) {
  const seats = [];
  const repairs = [];
  places.forEach((place, playerId) => {
    const { table, seat, sitOut } = place;
    const from = planned.get(playerId);
    seats.push(place.playerId === playerId ? place : { table, seat, playerId, sitOut });
    if (!samePlace(from, place)) repairs.push({ playerId, from: barePlace(from) });
  });
  planned.forEach((from, playerId) => {
    if (!places.has(playerId)) repairs.push({ playerId, from: barePlace(from) });
  });
  return { seats: seats.sort((first, second) => roomOrder(first) - roomOrder(second)), repairs };
}
