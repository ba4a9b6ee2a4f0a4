// The app's small marks, drawn for the web.
import { h } from 'preact';
import logo from '../../src/assets/logo.svg';
import { seatName } from '../../src/domain/event/tables.js';
import { formatRank } from '../../src/domain/text.js';

export const Logo = () => <img className="logo" src={logo} alt="" />;

export const Icon = ({ icon }) => (
  <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
    {icon.map(([shape, attributes]) => h(shape, attributes))}
  </svg>
);

export const IconDisc = ({ icon, color }) => (
  <span className="disc" style={{ background: `var(--discs-${color})` }}>
    <Icon icon={icon} />
  </span>
);

export const SeatTile = ({ live, seat }) => (
  <span
    className="seat-tile"
    role="img"
    aria-label={`Seat ${seatName(live, seat)}`}
    style={{ color: `var(--seats-${seat})` }}
  >
    {seatName(live, seat)[0]}
  </span>
);

export const RankBadge = ({ row }) => (
  <span className="rank" data-rank={row.rank}>
    {formatRank(row)}
  </span>
);
