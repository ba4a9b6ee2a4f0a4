import { draftEvent } from '../../dev/samples/draftEvent.js';
import { addToRoster } from '../../src/domain/changes/roster.js';
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { createPlannedEvent, printAllSlips } from '../support/eventSteps.js';
import { button, expect, openEvent, test, visit } from './support/app.js';
import { clickButton, createEventWithPlayers, printDocument } from './support/steps.js';

test('the event kit prints six taps after a first launch', async ({ page }) => {
  await visit(page);
  await createEventWithPlayers(page, { names: madeUpNames(42) });
  await clickButton(page, 'Event kit');
  await expect(await printDocument(page, 'Print the event kit')).toContainText('Check-in sheet');
});

test('Rounds prints the seating chart, not the screen', async ({ page }) => {
  await openEvent(page, draftEvent(), 'rounds');
  const printed = await printDocument(page, 'Print seating chart');
  await expect(printed).toContainText('Ruth Adler');
  await expect(printed).not.toContainText('Swap seats');
});

test('certificates are disabled until the event is finished', async ({ page }) => {
  await openEvent(page, draftEvent(), 'print');
  await expect(button(page, 'Certificates. Finish the event first.')).toBeDisabled();
});

test('a player added after printing gets a changed slip', async ({ page }) => {
  const printed = printAllSlips(await createPlannedEvent({ players: 15 }));
  await openEvent(page, addToRoster(printed, [{ name: 'Nell Ward' }]), 'print');
  await clickButton(page, 'See the slips');
  const previewPage = page.frameLocator('iframe[title="Page 1 of 1"]');
  await expect(previewPage.locator('article')).toHaveText([/Nell Ward/]);
});
