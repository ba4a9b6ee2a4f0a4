// Seating plan selectors for the print renderers.
import { cacheByIdentity } from '../../domain/cache.js';
import { describePlace, movedPlayers } from '../../domain/changes/moves.js';
import { activePlayers, playersAToZ } from '../../domain/event/players.js';
import { roundOf } from '../../domain/event/rounds.js';
import { placeOf, seatName, tablesOf } from '../../domain/event/tables.js';
import { roomLayout } from '../../domain/seating/layout.js';
import { BLANK } from '../../domain/text.js';
import { numbersTo } from '../layout/sheet.js';

export const getSelectedRounds = (event, { round }) =>
  event.rounds.filter(({ number }) => round === 'all' || number === round);

/** Players who are active or seated in any of `rounds`, in alphabetical order. */
export const getRoundPlayers = (event, rounds) =>
  playersAToZ(event).filter(
    ({ id, status }) => status === 'active' || rounds.some((round) => placeOf(round, id)),
  );

/** A round's table numbers or, until it is planned, those that the roster will need. */
export function getTableNumbers(event, round) {
  if (round.seats.length > 0) return tablesOf(round).map(({ table }) => table);
  return numbersTo(roomLayout(activePlayers(event).length, event.oddMode).tableSizes.length);
}

const getMovedIds = cacheByIdentity((event) =>
  cacheByIdentity(
    (round) => new Set(movedPlayers(event, round.number).map(({ playerId }) => playerId)),
  ),
);

export const wasMoved = (event, round, playerId) => getMovedIds(event)(round).has(playerId);

/** Returns "Next: table 5, seat B", or null if the player has no seat in the next round. */
export function describeNextSeat(event, round, playerId) {
  const following = roundOf(event, round.number + 1);
  const assignment = following && placeOf(following, playerId);
  return assignment ? `Next: ${describePlace(event, assignment)}` : null;
}

/** A row with no `round` is the one for the total. */
export const createRoundColumn = (em) => ({
  label: 'Round',
  width: 3.2 * em,
  look: 'centre strong',
  size: 0.9,
  cell: ({ round }) => round?.number ?? 'Total',
});

/** The Table and Seat columns for rows of `{ round, id }`. Both are left blank until there is a plan. */
export function createSeatColumns(event, em) {
  const createCell =
    (describe) =>
    ({ round, id }) =>
      id && round?.seats.length > 0 ? describe(placeOf(round, id) ?? {}) : '';
  return [
    {
      label: 'Table',
      width: 3 * em,
      look: 'centre heavy',
      size: 1.15,
      cell: createCell(({ table, sitOut }) => (sitOut ? 'Out' : (table ?? BLANK))),
    },
    {
      label: 'Seat',
      width: (event.seatLabels === 'winds' ? 3.6 : 2.6) * em,
      look: 'centre strong',
      cell: createCell(({ seat }) => seat && seatName(event, seat)),
    },
  ];
}
