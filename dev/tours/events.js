import { button, heading, seedDevice, visit } from '../../test/e2e/support/app.js';
import { playedEvent } from '../samples/playedEvent.js';

export async function tour(page, stop) {
  await seedDevice(page, {
    events: [await playedEvent({ players: 42, closed: 1, owed: [3, 7, 10] })],
  });
  await visit(page);
  await stop('home');
  await button(page, /Spring Charity Classic/).click();
  await heading(page, 'Spring Charity Classic').waitFor();
  await page.reload();
  await heading(page, 'Spring Charity Classic').waitFor();
  await stop('overview');
}
