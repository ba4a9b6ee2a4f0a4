import { currentRound, nextPendingRound } from '../../domain/event/rounds.js';
import { owedTables } from '../../domain/event/tables.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useTask } from '../../hooks/useTask';
import { seatNextRound } from '../../store/actions/seating';
import { Button } from '../common/Button';
import { NextStepButton } from '../event/NextStepButton';

/** The main action for the round shown on the Rounds screen. */
export const RoundButton = ({ event, round }) => {
  const go = useEventNavigation(event.id);
  const [seatRound, isSeating] = useTask(() => seatNextRound(event.id));
  if (round === currentRound(event) && owedTables(round).length === 0)
    return <NextStepButton event={event} />;
  if (round.state !== 'pending')
    return (
      <Button label="Enter scores" onPress={() => go.to('ScoreEntry', { round: round.number })} />
    );
  return (
    <Button
      label={`Seat round ${round.number}`}
      disabled={round !== nextPendingRound(event)}
      busy={isSeating}
      onPress={seatRound}
    />
  );
};
