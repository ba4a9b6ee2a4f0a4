import GridViewIcon from '@hugeicons/core-free-icons/GridViewIcon';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Row, Stack } from '../../components/common/Layout';
import { Options } from '../../components/common/Options';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { NextStepButton } from '../../components/event/NextStepButton';
import { lookOf } from '../../components/event/sections';
import { RoundTabs } from '../../components/rounds/RoundTabs';
import { HandsEntry } from '../../components/scores/HandsEntry';
import { PlayerEntry } from '../../components/scores/PlayerEntry';
import { RoundComplete } from '../../components/scores/RoundComplete';
import { TableChips } from '../../components/scores/TableChips';
import { TableExtras } from '../../components/scores/TableExtras';
import { TableJump } from '../../components/scores/TableJump';
import { TotalsEntry } from '../../components/scores/TotalsEntry';
import { UnsavedScores } from '../../components/scores/UnsavedScores';
import { StandingsPanel } from '../../components/standings/EventTable';
import { getScoringRound } from '../../domain/event/nextStep.js';
import { currentRound, roundOf } from '../../domain/event/rounds.js';
import { cardOf, nextOwedTable, owedTables, tableOf, tablesOf } from '../../domain/event/tables.js';
import { hasHands } from '../../domain/scoring/card.js';
import { listOf } from '../../domain/text.js';
import { useLayout } from '../../hooks/useLayout';
import { useUndoAction } from '../../hooks/useUndoAction';
import { HAS_MOUSE } from '../../service/pointer';
import { reopenEvent } from '../../store/actions/rounds';

const MAX_INLINE_TABLES = 20;
const MIN_TOOLBAR_HEIGHT = 600;
const ENTRY_BY_MODE = { totals: TotalsEntry, hands: HandsEntry, players: PlayerEntry };
const MODE_OPTIONS = [
  { value: 'totals', label: 'Totals' },
  { value: 'hands', label: 'By hand' },
  { value: 'players', label: 'By player' },
];

function getDefaultMode(event, card) {
  if (!card) return event.scoreMode;
  return hasHands(card) ? 'hands' : 'totals';
}

// Resolves `requested` against the event. A missing or stale round or table gets a default.
function resolveSelection(event, requested) {
  const requestedRound = roundOf(event, requested.round);
  const round =
    requestedRound && requestedRound.state !== 'pending' ? requestedRound : getScoringRound(event);
  const table = tableOf(round, requested.table)
    ? requested.table
    : (nextOwedTable(round) ?? tablesOf(round)[0].table);
  const isKnownMode = MODE_OPTIONS.some(({ value }) => value === requested.mode);
  return {
    round: round.number,
    table,
    mode: isKnownMode ? requested.mode : getDefaultMode(event, cardOf(round, table)),
  };
}

const ScoreDesk = ({ event, params, navigation }) => {
  const { wide, height } = useLayout();
  const undoAction = useUndoAction(event.id);
  const [isPickerOpen, setPickerOpen] = useState(false);
  // Incremented on every selection, so that choosing the same table again restores focus.
  const [selectionCount, setSelectionCount] = useState(0);
  const { round: roundNumber, table, mode } = resolveSelection(event, params);
  const round = roundOf(event, roundNumber);
  const owedCount = owedTables(round).length;
  const hasToolbar = wide && height >= MIN_TOOLBAR_HEIGHT;

  // Store resolved defaults in the route. Otherwise saving a card would change the selection.
  useEffect(() => {
    if (params.round === roundNumber && params.table === table && params.mode === mode) return;
    navigation.setParams({ round: roundNumber, table, mode });
  }, [navigation, params, roundNumber, table, mode]);

  const selectTable = useCallback(
    (selected) => {
      navigation.setParams({ table: selected, mode: undefined });
      setSelectionCount((count) => count + 1);
      setPickerOpen(false);
    },
    [navigation],
  );

  function openNextTable() {
    const nextTable = nextOwedTable(round, table);
    if (nextTable) selectTable(nextTable);
    else if (!hasToolbar) navigation.goBack();
  }

  const seatedRounds = event.rounds.filter(({ state }) => state !== 'pending');
  const chipProps = {
    round,
    selectedTable: mode === 'players' ? null : table,
    onSelect: selectTable,
  };
  const toolbar = (
    <Row style={styles.toolbar}>
      <Stack grow>
        <TableChips {...chipProps} maxCount={MAX_INLINE_TABLES}>
          <Button
            variant="plain"
            small
            label={`${owedCount} waiting: see all`}
            onPress={() => setPickerOpen(true)}
          />
        </TableChips>
      </Stack>
      {HAS_MOUSE && <TableJump round={round} onSelect={selectTable} />}
    </Row>
  );
  const extras = (
    <>
      <RoundComplete event={event} round={round} />
      <UnsavedScores
        event={event}
        except={{ round: roundNumber, table: chipProps.selectedTable }}
        onOpen={navigation.setParams}
      />
      {!hasToolbar && owedCount > 0 && (
        <Text variant="caption" tone="muted">
          Waiting for {owedCount === 1 ? 'table' : 'tables'} {listOf(owedTables(round), 8)}
        </Text>
      )}
      <Options
        name="Way of entering scores"
        minWidth={88}
        options={MODE_OPTIONS}
        value={mode}
        onChange={(selected) => navigation.setParams({ mode: selected })}
      />
      {mode !== 'players' && <TableExtras event={event} round={round} table={table} />}
    </>
  );
  const Entry = ENTRY_BY_MODE[mode];
  const compactTitle = `Round ${roundNumber} · ${mode === 'players' ? 'By player' : `Table ${table}`}`;

  return (
    <Screen
      title={hasToolbar ? `Round ${roundNumber} of ${event.roundCount}` : compactTitle}
      scroll={false}
      showsNotice={false}
      actions={[
        { icon: GridViewIcon, label: 'Choose a table', onPress: () => setPickerOpen(true) },
        undoAction,
      ]}
      toolbar={hasToolbar && toolbar}
      aside={<StandingsPanel event={event} />}
    >
      <Entry
        key={`${roundNumber}/${table}/${selectionCount}`}
        event={event}
        round={round}
        table={table}
        extras={extras}
        onSaved={openNextTable}
      />
      {isPickerOpen && (
        <Sheet title="Choose a table" onClose={() => setPickerOpen(false)}>
          <RoundTabs
            rounds={seatedRounds}
            value={roundNumber}
            onChange={(number) =>
              navigation.setParams({ round: number, table: undefined, mode: undefined })
            }
          />
          <TableChips {...chipProps} />
        </Sheet>
      )}
    </Screen>
  );
};

export const ScoreEntryScreen = ({ event, route, navigation }) => {
  if (event.state === 'finished') {
    return (
      <Screen title="Score Entry">
        <EmptyState
          {...lookOf('ScoreEntry')}
          title="This event is finished"
          text="Reopen it to correct a score, then finish it again."
        >
          <Button label="Reopen event" onPress={() => reopenEvent(event.id)} />
        </EmptyState>
      </Screen>
    );
  }
  if (!currentRound(event)?.seats.length) {
    return (
      <Screen title="Score Entry">
        <EmptyState
          {...lookOf('ScoreEntry')}
          title="No tables yet"
          text="Scores can be entered as soon as round 1 is seated."
        >
          <NextStepButton event={event} />
        </EmptyState>
      </Screen>
    );
  }
  return <ScoreDesk event={event} params={route.params} navigation={navigation} />;
};

const styles = StyleSheet.create({ toolbar: { alignItems: 'flex-start' } });
