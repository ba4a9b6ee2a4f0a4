// A picked roster file, as the text that `readRoster` takes.
import Papa from 'papaparse';
import { LIMITS } from '../../limits.js';
import { Refusal } from '../../refusal.js';
import { requireBytesWithin } from '../size.js';
import { findHeader } from './columns.js';

const cellText = (value) =>
  value instanceof Date ? (value.toJSON() ?? '').slice(0, 10) : String(value ?? '');

async function workbookSheets(bytes) {
  const { default: readWorkbook } = await import('read-excel-file/universal');
  const sheets = await readWorkbook(bytes).catch((cause) => {
    const text =
      'This Excel file can’t be read. Save it again as .xlsx or “CSV UTF-8”, or paste the names.';
    throw new Refusal(text, { cause });
  });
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
  if (/\.xls[xm]?$/i.test(name)) return workbookSheets(bytes);
  return [{ name, text: new TextDecoder().decode(bytes) }];
}
