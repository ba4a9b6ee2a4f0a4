import { startClock } from '../../src/domain/clock/clock.js';
import { visit } from '../../test/e2e/support/app.js';
import {
  enableLink,
  NETWORK_ERRORS,
  openAsSubscriber,
  openPlayerPage,
  submitTableScores,
} from '../../test/e2e/support/plus.js';
import { clickButton, expectText, getPlayerNames } from '../../test/e2e/support/steps.js';
import { createMidRoundEvent } from '../samples/midRoundEvent.js';

export const expectedErrors = NETWORK_ERRORS;

export async function runScenario(page, captureScreen) {
  const event = startClock(await createMidRoundEvent(), 2, Date.now());
  await openAsSubscriber(page, { events: [event] });
  const { url, code } = await enableLink(page, event);
  await captureScreen('share');
  const playerPage = await openPlayerPage(page, url, getPlayerNames(event, 3, 2)[0]);
  await expectText(playerPage, 'Table 3');
  await captureScreen('player-home', playerPage);
  await submitTableScores(playerPage, code, [25, 0, -10, 33]);
  await captureScreen('player-submit', playerPage);
  await clickButton(playerPage, 'Send anyway');
  await clickButton(page, '1 to approve');
  await captureScreen('approvals');
  await playerPage.setViewportSize({ width: 1920, height: 1080 });
  await playerPage.goto(url);
  await expectText(playerPage, 'Player view');
  await captureScreen('player-board', playerPage);
  await visit(page, `/events/${event.id}/board/show`);
  await expectText(page, code);
  await captureScreen('board');
}
