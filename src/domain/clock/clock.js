// The round clock is worked out from stored times, so sleep, restarts and hidden tabs can't drift it.
import { isoInstant } from '../dates.js';
import {
  beginPlay,
  currentRound,
  isOpen,
  roundOf,
  seatedRound,
  withRound,
} from '../event/rounds.js';

/** 'ready', 'running' or 'paused'. A clock that has run out is still 'running', at zero. */
export function clockState({ clockStartedAt, clockPausedRemainingSec }) {
  if (typeof clockPausedRemainingSec === 'number') return 'paused';
  return clockStartedAt ? 'running' : 'ready';
}

/** The round whose clock the room follows, if any. Seating the next doesn't cut this one short. */
export function clockRound(event) {
  const latest = currentRound(event);
  if (event.state === 'finished' || !latest || !isOpen(latest)) return undefined;
  const earlier = latest.state === 'seated' && roundOf(event, latest.number - 1);
  const stillTimed = earlier && isOpen(earlier) && clockState(earlier) === 'running';
  return stillTimed && earlier.clockWarning?.mark !== 0 ? earlier : latest;
}

/** Seconds left at `now` (in ms), with their fraction, never below zero. */
export function secondsLeft({ roundMinutes }, round, now) {
  const state = clockState(round);
  if (state === 'paused') return round.clockPausedRemainingSec;
  const elapsed = state === 'running' ? (now - Date.parse(round.clockStartedAt)) / 1000 : 0;
  return Math.max(0, roundMinutes * 60 - elapsed);
}

/** 251.2 → "04:12" */
export function formatClock(seconds) {
  const whole = Math.ceil(seconds);
  const twoDigits = (figure) => String(figure).padStart(2, '0');
  return `${twoDigits(Math.floor(whole / 60))}:${twoDigits(whole % 60)}`;
}

const runningWith = (event, seconds, now) => ({
  clockStartedAt: isoInstant(now - (event.roundMinutes * 60 - seconds) * 1000),
  clockPausedRemainingSec: null,
});

const pausedWith = (seconds) => ({
  clockStartedAt: null,
  clockPausedRemainingSec: Math.ceil(seconds),
});

export function startClock(event, number, now) {
  const seconds = secondsLeft(event, seatedRound(event, number), now);
  return withRound(beginPlay(event, number), number, runningWith(event, seconds, now));
}

export const pauseClock = (event, number, now) =>
  withRound(event, number, pausedWith(secondsLeft(event, seatedRound(event, number), now)));

export const resetClock = (event, number) =>
  withRound(event, number, {
    clockStartedAt: null,
    clockPausedRemainingSec: null,
    clockWarning: null,
  });

export function addClockMinutes(event, number, minutes, now) {
  const round = seatedRound(event, number);
  const seconds = Math.max(0, secondsLeft(event, round, now) + minutes * 60);
  const running = clockState(round) === 'running';
  const clock = running ? runningWith(event, seconds, now) : pausedWith(seconds);
  // Extra time after time was called must end with a call of its own.
  const extraTime = round.clockWarning?.mark === 0 && seconds > 0;
  const clockWarning = extraTime ? { mark: 60, at: isoInstant(0) } : round.clockWarning;
  return withRound(event, number, { ...clock, clockWarning });
}
