import ArrowTurnBackwardIcon from '@hugeicons/core-free-icons/ArrowTurnBackwardIcon';
import ShuffleIcon from '@hugeicons/core-free-icons/ShuffleIcon';
import SquareUnlock02Icon from '@hugeicons/core-free-icons/SquareUnlock02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useState } from 'react';
import { canUnseat } from '../../domain/changes/seatRound.js';
import { isOpen, nextPendingRound } from '../../domain/event/rounds.js';
import { closeRound, reopenRound } from '../../store/actions/rounds';
import { seatNextRound, unseat } from '../../store/actions/seating';
import { ListGroup, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { lookOf } from '../event/sections';
import { PlanComparison } from './PlanComparison';

export const RoundMenu = ({ event, round }) => {
  const [isReplanning, setReplanning] = useState(false);
  if (event.state === 'finished') return null;
  const { number } = round;
  const nextRound = nextPendingRound(event);
  const canSeatNext = round.state === 'inPlay' && nextRound?.number === number + 1;
  return (
    <>
      <ListGroup>
        {isOpen(round) && (
          <ListRow
            icon={Tick02Icon}
            color="green"
            title={`Close round ${number}`}
            onPress={() => closeRound(event.id, number)}
          />
        )}
        {canSeatNext && (
          <ListRow
            {...lookOf('Rounds')}
            title={`Seat round ${number + 1} now`}
            detail="This round’s cards can still be entered"
            onPress={() => seatNextRound(event.id)}
          />
        )}
        {round.state === 'closed' && (
          <ListRow
            icon={SquareUnlock02Icon}
            color="orange"
            title={`Reopen round ${number}`}
            onPress={() => reopenRound(event.id, number)}
          />
        )}
        {canUnseat(event, round) && (
          <ListRow
            icon={ArrowTurnBackwardIcon}
            color="amber"
            title={`Unseat round ${number}`}
            onPress={() => unseat(event.id, number)}
          />
        )}
        {nextRound && (
          <ListRow
            icon={ShuffleIcon}
            color="purple"
            title="Replan remaining rounds"
            onPress={() => setReplanning(true)}
          />
        )}
      </ListGroup>
      {isReplanning && (
        <Sheet title="Replan remaining rounds" onClose={() => setReplanning(false)}>
          <Text>Seated rounds stay as they are.</Text>
          <PlanComparison
            event={event}
            rotation={event.rotation}
            titles={['As it stands', 'Replanned']}
            adoptLabel="Use the new plan"
            onAdopted={() => setReplanning(false)}
          />
        </Sheet>
      )}
    </>
  );
};
