// One score card for each table in each round.
import { playerOf } from '../../domain/event/players.js';
import { seatName, SEATS, tableOf } from '../../domain/event/tables.js';
import { HAND_TYPES } from '../../domain/scoring/hand.js';
import { numberColumn, tickColumn } from '../layout/columns.js';
import { fit, fitWithNote } from '../layout/fit.js';
import { grid, headHeight } from '../layout/grid.js';
import { html, mm } from '../layout/html.js';
import { cutOutPages, GUTTER } from '../layout/pages.js';
import {
  dotted,
  eventCaption,
  masthead,
  mastheadHeight,
  seatLetter,
  WRITING_LINE,
} from '../layout/parts.js';
import { inGroupsOf, numbersTo, WRITING_ROW } from '../layout/sheet.js';
import { createScoreColumns, getRulesHeight, renderRulesNote } from './cardParts.js';
import { describeNextSeat, getTableNumbers, wasMoved } from './plan.js';

const MAX_ROW_HEIGHT = 19;

function getSeatRows(event, { round, table, named }) {
  const seated = named && tableOf(round, table);
  if (!seated) return SEATS.map((seat) => ({ seat }));
  return SEATS.map((seat) => {
    const id = seated.seats.find((assignment) => assignment.seat === seat)?.playerId;
    if (!id) return { seat, note: 'Empty seat' };
    const note = dotted(
      wasMoved(event, round, id) && 'Moved here',
      describeNextSeat(event, round, id),
    );
    return { ...playerOf(event, id), seat, note };
  });
}

const createPlayerColumns = (event, { width, em }) => [
  {
    label: 'Seat',
    width: event.seatLabels === 'winds' ? 2 * em + 8 : em + 7,
    look: 'centre heavy',
    size: event.seatLabels === 'winds' ? 0.9 : 1.45,
    cell: ({ seat }) => seatName(event, seat),
  },
  { ...numberColumn(em), width: 11 },
  {
    label: 'Player',
    look: 'strong',
    size: 1.08,
    cell: ({ name, note }, box, size) =>
      name
        ? fitWithNote(name, note, box, size)
        : note && fit(note, box, 0.8 * size, { look: 'light quiet' }),
  },
  ...createScoreColumns(
    event,
    Math.max(width - 52 - 8 * em, WRITING_ROW * (event.gamesPerRound + 3.2)),
  ),
];

const createChoiceColumn = (label, width, lines) => ({
  label,
  width,
  look: 'centre',
  cell: () =>
    html`${lines.map((choices) => html`<p class="choices">${choices.map((each) => html`<span>${each}</span>`)}</p>`)}`,
});

// The questions that Score Entry asks about a hand, in its order.
function createHandColumns(event) {
  const seats = [SEATS.map((seat) => seatLetter(event, seat))];
  return [
    { label: 'Game', width: 11, look: 'centre heavy', cell: (game) => game },
    createChoiceColumn('Winner', null, seats),
    createChoiceColumn('How it ended', 40, inGroupsOf(2, Object.values(HAND_TYPES))),
    createChoiceColumn('Thrower', null, seats),
    { label: 'Card value', width: 15, look: 'centre' },
    createChoiceColumn('Exposures', 23, [[0, 1, 2, 3, 4]]),
    tickColumn('Jokerless', 17),
    tickColumn('Singles and Pairs', 16),
    createChoiceColumn('Dead hands', null, seats),
  ];
}

/** `isNamed(round)` says whether that round's cards carry names or leave them to be written in. */
export function layOutTableCards(event, rounds, sheet, isNamed) {
  const { em } = sheet;
  const games = event.scoreMode === 'hands' ? numbersTo(event.gamesPerRound) : [];
  const handsHead = games.length > 0 ? GUTTER + headHeight(em) : 0;
  const fixedHeight = mastheadHeight(em) + headHeight(em) + handsHead + getRulesHeight(em);
  const rowCount = SEATS.length + games.length;
  const columns = createPlayerColumns(event, sheet);
  const rules = renderRulesNote(event, sheet);

  function renderCard(card, box) {
    const rowHeight = Math.min(MAX_ROW_HEIGHT, (box.height - fixedHeight) / rowCount);
    const heading = {
      caption: eventCaption(event),
      title: html`Round ${card.round?.number ?? WRITING_LINE}`,
      stamp: html`Table ${card.table ?? WRITING_LINE}`,
    };
    return [
      masthead(heading, box),
      grid({ ...box, columns, rows: getSeatRows(event, card), rowHeight }),
      games.length > 0 &&
        grid({ ...box, columns: createHandColumns(event), rows: games, rowHeight }),
      rules,
    ];
  }

  return cutOutPages(sheet, {
    footer: 'Score cards',
    items: rounds.flatMap((round) =>
      getTableNumbers(event, round).map((table) => ({ round, table, named: isNamed(round) })),
    ),
    leastHeight: fixedHeight + rowCount * (WRITING_ROW + 2),
    draw: renderCard,
  });
}

export const tableCardStyles = html`<style>
  .pieces table + table {
    margin-top: ${mm(GUTTER)};
  }
  .choices {
    display: flex;
    justify-content: space-around;
    font-size: 3.4mm;
    line-height: 6mm;
  }
</style>`;
