// Runs against the production build, which has the service worker.
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { button, expect, field, goToSection, heading, test, visit } from './support/app.js';
import { PRODUCTION_URL } from './support/servers.js';
import {
  clickButton,
  createEventWithPlayers,
  enterScores,
  expectText,
  printDocument,
  uploadFile,
} from './support/steps.js';

test.use({ baseURL: PRODUCTION_URL });

async function installAndGoOffline(page) {
  await visit(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
}

async function scoreEveryTable(page, tableCount) {
  await clickButton(page, 'Enter scores for table 1');
  for (let table = 1; table <= tableCount; table += 1) {
    await heading(page, new RegExp(`Table ${table}$`)).waitFor();
    for (const input of await field(page, /^Points for/).all()) await input.fill('0');
    await clickButton(page, /^Save/);
  }
}

test('acceptance 6: create, seat, score and print preview work offline', async ({ page }) => {
  await installAndGoOffline(page);
  await createEventWithPlayers(page, { names: madeUpNames(16) });
  await clickButton(page, 'Seat round 1');
  await clickButton(page, 'Enter scores');
  await enterScores(page, [25, -25, 0, 0]);
  await expectText(page, 'Table 1 saved');
  await goToSection(page, 'Print');
  await clickButton(page, 'Seating chart');
  await expect(page.frameLocator('iframe[title^="Page 1 "]').getByText('Ruth Adler')).toBeVisible();
});

test('an Excel roster opens offline @laptop', async ({ page }) => {
  await installAndGoOffline(page);
  await createEventWithPlayers(page, { names: ['Ann Lee', 'Bo Lee', 'Cy Lee'] });
  await visit(page, `${page.url().split('?')[1]}/roster/add`);
  await uploadFile(page, 'Open a file', 'test/fixtures/rosters/two-sheets.xlsx');
  await expect(button(page, 'Add 5 players')).toBeEnabled();
});

test('a whole 42-player event requests only the app’s own files @phone', async ({
  page,
  context,
}) => {
  test.slow();
  const requests = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${new URL(request.url()).origin}`),
  );
  await visit(page);
  await createEventWithPlayers(page, { names: madeUpNames(42) });
  for (const number of [1, 2, 3, 4]) {
    await clickButton(page, `Seat round ${number}`);
    await printDocument(page, 'Print seating chart');
    await goToSection(page, 'Overview');
    await clickButton(page, 'Start the clock');
    await scoreEveryTable(page, 11);
    await clickButton(page, `Close round ${number}`);
    await expectText(page, `Round ${number} closed`);
    await page.reload();
  }
  await clickButton(page, 'Finish the event');
  await expectText(page, 'Every card is in');
  await clickButton(page, 'Finish event');
  await heading(page, 'Results').waitFor();
  expect([...new Set(requests)]).toEqual([`GET ${PRODUCTION_URL}`]);
});
