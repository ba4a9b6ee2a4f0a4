import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { playedEvent } from '../../dev/samples/playedEvent.js';
import { freshAccount, setDaysLeft } from '../support/accounts.js';
import { createLeague } from '../support/scoredEvent.js';
import { button, checkbox, expect, field, goToSection, sheet, test, visit } from './support/app.js';
import { NETWORK_ERRORS, openAsSubscriber, openOtherDevice, signInAs } from './support/plus.js';
import { clickButton, downloadFile, expectText, openTab } from './support/steps.js';

test.use({ expectedErrors: NETWORK_ERRORS });

test('a wrong password shows the reason @phone', async ({ page }) => {
  await visit(page, '/plus');
  await clickButton(page, 'Sign in');
  await field(page, 'Email').fill((await freshAccount('unpaid')).email);
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');
  await clickButton(sheet(page), 'Sign in');
  await expectText(page, 'That email and password don’t match an account.');
});

for (const [mode, expected] of [
  ['active', 'Plus is on'],
  ['failing', 'You haven’t been charged'],
  ['expired', 'That subscription has ended'],
]) {
  test(`a new account subscribes with ${mode} billing @phone`, async ({ page }) => {
    await visit(page, '/plus');
    await page.evaluate((value) => localStorage.setItem('standInBilling', value), mode);
    await clickButton(page, 'Create account');
    await field(page, 'Email').fill(`${randomUUID()}@example.com`);
    await page.getByLabel('Password', { exact: true }).fill('north-wind-blows');
    await clickButton(sheet(page), 'Create account');
    await clickButton(page, 'Subscribe');
    await expectText(page, expected);
  });
}

test('a 400 × 12 cloud backup restores identically in another browser @laptop', async ({
  page,
}) => {
  test.slow();
  const event = await playedEvent({ players: 400, roundCount: 12, scoreMode: 'hands' });
  const account = await openAsSubscriber(page, { events: [event] });
  await clickButton(page, /^Cloud Backups/);
  await clickButton(page, 'Back up now');
  await button(page, 'Restore').waitFor({ timeout: 90_000 });

  const otherDevice = await openOtherDevice(page);
  await visit(otherDevice);
  await signInAs(otherDevice, account);
  await clickButton(otherDevice, /^Cloud Backups/);
  await clickButton(otherDevice, 'Restore');
  await expectText(otherDevice, 'This backup holds');
  await clickButton(otherDevice, 'Restore');
  await clickButton(otherDevice, /^Continue/);
  await goToSection(otherDevice, 'Export');
  const backupPath = await downloadFile(otherDevice, /Back up this event/);
  expect(JSON.parse(readFileSync(backupPath, 'utf8')).events).toEqual([event]);
});

test('closing a round creates a backup when that option is on @phone', async ({ page }) => {
  await openAsSubscriber(page, { events: [await playedEvent({ closed: 0, owed: [] })] });
  await clickButton(page, /^Cloud Backups/);
  await checkbox(page, 'Back up after each closed round').click();
  await clickButton(page, 'Back');
  await openTab(page, 'Events');
  await clickButton(page, /^Continue/);
  await clickButton(page, 'Close round 1');
  await goToSection(page, 'Export');
  await clickButton(page, /^Cloud Backups/);
  await expect(button(page, 'Restore')).toBeVisible();
});

test.describe('a ladder with one event @phone', () => {
  let account;

  test.beforeEach(async ({ page }) => {
    account = await openAsSubscriber(page, createLeague([{ Ann: 50, Bev: 10, Cy: 0 }]));
    await clickButton(page, /^Ladder/);
    await clickButton(page, 'Choose events');
    await clickButton(page, 'Send');
    await expectText(page, 'On the ladder');
  });

  test('is read-only after a lapse', async ({ page }) => {
    await setDaysLeft(account.uid, -1);
    await clickButton(page, 'Back');
    await expectText(page, 'Read-only');
    await expect(button(page, /^1 Ann/)).toBeVisible();
  });

  test('is readable offline and is not treated as lapsed', async ({ page, context }) => {
    await context.setOffline(true);
    await clickButton(page, 'Back');
    await expect(button(page, /^1 Ann/)).toBeVisible();
    await expect(button(page, 'Choose events')).toBeVisible();
  });
});
