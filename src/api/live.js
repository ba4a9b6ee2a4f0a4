import {
  collection,
  doc,
  getCountFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  serverTimestamp,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { measureServerAhead } from '../domain/live/time.js';
import { Unreachable } from '../domain/plus/unreachable.js';
import { cloud, reach } from './firebase';

const getLinkRef = (linkId, ...path) => doc(cloud.db, 'liveEvents', linkId, ...path);

const getSubcollection = (linkId, name) => collection(getLinkRef(linkId), name);

export const writeMirror = ({ id, holder }, mirror) =>
  reach(updateDoc(getLinkRef(id), { ...mirror, sentBy: holder, updatedAt: serverTimestamp() }));

export const writeDecision = ({ linkId, id, state, reason }) =>
  reach(updateDoc(getLinkRef(linkId, 'submissions', id), { state, reason }));

/** Server time minus device time, in milliseconds. */
export function fetchServerOffset(liveUrl) {
  const fetchServerTime = async () => (await (await fetch(`${liveUrl}/time`)).json()).now;
  return reach(measureServerAhead(fetchServerTime, Date.now)).catch((cause) => {
    throw new Unreachable({ cause });
  });
}

export async function countViewers(linkId, since) {
  const seen = where('seenAt', '>', Timestamp.fromMillis(since));
  return (await reach(getCountFromServer(query(getSubcollection(linkId, 'viewers'), seen)))).data()
    .count;
}

export async function listLinks(uid) {
  const owned = query(collection(cloud.db, 'liveEvents'), where('owner', '==', uid));
  const { docs } = await reach(getDocsFromServer(owned));
  return docs.map((link) => ({
    id: link.id,
    eventId: link.get('eventId'),
    name: link.get('name'),
    createdAt: link.get('createdAt').toMillis(),
  }));
}

function toSubmission(snapshot) {
  const { round, table, payload, by, createdAt } = snapshot.data();
  return { id: snapshot.id, round, table, payload, by, sentAt: createdAt.toMillis() };
}

/**
 * Ignores cached snapshots, so being offline is not mistaken for an empty queue or a deleted
 * link. `onHolder` receives null when the link is deleted. Returns an unsubscribe function.
 */
export function watchLink({ id, owner }, { onHolder, onSubmissions, onCheckIns }) {
  const onError = ({ code }) =>
    code === 'permission-denied' && cloud.auth.currentUser?.uid === owner && onHolder(null);
  const subscribeConfirmed = (source, onConfirmed) =>
    onSnapshot(
      source,
      { includeMetadataChanges: true },
      (snapshot) => !snapshot.metadata.fromCache && onConfirmed(snapshot),
      onError,
    );
  const unsubscribers = [
    subscribeConfirmed(getLinkRef(id, 'private', 'access'), (access) =>
      onHolder(access.get('holder') ?? null),
    ),
    subscribeConfirmed(
      query(getSubcollection(id, 'submissions'), where('state', '==', 'pending')),
      ({ docs }) => onSubmissions(docs.map(toSubmission)),
    ),
    subscribeConfirmed(getSubcollection(id, 'checkIns'), ({ docs }) =>
      onCheckIns(Object.fromEntries(docs.map((each) => [each.id, each.get('at').toMillis()]))),
    ),
  ];
  return () => unsubscribers.forEach((stop) => stop());
}
