import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState, NoMatches } from '../../components/common/EmptyState';
import { GridList } from '../../components/common/GridList';
import { Row } from '../../components/common/Layout';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { SearchField } from '../../components/common/TextField';
import { NextStepButton } from '../../components/event/NextStepButton';
import { lookOf } from '../../components/event/sections';
import { AddPlayerSheet } from '../../components/roster/AddPlayerSheet';
import { PlayerSheet } from '../../components/roster/PlayerSheet';
import { RosterRow } from '../../components/roster/RosterRow';
import { PenChangesNotice } from '../../components/rounds/PenChangesNotice';
import { PlanningProgress } from '../../components/rounds/PlanningProgress';
import { notCheckedIn } from '../../domain/changes/attendance.js';
import { isStandIn } from '../../domain/changes/substitutes.js';
import { getNextStep } from '../../domain/event/nextStep.js';
import { findPlayers, playersAToZ } from '../../domain/event/players.js';
import { isGuest } from '../../domain/season/sessions.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useSeasonRecord } from '../../hooks/useSeason';
import { useUndoAction } from '../../hooks/useUndoAction';
import { addPlayers, checkInEveryone } from '../../store/actions/roster';
import { space, TOUCH_TARGET } from '../../theme';

const CheckInSummary = ({ event }) => {
  const expected = event.players.filter(({ status }) => status !== 'withdrawn');
  const checkedInCount = expected.filter(({ checkedIn }) => checkedIn).length;
  return (
    <Row wrap spread style={styles.summary}>
      <Text variant="strong" tone="muted">
        {checkedInCount} of {expected.length} checked in
      </Text>
      {notCheckedIn(event).length > 0 && (
        <Button
          variant="plain"
          small
          label="Check in everyone"
          onPress={() => checkInEveryone(event.id)}
        />
      )}
    </Row>
  );
};

export const RosterScreen = ({ event }) => {
  const go = useEventNavigation(event.id);
  const season = useSeasonRecord(event.seasonId);
  const [query, setQuery] = useState('');
  const [openPlayerId, setOpenPlayerId] = useState(null);
  const [isAdding, setAdding] = useState(false);
  const hasPlayers = event.players.length > 0;
  const canSeat = event.state === 'draft' && getNextStep(event).kind === 'seatRound';

  function openImport() {
    setAdding(false);
    go.to('AddPlayers');
  }

  const renderPlayer = (player) => (
    <RosterRow
      eventId={event.id}
      player={player}
      isGuestPlayer={Boolean(season) && isGuest(season, player)}
      isSubstitute={isStandIn(event, player)}
      onOpen={setOpenPlayerId}
    />
  );
  const footer = hasPlayers && event.state !== 'finished' && (
    <ButtonBar>
      <Button
        variant={canSeat ? 'outline' : 'solid'}
        icon={PlusSignIcon}
        label="Add player"
        onPress={() => setAdding(true)}
      />
      {canSeat && <NextStepButton event={event} />}
    </ButtonBar>
  );

  return (
    <Screen
      title="Roster"
      scroll={!hasPlayers}
      actions={[useUndoAction(event.id)]}
      toolbar={hasPlayers && <SearchField label="Find a player" onSearch={setQuery} />}
      footer={footer}
    >
      {hasPlayers ? (
        <GridList
          minWidth={270}
          data={findPlayers(playersAToZ(event), query)}
          keyExtractor={({ id }) => id}
          renderCell={renderPlayer}
          header={
            <>
              <PlanningProgress eventId={event.id} />
              <PenChangesNotice event={event} />
              <CheckInSummary event={event} />
            </>
          }
          ListEmptyComponent={<NoMatches query={query} />}
        />
      ) : (
        <EmptyState
          {...lookOf('Roster')}
          title="No players yet"
          text="Paste your list from an email or a spreadsheet, or add names one at a time."
        >
          <Button label="Paste a list or open a file" onPress={openImport} />
          <Button variant="outline" label="Add player" onPress={() => setAdding(true)} />
        </EmptyState>
      )}
      {isAdding && (
        <AddPlayerSheet
          title="Add player"
          roster={event}
          onAdd={(entries) => addPlayers(event.id, entries)}
          onImport={openImport}
          onClose={() => setAdding(false)}
        />
      )}
      {openPlayerId && (
        <PlayerSheet event={event} playerId={openPlayerId} onClose={() => setOpenPlayerId(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ summary: { minHeight: TOUCH_TARGET, marginBottom: -space.md } });
