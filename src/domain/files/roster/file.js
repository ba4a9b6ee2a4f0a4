// A picked roster file, as the text that `readRoster` takes.
import Papa from 'papaparse';
import { LIMITS } from '../../limits.js';
import { requireBytesWithin } from '../size.js';
import { findHeader } from './columns.js';

const cellText = (value) =>
  value instanceof Date ? (value.toJSON() ?? '').slice(0, 10) : String(value ?? '');

async function readWorkbookSheets(bytes) {
  const { readWorkbook } = await import('./workbook.js');
  const sheets = await readWorkbook(bytes);
  const isHeaded = ({ rows }) => findHeader(rows) >= 0;
  return sheets
    .map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(cellText)) }))
    .filter(({ rows }) => rows.length > 0)
    .sort((first, second) => isHeaded(second) - isHeaded(first))
    .map(({ name, rows }) => ({ name, text: Papa.unparse(rows, { delimiter: '\t' }) }));
}

/** `[{ name, text }]`: one for a text file, or a workbook's sheets with the likeliest first. */
export async function rosterSheets({ name, file }) {
  requireBytesWithin(file.size, LIMITS.rosterBytes, 'roster');
  const bytes = new Uint8Array(await file.arrayBuffer());
  if (/\.xls[xm]?$/i.test(name)) return readWorkbookSheets(bytes);
  return [{ name, text: new TextDecoder().decode(bytes) }];
}
