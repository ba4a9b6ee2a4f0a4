import { test } from '../../test/e2e/support/app.js';
import { TOURS } from '../tours/index.js';

for (const [subject, { tour, expectedErrors }] of TOURS) {
  test.describe(() => {
    test.use({ expectedErrors });
    test(`${subject} tour`, ({ page }, { project }) =>
      tour(page, (name, shown = page) =>
        shown.screenshot({ path: `screenshots/${project.name}/${subject}-${name}.png` }),
      ));
  });
}
