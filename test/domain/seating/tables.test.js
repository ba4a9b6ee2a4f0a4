import { playerOf } from '../../../src/domain/event/players.js';
import { sitOutsOf } from '../../../src/domain/event/tables.js';
import { roomLayout } from '../../../src/domain/seating/layout.js';
import { afterRounds, plan, room } from './support.js';

describe('the layout of a room', () => {
  test.each([
    [3, 'threeHanded', [3], 0],
    [3, 'sitOut', [3], 0],
    [6, 'threeHanded', [3, 3], 0],
    [9, 'threeHanded', [3, 3, 3], 0],
    [10, 'threeHanded', [4, 3, 3], 0],
    [11, 'threeHanded', [4, 4, 3], 0],
    [11, 'sitOut', [4, 4], 3],
    [12, 'sitOut', [4, 4, 4], 0],
    [2, 'threeHanded', [], 0],
  ])('%i players, %s: tables of %j and %i out', (players, oddMode, tableSizes, sitOutCount) => {
    expect(roomLayout(players, oddMode)).toEqual({ tableSizes, sitOutCount, reason: null });
  });

  test('five players are one table and one sit-out, with a reason', () => {
    expect(roomLayout(5, 'threeHanded')).toEqual({
      tableSizes: [4],
      sitOutCount: 1,
      reason: expect.stringContaining('Five players'),
    });
  });
});

describe.each(['variety', 'fixed'])('sit-outs in %s rotation', (rotation) => {
  const names = 'Mei Lena Kay Joan Iris Hope Gail Fran Edith Dot Carla Bev Alice'.split(' ');
  const night = () => room(names, 4, { rotation, oddMode: 'sitOut' });
  const whoSitsOut = (event) =>
    event.rounds.flatMap(sitOutsOf).map((id) => playerOf(event, id).name);

  test('13 players over 4 rounds sit out one at a time, by name, and nobody twice', async () => {
    expect(whoSitsOut(await plan(night()))).toEqual(['Alice', 'Bev', 'Carla', 'Dot']);
  });

  test('rounds already played count', async () => {
    const replanned = await plan(afterRounds(await plan(night()), 2), { seed: 9 });
    expect(whoSitsOut(replanned)).toEqual(['Alice', 'Bev', 'Carla', 'Dot']);
  });

  test('the turn carries on from one session to the next', async () => {
    const history = [afterRounds(await plan(night()), 4)];
    expect(whoSitsOut(await plan(night(), { history }))).toEqual(['Edith', 'Fran', 'Gail', 'Hope']);
  });

  test('a sit-out in a round that was never played doesn’t count', async () => {
    const planned = await plan(night());
    const states = ['closed', 'seated', 'pending', 'pending'];
    const rounds = planned.rounds.map((round, index) => ({ ...round, state: states[index] }));
    const history = [{ ...planned, state: 'finished', rounds }];
    expect(whoSitsOut(await plan(night(), { history }))).toEqual(['Bev', 'Carla', 'Dot', 'Edith']);
  });
});
