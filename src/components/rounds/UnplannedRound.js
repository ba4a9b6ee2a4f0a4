import { activePlayers } from '../../domain/event/players.js';
import { FEWEST_PLAYERS } from '../../domain/seating/layout.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';
import { lookOf } from '../event/sections';
import { PlanningProgress } from './PlanningProgress';

export const UnplannedRound = ({ event }) => {
  const go = useEventNavigation(event.id);
  if (activePlayers(event).length >= FEWEST_PLAYERS) {
    return (
      <>
        <PlanningProgress eventId={event.id} />
        <Skeleton rows={3} height={160} />
      </>
    );
  }
  return (
    <EmptyState
      {...lookOf('Rounds')}
      title="Not enough players"
      text={`It takes at least ${FEWEST_PLAYERS} players to seat a table.`}
    >
      <Button label="Go to Roster" onPress={() => go.to('Roster')} />
    </EmptyState>
  );
};
