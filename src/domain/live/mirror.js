// The mirror is all that players' phones are told about an event. Every phone reads it again at
// each change, so its bulk is rows of figures, with players named by their numbers.
import { areStandingsHidden } from '../board/views.js';
import { clockRound } from '../clock/clock.js';
import { displayName, playerOf, playersAToZ } from '../event/players.js';
import { currentRound } from '../event/rounds.js';
import { owedTables, SEATS, sitOutsOf, tablesOf } from '../event/tables.js';
import { eventStandings, roundsShown } from '../standings/event.js';

/** A deleted player's number can be given out again, so the key carries a little of the id too. */
export const playerKey = ({ number, id }) => `${number}-${id.replace(/\W/g, '').slice(-4)}`;

const playerRow = (event, player) => [
  playerKey(player),
  displayName(event, player.id),
  player.status,
  Number(player.checkedIn),
];

// The current round in full, and of earlier rounds only the tables that still owe a card.
function seatingOf(event) {
  if (event.state === 'finished') return [];
  const numberOf = (playerId) => playerOf(event, playerId)?.number ?? 0;
  const current = currentRound(event);
  const roundRow = (round) => {
    const owed = new Set(owedTables(round));
    const tableRow = ({ table, seats }) => [
      table,
      Number(owed.has(table)),
      ...SEATS.map((letter) => numberOf(seats.find(({ seat }) => seat === letter)?.playerId)),
    ];
    const tables = tablesOf(round).filter(({ table }) => round === current || owed.has(table));
    const sitOuts = round === current ? sitOutsOf(round) : [];
    return [round.number, tables.map(tableRow), sitOuts.map(numberOf)];
  };
  return event.rounds.filter(({ state }) => state !== 'pending').map(roundRow);
}

function standingsOf(event) {
  const rounds = roundsShown(event).map(({ number }) => number);
  const figureOf = ({ points, credit }) => (credit ? [points] : points);
  const rows = eventStandings(event).map((row) => [
    playerOf(event, row.playerId).number,
    row.rank,
    Number(row.tied),
    row.total,
    row.mahjonggs,
    row.roundsPlayed,
    row.adjustment ?? 0,
    ...rounds.map((number) => figureOf(row.cells[number - 1])),
  ]);
  return [rounds, rows];
}

function getMirrorClock(event, serverAheadMs) {
  const round = clockRound(event);
  if (!round) return null;
  const { clockStartedAt, clockPausedRemainingSec } = round;
  return { clockStartedAt, clockPausedRemainingSec, serverAheadMs };
}

/** `serverAheadMs` is how far the server's time is ahead of the device that runs the clock. */
export const mirrorOf = (event, serverAheadMs = 0) => ({
  name: event.name,
  message: event.message,
  clock: getMirrorClock(event, serverAheadMs),
  details: {
    date: event.date,
    state: event.state,
    round: currentRound(event)?.number ?? null,
    roundCount: event.roundCount,
    roundMinutes: event.roundMinutes,
    gamesPerRound: event.gamesPerRound,
    seatLabels: event.seatLabels,
    rules: event.rules,
  },
  players: JSON.stringify(playersAToZ(event).map((player) => playerRow(event, player))),
  seating: JSON.stringify(seatingOf(event)),
  standings: areStandingsHidden(event) ? null : JSON.stringify(standingsOf(event)),
});

const readPlayer = ([key, name, status, checkedIn]) => ({
  key,
  number: parseInt(key, 10),
  name,
  status,
  checkedIn: Boolean(checkedIn),
});

function readStandings([rounds, rows], numbered) {
  const readCell = (figure) =>
    Array.isArray(figure) ? { points: figure[0], credit: true } : { points: figure };
  const readRow = ([number, rank, tied, total, mahjonggs, roundsPlayed, adjustment, ...cells]) => ({
    ...{ rank, total, mahjonggs, roundsPlayed, adjustment },
    player: numbered(number),
    tied: Boolean(tied),
    cells: cells.map(readCell),
  });
  return { rounds, rows: rows.map(readRow) };
}

/**
 * A mirror spelled out, as the players' page and the server use it. `tables` is
 * `[{ round, table, owed, seats: [{ seat, player }] }]`, and `standings` is null while hidden.
 */
export function readMirror(mirror) {
  const players = JSON.parse(mirror.players).map(readPlayer);
  const byNumber = new Map(players.map((player) => [player.number, player]));
  const numbered = (number) => byNumber.get(number);
  const seatsOf = (numbers) =>
    SEATS.map((seat, index) => ({ seat, player: numbered(numbers[index]) })).filter(
      ({ player }) => player,
    );
  const rounds = JSON.parse(mirror.seating);
  return {
    ...mirror.details,
    name: mirror.name,
    message: mirror.message,
    clock: mirror.clock,
    players,
    tables: rounds.flatMap(([round, tables]) =>
      tables.map(([table, owed, ...numbers]) => ({
        round,
        table,
        owed: Boolean(owed),
        seats: seatsOf(numbers),
      })),
    ),
    sitOuts: rounds.flatMap(([, , sitOuts]) => sitOuts.map(numbered)),
    standings: mirror.standings && readStandings(JSON.parse(mirror.standings), numbered),
  };
}
