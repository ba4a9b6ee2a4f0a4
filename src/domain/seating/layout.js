// How many tables a room needs, and who is left over.
import { Refusal } from '../refusal.js';

export const FEWEST_PLAYERS = 3;

const FIVE_PLAYERS = 'Five players can’t be split into two tables, so one sits out each round.';

/** A fresh draw's tables, the full ones first: 10 players are `[4, 3, 3]`, or `[4, 4]` and 2 out. */
export function roomLayout(playerCount, oddMode) {
  if (playerCount < FEWEST_PLAYERS) return { tableSizes: [], sitOutCount: 0, reason: null };
  if (playerCount === 3) return { tableSizes: [3], sitOutCount: 0, reason: null };
  if (oddMode === 'sitOut' || playerCount === 5) {
    return {
      tableSizes: new Array(Math.floor(playerCount / 4)).fill(4),
      sitOutCount: playerCount % 4,
      reason: oddMode === 'sitOut' ? null : FIVE_PLAYERS,
    };
  }
  const tableCount = Math.ceil(playerCount / 4);
  const fullTables = playerCount - 3 * tableCount;
  return {
    tableSizes: Array.from({ length: tableCount }, (_, index) => (index < fullTables ? 4 : 3)),
    sitOutCount: 0,
    reason: null,
  };
}

export function requireEnoughPlayers(playerCount) {
  if (playerCount < FEWEST_PLAYERS) {
    throw new Refusal(`It takes at least ${FEWEST_PLAYERS} players to seat a table.`);
  }
}
