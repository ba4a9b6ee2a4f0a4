import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Options } from '../../components/common/Options';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/TextField';
import { lookOf } from '../../components/event/sections';
import { UnsavedScores } from '../../components/scores/UnsavedScores';
import { EventTable } from '../../components/standings/EventTable';
import { SeasonTable } from '../../components/standings/SeasonTable';
import { currentRound, isOpen } from '../../domain/event/rounds.js';
import { owedTables } from '../../domain/event/tables.js';
import { countOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useSeason, useSeasonRecord } from '../../hooks/useSeason';
import { exportSeasonStandings, exportStandings } from '../../store/actions/exports';
import { printDocument, printSeason } from '../../store/actions/printing';

const SCOPES = [
  { value: 'event', label: 'Event' },
  { value: 'season', label: 'Season' },
];

const Outstanding = ({ event }) => {
  const go = useEventNavigation(event.id);
  if (event.state === 'finished') {
    return (
      <Notice
        tone="good"
        title="Final standings"
        action={{ label: 'Results', run: () => go.to('Results') }}
      />
    );
  }
  const owed = event.rounds.filter(isOpen).flatMap(owedTables).length;
  const action = { label: 'Enter', run: () => go.to('ScoreEntry') };
  return owed > 0 && <Notice text={`${countOf(owed, 'card')} still to come`} action={action} />;
};

export const StandingsScreen = ({ event, route, navigation }) => {
  const go = useEventNavigation(event.id);
  const [query, setQuery] = useState('');
  const inSeason = Boolean(useSeasonRecord(event.seasonId));
  const scope = inSeason && route.params.scope === 'season' ? 'season' : 'event';
  const seasonData = useSeason(scope === 'season' ? event.seasonId : null);
  const seasonParts = [seasonData.season, seasonData.events, seasonData.clubPlayers];
  const ready = Boolean(scope === 'season' ? seasonData.rows : currentRound(event));

  const [printStandings, exportCsv] =
    scope === 'season'
      ? [
          () => printSeason(...seasonParts, 'standings'),
          () => exportSeasonStandings(...seasonParts),
        ]
      : [() => printDocument(event.id, 'standings'), () => exportStandings(event.id)];
  const actions = [
    ready && { icon: Download04Icon, label: 'Export CSV', onPress: exportCsv },
    ready && { icon: PrinterIcon, label: 'Print standings', onPress: printStandings },
  ];
  const toolbar = (
    <>
      {inSeason && (
        <Options
          name="Standings for"
          options={SCOPES}
          value={scope}
          onChange={(chosen) => navigation.setParams({ scope: chosen })}
        />
      )}
      <UnsavedScores event={event} />
      {scope === 'event' && <Outstanding event={event} />}
      {(ready || scope === 'season') && <SearchField label="Find a player" onSearch={setQuery} />}
    </>
  );

  return (
    <Screen title="Standings" scroll={false} actions={actions} toolbar={toolbar}>
      {scope === 'season' && <SeasonTable seasonData={seasonData} query={query} />}
      {scope === 'event' && ready && <EventTable event={event} query={query} />}
      {scope === 'event' && !ready && (
        <EmptyState
          {...lookOf('Standings')}
          title="No standings yet"
          text="Seat round 1, and they’ll change with every score that you enter."
        >
          <Button label="Go to Rounds" onPress={() => go.to('Rounds')} />
        </EmptyState>
      )}
    </Screen>
  );
};
