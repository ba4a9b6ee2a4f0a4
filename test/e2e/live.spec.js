import { startClock } from '../../src/domain/clock/clock.js';
import { writeBackup } from '../../src/domain/files/backup.js';
import { setDaysLeft } from '../support/accounts.js';
import { createScoredEvent } from '../support/scoredEvent.js';
import {
  button,
  checkbox,
  expect,
  field,
  goToSection,
  seedDevice,
  sheet,
  test,
  text,
  visit,
} from './support/app.js';
import {
  enableLink,
  NETWORK_ERRORS,
  openAsSubscriber,
  openOtherDevice,
  openPlayerPage,
  signInAs,
  submitTableScores,
} from './support/plus.js';
import { clickButton, createUpload, enterScores, expectText, uploadFile } from './support/steps.js';

const EVENT = startClock(
  createScoredEvent([[{ Ann: null, Bev: null, Cy: null }]], { isClosed: false }),
  1,
  Date.now(),
);

test.use({ expectedErrors: NETWORK_ERRORS });

let account;
let link;
let playerPage;

async function submitAndOpenApprovals(page) {
  await submitTableScores(playerPage, link.code, [150, -75, -75]);
  await clickButton(page, '1 to approve');
}

test.beforeEach(async ({ page }) => {
  account = await openAsSubscriber(page, { events: [EVENT] });
  link = await enableLink(page, EVENT);
  playerPage = await openPlayerPage(page, link.url, 'Ann');
});

test('acceptance 11: an approved submission updates the board and the live page', async ({
  page,
}) => {
  await submitAndOpenApprovals(page);
  await clickButton(page, 'Approve');
  await expectText(playerPage, 'Approved');
  await expect(playerPage.getByRole('row', { name: /Ann/ })).toContainText('150');
  await goToSection(page, 'Wall board');
  await clickButton(page, 'Show board full screen');
  await expectText(page, /^150$/);
});

test('acceptance 12: a lapse ends the link and free features still work', async ({ page }) => {
  await setDaysLeft(account.uid, -1);
  await expectText(playerPage, 'This link has ended');
  await expectText(page, 'Live share is part of Plus');
  await goToSection(page, 'Scores');
  await enterScores(page, [50, -25, -25]);
  await expectText(page, 'Table 1 saved');
});

test('a retry after a lost response creates one submission @phone', async ({ page }) => {
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await playerPage.route('**/submit', dropResponse, { times: 1 });
  await submitTableScores(playerPage, link.code, [150, -75, -75]);
  await expectText(playerPage, 'No answer came back');
  await clickButton(playerPage, 'Send to the director');
  await expectText(playerPage, 'Waiting for the director');
  await clickButton(page, '1 to approve');
  await button(page, 'Approve').dblclick();
  await goToSection(page, 'History');
  await expect(text(page, 'Round 1, table 1')).toHaveCount(1);
});

test('undoing an approval reopens the submission @phone', async ({ page }) => {
  await submitAndOpenApprovals(page);
  await clickButton(page, 'Approve');
  await expectText(playerPage, 'Approved');
  await clickButton(page, 'Undo');
  await expectText(playerPage, 'Waiting for the director');
  await expect(button(page, 'Approve')).toBeVisible();
});

test('the player sees the reason for a rejection @laptop', async ({ page }) => {
  await submitAndOpenApprovals(page);
  await clickButton(page, 'Reject');
  await field(page, 'Reason').fill('<b>Wrong table</b>');
  await clickButton(page, 'Reject card');
  await expectText(playerPage, '<b>Wrong table</b>');
});

test('a self check-in updates the roster @laptop', async ({ page }) => {
  await playerPage.getByRole('link', { name: 'Check in' }).click();
  await field(playerPage, 'Event code').fill(link.code);
  await clickButton(playerPage, 'Check in');
  await goToSection(page, 'Roster');
  await expect(checkbox(page, 'Ann checked in')).toBeChecked();
});

test('the viewer count includes an open page @laptop', async ({ page }) => {
  await expect(text(page, '1 viewer')).toBeVisible({ timeout: 40_000 });
});

test('a phone that is five minutes fast shows the director’s clock @laptop', async ({ page }) => {
  const readMinutes = async (source) => parseInt(await source.getByRole('timer').textContent(), 10);
  await playerPage.clock.install({ time: Date.now() + 5 * 60_000 });
  await playerPage.reload();
  await expect
    .poll(async () => (await readMinutes(page)) - (await readMinutes(playerPage)))
    .toBe(0);
});

test('a change made offline is sent after a restart @phone', async ({ page, context }) => {
  await goToSection(page, 'Messages');
  await context.setOffline(true);
  await clickButton(page, /Lunch is served/);
  await goToSection(page, 'Overview');
  await expectText(page, 'Offline, will send');
  await page.goto('about:blank');
  await context.setOffline(false);
  await visit(page);
  await expectText(playerPage, 'Lunch is served.');
});

test('an offline player page shows when it was last updated @phone', async () => {
  await playerPage.context().setOffline(true);
  await expectText(playerPage, 'Last updated');
});

test('deleting the event revokes the link @phone', async ({ page }) => {
  await goToSection(page, 'Overview');
  await clickButton(page, 'Delete event');
  await clickButton(page, 'Delete');
  await expectText(playerPage, 'This link has ended');
});

test('a replacement device takes the link over @laptop', async ({ page }) => {
  const replacement = await openOtherDevice(page);
  await seedDevice(replacement, { events: [{ ...EVENT, message: 'Sent from the new device' }] });
  await visit(replacement);
  await signInAs(replacement, account);
  await clickButton(replacement, 'Take over');
  await clickButton(sheet(replacement), 'Take over');
  await expectText(playerPage, 'Sent from the new device');
});

test('overwriting the event from a backup keeps its link @laptop', async ({ page }) => {
  const backup = writeBackup({ events: [{ ...EVENT, message: 'Restored copy' }] });
  await goToSection(page, 'Export');
  await uploadFile(page, /Restore from file/, createUpload('backup.json', backup));
  await clickButton(page, 'Overwrite');
  await expectText(playerPage, 'Restored copy');
});
