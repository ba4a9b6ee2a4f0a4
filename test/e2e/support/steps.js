// User actions shared by the browser tests, scenarios and benchmarks.
import { displayName } from '../../../src/domain/event/players.js';
import { roundOf } from '../../../src/domain/event/rounds.js';
import { tableOf } from '../../../src/domain/event/tables.js';
import { countOf } from '../../../src/domain/text.js';
import { button, expect, field, option, text } from './app.js';

export const clickButton = (scope, name) => button(scope, name).click();

export const selectOption = (scope, name) => option(scope, name).click();

export const expectText = (scope, content) => expect(text(scope, content).first()).toBeVisible();

export const getTopSheet = (page) => page.locator('[aria-modal]').last();

export const closeSheet = (page) => clickButton(getTopSheet(page), 'Close');

export async function openTab(page, name) {
  await page
    .getByRole('tab', { name })
    .or(button(page.getByRole('navigation'), name))
    .click();
}

/** From the empty home screen, creates an event with the given setup `options` and player `names`. */
export async function createEventWithPlayers(page, { names, options = [] }) {
  await clickButton(page, 'Create your first event');
  await field(page, 'Event name').fill('Winter Open');
  for (const name of options) await selectOption(page, name);
  await clickButton(page, 'Create event');
  await clickButton(page, 'Add players');
  await field(page, 'Names, one on each line').fill(names.join('\n'));
  await clickButton(page, `Add ${countOf(names.length, 'player')}`);
  await button(page, 'Seat round 1').waitFor();
}

/** Types `points` (null for blank) down the open table. The last Enter or Next saves the card. */
export async function enterScores(page, points) {
  await field(page, /^Points for/)
    .first()
    .waitFor();
  const keypad = page.getByRole('group', { name: 'Keypad' });
  const hasKeypad = await keypad.isVisible();
  for (const value of points) {
    const characters = String(value ?? '');
    if (hasKeypad) {
      for (const character of characters)
        await clickButton(keypad, character === '-' ? /change sign/ : character);
      await clickButton(keypad, 'Next');
    } else {
      await page.keyboard.type(characters);
      await page.keyboard.press('Enter');
    }
  }
}

export const getStandingsRow = (page, name) => button(page, new RegExp(`${name} \\d+ mahj`));

export const getPlayerNames = (event, table, roundNumber = 1) =>
  tableOf(roundOf(event, roundNumber), table).playerIds.map((id) => displayName(event, id));

/** Clicks the button `name` and returns the downloaded file's path. */
export async function downloadFile(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, name)]);
  return download.path();
}

export async function uploadFile(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, name)]);
  await chooser.setFiles(file);
}

export const createUpload = (name, content) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(content),
});

// Runs in the page. Playwright cannot close the print dialog, which would block later input.
function mockFramePrinting() {
  window.hasPrinted = false;
  function mockPrint({ target }) {
    if (target.contentWindow) target.contentWindow.print = () => (window.hasPrinted = true);
  }
  document.addEventListener('load', mockPrint, true);
}

/** Clicks the button `name`, waits for the `print()` call, and returns the document's body. */
export async function printDocument(page, name) {
  await page.evaluate(mockFramePrinting);
  await clickButton(page, name);
  await page.waitForFunction(() => window.hasPrinted);
  return page.frameLocator('iframe[name=printout]').locator('body');
}
