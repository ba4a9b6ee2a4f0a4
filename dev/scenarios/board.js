import { startClock } from '../../src/domain/clock/clock.js';
import { button, goToSection, heading, seedDevice, visit } from '../../test/e2e/support/app.js';
import { clickButton, expectText, selectOption } from '../../test/e2e/support/steps.js';
import { createMidRoundEvent } from '../samples/midRoundEvent.js';
import { playedEvent } from '../samples/playedEvent.js';

export async function runScenario(page, captureScreen) {
  const event = {
    ...startClock(await createMidRoundEvent(), 2, Date.now() - 35 * 60_000),
    message: 'Lunch is in the garden room after this round.',
  };
  const finished = await playedEvent({ name: 'Winter Open', finished: true });
  await seedDevice(page, { events: [event, finished] });
  await visit(page, `/events/${event.id}/messages`);
  await expectText(page, 'Showing now');
  await captureScreen('messages');
  await goToSection(page, 'Wall board');
  await captureScreen('controls');
  for (const view of ['Clock', 'Welcome', 'Find your seat', 'Cards owed', 'Standings']) {
    await selectOption(page, view);
    await clickButton(page, 'Show board full screen');
    await button(page, /leave the board/).waitFor();
    await captureScreen(view.toLowerCase().replaceAll(' ', '-'));
    await page.keyboard.press('Escape');
  }
  await visit(page, `/events/${finished.id}/board`);
  await clickButton(page, 'Show winners');
  await clickButton(page, 'Show board full screen');
  await heading(page, 'Congratulations!').waitFor();
  await captureScreen('winners');
}
