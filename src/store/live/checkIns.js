import { checkIn } from '../../domain/changes/attendance.js';
import { playerWithKey } from '../../domain/live/approvals.js';
import { listOf } from '../../domain/text.js';
import { changeEvent } from '../changeEvent';
import { currentEvent } from '../events';

export const SELF_CHECK_IN = 'selfCheckIn';

/** Applies self check-ins for the mirror's `playerKeys`. They are not undoable. */
export function checkInFromPhones(eventId, playerKeys) {
  const findPlayers = (event) =>
    playerKeys
      .map((key) => playerWithKey(event, key))
      .filter((player) => player && player.status !== 'withdrawn');
  const players = findPlayers(currentEvent(eventId));
  const names = players.map(({ name }) => name);
  return changeEvent(eventId, {
    name: SELF_CHECK_IN,
    label: `${listOf(names, 3)} checked in by phone`,
    // A late arrival changes the seating, so the director is notified.
    quiet: players.every(({ status }) => status !== 'late'),
    undoable: false,
    apply: (event) => findPlayers(event).reduce((updated, { id }) => checkIn(updated, id), event),
  });
}
