// A design is a ready-made day in which no two of its numbered roles meet twice.
import { cacheByIdentity } from '../../cache.js';
import DESIGNS from '../designs.json' with { type: 'json' };
import { forEachPair, upTo } from '../lists.js';
import SIT_OUT_DESIGNS from '../sitOutDesigns.json' with { type: 'json' };

export const NEVER = -1;

const index = cacheByIdentity((rounds) => {
  const size = 4 * rounds[0].length;
  const meetIn = Array.from({ length: size }, () => new Int8Array(size).fill(NEVER));
  const tableOf = rounds.map(() => new Array(size));
  rounds.forEach((tables, round) => {
    for (const table of tables) {
      for (const role of table) tableOf[round][role] = table;
      forEachPair(table, (one, other) => (meetIn[one][other] = meetIn[other][one] = round));
    }
  });
  return { size, rounds, meetIn, tableOf };
});

/** `meetIn[role][role]` is a round or NEVER, and `tableOf[round][role]` lists that table's roles. */
export const designFor = (tableCount) => DESIGNS[4 * tableCount] && index(DESIGNS[4 * tableCount]);

const inFours = (roles) =>
  upTo(roles.length / 4).map((table) => roles.slice(4 * table, 4 * table + 4));

/** Rounds of tables for the sit-out rooms that are slowest to search. Role 0 sits out first. */
export const sitOutDesignFor = (playerCount) => SIT_OUT_DESIGNS[playerCount]?.map(inFours);
