import MoreHorizontalCircle01Icon from '@hugeicons/core-free-icons/MoreHorizontalCircle01Icon';
import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { getSearchAction } from '../../components/common/searchAction';
import { SearchField } from '../../components/common/TextField';
import { PlayerSheet } from '../../components/roster/PlayerSheet';
import { PenChangesNotice } from '../../components/rounds/PenChangesNotice';
import { PlanQuality } from '../../components/rounds/PlanQuality';
import { RoundButton } from '../../components/rounds/RoundButton';
import { RoundMenu } from '../../components/rounds/RoundMenu';
import { RoundTabs } from '../../components/rounds/RoundTabs';
import { isSameSeat } from '../../components/rounds/SeatCell';
import { TableGrid } from '../../components/rounds/TableGrid';
import { UnplannedRound } from '../../components/rounds/UnplannedRound';
import { displayName } from '../../domain/event/players.js';
import { currentRound, isOpen, nextPendingRound, roundOf } from '../../domain/event/rounds.js';
import { placeOf } from '../../domain/event/tables.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useAutoPlan } from '../../hooks/usePlan';
import { printDocument } from '../../store/actions/printing';
import { swap } from '../../store/actions/seating';

function getDefaultRound(event) {
  const latest = currentRound(event);
  if (latest && (isOpen(latest) || event.state === 'finished')) return latest;
  return nextPendingRound(event) ?? latest;
}

function getSwapPrompt(event, seat) {
  if (!seat) return 'Tap one seat, then another. You can also drag a name onto a seat.';
  return `Now tap the seat to swap with ${seat.playerId ? displayName(event, seat.playerId) : 'the empty seat'}.`;
}

export const RoundsScreen = ({ event, route, navigation }) => {
  const go = useEventNavigation(event.id);
  const [query, setQuery] = useState(null);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [openSeat, setOpenSeat] = useState(null);
  // Null outside swap mode. In swap mode, `seat` is the first of the two selected seats.
  const [swapState, setSwapState] = useState(null);
  const round = roundOf(event, route.params.round) ?? getDefaultRound(event);
  const hasSeats = round.seats.length > 0;
  const canSwap = hasSeats && round.state !== 'closed' && event.state !== 'finished';
  useAutoPlan(event);

  async function swapSeats(first, second) {
    setSwapState(null);
    await swap(event.id, round.number, first, second);
  }

  function handleSeatPress(seat) {
    const first = swapState?.seat;
    if (!swapState && seat.playerId) setOpenSeat(seat);
    else if (isSameSeat(first, seat)) setSwapState({ seat: null });
    else if (first && (first.playerId || seat.playerId)) swapSeats(first, seat);
    else if (canSwap) setSwapState({ seat });
  }

  function selectRound(number) {
    setSwapState(null);
    navigation.setParams({ round: number });
  }

  function openScores(table) {
    setOpenSeat(null);
    go.to('ScoreEntry', { round: round.number, table });
  }

  function startSwap(seat) {
    setOpenSeat(null);
    setSwapState({ seat });
  }

  const actions = [
    hasSeats && getSearchAction(query, setQuery),
    hasSeats && {
      icon: PrinterIcon,
      label: 'Print seating chart',
      onPress: () => printDocument(event.id, 'seatingChart', { round: round.number }),
    },
    hasSeats &&
      event.state !== 'finished' && {
        icon: MoreHorizontalCircle01Icon,
        label: 'More',
        onPress: () => setMenuOpen(true),
      },
  ];
  const toolbar = (
    <>
      <RoundTabs rounds={event.rounds} value={round.number} onChange={selectRound} />
      {query !== null && (
        <SearchField label="Name or player number" autoFocus onSearch={setQuery} />
      )}
    </>
  );
  const footer = swapState ? (
    <Notice
      tone="good"
      title={getSwapPrompt(event, swapState.seat)}
      action={{ label: 'Cancel', run: () => setSwapState(null) }}
    />
  ) : (
    <ButtonBar>
      {canSwap && <Button variant="outline" label="Swap seats" onPress={() => startSwap(null)} />}
      <RoundButton event={event} round={round} />
    </ButtonBar>
  );

  return (
    <Screen
      title="Rounds"
      scroll={!hasSeats}
      actions={actions}
      toolbar={toolbar}
      footer={hasSeats && event.state !== 'finished' && footer}
    >
      {hasSeats ? (
        <TableGrid
          event={event}
          round={round}
          query={query}
          selectedSeat={swapState?.seat}
          header={
            !query && (
              <>
                <PlanQuality event={event} />
                <PenChangesNotice event={event} />
              </>
            )
          }

          onSwap={swapSeats}
          onPressSeat={handleSeatPress}
          onPressTable={openScores}
        />
      ) : (
        <UnplannedRound event={event} />
      )}
      {isMenuOpen && <RoundMenu event={event} round={round} onClose={() => setMenuOpen(false)} />}
      {openSeat && (
        <PlayerSheet event={event} playerId={openSeat.playerId} onClose={() => setOpenSeat(null)}>
          <ButtonBar>
            {canSwap && (
              <Button
                variant="outline"
                label="Swap this seat"
                onPress={() => startSwap(placeOf(round, openSeat.playerId))}
              />
            )}
            {openSeat.table && round.state !== 'pending' && (
              <Button
                label={`Table ${openSeat.table} scores`}
                onPress={() => openScores(openSeat.table)}
              />
            )}
          </ButtonBar>
        </PlayerSheet>
      )}
    </Screen>
  );
};
