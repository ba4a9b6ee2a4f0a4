// Warnings at 10, 5 and 1 minutes and at time. A round remembers the last one given, as
// `clockWarning: { mark, at }`, so that each is given once whatever restarts come between.
import { countOf } from '../text.js';
import { clockState, secondsLeft } from './clock.js';

export const WARNING_MARKS = [600, 300, 60, 0];

const BANNER_SECONDS = 30;
const TIME_IS_UP = 'Time is up';

function marksToCome(event, round) {
  if (clockState(round) !== 'running') return [];
  const last = Math.min(round.clockWarning?.mark ?? Infinity, event.roundMinutes * 60);
  return WARNING_MARKS.filter((mark) => mark < last);
}

/** The warning to give now, if any. After a sleep it is only the latest one crossed. */
export const dueWarning = (event, round, now) =>
  marksToCome(event, round).findLast((mark) => secondsLeft(event, round, now) <= mark);

export function secondsToWarning(event, round, now) {
  const [next] = marksToCome(event, round);
  return next === undefined ? Infinity : Math.max(0, secondsLeft(event, round, now) - next);
}

// A window that only reads shows a warning as it falls due, without waiting for it to be recorded.
function getRecentMark(event, round, now) {
  const due = dueWarning(event, round, now);
  if (due - secondsLeft(event, round, now) < BANNER_SECONDS * 2) return due;
  const recorded = round.clockWarning;
  return recorded && now - Date.parse(recorded.at) < BANNER_SECONDS * 1000 ? recorded.mark : null;
}

/** The words of a warning given in the last half minute, or null. */
export function getRecentWarning(event, round, now) {
  const mark = getRecentMark(event, round, now);
  const left = secondsLeft(event, round, now);
  if (mark === null || left > mark) return null;
  if (left === 0) return TIME_IS_UP;
  const minutes = `${countOf(mark / 60, 'minute')} left`;
  return mark - left > BANNER_SECONDS + 5 ? `Under ${minutes}` : minutes;
}

/** The banner for the room to see, on which "Time is up" stays. */
export const getWarningBanner = (event, round, now) =>
  secondsLeft(event, round, now) === 0 ? TIME_IS_UP : getRecentWarning(event, round, now);
