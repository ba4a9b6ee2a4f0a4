import { Screen } from '../../components/common/Screen';
import { SECTIONS } from '../../components/event/sections';
import { SectionTiles } from '../../components/event/SectionTiles';

export const OverviewScreen = ({ event }) => (
  <Screen title={event.name}>
    <SectionTiles eventId={event.id} screens={Object.keys(SECTIONS).slice(1)} />
  </Screen>
);
