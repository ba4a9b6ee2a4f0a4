import { draftEvent } from '../../dev/samples/draftEvent.js';
import { getBoardView } from '../../src/domain/board/views.js';
import {
  addClockMinutes,
  formatClock,
  pauseClock,
  secondsLeft,
  startClock,
} from '../../src/domain/clock/clock.js';
import { dueWarning } from '../../src/domain/clock/warnings.js';
import { isoInstant } from '../../src/domain/dates.js';
import { withRound } from '../../src/domain/event/rounds.js';
import { createScoredEvent } from '../support/scoredEvent.js';

const START = Date.UTC(2027, 2, 13, 10);
const SEATED = createScoredEvent([[{ Ann: null, Bev: null, Cy: null }]], { isClosed: false });
const RUNNING = startClock(SEATED, 1, START);

const getTimeAt = (elapsedMinutes) => START + elapsedMinutes * 60_000;
const readClock = (event, elapsedMinutes) =>
  formatClock(secondsLeft(event, event.rounds[0], getTimeAt(elapsedMinutes)));
const getDueWarning = (event, elapsedMinutes) =>
  dueWarning(event, event.rounds[0], getTimeAt(elapsedMinutes));

test('the remaining time is derived from the start time', () => {
  expect(readClock(RUNNING, 36)).toBe('04:00');
});

test('time spent paused is not counted', () => {
  const resumed = startClock(pauseClock(RUNNING, 1, getTimeAt(10)), 1, getTimeAt(25));
  expect(readClock(resumed, 26)).toBe('29:00');
});

test('adds a minute to a running clock', () => {
  expect(readClock(addClockMinutes(RUNNING, 1, 1, getTimeAt(10)), 10)).toBe('31:00');
});

test('after a sleep from 11:00 to 4:00 only the 5-minute warning is due', () => {
  expect(getDueWarning(RUNNING, 36)).toBe(300);
});

test('a recorded warning is not due again', () => {
  const warned = withRound(RUNNING, 1, {
    clockWarning: { mark: 300, at: isoInstant(getTimeAt(36)) },
  });
  expect(getDueWarning(warned, 37)).toBeUndefined();
});

test('a 10-minute round has no 10-minute warning', () => {
  expect(getDueWarning(startClock({ ...SEATED, roundMinutes: 10 }, 1, START), 0)).toBeUndefined();
});

test.each([
  ['welcome', draftEvent(), 0],
  ['seats', SEATED, 0],
  ['clock', RUNNING, 5],
  ['owed', RUNNING, 41],
  ['seats', { ...RUNNING, board: { pinnedView: 'seats' } }, 5],
  ['winners', { ...RUNNING, state: 'finished', board: { showWinners: true } }, 50],
])('the wall board selects the %s view (case %#)', (expected, event, elapsedMinutes) => {
  expect(getBoardView(event, getTimeAt(elapsedMinutes))).toBe(expected);
});
