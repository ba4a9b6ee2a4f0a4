// Events arriving on the device and leaving it. Each action changes everything in one turn, so it
// is saved whole or not at all.
import { isoInstant } from '../../domain/dates.js';
import { startFrom } from '../../domain/files/copies.js';
import { daysLeft } from '../../domain/files/deleted.js';
import { planRestore } from '../../domain/files/restore.js';
import { Refusal } from '../../domain/refusal.js';
import { detachSession } from '../../domain/season/sessions.js';
import { countOf } from '../../domain/text.js';
import { fromRecord } from '../../service/storage/eventRecord';
import { useClub } from '../club';
import { addEvent, forgetEvent, keepEvent, openEvent, thisMoment } from '../events';
import { summaryFor, useLibrary } from '../library';
import { ask, confirm } from '../notices';
import { readLatest, requireLeading, save } from '../saving';
import { notifyOnceSaved, reported } from './reported';

const deletedEntries = () => useLibrary.getState().deleted;

// The event's record stays as it is; only the catalogue changes.
function moveToDeleted(eventId) {
  const { [eventId]: summary, ...summaries } = useLibrary.getState().summaries;
  const entry = { ...summary, deletedAt: isoInstant(Date.now()) };
  useLibrary.change({ summaries, deleted: [entry, ...deletedEntries()] });
  return entry;
}

function erase(entries) {
  const records = new Set(entries.map(({ record }) => record));
  useLibrary.change({ deleted: deletedEntries().filter(({ record }) => !records.has(record)) });
  records.forEach((record) => save(record, null));
}

/** Puts a backup's contents on the device, in one of `planRestore`'s ways, and returns its events. */
export function bringIn(contents, way, history = []) {
  const device = { ...useClub.getState(), events: Object.values(useLibrary.getState().summaries) };
  const { events, ...club } = planRestore(contents, device, way);
  for (const event of events) {
    if (summaryFor(event.id)) moveToDeleted(event.id);
    keepEvent({ event, history, undoSteps: [] });
  }
  useClub.change(club);
  return events;
}

/** Brings an entry of Recently deleted back, with its History. Resolves to the event's id. */
export const recoverEvent = reported(async (entry) => {
  requireLeading();
  const way = summaryFor(entry.id)
    ? await ask({
        title: 'Another copy is on this device',
        text: 'Overwrite swaps the two, so the other copy comes here. Duplicate keeps both in your events.',
        choices: [
          { label: 'Overwrite', value: 'overwrite' },
          { label: 'Duplicate', value: 'duplicate' },
        ],
      })
    : 'overwrite';
  if (!way) return null;
  const stored = await readLatest(entry.record);
  if (!deletedEntries().some(({ record }) => record === entry.record)) {
    throw new Refusal('That event is no longer in Recently deleted.');
  }
  const { event, history } = fromRecord(stored);
  const [back] = bringIn({ events: [event], seasons: [], clubPlayers: [] }, way, history);
  erase([entry]);
  notifyOnceSaved(`“${back.name}” is back in your events`);
  return back.id;
});

/** Moves an event to Recently deleted; a practice event goes for good. Resolves to true if it went. */
export const deleteEvent = reported((eventId) => {
  if (!summaryFor(eventId)) return true;
  const entry = moveToDeleted(eventId);
  forgetEvent(eventId);
  if (entry.seasonId) {
    const { seasons } = useClub.getState();
    useClub.change({ seasons: seasons.map((season) => detachSession(season, eventId)) });
  }
  if (entry.practice) {
    erase([entry]);
    notifyOnceSaved('Sample event removed');
  } else {
    const undo = { label: 'Undo', run: () => recoverEvent(entry) };
    notifyOnceSaved(`“${entry.name}” moved to Recently deleted`, undo);
  }
  return true;
});

export const deleteForGood = reported(async (entries) => {
  requireLeading();
  const subject = entries.length === 1 ? `“${entries[0].name}”` : countOf(entries.length, 'event');
  const sure = await confirm({
    title: `Delete ${subject} for good?`,
    text: 'Players, seats and scores are all erased from this device. This can’t be undone.',
    confirmLabel: 'Delete for good',
    danger: true,
  });
  if (!sure) return;
  erase(entries);
  notifyOnceSaved(`${subject} deleted for good`);
});

export function clearExpired() {
  const expired = deletedEntries().filter((entry) => daysLeft(entry, Date.now()) <= 0);
  if (expired.length > 0) erase(expired);
}

const askAboutRoster = ({ players }) =>
  ask({
    title: 'Duplicate event',
    text: 'The new event has the same settings and today’s date, with no seats or scores.',
    choices: [
      { label: `Settings and ${countOf(players.length, 'player')}`, value: true },
      { label: 'Settings only', value: false },
    ],
  });

/** Starts a new event from this one. Resolves to its id, or to null if the director backs out. */
export const duplicateEvent = reported(async (eventId) => {
  requireLeading();
  const source = await openEvent(eventId);
  const withRoster = source.players.length > 0 && (await askAboutRoster(source));
  if (withRoster === null) return null;
  const copy = startFrom(source, { withRoster }, thisMoment());
  addEvent(copy);
  notifyOnceSaved(`“${copy.name}” created`);
  return copy.id;
});
