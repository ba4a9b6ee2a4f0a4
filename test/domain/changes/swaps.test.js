import { draftEvent } from '../../../dev/samples/draftEvent.js';
import { withdraw } from '../../../src/domain/changes/attendance.js';
import { chair } from '../../../src/domain/changes/places.js';
import { addToRoster, setKeptApart, setStationary } from '../../../src/domain/changes/roster.js';
import { swapSeats, swapWarnings } from '../../../src/domain/changes/swaps.js';
import { withMadeUpScores } from '../../../src/domain/event/madeUpScores.js';
import {
  cardOf,
  owedTables,
  placeOf,
  sitOutsOf,
  tableOf,
} from '../../../src/domain/event/tables.js';
import { seededRandom } from '../../../src/domain/random.js';
import { savePlayerScore } from '../../../src/domain/scoring/entry.js';
import { playRounds, seatUpcomingRound, getTableSizes } from '../../support/eventSteps.js';

const getFirstSeat = (event, table, number = 1) =>
  tableOf(event.rounds[number - 1], table).seats[0];

const getRoute = (event, id) =>
  event.rounds.map((round) => `${placeOf(round, id).table}${placeOf(round, id).seat}`);

const getWarnings = (event, { playerId }, target) =>
  swapWarnings(event, swapSeats(event, 1, playerId, target), 1, playerId, target);

test('in variety, a swap changes one round and needs no warning', async () => {
  const seated = await seatUpcomingRound(draftEvent());
  const [one, other] = [getFirstSeat(seated, 1), getFirstSeat(seated, 3)];
  const event = swapSeats(seated, 1, one.playerId, other);
  expect([getFirstSeat(event, 1).playerId, getFirstSeat(event, 3).playerId]).toEqual([
    other.playerId,
    one.playerId,
  ]);
  expect(event.rounds[1]).toBe(seated.rounds[1]);
  expect(getWarnings(seated, one, other)).toEqual([]);
});

test('in a fixed rotation, two players exchange routes from that round on', async () => {
  const seated = await seatUpcomingRound(
    await playRounds(draftEvent({ players: 20, rotation: 'fixed' }), 1),
  );
  const [one, other] = [getFirstSeat(seated, 1, 2), tableOf(seated.rounds[1], 4).seats[2]];
  const event = swapSeats(seated, 2, one.playerId, other);
  expect(event.rounds[0]).toBe(seated.rounds[0]);
  expect(getRoute(event, one.playerId).slice(1)).toEqual(getRoute(seated, other.playerId).slice(1));
  expect(getRoute(event, other.playerId).slice(1)).toEqual(getRoute(seated, one.playerId).slice(1));
});

test('in a fixed rotation, whoever takes an empty chair takes its route', async () => {
  const seated = await seatUpcomingRound(draftEvent({ players: 19, rotation: 'fixed' }));
  const { playerId } = getFirstSeat(seated, 1);
  expect(getRoute(swapSeats(seated, 1, playerId, chair(5, 'D')), playerId)).toEqual([
    '5D',
    '3D',
    '1D',
    '4D',
  ]);
});

test('a move to an empty chair can’t leave a table of two', async () => {
  const seated = await seatUpcomingRound(draftEvent({ players: 10 }));
  const moveToEmptySeat = (table) =>
    swapSeats(seated, 1, getFirstSeat(seated, table).playerId, chair(3, 'D'));
  expect(getTableSizes(moveToEmptySeat(1).rounds[0])).toEqual([3, 3, 4]);
  expect(() => moveToEmptySeat(2)).toThrow('only two at table 2');
});

test('taking over a sit-out lets that player off their later one', async () => {
  const seated = await seatUpcomingRound(draftEvent({ players: 13, oddMode: 'sitOut' }));
  const [[out], [next]] = seated.rounds.map(sitOutsOf);
  const event = swapSeats(seated, 1, next, placeOf(seated.rounds[0], out));
  expect(sitOutsOf(event.rounds[0])).toEqual([next]);
  expect(new Set(event.rounds.flatMap(sitOutsOf)).size).toBe(4);
});

test('a later repair leaves the director’s swap in place', async () => {
  const seated = await seatUpcomingRound(draftEvent());
  const { playerId } = getFirstSeat(seated, 1);
  const swapped = swapSeats(
    seated,
    2,
    playerId,
    tableOf(seated.rounds[1], (placeOf(seated.rounds[1], playerId).table % 4) + 1).seats[0],
  );
  const event = addToRoster(withdraw(swapped, getFirstSeat(seated, 2).playerId), [
    { name: 'Nell Ward' },
  ]);
  expect(getRoute(event, playerId)).toEqual(getRoute(swapped, playerId));
});

test('a swap out of a scored table says what happens, and both tables can still be scored', async () => {
  const seated = await seatUpcomingRound(draftEvent({ players: 8, scoreMode: 'hands' }));
  const scored = withMadeUpScores(seated, 1, seededRandom(1), [2]);
  const [one, other] = [getFirstSeat(scored, 1), getFirstSeat(scored, 2)];
  expect(getWarnings(scored, one, other).join(' ')).toMatch(
    /keeps .+ points\..+still has no score\. Table 1’s hands become totals/,
  );

  const event = swapSeats(scored, 1, one.playerId, other);
  expect(owedTables(event.rounds[0])).toEqual([1, 2]);
  expect(cardOf(event.rounds[0], 2).playerIds).toEqual(tableOf(event.rounds[0], 2).playerIds);
  const filled = savePlayerScore(event, 1, { playerId: other.playerId, points: 0, mahjonggs: 0 });
  expect(owedTables(filled.rounds[0])).toEqual([2]);
});

test('a player with a score can’t be swapped into sitting out', async () => {
  const seated = await seatUpcomingRound(draftEvent({ players: 9, oddMode: 'sitOut' }));
  const scored = withMadeUpScores(seated, 1, seededRandom(1));
  const out = scored.rounds[0].seats.at(-1);
  expect(() => swapSeats(scored, 1, getFirstSeat(scored, 1).playerId, out)).toThrow('has a score');
});

test('a swap warns of a stationary player and of a pair kept apart', async () => {
  const draft = draftEvent({ players: ['Ada', 'Bea', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal'] });
  const [ada, bea] = draft.players.map(({ id }) => id);
  const needs = setKeptApart(
    setStationary(draft, ada, { stationary: true, table: 1 }),
    [ada, bea],
    true,
  );
  const seated = await seatUpcomingRound(needs);
  const target = tableOf(seated.rounds[0], 2).seats.find(({ playerId }) => playerId !== bea);
  expect(getWarnings(seated, { playerId: ada }, target)).toEqual([
    'Ada is meant to stay at table 1.',
    'Ada and Bea are meant to be kept apart.',
  ]);
});

test('a closed round must be reopened before a swap', async () => {
  const event = await playRounds(draftEvent(), 1);
  expect(() =>
    swapSeats(event, 1, getFirstSeat(event, 1).playerId, getFirstSeat(event, 2)),
  ).toThrow('Reopen');
});
