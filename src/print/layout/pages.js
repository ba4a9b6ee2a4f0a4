// Deals rows and cards onto pages. A page is `{ footer, draw }`, and is drawn only when it is
// wanted, so a preview costs the same for 400 players as for 4.
import { fit } from './fit.js';
import { grid, headHeight, widthOf } from './grid.js';
import { html, mm } from './html.js';
import { dotted, masthead, mastheadHeight } from './parts.js';
import { inEvenGroups, inGroupsOf, numbersTo } from './sheet.js';

export const GUTTER = 6;

const NARROWEST_NAME_EMS = 10;

/** A page under a masthead, `{ caption, title, stamp }`. */
export const headedPage = (sheet, heading, drawBody) => ({
  footer: heading.title,
  draw: () => [masthead(heading, sheet), drawBody()],
});

export const noticePage = (sheet, heading, text) =>
  headedPage(sheet, heading, () => html`<p class="nothing">${text}</p>`);

/**
 * A long table, with its masthead, column heads and `notes` on every page. It runs in two columns
 * if `canHalve` and that saves paper. With `spareRow`, the last page is filled up with that.
 */
export function listPages(sheet, { heading, rows, notes, empty, canHalve, spareRow, ...table }) {
  if (rows.length === 0 && empty) return [noticePage(sheet, heading, empty)];
  const { em } = sheet;
  const { rowHeight = 1.9 * em } = table;
  const notesBox = { width: sheet.width, height: notes ? 2 * em : 0 };
  const room = sheet.height - mastheadHeight(em) - headHeight(em) - notesBox.height - 3;
  const down = Math.floor(room / rowHeight);
  const across = canHalve && rows.length > down ? 2 : 1;
  const width = (sheet.width - GUTTER * (across - 1)) / across;

  function draw(pageRows) {
    const filled = spareRow
      ? numbersTo(down * across).map((line) => pageRows[line - 1] ?? spareRow)
      : pageRows;
    const tables = inGroupsOf(Math.ceil(filled.length / across), filled).map((part) =>
      grid({ ...table, rows: part, width, rowHeight, em }),
    );
    return html`<div class="list">${tables}</div>
      ${notes && fit(notes.filter(Boolean).join(' '), notesBox, 0.78 * em, { look: 'notes' })}`;
  }

  return inGroupsOf(down * across, rows).map((part) =>
    headedPage(sheet, heading, () => draw(part)),
  );
}

/** How many of a `series` of equal columns fit beside those `before` and `after` it. */
function seriesRoom(sheet, { before, series, after = [] }) {
  const taken = widthOf([...before, ...after].filter(Boolean)) + NARROWEST_NAME_EMS * sheet.em;
  return Math.max(1, Math.floor((sheet.width - taken) / (series[0]?.width ?? 1)));
}

export const seriesFits = (sheet, columns) => columns.series.length <= seriesRoom(sheet, columns);

/** A list with a column for each round or session (its `unit`), in parts when they don't all fit. */
export function seriesPages(sheet, { columns, unit, heading, ...list }) {
  const { before, series, after = [] } = columns;
  return inEvenGroups(seriesRoom(sheet, columns), series).flatMap((part) => {
    const first = series.indexOf(part[0]) + 1;
    const span =
      part.length > 1 ? `${unit}s ${first}–${first + part.length - 1}` : `${unit} ${first}`;
    return listPages(sheet, {
      ...list,
      heading: { ...heading, title: dotted(heading.title, part.length < series.length && span) },
      columns: [...before, ...part, ...after],
    });
  });
}

/** Items to cut apart, as many as fit at `leastHeight`. `draw(item, box)` fills one. */
export function cutOutPages(sheet, { footer, items, across = 1, leastHeight, draw }) {
  const inset = { across: across > 1 ? 4 : 0, down: 4 };
  const down = Math.max(1, Math.floor(sheet.height / (leastHeight + 2 * inset.down)));
  const [width, height] = [sheet.width / across, sheet.height / down];
  const box = { width: width - 2 * inset.across, height: height - 2 * inset.down, em: sheet.em };
  const style = `width:${mm(width)};height:${mm(height)};padding:${mm(inset.down)} ${mm(inset.across)}`;

  function piece(item, index) {
    const hasCutBeside = index % across < across - 1;
    const hasCutBelow = index < across * (down - 1);
    return html`<article style="${style}">
      ${draw(item, box)} ${hasCutBeside && html`<i class="cut beside"></i>`}
      ${hasCutBelow && html`<i class="cut below"></i>`}
    </article>`;
  }

  // With nobody to name, it is one sheet of blanks.
  const pieces = items.length > 0 ? items : numbersTo(across * down).map(() => ({}));
  return inGroupsOf(across * down, pieces).map((group) => ({
    footer,
    draw: () => html`<div class="pieces">${group.map(piece)}</div>`,
  }));
}
