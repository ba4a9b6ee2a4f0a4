// Why a player stands where they do.
import { displayName, playerOf } from '../event/players.js';
import { countOf, listOf, signed } from '../text.js';
import { eventStandings, roundsShown } from './event.js';

/** "Withdrawn", "Not arrived", "Fill-in" or null: what a standings row says beside the name. */
export function standingNote(player) {
  if (player.fillIn) return 'Fill-in';
  return { withdrawn: 'Withdrawn', late: 'Not arrived' }[player.status] ?? null;
}

/** "4 mahjs · 2 rounds · Withdrawn" */
export const rowSummary = (event, row) =>
  [
    countOf(row.mahjonggs, 'mahj'),
    countOf(row.roundsPlayed, 'round'),
    row.adjustment !== null && `${signed(row.adjustment)} adjusted`,
    standingNote(playerOf(event, row.playerId)),
  ]
    .filter(Boolean)
    .join(' · ');

/** The lines that explain the marks in use in this event's standings. */
export function standingsLegend(event) {
  const rows = eventStandings(event);
  return [
    '– means no score has been entered.',
    rows.some(({ tied }) => tied) && 'T marks a shared place.',
    rows.some(({ cells }) => cells.some(({ credit }) => credit)) &&
      '[ ] is the round’s average, credited for a missed round.',
    event.tiebreak === 'mjHeadToHead' && 'Ties go to most mah-jonggs, then head-to-head.',
  ].filter(Boolean);
}

/** One sentence on how a tie on points was settled, or null when nobody has the same total. */
export function explainTie(event, playerId) {
  const rows = eventStandings(event).filter(({ rank }) => rank !== null);
  const row = rows.find((each) => each.playerId === playerId);
  const level = rows.filter((other) => other !== row && other.total === row?.total);
  if (level.length === 0) return null;

  const nameOf = (other) => displayName(event, other.playerId);
  if (row.tied) {
    const sharers = listOf(level.filter(({ rank }) => rank === row.rank).map(nameOf), 3);
    const on = event.tiebreak === 'shared' ? 'points' : 'points, mah-jonggs and head-to-head';
    return `Level with ${sharers} on ${on}, so the place is shared.`;
  }
  const rival = level.findLast(({ rank }) => rank < row.rank) ?? level[0];
  const margin =
    rival.mahjonggs === row.mahjonggs
      ? `head-to-head, ${signed(row.headToHead)} to ${signed(rival.headToHead)}`
      : `mah-jonggs, ${row.mahjonggs} to ${rival.mahjonggs}`;
  const side = row.rank < rival.rank ? 'Ahead' : 'Behind';
  return `${side} on ${margin}, after tying with ${nameOf(rival)} on points.`;
}

/** The player's rank after each scored round: `[{ round, rank, tied }]`. */
export function rankByRound(event, playerId) {
  return roundsShown(event)
    .filter(({ cards }) => cards.length > 0)
    .map(({ number }) => {
      const soFar = eventStandings({ ...event, rounds: event.rounds.slice(0, number) });
      const { rank, tied } = soFar.find((row) => row.playerId === playerId);
      return { round: number, rank, tied };
    });
}
