// Variety rotation: fewest repeats first, then each lesser preference in turn.
import { seatsFrom } from '../chairs.js';
import { shareFirstSeat } from './firstSeat.js';
import { goalFor } from './goal.js';
import { meetNewFaces, shareShortTables } from './polish.js';
import { describeRoom, seasonFamiliarity } from './room.js';
import { fewestRepeats } from './search.js';

/** The seats of each lineup's round. */
export function* planVariety(event, lineups, context) {
  const room = yield* describeRoom(event, lineups, context.homes);
  const goal = yield* goalFor(room);
  let plan = yield* fewestRepeats(room, goal, context);
  plan = yield* shareShortTables(room, plan, goal, context);
  if (context.history.length > 0) {
    const familiar = yield* seasonFamiliarity(room, event, context);
    plan = yield* meetNewFaces(room, plan, familiar, context);
  }
  const chairs = yield* shareFirstSeat(room, plan.chairs);

  const width = chairs.length / lineups.length;
  const seatings = [];
  for (let start = 0; start < chairs.length; start += width) {
    yield;
    const round = [...chairs.subarray(start, start + width)];
    seatings.push(seatsFrom(round.map((player) => room.ids[player] ?? null)));
  }
  return seatings;
}
