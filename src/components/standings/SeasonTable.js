import { useNavigation } from '@react-navigation/native';
import { findPlayers } from '../../domain/event/players.js';
import { describeMember, seasonLegend } from '../../domain/standings/season.js';
import { formatPoints } from '../../domain/text.js';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { lookOf } from '../event/sections';
import { RankTable } from './RankTable';

const HEADINGS = { total: 'Total', average: 'Average' };

/** `seasonData` is what `useSeason` returns. */
export const SeasonTable = ({ seasonData: { season, held, rows, error }, query }) => {
  const navigation = useNavigation();
  if (error) return <Notice tone="error" title="A session can’t be opened" text={error.message} />;
  if (!rows) return <Skeleton rows={6} height={52} />;
  if (held.length === 0 || rows.length === 0) {
    return (
      <EmptyState
        {...lookOf('Standings')}
        title="No standings yet"
        text="They start with the first score that a member makes."
      />
    );
  }

  const figures = season.rankBy === 'total' ? ['average', 'total'] : ['total', 'average'];
  return (
    <RankTable
      hasDecimals
      rows={findPlayers(rows, query)}
      columns={held.map((_session, index) => `S${index + 1}`)}
      figures={figures.map((figure) => HEADINGS[figure])}
      cellWidth={season.settings.missedCredit === 'average' ? 64 : 50}
      describe={(row) => ({
        id: row.clubPlayerId,
        name: row.name,
        detail: describeMember(row),
        cells: row.cells.map(({ points, dropped }) => ({
          text: formatPoints(points),
          struck: dropped,
        })),
        figures: figures.map((figure) => formatPoints(row[figure])),
      })}
      onOpen={(clubPlayerId) =>
        navigation.navigate('SeasonPlayer', { seasonId: season.id, clubPlayerId })
      }
      legend={seasonLegend(season, held.length)}
      empty={<NoMatches query={query} />}
    />
  );
};
