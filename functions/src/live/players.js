// Handlers for unauthenticated player requests: visit, check-in and score submission.
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { array, number, object, string } from 'yup';
import { SEATS } from '../../../src/domain/event/tables.js';
import { readMirror } from '../../../src/domain/live/mirror.js';
import { checkCheckIn, checkSubmission, CODE_LENGTH } from '../../../src/domain/live/requests.js';
import { VIEWER_LASTS_MS, VISIT_EVERY_MS } from '../../../src/domain/live/time.js';
import { db } from '../firebase.js';
import { documentId } from '../guards.js';
import { createHttpRefusal, checkRateLimits } from './limits.js';
import { getAccessRef } from './links.js';

const uuid = string().required().uuid();

const SENDER = { phone: uuid, code: string().required().length(CODE_LENGTH) };

const SCORE = object({
  seat: string().required().oneOf(SEATS),
  player: documentId,
  points: number().defined().nullable(),
  mahjonggs: number().required(),
})
  .required()
  .noUnknown();

const getViewerRef = (link, phone) => link.collection('viewers').doc(phone);

/** Loads the link's documents. Throws HTTP 410 if the link is deleted or `paidUntil` has passed. */
async function loadActiveLink(link, phone) {
  const [mirror, access, viewer] = await db.getAll(
    link,
    getAccessRef(link),
    getViewerRef(link, phone),
  );
  if (
    !mirror.get('players') ||
    !access.exists ||
    mirror.get('paidUntil').toMillis() <= Date.now()
  ) {
    throw createHttpRefusal('This link has ended.', 410);
  }
  return { mirror, access, viewer };
}

// A verified phone skips the shared limits, so other clients' wrong codes cannot lock it out.
async function verifyEventCode({ link, address, input: { phone, code } }) {
  const { mirror, access, viewer } = await loadActiveLink(link, phone);
  const sharedLimits = { wrongCodesByAddress: address, wrongCodesByLink: link.id };
  const isVerified = viewer.get('knowsCode');
  const incrementCounters = await checkRateLimits(link, {
    wrongCodesByPhone: phone,
    ...(!isVerified && sharedLimits),
  });
  if (code !== access.get('liveCode')) {
    await incrementCounters(db.batch()).commit();
    throw createHttpRefusal('That isn’t the event code. Check it and try again.', 403, 'code');
  }
  if (!isVerified) await viewer.ref.set({ knowsCode: true }, { merge: true });
  return readMirror(mirror.data());
}

// Each viewer has its own document, so a visit does not trigger the mirror's listeners.
async function recordVisit({ link, address, input: { phone } }) {
  const viewer = await getViewerRef(link, phone).get();
  const sinceSeen = Date.now() - (viewer.get('seenAt')?.toMillis() ?? 0);
  if (sinceSeen < VIEWER_LASTS_MS - VISIT_EVERY_MS) return;

  const [snapshot] = await db.getAll(link, { fieldMask: ['paidUntil'] });
  if (!snapshot.exists || snapshot.get('paidUntil').toMillis() <= Date.now()) return;
  const batch = db.batch();
  if (!viewer.exists) (await checkRateLimits(link, { viewersByAddress: address }))(batch);
  await batch.set(viewer.ref, { seenAt: FieldValue.serverTimestamp() }, { merge: true }).commit();
}

async function recordCheckIn(request) {
  const { link, input } = request;
  const { player } = input;
  checkCheckIn(await verifyEventCode(request), player);
  const incrementCounters = await checkRateLimits(link, { checkInsByPlayer: player });
  await incrementCounters(db.batch())
    .set(link.collection('checkIns').doc(player), { player, at: FieldValue.serverTimestamp() })
    .commit();
}

// `input.id` is a client-generated idempotency key, so a retry creates no second submission.
async function recordSubmission(request) {
  const { link, input } = request;
  const { id, round, table, payload, by = null } = input;
  const live = await verifyEventCode(request);
  const submission = link.collection('submissions').doc(id);
  if ((await submission.get()).exists) return;

  checkSubmission(live, input);
  const incrementCounters = await checkRateLimits(link, { cardsByTable: `${round}/${table}` });
  try {
    await incrementCounters(db.batch())
      .create(submission, {
        ...{ round, table, payload, by, state: 'pending', reason: null },
        createdAt: FieldValue.serverTimestamp(),
      })
      .commit();
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}

/** Maps the last path segment to a yup `shape` and a `run({ link, address, input })` handler. */
export const PLAYER_ACTIONS = new Map([
  ['visit', { run: recordVisit, shape: { phone: uuid } }],
  ['check-in', { run: recordCheckIn, shape: { ...SENDER, player: documentId } }],
  [
    'submit',
    {
      run: recordSubmission,
      shape: {
        ...SENDER,
        id: uuid,
        round: number().required().integer(),
        table: number().required().integer(),
        payload: array(SCORE).required().max(SEATS.length),
        by: documentId.notRequired(),
      },
    },
  ],
]);
