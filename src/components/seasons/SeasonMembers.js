import { findPlayers } from '../../domain/event/players.js';
import { compareNames, countOf } from '../../domain/text.js';
import { addSeasonMembers, removeSeasonMember } from '../../store/actions/seasons';
import { Button } from '../common/Button';
import { EmptyState, NoMatches } from '../common/EmptyState';
import { GridList } from '../common/GridList';
import { ListGroup, ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { lookOf } from '../event/sections';

export const SeasonMembers = ({ seasonData: { season, rows, error }, query }) => {
  if (error) return <Notice tone="error" title="A session can’t be opened" text={error.message} />;
  if (!rows) return <Skeleton rows={6} height={52} />;
  if (rows.length === 0)
    return (
      <EmptyState
        {...lookOf('Roster')}
        title="No members yet"
        text="Members are on every new session’s roster, and in the season’s standings."
      />
    );

  function renderMember(member) {
    const hasLeft = season.leftIds.includes(member.clubPlayerId);
    const label = hasLeft ? 'Rejoin' : 'Leave';
    const toggleMembership = () =>
      hasLeft ? addSeasonMembers(season.id, [member]) : removeSeasonMember(season.id, member);
    return (
      <ListGroup>
        <ListRow
          title={member.name}
          detail={`${hasLeft ? 'Left · ' : ''}${countOf(member.attended, 'session')} played`}
          after={
            <Button
              variant="plain"
              small
              label={label}
              aria-label={`${label}: ${member.name}`}
              onPress={toggleMembership}
            />
          }
        />
      </ListGroup>
    );
  }

  const sorted = [...findPlayers(rows, query)].sort((first, second) =>
    compareNames(first.name, second.name),
  );
  return (
    <GridList
      minWidth={300}
      data={sorted}
      keyExtractor={({ clubPlayerId }) => clubPlayerId}
      renderCell={renderMember}
      ListEmptyComponent={<NoMatches query={query} />}
    />
  );
};
