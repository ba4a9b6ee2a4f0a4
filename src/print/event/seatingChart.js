import { playerOf } from '../../domain/event/players.js';
import { placeOf, SEATS, sitOutsOf, tablesOf } from '../../domain/event/tables.js';
import { BLANK } from '../../domain/text.js';
import { nameColumn, numberColumn } from '../layout/columns.js';
import { fit } from '../layout/fit.js';
import { html, mm } from '../layout/html.js';
import { headedPage, noticePage, seriesPages } from '../layout/pages.js';
import { eventCaption, mastheadHeight, seatLetter, seatTile } from '../layout/parts.js';
import { inGroupsOf, sheetOf } from '../layout/sheet.js';
import { createSeatColumns, getRoundPlayers, getSelectedRounds } from './plan.js';

const GAP = 3.5;

// A table's box in ems: its padding, its number and four seats.
const BOX = { padding: 0.6, title: 1.9, seat: 1.9, beside: 5.5 };

const BOX_HEIGHT = 2 * BOX.padding + BOX.title + SEATS.length * BOX.seat + 0.2;

function getTableBoxes(round) {
  const tables = tablesOf(round).map(({ table, seats }) => ({ title: `Table ${table}`, seats }));
  const out = sitOutsOf(round).map((playerId) => ({ playerId }));
  return [
    ...tables,
    ...inGroupsOf(SEATS.length, out).map((seats) => ({ title: 'Sitting out', look: 'out', seats })),
  ];
}

// Picks the largest font size at which `boxCount` boxes fit on one page.
function chooseLayout(sheet, boxCount) {
  const availableHeight = sheet.height - mastheadHeight(sheet.em);
  const createLayout = (columnCount, em) => ({
    em,
    width: (sheet.width - GAP * (columnCount - 1)) / columnCount,
    perPage: columnCount * Math.floor((availableHeight + GAP) / (BOX_HEIGHT * em + GAP)),
  });
  const choices = [createLayout(2, 5.65), createLayout(2, 5), createLayout(3, 4)].filter(
    ({ em }) => em >= sheet.em,
  );
  return choices.find(({ perPage }) => perPage >= boxCount) ?? choices.at(-1);
}

function layOutByTable(event, round, sheet) {
  const stamp = `Round ${round.number}`;
  const heading = { caption: eventCaption(event), title: 'Seating chart', stamp };
  const boxes = getTableBoxes(round);
  const { em, width, perPage } = chooseLayout(sheet, boxes.length);
  const nameBox = { width: width - BOX.beside * em, height: BOX.seat * em };
  function renderSeat({ seat, playerId }) {
    const { name, number } = playerOf(event, playerId);
    return html`<li>
      ${seat && seatTile(event, seat)}${fit(name, nameBox, em, { look: 'strong' })}<small
        class="quiet"
        >${number}</small
      >
    </li>`;
  }
  const renderBox = ({ title, look, seats }) =>
    html`<article class="${look}" style="width:${mm(width)}">
      <h2>${title}</h2>
      <ul>
        ${seats.map(renderSeat)}
      </ul>
    </article>`;
  const renderChart = (group) =>
    html`<div class="chart" style="font-size:${mm(em)}">${group.map(renderBox)}</div>`;
  return inGroupsOf(perPage, boxes).map((group) =>
    headedPage(sheet, heading, () => renderChart(group)),
  );
}

const createRoundSeatColumn = (event, round, width) => ({
  label: width > 16 ? `Round ${round.number}` : `R${round.number}`,
  width,
  look: 'centre',
  cell({ id }, box, size) {
    const assignment = placeOf(round, id);
    if (!assignment?.table) return assignment ? 'Out' : BLANK;
    const letter = seatLetter(event, assignment.seat);
    const marked = html`<b>${assignment.table}</b>&nbsp;${letter}`;
    return fit(`${assignment.table}\u00a0${letter}`, box, size, { marked });
  },
});

function layOutByName(event, rounds, sheet) {
  const { em } = sheet;
  const [round] = rounds;
  const isSingleRound = rounds.length === 1;
  const width = Math.min(5 * em, Math.max(2.9 * em, (sheet.width - 17 * em) / rounds.length));
  return seriesPages(sheet, {
    heading: {
      caption: eventCaption(event),
      title: 'Find your seat',
      stamp: isSingleRound && `Round ${round.number}`,
    },
    unit: 'round',
    columns: {
      before: [nameColumn(), numberColumn(em)],
      series: isSingleRound
        ? createSeatColumns(event, em)
        : rounds.map((each) => createRoundSeatColumn(event, each, width)),
    },
    rows: getRoundPlayers(event, rounds).map((player) => ({ ...player, round })),
    canHalve: isSingleRound && sheet.width > 44 * em,
    notes: [
      !isSingleRound && 'The number is your table and the letter your seat.',
      '“Out” is a round that you sit out.',
    ],
  });
}

/** By table, or with `order: 'name'` A to Z. */
export function layOutSeatingChart(event, options) {
  const sheet = sheetOf(options);
  const title = 'Seating chart';
  const rounds = getSelectedRounds(event, options).filter(({ seats }) => seats.length > 0);
  if (rounds.length === 0) {
    const heading = { caption: eventCaption(event), title };
    return { title, sheet, pages: [noticePage(sheet, heading, 'Nobody has a seat yet.')] };
  }
  const pages =
    options.order === 'name'
      ? layOutByName(event, rounds, sheet)
      : rounds.flatMap((round) => layOutByTable(event, round, sheet));
  return { title, sheet, styles, pages };
}

const styles = html`<style>
  .chart {
    display: flex;
    flex-wrap: wrap;
    gap: ${mm(GAP)};
  }
  .chart article {
    height: ${BOX_HEIGHT}em;
    padding: ${BOX.padding}em;
    border: 0.35mm solid;
    border-radius: 1em;
  }
  .chart .out {
    border-style: dashed;
  }
  .chart h2 {
    height: ${BOX.title / 1.3}em;
    font-size: 1.3em;
    font-weight: 800;
  }
  .chart ul {
    padding: 0;
  }
  .chart li {
    display: flex;
    align-items: center;
    gap: 0.45em;
    height: ${BOX.seat}em;
  }
  .chart li p {
    flex: 1;
  }
  .chart .tile,
  .chart small {
    flex: none;
    font-size: 0.72em;
  }
</style>`;
