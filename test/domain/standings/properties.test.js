import fc from 'fast-check';
import { madeUpNames } from '../../../src/domain/event/madeUpNames.js';
import { playerOf } from '../../../src/domain/event/players.js';
import { seededRandom, shuffled } from '../../../src/domain/random.js';
import { addAdjustment } from '../../../src/domain/scoring/entry.js';
import { pickFrom, sumOf, upTo } from '../../../src/domain/seating/lists.js';
import { eventStandings, formatCell } from '../../../src/domain/standings/event.js';
import { createScoredEvent, getRow, listRanks } from '../../support/scoredEvent.js';

function createRandomEvent(seed, settings) {
  const random = seededRandom(seed);
  const createTable = (names) =>
    Object.fromEntries(
      names.map((name) => [name, pickFrom([null, 0, -10, 10, [25, 1], [25, 2]], random)]),
    );
  const rounds = upTo(4).map(() => {
    const names = shuffled(madeUpNames(9), random);
    return [createTable(names.slice(0, 4)), createTable(names.slice(4, 7))];
  });
  const event = createScoredEvent(rounds, settings);
  return addAdjustment(event, 2, { playerId: event.players[0].id, points: -35, reason: 'Late' });
}

function assertForRandomEvents(assertion) {
  const settings = fc.record({
    missedCredit: fc.constantFrom('zero', 'average'),
    tiebreak: fc.constantFrom('shared', 'mjHeadToHead'),
    isClosed: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.nat(), settings, (seed, fields) => assertion(createRandomEvent(seed, fields))),
    { seed: 4 },
  );
}

test('cells and adjustments add up to the total', () => {
  assertForRandomEvents((event) => {
    for (const { cells, adjustment, total } of eventStandings(event)) {
      expect(sumOf(cells, ({ points }) => points ?? 0) + (adjustment ?? 0)).toBeCloseTo(
        total ?? 0,
        6,
      );
    }
  });
});

test('a blank never becomes an entered 0', () => {
  assertForRandomEvents((event) => {
    for (const round of event.rounds) {
      const blanks = round.cards
        .flatMap(({ scores }) => scores)
        .filter(({ points }) => points === null);
      for (const { playerId } of blanks) {
        const cell = getRow(event, playerOf(event, playerId).name).cells[round.number - 1];
        expect(formatCell(cell)).toMatch(/^(–|\[.+\])$/);
      }
    }
  });
});

test('roster order changes no rank', () => {
  assertForRandomEvents((event) => {
    expect(listRanks({ ...event, players: [...event.players].reverse() })).toEqual(
      listRanks(event),
    );
  });
});
