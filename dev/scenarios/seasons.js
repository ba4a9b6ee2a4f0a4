import { button, seedDevice, visit } from '../../test/e2e/support/app.js';
import { clickButton, expectText, selectOption } from '../../test/e2e/support/steps.js';
import { playedSeason } from '../samples/playedSeason.js';

export async function runScenario(page, captureScreen) {
  await seedDevice(page, await playedSeason({ sessions: 8 }));
  await visit(page, '/seasons');
  await captureScreen('list');
  await clickButton(page, /Club players/);
  await expectText(page, 'Bev Okafor');
  await captureScreen('club-players');
  await clickButton(page, 'Back');
  await clickButton(page, /Tuesday League/);
  await expectText(page, 'Led by');
  await captureScreen('sessions');
  await clickButton(page, 'Season Setup');
  await captureScreen('setup');
  await clickButton(page, 'Back');
  await selectOption(page, 'Members');
  await expectText(page, 'Bev Okafor');
  await captureScreen('members');
  await selectOption(page, 'Standings');
  await button(page, /^1 .*Played/).waitFor();
  await captureScreen('standings');
  await clickButton(page, /^1 .*Played/);
  await expectText(page, 'Points by session');
  await captureScreen('member');
}
