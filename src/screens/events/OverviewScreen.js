import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { CardsProgress } from '../../components/event/CardsProgress';
import { EventMenu } from '../../components/event/EventMenu';
import { NextStepButton } from '../../components/event/NextStepButton';
import { OverviewHero } from '../../components/event/OverviewHero';
import { OverviewNotices } from '../../components/event/OverviewNotices';
import { SectionTiles } from '../../components/event/SectionTiles';
import { StandingsPanel } from '../../components/standings/EventTable';
import { hasScores, isOpen } from '../../domain/event/rounds.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useLayout } from '../../hooks/useLayout';

const TILE_SCREENS = ['Roster', 'Rounds', 'Standings', 'PrintCentre', 'BoardControls', 'Messages'];
const MENU_SCREENS = ['ScoreEntry', 'LiveShare', 'History', 'Export'];

export const OverviewScreen = ({ event }) => {
  const go = useEventNavigation(event.id);
  const { wide } = useLayout();
  const openRounds = event.state === 'finished' ? [] : event.rounds.filter(isOpen);
  const footer = (
    <ButtonBar>
      <NextStepButton event={event} />
    </ButtonBar>
  );
  return (
    <Screen
      title={event.name}
      actions={[
        { icon: PencilEdit01Icon, label: 'Event Setup', onPress: () => go.to('EventSetup') },
      ]}
      aside={hasScores(event) && <StandingsPanel event={event} />}
      footer={footer}
    >
      <OverviewHero event={event} />
      <OverviewNotices event={event} />
      <SectionTiles eventId={event.id} screens={TILE_SCREENS} />
      {openRounds.map((round) => (
        <CardsProgress key={round.id} event={event} round={round} />
      ))}
      <EventMenu event={event} screens={wide ? [] : MENU_SCREENS} />
    </Screen>
  );
};
