import { toLadderResult } from '../../domain/plus/ladderResult.js';
import { ensureRosterLinked, saveNewClubPlayers } from '../actions/clubPlayers';
import { reported } from '../actions/reported';
import { keepFor, sendingUid, signedInUid, useAccount } from './account';
import { plusApi } from './api';
import { enqueue, handleJobs } from './outbox';

export const LADDER_JOB = 'ladder';

// A job with a null `result` removes the event from the ladder.
async function sendLadderJob({ eventId, result }, account) {
  const api = await plusApi();
  const ladder = await (result
    ? api.call('sendToLadder', result, account)
    : api.call('removeFromLadder', { eventId }, account));
  keepFor(account, { ladder });
}

handleJobs(LADDER_JOB, { slow: true, send: sendLadderJob });

export const sendEventToLadder = reported(async (eventId) => {
  const event = await ensureRosterLinked(eventId);
  if (event)
    enqueue({ kind: LADDER_JOB, key: eventId, data: { eventId, result: toLadderResult(event) } });
});

export const removeEventFromLadder = reported((eventId) =>
  enqueue({ kind: LADDER_JOB, key: eventId, data: { eventId, result: null } }),
);

/** Also registers the ladder's players locally, so that a second device reuses their ids. */
export async function refreshLadder() {
  const uid = signedInUid();
  const api = await plusApi();
  const ladder = await api.fetchLadder(uid, useAccount.getState().ladder);
  keepFor(uid, { ladder });
  if (uid === sendingUid())
    saveNewClubPlayers(ladder.players.map((player) => ({ ...player, clubPlayerId: player.id })));
}
