import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { draftEvent } from '../../../dev/samples/draftEvent.js';
import { playedEvent } from '../../../dev/samples/playedEvent.js';
import { playedSeason } from '../../../dev/samples/playedSeason.js';
import { penChanges } from '../../../src/domain/changes/moves.js';
import { getNextStep } from '../../../src/domain/event/nextStep.js';
import { summaryOf } from '../../../src/domain/event/summary.js';
import { readBackup, writeBackup } from '../../../src/domain/files/backup.js';
import { scoresCsv, standingsCsv } from '../../../src/domain/files/csv.js';
import { migrate } from '../../../src/domain/files/migrations.js';
import { planRestore } from '../../../src/domain/files/restore.js';
import { mirrorOf } from '../../../src/domain/live/mirror.js';
import { Refusal } from '../../../src/domain/refusal.js';
import { createScoredEvent } from '../../support/scoredEvent.js';

const toContents = (event) => ({ events: [event], seasons: [], clubPlayers: [] });
const SIMPLE_EVENT = createScoredEvent([[{ Ann: 0, Bev: null, Cy: 25, Di: -10 }]]);
const SIMPLE_BACKUP = writeBackup(toContents(SIMPLE_EVENT));

function listLeafPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  const childPaths = Object.entries(value).flatMap(([key, child]) =>
    listLeafPaths(child, [...path, key]),
  );
  return path.length > 0 ? [path, ...childPaths] : childPaths;
}

function expectRefusalOrUsableEvents(backupText) {
  let contents;
  try {
    contents = readBackup(backupText);
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
    return;
  }
  for (const event of contents.events) {
    expect(() =>
      [summaryOf, standingsCsv, scoresCsv, mirrorOf, penChanges, getNextStep].map((read) =>
        read(event),
      ),
    ).not.toThrow();
  }
}

test('a round trip is identical', () => {
  const fields = fc.record({
    seed: fc.nat(),
    players: fc.integer({ min: 3, max: 30 }),
    oddMode: fc.constantFrom('threeHanded', 'sitOut'),
    scoreMode: fc.constantFrom('totals', 'hands'),
    finished: fc.boolean(),
  });
  const property = fc.asyncProperty(fields, async (values) => {
    const contents = toContents(await playedEvent({ ...values, roundCount: 2, rotation: 'fixed' }));
    expect(readBackup(writeBackup(contents))).toEqual(contents);
  });
  return fc.assert(property, { seed: 7, numRuns: 25 });
});

test('a season round trip is identical', async () => {
  const contents = await playedSeason({ members: 24, sessions: 2 });
  expect(readBackup(writeBackup(contents))).toEqual(contents);
});

test('a corrupted field gives a Refusal or a usable event', () => {
  const original = readFileSync('test/fixtures/version-1/backup.json', 'utf8');
  const paths = listLeafPaths(JSON.parse(original));
  const replacement = fc.constantFrom(undefined, null, -1, 0, 1.5, 1e9, '', 'x', true, [], {}, [
    null,
  ]);
  const property = fc.property(fc.constantFrom(...paths), replacement, (path, value) => {
    const file = JSON.parse(original);
    const parent = path.slice(0, -1).reduce((node, key) => node[key], file);
    parent[path.at(-1)] = value;
    expectRefusalOrUsableEvents(JSON.stringify(file));
  });
  fc.assert(property, { seed: 7, numRuns: 400 });
});

test.each([
  ['an empty file', '', 'Not a backup file'],
  ['other JSON', '{"events":[]}', 'Not a backup file'],
  ['a truncated backup', SIMPLE_BACKUP.slice(0, 300), 'This backup is damaged'],
  ['a newer version', SIMPLE_BACKUP.replace('"version":1', '"version":99'), 'newer version'],
])('rejects %s', (_title, input, expected) => {
  expect(() => readBackup(input)).toThrow(expected);
});

test('rejects more than 1,000 players', () => {
  expect(() => writeBackup(toContents(draftEvent({ players: 1001 })))).toThrow(
    'The limit is 1,000',
  );
});

test('accepts a byte order mark', () => {
  expect(readBackup(`\uFEFF${SIMPLE_BACKUP}`).events).toEqual([SIMPLE_EVENT]);
});

test('migrations run in order from the stored version', () => {
  const steps = [(value) => `${value} 2`, (value) => `${value} 3`, (value) => `${value} 4`];
  expect(migrate('2', 2, steps)).toBe('2 3 4');
});

describe('planRestore', () => {
  const EMPTY_DEVICE = { events: [], seasons: [], clubPlayers: [] };

  test('a session without its season becomes a tournament', () => {
    const backup = toContents({ ...SIMPLE_EVENT, kind: 'session', seasonId: 'absent' });
    expect(planRestore(backup, EMPTY_DEVICE, 'overwrite').events[0]).toMatchObject({
      kind: 'tournament',
      seasonId: null,
    });
  });

  test('a duplicate gets a new id', () => {
    const contents = toContents(SIMPLE_EVENT);
    expect(planRestore(contents, contents, 'duplicate').events[0].id).not.toBe(SIMPLE_EVENT.id);
  });
});
