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

export const RoundMenu = ({ event, round, onClose }) => {
  const [isReplanning, setReplanning] = useState(false);
  const { number } = round;
  const nextRound = nextPendingRound(event);
  const canSeatNext = isOpen(round) && nextRound?.number === number + 1;

  async function runAndClose(action) {
    if (await action(event.id, number)) onClose();
  }

  if (isReplanning) {
    return (
      <Sheet title="Replan remaining rounds" onClose={onClose}>
        <Text>Seated rounds stay as they are.</Text>
        <PlanComparison
          event={event}
          rotation={event.rotation}
          titles={['As it stands', 'Replanned']}
          adoptLabel="Use the new plan"
          onAdopted={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={`Round ${number}`} onClose={onClose}>
      <ListGroup>
        {isOpen(round) && (
          <ListRow
            icon={Tick02Icon}
            color="green"
            title={`Close round ${number}`}
            onPress={() => runAndClose(closeRound)}
          />
        )}
        {canSeatNext && (
          <ListRow
            {...lookOf('Rounds')}
            title={`Seat round ${number + 1} now`}
            detail="This round’s cards can still be entered"
            onPress={() => runAndClose(seatNextRound)}
          />
        )}
        {round.state === 'closed' && (
          <ListRow
            icon={SquareUnlock02Icon}
            color="orange"
            title={`Reopen round ${number}`}
            onPress={() => runAndClose(reopenRound)}
          />
        )}
        {canUnseat(event, round) && (
          <ListRow
            icon={ArrowTurnBackwardIcon}
            color="amber"
            title={`Unseat round ${number}`}
            onPress={() => runAndClose(unseat)}
          />
        )}
        {nextRound && (
          <ListRow
            icon={ShuffleIcon}
            color="purple"
            title="Replan remaining rounds"
            detail="Compare with a fresh plan first"
            onPress={() => setReplanning(true)}
          />
        )}
      </ListGroup>
    </Sheet>
  );
};
