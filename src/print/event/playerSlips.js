import { getSlipPlayers } from '../../domain/event/slips.js';
import { fit } from '../layout/fit.js';
import { grid, headHeight } from '../layout/grid.js';
import { html, mm } from '../layout/html.js';
import { cutOutPages } from '../layout/pages.js';
import { NAME_LINE, WRITING_LINE } from '../layout/parts.js';
import { sheetOf, WRITING_ROW } from '../layout/sheet.js';
import { createSeatColumns, createRoundColumn } from './plan.js';

/** Slips for the `players` given: 'all', those whose slips have 'changed', or a list of ids. */
export function layOutPlayerSlips(event, options) {
  const sheet = sheetOf(options);
  const { em } = sheet;
  const title = 'Player slips';
  const headerHeight = 3.1 * em + 2;
  const fixedHeight = headerHeight + headHeight(em) + 0.5;
  const rowCount = event.rounds.length + 1;
  const minHeight = fixedHeight + rowCount * WRITING_ROW;
  // Use three columns when a slip is taller than half the page.
  const columnCount = minHeight > sheet.height / 2 && !options.largePrint ? 3 : 2;
  const columnEm = columnCount === 3 ? 0.9 * em : em;
  const columns = [
    createRoundColumn(columnEm),
    ...createSeatColumns(event, columnEm),
    { label: 'My score' },
  ];

  function renderSlip({ id, name, number = WRITING_LINE }, box) {
    const nameBox = { width: box.width, height: 2 * em };
    const captionBox = { width: box.width - 4.4 * em, height: 1.2 * em };
    return html`<div class="slip" style="height:${mm(headerHeight)}">
        <div class="heavy">${name ? fit(name, nameBox, 1.5 * em) : NAME_LINE}</div>
        ${fit(event.name, captionBox, 0.82 * em)}
        <p class="strong">No. ${number}</p>
      </div>
      ${grid({
        ...box,
        columns,
        rows: [...event.rounds.map((round) => ({ round, id })), {}],
        rowHeight: Math.min(1.7 * WRITING_ROW, (box.height - fixedHeight) / rowCount),
        rowLook: ({ round }) => !round && 'sum',
      })}`;
  }

  const items = getSlipPlayers(event, options.players);
  return {
    title,
    sheet,
    styles,
    pages: cutOutPages(sheet, {
      footer: title,
      items,
      across: columnCount,
      leastHeight: minHeight,
      draw: renderSlip,
    }),
  };
}

const styles = html`<style>
  .slip {
    display: grid;
    grid-template: 2rem auto / 1fr auto;
    align-items: center;
    padding-bottom: 1.5mm;
    font-size: 0.9rem;
  }
  .slip div {
    grid-column: span 2;
  }
  .pieces .sum td:not(:last-child) {
    border-right-style: hidden;
  }
  .pieces .sum td:nth-last-child(2) {
    border-right-style: solid;
  }
</style>`;
