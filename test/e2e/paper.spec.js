// Renders every document to a real PDF and checks its pages, names and layout.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { draftEvent } from '../../dev/samples/draftEvent.js';
import { playedEvent } from '../../dev/samples/playedEvent.js';
import { playedSeason } from '../../dev/samples/playedSeason.js';
import { withdraw } from '../../src/domain/changes/attendance.js';
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { getLadderRows } from '../../src/domain/plus/ladder.js';
import { rateResults } from '../../src/domain/plus/ratings.js';
import { planRounds } from '../../src/domain/seating/plan.js';
import { layOutDocument } from '../../src/print/documents.js';
import { createPlannedEvent, printAllSlips } from '../support/eventSteps.js';
import { createLadderResult } from '../support/scoredEvent.js';
import { expect, test } from './support/app.js';

const SPECIAL_NAMES = [
  '<b>Ann & "Bo"</b>',
  'Carla Núñez',
  'Мария Иванова',
  '王秀英',
  'W'.repeat(40),
  'Wilhelmina Featherstonehaugh-Cholmondely',
];
const LIVE = { url: 'https://example.com/live/0123456789abcdef01234567', code: '1234' };

function loadFont(family, weight, style) {
  const path = `node_modules/@expo-google-fonts/${family.toLowerCase()}/${weight}${style}/${family}_${weight}${style}.ttf`;
  return { family, weight, uri: `data:font/ttf;base64,${readFileSync(path, 'base64')}` };
}

const FONTS = [
  loadFont('Figtree', 400, 'Regular'),
  loadFont('Figtree', 600, 'SemiBold'),
  loadFont('Figtree', 800, 'ExtraBold'),
  loadFont('Fraunces', 600, 'SemiBold'),
];

const EVENT_DOCUMENTS = [
  { kind: 'seatingChart', listsEveryone: true },
  { kind: 'seatingChart', options: { order: 'name' }, listsEveryone: true },
  { kind: 'scoreCards', listsEveryone: true },
  { kind: 'scoreCards', options: { per: 'player' }, listsEveryone: true },
  { kind: 'playerSlips', listsEveryone: true },
  { kind: 'checkInSheet', listsEveryone: true },
  { kind: 'standings', listsEveryone: true },
  { kind: 'standings', options: { order: 'name' }, listsEveryone: true },
  { kind: 'tableTents', options: { live: LIVE } },
  { kind: 'certificates', options: { sidePrizes: true } },
  { kind: 'livePoster', options: { live: LIVE } },
  { kind: 'rulesSheet' },
];

// Runs in the page. Returns the text of elements that overflow themselves or their page.
function findOverflows() {
  const isOverflowing = (element) =>
    element.scrollHeight > element.clientHeight + 2 ||
    element.scrollWidth > element.clientWidth + 2;
  const overlapsFooter = (element) =>
    element.getBoundingClientRect().bottom >
    element.closest('.page').querySelector('footer')?.getBoundingClientRect().top + 1;
  return [
    ...[...document.querySelectorAll('.page, article, td, th, header')].filter(isOverflowing),
    ...[...document.querySelectorAll('table, article, .notes')].filter(overlapsFooter),
  ].map((element) => element.innerText.slice(0, 80));
}

const removeWhitespace = (value) => value.normalize('NFKC').replace(/\s/g, '');

async function expectValidPdf(page, { kind, subject, options, names = [] }) {
  const printout = layOutDocument(kind, subject, { fonts: FONTS, ...options });
  const label = `${kind} ${JSON.stringify(options)}`;
  await page.setContent(printout.toHtml());
  await page.evaluate(() => document.fonts.ready);
  expect.soft(await page.evaluate(findOverflows), `${label} overflow`).toEqual([]);

  const pdf = await page.pdf({ preferCSSPageSize: true });
  const pageTexts = String(execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf }))
    .split('\f')
    .slice(0, -1)
    .map(removeWhitespace);
  const fullText = pageTexts.join('');
  expect.soft(pageTexts.length, `${label} page count`).toBe(printout.pageCount);
  expect.soft(pageTexts.indexOf(''), `${label} blank page index`).toBe(-1);
  expect
    .soft(
      names.filter((name) => !fullText.includes(removeWhitespace(name))),
      `${label} missing names`,
    )
    .toEqual([]);
}

async function expectValidEventDocuments(page, { playerCount, ...fields }, sharedOptions) {
  const players = [...SPECIAL_NAMES, ...madeUpNames(playerCount)].slice(0, playerCount);
  const subject = await playedEvent({ players, rotation: 'fixed', finished: true, ...fields });
  for (const { kind, options, listsEveryone } of EVENT_DOCUMENTS) {
    await expectValidPdf(page, {
      kind,
      subject,
      options: { ...sharedOptions, ...options },
      names: listsEveryone ? players : [],
    });
  }
}

for (const paper of ['letter', 'a4']) {
  test.describe(`on ${paper} paper @laptop`, () => {
    test.slow();

    for (const playerCount of [5, 42, 400]) {
      test(`event documents for ${playerCount} players`, ({ page }) =>
        expectValidEventDocuments(page, { playerCount }, { paper }));
    }

    for (const largePrint of [false, true]) {
      test(`event documents at the maximum settings, largePrint ${largePrint}`, ({ page }) =>
        expectValidEventDocuments(
          page,
          {
            playerCount: 14,
            name: 'Mahjong '.repeat(7).trim(),
            roundCount: 12,
            gamesPerRound: 8,
            scoreMode: 'hands',
            seatLabels: 'winds',
            oddMode: 'sitOut',
            missedCredit: 'average',
          },
          { paper, largePrint },
        ));
    }

    test('the event kit for 13 tables of 40-character names', async ({ page }) => {
      const names = madeUpNames(52).map((name) =>
        `${name} Featherstonehaugh-Cholmondeley-Marsh`.slice(0, 40),
      );
      await expectValidPdf(page, {
        kind: 'eventKit',
        subject: await planRounds(draftEvent({ players: names })),
        options: { paper },
        names,
      });
    });

    test('season documents', async ({ page }) => {
      const { seasons, events, clubPlayers } = await playedSeason({
        members: 42,
        sessions: 20,
        settings: { roundCount: 1, rotation: 'fixed' },
      });
      const subject = { season: seasons[0], events, clubPlayers };
      await expectValidPdf(page, {
        kind: 'seasonStandings',
        subject,
        options: { paper },
        names: madeUpNames(42),
      });
      await expectValidPdf(page, { kind: 'seasonCertificates', subject, options: { paper } });
    });

    test('the ladder', ({ page }) => {
      const rows = getLadderRows(rateResults([createLadderResult({ Ann: 50, Bev: 10, Cy: 0 })]));
      return expectValidPdf(page, {
        kind: 'ladder',
        subject: { rows, date: '2027-03-13' },
        options: { paper },
        names: ['Ann', 'Bev', 'Cy'],
      });
    });

    test('the pen changes', async ({ page }) => {
      const printed = printAllSlips(await createPlannedEvent({ players: 42 }));
      await expectValidPdf(page, {
        kind: 'penChanges',
        subject: withdraw(printed, printed.players[0].id),
        options: { paper },
        names: ['Ruth Adler'],
      });
    });
  });
}
