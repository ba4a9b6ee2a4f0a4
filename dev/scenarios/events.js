import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { button, expect, field, visit } from '../../test/e2e/support/app.js';
import { clickButton, selectOption } from '../../test/e2e/support/steps.js';

export async function runScenario(page, captureScreen) {
  await visit(page);
  await captureScreen('first-run');
  await clickButton(page, 'Create your first event');
  await clickButton(page, 'Create event');
  await captureScreen('setup-error');
  await field(page, 'Event name').fill('Winter Open');
  await selectOption(page, 'Fixed');
  await clickButton(page, /Edit the rules/);
  await captureScreen('setup-rules');
  await clickButton(page, 'Done');
  await clickButton(page, 'Create event');
  await clickButton(page, 'Add players');
  await field(page, 'Names, one on each line').fill(
    ['Players:', ...madeUpNames(15), 'Adler, Ruth'].join('\n'),
  );
  await captureScreen('import');
  await clickButton(page, 'Add 16 players');
  await expect(button(page, 'Switch to variety')).toBeEnabled();
  await captureScreen('draft');
}
