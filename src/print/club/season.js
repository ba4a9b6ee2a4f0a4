import { formatDay } from '../../domain/dates.js';
import { topPlaces } from '../../domain/standings/event.js';
import { seasonLegend, seasonStandings, sessionsHeld } from '../../domain/standings/season.js';
import { countOf, formatPoints } from '../../domain/text.js';
import { certificatesFor, placeTitle } from '../layout/certificate.js';
import { figureColumn, nameColumn, rankColumn } from '../layout/columns.js';
import { fit } from '../layout/fit.js';
import { seriesFits, seriesPages } from '../layout/pages.js';
import { dotted } from '../layout/parts.js';
import { sheetOf } from '../layout/sheet.js';

function columnsOf(season, held, { em }) {
  const sessionColumn = ({ date }, index) =>
    figureColumn(formatDay(date, 'MMM d'), 3.6 * em, ({ cells }, box, size) =>
      fit(formatPoints(cells[index].points), box, size, { look: cells[index].dropped && 'struck' }),
    );
  const sumColumn = (label, figure) =>
    figureColumn(label, 4.6 * em, (row) => formatPoints(row[figure]), season.rankBy === figure);
  return {
    before: [rankColumn(em), nameColumn(({ needs }) => needs > 0 && `needs ${needs} more`)],
    series: held.map(sessionColumn),
    after: [
      figureColumn('Played', 3.8 * em, ({ attended }) => attended),
      sumColumn('Total', 'total'),
      sumColumn('Average', 'average'),
    ],
  };
}

export function seasonTable({ season, events, clubPlayers }, options) {
  const held = sessionsHeld(season, events);
  const columns = columnsOf(season, held, sheetOf(options));
  const sheet = sheetOf(options, !seriesFits(sheetOf(options), columns));
  const title = 'Season standings';
  const caption = dotted(season.name, `${countOf(held.length, 'session')} played`);
  const pages = seriesPages(sheet, {
    heading: { caption, title, stamp: season.ended ? 'Final' : 'Provisional' },
    unit: 'session',
    columns,
    rows: seasonStandings(season, events, clubPlayers),
    notes: seasonLegend(season, held.length),
    empty: 'There are no members yet.',
  });
  return { title, sheet, pages };
}

export function seasonCertificates({ season, events, clubPlayers }, options) {
  const days = sessionsHeld(season, events).map(({ date }) => formatDay(date, 'MMMM yyyy'));
  const months = [...new Set([days[0], days.at(-1)])].join(' to ');
  const featOf = ({ total, average }) =>
    season.rankBy === 'total' ? formatPoints(total) : `An average of ${formatPoints(average)}`;
  const awards = topPlaces(seasonStandings(season, events, clubPlayers), options.places).map(
    (row) => ({
      title: placeTitle(row),
      name: row.name,
      detail: dotted(`${featOf(row)} points`, `${countOf(row.attended, 'session')} played`, months),
    }),
  );
  return certificatesFor(awards, { occasion: season.name, role: 'League director' }, options);
}
