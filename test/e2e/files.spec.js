import { readFileSync } from 'node:fs';
import { draftEvent } from '../../dev/samples/draftEvent.js';
import { createMidRoundEvent } from '../../dev/samples/midRoundEvent.js';
import { isoInstant } from '../../src/domain/dates.js';
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { writeBackup } from '../../src/domain/files/backup.js';
import {
  button,
  checkbox,
  expect,
  field,
  goToSection,
  openEvent,
  test,
  visit,
} from './support/app.js';
import { openOtherDevice } from './support/plus.js';
import {
  clickButton,
  createEventWithPlayers,
  createUpload,
  downloadFile,
  expectText,
  openTab,
  uploadFile,
} from './support/steps.js';

async function backUpOpenEvent(page) {
  await goToSection(page, 'Export');
  return downloadFile(page, /Back up this event/);
}

test('acceptance 10: a deleted event is restored identically from its backup', async ({ page }) => {
  const event = await createMidRoundEvent({ scoreMode: 'hands' });
  await openEvent(page, event);
  const backupPath = await backUpOpenEvent(page);
  await goToSection(page, 'Overview');
  await clickButton(page, 'Delete event');
  await uploadFile(page, 'Restore from file', backupPath);
  await clickButton(page, 'Restore');
  await clickButton(page, /^Continue/);
  expect(JSON.parse(readFileSync(await backUpOpenEvent(page), 'utf8')).events).toEqual([event]);
});

test('another kind of file is rejected as a backup', async ({ page }) => {
  await visit(page);
  await uploadFile(page, 'Restore from file', createUpload('notes.txt', 'Ruth Adler'));
  await expectText(page, 'Not a backup file');
});

test('restoring an older file shows a warning', async ({ page }) => {
  const event = draftEvent();
  await openEvent(page, event, 'export');
  const older = writeBackup({ events: [{ ...event, updatedAt: isoInstant(0) }] });
  await uploadFile(page, /Restore from file/, createUpload('backup.json', older));
  await expectText(page, 'This file is older than the copy on this device');
});

test('a deleted event is recovered from Recently deleted', async ({ page }) => {
  await openEvent(page, draftEvent());
  await clickButton(page, 'Delete event');
  await openTab(page, 'Settings');
  await clickButton(page, /^Recently deleted/);
  await clickButton(page, 'Bring back');
  await expectText(page, 'is back in your events');
});

for (const name of ['two-sheets.xlsx', 'ticket-export.csv']) {
  test(`imports the roster in ${name}`, async ({ page }) => {
    await openEvent(page, draftEvent({ players: 0 }), 'roster');
    await clickButton(page, 'Paste a list or open a file');
    await uploadFile(page, 'Open a file', `test/fixtures/rosters/${name}`);
    await clickButton(page, 'Add 5 players');
    await expect(checkbox(page, 'Carla Núñez checked in')).toBeVisible();
  });
}

test('an over-long name is corrected in the import preview', async ({ page }) => {
  await openEvent(page, draftEvent({ players: 0 }), 'roster/add');
  await field(page, 'Names, one on each line').fill(`Ruth Adler\n${'N'.repeat(41)}`);
  await expect(button(page, 'Add 2 players')).toBeDisabled();
  await field(page, 'Name on line 2').fill('Nell Ward');
  await clickButton(page, 'Add 2 players');
  await expectText(page, '2 players added');
});

test.describe('in Los Angeles at 7 pm', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a new event has the same date when restored in Sydney @laptop', async ({ page }) => {
    await page.clock.setFixedTime('2027-03-13T19:00:00-08:00');
    await visit(page);
    await createEventWithPlayers(page, { names: madeUpNames(4) });
    const backupPath = await backUpOpenEvent(page);
    const sydneyPage = await openOtherDevice(page, { timezoneId: 'Australia/Sydney' });
    await visit(sydneyPage);
    await uploadFile(sydneyPage, 'Restore from file', backupPath);
    await expectText(sydneyPage, 'March 13, 2027');
  });
});
