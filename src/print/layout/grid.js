// A table whose every row has a known height.
import { fit } from './fit.js';
import { html, isMarkup, mm } from './html.js';

export const CELL_PADDING = 1.2;

export const widthOf = (columns) => columns.reduce((sum, { width = 0 }) => sum + width, 0);

export const headHeight = (em) => em + 3.5;

/**
 * A column is `{ label, width, cell, look, size }`, and false ones are skipped. Those with no `width`
 * share what is left. `cell(row, box, size)` gives markup, or text to be fitted; a column
 * without it is for handwriting. `rowLook(row)` names a row's class.
 */
export function grid({ columns, rows, width, rowHeight, em, rowLook }) {
  const shown = columns.filter(Boolean);
  const share = (width - widthOf(shown)) / shown.filter((column) => !column.width).length;
  const boxOf = (column, height) => ({
    width: (column.width ?? share) - 2 * CELL_PADDING - 0.4,
    height: height - 0.6,
  });

  const head = (column) =>
    html`<th class="${column.look}" style="width:${mm(column.width ?? share)}">
      ${fit(column.label, boxOf(column, headHeight(em)), em * 0.74)}
    </th>`;

  function cell(column, row) {
    const box = boxOf(column, rowHeight);
    const size = em * (column.size ?? 1);
    const value = column.cell?.(row, box, size) ?? '';
    const content = value === '' || isMarkup(value) ? value : fit(value, box, size);
    return html`<td class="${column.look}">${content}</td>`;
  }

  const line = (row) =>
    html`<tr class="${rowLook?.(row)}" style="height:${mm(rowHeight)}">
      ${shown.map((column) => cell(column, row))}
    </tr>`;

  return html`<table>
    <thead>
      <tr style="height:${mm(headHeight(em))}">
        ${shown.map(head)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(line)}
    </tbody>
  </table>`;
}
