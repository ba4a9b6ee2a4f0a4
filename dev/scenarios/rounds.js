import { startClock } from '../../src/domain/clock/clock.js';
import { button, goToSection, seedDevice, visit } from '../../test/e2e/support/app.js';
import { clickButton, closeSheet, expectText } from '../../test/e2e/support/steps.js';
import { createMidRoundEvent } from '../samples/midRoundEvent.js';
import { playedEvent } from '../samples/playedEvent.js';

export async function runScenario(page, captureScreen) {
  const event = startClock(await createMidRoundEvent(), 2, Date.now());
  const finished = await playedEvent({ name: 'Winter Open', date: '2026-01-24', finished: true });
  await seedDevice(page, { events: [event, finished] });
  await visit(page);
  await button(page, /Winter Open/)
    .or(button(page, /^Continue/))
    .first()
    .waitFor();
  await captureScreen('home');
  await clickButton(page, /^Continue/);
  await button(page, 'Pause clock').waitFor();
  await captureScreen('overview');
  await goToSection(page, 'Roster');
  await expectText(page, 'checked in');
  await captureScreen('roster');
  await clickButton(page, 'Add player');
  await captureScreen('add-player');
  await closeSheet(page);
  await goToSection(page, 'Rounds');
  await button(page, /table 1, seat A/).waitFor();
  await captureScreen('tables');
  await clickButton(page, /table 1, seat A/);
  await captureScreen('player');
  await clickButton(page, 'Substitute');
  await captureScreen('substitute');
  await closeSheet(page);
  await clickButton(page, /Seating needs/);
  await captureScreen('seating-needs');
  await closeSheet(page);
  await clickButton(page, 'Swap this seat');
  await captureScreen('swap');
}
