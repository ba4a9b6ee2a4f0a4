import Papa from 'papaparse';
import { draftEvent } from '../../../dev/samples/draftEvent.js';
import { playedEvent } from '../../../dev/samples/playedEvent.js';
import {
  formatLadderCsv,
  handsCsv,
  scoresCsv,
  standingsCsv,
} from '../../../src/domain/files/csv.js';
import { getLadderRows } from '../../../src/domain/plus/ladder.js';
import { rateResults } from '../../../src/domain/plus/ratings.js';
import { createLadderResult, createScoredEvent } from '../../support/scoredEvent.js';

const parseCsv = (csv) => Papa.parse(csv.trim(), { header: true }).data;

test('0, blank and negative scores stay distinct', () => {
  const rows = parseCsv(scoresCsv(createScoredEvent([[{ Ann: 0, Bev: null, Cy: 25, Di: -10 }]])));
  expect(rows.map((row) => row.Points)).toEqual(['0', '', '25', '-10']);
});

test.each(['=SUM(A1)', '+1', '-Ann', '@Ann'])('escapes the name %s', (name) => {
  const [row] = parseCsv(standingsCsv(createScoredEvent([[{ [name]: 25, Bev: 0, Cy: 0 }]])));
  expect(row.Name).toBe(`'${name}`);
});

test('starts with a byte order mark', () => {
  expect(standingsCsv(draftEvent())[0]).toBe('\uFEFF');
});

test('exports one row per hand', async () => {
  expect(parseCsv(handsCsv(await playedEvent({ scoreMode: 'hands', closed: 1 })))).toHaveLength(16);
});

test('the ladder export marks tied ranks', () => {
  const rows = getLadderRows(rateResults([createLadderResult({ Ann: 25, Bev: 25, Cy: 0 })]));
  expect(parseCsv(formatLadderCsv(rows)).map((row) => `${row.Rank} ${row.Name}`)).toEqual([
    'T1 Ann',
    'T1 Bev',
    '3 Cy',
  ]);
});
