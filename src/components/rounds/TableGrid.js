import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { findPlayers } from '../../domain/event/players.js';
import { tablesOf } from '../../domain/event/tables.js';
import { HAS_MOUSE } from '../../service/pointer';
import { NoMatches } from '../common/EmptyState';
import { GridList } from '../common/GridList';
import { isSameSeat } from './SeatCell';
import { createSeatDrag } from './seatDrag';
import { SeatDragArea } from './SeatDragArea';
import { TableCard } from './TableCard';

function getSeatGroups(round) {
  const sitOuts = round.seats.filter(({ sitOut }) => sitOut);
  return sitOuts.length > 0
    ? [{ table: null, seats: sitOuts }, ...tablesOf(round)]
    : tablesOf(round);
}

/** The round's tables, filtered by `query`, with drag-to-swap. */
export const TableGrid = ({
  event,
  round,
  query,
  selectedSeat,
  header,
  onSwap,
  onPressSeat,
  onPressTable,
}) => {
  const [drag] = useState(createSeatDrag);
  const isDragging = useStore(drag.store, ({ source }) => source !== null);
  const groups = useMemo(() => getSeatGroups(round), [round]);
  const matchingIds = new Set(query ? findPlayers(event.players, query).map(({ id }) => id) : []);
  const isMatch = ({ playerId }) => matchingIds.has(playerId);
  const isHighlighted = (seat) => isMatch(seat) || isSameSeat(seat, selectedSeat);
  return (
    <SeatDragArea event={event} drag={drag} onSwap={onSwap} onPressSeat={onPressSeat}>
      <GridList
        minWidth={320}
        data={query ? groups.filter(({ seats }) => seats.some(isMatch)) : groups}
        keyExtractor={({ table }) => String(table)}
        scrollEnabled={HAS_MOUSE || !isDragging}
        renderCell={(group) => (
          <TableCard
            event={event}
            round={round}
            group={group}
            drag={drag}
            isHighlighted={isHighlighted}
            onPressTable={onPressTable}
          />
        )}
        header={header}

        ListEmptyComponent={<NoMatches query={query} />}
      />
    </SeatDragArea>
  );
};
