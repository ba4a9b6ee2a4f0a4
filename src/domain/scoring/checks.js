// Checks on typed totals, shared by Score Entry, the players' page and the server.
import { LIMITS } from '../limits.js';
import { countOf, formatCount, formatPoints, listOf } from '../text.js';
import { scoreHand } from './hand.js';
import { fullRules } from './rules.js';

/** Reads a typed score: "" is blank (null), "−20" and "+1,250" are numbers, anything else is NaN. */
export function readPoints(text) {
  const typed = text.trim().replace(/^[−–]/, '-');
  if (typed === '') return null;
  if (!/^[+-]? ?(\d+|\d{1,3}(,\d{3})+)$/.test(typed)) return NaN;
  return Number(typed.replace(/[, ]/g, '')) + 0;
}

/** A mah-jongg count is 0 unless typed. */
export const readCount = (text) => readPoints(text) ?? 0;

export function pointsProblem(points) {
  if (points === null) return null;
  if (!Number.isInteger(points)) return 'Enter a whole number, such as 25 or −10.';
  if (Math.abs(points) <= LIMITS.points) return null;
  return `A score must be within ±${formatCount(LIMITS.points)}.`;
}

/** Why one seat's `{ points, mahjonggs }` can't be saved, or null. */
export function scoreProblem({ points, mahjonggs }) {
  if (pointsProblem(points)) return pointsProblem(points);
  if (!Number.isInteger(mahjonggs) || mahjonggs < 0 || mahjonggs > LIMITS.handsPerCard) {
    return `Mah-jonggs must be a whole number from 0 to ${LIMITS.handsPerCard}.`;
  }
  return points === null && mahjonggs > 0 ? 'Enter the points that go with the mah-jonggs.' : null;
}

// More than winning every game with a good jokerless self-pick, yet below two run-together scores.
function mostLikely({ rules, gamesPerRound }) {
  const goodHand = { type: 'selfPick', winnerId: 'A', value: 35, jokerless: true };
  const everyGame = scoreHand(goodHand, ['A', 'B', 'C', 'D'], rules).A * gamesPerRound;
  return Math.min(2000, Math.max(500, everyGame));
}

const isZeroSum = (rules) => rules.system === 'payouts' && !rules.wallGame && !rules.unfinished;

const goesInFives = ({ system, ...numbers }) =>
  system === 'points' &&
  Object.values(numbers)
    .flat()
    .every((number) => number % 5 === 0);

/**
 * What looks wrong with a table's totals: `[{ kind, text }]`. The director may override each.
 * Of the event it reads only `rules` and `gamesPerRound`.
 */
export function scoreWarnings(scores, event) {
  const rules = fullRules(event.rules);
  const entered = scores.map(({ points }) => points).filter((points) => points !== null);
  const sum = entered.reduce((total, points) => total + points, 0);
  const warnings = [];
  const warnOf = (kind, figures, one, many) => {
    if (figures.length === 0) return;
    const text = `${listOf(figures.map(formatPoints))} ${figures.length > 1 ? many : one}`;
    warnings.push({ kind, text });
  };

  if (isZeroSum(rules) && entered.length === scores.length && sum !== 0) {
    warnings.push({ kind: 'notZero', text: `The table adds up to ${formatPoints(sum)}, not 0.` });
  }
  if (goesInFives(rules)) {
    const odd = entered.filter((points) => points % 5 !== 0);
    warnOf('notFives', odd, 'isn’t a multiple of 5.', 'aren’t multiples of 5.');
  }
  const likely = mostLikely(event);
  const huge = entered.filter((points) => Math.abs(points) > likely);
  warnOf('unlikely', huge, 'is very large for one round.', 'are very large for one round.');

  const wins = Math.max(...scores.map(({ mahjonggs }) => mahjonggs));
  if (wins > event.gamesPerRound) {
    const games = countOf(event.gamesPerRound, 'game');
    warnings.push({
      kind: 'manyWins',
      text: `${wins} mah-jonggs is more than a round’s ${games}.`,
    });
  }
  return warnings;
}
