import { useMemo, useState } from 'react';
import { EmptyState, NoMatches } from '../../components/common/EmptyState';
import { GridList } from '../../components/common/GridList';
import { ListGroup, ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/TextField';
import { lookOf } from '../../components/event/sections';
import { ClubPlayerSheet } from '../../components/seasons/ClubPlayerSheet';
import { findPlayers } from '../../domain/event/players.js';
import { compareNames } from '../../domain/text.js';
import { useClub } from '../../store/club';

export const ClubPlayersScreen = () => {
  const { clubPlayers, seasons } = useClub();
  const [query, setQuery] = useState('');
  const [openPlayerId, setOpenPlayerId] = useState(null);
  const sorted = useMemo(
    () => [...clubPlayers].sort((first, second) => compareNames(first.name, second.name)),
    [clubPlayers],
  );
  const openPlayer = sorted.find(({ id }) => id === openPlayerId);

  function describePlayer({ id, clubId }) {
    const seasonNames = seasons
      .filter(({ memberIds }) => memberIds.includes(id))
      .map(({ name }) => name);
    return [clubId ? `Club ID ${clubId}` : 'No club ID', ...seasonNames].join(' · ');
  }

  const renderPlayer = (player) => (
    <ListGroup>
      <ListRow
        title={player.name}
        detail={describePlayer(player)}
        onPress={() => setOpenPlayerId(player.id)}
      />
    </ListGroup>
  );
  const emptyState = query ? (
    <NoMatches query={query} />
  ) : (
    <EmptyState
      {...lookOf('Roster')}
      title="Nobody yet"
      text="Everyone you add to an event or a season is listed here."
    />
  );
  return (
    <Screen
      title="Club players"
      scroll={false}
      toolbar={<SearchField label="Find a player" onSearch={setQuery} />}
    >
      <GridList
        minWidth={300}
        data={findPlayers(sorted, query)}
        keyExtractor={({ id }) => id}
        renderCell={renderPlayer}
        ListEmptyComponent={emptyState}
      />
      {openPlayer && (
        <ClubPlayerSheet
          player={openPlayer}
          others={sorted.filter((player) => player !== openPlayer)}
          describePlayer={describePlayer}
          onClose={() => setOpenPlayerId(null)}
        />
      )}
    </Screen>
  );
};
