import GridViewIcon from '@hugeicons/core-free-icons/GridViewIcon';
import { useCallback, useState } from 'react';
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
import { currentRound, roundOf } from '../../domain/event/rounds.js';
import { nextOwedTable, owedTables } from '../../domain/event/tables.js';
import { listOf } from '../../domain/text.js';
import { useLayout } from '../../hooks/useLayout';
import { useScoreSelection } from '../../hooks/useScoreSelection';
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

const ScoreEntryContent = ({ event, params, navigation }) => {
  const { wide, height } = useLayout();
  const undoAction = useUndoAction(event.id);
  const [isPickerOpen, setPickerOpen] = useState(false);
  // Incremented on every selection, so that choosing the same table again restores focus.
  const [selectionCount, setSelectionCount] = useState(0);
  const [selection, setSelection] = useScoreSelection(event, params);
  const { round: roundNumber, table, mode } = selection;
  const round = roundOf(event, roundNumber);
  const owedCount = owedTables(round).length;
  const hasToolbar = wide && height >= MIN_TOOLBAR_HEIGHT;

  const selectTable = useCallback(
    (selected) => {
      setSelection((current) => ({ round: current.round, table: selected }));
      setSelectionCount((count) => count + 1);
      setPickerOpen(false);
    },
    [setSelection],
  );

  function openNextTable() {
    const nextTable = nextOwedTable(round, table);
    if (nextTable) selectTable(nextTable);
    else if (!hasToolbar || mode === 'hands') navigation.goBack();
  }

  const seatedRounds = event.rounds.filter(
    ({ state, seats }) => state !== 'pending' && seats.length > 0,
  );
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
            label={owedCount > 0 ? `${owedCount} waiting: see all` : 'See all tables'}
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
        onOpen={setSelection}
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
        onChange={(selected) => setSelection({ ...selection, mode: selected })}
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
            onChange={(number) => setSelection({ round: number })}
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
  return <ScoreEntryContent event={event} params={route.params} navigation={navigation} />;
};

const styles = StyleSheet.create({ toolbar: { alignItems: 'flex-start' } });
