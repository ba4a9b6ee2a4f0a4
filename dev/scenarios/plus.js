import { button, seedDevice, visit } from '../../test/e2e/support/app.js';
import { NETWORK_ERRORS, signInAs } from '../../test/e2e/support/plus.js';
import { clickButton, closeSheet, expectText } from '../../test/e2e/support/steps.js';
import { freshAccount } from '../../test/support/accounts.js';
import { playedSeason } from '../samples/playedSeason.js';

export const expectedErrors = NETWORK_ERRORS;

export async function runScenario(page, captureScreen) {
  const account = await freshAccount('unpaid');
  await seedDevice(page, await playedSeason({ sessions: 1 }));
  await visit(page, '/plus');
  await captureScreen('signed-out');
  await clickButton(page, 'Create account');
  await captureScreen('create-account');
  await closeSheet(page);
  await signInAs(page, account);
  await button(page, 'Subscribe').scrollIntoViewIfNeeded();
  await captureScreen('plans');
  await clickButton(page, 'Subscribe');
  await clickButton(page, /^Ladder/);
  await clickButton(page, 'Choose events');
  await clickButton(page, 'Send');
  await expectText(page, 'On the ladder');
  await captureScreen('ladder-events');
  await clickButton(page, 'Back');
  await button(page, /Provisional/)
    .first()
    .waitFor();
  await captureScreen('ladder');
  await button(page, /Provisional/)
    .first()
    .click();
  await captureScreen('ladder-player');
  await visit(page, '/plus/backups');
  await clickButton(page, 'Back up now');
  await button(page, 'Restore').waitFor();
  await captureScreen('backups');
}
