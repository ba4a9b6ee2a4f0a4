import { View } from 'react-native';
import { displayName } from '../../domain/event/players.js';
import { eventStandings } from '../../domain/standings/event.js';
import { formatPoints, formatRank } from '../../domain/text.js';
import { useSeason } from '../../hooks/useSeason';
import { DARK } from '../../theme';
import { Row } from '../common/Layout';
import { BoardColumns, usePageRotation } from './BoardPages';
import { BoardName, BoardText, useBoardScale } from './BoardText';

const PAGE_SECONDS = 7;

const RankPanel = ({ title, rows, columns, getName, getValue }) => {
  const { unit } = useBoardScale();
  const isDense = rows.length > 48 * columns;
  const [rowCount, size, maxLength] = isDense ? [11, 29, 21] : [8, 35, 17];
  const { pageItems, startIndex } = usePageRotation(rows, rowCount * columns, PAGE_SECONDS);
  const panel = {
    flex: 1,
    paddingHorizontal: 30 * unit,
    paddingVertical: 20 * unit,
    borderRadius: 32 * unit,
    borderWidth: 2 * unit,
    borderColor: DARK.outline,
  };
  const renderRow = (row) => (
    <>
      <BoardText
        size={size}
        heavy
        tone={row.rank && row.rank <= 3 ? 'green' : 'ink'}
        style={{ minWidth: (rows.length < 10 ? 60 : 84) * unit }}
      >
        {formatRank(row)}
      </BoardText>
      <BoardName name={getName(row)} size={size} maxLength={maxLength} />
      <BoardText size={size} heavy>
        {formatPoints(getValue(row))}
      </BoardText>
    </>
  );
  return (
    <View style={panel}>
      <Row>
        <BoardName name={title} size={24} maxLength={28 * columns} tone="muted" />
        <BoardText size={24} tone="muted">
          {rows.length > 0
            ? `${startIndex + 1}–${startIndex + pageItems.length} of ${rows.length}`
            : 'No scores yet'}
        </BoardText>
      </Row>
      <BoardColumns
        items={pageItems}
        page={startIndex}
        columns={columns}
        rows={rowCount}
        renderItem={renderRow}
      />
    </View>
  );
};

export const EventPanel = ({ event, columns }) => (
  <RankPanel
    title={event.state === 'finished' ? 'Final standings' : 'Standings'}
    rows={eventStandings(event).filter(({ total }) => total !== null)}
    columns={columns}
    getName={({ playerId }) => displayName(event, playerId)}
    getValue={({ total }) => total}
  />
);

export const SeasonPanel = ({ event, columns }) => {
  const { season, rows } = useSeason(event.seasonId);
  if (!rows) return null;
  return (
    <RankPanel
      title={`${season.name}, by ${season.rankBy}`}
      rows={rows.filter(({ attended }) => attended > 0)}
      columns={columns}
      getName={({ name }) => name}
      getValue={(row) => row[season.rankBy]}
    />
  );
};
