// The one path by which an event changes: apply a named action, save it, note it, allow its undo.
import { v4 as newId } from 'uuid';
import { isoInstant } from '../domain/dates.js';
import { changedCards, withEntry } from '../domain/event/history.js';
import { Refusal } from '../domain/refusal.js';
import { notifyOnceSaved } from './actions/reported';
import { currentEvent, keepEvent, openedOf, openEvent } from './events';
import { clearNotice, notifyFailure, useNotices } from './notices';
import { requireLeading } from './saving';

const UNDO_DEPTH = 30;

const listeners = new Set();

/** Calls `listener({ name, before, after })` after each change made in this window. */
export function onEventChanged(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// What can't be undone is applied to every earlier state too, so that no undo takes it back.
// Undo then reaches only as far as the states in which it makes sense.
function carryInto(undoSteps, apply) {
  const carried = [];
  try {
    for (const step of [...undoSteps].reverse()) {
      carried.unshift({ ...step, before: apply(step.before) });
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  return carried;
}

function commit(before, changed, { name, label, undoSteps }) {
  const at = isoInstant(Date.now());
  const after = { ...changed, updatedAt: at };
  let { history } = openedOf(before.id);
  if (label) history = withEntry(history, { at, name, label, cards: changedCards(before, after) });
  keepEvent({ event: after, history, undoSteps });
  listeners.forEach((listener) => listener({ name, before, after }));
  return after;
}

function clearStaleUndoNotice(undoSteps) {
  const stepId = useNotices.getState().notice?.action?.stepId;
  if (stepId && stepId !== undoSteps.at(-1)?.id) clearNotice();
}

/**
 * Resolves to the changed event, or to null after telling the director why not.
 *
 * - `apply(event)` returns the next event, or a promise of it, and may throw a Refusal. It runs
 *   again if the event changes meanwhile.
 * - `label` says what was done, in History and beside Undo; `quiet` keeps it to History.
 * - `undoable: false` is for the clock, messages and the like. Such an `apply` is also run on
 *   earlier states, so it must be synchronous and take any time or id from outside.
 * - `onCommit` runs in the same tick as the change, so its state updates share one render.
 * - `onUndo` runs after the change is undone.
 */
export async function changeEvent(
  eventId,
  { name, label, apply, undoable = true, quiet, onCommit, onUndo },
) {
  try {
    requireLeading();
    let before;
    let changed;
    do {
      before = currentEvent(eventId) ?? (await openEvent(eventId));
      changed = await apply(before);
    } while (currentEvent(eventId) !== before);
    if (changed === before) return before;

    const step = { id: newId(), label, before, onUndo };
    const earlier = openedOf(eventId).undoSteps;
    const undoSteps = undoable ? [...earlier, step].slice(-UNDO_DEPTH) : carryInto(earlier, apply);
    const after = commit(before, changed, { name, label, undoSteps });
    onCommit?.();
    const undoAction = { label: 'Undo', stepId: step.id, run: () => undo(eventId, step.id) };
    if (label && !quiet) notifyOnceSaved(label, undoable ? undoAction : undefined);
    else clearStaleUndoNotice(undoSteps);
    return after;
  } catch (error) {
    notifyFailure(error);
    return null;
  }
}

/** Undoes the latest change. With `stepId`, only if that is still the latest. */
export function undo(eventId, stepId) {
  try {
    const { event, undoSteps = [] } = openedOf(eventId) ?? {};
    const step = undoSteps.at(-1);
    if (!step || (stepId && step.id !== stepId)) {
      throw new Refusal('Something else has changed since. History lists every change.');
    }
    const label = `Undone: ${step.label}`;
    commit(event, step.before, { name: 'undo', label, undoSteps: undoSteps.slice(0, -1) });
    step.onUndo?.();
    notifyOnceSaved(label);
  } catch (error) {
    notifyFailure(error);
  }
}
