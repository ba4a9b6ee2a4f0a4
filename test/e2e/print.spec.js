import { draftEvent } from '../../dev/samples/draftEvent.js';
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { button, expect, openEvent, test, visit } from './support/app.js';
import { clickButton, createEventWithPlayers, getPrintedDocument } from './support/steps.js';

test('the event kit prints six taps after a first launch', async ({ page }) => {
  await visit(page);
  await createEventWithPlayers(page, { names: madeUpNames(42) });
  await clickButton(page, 'Event kit');
  await clickButton(page, 'Print the event kit');
  await expect(getPrintedDocument(page)).toContainText('Check-in sheet');
});

test('Rounds prints the seating chart, not the screen', async ({ page }) => {
  await openEvent(page, draftEvent(), 'rounds');
  await clickButton(page, 'Print seating chart');
  await expect(getPrintedDocument(page)).toContainText('Ruth Adler');
  await expect(getPrintedDocument(page)).not.toContainText('Swap seats');
});

test('certificates are disabled until the event is finished', async ({ page }) => {
  await openEvent(page, draftEvent(), 'print');
  await expect(button(page, 'Certificates. Finish the event first.')).toBeDisabled();
});
