import { useState } from 'react';
import { displayName, findPlayers } from '../../domain/event/players.js';
import { getSlipPlayers } from '../../domain/event/slips.js';
import { listOf } from '../../domain/text.js';
import { Options } from '../common/Options';
import { SearchField } from '../common/TextField';

const MATCHES_SHOWN = 4;

export const SlipChoices = ({ event, choices: { players }, updateChoices }) => {
  const [query, setQuery] = useState('');
  const everyone = getSlipPlayers(event, 'all');
  const changed = getSlipPlayers(event, 'changed').map(({ id }) => displayName(event, id));
  const matches = findPlayers(everyone, query).slice(0, MATCHES_SHOWN);
  const isOne = Array.isArray(players);
  return (
    <>
      <Options
        label="Whose slips"
        minWidth={90}
        options={[
          {
            value: 'all',
            label: 'Everyone',
            hint: 'Once slips are printed, seats stay as they show.',
          },
          {
            value: 'changed',
            label: 'Changed',
            hint: `${listOf(changed, 6)}.`,
            disabled: changed.length === 0,
          },
          { value: 'one', label: 'One player', disabled: everyone.length === 0 },
        ]}
        value={isOne ? 'one' : players}
        onChange={(value) => {
          setQuery('');
          updateChoices({ players: value === 'one' ? [everyone[0].id] : value });
        }}
      />
      {isOne && (
        <>
          <SearchField label="Find a player" onSearch={setQuery} />
          <Options
            name="Player"
            minWidth={140}
            options={matches.map(({ id }) => ({ value: id, label: displayName(event, id) }))}
            hint={matches.length === 0 ? 'Nobody playing has that name or number.' : undefined}
            value={players[0]}
            onChange={(id) => updateChoices({ players: [id] })}
          />
        </>
      )}
    </>
  );
};
