import { withPlayer } from '../../../src/domain/changes/lineup.js';
import { setFillIn } from '../../../src/domain/changes/roster.js';
import { finishEvent } from '../../../src/domain/event/rounds.js';
import { standingsCsv } from '../../../src/domain/files/csv.js';
import { mirrorOf, readMirror } from '../../../src/domain/live/mirror.js';
import { explainTie } from '../../../src/domain/standings/explain.js';
import { sidePrizes } from '../../../src/domain/standings/prizes.js';
import { roundedMean } from '../../../src/domain/standings/ranking.js';
import { reviewFindings } from '../../../src/domain/standings/review.js';
import { renderDocument } from '../../../src/print/documents.js';
import { createScoredEvent, getPlayerId, getRow, listRanks } from '../../support/scoredEvent.js';

const AVERAGE = { missedCredit: 'average' };
const TIEBREAK = { tiebreak: 'mjHeadToHead' };

test('0 ranks above −20, and a player with no score is unranked', () => {
  expect(listRanks(createScoredEvent([[{ Ann: -20, Bev: null, Cy: 0 }]]))).toEqual([
    '1 Cy',
    '2 Ann',
    '– Bev',
  ]);
});

test.each([
  [{ Ann: 20, Bev: 40, Cy: -60 }, 0],
  [{ Ann: 30, Bev: 10, Cy: null }, 20],
  [{ Ann: 10, Bev: 0, Cy: 0 }, 3.33],
  [{ Ann: -20, Bev: 0, Cy: 0 }, -6.67],
])('the average credit for %j is %d', (table, expected) => {
  expect(
    getRow(createScoredEvent([[table]], { ...AVERAGE, extraNames: ['Zoe'] }), 'Zoe').total,
  ).toBe(expected);
});

test.each([
  [100, 8, 13],
  [-100, 8, -13],
])('the mean of %d over %d rounds away from zero to %d', (sum, count, expected) => {
  expect(roundedMean(sum, count)).toBe(expected);
});

test('a blank in an open round earns no credit', () => {
  const event = createScoredEvent([[{ Ann: 30, Bev: 10, Cy: null }]], {
    ...AVERAGE,
    isClosed: false,
  });
  expect(getRow(event, 'Cy').total).toBeNull();
});

test('a withdrawn player earns no credit from leftRound on', () => {
  const event = createScoredEvent(
    [[{ Ann: 5, Bev: 0, Cy: 0, Di: 15 }], [{ Ann: 30, Bev: 30, Cy: 30 }]],
    AVERAGE,
  );
  const updated = withPlayer(event, getPlayerId(event, 'Di'), {
    status: 'withdrawn',
    leftRound: 2,
  });
  expect(getRow(updated, 'Di').total).toBe(15);
});

test('a player with only credits is unranked once the event is finished', () => {
  const event = createScoredEvent([[{ Ann: 30, Bev: 10, Cy: 5 }]], {
    ...AVERAGE,
    extraNames: ['Zoe'],
  });
  expect(getRow(finishEvent(event), 'Zoe').rank).toBeNull();
});

test('a fill-in is not ranked', () => {
  const event = createScoredEvent([[{ Ann: 30, Bev: 10, Cy: 5 }]]);
  expect(listRanks(setFillIn(event, getPlayerId(event, 'Ann'), true))).toEqual([
    '1 Bev',
    '2 Cy',
    '– Ann',
  ]);
});

describe('ties', () => {
  const TIED = [[{ Ann: 50, Bev: [25, 1], Cy: [25, 2], Di: 0 }]];

  test('share a place by default', () => {
    expect(listRanks(createScoredEvent(TIED))).toEqual(['1 Ann', 'T2 Bev', 'T2 Cy', '4 Di']);
  });

  test('are broken by mah-jonggs', () => {
    expect(listRanks(createScoredEvent(TIED, TIEBREAK))).toEqual([
      '1 Ann',
      '2 Cy',
      '3 Bev',
      '4 Di',
    ]);
  });

  test('are then broken by head-to-head', () => {
    const rounds = [
      [{ Ann: 10, Bev: 30, Cy: 0 }],
      [
        { Ann: 30, Cy: 0, Di: 0 },
        { Bev: 10, Ed: 0, Flo: 0 },
      ],
    ];
    expect(listRanks(createScoredEvent(rounds, TIEBREAK)).slice(0, 2)).toEqual(['1 Bev', '2 Ann']);
  });

  test('are explained in one sentence', () => {
    const event = createScoredEvent(TIED, TIEBREAK);
    expect(explainTie(event, getPlayerId(event, 'Cy'))).toBe(
      'Ahead on mah-jonggs, 2 to 1, after tying with Bev on points.',
    );
  });
});

describe('a credit of 25', () => {
  const event = createScoredEvent([[{ Ann: 10, Bev: 20, Cy: 30, Di: 40 }]], {
    ...AVERAGE,
    extraNames: ['Zoe'],
  });

  test('is printed', () => {
    expect(renderDocument('standings', event)).toContain('[25]');
  });

  test('is exported to CSV', () => {
    expect(standingsCsv(event)).toContain('3,Zoe,5,,25,,25,');
  });

  test('is sent to the live page', () => {
    expect(readMirror(mirrorOf(event)).standings.rows[2]).toMatchObject({
      total: 25,
      player: { name: 'Zoe' },
    });
  });
});

test('the review names a table with no card', () => {
  const event = createScoredEvent([
    [
      { Ann: 0, Bev: 0, Cy: 0 },
      { Di: null, Ed: null, Flo: null },
    ],
  ]);
  expect(reviewFindings(finishEvent(event))[0].items).toEqual([
    { round: 1, table: 2, text: 'No card.' },
  ]);
});

test('side prizes need supporting data', () => {
  const titles = sidePrizes(createScoredEvent([[{ Ann: 25, Bev: 0, Cy: 0 }]])).map(
    ({ title }) => title,
  );
  expect(titles).toEqual(['Round 1 high score']);
});
