// clubs/{uid} lists the events sent, results/ holds them, and players/ is rebuilt from results/.
import { isDeepStrictEqual } from 'node:util';
import { isoInstant } from '../../src/domain/dates.js';
import { createResultShape } from '../../src/domain/plus/ladderResult.js';
import { rateResults } from '../../src/domain/plus/ratings.js';
import { db } from './firebase.js';
import { documentId, plusCall } from './guards.js';

const RUNTIME_OPTIONS = { memory: '512MiB' };

export const getClubRef = (uid) => db.doc(`clubs/${uid}`);

function writeChangedPlayers(transaction, collection, stored, players) {
  const before = new Map(stored.docs.map((player) => [player.id, player.data()]));
  for (const { id, ...player } of players) {
    if (!isDeepStrictEqual(before.get(id), player)) transaction.set(collection.doc(id), player);
    before.delete(id);
  }
  for (const id of before.keys()) transaction.delete(collection.doc(id));
}

/** Upserts `result` for `eventId`, or deletes it when `result` is null. Returns the new ladder. */
const rebuildLadder = (uid, eventId, result) =>
  db.runTransaction(async (transaction) => {
    const club = getClubRef(uid);
    // Reading the club document locks it, which serializes concurrent rebuilds.
    await transaction.get(club);
    const [results, stored] = await Promise.all(
      ['results', 'players'].map((name) => transaction.get(club.collection(name))),
    );
    const others = results.docs
      .filter(({ id }) => id !== eventId)
      .map((other) => JSON.parse(other.get('json')));
    const { events, players } = rateResults(result ? [...others, result] : others);
    const updatedAt = isoInstant(Date.now());

    const resultRef = club.collection('results').doc(eventId);
    if (result) transaction.set(resultRef, { json: JSON.stringify(result) });
    else transaction.delete(resultRef);
    transaction.set(club, { events, updatedAt });
    writeChangedPlayers(transaction, club.collection('players'), stored, players);
    return { events, players, updatedAt };
  });

export const sendToLadder = plusCall(
  createResultShape(documentId),
  ({ uid, input: { event, players, tables } }) =>
    rebuildLadder(uid, event.id, {
      event,
      players,
      tables: tables.map((table) => ({ players: table.players, places: table.places })),
    }),
  RUNTIME_OPTIONS,
);

export const removeFromLadder = plusCall(
  { eventId: documentId },
  ({ uid, input }) => rebuildLadder(uid, input.eventId, null),
  RUNTIME_OPTIONS,
);
