import { openEvent } from '../../test/e2e/support/app.js';
import { clickButton, expectText } from '../../test/e2e/support/steps.js';
import { createMidRoundEvent } from '../samples/midRoundEvent.js';

export async function runScenario(page, captureScreen) {
  await openEvent(page, await createMidRoundEvent(), 'print');
  await expectText(page, /\d+ pages/);
  await captureScreen('centre');
  await clickButton(page, 'Score cards');
  await page.frameLocator('iframe[title^="Page 1 "]').locator('table').first().waitFor();
  await captureScreen('preview');
}
