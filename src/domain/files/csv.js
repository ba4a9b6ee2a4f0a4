// Results as CSV that a spreadsheet opens cleanly.
import Papa from 'papaparse';
import { displayName, playerOf, playersAToZ } from '../event/players.js';
import { placeOf, seatName } from '../event/tables.js';
import { enteredScores, hasHands } from '../scoring/card.js';
import { HAND_TYPES, isWin, scoreHand } from '../scoring/hand.js';
import { eventStandings, missedRound, roundsShown } from '../standings/event.js';
import { seasonStandings, sessionsHeld } from '../standings/season.js';
import { countOf, formatRank, listOf } from '../text.js';

// Excel reads accents as UTF-8 only after this mark.
const BYTE_ORDER_MARK = '\uFEFF';

/** Null is an empty cell, and text that a spreadsheet would run as a formula is kept as text. */
const toCsv = (rows) =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;

const getRankCell = (row) => (row.tied ? formatRank(row) : row.rank);

const notes = (...remarks) => remarks.filter(Boolean).join('; ');

const PLAYER_HEADINGS = ['Name', 'No.', 'Club ID'];

const playerCells = ({ name, number, clubId }) => [name, number, clubId];

const STATUS_NOTES = { late: 'Late', withdrawn: 'Withdrawn' };

export function standingsCsv(event) {
  const numbers = roundsShown(event).map(({ number }) => number);
  const lineFor = (row) => {
    const player = playerOf(event, row.playerId);
    const credited = numbers.filter((number) => row.cells[number - 1].credit);
    return [
      getRankCell(row),
      ...playerCells(player),
      ...numbers.map((number) => row.cells[number - 1].points),
      ...[row.adjustment, row.total, row.mahjonggs, row.roundsPlayed],
      notes(
        STATUS_NOTES[player.status],
        player.fillIn && 'Fill-in',
        credited.length > 0 && `Average credited for round ${listOf(credited)}`,
      ),
    ];
  };
  const rounds = numbers.map((number) => `Round ${number}`);
  const totals = ['Adjustments', 'Total', 'Mah-jonggs', 'Rounds played', 'Notes'];
  return toCsv([
    ['Rank', ...PLAYER_HEADINGS, ...rounds, ...totals],
    ...eventStandings(event).map(lineFor),
  ]);
}

const handCards = (round) => round.cards.filter(hasHands);

export const hasAnyHands = (event) => event.rounds.some(({ cards }) => cards.some(hasHands));

function scoreLines(event, round, handColumns) {
  const scores = enteredScores(round, event.rules);
  const cells = new Map(
    eventStandings(event).map((row) => [row.playerId, row.cells[round.number - 1]]),
  );
  const cards = new Map(round.cards.flatMap((card) => card.playerIds.map((id) => [id, card])));

  const lineFor = (player) => {
    const [score, cell, card] = [scores, cells, cards].map((byPlayer) => byPlayer.get(player.id));
    const place = placeOf(round, player.id);
    const adjustments = round.adjustments.filter(({ playerId }) => playerId === player.id);
    const missed = !score && missedRound(event, player, round);
    if (!place && !card && !missed && adjustments.length === 0) return null;
    const table = card?.table ?? place?.table;
    const pointsIn = (hand) => hand && scoreHand(hand, card.playerIds, event.rules)[player.id];
    const line = [
      round.number,
      table,
      table && table === place?.table ? seatName(event, place.seat) : null,
      ...playerCells(player),
      score?.points,
      score?.mahjonggs,
      cell.credit ? cell.points : null,
      adjustments.length > 0 ? adjustments.reduce((sum, { points }) => sum + points, 0) : null,
      ...handColumns.map((index) => pointsIn(card?.hands?.[index])),
      notes(
        place?.sitOut ? 'Sat out' : missed && 'Missed',
        ...adjustments.map(({ reason }) => reason),
      ),
    ];
    return { table: table ?? Number.MAX_SAFE_INTEGER, seat: place?.seat?.charCodeAt(0) ?? 0, line };
  };

  return playersAToZ(event)
    .map(lineFor)
    .filter(Boolean)
    .sort((first, second) => first.table - second.table || first.seat - second.seat)
    .map(({ line }) => line);
}

/** A line for each player in each round, with their points from each hand where hands were entered. */
export function scoresCsv(event) {
  const mostHands = event.rounds
    .flatMap(handCards)
    .reduce((most, { hands }) => Math.max(most, hands.length), 0);
  const handColumns = Array.from({ length: mostHands }, (_, index) => index);
  const shown = roundsShown(event);
  return toCsv([
    [
      ...['Round', 'Table', 'Seat', ...PLAYER_HEADINGS],
      ...['Points', 'Mah-jonggs', 'Credit', 'Adjustment'],
      ...handColumns.map((index) => `Hand ${index + 1}`),
      'Notes',
    ],
    ...event.rounds
      .filter((round) => shown.includes(round) || round.adjustments.length > 0)
      .flatMap((round) => scoreLines(event, round, handColumns)),
  ]);
}

export function handsCsv(event) {
  const nameOf = (playerId) => playerId && displayName(event, playerId);
  const yes = (holds) => (holds ? 'Yes' : null);
  const cellsOf = (hand) => [
    HAND_TYPES[hand.type],
    nameOf(hand.winnerId),
    nameOf(hand.throwerId),
    isWin(hand) ? hand.value : null,
    hand.type === 'discard' ? hand.exposures : null,
    yes(hand.jokerless),
    yes(hand.singlesAndPairs),
    notes(...hand.deadIds.map(nameOf)),
  ];
  return toCsv([
    [
      ...['Round', 'Table', 'Hand', 'Result', 'Winner', 'Thrower', 'Card value'],
      ...['Exposures', 'Jokerless', 'Singles and Pairs', 'Dead hands'],
    ],
    ...event.rounds.flatMap((round) =>
      handCards(round).flatMap(({ table, hands }) =>
        hands.map((hand, index) => [round.number, table, index + 1, ...cellsOf(hand)]),
      ),
    ),
  ]);
}

export function seasonCsv(season, events, clubPlayers) {
  const lineFor = (row) => {
    const dropped = row.cells.flatMap((cell, index) => (cell.dropped ? [index + 1] : []));
    return [
      ...[getRankCell(row), row.name, ...row.cells.map(({ points }) => points)],
      ...[row.total, row.average, row.attended],
      notes(
        dropped.length > 0 && `Dropped session ${listOf(dropped)}`,
        row.needs > 0 && `Needs ${countOf(row.needs, 'more session')} for a rank`,
      ),
    ];
  };
  const sessions = sessionsHeld(season, events).map(
    ({ date }, index) => `Session ${index + 1} (${date})`,
  );
  return toCsv([
    ['Rank', 'Name', ...sessions, 'Total', 'Average', 'Attended', 'Notes'],
    ...seasonStandings(season, events, clubPlayers).map(lineFor),
  ]);
}

/** `rows` is the result of `getLadderRows`. */
export const formatLadderCsv = (rows) =>
  toCsv([
    ['Rank', 'Name', 'Club ID', 'Rating', 'Change', 'Events', 'Notes'],
    ...rows.map((row) => [
      getRankCell(row),
      row.name,
      row.clubId,
      row.rating,
      row.change,
      row.events,
      row.provisional ? 'Provisional' : null,
    ]),
  ]);
