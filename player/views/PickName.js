import { useState } from 'preact/hooks';
import { findPlayers } from '../../src/domain/event/players.js';
import { Notice } from '../components/Notice.js';
import { Search } from '../components/Search.js';
import { SubPage } from '../components/SubPage.js';
import { memory } from '../memory.js';
import { finish } from '../route.js';

const MOST_NAMES = 100;

function pick({ key }) {
  memory.setState({ me: key });
  finish();
}

export const PickName = ({ live }) => {
  const [query, setQuery] = useState('');
  const found = findPlayers(live.players, query);
  return (
    <SubPage title="Find your name">
      <Search label="Name or player number" value={query} onChange={setQuery} />
      {found.length === 0 ? (
        <Notice
          title="No name matches"
          text="Try just your first or last name, or ask the director to add you."
        />
      ) : (
        <ul className="names">
          {found.slice(0, MOST_NAMES).map((player) => (
            <li key={player.key}>
              <button onClick={() => pick(player)}>
                <b className="grow">{player.name}</b>{' '}
                <span className="caption">No. {player.number}</span>
              </button>
            </li>
          ))}
        </ul>
      )}
      {found.length > MOST_NAMES && <Notice text="Type part of your name to see the rest." />}
    </SubPage>
  );
};
