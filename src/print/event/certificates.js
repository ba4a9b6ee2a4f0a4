import { formatDay } from '../../domain/dates.js';
import { playerOf } from '../../domain/event/players.js';
import { eventStandings, topPlaces } from '../../domain/standings/event.js';
import { sidePrizes } from '../../domain/standings/prizes.js';
import { countOf, formatCount, formatPoints } from '../../domain/text.js';
import { certificatesFor, placeTitle } from '../layout/certificate.js';
import { dotted } from '../layout/parts.js';

function awardsOf(event, options) {
  const ranked = topPlaces(eventStandings(event), Infinity);
  const award = (title, playerId, feat) => ({
    title,
    name: playerOf(event, playerId).name,
    detail: dotted(feat, formatDay(event.date)),
  });
  const forPlace = (row) => {
    const wins = row.mahjonggs > 0 ? ` and ${countOf(row.mahjonggs, 'mah-jongg')}` : '';
    const feat = `${formatPoints(row.total)} points${wins} in a field of ${formatCount(ranked.length)}`;
    return award(placeTitle(row), row.playerId, feat);
  };
  const forPrize = ({ title, playerIds, figure }) =>
    playerIds.map((id) => award(title, id, figure));
  return [
    ...topPlaces(ranked, options.places).map(forPlace),
    ...(options.sidePrizes ? sidePrizes(event).flatMap(forPrize) : []),
  ];
}

/** Nobody is named until the event is finished. */
export function certificates(event, options) {
  const role = event.kind === 'session' ? 'League director' : 'Tournament director';
  const awards = event.state === 'finished' ? awardsOf(event, options) : [];
  return certificatesFor(awards, { occasion: event.name, role }, options);
}
