import fc from 'fast-check';
import {
  completeHand,
  HAND_TYPES,
  handProblem,
  scoreHand,
} from '../../../src/domain/scoring/hand.js';
import { sumOf } from '../../../src/domain/seating/lists.js';

const PLAYER_IDS = ['A', 'B', 'C', 'D'];
const DISCARD = { type: 'discard', throwerId: 'B' };

const createHand = (answers) => completeHand({ winnerId: 'A', value: 25, ...answers });

const getPoints = (answers, system, playerIds = PLAYER_IDS) =>
  Object.values(scoreHand(createHand(answers), playerIds, { system }));

describe.each([
  [
    'a discard with 1 exposure',
    { ...DISCARD, exposures: 1 },
    [100, -50, -25, -25],
    [25, -10, 0, 0],
  ],
  [
    'a jokerless discard with 3 exposures',
    { ...DISCARD, exposures: 3, jokerless: true },
    [220, -120, -50, -50],
    [45, -25, 0, 0],
  ],
  [
    'a jokerless self-pick',
    { type: 'selfPick', jokerless: true },
    [300, -100, -100, -100],
    [55, 0, 0, 0],
  ],
  [
    'Singles and Pairs',
    { type: 'selfPick', jokerless: true, singlesAndPairs: true },
    [150, -50, -50, -50],
    [35, 0, 0, 0],
  ],
  [
    'a wall game with a dead hand',
    { type: 'wallGame', deadIds: ['C'] },
    [0, 0, 0, 0],
    [10, 10, 0, 10],
  ],
  [
    'a win against a dead hand',
    { ...DISCARD, deadIds: ['C'] },
    [100, -50, -25, -25],
    [25, -10, 0, 0],
  ],
  ['an unfinished game', { type: 'unfinished' }, [0, 0, 0, 0], [0, 0, 0, 0]],
])('%s', (_title, answers, expectedPayouts, expectedPoints) => {
  test('is scored under table payouts', () => {
    expect(getPoints(answers, 'payouts')).toEqual(expectedPayouts);
  });

  test('is scored under tournament points', () => {
    expect(getPoints(answers, 'points')).toEqual(expectedPoints);
  });
});

test('a table of three has one payer fewer', () => {
  expect(getPoints(DISCARD, 'payouts', ['A', 'B', 'C'])).toEqual([75, -50, -25]);
});

test('every payout hand sums to zero', () => {
  const answers = fc.record({
    type: fc.constantFrom(...Object.keys(HAND_TYPES)),
    value: fc.integer({ min: 1, max: 999 }),
    exposures: fc.nat(4),
    jokerless: fc.boolean(),
    singlesAndPairs: fc.boolean(),
  });
  const property = fc.property(answers, fc.constantFrom(3, 4), (hand, tableSize) => {
    const points = getPoints(
      { throwerId: 'B', ...hand },
      'payouts',
      PLAYER_IDS.slice(0, tableSize),
    );
    expect(sumOf(points, (value) => value)).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [{ type: 'discard' }, 'Choose who threw the winning tile.'],
  [{ type: 'discard', throwerId: 'A' }, 'The winner can’t also be the thrower.'],
  [{ ...DISCARD, deadIds: ['A'] }, 'A dead hand can’t win.'],
  [{ ...DISCARD, deadIds: ['B'] }, 'A dead hand can’t throw a tile.'],
  [{ ...DISCARD, value: 0 }, 'Enter a card value from 1 to 999.'],
])('rejects the impossible hand %j', (answers, expected) => {
  expect(handProblem(createHand(answers), PLAYER_IDS)).toBe(expected);
});
