import { useMemo } from 'react';
import { movedPlayers } from '../../domain/changes/moves.js';
import { displayName, playersAToZ } from '../../domain/event/players.js';
import { currentRound } from '../../domain/event/rounds.js';
import { placeOf, seatName } from '../../domain/event/tables.js';
import { Row } from '../common/Layout';
import { BoardHeader } from './BoardHeader';
import { BoardColumns, usePageRotation } from './BoardPages';
import { BoardName, BoardText, useBoardScale } from './BoardText';

// At 42 names per page, 200 names cycle in 29 seconds.
const PAGE_SECONDS = 5.8;

const LAYOUTS = [
  { columns: 2, rows: 4, size: 52, maxLength: 15 },
  { columns: 2, rows: 8, size: 42, maxLength: 20 },
  { columns: 3, rows: 10, size: 32, maxLength: 17 },
  { columns: 3, rows: 14, size: 26, maxLength: 22 },
];

const PORTRAIT_LAYOUT = { columns: 2, rows: 21, size: 26, maxLength: 17 };

export const SeatsView = ({ event }) => {
  const { unit, isPortrait } = useBoardScale();
  const round = currentRound(event);
  const players = playersAToZ(event).filter(({ id }) => placeOf(round, id));
  const moved = useMemo(
    () => new Set(movedPlayers(event, round.number).map(({ playerId }) => playerId)),
    [event, round],
  );
  const smallestLayout = LAYOUTS.find(({ columns, rows }) => players.length <= columns * rows);
  const { columns, rows, size, maxLength } = isPortrait
    ? PORTRAIT_LAYOUT
    : (smallestLayout ?? LAYOUTS.at(-1));
  const { pageItems, startIndex } = usePageRotation(players, columns * rows, PAGE_SECONDS);

  const renderPlayer = ({ id }) => {
    const { table, seat, sitOut } = placeOf(round, id);
    const name = `${displayName(event, id)}${moved.has(id) ? ' *' : ''}`;
    return (
      <>
        <BoardName
          name={name}
          size={size}
          maxLength={maxLength}
          tone={moved.has(id) ? 'warning' : 'ink'}
        />
        <BoardText size={size} heavy={!sitOut} tone={sitOut ? 'muted' : 'green'}>
          {sitOut ? 'Sits out' : table}
        </BoardText>
        {!sitOut && (
          <BoardText size={size} heavy style={{ width: size * unit }}>
            {seatName(event, seat)[0]}
          </BoardText>
        )}
      </>
    );
  };

  return (
    <>
      <BoardHeader event={event} title={`Round ${round.number}: find your seat`} />
      <BoardColumns
        items={pageItems}
        page={startIndex}
        columns={columns}
        rows={rows}
        renderItem={renderPlayer}
      />
      <Row spread wrap>
        <BoardText size={22} tone={moved.size > 0 ? 'warning' : 'muted'}>
          {moved.size > 0 ? '* Your seat has changed' : 'Table number, then seat'}
        </BoardText>
        <BoardText size={22} tone="muted">
          {startIndex + 1}–{startIndex + pageItems.length} of {players.length}
        </BoardText>
      </Row>
    </>
  );
};
