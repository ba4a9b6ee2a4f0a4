import { clockRound } from '../../domain/clock/clock.js';
import { activePlayers } from '../../domain/event/players.js';
import { FEWEST_PLAYERS } from '../../domain/seating/layout.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useAutoPlan } from '../../hooks/usePlan';
import { changeBoard } from '../../store/actions/board';
import { deleteEvent } from '../../store/actions/library';
import { Notice } from '../common/Notice';
import { OutboxNotice } from '../plus/OutboxNotice';
import { PenChangesNotice } from '../rounds/PenChangesNotice';
import { PlanningProgress } from '../rounds/PlanningProgress';
import { shouldOfferVariety, VarietyOffer } from '../rounds/PlanQuality';
import { UnsavedScores } from '../scores/UnsavedScores';

/** Contextual prompts on the overview. */
export const OverviewNotices = ({ event }) => {
  const go = useEventNavigation(event.id);
  const isLastRound = event.roundCount > 1 && clockRound(event)?.number === event.roundCount;
  const needsKit =
    event.state === 'draft' && !event.printedSlips && activePlayers(event).length >= FEWEST_PLAYERS;

  useAutoPlan(event, event.rotation === 'fixed');

  async function removeSample() {
    if (await deleteEvent(event.id)) go.home();
  }

  return (
    <>
      {event.practice && (
        <Notice
          title="This is a practice event"
          text="The players are made up, so try anything."
          action={{ label: 'Remove sample', run: removeSample }}
        />
      )}
      <OutboxNotice />
      <PlanningProgress eventId={event.id} />
      {event.state === 'draft' && shouldOfferVariety(event) && <VarietyOffer event={event} />}
      <UnsavedScores event={event} />
      <PenChangesNotice event={event} />
      {needsKit && (
        <Notice
          text="Slips, score cards and table tents are ready to print."
          action={{ label: 'Event kit', run: () => go.to('PrintCentre') }}
        />
      )}
      {isLastRound && !event.board.hideStandings && (
        <Notice
          title="Last round"
          text="Keep the winners a surprise on the wall board?"
          action={{
            label: 'Hide standings',
            run: () => changeBoard(event.id, { hideStandings: true }),
          }}
        />
      )}
    </>
  );
};
