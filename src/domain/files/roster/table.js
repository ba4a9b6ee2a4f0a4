// A roster in columns, from a spreadsheet or a ticket site.
import { bareName, isAside } from './cells.js';
import { couldBeName, EVERY_COLUMN, findHeader, guessColumns, usedColumns } from './columns.js';
import { entryFor } from './list.js';

const lineOf = (cells) => cells.filter(Boolean).join(', ');

function rowEntries(cells, columns) {
  if (columns.name === EVERY_COLUMN) return cells.filter(couldBeName).map((cell) => entryFor(cell));
  // A spreadsheet's own mark for "this is text", as in our CSV, is no part of the name.
  const [given, surname, clubId] = [columns.name, columns.surname, columns.clubId].map((column) =>
    (cells[column] ?? '').replace(/^'(?=[=+\-@])/, ''),
  );
  const text = `${given} ${surname}`.trim();
  if (!text) return [];
  const label = cells.find(Boolean);
  const isSummary =
    label !== given &&
    /total|count/i.test(label) &&
    isAside(bareName(label)) &&
    !label.includes('@');
  return [{ ...entryFor(text, clubId), ...(isSummary && { leftOut: true }) }];
}

export function tableEntries(allRows, chosenColumns) {
  const headerAt = findHeader(allRows);
  const header = allRows[headerAt];
  const headerLine = header && lineOf(header);
  const rows = allRows.slice(headerAt + 1).filter((cells) => lineOf(cells) !== headerLine);
  if (rows.length === 0) return { entries: [] };

  const guess = guessColumns(header, rows);
  const columns = chosenColumns ?? guess.columns;
  const found = rows.map((cells) => rowEntries(cells, columns));
  const nameless = rows.filter((_cells, index) => found[index].length === 0);
  return {
    entries: found.flat(),
    table: {
      columns,
      unclear: guess.unclear,
      choices: usedColumns(header, rows),
      unusedLines: [...allRows.slice(0, Math.max(0, headerAt)), ...nameless].map(lineOf),
    },
  };
}
