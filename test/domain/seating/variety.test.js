import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import {
  afterRounds,
  allTables,
  costOf,
  plan,
  room,
  seatsOf,
  spreadOf,
  timesMet,
  withPlayers,
} from './support.js';

const targets = Papa.parse(readFileSync('test/fixtures/targets.csv', 'utf8').trim(), {
  header: true,
  dynamicTyping: true,
}).data;

describe('repeat opponents', () => {
  test.each(targets)(
    '$players players, $rounds rounds, $odd_mode: cost $best_cost',
    async (target) => {
      const event = room(target.players, target.rounds, { oddMode: target.odd_mode });
      for (const seed of [1, 2, 3])
        expect(costOf(await plan(event, { seed }))).toBe(target.best_cost);
    },
  );

  test.each([
    [21, 7, 'threeHanded'],
    [33, 11, 'threeHanded'],
    [54, 12, 'threeHanded'],
    [29, 9, 'sitOut'],
    [35, 11, 'sitOut'],
    [999, 12, 'threeHanded'],
  ])('nobody meets twice among %i players over %i rounds, %s', async (players, rounds, oddMode) => {
    expect(costOf(await plan(room(players, rounds, { oddMode })))).toBe(0);
  });

  test.each([1, 2, 3, 6])(
    'a tight day stays free of repeats when replanned after round %i',
    async (played) => {
      const underWay = afterRounds(await plan(room(32, 8)), played);
      expect(costOf(await plan(underWay, { seed: 40 }))).toBe(0);
    },
  );

  test('a tight day stays free of repeats after a withdrawal', async () => {
    const underWay = afterRounds(await plan(room(28, 8)), 3);
    const event = withPlayers(underWay, { p5: { status: 'withdrawn', leftRound: 4 } });
    expect(costOf(await plan(event))).toBe(0);
  });

  test('a tight day stays free of repeats after a late arrival', async () => {
    const underWay = afterRounds(
      await plan(withPlayers(room(28, 8), { p5: { status: 'late' } })),
      2,
    );
    const event = withPlayers(underWay, { p5: { status: 'active', joinedRound: 3 } });
    expect(costOf(await plan(event))).toBe(0);
  });

  test('replanning an unchanged room is no worse than the plan that it had', async () => {
    const planned = await plan(room(22, 6, { oddMode: 'sitOut' }));
    const rounds = planned.rounds.map((round) =>
      round.number <= 2 ? { ...round, state: 'closed' } : round,
    );
    expect(costOf(await plan({ ...planned, rounds }, { seed: 8 }))).toBe(0);
  });
});

describe('among plans with the same repeats', () => {
  test.each([
    [6, 6],
    [8, 7],
    [16, 10],
  ])('no whole table comes together again: %i players, %i rounds', async (players, rounds) => {
    for (const seed of [1, 2, 3, 4, 5]) {
      const tables = allTables(await plan(room(players, rounds), { seed }));
      const different = new Set(tables.map(({ playerIds }) => [...playerIds].sort().join()));
      expect(different.size).toBe(tables.length);
    }
  });

  test.each([
    [18, 4],
    [25, 4],
    [30, 8],
    [101, 12],
  ])('three-handed tables go round evenly: %i players, %i rounds', async (players, rounds) => {
    const event = await plan(room(players, rounds));
    const threes = allTables(event).filter(({ seats }) => seats.length === 3);
    expect(
      spreadOf(
        event,
        threes.flatMap(({ playerIds }) => playerIds),
      ),
    ).toBe(1);
  });

  test.each([
    [16, 4, 0],
    [200, 12, 0],
    [26, 6, 1],
  ])('seat A goes round evenly: %i players, %i rounds', async (players, rounds, spread) => {
    const event = await plan(room(players, rounds));
    expect(
      spreadOf(
        event,
        allTables(event).map(({ playerIds }) => playerIds[0]),
      ),
    ).toBe(spread);
  });
});

describe('in a season', () => {
  const lastWeek = async (event) => afterRounds(await plan(event, { seed: 99 }), event.roundCount);

  test('a roomy night repeats nobody from last week', async () => {
    const history = [await lastWeek(room(48, 4))];
    const tonight = await plan(room(48, 4), { history });
    expect(Math.max(...timesMet(...history, tonight).values())).toBe(1);
  });

  test('a tight night brings together everyone who missed each other last week', async () => {
    const history = [await lastWeek(room(16, 4))];
    const tonight = await plan(room(16, 4), { history });
    expect(timesMet(...history, tonight).size).toBe(120);
  });

  test.each([12, 16, 21, 24])(
    'the night’s own repeats don’t rise for %i players',
    async (players) => {
      const event = room(players, 5);
      const history = [await lastWeek(event)];
      expect(costOf(await plan(event, { history }))).toBe(costOf(await plan(event)));
    },
  );

  test('members are known by their club record, not by their id on the night', async () => {
    const event = room(48, 4);
    const earlier = await lastWeek(event);
    const renamed = JSON.parse(JSON.stringify(earlier).replace(/"(id|playerId)":"p/g, '"$1":"old'));
    const tonight = await plan(event, { history: [renamed] });
    expect(Math.max(...timesMet(earlier, tonight).values())).toBe(1);
  });

  test('guests have no past', async () => {
    const members = room(48, 4);
    const guests = {
      ...members,
      players: members.players.map((each) => ({ ...each, clubPlayerId: null })),
    };
    const history = [await lastWeek(guests)];
    expect(seatsOf(await plan(guests, { history }))).toEqual(seatsOf(await plan(guests)));
  });
});
