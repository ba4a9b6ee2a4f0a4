import { playedEvent } from '../../dev/samples/playedEvent.js';
import { withPlayers } from '../../src/domain/changes/lineup.js';
import { swapSeats } from '../../src/domain/changes/swaps.js';
import { placeOf } from '../../src/domain/event/tables.js';
import { reviewSubmissions } from '../../src/domain/live/approvals.js';
import { mirrorOf } from '../../src/domain/live/mirror.js';
import { measureServerAhead } from '../../src/domain/live/time.js';
import { upTo } from '../../src/domain/seating/lists.js';
import { getIds } from '../support/eventSteps.js';
import { createScoredEvent, createSubmission, getPlayerId } from '../support/scoredEvent.js';

const MAX_DOCUMENT_BYTES = 1024 * 1024;
const OPEN_EVENT = createScoredEvent(
  [
    [
      { Ann: null, Bev: null, Cy: null },
      { Di: null, Ed: null, Flo: null },
    ],
  ],
  { isClosed: false },
);

const swapPlayers = (name, otherName) =>
  swapSeats(
    OPEN_EVENT,
    1,
    getPlayerId(OPEN_EVENT, name),
    placeOf(OPEN_EVENT.rounds[0], getPlayerId(OPEN_EVENT, otherName)),
  );

test('the mirror of 1,000 players and 12 rounds fits in one document', async () => {
  const players = upTo(1000).map((index) => `${'麻'.repeat(36)}${index}`);
  const mirror = mirrorOf(await playedEvent({ players, roundCount: 12 }));
  expect(Buffer.byteLength(JSON.stringify(mirror))).toBeLessThan(MAX_DOCUMENT_BYTES / 2);
});

test('hidden standings are absent from the mirror', () => {
  expect(mirrorOf({ ...OPEN_EVENT, board: { hideStandings: true } }).standings).toBeNull();
});

test('club IDs are absent from the mirror', () => {
  const event = withPlayers(OPEN_EVENT, getIds(OPEN_EVENT.players), { clubId: 'PRIVATE-7' });
  expect(JSON.stringify(mirrorOf(event))).not.toContain('PRIVATE-7');
});

test('measures the offset of a device that is five minutes fast', async () => {
  expect(
    await measureServerAhead(
      async () => 1_000_000,
      () => 1_300_000,
    ),
  ).toBe(-300_000);
});

describe('reviewSubmissions', () => {
  const submission = createSubmission(OPEN_EVENT, 1, 1, [50, -25, -25]);

  test('a valid card is clear', () => {
    expect(reviewSubmissions(OPEN_EVENT, [submission])[0].clear).toBe(true);
  });

  test('two cards for one table are both flagged', () => {
    expect(
      reviewSubmissions(OPEN_EVENT, [submission, submission]).map(({ clear }) => clear),
    ).toEqual([false, false]);
  });

  test('a card is blocked after a player leaves the table', () => {
    expect(reviewSubmissions(swapPlayers('Ann', 'Di'), [submission])[0].obstacle).toMatch(
      /have changed/,
    );
  });

  test('scores follow the players after a swap within the table', () => {
    const [{ lines }] = reviewSubmissions(swapPlayers('Ann', 'Bev'), [submission]);
    expect(lines[1].sent).toMatchObject({ playerId: getPlayerId(OPEN_EVENT, 'Ann'), points: 50 });
  });
});
