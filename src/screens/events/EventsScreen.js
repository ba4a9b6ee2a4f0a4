import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState, NoMatches } from '../../components/common/EmptyState';
import { GridList } from '../../components/common/GridList';
import { Logo } from '../../components/common/Logo';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { getSearchAction } from '../../components/common/searchAction';
import { Heading } from '../../components/common/Text';
import { SearchField } from '../../components/common/TextField';
import { EventCard } from '../../components/events/EventCard';
import { FeaturedEvent } from '../../components/events/FeaturedEvent';
import { SeasonCard } from '../../components/events/SeasonCard';
import { UpdateNotice } from '../../components/files/UpdateNotice';
import { dayOf } from '../../domain/dates.js';
import { findFeaturedEvent, listHomeItems } from '../../domain/event/homeList.js';
import { useClockReading } from '../../hooks/useClockReading';
import { useRestoreFromFile } from '../../hooks/useRestoreFromFile';
import { useTask } from '../../hooks/useTask';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { createSampleEvent } from '../../store/actions/events';
import { useClub } from '../../store/club';
import { useLibrary } from '../../store/library';

const HEADER = { title: 'Windrose', subtitle: 'Mahjong Tournament Director', mark: <Logo /> };

const renderCard = ({ type, summary }) =>
  type === 'season' ? <SeasonCard summary={summary} /> : <EventCard summary={summary} />;

const FirstRun = ({ navigation }) => {
  const [restoreFromFile] = useRestoreFromFile();
  const [openSample, isCreatingSample] = useTask(async () => {
    const eventId = await createSampleEvent();
    if (eventId) navigation.navigate('Overview', { eventId });
  });
  return (
    <Screen {...HEADER}>
      <EmptyState
        title="Run the whole room from here"
        text="Seating, scores, standings and printouts, with no account and no internet."
      >
        <Button
          icon={PlusSignIcon}
          label="Create your first event"
          onPress={() => navigation.navigate('NewEvent')}
        />
        <Button variant="outline" label="Restore from file" onPress={restoreFromFile} />
        <Button
          variant="plain"
          label="Try a sample event"
          busy={isCreatingSample}
          onPress={openSample}
        />
      </EmptyState>
    </Screen>
  );
};

export const EventsScreen = ({ navigation }) => {
  const summaries = Object.values(useWhileFocused(useLibrary, (library) => library.summaries));
  const seasons = useClub((club) => club.seasons);
  const [query, setQuery] = useState(null);
  const today = useClockReading(null, dayOf);
  if (summaries.length + seasons.length === 0) return <FirstRun navigation={navigation} />;

  const isSearching = query !== null;
  const featured = !isSearching && findFeaturedEvent(summaries, today);

  const header = !isSearching && (
    <>
      <UpdateNotice />
      {featured && <FeaturedEvent summary={featured} today={today} />}
      <Heading>Your events</Heading>
    </>
  );
  const footer = (
    <ButtonBar>
      <Button
        icon={PlusSignIcon}
        label="New event"
        onPress={() => navigation.navigate('NewEvent')}
      />
    </ButtonBar>
  );
  return (
    <Screen
      {...HEADER}
      scroll={false}
      actions={[getSearchAction(query, setQuery)]}
      toolbar={
        isSearching && <SearchField label="Find an event or season" autoFocus onSearch={setQuery} />
      }
      footer={footer}
    >
      <GridList
        minWidth={300}
        data={listHomeItems(summaries, seasons, query ?? '')}
        keyExtractor={({ summary }) => summary.id}
        getItemType={({ type }) => type}
        renderCell={renderCard}
        header={header}
        ListEmptyComponent={<NoMatches query={query} />}
      />
    </Screen>
  );
};
