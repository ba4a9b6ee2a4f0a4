import { memo, useCallback, useMemo } from 'react';
import { displayName, findPlayers } from '../../domain/event/players.js';
import { eventStandings, formatCell, roundsShown } from '../../domain/standings/event.js';
import { rowSummary, standingsLegend } from '../../domain/standings/explain.js';
import { formatPoints } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { NoMatches } from '../common/EmptyState';
import { Heading } from '../common/Text';
import { RankTable } from './RankTable';

function filterRows(event, query) {
  if (!query) return eventStandings(event);
  const matchingIds = new Set(findPlayers(event.players, query).map(({ id }) => id));
  return eventStandings(event).filter(({ playerId }) => matchingIds.has(playerId));
}

export const EventTable = ({ event, query, brief }) => {
  const go = useEventNavigation(event.id);
  const rows = useMemo(() => filterRows(event, query), [event, query]);
  const openPlayer = useCallback((playerId) => go.to('PlayerCard', { playerId }), [go]);
  const rounds = roundsShown(event);
  return (
    <RankTable
      brief={brief}
      hasDecimals={event.missedCredit === 'average'}
      rows={rows}
      columns={rounds.map(({ number }) => `R${number}`)}
      figures={['Total']}
      cellWidth={event.missedCredit === 'average' ? 64 : 46}
      describe={(row) => ({
        id: row.playerId,
        name: displayName(event, row.playerId),
        detail: rowSummary(event, row),
        cells: rounds.map(({ number }) => ({ text: formatCell(row.cells[number - 1]) })),
        figures: [formatPoints(row.total)],
      })}
      onOpen={openPlayer}
      legend={standingsLegend(event)}
      empty={<NoMatches query={query} />}
    />
  );
};

/** Side panel for wide layouts. */
export const StandingsPanel = memo(function StandingsPanel({ event }) {
  return (
    <>
      <Heading>Standings</Heading>
      <EventTable event={event} brief />
    </>
  );
});
