import Megaphone01Icon from '@hugeicons/core-free-icons/Megaphone01Icon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import { useEffect, useState } from 'preact/hooks';
import { clockState } from '../../src/domain/clock/clock.js';
import { compareNames, formatPoints, formatRank } from '../../src/domain/text.js';
import { Headline, stageOf } from '../components/Headline.js';
import { Icon, Logo, SeatTile } from '../components/marks.js';
import { ConnectionNotice } from '../components/Notice.js';
import { hasScores } from '../components/Standings.js';

const ROWS_A_PAGE = 8;
const PAGE_MS = 8000;

function standingLines({ standings }) {
  return standings.rows.map((row) => ({
    player: row.player,
    before: formatRank(row),
    after: formatPoints(row.total),
  }));
}

function seatingLines(live) {
  const seated = live.tables
    .filter(({ round }) => round === live.round)
    .flatMap(({ table, seats }) =>
      seats.map(({ seat, player }) => ({ player, after: `Table ${table}`, seat })),
    );
  const out = live.sitOuts.map((player) => ({ player, after: 'Sits out' }));
  return [...seated, ...out].sort((a, b) => compareNames(a.player.name, b.player.name));
}

// Until a round's clock starts or its first card is in, the room is looking for its seats.
function listFor(live) {
  const noCards = live.tables.every(({ owed }) => owed);
  const gathering = live.clock && clockState(live.clock) === 'ready' && noCards;
  if (hasScores(live.standings) && !gathering) {
    return { title: 'Standings', lines: standingLines(live) };
  }
  return live.clock && { title: 'Find your table', lines: seatingLines(live) };
}

const PagedList = ({ live, title, lines }) => {
  const [turns, setTurns] = useState(0);
  const [held, setHeld] = useState(false);
  useEffect(() => {
    if (held) return undefined;
    const timer = setInterval(() => setTurns((count) => count + 1), PAGE_MS);
    return () => clearInterval(timer);
  }, [held]);

  const pages = Math.max(1, Math.ceil(lines.length / ROWS_A_PAGE));
  const first = (turns % pages) * ROWS_A_PAGE;
  const shown = lines.slice(first, first + ROWS_A_PAGE);
  return (
    <section className="board-list">
      <header>
        <h2 className="grow">{title}</h2>
        {first + 1}–{first + shown.length} of {lines.length}
        {pages > 1 && (
          <button
            className="icon-button"
            aria-label={held ? 'Turn the pages' : 'Hold this page'}
            onClick={() => setHeld(!held)}
          >
            <Icon icon={held ? PlayIcon : PauseIcon} />
          </button>
        )}
      </header>
      <ol style={{ gridTemplateRows: `repeat(${ROWS_A_PAGE}, minmax(0, 1fr))` }}>
        {shown.map(({ player, before, after, seat }) => (
          <li key={player.key}>
            {before && <b className="place">{before}</b>}
            <span className="name">{player.name}</span>
            <b>{after}</b>
            {seat && <SeatTile live={live} seat={seat} />}
          </li>
        ))}
      </ol>
    </section>
  );
};

function useScreenAwake() {
  useEffect(() => {
    let lock = null;
    // Many TV browsers have no wake lock, and any browser may refuse one.
    const take = () => (lock = navigator.wakeLock?.request().catch(() => null));
    take();
    document.addEventListener('visibilitychange', take);
    return () => {
      document.removeEventListener('visibilitychange', take);
      lock?.then((held) => held?.release());
    };
  }, []);
}

export const Board = ({ live }) => {
  const list = listFor(live);
  useScreenAwake();
  return (
    <main className="board">
      <div className="board-body">
        <section className="board-stage">
          <header className="row">
            <Logo />
            <div className="grow">
              <h1>{live.name}</h1>
              <h2>{stageOf(live)}</h2>
            </div>
            <a className="button plain" href="#me">
              Player view
            </a>
          </header>
          <Headline live={live} />
          <ConnectionNotice />
        </section>
        {list && <PagedList key={list.title} live={live} {...list} />}
      </div>
      {live.message && (
        <p className="board-message" role="status">
          <Icon icon={Megaphone01Icon} />
          {live.message}
        </p>
      )}
    </main>
  );
};
