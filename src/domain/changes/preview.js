// Tells the director who would move, before a change is made.
import { playerOf } from '../event/players.js';
import { countOf } from '../text.js';
import { describeMove, movesBetween } from './moves.js';

const MOST_LINES = 40;

/** `subjectIds` are those the change is about. They and any newcomers don't count as others. */
export function previewMoves(before, after, subjectIds = []) {
  const moves = movesBetween(before, after).filter(({ to }) => to);
  const isOther = (id) => playerOf(before, id) && !subjectIds.includes(id);
  const othersMoved = new Set(moves.map(({ playerId }) => playerId).filter(isOther)).size;
  const lines = moves
    .slice(0, MOST_LINES)
    .map((move) => `Round ${move.round}: ${describeMove(after, move)}`);
  const unlisted = moves.length - lines.length;
  return {
    othersMoved,
    summary:
      othersMoved === 0
        ? 'Nobody else moves.'
        : `This changes seats for ${countOf(othersMoved, 'player')}.`,
    lines: unlisted > 0 ? [...lines, `And ${countOf(unlisted, 'more change')}.`] : lines,
  };
}
