import { AxeBuilder } from '@axe-core/playwright';
import { TOURS } from '../../dev/tours/index.js';
import { expect, test } from './support/app.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const [subject, { tour, expectedErrors }] of TOURS) {
  test.describe(() => {
    test.use({ expectedErrors });
    test(`${subject} screens meet WCAG 2.2 AA`, async ({ page, isMobile }) => {
      test.slow();
      await page.emulateMedia({ colorScheme: isMobile ? 'light' : 'dark' });
      await tour(page, async (name, shown = page) => {
        const { violations } = await new AxeBuilder({ page: shown })
          .withTags(WCAG_22_AA)
          .exclude('iframe')
          .analyze();
        const found = violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
        );
        expect.soft(found, name).toEqual([]);
      });
    });
  });
}
