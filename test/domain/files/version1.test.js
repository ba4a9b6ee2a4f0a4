// The version-1 fixtures are frozen. Every later release must read them without loss.
import { readFileSync } from 'node:fs';
import { memoryStore } from '../../../dev/samples/deviceRecords.js';
import { readBackup } from '../../../src/domain/files/backup.js';
import { fromRecord } from '../../../src/service/storage/eventRecord.js';
import { createVault } from '../../../src/service/storage/vault.js';

const readFixture = (name) => readFileSync(`test/fixtures/version-1/${name}`, 'utf8');
const { events, seasons, clubPlayers } = JSON.parse(readFixture('backup.json'));

async function openStoredRecords() {
  const storedVault = createVault(memoryStore(new Map(JSON.parse(readFixture('records.json')))));
  await storedVault.open();
  return storedVault;
}

test('reads a version 1 backup', () => {
  expect(readBackup(readFixture('backup.json'))).toMatchObject({ events, seasons, clubPlayers });
});

test('reads version 1 stored events', async () => {
  const storedVault = await openStoredRecords();
  const { summaries } = (await storedVault.read('library')).parts;
  const records = await Promise.all(events.map(({ id }) => storedVault.read(summaries[id].record)));
  expect(records.map((record) => fromRecord(record).event)).toMatchObject(events);
});

test('reads version 1 stored seasons and club players', async () => {
  const storedVault = await openStoredRecords();
  expect((await storedVault.read('club')).parts).toMatchObject({ seasons, clubPlayers });
});
