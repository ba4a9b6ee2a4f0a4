import {
  afterRounds,
  costOf,
  meetingsOf,
  plan,
  room,
  stayingAt,
  tablesVisited,
  withPlayers,
} from './support.js';
import { tablesOf } from '../../../src/domain/event/tables.js';

describe.each(['variety', 'fixed'])('in %s rotation', (rotation) => {
  const twenty = (fields) => room(20, 4, { rotation, ...fields });

  test('two of 20 who are stationary at tables 1 and 2 never move', async () => {
    const event = await plan(withPlayers(twenty(), { p4: stayingAt(1), p9: stayingAt(2) }));
    expect(tablesVisited(event, 'p4')).toEqual([1, 1, 1, 1]);
    expect(tablesVisited(event, 'p9')).toEqual([2, 2, 2, 2]);
  });

  test('a player with no table chosen, or one that isn’t there, gets a table of their own', async () => {
    const event = await plan(
      withPlayers(twenty(), { p1: stayingAt(null), p2: stayingAt(40), p3: stayingAt(1) }),
    );
    expect(tablesVisited(event, 'p1')).toEqual([2, 2, 2, 2]);
    expect(tablesVisited(event, 'p2')).toEqual([3, 3, 3, 3]);
  });

  test('the fifth to ask for one table keeps another', async () => {
    const wishes = Object.fromEntries([1, 2, 3, 4, 5].map((each) => [`p${each}`, stayingAt(1)]));
    const event = await plan(withPlayers(twenty(), wishes));
    expect(tablesVisited(event, 'p4')).toEqual([1, 1, 1, 1]);
    expect(tablesVisited(event, 'p5')).toEqual([2, 2, 2, 2]);
  });

  test('someone made stationary during the day stays where they are', async () => {
    const underWay = afterRounds(await plan(twenty()), 2);
    const [, , playerId] = tablesOf(underWay.rounds[1])[3].playerIds;
    const event = await plan(withPlayers(underWay, { [playerId]: stayingAt(null) }));
    expect(tablesVisited(event, playerId).slice(1)).toEqual([4, 4, 4]);
  });

  test('a stationary player takes their turn to sit out, and comes back to their table', async () => {
    const thirteen = room([...'ABCDEFGHIJKLM'], 4, { rotation, oddMode: 'sitOut' });
    const event = await plan(withPlayers(thirteen, { p2: stayingAt(3) }));
    expect(tablesVisited(event, 'p2')).toEqual([3, null, 3, 3]);
  });

  test.each([
    [20, 'threeHanded'],
    [22, 'threeHanded'],
    [22, 'sitOut'],
  ])('keep-apart pairs never meet among %i players, %s', async (players, oddMode) => {
    const keepApart = [
      ['p1', 'p2'],
      ['p1', 'p3'],
      ['p4', 'p5'],
      ['p6', 'p7'],
    ];
    for (const seed of [1, 2, 3, 4]) {
      const event = await plan(room(players, 4, { rotation, oddMode, keepApart }), { seed });
      expect(keepApart.map((pair) => meetingsOf(event, pair))).toEqual([0, 0, 0, 0]);
    }
  });

  test('a pair chosen during the day is parted from then on', async () => {
    const planned = await plan(twenty());
    const pair = tablesOf(planned.rounds[2])[0].playerIds.slice(0, 2);
    expect(meetingsOf(await plan({ ...afterRounds(planned, 1), keepApart: [pair] }), pair)).toBe(0);
  });
});

test('wishes bring no repeats into a tight room that has space for them', async () => {
  const keepApart = [
    ['p3', 'p4'],
    ['p5', 'p6'],
  ];
  const event = await plan(
    withPlayers(room(32, 8, { keepApart }), { p1: stayingAt(1), p2: stayingAt(5) }),
  );
  expect(costOf(event)).toBe(0);
  expect(keepApart.map((pair) => meetingsOf(event, pair))).toEqual([0, 0]);
});

test('keeping a pair apart comes before avoiding repeats', async () => {
  const event = await plan(room(16, 5, { keepApart: [['p1', 'p2']] }));
  expect(meetingsOf(event, ['p1', 'p2'])).toBe(0);
});
