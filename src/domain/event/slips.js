// Remembers what each printed slip says, so that the app can name the ones that are out of date.
import { playersAToZ } from './players.js';
import { hasStarted } from './rounds.js';
import { placeOf } from './tables.js';

function placeCode(round, playerId) {
  const place = placeOf(round, playerId);
  if (!place) return null;
  return place.sitOut ? 'out' : `${place.table}${place.seat}`;
}

/** `printedSlips` maps a player to one code a round: "3A", "out", or null when not in it. */
export function markSlipsPrinted(event, playerIds) {
  const printed = playerIds.map((id) => [id, event.rounds.map((round) => placeCode(round, id))]);
  return { ...event, printedSlips: { ...event.printedSlips, ...Object.fromEntries(printed) } };
}

/** Active players, A to Z, who have no slip or whose slip is wrong for a round still to play. */
export function playersWithStaleSlips(event) {
  if (!event.printedSlips) return [];
  const ahead = event.rounds.filter((round) => !hasStarted(round));
  const isStale = (id) =>
    ahead.some(
      (round) => (event.printedSlips[id]?.[round.number - 1] ?? null) !== placeCode(round, id),
    );
  return playersAToZ(event).filter(({ id, status }) => status === 'active' && isStale(id));
}

/** Whose slips to print, A to Z: 'all' who are playing, those 'changed', or a list of ids. */
export function getSlipPlayers(event, selection = 'all') {
  if (selection === 'changed') return playersWithStaleSlips(event);
  return playersAToZ(event).filter(({ id, status }) =>
    selection === 'all' ? status === 'active' : selection.includes(id),
  );
}
