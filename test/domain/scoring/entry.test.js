import { owedTables } from '../../../src/domain/event/tables.js';
import { readPoints, scoreWarnings } from '../../../src/domain/scoring/checks.js';
import { applyKey, describeOverwrites } from '../../../src/domain/scoring/draft.js';
import { savePlayerScore } from '../../../src/domain/scoring/entry.js';
import { createScoredEvent, getPlayerId } from '../../support/scoredEvent.js';

function getWarningKinds(points, system) {
  const scores = points.map((value) => ({ points: value, mahjonggs: 0 }));
  return scoreWarnings(scores, { rules: { system }, gamesPerRound: 4 }).map(({ kind }) => kind);
}

test.each([
  ['', null],
  ['0', 0],
  ['-0', 0],
  ['−20', -20],
  [' +1,250 ', 1250],
  ['2.5', NaN],
  ['-', NaN],
  ['1e3', NaN],
])('parses %j as %p', (input, expected) => {
  expect(readPoints(input)).toBe(expected);
});

test.each([
  [[50, -25, -25, 0], 'payouts', []],
  [[50, -25, 0, 0], 'payouts', ['notZero']],
  [[50, -25, 0, null], 'payouts', []],
  [[33, 0, 0, 0], 'points', ['notFives']],
  [[2530, 0, 0, 0], 'points', ['unlikely']],
])('%j under %s has the warnings %j', (points, system, expected) => {
  expect(getWarningKinds(points, system)).toEqual(expected);
});

test.each([
  ['', 'sign', '−'],
  ['−2', '0', '−20'],
  ['−20', 'sign', '20'],
  ['0', '5', '5'],
  ['25', 'delete', '2'],
  ['25', 'blank', ''],
  ['99999', '9', '99999'],
])('keypad: %j then %s is %j', (input, key, expected) => {
  expect(applyKey(input, key, 'points')).toBe(expected);
});

test('rejects a score outside the limit', () => {
  expect(() => createScoredEvent([[{ Ann: 100_000, Bev: 0, Cy: 0 }]])).toThrow('within ±99,999');
});

test('an all-blank card is not stored', () => {
  expect(createScoredEvent([[{ Ann: null, Bev: null, Cy: null }]]).rounds[0].cards).toEqual([]);
});

test('a table stays outstanding until every per-player card is entered', () => {
  const event = createScoredEvent([[{ Ann: null, Bev: null, Cy: null }]], { isClosed: false });
  const updated = savePlayerScore(event, 1, {
    playerId: getPlayerId(event, 'Ann'),
    points: 25,
    mahjonggs: 1,
  });
  expect(owedTables(updated.rounds[0])).toEqual([1]);
});

test('an overwrite lists changed scores but not filled blanks', () => {
  const event = createScoredEvent([[{ Ann: 25, Bev: 0, Cy: null }]]);
  const scores = event.players.map(({ id }, index) => ({
    playerId: id,
    points: [30, 0, 10][index],
    mahjonggs: 0,
  }));
  expect(describeOverwrites(event, event.rounds[0], 1, scores)).toEqual(['Ann: 25 becomes 30']);
});
