import designs from '../../../src/domain/seating/designs.json';
import sitOutDesigns from '../../../src/domain/seating/sitOutDesigns.json';
import { sitOutDesignFor } from '../../../src/domain/seating/variety/design.js';

const rolesUpTo = (size) => [...Array(Number(size)).keys()];

const inOrder = (tables) => tables.flat().sort((one, other) => one - other);

function expectFoursWithNoRepeat(tables) {
  const pairs = tables.flatMap((table) =>
    table.flatMap((one) => table.filter((other) => other > one).map((other) => `${one} ${other}`)),
  );
  expect(tables.filter(({ length }) => length !== 4)).toEqual([]);
  expect(new Set(pairs).size).toBe(6 * tables.length);
}

test('there is a design for every full room from 16 to 52', () => {
  expect(Object.keys(designs).map(Number)).toEqual([16, 20, 24, 28, 32, 36, 40, 44, 48, 52]);
});

test.each(Object.keys(designs))('the design for %s seats everyone and repeats no pair', (size) => {
  for (const tables of designs[size]) expect(inOrder(tables)).toEqual(rolesUpTo(size));
  expectFoursWithNoRepeat(designs[size].flat());
});

test.each(Object.keys(sitOutDesigns))(
  'the sit-out design for %s rests its roles in order and repeats no pair',
  (size) => {
    const rounds = sitOutDesignFor(size);
    rounds.forEach((tables, round) => {
      const plays = (role) => Math.floor(role / (size % 4)) !== round;
      expect(inOrder(tables)).toEqual(rolesUpTo(size).filter(plays));
    });
    expectFoursWithNoRepeat(rounds.flat());
  },
);
