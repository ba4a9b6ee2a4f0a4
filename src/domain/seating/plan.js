// Plans the seats of every round that hasn't been seated yet. See docs/seating-engine.md.
import { playersDueIn } from '../changes/lineup.js';
import { withRound } from '../event/rounds.js';
import { seededRandom } from '../random.js';
import { planFixed } from './fixed/planFixed.js';
import { membersWhoSatOut } from './history.js';
import { requireEnoughPlayers, roomLayout } from './layout.js';
import { FEWEST_TABLES_TO_ROTATE } from './movement.js';
import { runInSlices } from './pace.js';
import { sitOutOrder } from './sitOuts.js';
import { homeTables } from './stationary.js';
import { planVariety } from './variety/planVariety.js';

const BUDGET_MS = 2000;

const sitOutSeat = (playerId) => ({ table: null, seat: null, playerId, sitOut: true });

/** Who is in each pending round: `{ number, tableSizes, playerIds, sitOuts }`. */
function* lineUp(event, history) {
  for (const session of history) {
    membersWhoSatOut(session); // Cached, so that a long season is read a session at a time.
    yield;
  }
  const lineups = [];
  let soFar = event;
  for (const round of event.rounds.filter(({ state }) => state === 'pending')) {
    const { number } = round;
    const players = playersDueIn(event, round);
    requireEnoughPlayers(players.length);
    const { tableSizes, sitOutCount } = roomLayout(players.length, event.oddMode);
    const queue = sitOutCount > 0 ? sitOutOrder(soFar, number, players, history) : players;
    const playerIds = queue.map(({ id }) => id);
    const sitOuts = playerIds.splice(0, sitOutCount).map(sitOutSeat);
    lineups.push({ number, tableSizes, playerIds, sitOuts });
    soFar = withRound(soFar, number, { seats: sitOuts });
    yield;
  }
  return lineups;
}

const rotates = (event, { tableSizes }) =>
  event.rotation === 'fixed' && tableSizes.length >= FEWEST_TABLES_TO_ROTATE;

/** Rounds that are planned together. Routes last only while the room keeps its shape. */
function stretchesOf(event, lineups) {
  const stretches = [];
  lineups.forEach((lineup, index) => {
    const before = lineups[index - 1];
    const follows = rotates(event, lineup)
      ? before?.number === lineup.number - 1 && before.playerIds.length === lineup.playerIds.length
      : before && !rotates(event, before);
    if (follows) stretches.at(-1).push(lineup);
    else stretches.push([lineup]);
  });
  return stretches;
}

/** Each table's minimum size over all `lineups`. A table absent from any round has size 0. */
const getMinTableSizes = (lineups) =>
  lineups[0].tableSizes.map((_, index) =>
    Math.min(...lineups.map(({ tableSizes }) => tableSizes[index] ?? 0)),
  );

function* plan(event, { seed, history, budget }) {
  const lineups = yield* lineUp(event, history);
  if (lineups.length === 0) return event;
  const homes = homeTables(event, getMinTableSizes(lineups));
  const context = { homes, history, budget, random: seededRandom(seed) };
  let planned = event;
  for (const stretch of stretchesOf(event, lineups)) {
    const planStretch = rotates(event, stretch[0]) ? planFixed : planVariety;
    const seatings = yield* planStretch(planned, stretch, context);
    for (const [index, { number, sitOuts }] of stretch.entries()) {
      planned = withRound(planned, number, { seats: [...seatings[index], ...sitOuts] });
    }
  }
  return planned;
}

/**
 * The event with every pending round's seats planned afresh; other rounds are left as they are.
 * `history` is the season's earlier events, and `onProgress` is told a fraction up to 1.
 * The same event and seed give the same plan, unless `budgetMs` cuts the search short.
 */
export function planRounds(
  event,
  { seed = event.seed, history = [], onProgress, budgetMs = BUDGET_MS } = {},
) {
  return runInSlices((budget) => plan(event, { seed, history, budget }), { budgetMs, onProgress });
}
