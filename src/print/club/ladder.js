import { formatDay } from '../../domain/dates.js';
import { countOf, signed } from '../../domain/text.js';
import { figureColumn, nameColumn, rankColumn } from '../layout/columns.js';
import { listPages } from '../layout/pages.js';
import { dotted } from '../layout/parts.js';
import { sheetOf } from '../layout/sheet.js';

/** `rows` is `[{ rank, tied, name, rating, change, events, provisional }]`, as it stood on `date`. */
export function ladder({ rows, date }, options) {
  const sheet = sheetOf(options);
  const { em } = sheet;
  const title = 'Club ladder';
  const caption = dotted(options.clubName, formatDay(date), countOf(rows.length, 'player'));
  const pages = listPages(sheet, {
    heading: { caption, title },
    columns: [
      rankColumn(em),
      nameColumn(({ provisional }) => provisional && 'Provisional'),
      figureColumn('Events', 4 * em, ({ events }) => events),
      figureColumn('Change', 4.5 * em, ({ change }) => signed(change)),
      figureColumn('Rating', 4.5 * em, ({ rating }) => rating, true),
    ],
    rows,
    notes: [
      'Change is from the player’s latest event.',
      'A provisional rating rests on few events, so it can still move a long way.',
    ],
    empty: 'Nobody is on the ladder yet.',
  });
  return { title, sheet, pages };
}
