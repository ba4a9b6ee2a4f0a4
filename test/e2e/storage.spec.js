import { readFileSync } from 'node:fs';
import { draftEvent } from '../../dev/samples/draftEvent.js';
import { playedEvent } from '../../dev/samples/playedEvent.js';
import { cardOf } from '../../src/domain/event/tables.js';
import { readBackup } from '../../src/domain/files/backup.js';
import { button, expect, field, goToSection, openEvent, test, visit } from './support/app.js';
import { clickButton, downloadFile, enterScores, expectText } from './support/steps.js';

const createOpenRound = () => playedEvent({ closed: 0, owed: [1, 2, 3] });

function breakStorage() {
  window.IDBObjectStore.prototype.put = () => {
    throw new DOMException('Injected failure', 'QuotaExceededError');
  };
}

test('scores saved in two tabs both survive a reload', async ({ page, context }) => {
  const event = await createOpenRound();
  await openEvent(page, event, 'scores');
  const secondTab = await context.newPage();
  await visit(secondTab, `/events/${event.id}/scores?round=1&table=2`);
  await enterScores(page, [25, -25, 0, 0]);
  await expectText(page, 'Table 1 saved');

  await clickButton(secondTab, 'Use here');
  await expect(button(secondTab, 'Use here')).toBeHidden();
  await field(secondTab, /^Points for/)
    .first()
    .click();
  await enterScores(secondTab, [30, -30, 0, 0]);
  await expectText(secondTab, 'Table 2 saved');
  await visit(page, `/events/${event.id}`);
  await expectText(page, '3 of 4 in');
});

test('when writes fail, the offered backup includes the unsaved score', async ({ page }) => {
  await openEvent(page, await createOpenRound(), 'scores');
  await page.evaluate(breakStorage);
  await enterScores(page, [25, -25, 0, 0]);
  await expectText(page, 'Not saved');
  const { events } = readBackup(
    readFileSync(await downloadFile(page, 'Make a backup file'), 'utf8'),
  );
  expect(cardOf(events[0].rounds[0], 1).scores[0].points).toBe(25);
});

test('leaving a form with unsaved text asks first', async ({ page }) => {
  await visit(page);
  await clickButton(page, 'Create your first event');
  await field(page, 'Event name').fill('Winter Open');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await expect(field(page, 'Event name')).toHaveValue('Winter Open');
});

test('the browser’s Back button returns to the previous screen', async ({ page }) => {
  await openEvent(page, draftEvent());
  await goToSection(page, 'Roster');
  await page.waitForURL(/roster/);
  await page.goBack();
  await expect(button(page, 'Event Setup')).toBeVisible();
});

test('the sample event is removed in one tap', async ({ page }) => {
  await visit(page);
  await clickButton(page, 'Try a sample event');
  await clickButton(page, 'Remove sample');
  await expect(button(page, 'Create your first event')).toBeVisible();
});
