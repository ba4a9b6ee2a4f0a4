import { readFileSync } from 'node:fs';
import { draftEvent } from '../../dev/samples/draftEvent.js';
import { playedSeason } from '../../dev/samples/playedSeason.js';
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { createClubPlayer } from '../../src/domain/season/create.js';
import { createLeague } from '../support/scoredEvent.js';
import { button, expect, field, goToSection, seedDevice, test, visit } from './support/app.js';
import {
  clickButton,
  closeSheet,
  downloadFile,
  expectText,
  getStandingsRow,
  getTopSheet,
  openTab,
  printDocument,
  selectOption,
  uploadFile,
} from './support/steps.js';

async function openSeason(page, contents) {
  await seedDevice(page, contents);
  await visit(page, `/seasons/${contents.seasons[0].id}`);
}

test('acceptance 9: the lowest attended session is dropped and a missed one is ignored', async ({
  page,
}) => {
  const tables = [30, null, 10, 50].map((points) => ({ Ann: points, Bev: 0, Cy: 0 }));
  await openSeason(page, createLeague(tables, { dropLowest: 1 }));
  await selectOption(page, 'Standings');
  await clickButton(page, /Ann Played 3 of 4/);
  await expectText(page, 'Total 80');
  await expect(button(page, /Dropped/)).toHaveText(/10$/);
  await expect(button(page, /Missed/)).toHaveText(/–$/);
});

test('the next session is seated in two taps from its season', async ({ page }) => {
  await openSeason(page, await playedSeason({ members: 40, sessions: 1 }));
  await clickButton(page, 'Add session');
  await clickButton(page, 'Seat round 1');
  await expectText(page, 'Round 1 seated');
});

test('a league session created in Event Setup makes its players members', async ({ page }) => {
  await visit(page, '/new-event');
  await field(page, 'Event name').fill('Week 1');
  await selectOption(page, 'League session');
  await field(page, 'Season name').fill('Friday League');
  await clickButton(page, 'Create event');
  await clickButton(page, 'Add players');
  await field(page, 'Names, one on each line').fill(madeUpNames(8).join('\n'));
  await clickButton(page, 'Add 8 players');
  await clickButton(page, /^Friday League/);
  await expectText(page, '8 members');
});

test('adding a known name asks whether it is the same person', async ({ page }) => {
  const event = draftEvent({ players: 0 });
  await seedDevice(page, {
    events: [event],
    clubPlayers: [createClubPlayer({ name: 'Ruth Adler' })],
  });
  await visit(page, `/events/${event.id}/roster`);
  await clickButton(page, 'Add player');
  await field(page, 'Name').fill('ruth adler');
  await clickButton(page, 'Add');
  await expectText(page, 'Is this the Ruth Adler who has played before?');
});

test('merging two club players combines their sessions', async ({ page }) => {
  const contents = createLeague([
    { Ann: 30, Bev: 0, Cy: 0 },
    { Anne: 50, Bev: 0, Cy: 0 },
  ]);
  await seedDevice(page, contents);
  await visit(page, '/seasons/players');
  await clickButton(page, /^Anne /);
  await clickButton(page, /^Merge with/);
  await clickButton(getTopSheet(page), /^Ann /);
  await clickButton(page, 'Merge');
  await expectText(page, 'Merged into Ann');
  await visit(page, `/seasons/${contents.seasons[0].id}?tab=standings`);
  await expect(button(page, /Ann Played 2 of 2/)).toBeVisible();
});

test('a roster edit can rename the player in every session', async ({ page }) => {
  const contents = createLeague([
    { Ann: 30, Bev: 0, Cy: 0 },
    { Ann: 50, Bev: 0, Cy: 0 },
  ]);
  await seedDevice(page, contents);
  await visit(page, `/events/${contents.events[0].id}/roster`);
  await clickButton(page, /^Ann /);
  await clickButton(page, 'Edit name or club ID');
  await field(page, 'Name').fill('Annie');
  await clickButton(page, 'Save');
  await clickButton(page, 'Rename everywhere');
  await expectText(page, 'Annie saved everywhere');
  await visit(page, `/events/${contents.events[1].id}/standings`);
  await expect(getStandingsRow(page, 'Annie')).toBeVisible();
});

test('a season deleted with its sessions is restored from its backup', async ({ page }) => {
  await openSeason(page, createLeague([{ Ann: 30, Bev: 0, Cy: 0 }]));
  await clickButton(page, 'More');
  const backupPath = await downloadFile(page, 'Back up this season');
  await clickButton(page, 'More');
  await clickButton(page, 'Delete season');
  await clickButton(page, 'Delete the season and its sessions');
  await openTab(page, 'Events');
  await uploadFile(page, 'Restore from file', backupPath);
  await clickButton(page, 'Restore');
  await clickButton(page, /^League/);
  await expectText(page, 'Led by Ann');
});

test('a player added to the first session of a season with members is a guest', async ({
  page,
}) => {
  await openSeason(page, await playedSeason({ members: 8, sessions: 0 }));
  await clickButton(page, 'Add session');
  await clickButton(page, 'Add player');
  await field(page, 'Name').fill('Abe Stone');
  await clickButton(page, 'Add');
  await closeSheet(page);
  await expect(button(page, /^Abe Stone/)).toContainText('Guest');
});

test.describe('season standings from a session', () => {
  test.beforeEach(async ({ page }) => {
    const contents = createLeague([
      { Ann: 30, Bev: 0, Cy: 0 },
      { Ann: 55, Bev: 0, Cy: 0 },
    ]);
    await seedDevice(page, contents);
    await visit(page, `/events/${contents.events[1].id}/standings`);
    await selectOption(page, 'Season');
    await button(page, /Ann Played 2 of 2/).waitFor();
  });

  test('are exported', async ({ page }) => {
    expect(readFileSync(await downloadFile(page, 'Export CSV'), 'utf8')).toContain(
      '1,Ann,30,55,85,42.5,2',
    );
  });

  test('are printed', async ({ page }) => {
    await expect(await printDocument(page, 'Print standings')).toContainText('42.5');
  });

  test('are shown on the wall board', async ({ page }) => {
    await goToSection(page, 'Wall board');
    await selectOption(page, 'Season');
    await clickButton(page, 'Show board full screen');
    await expectText(page, '42.5');
  });
});
