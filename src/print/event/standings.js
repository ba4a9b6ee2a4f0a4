import { playerOf, playersAToZ } from '../../domain/event/players.js';
import { eventStandings, formatCell, roundsShown } from '../../domain/standings/event.js';
import { standingNote, standingsLegend } from '../../domain/standings/explain.js';
import { formatPoints, signed } from '../../domain/text.js';
import { figureColumn, nameColumn, numberColumn, rankColumn } from '../layout/columns.js';
import { seriesFits, seriesPages } from '../layout/pages.js';
import { eventCaption } from '../layout/parts.js';
import { sheetOf } from '../layout/sheet.js';

const adjusted = ({ adjustment }) => (adjustment === null ? '' : signed(adjustment));

function columnsOf(event, rows, byRank, { em }) {
  const hasCredits = rows.some(({ cells }) => cells.some(({ credit }) => credit));
  const extra = hasCredits ? 1 : 0;
  return {
    before: [byRank && rankColumn(em), numberColumn(em), nameColumn(standingNote)],
    series: roundsShown(event).map(({ number }) =>
      figureColumn(`R${number}`, (3.1 + extra) * em, ({ cells }) => formatCell(cells[number - 1])),
    ),
    after: [
      rows.some(adjusted) && figureColumn('Adj.', 3.1 * em, adjusted),
      figureColumn('Total', (4 + extra) * em, ({ total }) => formatPoints(total), true),
      figureColumn('Mahjs', 3.2 * em, ({ mahjonggs }) => mahjonggs),
    ],
  };
}

/** By rank, or with `order: 'name'` A to Z and without ranks, for players to check their scores. */
export function standings(event, options) {
  const byRank = options.order !== 'name';
  const ranked = eventStandings(event).map((row) => ({ ...playerOf(event, row.playerId), ...row }));
  const rowOf = new Map(ranked.map((row) => [row.id, row]));
  const rows = byRank ? ranked : playersAToZ(event).map(({ id }) => rowOf.get(id));
  const columns = columnsOf(event, rows, byRank, sheetOf(options));
  const sheet = sheetOf(options, !seriesFits(sheetOf(options), columns));
  const isFinal = event.state === 'finished';
  const title = byRank ? 'Standings' : 'Check your scores';
  const pages = seriesPages(sheet, {
    heading: { caption: eventCaption(event), title, stamp: isFinal ? 'Final' : 'Provisional' },
    unit: 'round',
    columns,
    rows,
    notes: [
      ...standingsLegend(event),
      rows.some(adjusted) && 'Adj. is the director’s penalties and bonuses.',
      !isFinal && 'Tell the director if a score looks wrong.',
    ],
    empty: 'There are no players yet.',
  });
  return { title, sheet, pages };
}
