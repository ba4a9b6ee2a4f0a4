import { button, heading, openEvent } from '../../test/e2e/support/app.js';
import {
  clickButton,
  downloadFile,
  expectText,
  openTab,
  uploadFile,
} from '../../test/e2e/support/steps.js';
import { createMidRoundEvent } from '../samples/midRoundEvent.js';

export async function runScenario(page, captureScreen) {
  await openEvent(page, await createMidRoundEvent({ scoreMode: 'hands' }), 'export');
  await expectText(page, 'Hands CSV');
  await captureScreen('export');
  await uploadFile(page, /Restore from file/, await downloadFile(page, /Back up this event/));
  await button(page, 'Overwrite').waitFor();
  await captureScreen('restore');
  await clickButton(page, 'Overwrite');
  await openTab(page, 'Settings');
  await captureScreen('main');
  for (const title of ['Recently deleted', 'Help', 'Privacy', 'Licences']) {
    await clickButton(page, new RegExp(`^${title}`));
    await heading(page, title).waitFor();
    await captureScreen(title.toLowerCase().replace(' ', '-'));
    await clickButton(page, 'Back');
  }
}
