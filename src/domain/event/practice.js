// The sample event: made-up players, seated and scored by the app's own rules.
import { seededRandom } from '../random.js';
import { DEFAULT_RULES } from '../scoring/rules.js';
import { planRounds } from '../seating/plan.js';
import { createEvent, createPlayer } from './create.js';
import { madeUpNames } from './madeUpNames.js';
import { withMadeUpScores } from './madeUpScores.js';
import { closeRound, withRound } from './rounds.js';

/** Plays `closed` whole rounds. With `owed`, one more is in play, waiting for those tables. */
export async function playOut(draft, { closed, owed }) {
  const random = seededRandom(draft.seed);
  const play = (event, number, except) => {
    const seated = withRound({ ...event, state: 'running' }, number, { state: 'seated' });
    return withMadeUpScores(seated, number, random, except);
  };
  let event = await planRounds(draft);
  for (let number = 1; number <= closed; number += 1) {
    event = closeRound(play(event, number), number);
  }
  return owed ? play(event, closed + 1, owed) : event;
}

export function practiceEvent(moment) {
  const fields = { name: 'Sample tournament', practice: true, rules: DEFAULT_RULES.points };
  const players = madeUpNames(24).map((name, index) =>
    createPlayer({ name, number: index + 1, checkedIn: true }),
  );
  return playOut({ ...createEvent(fields, moment), players }, { closed: 1, owed: [3, 5] });
}
