import { AxeBuilder } from '@axe-core/playwright';
import { SCENARIOS } from '../../dev/scenarios/index.js';
import { expect, test } from './support/app.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_22_AA)
    .exclude('iframe')
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const [feature, { runScenario, expectedErrors }] of SCENARIOS) {
  test.describe(() => {
    test.use({ expectedErrors });

    test(`${feature} screens meet WCAG 2.2 AA`, async ({ page, isMobile }) => {
      test.slow();
      await page.emulateMedia({
        colorScheme: isMobile ? 'light' : 'dark',
        reducedMotion: 'reduce',
      });
      await runScenario(page, async (name, targetPage = page) => {
        expect.soft(await findViolations(targetPage), name).toEqual([]);
      });
    });
  });
}
