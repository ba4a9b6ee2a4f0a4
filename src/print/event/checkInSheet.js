import { playersAToZ } from '../../domain/event/players.js';
import { countOf } from '../../domain/text.js';
import { nameColumn, numberColumn, tickColumn } from '../layout/columns.js';
import { listPages } from '../layout/pages.js';
import { eventCaption } from '../layout/parts.js';
import { sheetOf, WRITING_ROW } from '../layout/sheet.js';
import { createSeatColumns } from './plan.js';

/** Players in alphabetical order, followed by blank rows for walk-ins. */
export function layOutCheckInSheet(event, options) {
  const sheet = sheetOf(options);
  const { em } = sheet;
  const title = 'Check-in sheet';
  const rows = playersAToZ(event)
    .filter(({ status }) => status !== 'withdrawn')
    .map((player) => ({ ...player, round: event.rounds[0] }));
  const stamp = rows.length > 0 && countOf(rows.length, 'player');
  const pages = listPages(sheet, {
    heading: { caption: eventCaption(event), title, stamp },
    columns: [
      tickColumn('Here', 3 * em),
      nameColumn(),
      numberColumn(em),
      ...createSeatColumns(event, em),
      { label: 'Notes', width: sheet.width / em },
    ],
    rows: rows.length > 0 ? rows : [{}],
    spareRow: {},
    rowHeight: Math.max(WRITING_ROW, 2.1 * em),
    notes: ['The table and seat are for round 1.'],
  });
  return { title, sheet, pages };
}
