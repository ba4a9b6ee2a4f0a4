// Rate limits. All players can share one IP address, so the strict limits are per phone, player
// and table, and the per-address limits allow for 1,000 clients.
import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '../../../src/domain/refusal.js';
import { countOf } from '../../../src/domain/text.js';
import { db } from '../firebase.js';

const MINUTE_MS = 60_000;

const RATES = {
  wrongCodesByPhone: { maxCount: 5, minutes: 5 },
  wrongCodesByAddress: { maxCount: 500, minutes: 60 },
  wrongCodesByLink: { maxCount: 1000, minutes: 60 },
  checkInsByPlayer: { maxCount: 5, minutes: 10 },
  cardsByTable: { maxCount: 10, minutes: 10 },
  viewersByAddress: { maxCount: 3000, minutes: 60 },
};

/** A Refusal with an HTTP `status` and an optional form `field`. */
export const createHttpRefusal = (message, status, field) =>
  Object.assign(new Refusal(message), { status, field });

function getCounterRef(link, rate, subject) {
  const subjectHash = createHash('sha256')
    .update(`${link.id}/${subject}`)
    .digest('hex')
    .slice(0, 24);
  return link.collection('limits').doc(`${rate}-${subjectHash}`);
}

/**
 * Throws if any of `subjects` (`{ [rateName]: subjectId }`) is at its limit. Otherwise returns a
 * function that adds the counter increments to a batch. A transaction would cause contention, so
 * concurrent requests can exceed a limit by their own count.
 */
export async function checkRateLimits(link, subjects) {
  const rates = Object.keys(subjects);
  const counters = await db.getAll(
    ...rates.map((rate) => getCounterRef(link, rate, subjects[rate])),
  );
  const now = Date.now();
  const changes = counters.map((counter, index) => {
    const { maxCount, minutes } = RATES[rates[index]];
    const { count, until = 0 } = counter.data() ?? {};
    if (until <= now) return [counter.ref, { count: 1, until: now + minutes * MINUTE_MS }];
    if (count < maxCount) return [counter.ref, { count: FieldValue.increment(1) }];
    const wait = countOf(Math.ceil((until - now) / MINUTE_MS), 'minute');
    throw createHttpRefusal(`Too many tries. Wait ${wait}, or see the director.`, 429);
  });
  return (batch) => {
    for (const [ref, change] of changes) batch.set(ref, change, { merge: true });
    return batch;
  };
}
