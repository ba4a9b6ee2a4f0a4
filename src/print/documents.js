// Every paper document, as a pure function from its subject to HTML.
import { ladder } from './club/ladder.js';
import { seasonCertificates, seasonTable } from './club/season.js';
import { certificates } from './event/certificates.js';
import { layOutCheckInSheet } from './event/checkInSheet.js';
import { layOutEventKit } from './event/eventKit.js';
import { layOutLivePoster } from './event/livePoster.js';
import { layOutPenChanges } from './event/penChanges.js';
import { layOutPlayerSlips } from './event/playerSlips.js';
import { layOutRulesSheet } from './event/rulesSheet.js';
import { layOutScoreCards } from './event/scoreCards.js';
import { layOutSeatingChart } from './event/seatingChart.js';
import { standings } from './event/standings.js';
import { layOutTableTents } from './event/tableTents.js';
import { html } from './layout/html.js';
import { sharedStyles } from './layout/styles.js';

// Each takes `(subject, options)` and gives `{ title, sheet, styles, pages }`.
const DOCUMENTS = {
  eventKit: layOutEventKit,
  checkInSheet: layOutCheckInSheet,
  playerSlips: layOutPlayerSlips,
  seatingChart: layOutSeatingChart,
  rulesSheet: layOutRulesSheet,
  tableTents: layOutTableTents,
  livePoster: layOutLivePoster,
  scoreCards: layOutScoreCards,
  penChanges: layOutPenChanges,
  standings,
  certificates,
  seasonStandings: seasonTable,
  seasonCertificates,
  ladder,
};

const DEFAULT_OPTIONS = {
  paper: 'letter',
  largePrint: false,
  // `[{ family, weight, uri }]`. Without them a page is set in the system's type.
  fonts: [],
  clubName: '',
  directorName: '',
  // `{ url, code }` while the live link is on.
  live: null,
  // A round's number, or 'all'.
  round: 'all',
  places: 3,
  sidePrizes: false,
};

const PIXELS_PER_MM = 96 / 25.4;

/**
 * Counts a document's pages without drawing them: `{ name, width, height, pageCount, toHtml }`.
 * The size is in CSS pixels. `toHtml()` draws every page, and `toHtml(3)` page 3 alone.
 */
export function layOutDocument(kind, subject, given = {}) {
  const chosen = Object.entries(given).filter(([, value]) => value !== undefined);
  const options = { ...DEFAULT_OPTIONS, ...Object.fromEntries(chosen) };
  const { title, sheet, styles, pages } = DOCUMENTS[kind](subject, options);
  const name = [(subject.season ?? subject).name, title].filter(Boolean).join(' - ');
  const width = sheet.size.width * PIXELS_PER_MM;

  function drawPage(number) {
    const { footer, draw } = pages[number - 1];
    const count = `Page ${number} of ${pages.length}`;
    return html`<section class="page">
      ${draw()}
      ${footer && html`<footer><span>Windrose · ${footer}</span><span>${count}</span></footer>`}
    </section>`;
  }

  const toHtml = (only) =>
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=${Math.ceil(width)}" />
          <title>${name}</title>
          ${sharedStyles(sheet, options.fonts)} ${styles}
        </head>
        <body>
          ${only ? drawPage(only) : pages.map((_, index) => drawPage(index + 1))}
        </body>
      </html>`.text;

  return {
    name,
    width,
    height: sheet.size.height * PIXELS_PER_MM,
    pageCount: pages.length,
    toHtml,
  };
}

/** The subject is an event; `{ season, events, clubPlayers }` for a season; `{ rows, date }` for the ladder. */
export const renderDocument = (kind, subject, options) =>
  layOutDocument(kind, subject, options).toHtml();
