// The few facts about an event that the home list shows without opening it.
import { eventStandings, topPlaces } from '../standings/event.js';
import { countOf, formatPoints, listOf } from '../text.js';
import { displayName } from './players.js';
import { currentRound } from './rounds.js';
import { owedTables, tablesOf } from './tables.js';

export function cardsIn(round) {
  const tables = tablesOf(round).length;
  return { tables, received: tables - owedTables(round).length };
}

function progressOf(event, entered) {
  if (event.state === 'finished') {
    const winners = topPlaces(eventStandings(event), 1);
    const names = listOf(
      winners.map(({ playerId }) => displayName(event, playerId)),
      2,
    );
    const line = names ? `Won by ${names} with ${formatPoints(winners[0].total)}` : 'No scores';
    return { line, progress: 1 };
  }
  const round = currentRound(event);
  if (round) {
    const { tables, received } = cardsIn(round);
    return {
      line: `Round ${round.number} of ${event.roundCount} · ${received} of ${countOf(tables, 'card')} in`,
      progress: (round.number - 1 + received / Math.max(tables, 1)) / event.roundCount,
    };
  }
  const here = entered.filter(({ checkedIn }) => checkedIn).length;
  if (entered.length === 0) return { line: 'No players yet', progress: 0 };
  return { line: `${here} of ${entered.length} checked in`, progress: here / entered.length };
}

export function summaryOf(event) {
  const { id, name, date, seasonId, practice, state, roundCount, updatedAt } = event;
  const entered = event.players.filter(({ status }) =>
    state === 'draft' ? status !== 'withdrawn' : status === 'active',
  );
  return {
    ...{ id, name, date, seasonId, practice, state, roundCount, updatedAt },
    playerCount: entered.length,
    round: currentRound(event)?.number ?? null,
    ...progressOf(event, entered),
  };
}
