// Firebase's errors, in the director's words.
import { Unreachable } from '../domain/plus/unreachable.js';
import { Refusal } from '../domain/refusal.js';

// The functions SDK reports a lost connection as "internal".
const NO_ANSWER = [
  'aborted',
  'cancelled',
  'deadline-exceeded',
  'internal',
  'network-request-failed',
  'resource-exhausted',
  'timeout',
  'unavailable',
  'unknown',
];

const NO_MATCH = 'That email and password don’t match an account.';

const WORDS = {
  'email-already-in-use': 'That email already has an account. Sign in instead.',
  'invalid-credential': NO_MATCH,
  'invalid-email': 'That doesn’t look like an email address.',
  'password-does-not-meet-requirements': 'Choose a longer, less common password.',
  'permission-denied': 'This needs an active Windrose Plus subscription.',
  'too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
  'user-disabled': 'This account has been switched off.',
  'user-not-found': NO_MATCH,
  'weak-password': 'Choose a longer, less common password.',
  'wrong-password': NO_MATCH,
};

/** Unreachable, or a Refusal with Firebase's `code` less its prefix. Other errors pass through. */
export function failureOf(cause) {
  if (cause.name !== 'FirebaseError') return cause;
  const code = cause.code.split('/').at(-1);
  const words = cause.details?.words ?? WORDS[code];
  if (!words && NO_ANSWER.includes(code)) return new Unreachable({ cause });
  return Object.assign(new Refusal(words ?? `That was refused (${code}).`, { cause }), { code });
}
