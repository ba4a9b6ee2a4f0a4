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

export async function tour(page, stop) {
  const event = startClock(await createMidRoundEvent(), 2, Date.now());
  await openEvent(page, event, 'scores');
  await enterScores(page, [65, -10]);
  await stop('totals');
  await enterScores(page, [2530, null]);
  await stop('warning');
  await clickButton(page, 'Save anyway');
  await selectOption(page, 'By player');
  await field(page, 'Player number').fill('4');
  await stop('by-player');
  await field(page, 'Player number').fill('');
  await selectOption(page, 'By hand');
  const [winner, thrower] = getPlayerNames(event, 7, 2);
  await button(page.getByRole('main'), new RegExp(winner)).click();
  await selectOption(page, thrower);
  await selectOption(page, '30');
  await stop('hand');
  await clickButton(page, 'Save hand');
  await expectText(page, 'hand 1 saved');
  await stop('hands');
  await goToSection(page, 'History');
  await expectText(page, 'Round 2, table 7');
  await stop('history');
  await goToSection(page, 'Standings');
  await button(page, /^1 .*mahj/).waitFor();
  await stop('standings');
  await clickButton(page, /^1 .*mahj/);
  await expectText(page, 'Rank by round');
  await stop('player-card');
  await visit(page, `/events/${event.id}/standings/results`);
  await button(page, 'Finish event').waitFor();
  await stop('review');
  await clickButton(page, 'Finish event');
  await heading(page, 'Results').waitFor();
  await stop('results');
}
