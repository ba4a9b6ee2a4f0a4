import { leastCost } from '../../../src/domain/seating/lowerBound.js';
import { describeQuality, planQuality } from '../../../src/domain/seating/quality.js';
import { afterRounds, costOf, plan, room, seatedAs, stayingAt, withPlayers } from './support.js';

const wordsFor = async (event) => describeQuality(await plan(event));

describe('the headline', () => {
  test('says so when nobody meets twice', async () => {
    expect(await wordsFor(room(16, 4))).toEqual({
      tone: 'good',
      headline: 'Nobody meets twice in 4 rounds',
      notes: [],
    });
  });

  test('adds "the fewest possible" when that is proven', async () => {
    expect(await wordsFor(room(14, 4, { oddMode: 'sitOut' }))).toEqual({
      tone: 'good',
      headline: '6 pairs meet twice, the fewest possible',
      notes: [],
    });
  });

  test('makes no such claim without a proof', async () => {
    expect(await wordsFor(room(14, 5))).toMatchObject({
      tone: 'warning',
      headline: '2 pairs meet twice',
    });
  });

  test('counts those who meet more often still', async () => {
    const event = await plan(room(16, 4, { rotation: 'fixed' }));
    expect(planQuality(event)).toMatchObject({
      cost: 44,
      pairsByTimesMet: { 1: 64, 2: 8, 4: 4 },
      provenFewest: false,
    });
    expect(describeQuality(event).headline).toBe('8 pairs meet twice and 4 meet 4 times');
  });

  test('doesn’t blame a single table for its repeats', async () => {
    expect(await wordsFor(room(4, 3))).toMatchObject({
      tone: 'good',
      headline: '6 pairs meet 3 times, the best mix possible',
    });
  });

  test('says when there is no plan', () => {
    expect(describeQuality(room(0, 4))).toMatchObject({
      headline: 'No seats are planned yet',
      notes: [],
    });
  });
});

describe('the notes', () => {
  test('say that a small fixed rotation was mixed for variety', async () => {
    const { tone, notes } = await wordsFor(room(8, 2, { rotation: 'fixed' }));
    expect(tone).toBe('warning');
    expect(notes).toEqual([expect.stringContaining('needs 3 tables or more')]);
  });

  test('say where a keep-apart pair meets', async () => {
    const { notes } = await wordsFor(
      room(['Ruth', 'Gail', 'Mei', 'Dot'], 2, { keepApart: [['p1', 'p3']] }),
    );
    expect(notes).toEqual([
      'Ruth and Mei were to be kept apart, but meet in round 1 at table 1 and round 2 at table 1.',
    ]);
  });

  test('say where a stationary player sits when their table isn’t there', async () => {
    const { notes } = await wordsFor(withPlayers(room(16, 2), { p1: stayingAt(9) }));
    expect(notes).toEqual([
      'Ruth Adler was to stay at table 9, but sits at table 1 in rounds 1 and 2.',
    ]);
  });

  test('point out three-handed tables that are shared unevenly', async () => {
    const { notes } = await wordsFor(room(15, 4, { rotation: 'fixed' }));
    expect(notes).toEqual(['Some play at a table of three 4 times and others never do.']);
  });

  test('don’t call sit-outs uneven because a latecomer has had none', async () => {
    const expected = withPlayers(room(7, 10, { oddMode: 'sitOut' }), { p7: { status: 'late' } });
    const arrived = withPlayers(afterRounds(await plan(expected), 9), {
      p7: { status: 'active', joinedRound: 10 },
    });
    expect(planQuality(await plan(arrived)).sitOuts).toEqual({ fewest: 3, most: 4 });
  });
});

test.each([6, 7, 8])(
  'the lower bound for %i players over 3 rounds is the best of every possible plan',
  (size) => {
    const playing = Array.from({ length: size }, (_, index) => index + 1);
    const tableSizes = [Math.ceil(size / 2), Math.floor(size / 2)];
    const ways = Array.from({ length: 2 ** size }, (_, bits) =>
      [1, 0].map((side) => playing.filter((player) => ((bits >> (player - 1)) & 1) === side)),
    ).filter(([first]) => first.length === tableSizes[0]);
    const event = room(size, 3);
    const costs = ways.flatMap((second) =>
      ways.map((third) => costOf(seatedAs(event, [ways[0], second, third]))),
    );
    expect(leastCost(new Array(3).fill({ playing, tableSizes }))).toBe(Math.min(...costs));
  },
);
