import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { Button } from '../../components/common/Button';
import { Hero } from '../../components/common/Hero';
import { Grid } from '../../components/common/Layout';
import { Logo } from '../../components/common/Logo';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { EventCard } from '../../components/events/EventCard';
import { useLibrary } from '../../store/library';

export const EventsScreen = () => {
  const summaries = Object.values(useLibrary((library) => library.summaries));
  return (
    <Screen
      title="Windrose"
      subtitle="Mahjong Tournament Director"
      mark={<Logo />}
      footer={
        <ButtonBar>
          <Button icon={PlusSignIcon} label="New event" />
        </ButtonBar>
      }
    >
      <Hero art eyebrow="Today" title={summaries[0]?.name}>
        <Button variant="onHero" small label="Continue" />
      </Hero>
      <Grid minWidth={300}>
        {summaries.map((summary) => (
          <EventCard key={summary.id} summary={summary} />
        ))}
      </Grid>
    </Screen>
  );
};
