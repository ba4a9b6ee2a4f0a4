// Regression cases from live events.
import { draftEvent } from '../../../dev/samples/draftEvent.js';
import { checkIn, markLate, reEnter, withdraw } from '../../../src/domain/changes/attendance.js';
import { penChanges } from '../../../src/domain/changes/moves.js';
import { completePlan, replan } from '../../../src/domain/changes/plan.js';
import {
  addToRoster,
  enrol,
  renamePlayer,
  setStationary,
} from '../../../src/domain/changes/roster.js';
import { substitute } from '../../../src/domain/changes/substitutes.js';
import { swapSeats } from '../../../src/domain/changes/swaps.js';
import { closeRound } from '../../../src/domain/event/rounds.js';
import { playersWithStaleSlips } from '../../../src/domain/event/slips.js';
import { placeOf, sitOutsOf, tableOf } from '../../../src/domain/event/tables.js';
import { readBackup, writeBackup } from '../../../src/domain/files/backup.js';
import { saveHands, savePlayerScore } from '../../../src/domain/scoring/entry.js';
import { completeHand } from '../../../src/domain/scoring/hand.js';
import { roomLayout } from '../../../src/domain/seating/layout.js';
import { eventStandings, missedRound } from '../../../src/domain/standings/event.js';
import {
  createPlannedEvent,
  expectLegalRounds,
  FAST_PLANNING,
  getIds,
  getTableSizes,
  playRounds,
  printAllSlips,
  seatUpcomingRound,
} from '../../support/eventSteps.js';

const ROTATIONS = ['fixed', 'variety'];

const getStandingsRow = (event, id) =>
  eventStandings(event).find(({ playerId }) => playerId === id);

const saveScore = (event, number, playerId, points) =>
  savePlayerScore(event, number, { playerId, points, mahjonggs: 0 });

test('a leaver keeps their scores, a newcomer has missed three rounds, and round 4 seats', async () => {
  const played = await playRounds(draftEvent({ players: 8 }), 3);
  const leaver = played.players[0].id;
  const event = await seatUpcomingRound(
    addToRoster(withdraw(played, leaver), [{ name: 'Nell Ward' }]),
  );
  const newcomer = event.players.at(-1);

  expect(getStandingsRow(event, leaver)).toMatchObject({
    total: getStandingsRow(played, leaver).total,
    roundsPlayed: 3,
  });
  expect(event.rounds.map((round) => missedRound(event, newcomer, round))).toEqual([
    true,
    true,
    true,
    false,
  ]);
  expect(event.rounds[3].state).toBe('seated');
  expect(getTableSizes(event.rounds[3])).toEqual([4, 4]);
  expect(placeOf(event.rounds[3], leaver)).toBeUndefined();
});

test.each(ROTATIONS)('four who join 20 after round 1 open a sixth table (%s)', async (rotation) => {
  const played = await playRounds(draftEvent({ players: 20, rotation }), 1);
  const event = addToRoster(
    played,
    ['Ada', 'Bea', 'Cy', 'Di'].map((name) => ({ name })),
  );
  expect(getTableSizes(event.rounds[1])).toEqual([4, 4, 4, 4, 4, 4]);
  expect(event.rounds[0]).toBe(played.rounds[0]);
});

test.each(ROTATIONS)(
  'three no-shows among 42 printed slips need few changes by pen (%s)',
  async (rotation) => {
    const printed = printAllSlips(await createPlannedEvent({ players: 42, rotation }));
    const absent = [
      tableOf(printed.rounds[0], 11),
      tableOf(printed.rounds[0], 2),
      tableOf(printed.rounds[0], 5),
    ].map(({ playerIds }) => playerIds[0]);
    const getOtherSeats = (event, number) =>
      penChanges(event).filter(
        ({ round, playerId }) => round === number && !absent.includes(playerId),
      );

    const started = markLate(printed, absent);
    expectLegalRounds(started);
    expect(getOtherSeats(started, 1)).toHaveLength(1);

    const event = checkIn(await playRounds(started, 1), absent[0]);
    expectLegalRounds(event);
    for (const number of [2, 3, 4])
      expect(getOtherSeats(event, number).length).toBeLessThanOrEqual(2);
  },
);

test.each([
  ['in play', true],
  ['seated', false],
])(
  'withdrawing everyone from a round that is %s and re-entering them loses nothing',
  async (_, scored) => {
    const seated = await seatUpcomingRound(await playRounds(draftEvent({ players: 14 }), 1));
    const [first, second] = tableOf(seated.rounds[1], 1).playerIds;
    const before = scored ? saveScore(seated, 2, first, 25) : seated;
    const ids = getIds(before.players);
    const emptied = ids.reduce((event, id) => withdraw(event, id), before);
    const after = ids.reduce((event, id) => reEnter(event, id), emptied);

    expect(after).toEqual(before);
    expect(getStandingsRow(saveScore(after, 2, second, 30), second).cells[1].points).toBe(30);
  },
);

test('five players are one table and one sit-out, with a reason', async () => {
  const six = await seatUpcomingRound(draftEvent({ players: 6 }));
  const drawn = await seatUpcomingRound(draftEvent({ players: 5 }));
  for (const event of [drawn, withdraw(six, six.players[0].id)]) {
    expect(event.rounds.map(getTableSizes)).toEqual([[4], [4], [4], [4]]);
    expect(new Set(event.rounds.flatMap(sitOutsOf)).size).toBe(4);
  }
  expect(roomLayout(5, 'threeHanded').reason).toMatch(/Five players/);
});

test.each(ROTATIONS)(
  'two stationary players keep their tables as others leave (%s)',
  async (rotation) => {
    let event = draftEvent({ players: 20, rotation });
    const [one, two, ...others] = getIds(event.players);
    event = setStationary(event, one, { stationary: true, table: 1 });
    event = setStationary(event, two, { stationary: true, table: 2 });
    event = await seatUpcomingRound(event);
    for (const leaver of others.slice(0, 11)) {
      event = withdraw(event, leaver);
      expect(event.rounds.map((round) => placeOf(round, one).table)).toEqual([1, 1, 1, 1]);
      expect(event.rounds.map((round) => placeOf(round, two).table)).toEqual([2, 2, 2, 2]);
    }
  },
);

test('printed slips survive a restart and a spelling, and a withdrawal names those to reprint', async () => {
  const printed = printAllSlips(await createPlannedEvent({ players: 14 }));
  const [restarted] = readBackup(
    writeBackup({ events: [printed], seasons: [], clubPlayers: [] }),
  ).events;
  const respelt = renamePlayer(restarted, printed.players[0].id, { name: 'Ruthe Adler' });
  const mended = await completePlan(respelt, FAST_PLANNING);
  expect(mended.rounds).toEqual(printed.rounds);
  expect(playersWithStaleSlips(mended)).toEqual([]);

  const event = withdraw(mended, tableOf(mended.rounds[0], 4).playerIds[0]);
  const moved = penChanges(event).flatMap(({ playerId, to }) => (to ? [playerId] : []));
  expect(moved.length).toBeGreaterThan(0);
  expect(new Set(getIds(playersWithStaleSlips(event)))).toEqual(new Set(moved));
});

test('a substitute’s 50 is their own, and the absent player missed the round', async () => {
  const seated = await seatUpcomingRound(draftEvent({ players: 8 }));
  const absent = seated.players[0];
  const joined = enrol(seated, [{ name: 'Nell Ward' }]);
  const substituteId = joined.players.at(-1).id;
  const covered = substitute(joined, { playerId: absent.id, substituteId, number: 1 });
  const event = await seatUpcomingRound(closeRound(saveScore(covered, 1, substituteId, 50), 1));

  expect(getStandingsRow(event, substituteId).total).toBe(50);
  expect(getStandingsRow(event, absent.id).total).toBeNull();
  expect(missedRound(event, absent, event.rounds[0])).toBe(true);
  expect(event.rounds[1].seats).toEqual(seated.rounds[1].seats);
});

test.each([1, 2])(
  'a win stays with a player who is swapped to a seat at table %i',
  async (table) => {
    const seated = await seatUpcomingRound(draftEvent({ players: 8, scoreMode: 'hands' }));
    const [winnerId] = tableOf(seated.rounds[0], 1).playerIds;
    const won = saveHands(seated, 1, 1, [completeHand({ type: 'selfPick', winnerId, value: 25 })]);
    const event = swapSeats(won, 1, winnerId, tableOf(won.rounds[0], table).seats[2]);

    expect(placeOf(event.rounds[0], winnerId)).toMatchObject({ table, seat: 'C' });
    expect(getStandingsRow(event, winnerId)).toMatchObject({ total: 150, mahjonggs: 1 });
    expect(eventStandings(event)).toEqual(eventStandings(won));
  },
);

test.each([1, 2, 3, 4, 5])(
  'a redraw with a stationary player in seat D leaves no table of two (seed %i)',
  async (seed) => {
    const played = await playRounds(draftEvent({ players: 10, rotation: 'fixed', seed }), 1);
    const [leaverId, , , stationaryId] = tableOf(played.rounds[0], 1).playerIds;
    const event = withdraw(setStationary(played, stationaryId, { stationary: true }), leaverId);
    expect(getTableSizes((await replan(event)).rounds[1])).toEqual([3, 3, 3]);
  },
);

test('a replan seats everyone when a later round has fewer tables', async () => {
  const planned = await createPlannedEvent({ players: 28, roundCount: 2 });
  const enrolled = enrol(planned, [{ name: 'Sam Stone' }]);
  const substituteId = enrolled.players.at(-1).id;
  const covered = substitute(enrolled, {
    playerId: planned.players[0].id,
    substituteId,
    number: 2,
  });
  expectLegalRounds(await replan(reEnter(covered, substituteId), FAST_PLANNING));
});
