import { collection, doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import { cloud, reach, toRecords } from './firebase';

const EMPTY_LADDER = { events: [], updatedAt: null };

/** Returns `{ events, players, updatedAt }`, or `cached` if its `updatedAt` is current. */
export async function fetchLadder(uid, cached) {
  const club = doc(cloud.db, 'clubs', uid);
  const latest = (await reach(getDocFromServer(club))).data() ?? EMPTY_LADDER;
  if (latest.updatedAt === cached?.updatedAt) return cached;
  const players = toRecords(await reach(getDocsFromServer(collection(club, 'players'))));
  // Re-read the club document to detect a rebuild between the two reads.
  return fetchLadder(uid, { ...latest, players });
}
