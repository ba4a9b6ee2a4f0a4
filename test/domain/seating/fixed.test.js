import { placeOf, sitOutsOf, tablesOf } from '../../../src/domain/event/tables.js';
import {
  describeMovement,
  MOVEMENTS,
  namedMovement,
  nextTable,
} from '../../../src/domain/seating/movement.js';
import {
  afterRounds,
  costOf,
  plan,
  room,
  seatedAs,
  stayingAt,
  tablesVisited,
  withPlayers,
} from './support.js';

const [EVERYONE_MOVES, EAST_STAYS] = MOVEMENTS.map(({ offsets }) => offsets);

const fixedRoom = (players, rounds, fields) =>
  room(players, rounds, { rotation: 'fixed', ...fields });

const startingAt = (event, table, seat) =>
  event.rounds[0].seats.find((place) => place.table === table && place.seat === seat).playerId;

const routeFrom = (event, table, seat) => tablesVisited(event, startingAt(event, table, seat));

const sizesIn = (round) => tablesOf(round).map(({ seats }) => seats.length);

const afterOpening = (event, tables) => afterRounds(seatedAs(event, [tables]), 1);

describe('a movement', () => {
  test.each([
    [1, 1, [], 2],
    [5, 1, [], 1],
    [1, -2, [], 4],
    [2, 12, [], 4],
    [3, 0, [], 3],
    [5, 1, [1, 2], 3],
    [2, 1, [1, 2], 2],
  ])(
    'takes table %i of 5, moving %i and passing over %j, to %i',
    (table, offset, passedOver, next) => {
      expect(nextTable(table, offset, 5, passedOver)).toBe(next);
    },
  );

  test('is described with the event’s own seat names', () => {
    expect(describeMovement({ movement: EAST_STAYS, seatLabels: 'winds' })).toBe(
      'East stays, South moves down 1 table, West moves up 2 tables and North moves up 1 table.',
    );
  });

  test('has a name unless the director made it up', () => {
    expect(namedMovement({ A: 0, B: -1, C: 2, D: 1 }).name).toBe('East stays');
    expect(namedMovement({ A: 0, B: 1, C: 2, D: 3 })).toBeUndefined();
  });
});

describe('fixed rotation', () => {
  test('of 16 players, the one in seat A at table 1 is at table 2 in round 2', async () => {
    expect(routeFrom(await plan(fixedRoom(16, 4)), 1, 'A')).toEqual([1, 2, 3, 4]);
  });

  test.each([EVERYONE_MOVES, EAST_STAYS, { A: 3, B: 0, C: -7, D: 1 }])(
    'everyone keeps their letter and follows %j',
    async (movement) => {
      const { rounds } = await plan(fixedRoom(26, 6, { movement }));
      rounds.slice(1).forEach((round, index) => {
        for (const { playerId, table, seat } of rounds[index].seats) {
          expect(placeOf(round, playerId)).toMatchObject({
            seat,
            table: ((table + 6 + movement[seat]) % 7) + 1,
          });
        }
      });
    },
  );

  test('a three-handed table travels like a D', async () => {
    const { rounds } = await plan(fixedRoom(19, 4));
    expect(rounds.map((round) => sizesIn(round).indexOf(3) + 1)).toEqual([5, 3, 1, 4]);
  });

  test('someone back from a sit-out takes the seat, after the move, of someone going out', async () => {
    const [first, second] = (await plan(fixedRoom(21, 2, { oddMode: 'sitOut' }))).rounds;
    const { table, seat } = placeOf(first, sitOutsOf(second)[0]);
    expect(placeOf(second, sitOutsOf(first)[0])).toMatchObject({
      seat,
      table: nextTable(table, EVERYONE_MOVES[seat], 5),
    });
  });

  test('routes go on from where people really sat', async () => {
    const event = await plan(
      afterOpening(fixedRoom(12, 3), [
        [9, 2, 3, 4],
        [5, 6, 7, 8],
        [10, 1, 11, 12],
      ]),
    );
    expect(tablesVisited(event, 'p9')).toEqual([1, 2, 3]);
    expect(tablesVisited(event, 'p1')).toEqual([3, 2, 1]);
  });

  test('two empty chairs never leave a table of two', async () => {
    const event = await plan(
      afterOpening(fixedRoom(14, 4), [
        [0, 1, 2, 3],
        [4, 5, 6, 7],
        [8, 9, 10, 11],
        [12, 13, 14, 0],
      ]),
    );
    for (const round of event.rounds) expect(sizesIn(round).sort()).toEqual([3, 3, 4, 4]);
  });

  test('a room that changes size is drawn afresh, avoiding those who have already met', async () => {
    const underWay = afterRounds(await plan(fixedRoom(29, 3)), 1);
    const event = await plan(withPlayers(underWay, { p1: { status: 'withdrawn', leftRound: 2 } }));
    expect(sizesIn(event.rounds[1])).toEqual([4, 4, 4, 4, 4, 4, 4]);
    expect(costOf(event)).toBe(0);
  });

  test('two tables are mixed for variety instead', async () => {
    expect(costOf(await plan(fixedRoom(8, 3)))).toBe(costOf(await plan(room(8, 3))));
  });

  test('a stationary player gets the seat that stays', async () => {
    const movement = { A: 1, B: -1, C: 0, D: 2 };
    const event = await plan(withPlayers(fixedRoom(20, 4, { movement }), { p7: stayingAt(3) }));
    for (const round of event.rounds)
      expect(placeOf(round, 'p7')).toMatchObject({ table: 3, seat: 'C' });
  });

  test('where no seat stays, others of that letter pass over the table', async () => {
    const event = await plan(withPlayers(fixedRoom(20, 5), { p7: stayingAt(3) }));
    expect(routeFrom(event, 1, 'A')).toEqual([1, 2, 4, 5, 1]);
    expect(routeFrom(event, 4, 'B')).toEqual([4, 3, 2, 1, 5]);
  });
});
