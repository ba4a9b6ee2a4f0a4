import { test } from '../../test/e2e/support/app.js';
import { SCENARIOS } from '../scenarios/index.js';

// Long enough for deferred lists to mount.
const RENDER_DELAY_MS = 300;

for (const [feature, { runScenario, expectedErrors }] of SCENARIOS) {
  test.describe(() => {
    test.use({ expectedErrors });

    test(`${feature} screens`, ({ page }, { project }) =>
      runScenario(page, async (name, targetPage = page) => {
        await targetPage.waitForTimeout(RENDER_DELAY_MS);
        await targetPage.screenshot({ path: `screenshots/${project.name}/${feature}-${name}.png` });
      }));
  });
}
