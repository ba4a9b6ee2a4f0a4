import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { Unreachable } from '../domain/plus/unreachable.js';
import { failureOf } from './failures';
import { persistence } from './persistence';

const TIMEOUT_MS = 70_000;

/** `{ auth, db, functions }`, once `connect` has run. */
export const cloud = {};

/** Resolves when the SDK knows who is signed in on this device. */
export function connect({ options, functionsUrl, firestoreSettings = {}, authUrl }) {
  if (!cloud.auth) {
    const app = initializeApp(options);
    cloud.auth = initializeAuth(app, { persistence });
    if (authUrl) connectAuthEmulator(cloud.auth, authUrl, { disableWarnings: true });
    cloud.db = initializeFirestore(app, firestoreSettings);
    cloud.functions = getFunctions(app, functionsUrl);
  }
  return cloud.auth.authStateReady();
}

/** Awaits Firebase, whose writes would otherwise wait for ever when there is no connection. */
export function reach(request) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Unreachable()), TIMEOUT_MS);
    request.then(resolve, (error) => reject(failureOf(error))).finally(() => clearTimeout(timer));
  });
}

/** Calls a function. With `account`, the server refuses unless that is who is signed in. */
export async function call(name, input, account) {
  const { data } = await reach(httpsCallable(cloud.functions, name)({ ...input, account }));
  return data;
}

export const toRecords = ({ docs }) => docs.map((each) => ({ id: each.id, ...each.data() }));
