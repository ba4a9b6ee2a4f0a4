// The director's device and each phone may tell a different time, so both go by the server's.
import { secondsLeft } from '../clock/clock.js';

const SAMPLES = 3;

/** How many ms the server is ahead of `now()`, judged by the quickest of a few round trips. */
export async function measureServerAhead(askServerTime, now) {
  let best = { trip: Infinity };
  for (let sample = 0; sample < SAMPLES; sample += 1) {
    const sent = now();
    const serverTime = await askServerTime();
    const trip = now() - sent;
    if (trip < best.trip) best = { trip, ahead: Math.round(serverTime - sent - trip / 2) };
  }
  return best.ahead;
}

/** What the wall board shows at `serverNow`. */
export const liveSecondsLeft = (live, serverNow) =>
  secondsLeft(live, live.clock, serverNow - live.clock.serverAheadMs);

/** An open page says so this often, and counts as a viewer for a little longer. */
export const VISIT_EVERY_MS = 120_000;

export const VIEWER_LASTS_MS = 150_000;
