import * as clock from '../../domain/clock/clock.js';
import { isoInstant } from '../../domain/dates.js';
import { withRound } from '../../domain/event/rounds.js';
import { unlockSound } from '../../service/sound';
import { changeEvent } from '../changeEvent';
import { confirm } from '../notices';

function changeClock(eventId, name, change) {
  const now = Date.now();
  return changeEvent(eventId, { name, undoable: false, apply: (event) => change(event, now) });
}

export function startClock(eventId, round) {
  unlockSound();
  return changeClock(eventId, 'startClock', (event, now) => clock.startClock(event, round, now));
}

export const pauseClock = (eventId, round) =>
  changeClock(eventId, 'pauseClock', (event, now) => clock.pauseClock(event, round, now));

export const addClockMinutes = (eventId, round, minutes) =>
  changeClock(eventId, 'addClockMinutes', (event, now) =>
    clock.addClockMinutes(event, round, minutes, now),
  );

export async function resetClock(eventId, round) {
  const confirmed = await confirm({
    title: 'Reset the clock?',
    text: 'It goes back to the full round and stops. Undo can’t bring the time back.',
    confirmLabel: 'Reset the clock',
  });
  if (confirmed)
    await changeClock(eventId, 'resetClock', (event) => clock.resetClock(event, round));
}

export const recordWarning = (eventId, round, mark) =>
  changeClock(eventId, 'recordWarning', (event, now) =>
    withRound(event, round, { clockWarning: { mark, at: isoInstant(now) } }),
  );
