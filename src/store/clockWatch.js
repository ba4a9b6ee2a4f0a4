// Fires clock warnings and holds a wake lock while a clock runs. Only the leader window does
// this, so each tone plays once.
import { clockRound } from '../domain/clock/clock.js';
import { dueWarning, secondsToWarning } from '../domain/clock/warnings.js';
import { acquireWakeLock } from '../service/wakeLock';
import { playTone } from '../service/sound';
import { recordWarning } from './actions/clock';
import { openEvent, useOpenEvents } from './events';
import { useLibrary } from './library';
import { useSaving } from './saving';
import { useSettings } from './settings';

const RECENT_MS = 6 * 60 * 60 * 1000;

let warningTimeout = null;
let pollInterval = null;
let releaseWakeLock = null;

const getTimedRounds = () =>
  Object.values(useSaving.getState().leading ? useOpenEvents.getState() : {})
    .map(({ event }) => ({ event, round: clockRound(event) }))
    .filter(({ round }) => round);

async function fireDueWarnings() {
  for (const { event, round } of getTimedRounds()) {
    const mark = dueWarning(event, round, Date.now());
    if (mark === undefined || !(await recordWarning(event.id, round.number, mark))) continue;
    // Autoplay is blocked before the first user gesture. The banner is still shown.
    if (useSettings.getState().sound) playTone(mark).catch(() => {});
  }
}

function scheduleWarnings() {
  const delays = getTimedRounds().map(({ event, round }) =>
    secondsToWarning(event, round, Date.now()),
  );
  const seconds = Math.min(...delays);
  clearTimeout(warningTimeout);
  clearInterval(pollInterval);
  if (seconds === Infinity) {
    releaseWakeLock?.();
    releaseWakeLock = null;
    return;
  }
  releaseWakeLock ??= acquireWakeLock('clock');
  // Hidden tabs throttle intervals and system sleep delays timeouts, so both are scheduled.
  warningTimeout = setTimeout(fireDueWarnings, Math.ceil(seconds * 1000));
  pollInterval = setInterval(fireDueWarnings, 1000);
}

export function startClockWatch() {
  useOpenEvents.subscribe(scheduleWarnings);
  useSaving.subscribe((now, before) => now.leading !== before.leading && scheduleWarnings());
  for (const { id, state, updatedAt } of Object.values(useLibrary.getState().summaries)) {
    // A read error is reported when the user opens the event.
    if (state === 'running' && Date.now() - Date.parse(updatedAt) < RECENT_MS)
      openEvent(id).catch(() => {});
  }
}
