import { playedEvent } from '../../dev/samples/playedEvent.js';
import { createScoredEvent } from '../support/scoredEvent.js';
import { button, expect, field, goToSection, openEvent, test } from './support/app.js';
import {
  clickButton,
  enterScores,
  expectText,
  getStandingsRow,
  selectOption,
} from './support/steps.js';

const EMPTY_TABLES = [
  { Ann: null, Bev: null, Cy: null, Di: null },
  { Ed: null, Flo: null, Gil: null },
];

const openScoreEntry = (page, fields) =>
  openEvent(page, createScoredEvent([EMPTY_TABLES], { isClosed: false, ...fields }), 'scores');

test('acceptance 3: a blank seat shows a dash in the standings', async ({ page }) => {
  await openScoreEntry(page);
  await enterScores(page, [20, -20, 0, null]);
  await goToSection(page, 'Standings');
  await expect(getStandingsRow(page, 'Di')).toHaveText(/0 rounds––$/);
  await expect(getStandingsRow(page, 'Cy')).toHaveText(/1 round00$/);
});

for (const [points, credit] of [
  [[20, 40, -60, null], 0],
  [[30, 10, null, null], 20],
]) {
  test(`acceptance 4: a missed round is credited ${credit}`, async ({ page }) => {
    await openScoreEntry(page, { missedCredit: 'average', extraNames: ['Abe'] });
    await enterScores(page, points);
    await goToSection(page, 'Standings');
    await expect(getStandingsRow(page, 'Abe')).toContainText(`[${credit}]`);
  });
}

test('acceptance 5: mah-jonggs break a tie unless places are shared', async ({ page }) => {
  await openEvent(
    page,
    createScoredEvent([[{ Ann: [25, 1], Bev: [25, 2], Cy: -50 }]], { tiebreak: 'mjHeadToHead' }),
    'standings',
  );
  await expect(getStandingsRow(page, 'Bev')).toHaveText(/^1/);
  await expect(getStandingsRow(page, 'Ann')).toHaveText(/^2/);

  await goToSection(page, 'Overview');
  await clickButton(page, 'Event Setup');
  await selectOption(page, 'Shared places');
  await clickButton(page, 'Save');
  await clickButton(page, 'Save changes');
  await goToSection(page, 'Standings');
  await expect(getStandingsRow(page, 'Bev')).toHaveText(/^T1/);
  await expect(getStandingsRow(page, 'Ann')).toHaveText(/^T1/);
});

test('unsaved figures survive a reload', async ({ page }) => {
  await openScoreEntry(page);
  await enterScores(page, [-20]);
  // Longer than the draft store's debounce.
  await page.waitForTimeout(1000);
  await page.reload();
  await expect(field(page, 'Points for Ann')).toHaveValue(/^[-−]20$/);
});

test('leaving unsaved figures shows a warning', async ({ page }) => {
  await openScoreEntry(page);
  await enterScores(page, [25]);
  await goToSection(page, 'Overview');
  await expectText(page, 'Round 1, table 1: typed, but not saved.');
});

test('the not-zero warning can switch the rule set', async ({ page }) => {
  await openScoreEntry(page);
  await enterScores(page, [25, 0, 0, 0]);
  await clickButton(page, 'Switch to Tournament points');
  await goToSection(page, 'Print');
  await expectText(page, 'Tournament points');
});

test('History restores an overwritten card', async ({ page }) => {
  await openEvent(page, createScoredEvent([[{ Ann: 50, Bev: -25, Cy: -25 }]]), 'scores');
  await enterScores(page, [10, 10, -20]);
  await expectText(page, 'Ann: 50 becomes 10');
  await clickButton(page, 'Change the scores');
  await goToSection(page, 'History');
  await clickButton(page, 'Bring back the old scores');
  await goToSection(page, 'Standings');
  await expect(getStandingsRow(page, 'Ann')).toHaveText(/5050$/);
});

test('closing a round names its blank table', async ({ page }) => {
  await openEvent(page, await playedEvent({ closed: 0, owed: [2] }), 'rounds');
  await clickButton(page, 'More');
  await clickButton(page, 'Close round 1');
  await expectText(page, 'Table 2: No card.');
});

test('a discard win takes five taps', async ({ page }) => {
  await openScoreEntry(page, { scoreMode: 'hands' });
  await clickButton(page, /^A Ann/);
  for (const name of ['Bev', '25', '3 exposures']) await selectOption(page, name);
  await clickButton(page, 'Save hand');
  await expect(button(page, /^A Ann/)).toHaveText(/120$/);
});

test('a penalty counts in the total', async ({ page }) => {
  await openEvent(page, createScoredEvent([[{ Ann: 50, Bev: -25, Cy: -25 }]]), 'scores');
  await clickButton(page, 'Penalty or bonus');
  await selectOption(page, 'Ann');
  await field(page, 'Points').fill('35');
  await field(page, 'Reason').fill('Late');
  await clickButton(page, 'Save adjustment');
  await goToSection(page, 'Standings');
  await expect(getStandingsRow(page, 'Ann')).toHaveText(/5015$/);
});

test('T and a number open that table @laptop', async ({ page }) => {
  await openScoreEntry(page);
  await expect(field(page, 'Points for Ann')).toBeFocused();
  await page.keyboard.type('t2\n50\n-25\n-25\n');
  await expect(getStandingsRow(page, 'Ed')).toHaveText(/5050$/);
});

test('per-player cards are entered by number @laptop', async ({ page }) => {
  await openScoreEntry(page);
  await selectOption(page, 'By player');
  await expect(field(page, 'Player number')).toBeFocused();
  await page.keyboard.type('6\n45\n2\n-10\n');
  await expect(getStandingsRow(page, 'Flo')).toHaveText(/4545$/);
  await expect(getStandingsRow(page, 'Bev')).toHaveText(/−10−10$/);
});

test('keys typed with no delay go to the next table @laptop', async ({ page }) => {
  await openScoreEntry(page);
  await expect(field(page, 'Points for Ann')).toBeFocused();
  await page.keyboard.type('30\n-10\n-10\n-10\n150\n-75\n-75\n');
  await expect(getStandingsRow(page, 'Ed')).toHaveText(/150150$/);
});
