import { draftEvent } from '../../dev/samples/draftEvent.js';
import { playedEvent } from '../../dev/samples/playedEvent.js';
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { formatPoints } from '../../src/domain/text.js';
import { seatUpcomingRound } from '../support/eventSteps.js';
import { getRow } from '../support/scoredEvent.js';
import {
  button,
  expect,
  field,
  goToSection,
  openEvent,
  sheet,
  test,
  text,
  visit,
} from './support/app.js';
import {
  clickButton,
  createEventWithPlayers,
  expectText,
  getPlayerNames,
  getStandingsRow,
  getTopSheet,
  selectOption,
} from './support/steps.js';

const getSeat = (page, name, table, seat) => button(page, `${name}, table ${table}, seat ${seat}`);

async function readOccupant(page, seatPattern) {
  const label = await button(page, seatPattern).getAttribute('aria-label');
  return label.split(',')[0];
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function openSeatedRound(page) {
  const event = await seatUpcomingRound(draftEvent());
  await openEvent(page, event, 'rounds');
  const [first, second] = [1, 2].map((table) => getPlayerNames(event, table)[0]);
  return {
    source: getSeat(page, first, 1, 'A'),
    target: getSeat(page, second, 2, 'A'),
    swapped: getSeat(page, first, 2, 'A'),
  };
}

test('acceptance 1: seat A moves from table 1 to table 2 in a fixed rotation', async ({ page }) => {
  await visit(page);
  await createEventWithPlayers(page, { names: madeUpNames(16), options: ['Fixed'] });
  await clickButton(page, 'Seat round 1');
  const name = await readOccupant(page, /table 1, seat A/);
  await selectOption(page, 'Round 2');
  await expect(getSeat(page, name, 2, 'A')).toBeVisible();
});

test('acceptance 2: a different one of 13 players sits out each round', async ({ page }) => {
  await visit(page);
  await createEventWithPlayers(page, { names: madeUpNames(13), options: ['Sit-outs'] });
  await clickButton(page, 'Seat round 1');
  const names = new Set();
  for (const number of [1, 2, 3, 4]) {
    await selectOption(page, `Round ${number}`);
    names.add(await readOccupant(page, /, sitting out$/));
  }
  expect(names.size).toBe(4);
});

test('acceptance 8: a withdrawn player keeps their scores and is not seated again', async ({
  page,
}) => {
  const event = await playedEvent({ closed: 2 });
  await openEvent(page, event, 'roster');
  await clickButton(page, /^Bev Okafor/);
  await clickButton(page, 'Withdraw');
  await expectText(page, 'Withdraw Bev Okafor?');
  await clickButton(getTopSheet(page), 'Withdraw');
  await goToSection(page, 'Rounds');
  await clickButton(page, 'Seat round 3');
  await clickButton(page, 'Search');
  await field(page, 'Name or player number').fill('Bev');
  await expectText(page, 'No match');

  await goToSection(page, 'Standings');
  await field(page, 'Find a player').fill('Bev');
  await expect(getStandingsRow(page, 'Bev Okafor')).toHaveText(
    new RegExp(`2 rounds · Withdrawn.*${formatPoints(getRow(event, 'Bev Okafor').total)}`),
  );
});

test('tapping two seats swaps them', async ({ page }) => {
  const { source, target, swapped } = await openSeatedRound(page);
  await clickButton(page, 'Swap seats');
  await source.click();
  await target.click();
  await expect(swapped).toBeVisible();
});

test('a keyboard swap can be undone @laptop', async ({ page }) => {
  const { source, target, swapped } = await openSeatedRound(page);
  for (const control of [button(page, 'Swap seats'), source, target]) await control.press('Enter');
  await swapped.waitFor();
  await button(page, 'Undo').press('Enter');
  await expect(source).toBeVisible();
});

test('dragging a seat with the mouse swaps it @laptop', async ({ page }) => {
  const { source, target, swapped } = await openSeatedRound(page);
  await source.hover();
  const end = await getCenter(target);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();
  await expect(swapped).toBeVisible();
  await expect(sheet(page)).toBeHidden();
});

test('a long press and drag swaps a seat @phone', async ({ page, context }) => {
  const { source, target, swapped } = await openSeatedRound(page);
  await source.hover();
  const [start, end] = [await getCenter(source), await getCenter(target)];
  const session = await context.newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  // The name appears a second time, in the drag label, once the long press is recognized.
  await expect(text(page, await readOccupant(page, /table 1, seat A/))).toHaveCount(2);
  for (const fraction of [0.25, 0.5, 0.75, 1])
    await sendTouch('touchMove', [{ x: start.x, y: start.y + (end.y - start.y) * fraction }]);
  await sendTouch('touchEnd', []);
  await expect(swapped).toBeVisible();
});

test('a fixed rotation with repeats switches to variety in one tap', async ({ page }) => {
  await openEvent(page, draftEvent({ rotation: 'fixed' }), 'rounds');
  await clickButton(page, 'Switch to variety');
  await expect(page.getByRole('status').filter({ hasText: 'Nobody meets twice' })).toBeVisible();
});

test('a substitute takes the player’s seat', async ({ page }) => {
  const { source } = await openSeatedRound(page);
  await source.click();
  await clickButton(page, 'Substitute');
  await field(page, 'Substitute’s name').fill('Sam Stone');
  await clickButton(page, 'Seat the substitute');
  await expect(getSeat(page, 'Sam Stone', 1, 'A')).toBeVisible();
});

test('the remaining rounds can be replanned', async ({ page }) => {
  await openSeatedRound(page);
  await clickButton(page, 'More');
  await clickButton(page, /Replan remaining rounds/);
  await clickButton(page, 'Use the new plan');
  await expectText(page, 'Rounds replanned');
});
