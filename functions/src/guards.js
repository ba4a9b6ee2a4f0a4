// Every callable is made here, so none can skip the check of its caller or its input. Each maker
// takes a yup shape, `handler({ uid, input, entitlement, request })` and options for `onCall`.
import { HttpsError, onCall } from 'firebase-functions/https';
import { object, string, ValidationError } from 'yup';
import { Refusal } from '../../src/domain/refusal.js';
import { db } from './firebase.js';

/** An id that is safe as one segment of a Firestore path. */
export const documentId = string()
  .required()
  .matches(/^(?!__)[\w-]{1,128}$/);

// The client SDK adds a status to an error's message, so the words travel in its details too.
const refused = (code, words) => new HttpsError(code, words, { words });

export const entitlementRef = (uid) => db.doc(`entitlements/${uid}`);

function signedIn({ auth, data }) {
  // Queued work names its account, in case someone else has signed in since it was queued.
  if (!auth || (data?.account ?? auth.uid) !== auth.uid) {
    throw refused('unauthenticated', 'Sign in to Windrose Plus first.');
  }
  return { uid: auth.uid };
}

async function subscribed(request) {
  const { uid } = signedIn(request);
  const entitlement = (await entitlementRef(uid).get()).data();
  if (!entitlement || entitlement.expiresAt.toMillis() <= Date.now()) {
    throw refused('permission-denied', 'This needs an active Windrose Plus subscription.');
  }
  return { uid, entitlement };
}

const guardedBy =
  (identify) =>
  (shape, handler, options = {}) =>
    onCall(options, async (request) => {
      try {
        const caller = await identify(request);
        const input = object(shape).validateSync(request.data ?? {}, { strict: true });
        return await handler({ ...caller, input, request });
      } catch (error) {
        if (error instanceof Refusal) throw refused('failed-precondition', error.message);
        if (!ValidationError.isError(error)) throw error;
        throw refused('invalid-argument', `What was sent isn’t valid (${error.path || 'input'}).`);
      }
    });

export const accountCall = guardedBy(signedIn);

export const plusCall = guardedBy(subscribed);
