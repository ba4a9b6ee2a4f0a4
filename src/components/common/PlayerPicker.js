import { useState } from 'react';
import { findPlayers } from '../../domain/event/players.js';
import { Stack } from './Layout';
import { ListGroup, ListRow } from './ListRow';
import { Notice } from './Notice';
import { ShowMore } from './ShowMore';
import { SearchField } from './TextField';

/** A searchable list of `players`. `describePlayer` returns each row's second line. */
export const PlayerPicker = ({
  players,
  describePlayer = ({ number }) => `No. ${number}`,
  onPick,
}) => {
  const [query, setQuery] = useState('');
  const matches = findPlayers(players, query);
  const renderRow = (player) => (
    <ListRow
      key={player.id}
      title={player.name}
      detail={describePlayer(player)}
      onPress={() => onPick(player)}
    />
  );
  return (
    <Stack>
      <SearchField label="Search by name" onSearch={setQuery} />
      {matches.length === 0 ? (
        <Notice text="Nobody matches." />
      ) : (
        <ShowMore items={matches} initialCount={5}>
          {(visible) => <ListGroup>{visible.map(renderRow)}</ListGroup>}
        </ShowMore>
      )}
    </Stack>
  );
};
