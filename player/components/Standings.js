import ChampionIcon from '@hugeicons/core-free-icons/ChampionIcon';
import ViewOffIcon from '@hugeicons/core-free-icons/ViewOffIcon';
import { useState } from 'preact/hooks';
import { findPlayers } from '../../src/domain/event/players.js';
import { formatCell } from '../../src/domain/standings/event.js';
import { countOf, formatCount, formatPoints } from '../../src/domain/text.js';
import { RankBadge } from './marks.js';
import { Notice } from './Notice.js';
import { Search } from './Search.js';

const FIRST_ROWS = 50;
const SEARCH_FROM = 16;
const ROUND_COLUMNS = 2;

export const hasScores = (standings) => standings?.rows.some(({ total }) => total !== null);

const playedLine = ({ mahjonggs, roundsPlayed }) =>
  `${countOf(mahjonggs, 'mahj')} · ${countOf(roundsPlayed, 'round')}`;

const MyScores = ({ rounds, row }) => {
  const figures = rounds.map((round, index) => [`R${round}`, formatCell(row.cells[index])]);
  if (row.adjustment) figures.push(['Adjusted', formatPoints(row.adjustment)]);
  return (
    <section className="my-scores" aria-label="Your scores">
      <div className="row">
        <RankBadge row={row} />
        <p className="grow">
          <b>Your scores</b>
          <span className="caption">{playedLine(row)}</span>
        </p>
        <span className="total">{formatPoints(row.total)}</span>
      </div>
      <dl>
        {figures.map(([label, figure]) => (
          <div key={label}>
            <dt className="caption">{label}</dt>
            <dd>{figure}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
};

const Table = ({ rounds, rows, me }) => (
  <table className="standings">
    <thead>
      <tr>
        <th>Rank</th>
        <th>Player</th>
        {rounds.slice(-ROUND_COLUMNS).map((round) => (
          <th key={round} className="cell">
            R{round}
          </th>
        ))}
        <th>Total</th>
      </tr>
    </thead>
    <tbody>
      {rows.map((row) => (
        <tr key={row.player.key} aria-current={row.player === me}>
          <td>
            <RankBadge row={row} />
          </td>
          <th scope="row">
            {row.player.name}
            <span className="caption">{playedLine(row)}</span>
          </th>
          {row.cells.slice(-ROUND_COLUMNS).map((cell, index) => (
            <td key={index} className="cell">
              {formatCell(cell)}
            </td>
          ))}
          <td className="total">{formatPoints(row.total)}</td>
        </tr>
      ))}
    </tbody>
  </table>
);

const Ranking = ({ standings: { rounds, rows }, me }) => {
  const [query, setQuery] = useState('');
  const [most, setMost] = useState(FIRST_ROWS);
  const everyone = rows.map(({ player }) => player);
  const matches = new Set(findPlayers(everyone, query));
  const found = rows.filter(({ player }) => matches.has(player));
  const mine = rows.find(({ player }) => player === me);
  const credited = rows.some(({ cells }) => cells.some(({ credit }) => credit));
  return (
    <>
      {mine && <MyScores rounds={rounds} row={mine} />}
      {rows.length > SEARCH_FROM && (
        <Search label="Find a player" value={query} onChange={setQuery} />
      )}
      {found.length > 0 ? (
        <Table rounds={rounds} rows={found.slice(0, most)} me={me} />
      ) : (
        <Notice text={`Nobody matches “${query}”.`} />
      )}
      {found.length > most && (
        <button className="button outline" onClick={() => setMost(Infinity)}>
          Show all {formatCount(found.length)}
        </button>
      )}
      <p className="caption">
        – means no score has been entered.
        {credited && ' A figure in brackets is the credit for a missed round.'}
      </p>
    </>
  );
};

export const Standings = ({ live: { standings, state }, me }) => (
  <section className="stack">
    <h2>{state === 'finished' ? 'Final standings' : 'Standings'}</h2>
    {!standings && (
      <Notice icon={ViewOffIcon} text="The director has hidden the standings for now." />
    )}
    {standings && !hasScores(standings) && (
      <Notice icon={ChampionIcon} text="Standings will show here with the first score." />
    )}
    {hasScores(standings) && <Ranking standings={standings} me={me} />}
  </section>
);
