// Converts between saved scores and the text in Score Entry's fields.
import { displayName } from '../event/players.js';
import { cardOf, seatName } from '../event/tables.js';
import { countOf, formatPoints, listOf } from '../text.js';
import { hasHands } from './card.js';
import { readCount, readPoints } from './checks.js';
import { scoresAt } from './entry.js';

const MAX_DIGITS = { points: 5, mahjonggs: 2, number: 6 };
const MINUS_PREFIX = /^[-−–]/;

export const EMPTY_INPUT = { points: '', mahjonggs: '' };

export const formatScoreInput = ({ points, mahjonggs }) => ({
  points: points === null ? '' : formatPoints(points),
  mahjonggs: mahjonggs > 0 ? String(mahjonggs) : '',
});

export const parseScoreInput = (playerId, input) => ({
  playerId,
  points: readPoints(input.points),
  mahjonggs: readCount(input.mahjonggs),
});

export const isSameScore = (first, second) =>
  first.points === second.points && first.mahjonggs === second.mahjonggs;

export const isNegativeInput = (text) => MINUS_PREFIX.test(text);

/** Applies a keypad `key` (a digit, 'sign', 'delete' or 'blank') to the `text` of a `field` type. */
export function applyKey(text, key, field) {
  if (key === 'blank') return '';
  if (key === 'delete') return text.slice(0, -1);
  if (key === 'sign') {
    if (field !== 'points') return text;
    return isNegativeInput(text) ? text.slice(1) : `−${text}`;
  }
  const appended = `${text}${key}`.replace(/^(−?)0(?=\d)/, '$1');
  return appended.replace(MINUS_PREFIX, '').length > MAX_DIGITS[field] ? text : appended;
}

/** Returns "Seat D stays blank", "Seats C and D stay blank", or null if `seats` is empty. */
export function describeBlankSeats(event, seats) {
  if (seats.length === 0) return null;
  const names = listOf(seats.map((seat) => seatName(event, seat)));
  return seats.length === 1 ? `Seat ${names} stays blank` : `Seats ${names} stay blank`;
}

export function describeScore({ points, mahjonggs }) {
  if (points === null) return 'blank';
  return mahjonggs > 0
    ? `${formatPoints(points)} (${countOf(mahjonggs, 'mahj')})`
    : formatPoints(points);
}

/** One line for each saved score at `table` that `scores` would change. */
export function describeOverwrites(event, round, table, scores) {
  const card = cardOf(round, table);
  const changes = scoresAt(event, round, table).flatMap((saved) => {
    const score = scores.find(({ playerId }) => playerId === saved.playerId);
    if (saved.points === null || isSameScore(saved, score)) return [];
    return `${displayName(event, saved.playerId)}: ${describeScore(saved)} becomes ${describeScore(score)}`;
  });
  if (!hasHands(card)) return changes;
  return [
    `These totals replace ${countOf(card.hands.length, 'hand')} already entered.`,
    ...changes,
  ];
}
