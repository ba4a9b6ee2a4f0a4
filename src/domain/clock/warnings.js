// Warnings at 10, 5 and 1 minutes and at time. A round remembers the last one given, as
// `clockWarning: { mark, at }`, so that each is given once whatever restarts come between.
import { countOf } from '../text.js';
import { clockState, secondsLeft } from './clock.js';

export const WARNING_MARKS = [600, 300, 60, 0];

const BANNER_SECONDS = 30;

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

/** The words of the banner to show, or null. A window that only reads needn't wait for a save. */
export function warningBanner(event, round, now) {
  const left = secondsLeft(event, round, now);
  if (left === 0) return 'Time is up';

  const due = dueWarning(event, round, now);
  const given = round.clockWarning;
  const justGiven = given && now - Date.parse(given.at) < BANNER_SECONDS * 1000;
  const mark = due - left < BANNER_SECONDS * 2 ? due : justGiven && given.mark;
  if (!mark || left > mark) return null;
  const minutes = `${countOf(mark / 60, 'minute')} left`;
  return mark - left > BANNER_SECONDS + 5 ? `Under ${minutes}` : minutes;
}
