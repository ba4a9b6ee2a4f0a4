// Everything that the page asks of Firestore and of the function that served it.
import { initializeApp } from 'firebase/app';
import { doc, initializeFirestore, onSnapshot } from 'firebase/firestore';
import { Refusal } from '../src/domain/refusal.js';

const PATIENCE_MS = 20_000;

const { projectId, firestoreSettings } = JSON.parse(
  decodeURIComponent(document.documentElement.dataset.settings),
);

const db = initializeFirestore(initializeApp({ projectId }), firestoreSettings);

export const linkId = location.pathname.split('/').pop();

export const watchMirror = (onChange, onError) =>
  onSnapshot(doc(db, 'liveEvents', linkId), { includeMetadataChanges: true }, onChange, onError);

// A submission is unreadable only once the link has ended, and the mirror's listener reports that.
export const watchSubmission = (id, onChange) =>
  onSnapshot(
    doc(db, 'liveEvents', linkId, 'submissions', id),
    (snapshot) => snapshot.exists() && onChange(snapshot.data()),
    () => {},
  );

export const askServerTime = async () => (await (await fetch('time')).json()).now;

/** Rejects with a Refusal when the server says no. Its `field` is 'code' for a wrong code. */
export async function post(action, body) {
  const patience = new AbortController();
  setTimeout(() => patience.abort(), PATIENCE_MS);
  const response = await fetch(`${linkId}/${action}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: patience.signal,
  });
  if (response.ok) return;
  const { refusal, field } = await response.json();
  throw Object.assign(new Refusal(refusal), { field });
}
