import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { madeUpNames } from '../../../src/domain/event/madeUpNames.js';
import { readRoster } from '../../../src/domain/files/roster.js';
import { rosterSheets } from '../../../src/domain/files/roster/file.js';
import { reviewEntries } from '../../../src/domain/files/roster/review.js';
import { Refusal } from '../../../src/domain/refusal.js';

const FIXTURE_DIRECTORY = 'test/fixtures/rosters';
const readFixture = (name) => readFileSync(`${FIXTURE_DIRECTORY}/${name}`, 'utf8');
const readNames = (input) => readRoster(input).players.map(({ name }) => name);

const expected = JSON.parse(readFixture('expected.json')).everyFileGives;

describe.each(readdirSync(FIXTURE_DIRECTORY).filter((name) => /\.(csv|txt)$/.test(name)))(
  '%s',
  (name) => {
    test('gives the expected names', () => {
      expect(readNames(readFixture(name))).toEqual(expected);
    });

    test('gives the same names with CRLF and empty rows', () => {
      expect(readNames(`\r\n${readFixture(name).replace(/\r?\n/g, '\r\n\r\n')}`)).toEqual(expected);
    });
  },
);

test('a workbook lists the sheet with a name column first', async () => {
  const file = new Blob([readFileSync(`${FIXTURE_DIRECTORY}/two-sheets.xlsx`)]);
  const [firstSheet] = await rosterSheets({ name: 'two-sheets.xlsx', file });
  expect(readNames(firstSheet.text)).toEqual(expected);
});

test('"Surname, Given" is one player', () => {
  expect(readNames('Adler, Ruth\nTanaka, Mei')).toEqual(['Ruth Adler', 'Mei Tanaka']);
});

test('keeps only the name and club ID', () => {
  expect(readRoster('Name,Email,Club ID\nRuth Adler,ruth@example.com,A7').players).toEqual([
    { name: 'Ruth Adler', clubId: 'A7' },
  ]);
});

test('an over-long name is flagged, not truncated', () => {
  const name = 'N'.repeat(41);
  expect(reviewEntries(readRoster(name).entries, { players: [] })[0]).toMatchObject({
    invalid: true,
    player: { name },
  });
});

test('rejects more than 1,000 players', () => {
  expect(() => readRoster(madeUpNames(1001).join('\n'))).toThrow('The limit is 1,000');
});

test('names survive any delimiter, heading case and title row', () => {
  const property = fc.property(
    fc.shuffledSubarray(madeUpNames(60), { minLength: 1 }),
    fc.constantFrom(',', ';', '\t', '|'),
    fc.constantFrom('Name', 'NAME', 'player name'),
    fc.constantFrom('', 'Spring sign-ups\n'),
    (names, delimiter, nameHeading, title) => {
      const csv = Papa.unparse([['Paid', nameHeading], ...names.map((name) => ['yes', name])], {
        delimiter,
      });
      expect(readNames(title + csv)).toEqual(names);
    },
  );
  fc.assert(property, { seed: 3 });
});

test('arbitrary text gives a list or a Refusal', () => {
  const fragment = fc.oneof(
    fc.constantFrom('\n', ',', '"', '\t', ';', 'Name', 'Ruth Adler', '1.'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const property = fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
    try {
      expect(readRoster(fragments.join('')).players).toBeInstanceOf(Array);
    } catch (error) {
      expect(error).toBeInstanceOf(Refusal);
    }
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});
