import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import UserIcon from '@hugeicons/core-free-icons/UserIcon';
import { seatName } from '../../src/domain/event/tables.js';
import { useStore } from '../hooks.js';
import { memory } from '../memory.js';
import { Icon, IconDisc, SeatTile } from './marks.js';
import { MyCards } from './MyCards.js';

function whyNotSeated(live, me) {
  if (me.status === 'withdrawn') return 'You have withdrawn. See the director to play again.';
  if (live.sitOuts.includes(me)) return `You sit out round ${live.round}.`;
  if (!live.round) return 'Your table will show here as soon as round 1 is seated.';
  return `You aren’t seated in round ${live.round}. Your next table will show here.`;
}

const Table = ({ live, table, me }) => (
  <>
    <p className="my-seat">
      <span className="stamp">Table {table.table}</span>
      <span>Seat {seatName(live, table.seats.find(({ player }) => player === me).seat)}</span>
    </p>
    <ul className="seats">
      {table.seats.map(({ seat, player }) => (
        <li key={seat}>
          <SeatTile live={live} seat={seat} />
          {player === me ? <b className="green">You</b> : player.name}
        </li>
      ))}
    </ul>
  </>
);

export const FindMe = () => (
  <section className="card">
    <div className="row">
      <IconDisc icon={UserIcon} color="teal" />
      <div>
        <h2>Playing today?</h2>
        <p className="caption">Pick your name once to check in and see your table and scores.</p>
      </div>
    </div>
    <a className="button solid" href="#name">
      Find my name
    </a>
  </section>
);

export const MyPlace = ({ live, me }) => {
  const sentCheckIn = useStore(memory).checkedIn.includes(me.key);
  const myTables = live.tables.filter(({ seats }) => seats.some(({ player }) => player === me));
  const table = myTables.find(({ round }) => round === live.round);
  const running = live.state !== 'finished';
  const canCheckIn = running && me.status !== 'withdrawn' && !me.checkedIn && !sentCheckIn;
  return (
    <section className="card" aria-label="Your place">
      <div className="row">
        <div className="grow">
          <h2>{me.name}</h2>
          {running && (me.checkedIn || sentCheckIn) && (
            <p className="checked-in" role="status">
              <Icon icon={Tick02Icon} />
              {me.checkedIn ? 'Checked in' : 'Check-in sent'}
            </p>
          )}
        </div>
        <a className="button plain" href="#name">
          Not you?
        </a>
      </div>
      {table && <Table live={live} table={table} me={me} />}
      {running && !table && <p className="muted">{whyNotSeated(live, me)}</p>}
      {canCheckIn && (
        <a className={`button ${table ? 'outline' : 'solid'}`} href="#check-in">
          Check in
        </a>
      )}
      <MyCards live={live} tables={myTables} />
    </section>
  );
};
