import { Chart } from '../../components/common/Chart';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Points } from '../../components/common/Points';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Skeleton } from '../../components/common/Skeleton';
import { lookOf } from '../../components/event/sections';
import { PlayerHeadline } from '../../components/standings/PlayerHeadline';
import { formatDay } from '../../domain/dates.js';
import { describeMember } from '../../domain/standings/season.js';
import { formatPoints } from '../../domain/text.js';
import { useSeason } from '../../hooks/useSeason';

function describeCell({ points, dropped }) {
  if (points === null) return ' · Missed';
  return dropped ? ' · Dropped' : '';
}

export const SeasonPlayerScreen = ({ season, route, navigation }) => {
  const { rows, held } = useSeason(season.id);
  const row = rows?.find(({ clubPlayerId }) => clubPlayerId === route.params.clubPlayerId);
  if (!row) {
    return (
      <Screen title="Member">
        {rows ? (
          <EmptyState
            {...lookOf('Roster')}
            title="Not a member"
            text="This player is no longer in the season."
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const chartPoints = row.cells
    .map(({ points }, index) => ({
      label: `S${index + 1}`,
      value: points,
      text: formatPoints(points),
    }))
    .filter(({ value }) => value !== null);
  const ranksByTotal = season.rankBy === 'total';
  const otherFigure = ranksByTotal
    ? `Average ${formatPoints(row.average)}`
    : `Total ${formatPoints(row.total)}`;
  return (
    <Screen title={row.name} width="narrow">
      <PlayerHeadline
        row={row}
        detail={`${describeMember(row)}\n${otherFigure}`}
        figure={formatPoints(row[season.rankBy])}
        figureName={ranksByTotal ? 'Total' : 'Average'}
      />
      {chartPoints.length > 1 && (
        <Section title="Points by session">
          <Chart name="Points by session" points={chartPoints} />
        </Section>
      )}
      <ListGroup>
        {held.map((session, index) => (
          <ListRow
            key={session.id}
            title={session.name}
            detail={formatDay(session.date) + describeCell(row.cells[index])}
            after={<Points points={row.cells[index].points} variant="heading" />}
            onPress={() => navigation.push('Standings', { eventId: session.id })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
};
