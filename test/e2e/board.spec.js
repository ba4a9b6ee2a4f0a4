import { draftEvent } from '../../dev/samples/draftEvent.js';
import { createMidRoundEvent } from '../../dev/samples/midRoundEvent.js';
import { startClock } from '../../src/domain/clock/clock.js';
import {
  button,
  checkbox,
  expect,
  goToSection,
  heading,
  openEvent,
  test,
  text,
} from './support/app.js';
import { clickButton, enterScores, expectText, selectOption } from './support/steps.js';

const MINUTE_MS = 60_000;

function recordTones() {
  window.playedTones = [];
  HTMLMediaElement.prototype.play = async function play() {
    if (!this.muted) window.playedTones.push(/(ten|five|one)-minute|time/.exec(this.src)[0]);
  };
}

const getPlayedTones = (page) => page.evaluate(() => window.playedTones);

/** Opens the board with a fake clock that is paused at `minutesLeft`. */
async function openBoardAt(page, minutesLeft) {
  const startedAt = Date.now();
  await page.addInitScript(recordTones);
  await page.clock.install({ time: startedAt });
  await openEvent(page, startClock(await createMidRoundEvent(), 2, startedAt), 'board/show');
  await page.getByRole('timer').waitFor();
  await page.clock.pauseAt(startedAt + (40 - minutesLeft) * MINUTE_MS);
}

test('acceptance 7: the 10-minute banner appears once, at 10:00', async ({ page }) => {
  await openBoardAt(page, 11);
  const banner = text(page, '10 minutes left');
  await page.clock.runFor(59_000);
  await expect(page.getByRole('timer')).toHaveText('10:01');
  await expect(banner).toBeHidden();

  await page.clock.runFor(1000);
  await expect(page.getByRole('timer')).toHaveText('10:00');
  await expect(banner).toBeVisible();

  await page.clock.runFor(MINUTE_MS);
  await expect(banner).toBeHidden();
  expect(await getPlayedTones(page)).toEqual(['ten-minute']);
});

test('after a seven-minute sleep only the 5-minute warning sounds', async ({ page }) => {
  await openBoardAt(page, 11);
  await page.clock.fastForward(7 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText('04:00');
  await expect.poll(() => getPlayedTones(page)).toEqual(['five-minute']);
});

test('a long press closes the board', async ({ page }) => {
  await openEvent(page, draftEvent(), 'board/show');
  await button(page, /leave the board/).click({ delay: 1500 });
  await expect(button(page, 'Seat round 1')).toBeVisible();
});

test('a tick changes only the countdown element @laptop', async ({ page }) => {
  await openBoardAt(page, 20);
  await expect(page.getByRole('timer')).toHaveText('20:00');
  await page.clock.runFor(1000);
  await page.evaluate(() => {
    window.mutatedRoles = new Set();
    const observer = new MutationObserver((records) =>
      records.forEach(({ target }) => window.mutatedRoles.add(target.parentElement.role)),
    );
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await page.clock.runFor(2000);
  await expect(page.getByRole('timer')).toHaveText('19:57');
  expect(await page.evaluate(() => [...window.mutatedRoles])).toEqual(['timer']);
});

test('the board does not grow over eight simulated hours @laptop', async ({ page, context }) => {
  test.slow();
  await openBoardAt(page, 30);
  const session = await context.newCDPSession(page);

  async function measureAfter(minuteCount) {
    for (let minute = 0; minute < minuteCount; minute += 1) await page.clock.fastForward(MINUTE_MS);
    await session.send('HeapProfiler.collectGarbage');
    return {
      ...(await session.send('Memory.getDOMCounters')),
      ...(await session.send('Runtime.getHeapUsage')),
    };
  }

  const before = await measureAfter(60);
  const after = await measureAfter(7 * 60);
  expect(after.nodes).toBeLessThan(before.nodes + 100);
  expect(after.usedSize).toBeLessThan(before.usedSize * 1.2);
});

test.describe('a board in a second window @laptop', () => {
  let board;

  test.beforeEach(async ({ page }) => {
    await openEvent(page, startClock(await createMidRoundEvent(), 2, Date.now()), 'board');
    [board] = await Promise.all([
      page.waitForEvent('popup'),
      clickButton(page, 'Open board in a new window'),
    ]);
    await heading(board, 'Round 2 of 4').waitFor();
  });

  test('shows a posted message', async ({ page }) => {
    await goToSection(page, 'Messages');
    await clickButton(page, /Lunch is served/);
    await expectText(board, 'Lunch is served.');
  });

  test('shows a paused clock', async ({ page }) => {
    await clickButton(page, 'Pause clock');
    await expectText(board, 'Clock paused');
  });

  test('shows a saved card', async ({ page }) => {
    await selectOption(page, 'Cards owed');
    await goToSection(page, 'Scores');
    await enterScores(page, [25, 0, 0, 0]);
    await enterScores(page, [25, 0, 0, 0]);
    await expectText(board, /^Waiting for cards from table$/);
  });

  test('hides the standings on request', async ({ page }) => {
    await checkbox(page, 'Hide standings until the awards').click();
    await expect(text(board, /^Standings$/)).toBeHidden();
  });
});
