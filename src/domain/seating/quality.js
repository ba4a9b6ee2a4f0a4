// How good an event's seating is, over every round that has seats, played or planned.
import { cacheByIdentity } from '../cache.js';
import { activePlayers } from '../event/players.js';
import { hasStarted } from '../event/rounds.js';
import { forEachPair, sumOf } from './lists.js';
import { leastCost, repeatCost } from './lowerBound.js';
import { FEWEST_TABLES_TO_ROTATE } from './movement.js';
import { qualityInWords } from './qualityWords.js';

/** A round by roster position: its `groups` by table, each player's table, and who is out. */
function readRound(round, positionOf) {
  const groups = [];
  const tableOf = new Int16Array(positionOf.size);
  const playing = [];
  const out = [];
  round.seats.forEach(({ playerId, table, sitOut }) => {
    const player = positionOf.get(playerId);
    if (player === undefined) return;
    (sitOut ? out : playing).push(player);
    if (sitOut) return;
    (groups[table] ??= []).push(player);
    tableOf[player] = table;
  });
  const tables = groups.filter(Boolean);
  const { number, state } = round;
  return {
    number,
    state,
    tables,
    tableSizes: tables.map(({ length }) => length),
    tableOf,
    playing,
    out,
  };
}

/** `{ 1: 90, 2: 6 }` when 90 pairs meet once and 6 meet twice. */
function countPairs(rounds, playerCount) {
  const met = new Uint8Array(playerCount * playerCount);
  const pairs = new Array(rounds.length + 1).fill(0);
  const meet = (one, other) => {
    const pair = one < other ? one * playerCount + other : other * playerCount + one;
    pairs[met[pair]] -= 1;
    met[pair] += 1;
    pairs[met[pair]] += 1;
  };
  for (const { tables } of rounds) tables.forEach((table) => forEachPair(table, meet));
  return Object.fromEntries([...pairs.entries()].filter(([, count]) => count > 0));
}

/** The `fewest` and `most` times that any of `players` is listed in `turns`. */
function spreadOf(turns, players) {
  const counts = new Map(players.map((player) => [player, 0]));
  for (const player of turns) if (counts.has(player)) counts.set(player, counts.get(player) + 1);
  const most = Math.max(0, ...counts.values());
  return { fewest: Math.min(most, ...counts.values()), most };
}

/** Shares are compared among those here all day: someone who came late has had fewer of everything. */
function presentAllDay(rounds, players) {
  const allDay = players.filter((player) =>
    rounds.every(({ tableOf, out }) => tableOf[player] > 0 || out.includes(player)),
  );
  return allDay.length > 0 ? allDay : players;
}

const keepApartMeetings = (event, rounds, positionOf) =>
  event.keepApart.flatMap((playerIds) => {
    const [one, other] = playerIds.map((id) => positionOf.get(id));
    return rounds
      .filter(({ tableOf }) => tableOf[one] > 0 && tableOf[one] === tableOf[other])
      .map(({ number, tableOf }) => ({ playerIds, round: number, table: tableOf[one] }));
  });

/** Rounds still to play in which a stationary player is away from their `home` table. */
const stationaryMoves = (event, rounds, positionOf) =>
  activePlayers(event)
    .filter(({ stationary }) => stationary)
    .flatMap(({ id, stationaryTable }) => {
      const player = positionOf.get(id);
      const day = rounds.filter(({ tableOf }) => tableOf[player] > 0);
      const latest = day.findLast(({ state }) => state !== 'pending') ?? day[0];
      const home = stationaryTable ?? latest?.tableOf[player];
      return day
        .filter((round) => !hasStarted(round) && round.tableOf[player] !== home)
        .map(({ number, tableOf }) => ({
          playerId: id,
          round: number,
          table: tableOf[player],
          home,
        }));
    });

/** The plan in figures. `provenFewest` says that no seating of these tables has a lower `cost`. */
export const planQuality = cacheByIdentity((event) => {
  const positionOf = new Map(event.players.map(({ id }, position) => [id, position]));
  const rounds = event.rounds
    .filter(({ seats }) => seats.length > 0)
    .map((round) => readRound(round, positionOf));
  const pairsByTimesMet = countPairs(rounds, positionOf.size);
  const repeats = Object.entries(pairsByTimesMet).filter(([times]) => times > 1);
  const cost = sumOf(repeats, ([times, pairs]) => pairs * repeatCost(times));
  const compared = presentAllDay(
    rounds,
    activePlayers(event).map(({ id }) => positionOf.get(id)),
  );
  const tablesOfThree = rounds.flatMap(({ tables }) => tables.filter(({ length }) => length === 3));
  return {
    roundCount: rounds.length,
    cost,
    pairsByTimesMet,
    repeatPairs: sumOf(repeats, ([, pairs]) => pairs),
    provenFewest: cost === 0 || cost === leastCost(rounds),
    threeHanded: spreadOf(tablesOfThree.flat(), compared),
    sitOuts: spreadOf(
      rounds.flatMap(({ out }) => out),
      compared,
    ),
    keepApartMeetings: keepApartMeetings(event, rounds, positionOf),
    stationaryMoves: stationaryMoves(event, rounds, positionOf),
    fellBackToVariety:
      event.rotation === 'fixed' &&
      rounds.some(({ tables }) => tables.length < FEWEST_TABLES_TO_ROTATE),
  };
});

/** `{ tone: 'good' | 'warning', headline, notes }`, in the room's words. */
export const describeQuality = cacheByIdentity((event) =>
  qualityInWords(event, planQuality(event)),
);
