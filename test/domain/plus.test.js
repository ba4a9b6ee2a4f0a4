import { isoInstant } from '../../src/domain/dates.js';
import { rateResults } from '../../src/domain/plus/ratings.js';
import { findSnapshotToEvict, MAX_SNAPSHOTS } from '../../src/domain/plus/snapshots.js';
import { upTo } from '../../src/domain/seating/lists.js';
import { createLadderResult } from '../support/scoredEvent.js';

const getRatings = (results) =>
  Object.fromEntries(rateResults(results).players.map(({ id, rating }) => [id, rating]));

describe('rateResults', () => {
  test('a higher finish earns a higher rating', () => {
    const ratings = getRatings([createLadderResult({ Ann: 50, Bev: 10, Cy: 0 })]);
    expect(ratings.Ann).toBeGreaterThan(ratings.Bev);
  });

  test('tied players earn the same rating', () => {
    const ratings = getRatings([createLadderResult({ Ann: 25, Bev: 25, Cy: 0 })]);
    expect(ratings.Ann).toBe(ratings.Bev);
  });

  test('a blank score is excluded', () => {
    expect(getRatings([createLadderResult({ Ann: 25, Bev: null, Cy: 0 })])).not.toHaveProperty(
      'Bev',
    );
  });

  test('upload order does not affect ratings', () => {
    const first = createLadderResult({ Ann: 50, Bev: 10, Cy: 0 }, { date: '2027-01-01' });
    const second = createLadderResult({ Ann: 0, Bev: 10, Cy: 50 }, { date: '2027-02-01' });
    expect(getRatings([second, first])).toEqual(getRatings([first, second]));
  });
});

describe('findSnapshotToEvict at the limit', () => {
  const snapshots = upTo(MAX_SNAPSHOTS).map((index) => ({
    eventId: `event-${index}`,
    createdAt: isoInstant(index),
  }));

  test('selects an older backup of the same event', () => {
    expect(findSnapshotToEvict(snapshots, 'event-7')).toBe(snapshots[7]);
  });

  test('never selects the only backup of another event', () => {
    expect(() => findSnapshotToEvict(snapshots, 'new-event')).toThrow('Delete one to make room');
  });
});
