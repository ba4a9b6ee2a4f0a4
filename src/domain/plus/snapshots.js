// Chunk size and retention policy for cloud backups.
import { Refusal } from '../refusal.js';

/** At most 900 KB of UTF-8, inside the 1 MiB that a Firestore document holds. */
export const CHUNK_LENGTH = 300_000;

export const MAX_CHUNKS = 150;

export const MAX_SNAPSHOTS = 50;

export const SNAPSHOT_LIMIT_TEXT =
  `Your account keeps ${MAX_SNAPSHOTS} backups. After that, each new one replaces the oldest ` +
  'that has a newer backup of the same event. An event’s latest backup is never replaced.';

export const sortNewestFirst = (snapshots) =>
  [...snapshots].sort((first, second) => second.createdAt.localeCompare(first.createdAt));

/** Returns the snapshot to delete before adding one for `eventId`, or null if under the limit. */
export function findSnapshotToEvict(snapshots, eventId) {
  if (snapshots.length < MAX_SNAPSHOTS) return null;
  const sorted = sortNewestFirst(snapshots);
  const hasNewer = (snapshot, index) =>
    snapshot.eventId === eventId ||
    sorted.findIndex((other) => other.eventId === snapshot.eventId) < index;
  const oldest = sorted.findLast(hasNewer);
  if (oldest) return oldest;
  throw new Refusal(`You have backups of ${MAX_SNAPSHOTS} events. Delete one to make room.`);
}
