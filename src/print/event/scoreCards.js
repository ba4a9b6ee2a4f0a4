import { listOf } from '../../domain/text.js';
import { grid, headHeight, widthOf } from '../layout/grid.js';
import { html } from '../layout/html.js';
import { cutOutPages } from '../layout/pages.js';
import {
  dotted,
  eventCaption,
  masthead,
  mastheadHeight,
  NAME_LINE,
  WRITING_LINE,
} from '../layout/parts.js';
import { sheetOf, WRITING_ROW } from '../layout/sheet.js';
import { createScoreColumns, getRulesHeight, renderRulesNote } from './cardParts.js';
import {
  createRoundColumn,
  createSeatColumns,
  describeNextSeat,
  getRoundPlayers,
  getSelectedRounds,
  wasMoved,
} from './plan.js';
import { layOutTableCards, tableCardStyles } from './tableCards.js';

function layOutPlayerCards(event, rounds, sheet) {
  const { em } = sheet;
  const fixedHeight = mastheadHeight(em) + headHeight(em) + getRulesHeight(em);
  const seatColumns = [createRoundColumn(em), ...createSeatColumns(event, em)];
  const scores = createScoreColumns(event, sheet.width - widthOf(seatColumns));
  const columns = [...seatColumns, ...scores.slice(0, -1), { ...scores.at(-1), width: null }];
  const rules = renderRulesNote(event, sheet);

  function getCaption(id) {
    const movedIn = rounds
      .filter((round) => wasMoved(event, round, id))
      .map(({ number }) => number);
    return dotted(
      eventCaption(event),
      movedIn.length > 0 && `Moved in round ${listOf(movedIn)}`,
      describeNextSeat(event, rounds.at(-1), id),
    );
  }

  function renderCard({ id, name = NAME_LINE, number = WRITING_LINE }, box) {
    const rowHeight = Math.min(2 * WRITING_ROW, (box.height - fixedHeight) / rounds.length);
    return [
      masthead({ caption: getCaption(id), title: name, stamp: html`No. ${number}` }, box),
      grid({ ...box, columns, rows: rounds.map((round) => ({ round, id })), rowHeight }),
      rules,
    ];
  }

  const minHeight = fixedHeight + rounds.length * (WRITING_ROW + 0.5);
  return cutOutPages(sheet, {
    footer: 'Score cards',
    items: getRoundPlayers(event, rounds),
    leastHeight: minHeight,
    draw: renderCard,
  });
}

/**
 * One card `per` 'table' or 'player'. Table cards have `names` for 'all' rounds, the 'first' alone,
 * or 'none', which leaves them to be written in.
 */
export function layOutScoreCards(event, { per = 'table', names = 'all', ...options }) {
  const sheet = sheetOf(options);
  const rounds = getSelectedRounds(event, options);
  const isNamed = ({ number }) => names === 'all' || (names === 'first' && number === 1);
  const pages =
    per === 'player'
      ? layOutPlayerCards(event, rounds, sheet)
      : layOutTableCards(event, rounds, sheet, isNamed);
  return { title: 'Score cards', sheet, styles: tableCardStyles, pages };
}
