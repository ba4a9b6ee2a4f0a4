// The events that are open in memory, and how they get there and back to the device.
import { v4 as newId } from 'uuid';
import { create } from 'zustand';
import { summaryOf } from '../domain/event/summary.js';
import { Refusal } from '../domain/refusal.js';
import { fromRecord, toParts } from '../service/storage/eventRecord';
import { summaryFor, useLibrary } from './library';
import { inTurn, isUnsaved, save, vault } from './saving';

/** By event id: `{ event, history, undoSteps }`. */
export const useOpenEvents = create(() => ({}));

export const openedOf = (eventId) => useOpenEvents.getState()[eventId];

export const currentEvent = (eventId) => openedOf(eventId)?.event;

/** The time and a fresh seed, as `createEvent` takes them. */
export const thisMoment = () => ({ now: Date.now(), seed: Math.floor(Math.random() * 2 ** 31) });

async function readEvent(eventId) {
  const stored = await vault.read(summaryFor(eventId).record);
  if (openedOf(eventId)?.head === stored.parts.head) return openedOf(eventId);
  return { ...fromRecord(stored), undoSteps: [], head: stored.parts.head };
}

async function readEvents(eventIds) {
  const opened = await Promise.all(eventIds.map(async (id) => [id, await readEvent(id)]));
  return Object.fromEntries(opened);
}

/** Resolves to the events, reading from the device those that aren't in memory. */
export async function openEvents(eventIds) {
  if (!eventIds.every(summaryFor)) throw new Refusal('This event isn’t on this device.');
  const closed = () => eventIds.filter((id) => !openedOf(id));
  if (closed().length > 0) {
    await inTurn(async () => {
      const opened = await readEvents(closed()).catch((cause) => {
        throw new Refusal('This event couldn’t be read. It has been left as it is.', { cause });
      });
      useOpenEvents.setState((already) => ({ ...opened, ...already }));
    });
  }
  return eventIds.map(currentEvent);
}

export const openEvent = async (eventId) => (await openEvents([eventId]))[0];

/** Catches the open events up with what another window has saved. */
export async function rereadOpenEvents() {
  const present = Object.keys(useOpenEvents.getState()).filter(summaryFor);
  const changedHere = (id) => isUnsaved(summaryFor(id).record);
  const reread = await readEvents(present.filter((id) => !changedHere(id)));
  const kept = present.map((id) => [id, changedHere(id) ? openedOf(id) : reread[id]]);
  useOpenEvents.setState(Object.fromEntries(kept), true);
}

/** Saves an open event with its catalogue entry. Screens go through `changeEvent` instead. */
export function keepEvent({ event, history, undoSteps }) {
  const record = summaryFor(event.id)?.record ?? `event-${newId()}`;
  const summary = { ...summaryOf(event), record };
  save(record, toParts(event, history));
  useOpenEvents.setState({ [event.id]: { event, history, undoSteps } });
  useLibrary.change({ summaries: { ...useLibrary.getState().summaries, [event.id]: summary } });
}

/** Adds an event whose id isn't on the device. */
export const addEvent = (event) => keepEvent({ event, history: [], undoSteps: [] });

export function forgetEvent(eventId) {
  const { [eventId]: _forgotten, ...rest } = useOpenEvents.getState();
  useOpenEvents.setState(rest, true);
}

/** Loads every stored event, skipping any that fails to read. */
export async function loadReadableEvents() {
  const eventIds = Object.keys(useLibrary.getState().summaries);
  await Promise.allSettled(eventIds.map(openEvent));
  return eventIds.map(currentEvent).filter(Boolean);
}
