import { memo, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { describePlace } from '../../domain/changes/moves.js';
import { samePlace } from '../../domain/changes/places.js';
import { isStandIn } from '../../domain/changes/substitutes.js';
import { displayName, playerOf } from '../../domain/event/players.js';
import { enteredScores } from '../../domain/scoring/card.js';
import { formatPoints } from '../../domain/text.js';
import { radius, space, themedStyles } from '../../theme';
import { Labelled } from '../common/Labelled';
import { SeatTile } from '../common/SeatTile';
import { Touchable } from '../common/Touchable';

export const isSameSeat = (first, second) =>
  Boolean(first && second) && samePlace(first, second) && first.playerId === second.playerId;

function describeSeat(event, round, player) {
  const score = enteredScores(round, event.rules).get(player.id);
  if (score) return `${formatPoints(score.points)} pts`;
  if (player.status === 'withdrawn') return isStandIn(event, player) ? 'Substitute' : 'Withdrawn';
  if (player.stationary) return 'Stays here';
  return `No. ${player.number}${round.repairs.some(({ playerId }) => playerId === player.id) ? ' · Moved' : ''}`;
}

// Takes primitive props, so that a change to the event re-renders only the seats it affects.
const SeatButton = memo(function SeatButton({
  seat,
  name,
  detail,
  location,
  seatLabels,
  drag,
  isHighlighted,
}) {
  const styles = useStyles();
  const view = useRef(null);
  const isDragged = useStore(
    drag.store,
    ({ source, target }) => isSameSeat(source, seat) || isSameSeat(target, seat),
  );
  useEffect(() => drag.registerSeat(view.current, seat), [drag, seat]);
  return (
    <Touchable
      ref={view}
      label={`${name}, ${location}`}
      onPress={() => drag.pressSeat(seat)}
      style={[styles.seat, (isHighlighted || isDragged) && styles.highlighted]}
    >
      {seat.seat && <SeatTile seat={seat.seat} labels={seatLabels} />}
      <Labelled title={name} tone={seat.playerId ? 'ink' : 'muted'} detail={detail} />
    </Touchable>
  );
});

/** One seat, sit-out or empty chair. `seat` has no `playerId` when the chair is empty. */
export const SeatCell = ({ event, round, seat, ...props }) => {
  const player = playerOf(event, seat.playerId);
  return (
    <SeatButton
      seat={seat}
      name={player ? displayName(event, player.id) : 'Empty seat'}
      detail={player && describeSeat(event, round, player)}
      location={describePlace(event, seat)}
      seatLabels={event.seatLabels}
      {...props}
    />
  );
};

const useStyles = themedStyles((theme) => ({
  seat: {
    flexGrow: 1,
    minHeight: 52,
    padding: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  highlighted: { borderColor: theme.green, backgroundColor: theme.greenWash },
}));
