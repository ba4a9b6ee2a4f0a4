// Planning, seating and swapping.
import { create } from 'zustand';
import { markLate, notCheckedIn } from '../../domain/changes/attendance.js';
import { firstUnseated } from '../../domain/changes/lineup.js';
import { describePlace } from '../../domain/changes/moves.js';
import { completePlan, replan } from '../../domain/changes/plan.js';
import { seatRound, unseatRound } from '../../domain/changes/seatRound.js';
import { swapSeats, swapsRoutes, swapWarnings } from '../../domain/changes/swaps.js';
import { activePlayers, displayName } from '../../domain/event/players.js';
import { sessionsOf } from '../../domain/standings/season.js';
import { countOf, listOf } from '../../domain/text.js';
import { changeEvent } from '../changeEvent';
import { findSeason } from '../club';
import { currentEvent, openEvent, openEvents, thisMoment } from '../events';
import { useLibrary } from '../library';
import { ask, confirm } from '../notices';
import { reported } from './reported';

/** By event id, how far planning has got, from 0 to 1. Undefined when none is under way. */
export const usePlanning = create(() => ({}));

function earlierSessions({ id, seasonId }) {
  const season = findSeason(seasonId);
  if (!season) return [];
  const summaries = Object.values(useLibrary.getState().summaries);
  const ids = sessionsOf(season, summaries).map((session) => session.id);
  // The season only breaks ties, so a session that can't be read mustn't keep the room waiting.
  return openEvents(ids.slice(0, Math.max(0, ids.indexOf(id)))).catch(() => []);
}

/** Runs `task(event, history)`. Resolves to its result, or to null after saying why it failed. */
export const withEventAndHistory = reported(async (eventId, task) => {
  const history = await earlierSessions(await openEvent(eventId));
  return task(currentEvent(eventId), history);
});

async function showingProgress(eventId, plan) {
  try {
    return await plan((progress) => usePlanning.setState({ [eventId]: progress }));
  } finally {
    usePlanning.setState({ [eventId]: undefined });
  }
}

// Screens and buttons that want the same plan at once share one search.
const searches = new WeakMap();

function planFor(event, history) {
  if (!searches.has(event)) {
    const plan = (onProgress) => completePlan(event, { history, onProgress });
    searches.set(event, showingProgress(event.id, plan));
  }
  return searches.get(event);
}

/** Gives every pending round seats. It is no step of the director's, so Undo passes over it. */
export const ensurePlanned = (eventId) =>
  withEventAndHistory(eventId, async (event, history) => {
    const planned = event.state === 'finished' ? event : await planFor(event, history);
    if (currentEvent(eventId) !== event) return ensurePlanned(eventId);
    if (planned === event) return event;
    const apply = (state) => (state === event ? planned : state);
    return changeEvent(eventId, { name: 'plan', undoable: false, apply });
  });

/** Resolves to the ids of those to mark late, or to null if the director would rather not seat. */
async function askAboutAbsent(event) {
  const absent = notCheckedIn(event);
  const here = activePlayers(event).length - absent.length;
  if (firstUnseated(event) > 1 || absent.length === 0 || here === 0) return [];
  const names = absent.map((id) => displayName(event, id));
  return ask({
    title: `${countOf(absent.length, 'player hasn’t', 'players haven’t')} checked in`,
    text: 'A player who is marked late gets a seat on checking in.',
    lines: [listOf(names, 12)],
    choices: [
      { label: `Seat the ${here} here and mark the rest late`, value: absent },
      { label: 'Seat everyone', value: [] },
    ],
  });
}

export const seatNextRound = (eventId) =>
  withEventAndHistory(eventId, async (asked, history) => {
    const number = firstUnseated(asked);
    const late = await askAboutAbsent(asked);
    if (!late) return null;
    const apply = async (event) => {
      const stillAway = notCheckedIn(event).filter((id) => late.includes(id));
      const present = stillAway.length > 0 ? markLate(event, stillAway, history) : event;
      return seatRound(await planFor(present, history), number);
    };
    return changeEvent(eventId, { name: 'seatRound', label: `Round ${number} seated`, apply });
  });

export const unseat = (eventId, number) =>
  changeEvent(eventId, {
    name: 'unseatRound',
    label: `Round ${number} unseated`,
    apply: (event) => unseatRound(event, number),
  });

function swapLabel(event, number, playerId, target) {
  const name = displayName(event, playerId);
  const done = target.playerId
    ? `${name} and ${displayName(event, target.playerId)} swapped`
    : `${name} moved to ${describePlace(event, target)}`;
  const carriesOn = swapsRoutes(event, number, [playerId, target.playerId]);
  return `${done} ${carriesOn ? `from round ${number} on` : `in round ${number}`}`;
}

/** Swaps two places of a round, of which one may be an empty chair. */
export const swap = (eventId, number, first, second) =>
  withEventAndHistory(eventId, async (event, history) => {
    const [{ playerId }, target] = first.playerId ? [first, second] : [second, first];
    const apply = (state) => swapSeats(state, number, playerId, target, history);
    const lines = swapWarnings(event, apply(event), number, playerId, target);
    const question = { title: 'Swap these seats?', lines, confirmLabel: 'Swap seats' };
    if (lines.length > 0 && !(await confirm(question))) return null;
    const label = swapLabel(event, number, playerId, target);
    return changeEvent(eventId, { name: 'swapSeats', label, apply });
  });

/** A fresh plan for the pending rounds, to be looked at. Nothing changes until `adoptPlan`. */
export async function draftPlan(event, rotation, onProgress) {
  const history = await earlierSessions(event);
  return replan({ ...event, rotation, seed: thisMoment().seed }, { history, onProgress });
}

/** Takes up a `draftPlan` of `base`, planning again if the event has changed since. */
export const adoptPlan = (base, draft) =>
  changeEvent(base.id, {
    name: 'replan',
    label: draft.rotation === base.rotation ? 'Rounds replanned' : 'Switched to variety',
    apply: (event) =>
      event === base
        ? draft
        : showingProgress(base.id, (onProgress) => draftPlan(event, draft.rotation, onProgress)),
  });
