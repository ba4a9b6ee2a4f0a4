// An event's standings. Screens, the wall board, paper, CSV and the live page all show this one.
import { cacheByIdentity } from '../cache.js';
import { playerOf, playersAToZ } from '../event/players.js';
import { placeOf } from '../event/tables.js';
import { cardScores, enteredScores } from '../scoring/card.js';
import { formatPoints } from '../text.js';
import { assignRanks, roundedMean, toHundredths } from './ranking.js';

const NOTHING = { points: null };

/** A cell is `{ points }`, null when nothing is added, with `credit: true` for a missed round. */
export const formatCell = ({ points, credit }) =>
  credit ? `[${formatPoints(points)}]` : formatPoints(points);

/** The rounds that have a column: those seated so far or, once finished, those played. */
export const roundsShown = (event) =>
  event.rounds.filter((round) =>
    event.state === 'finished' ? round.cards.length > 0 : round.state !== 'pending',
  );

function creditFor(event, scores) {
  if (event.missedCredit !== 'average' || scores.size === 0) return NOTHING;
  let sum = 0;
  for (const { points } of scores.values()) sum += points;
  return { points: roundedMean(sum * 100, scores.size) / 100, credit: true };
}

const wasPlaced = (event, player) =>
  event.rounds.some((round) => round.state !== 'pending' && placeOf(round, player.id));

/** Whether a round in which the player has no score counts as missed. */
export function missedRound(event, player, round) {
  if (player.status === 'late') return false;
  if (player.status === 'withdrawn') {
    if (round.number >= player.leftRound || !wasPlaced(event, player)) return false;
  }
  return round.state === 'closed' || !placeOf(round, player.id)?.table;
}

function adjustmentsByPlayer(event) {
  const sums = new Map();
  for (const { playerId, points } of event.rounds.flatMap((round) => round.adjustments)) {
    sums.set(playerId, (sums.get(playerId) ?? 0) + points);
  }
  return sums;
}

function rowFor(event, player, columns, adjustment) {
  const cells = [];
  let hundredths = (adjustment ?? 0) * 100;
  let added = adjustment !== undefined;
  let mahjonggs = 0;
  let roundsPlayed = 0;
  for (const { round, scores, credit } of columns) {
    const score = scores.get(player.id);
    if (score) {
      cells.push(score);
      hundredths += score.points * 100;
      mahjonggs += score.mahjonggs;
      roundsPlayed += 1;
    } else if (credit !== NOTHING && missedRound(event, player, round)) {
      cells.push(credit);
      hundredths += toHundredths(credit.points);
      added = true;
    } else cells.push(NOTHING);
  }
  const hasTotal = roundsPlayed > 0 || (added && event.state !== 'finished');
  return {
    playerId: player.id,
    rank: null,
    tied: false,
    total: hasTotal ? hundredths / 100 : null,
    mahjonggs,
    roundsPlayed,
    cells: hasTotal ? cells : cells.fill(NOTHING),
    adjustment: hasTotal ? (adjustment ?? null) : null,
    headToHead: 0,
  };
}

const byTotal = (first, second) => second.total - first.total;

const byTiebreak = (first, second) =>
  second.total - first.total ||
  second.mahjonggs - first.mahjonggs ||
  second.headToHead - first.headToHead;

// One pass over the cards, so it costs no more when the whole room is tied.
function addHeadToHead(event, rows) {
  const rowOf = new Map(rows.map((row) => [row.playerId, row]));
  for (const card of event.rounds.flatMap((round) => round.cards)) {
    const scores = cardScores(card, event.rules);
    const atTable = scores.map(({ playerId, points }) => points !== null && rowOf.get(playerId));
    for (let seat = 1; seat < atTable.length; seat += 1) {
      const row = atTable[seat];
      for (let earlier = 0; row && earlier < seat; earlier += 1) {
        const rival = atTable[earlier];
        if (!rival || rival.total !== row.total || rival.mahjonggs !== row.mahjonggs) continue;
        const margin = scores[seat].points - scores[earlier].points;
        row.headToHead += margin;
        rival.headToHead -= margin;
      }
    }
  }
}

/**
 * Rows in order: `{ playerId, rank, tied, total, mahjonggs, roundsPlayed, cells, adjustment }`,
 * with a cell for every round. Fill-ins follow the ranked players; those with no total come last.
 */
export const eventStandings = cacheByIdentity((event) => {
  const columns = event.rounds.map((round) => {
    const scores = enteredScores(round, event.rules);
    return { round, scores, credit: creditFor(event, scores) };
  });
  const adjustments = adjustmentsByPlayer(event);
  const rows = playersAToZ(event).map((player) =>
    rowFor(event, player, columns, adjustments.get(player.id)),
  );

  const isFillIn = (row) => playerOf(event, row.playerId).fillIn;
  const totalled = rows.filter(({ total }) => total !== null);
  const ranked = totalled.filter((row) => !isFillIn(row));
  const breaksTies = event.tiebreak === 'mjHeadToHead';
  if (breaksTies) addHeadToHead(event, ranked);
  return [
    ...assignRanks(ranked, breaksTies ? byTiebreak : byTotal),
    ...totalled.filter(isFillIn).sort(byTotal),
    ...rows.filter(({ total }) => total === null),
  ];
});

/** Everyone placed `places` or better, so a tie for the last place brings in all who share it. */
export const topPlaces = (rows, places) =>
  rows.filter(({ rank }) => rank !== null && rank <= places);
