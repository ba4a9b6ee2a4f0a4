import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut as endSession,
} from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { call, cloud, reach } from './firebase';

const userOf = ({ user: { uid, email } }) => ({ uid, email });

export const signIn = ({ email, password }) =>
  reach(signInWithEmailAndPassword(cloud.auth, email, password)).then(userOf);

export const createAccount = ({ email, password }) =>
  reach(createUserWithEmailAndPassword(cloud.auth, email, password)).then(userOf);

export const signOut = () => endSession(cloud.auth);

export const resetPassword = (email) => reach(sendPasswordResetEmail(cloud.auth, email));

export async function deleteAccount(password) {
  const user = cloud.auth.currentUser;
  const credential = EmailAuthProvider.credential(user.email, password);
  await reach(reauthenticateWithCredential(user, credential));
  await call('deleteAccount');
}

/** Calls `onChange` now and whenever the server's entitlement changes. Returns how to stop. */
export function watchAccount(uid, { onChange, onSignedOut }) {
  const stops = [
    onAuthStateChanged(cloud.auth, (user) => user?.uid !== uid && onSignedOut()),
    // The rules refuse this listener only once its account has signed out.
    onSnapshot(doc(cloud.db, 'entitlements', uid), onChange, () => {}),
  ];
  return () => stops.forEach((stop) => stop());
}
