// Derives the overview's main action from the event state.
import { FEWEST_PLAYERS } from '../seating/layout.js';
import { activePlayers } from './players.js';
import { currentRound, isOpen, nextPendingRound } from './rounds.js';
import { nextOwedTable, owedTables } from './tables.js';

function getOpenRoundStep(round) {
  const { number } = round;
  if (round.state === 'seated')
    return { kind: 'startClock', label: 'Start the clock', round: number };
  const table = nextOwedTable(round);
  if (table)
    return { kind: 'enterScores', label: `Enter scores for table ${table}`, round: number, table };
  return { kind: 'closeRound', label: `Close round ${number}`, round: number };
}

/** The round that Score Entry opens by default: the earliest open round with a missing card. */
export const getScoringRound = (event) =>
  event.rounds.find((round) => isOpen(round) && owedTables(round).length > 0) ??
  currentRound(event);

/** Returns `{ kind, label }`, with `round` and `table` where they apply. */
export function getNextStep(event) {
  if (event.state === 'finished') return { kind: 'printCertificates', label: 'Print certificates' };
  const latest = currentRound(event);
  if (latest?.state === 'seated') return getOpenRoundStep(latest);
  // An earlier round with a later one in play has been played, even if its clock never started.
  const earliestOpen = event.rounds.find(isOpen);
  if (earliestOpen) return getOpenRoundStep({ ...earliestOpen, state: 'inPlay' });
  const pending = nextPendingRound(event);
  if (!pending) return { kind: 'finish', label: 'Finish the event' };
  if (activePlayers(event).length < FEWEST_PLAYERS)
    return { kind: 'addPlayers', label: 'Add players' };
  return { kind: 'seatRound', label: `Seat round ${pending.number}`, round: pending.number };
}
