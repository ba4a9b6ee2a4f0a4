import { button, seedDevice, visit } from '../../test/e2e/support/app.js';
import { clickButton, expectText, selectOption } from '../../test/e2e/support/steps.js';
import { playedSeason } from '../samples/playedSeason.js';

export async function tour(page, stop) {
  await seedDevice(page, await playedSeason({ sessions: 8 }));
  await visit(page, '/seasons');
  await stop('list');
  await clickButton(page, /Club players/);
  await expectText(page, 'Bev Okafor');
  await stop('club-players');
  await clickButton(page, 'Back');
  await clickButton(page, /Tuesday League/);
  await expectText(page, 'Led by');
  await stop('sessions');
  await clickButton(page, 'Season Setup');
  await stop('setup');
  await clickButton(page, 'Back');
  await selectOption(page, 'Members');
  await expectText(page, 'Bev Okafor');
  await stop('members');
  await selectOption(page, 'Standings');
  await button(page, /^1 .*Played/).waitFor();
  await stop('standings');
  await clickButton(page, /^1 .*Played/);
  await expectText(page, 'Points by session');
  await stop('member');
}
