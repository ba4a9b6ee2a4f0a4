import { startClock } from '../../src/domain/clock/clock.js';
import {
  button,
  field,
  goToSection,
  heading,
  openEvent,
  visit,
} from '../../test/e2e/support/app.js';
import {
  clickButton,
  enterScores,
  expectText,
  getPlayerNames,
  selectOption,
} from '../../test/e2e/support/steps.js';
import { createMidRoundEvent } from '../samples/midRoundEvent.js';

export async function runScenario(page, captureScreen) {
  const event = startClock(await createMidRoundEvent(), 2, Date.now());
  await openEvent(page, event, 'scores');
  await enterScores(page, [65, -10]);
  await captureScreen('totals');
  await enterScores(page, [2530, null]);
  await captureScreen('warning');
  await clickButton(page, 'Save anyway');
  await selectOption(page, 'By player');
  await field(page, 'Player number').fill('4');
  await captureScreen('by-player');
  await field(page, 'Player number').fill('');
  await selectOption(page, 'By hand');
  const [winner, thrower] = getPlayerNames(event, 7, 2);
  await button(page.getByRole('main'), new RegExp(winner)).click();
  await selectOption(page, thrower);
  await selectOption(page, '30');
  await captureScreen('hand');
  await clickButton(page, 'Save hand');
  await expectText(page, 'hand 1 saved');
  await captureScreen('hands');
  await goToSection(page, 'History');
  await expectText(page, 'Round 2, table 7');
  await captureScreen('history');
  await goToSection(page, 'Standings');
  await button(page, /^1 .*mahj/).waitFor();
  await captureScreen('standings');
  await clickButton(page, /^1 .*mahj/);
  await expectText(page, 'Rank by round');
  await captureScreen('player-card');
  await visit(page, `/events/${event.id}/standings/results`);
  await button(page, 'Finish event').waitFor();
  await captureScreen('review');
  await clickButton(page, 'Finish event');
  await heading(page, 'Results').waitFor();
  await captureScreen('results');
}
