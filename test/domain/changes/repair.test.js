import { draftEvent } from '../../../dev/samples/draftEvent.js';
import { markLate, withdraw } from '../../../src/domain/changes/attendance.js';
import { movedPlayers, movesBetween, penChanges } from '../../../src/domain/changes/moves.js';
import { completePlan } from '../../../src/domain/changes/plan.js';
import { addToRoster, setKeptApart, setStationary } from '../../../src/domain/changes/roster.js';
import { withRound } from '../../../src/domain/event/rounds.js';
import { placeOf, sitOutsOf, tableOf, tablesOf } from '../../../src/domain/event/tables.js';
import { seededRandom, shuffled } from '../../../src/domain/random.js';
import { planQuality } from '../../../src/domain/seating/quality.js';
import {
  expectLegalRounds,
  getIds,
  createPlannedEvent,
  playRounds,
  FAST_PLANNING,
  seatUpcomingRound,
  getTableSizes,
  printAllSlips,
} from '../../support/eventSteps.js';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

const getOtherMoves = (before, after) =>
  movesBetween(before, after).filter(({ from, to }) => from && to);

/** Tries every legal row of table sizes. `staying` counts who is left at each planned table. */
function countMinimumMoves(staying, toSeat) {
  if (toSeat === 0) return staying.reduce((sum, count) => sum + count, 0);
  if (toSeat < 3) return Infinity;
  const [here = 0, ...rest] = staying;
  return Math.min(
    ...[3, 4].map((size) => Math.max(0, here - size) + countMinimumMoves(rest, toSeat - size)),
  );
}

async function createEventWithAbsences(seed) {
  const random = seededRandom(seed);
  const rotation = seed % 2 ? 'fixed' : 'variety';
  const printed = printAllSlips(
    await createPlannedEvent({ players: 14 + (seed % 23), rotation, seed }),
  );
  return { printed, absent: shuffled(getIds(printed.players), random).slice(0, 1 + (seed % 8)) };
}

test('a withdrawal that leaves every table legal moves nobody', async () => {
  const seated = await seatUpcomingRound(draftEvent({ players: 16 }));
  expect(getOtherMoves(seated, withdraw(seated, seated.players[5].id))).toEqual([]);
});

test('no legal repair moves fewer people', async () => {
  for (const seed of SEEDS) {
    const { printed, absent } = await createEventWithAbsences(seed);
    const newcomers = Array.from({ length: seed % 3 }, () => ({ name: 'Nell Ward' }));
    const event = addToRoster(markLate(printed, absent), newcomers);
    expectLegalRounds(event);
    for (const round of printed.rounds) {
      const staying = tablesOf(round).map(
        ({ playerIds }) => playerIds.filter((id) => !absent.includes(id)).length,
      );
      const moved = getOtherMoves(printed, event).filter((move) => move.round === round.number);
      expect(moved).toHaveLength(countMinimumMoves(staying, event.players.length - absent.length));
    }
  }
});

test('absences entered one by one move no more people than when entered together', async () => {
  for (const seed of SEEDS) {
    const { printed, absent } = await createEventWithAbsences(seed);
    const oneByOne = absent.reduce((event, id) => markLate(event, [id]), printed);
    expect(getOtherMoves(printed, oneByOne)).toHaveLength(
      getOtherMoves(printed, markLate(printed, absent)).length,
    );
  }
});

test('of the repairs that move one person, the one with fewest repeats is made', async () => {
  for (const seed of SEEDS.slice(0, 8)) {
    const played = await playRounds(draftEvent({ players: 19, roundCount: 5, seed }), 4);
    const round = played.rounds[4];
    const [gap] = tableOf(round, 5).seats;
    const getCostOfMoving = (mover) => {
      const seats = round.seats.filter((place) => place !== gap && place !== mover);
      return planQuality(
        withRound(played, 5, { seats: [...seats, { ...gap, playerId: mover.playerId }] }),
      ).cost;
    };
    const best = Math.min(...round.seats.filter(({ table }) => table < 5).map(getCostOfMoving));
    expect(planQuality(withdraw(played, gap.playerId)).cost).toBe(best);
  }
});

test('a table closes only at the end of the room', async () => {
  const seated = await seatUpcomingRound(draftEvent({ players: 16, oddMode: 'sitOut' }));
  const event = withdraw(seated, tableOf(seated.rounds[0], 1).playerIds[0]);
  expect(getTableSizes(event.rounds[0])).toEqual([4, 4, 4]);
  const moved = getOtherMoves(seated, event).filter(({ round }) => round === 1);
  expect(moved.map(({ from }) => from.table)).toEqual([4, 4, 4, 4]);
  expect(new Set(event.rounds.flatMap(sitOutsOf)).size).toBe(12);
});

test('someone who sat out earlier in the season isn’t the first asked today', async () => {
  const createSession = async (players) => {
    const draft = draftEvent({ players, oddMode: 'sitOut', roundCount: 2 });
    const members = draft.players.map((player) => ({ ...player, clubPlayerId: player.name }));
    return completePlan({ ...draft, players: members }, FAST_PLANNING);
  };
  const lastWeek = await playRounds(await createSession(['Ada', 'Bea', 'Cy', 'Di', 'Ed']), 2);
  const today = printAllSlips(await createSession(['Ada', 'Bea', 'Cy', 'Di']));
  const event = addToRoster(today, [{ name: 'Zoe' }], [lastWeek]);
  expect(sitOutsOf(event.rounds[1])).toEqual([today.players[2].id]);
});

test('a pair kept apart after printing is parted, and repairs keep them so', async () => {
  const printed = printAllSlips(await createPlannedEvent({ players: 24 }));
  const pair = tableOf(printed.rounds[1], 2).playerIds.slice(0, 2);
  let event = setKeptApart(printed, pair, true);
  expect(getOtherMoves(printed, event)).toHaveLength(2);
  for (const id of getIds(event.players)
    .filter((each) => !pair.includes(each))
    .slice(0, 18)) {
    event = withdraw(event, id);
    expect(planQuality(event).keepApartMeetings).toEqual([]);
  }
});

test('a player made stationary during the day keeps the table that they are at', async () => {
  const played = await playRounds(draftEvent({ players: 20 }), 1);
  const [id] = tableOf(played.rounds[0], 3).playerIds;
  const event = setStationary(played, id, { stationary: true });
  expect(event.rounds.map((round) => placeOf(round, id).table)).toEqual([3, 3, 3, 3]);
  expect(getOtherMoves(played, event).length).toBeLessThanOrEqual(6);
  expectLegalRounds(event);
});

test('someone taken off their route is named, and named again on going back to it', async () => {
  const seated = await seatUpcomingRound(draftEvent({ players: 27, rotation: 'fixed' }));
  const event = withdraw(seated, tableOf(seated.rounds[0], 7).playerIds[0]);
  const [{ playerId, to }, ...others] = movedPlayers(event, 1);
  expect([to.table, others]).toEqual([7, []]);
  expect(movedPlayers(event, 2).map((move) => move.playerId)).toContain(playerId);
});

test('reprinting the slips clears the changes to make by pen', async () => {
  const printed = printAllSlips(await createPlannedEvent({ players: 16 }));
  const event = addToRoster(printed, [{ name: 'Nell Ward' }]);
  expect(penChanges(event)).toHaveLength(12);
  expect(penChanges(printAllSlips(event))).toEqual([]);
});
