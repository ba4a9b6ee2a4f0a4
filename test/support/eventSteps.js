// Setup steps and assertions for multi-round tests.
import { draftEvent } from '../../dev/samples/draftEvent.js';
import {
  firstUnseated,
  firstUnstarted,
  playersDueIn,
  roundsFrom,
} from '../../src/domain/changes/lineup.js';
import { completePlan } from '../../src/domain/changes/plan.js';
import { seatRound } from '../../src/domain/changes/seatRound.js';
import { activePlayers } from '../../src/domain/event/players.js';
import { closeRound } from '../../src/domain/event/rounds.js';
import { withMadeUpScores } from '../../src/domain/event/madeUpScores.js';
import { markSlipsPrinted } from '../../src/domain/event/slips.js';
import { sitOutsOf, tablesOf } from '../../src/domain/event/tables.js';
import { seededRandom } from '../../src/domain/random.js';
import { roomLayout } from '../../src/domain/seating/layout.js';

/** These tests need a valid plan, not an optimal one. */
export const FAST_PLANNING = { budgetMs: 20 };

export const getIds = (players) => players.map(({ id }) => id);

export const createPlannedEvent = (fields) => completePlan(draftEvent(fields), FAST_PLANNING);

export const printAllSlips = (event) => markSlipsPrinted(event, getIds(activePlayers(event)));

export const seatUpcomingRound = (event) => seatRound(event, firstUnseated(event), FAST_PLANNING);

export async function playRounds(event, count) {
  if (count === 0) return event;
  const number = firstUnseated(event);
  const scored = withMadeUpScores(await seatUpcomingRound(event), number, seededRandom(number));
  return playRounds(closeRound(scored, number), count - 1);
}

export const getTableSizes = (round) => tablesOf(round).map(({ seats }) => seats.length);

/**
 * Asserts that unstarted rounds seat each due player once, at valid, consecutively numbered
 * tables.
 */
export function expectLegalRounds(event) {
  for (const round of roundsFrom(event, firstUnstarted(event))) {
    const due = getIds(playersDueIn(event, round));
    if (round.seats.length === 0 || due.length < 3) continue;
    expect(round.seats.map(({ playerId }) => playerId).sort()).toEqual(due.sort());
    expect(sitOutsOf(round)).toHaveLength(roomLayout(due.length, event.oddMode).sitOutCount);
    const minTableSize = event.oddMode === 'sitOut' && due.length > 3 ? 4 : 3;
    const invalidTables = tablesOf(round).filter(
      ({ table, seats }, index) =>
        table !== index + 1 ||
        seats.length < minTableSize ||
        new Set(seats.map(({ seat }) => seat).filter(Boolean)).size !== seats.length,
    );
    expect(invalidTables).toEqual([]);
  }
}
