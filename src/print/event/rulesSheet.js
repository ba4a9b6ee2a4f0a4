// One page for the players, made from the event's settings.
import { activePlayers } from '../../domain/event/players.js';
import { seatName, SEATS } from '../../domain/event/tables.js';
import { describeRules, workedExamples } from '../../domain/scoring/describe.js';
import { RULE_SET_NAMES } from '../../domain/scoring/rules.js';
import { roomLayout } from '../../domain/seating/layout.js';
import { describeMovement, FEWEST_TABLES_TO_ROTATE } from '../../domain/seating/movement.js';
import { countOf, signed } from '../../domain/text.js';
import { figureColumn } from '../layout/columns.js';
import { grid } from '../layout/grid.js';
import { html, mm } from '../layout/html.js';
import { headedPage } from '../layout/pages.js';
import { eventCaption, mastheadHeight } from '../layout/parts.js';
import { sheetOf } from '../layout/sheet.js';

const WORDING = {
  variety: 'You change tables to meet new players. Your slip shows where you sit.',
  threeHanded: 'Some tables play with three.',
  sitOut: 'Players take turns to sit out a round.',
  totals: 'Write each player’s total and mah-jonggs, initial the card and hand it in.',
  hands: 'Record every game, initial the card and hand it in.',
  zero: 'Adds nothing to your total.',
  average: 'Counts as that round’s average score.',
  shared: 'Equal totals share the place.',
  mjHeadToHead: 'Most mah-jonggs, then head-to-head. Anyone still level shares the place.',
};

function getSections(event) {
  const { tableSizes, reason } = roomLayout(activePlayers(event).length, event.oddMode);
  const tooFewTables = tableSizes.length > 0 && tableSizes.length < FEWEST_TABLES_TO_ROTATE;
  const rotates = event.rotation === 'fixed' && !tooFewTables;
  const toSentence = (text) => `${text[0].toUpperCase()}${text.slice(1)}.`;
  return {
    Play: [
      [
        'Rounds',
        `${countOf(event.roundCount, 'round')} of up to ${countOf(event.gamesPerRound, 'game')}.`,
      ],
      ['Time', `${countOf(event.roundMinutes, 'minute')} a round.`],
      ['Movement', rotates ? describeMovement(event) : WORDING.variety],
      ['Odd numbers', reason ?? WORDING[event.oddMode]],
      ['Score cards', WORDING[event.scoreMode]],
    ],
    Standings: [
      ['Winner', 'The highest total over all rounds.'],
      ['Ties', WORDING[event.tiebreak]],
      ['Missed round', WORDING[event.missedCredit]],
    ],
    [`Scoring: ${RULE_SET_NAMES[event.rules.system]}`]: describeRules(event.rules).map(
      ({ label, text }) => [label, toSentence(text)],
    ),
  };
}

function renderExamples(event, width, em) {
  const applySeatLabels = (text) => text.replace(/\b[A-D]\b/, (seat) => seatName(event, seat));
  return grid({
    columns: [
      {
        label: applySeatLabels('If A wins a 25-point hand'),
        size: 0.9,
        cell: ({ label }) => applySeatLabels(label),
      },
      ...SEATS.map((seat, index) =>
        figureColumn(seatName(event, seat), 20, ({ points }) => signed(points[index])),
      ),
    ],
    rows: workedExamples(event.rules).slice(0, -1),
    rowHeight: 7.5,
    width,
    em,
  });
}

export function layOutRulesSheet(event, options) {
  const sheet = sheetOf(options);
  // Cap the font size so that large print still fits on one page.
  const em = Math.min(sheet.em, 4.95);
  const heading = { caption: eventCaption(event), title: 'Rules of the day' };
  const renderSection = ([name, lines]) =>
    html`<h2>${name}</h2>
      ${lines.map(
        ([label, text]) =>
          html`<dl>
            <dt>${label}</dt>
            <dd>${text}</dd>
          </dl>`,
      )}`;
  const renderRules = () =>
    html`<div
      class="rules"
      style="font-size:${mm(em)};height:${mm(sheet.height - mastheadHeight(sheet.em) - 2)}"
    >
      ${Object.entries(getSections(event)).map(renderSection)}
      <div class="list">${renderExamples(event, sheet.width, em)}</div>
    </div>`;
  return { title: 'Rules sheet', sheet, styles, pages: [headedPage(sheet, heading, renderRules)] };
}

const styles = html`<style>
  .rules {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
  }
  .rules h2 {
    padding: 2.5mm 0 1mm;
    border-bottom: 0.55mm solid;
    font-size: 1.2em;
    font-weight: 800;
  }
  .rules dl {
    display: flex;
  }
  .rules dt {
    flex: none;
    width: 9.4em;
    font-weight: 600;
  }
</style>`;
