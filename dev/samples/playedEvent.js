import { playOut } from '../../src/domain/event/practice.js';
import { finishEvent } from '../../src/domain/event/rounds.js';
import { draftEvent } from './draftEvent.js';

/**
 * A planned event with `closed` rounds scored and closed (all of them, unless given). With `owed`,
 * the next round is in play and waits for those tables. Other fields go to `draftEvent`.
 */
export async function playedEvent({ closed, owed, finished = false, ...fields } = {}) {
  const draft = draftEvent(fields);
  const event = await playOut(draft, { closed: closed ?? draft.roundCount - (owed ? 1 : 0), owed });
  return finished ? finishEvent(event) : event;
}
