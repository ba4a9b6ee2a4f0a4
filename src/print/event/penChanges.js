import { describePlace, penChanges } from '../../domain/changes/moves.js';
import { byName, playerOf } from '../../domain/event/players.js';
import { countOf } from '../../domain/text.js';
import { nameColumn, numberColumn, tickColumn } from '../layout/columns.js';
import { listPages } from '../layout/pages.js';
import { eventCaption } from '../layout/parts.js';
import { sheetOf, WRITING_ROW } from '../layout/sheet.js';

/** Corrections to printed slips, grouped by player. */
export function layOutPenChanges(event, options) {
  const sheet = sheetOf(options);
  const { em } = sheet;
  const title = 'Changes to make by pen';
  const rows = penChanges(event)
    .map((change) => ({ ...playerOf(event, change.playerId), ...change }))
    .sort((first, second) => byName(first, second) || first.round - second.round);
  const createSeatColumn = (label, look, field) => ({
    label,
    look,
    width: 40,
    cell: (row) => describePlace(event, row[field]),
  });
  const pages = listPages(sheet, {
    heading: {
      caption: eventCaption(event),
      title,
      stamp: rows.length > 0 && countOf(rows.length, 'change'),
    },
    columns: [
      tickColumn('Done', 2 * em + 4),
      nameColumn(),
      numberColumn(em),
      { label: 'Round', width: 2 * em + 6, look: 'centre heavy', cell: ({ round }) => round },
      createSeatColumn('It says', 'quiet', 'from'),
      createSeatColumn('Change it to', 'heavy', 'to'),
    ],
    rows,
    rowHeight: Math.max(WRITING_ROW, 2.1 * em),
    empty: 'There is nothing to change.',
  });
  return { title, sheet, pages };
}
