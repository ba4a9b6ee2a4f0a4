import { following } from './following.js';
import { useStore, useWide } from './hooks.js';
import { cardKey, memory } from './memory.js';
import { route } from './route.js';
import { Board } from './views/Board.js';
import { CheckIn } from './views/CheckIn.js';
import { Home } from './views/Home.js';
import { PickName } from './views/PickName.js';
import { TableSubmit } from './views/TableSubmit.js';
import { Connecting, Ended } from './views/Waiting.js';

export const Page = () => {
  const { live, ended, listening } = useStore(following);
  const { view, params } = useStore(route);
  const myKey = useStore(memory).me;
  const wide = useWide();

  if (ended) return <Ended />;
  if (!live) return <Connecting stalled={!listening} />;
  if (wide && view === '') return <Board live={live} />;

  const me = live.players.find(({ key }) => key === myKey);
  if (view === 'name' || (view === 'check-in' && !me)) return <PickName live={live} />;
  if (view === 'check-in') return <CheckIn me={me} />;
  if (view !== 'submit') return <Home live={live} me={me} wide={wide} />;
  return (
    <TableSubmit live={live} card={live.tables.find((t) => cardKey(t) === params.join('/'))} />
  );
};
